import type { Parsed } from '@pickup/core/api/endpoint';
import type { Page } from '@pickup/core/api/fields';
import type { Person, searchPlayers } from '@pickup/core/api/friends';
import { pageSize } from '../../db/one-plan';
import type { Sql } from '../../db/types';
import { blockedSql } from '../players/privacy';
import { nameMatchesSql, searchPrefix } from './names';
import { isFriendSql, personColumns, relationSql } from './people';

// A player can match by more than one term, and some matches are hidden from the caller.
const TERMS_PER_RESULT = 3;

const SHOWN = pageSize('$4');
// Hidden from the planner, as the page size is.
const PREFIX = '(SELECT $3::text)';

// Each source stops at its limit, so the work does not grow with the number of players.
const SEARCH = `SELECT ${personColumns('u')}, ${relationSql('$1', 'u.id')} AS relation FROM (
    SELECT id, min(place) AS place FROM (
      SELECT id, '0' COLLATE "C" AS place FROM users WHERE lower(handle) = $2
      UNION ALL
      (SELECT id, '1' || search_name FROM users u
       WHERE ${isFriendSql('u', '$1')} AND u.active AND ${nameMatchesSql('u', '$3')} AND $3 <> '' ORDER BY 2 LIMIT ${SHOWN})
      UNION ALL
      (SELECT user_id, '2' || term FROM player_terms
       WHERE term >= ${PREFIX} AND term < ${PREFIX} || '~' AND $3 <> ''
       ORDER BY term, user_id LIMIT ${SHOWN} * ${TERMS_PER_RESULT})
    ) found GROUP BY id ORDER BY 2, 1) best,
    LATERAL (SELECT * FROM users WHERE id = best.id AND active OFFSET 0) u
  WHERE NOT ${blockedSql('$1', 'u.id')} ORDER BY best.place, best.id LIMIT ${SHOWN}`;

/** One page only: typing more narrows a search faster than scrolling does. */
export async function findPlayers(
  sql: Sql,
  viewerId: string,
  { q, limit }: Parsed<typeof searchPlayers>['query'],
): Promise<Page<Person>> {
  const handle = q.replace(/^@/, '').toLowerCase();
  const items = await sql.rows<Person>(SEARCH, [viewerId, handle, searchPrefix(q), limit]);
  return { items, next: null };
}
