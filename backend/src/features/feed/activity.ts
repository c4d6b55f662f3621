import { type FeedItem, GAMES_PER_CARD } from '@pickup/core/api/feed';
import { instant, type Page, type PageQuery } from '@pickup/core/api/fields';
import type { PlayerRef } from '@pickup/core/api/players';
import { z } from 'zod';
import type { App } from '../../context';
import { pageSize } from '../../db/one-plan';
import { END_OF_TIME, readCursor } from '../../db/paging';
import { friendIdsSql } from '../friends/people';
import { playerRefSql } from '../players/rows';
import { fillPage } from '../posts/fill-page';
import { type PostRow, postSql, toPost } from '../posts/view';
import { latestCardSql, MANY_LOOK_UPS, noteLatestCards } from './latest-cards';

const NEWEST = `ORDER BY at DESC, seq DESC LIMIT ${pageSize('$5')}`;
const PAST_CURSOR = '(at, seq) < ($3, $4)';

// A page can only hold cards of the players whose latest cards would fill it. In a large circle most
// of those are noted, and only the rest are looked up.
const NOTED = `FROM latest_cards WHERE viewer_id = $1 AND ${PAST_CURSOR}`;
const LATEST = `unnoted (id) AS (
    ${friendIdsSql('$1')} AND other_id NOT IN (SELECT friend_id ${NOTED}) UNION ALL SELECT $1),
  latest (id) AS ((SELECT friend_id, at, seq ${NOTED} ${NEWEST})
    UNION ALL SELECT * FROM unnoted CROSS JOIN LATERAL (${latestCardSql('id', PAST_CURSOR)}) card ${NEWEST})`;

// Nor can it reach below the last of those cards.
const FLOOR = `(SELECT CASE WHEN count(*) = $5 THEN min(at) ELSE '-infinity' END FROM latest)`;
const PAGE = `SELECT card.* FROM latest CROSS JOIN LATERAL (
  SELECT user_id, at, seq, kind, subject FROM activity
  WHERE user_id = latest.id AND ${PAST_CURSOR} AND at >= ${FLOOR} ${NEWEST}) card ${NEWEST}`;

// It names no other player, since an opponent's history may be closed to the viewer.
const GAMES = `SELECT json_build_object('day', page.subject, 'wins', count(*) FILTER (WHERE won),
    'losses', count(*) FILTER (WHERE NOT won), 'repDelta', sum(rep_delta) FILTER (WHERE rated),
    'games', (array_agg(game ORDER BY played_at DESC))[:${GAMES_PER_CARD}])
  FROM (SELECT won, rated, rep_delta, played_at,
      (SELECT json_build_object('id', g.id, 'format', g.format, 'courtName', (SELECT name FROM courts WHERE id = g.court_id),
         'scored', CASE r.team WHEN 'A' THEN team_a_score ELSE team_b_score END,
         'allowed', CASE r.team WHEN 'A' THEN team_b_score ELSE team_a_score END)
       FROM games g WHERE g.id = r.game_id) AS game
    FROM results r WHERE user_id = page.user_id AND day = page.subject::date AND won IS NOT NULL
      AND played_at BETWEEN page.at - interval '50 hours' AND page.at + interval '1 second') played`;

const TAKEOVER = `SELECT json_build_object('courtId', court_id, 'dethroned', took_from IS NOT NULL,
    'courtName', (SELECT name FROM courts WHERE id = court_id))
  FROM reigns WHERE id = page.subject::bigint`;

const FEED = `WITH ${LATEST}
  SELECT at, seq, kind, (SELECT count(*) FROM unnoted) AS "lookUps",
    (SELECT ${playerRefSql('u')} FROM users u WHERE u.id = page.user_id AND u.active) AS player,
    CASE kind WHEN 'games' THEN (${GAMES})
      WHEN 'takeover' THEN (${TAKEOVER})
      WHEN 'achievement' THEN json_build_object('code', subject)
      ELSE ${postSql('page.subject::uuid')} END AS detail
  FROM (${PAGE}) page ORDER BY at DESC, seq DESC`;

interface Row {
  at: string;
  seq: number;
  kind: FeedItem['kind'];
  lookUps: number;
  player: PlayerRef | null;
  detail: object | null;
}

function toItem(app: App, { at, seq, kind, player, detail }: Row): FeedItem | null {
  if (!player || !detail) return null;
  const isPost = kind === 'post' || kind === 'repost';
  const rest = isPost ? { post: toPost(app, detail as PostRow) } : detail;
  return { id: String(seq), at, kind, player, ...rest } as FeedItem;
}

const feedCursor = z.tuple([instant, z.int()]);

export function listFeed(
  app: App,
  viewerId: string,
  { limit, cursor }: PageQuery,
): Promise<Page<FeedItem>> {
  const start = readCursor(cursor, feedCursor) ?? [END_OF_TIME, 0];
  return fillPage<[string, number], FeedItem>(limit, start, async (after, count) => {
    const rows = await app.db.rows<Row>(FEED, [viewerId, new Date(), ...after, count]);
    // Further down, friends whose latest card lies above the page are looked up as well.
    if (after[0] === END_OF_TIME && (rows[0]?.lookUps ?? 0) >= MANY_LOOK_UPS)
      await noteLatestCards(app, viewerId);
    return rows.map((row) => ({ key: [row.at, row.seq], item: toItem(app, row) }));
  });
}
