import type { Parsed, Reply } from '@pickup/core/api/endpoint';
import { id, type Page } from '@pickup/core/api/fields';
import type {
  FriendRequest,
  FriendSort,
  getFriendRequests,
  getFriends,
} from '@pickup/core/api/friends';
import type { Player } from '@pickup/core/api/players';
import { z } from 'zod';
import { FIRST_ID, newestFirstStart, pageByTime, readCursor, toPage } from '../../db/paging';
import type { Sql } from '../../db/types';
import { type PlayerRow, playerSql, toPlayer } from '../players/rows';
import { nameMatchesSql, searchPrefix } from './names';
import { isFriendSql, personColumns } from './people';

const SORT_NAME_LENGTH = 40;
const LOWEST = -(2 ** 31);

// The JSON is built outside the LIMIT, so a long list pays for one page of it. It comes back as
// one value, which the driver takes in faster than a row for each friend.
function friendsBy(key: string): string {
  const player = `(SELECT ${playerSql('u')} FROM users u WHERE u.id = page.id)`;
  return `SELECT json_agg(json_build_array(key, ${player}) ORDER BY key, id) AS rows FROM (
    SELECT ${key} AS key, u.id FROM users u
    WHERE ${isFriendSql('u', '$1')} AND u.active AND ($5 = '' OR ${nameMatchesSql('u', '$5')})
      AND (${key}, u.id) > ($2, $3)
    ORDER BY key, id LIMIT $4) page`;
}

const numberCursor = z.tuple([z.int32(), id]);

/** Every key ascends, so the best REP and the latest game are negated. */
const ORDERS = {
  name: {
    sql: friendsBy(`left(u.search_name, ${SORT_NAME_LENGTH})`),
    first: '',
    shape: z.tuple([z.string().regex(/^[\t\w ]*$/), id]),
  },
  rep: { sql: friendsBy('-u.rep'), first: LOWEST, shape: numberCursor },
  recent: {
    sql: friendsBy(`coalesce(date '1800-01-01' - u.last_game_date, 0)`),
    first: LOWEST,
    shape: numberCursor,
  },
} satisfies Record<FriendSort, object>;

export async function listFriends(
  sql: Sql,
  userId: string,
  { limit, cursor, sort, q }: Parsed<typeof getFriends>['query'],
): Promise<Page<Player>> {
  const prefix = searchPrefix(q ?? '');
  if (q !== undefined && prefix === '' && q !== '@') return { items: [], next: null };
  const order = ORDERS[sort];
  const after = readCursor(cursor, order.shape) ?? [order.first, FIRST_ID];
  const { rows } = await sql.one<{ rows: [string | number, PlayerRow][] | null }>(order.sql, [
    userId,
    ...after,
    limit + 1,
    prefix,
  ]);
  return toPage(
    rows ?? [],
    limit,
    ([key, player]) => [key, player[0]],
    ([, player]) => toPlayer(player, true),
  );
}

// The literal statuses let a prepared plan use the partial index.
const OPEN = `FROM friendships f JOIN users u ON u.id = f.other_id
  WHERE f.user_id = $1 AND f.status IN ('sent', 'received') AND f.status = $2 AND u.active`;
const REQUESTS = `SELECT ${personColumns('u')}, f.status AS relation, f.invited_via AS "invitedVia",
    f.created_at AS "createdAt"
  ${OPEN} AND (f.created_at, f.other_id) < ($3, $4) ORDER BY f.created_at DESC, f.other_id DESC LIMIT $5`;

export async function listRequests(
  sql: Sql,
  userId: string,
  { limit, cursor, direction }: Parsed<typeof getFriendRequests>['query'],
): Promise<Reply<typeof getFriendRequests>> {
  const whose = [userId, direction];
  const rows = await sql.rows<FriendRequest>(REQUESTS, [
    ...whose,
    ...newestFirstStart(cursor),
    limit + 1,
  ]);
  const page = pageByTime(rows, limit, (row) => row.createdAt);
  const { total } =
    cursor === undefined && page.next === null
      ? { total: rows.length }
      : await sql.one<{ total: number }>(`SELECT count(*) AS total ${OPEN}`, whose);
  return { ...page, total };
}
