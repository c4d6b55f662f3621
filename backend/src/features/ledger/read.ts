import type { Reply } from '@pickup/core/api/endpoint';
import type { Page, PageQuery } from '@pickup/core/api/fields';
import type {
  getReceipt,
  PlayedCourt,
  RepDetail,
  RepEvent,
  RepPoint,
  XpEvent,
} from '@pickup/core/api/ledger';
import { lastFirstStart, newestFirstStart, pageByTime, toPage } from '../../db/paging';
import type { Sql } from '../../db/types';
import { requireHistoryAccess } from '../players/privacy';
import { displayNameSql } from '../players/rows';

const TRAIL_LENGTH = 100;

type EventRow = RepEvent & { seq: number; detail: RepDetail };
const EVENTS = `SELECT e.seq, e.id, e.user_id AS "userId", e.delta, e.rep_after AS "repAfter", e.reason,
    e.game_id AS "gameId", e.created_at AS "createdAt", e.detail, g.format, c.name AS "courtName",
    (SELECT ${displayNameSql('u')} FROM users u WHERE u.id = (e.detail ->> 'confirmedBy')::uuid) AS "confirmedByName"
  FROM rep_events e LEFT JOIN games g ON g.id = e.game_id LEFT JOIN courts c ON c.id = g.court_id`;

function toEvent({ seq: _seq, detail, ...event }: EventRow): RepEvent {
  return Object.assign(event, detail);
}

export async function listRepEvents(
  sql: Sql,
  userId: string,
  { limit, cursor }: PageQuery,
): Promise<Page<RepEvent>> {
  const before = lastFirstStart(cursor);
  const text = `${EVENTS} WHERE e.user_id = $1 AND e.seq < $2 ORDER BY e.seq DESC LIMIT $3`;
  return toPage(
    await sql.rows<EventRow>(text, [userId, before, limit + 1]),
    limit,
    (row) => [row.seq],
    toEvent,
  );
}

type Receipt = Reply<typeof getReceipt>;

/** Holds only the caller's own events, so it needs no check of who may see the game. */
export async function readReceipt(sql: Sql, userId: string, gameId: string): Promise<Receipt> {
  const params = [userId, gameId];
  const [rep, xp, revisions] = await Promise.all([
    sql.rows<EventRow>(
      `${EVENTS} WHERE e.user_id = $1 AND e.game_id = $2 ORDER BY e.seq + 0`,
      params,
    ),
    sql.rows<XpEvent>(
      'SELECT delta, reason, note, created_at AS "createdAt" FROM xp_events WHERE user_id = $1 AND game_id = $2 ORDER BY seq',
      params,
    ),
    sql.rows<Receipt['revisions'][number]>(
      `SELECT r.revision, content -> 'teamAScore' AS "teamAScore", content -> 'teamBScore' AS "teamBScore",
         replaced_at AS "replacedAt"
       FROM game_revisions r JOIN games g ON g.id = r.game_id
       WHERE g.id = $2 AND (g.logged_by = $1 OR EXISTS (SELECT FROM game_players WHERE game_id = $2 AND user_id = $1))
       ORDER BY r.revision`,
      params,
    ),
  ]);
  return { rep: rep.map(toEvent), xp, revisions };
}

export async function readRepTrail(
  sql: Sql,
  viewerId: string,
  userId: string,
): Promise<{ points: RepPoint[] }> {
  await requireHistoryAccess(sql, viewerId, userId);
  const events = await sql.rows<RepPoint & { delta: number }>(
    `SELECT created_at AS at, rep_after AS rep, delta FROM rep_events WHERE user_id = $1 ORDER BY seq DESC LIMIT ${TRAIL_LENGTH}`,
    [userId],
  );
  const first = events.at(-1);
  const start = first ? [{ at: first.at, rep: first.rep - first.delta }] : [];
  return { points: [...start, ...events.reverse().map(({ at, rep }) => ({ at, rep }))] };
}

export async function listPlayedCourts(
  sql: Sql,
  viewerId: string,
  userId: string,
  { limit, cursor }: PageQuery,
): Promise<Page<PlayedCourt>> {
  await requireHistoryAccess(sql, viewerId, userId);
  const before = newestFirstStart(cursor);
  const rows = await sql.rows<PlayedCourt>(
    `SELECT played.*, (SELECT name FROM courts WHERE id = played.id) FROM (
       SELECT court_id AS id, count(*) AS games, count(*) FILTER (WHERE won) AS wins,
         count(*) FILTER (WHERE NOT won) AS losses, max(played_at) AS "lastPlayedAt"
       FROM results WHERE user_id = $1 AND won IS NOT NULL GROUP BY court_id
       HAVING (max(played_at), court_id) < ($2, $3) ORDER BY 5 DESC, 1 DESC LIMIT $4) played`,
    [userId, ...before, limit + 1],
  );
  return pageByTime(rows, limit, (row) => row.lastPlayedAt);
}
