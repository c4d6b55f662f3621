import type { Page } from '@pickup/core/api/fields';
import type { Suggestion } from '@pickup/core/api/friends';
import type { Sql } from '../../db/types';
import { blockedSql } from '../players/privacy';
import { friendIdsSql, isFriendSql, personColumns } from './people';

const SHOWN = 8;
// Candidates come from a bounded sample, so a well-connected player costs no more than any other.
const RECENT_GAMES = 30;
const SAMPLED_FRIENDS = 12;
const SAMPLED_EACH = 25;

// `IS TRUE` has the viewer's friends put in a hash table once, not looked up one at a time.
const isFriend = (userId: string): string =>
  `((${userId} IN (SELECT other_id FROM circle)) IS TRUE)`;

const BANNED_FRIENDS = `SELECT id FROM users u WHERE banned_at IS NOT NULL AND ${isFriendSql('u', '$1')}`;

const SUGGESTIONS = `WITH circle AS (${friendIdsSql('$1')} AND other_id <> ALL (ARRAY(${BANNED_FRIENDS})))
  SELECT chosen.*, 'none' AS relation,
    (SELECT count(*) FROM (${friendIdsSql('chosen.id')}) theirs WHERE ${isFriend('theirs.other_id')}) AS "mutualFriends"
  FROM (
    SELECT ${personColumns('u')}, ranked.met IS NOT NULL AS "playedTogether" FROM (
      SELECT id, max(met) AS met, count(*) AS ties FROM (
        SELECT other.user_id AS id, mine.played_at AS met FROM (
          SELECT game_id, played_at FROM results WHERE user_id = $1 ORDER BY played_at DESC LIMIT ${RECENT_GAMES}) mine,
          LATERAL (SELECT user_id FROM results WHERE game_id = mine.game_id OFFSET 0) other
        UNION ALL
        SELECT theirs.other_id, NULL FROM (${friendIdsSql('$1')} LIMIT ${SAMPLED_FRIENDS}) mine,
          LATERAL (${friendIdsSql('mine.other_id')} LIMIT ${SAMPLED_EACH}) theirs
      ) seen WHERE id <> $1 AND NOT ${isFriend('id')}
      GROUP BY id ORDER BY 2 DESC NULLS LAST, 3 DESC, 1) ranked,
      LATERAL (SELECT * FROM users WHERE id = ranked.id AND active
        AND NOT EXISTS (SELECT FROM friendships WHERE user_id = $1 AND other_id = ranked.id)
        AND NOT ${blockedSql('$1', 'ranked.id')} OFFSET 0) u
    ORDER BY ranked.met DESC NULLS LAST, ranked.ties DESC, ranked.id LIMIT ${SHOWN}) chosen`;

export async function suggestFriends(sql: Sql, userId: string): Promise<Page<Suggestion>> {
  return { items: await sql.rows<Suggestion>(SUGGESTIONS, [userId]), next: null };
}
