import type { Parsed, Reply } from '@pickup/core/api/endpoint';
import type { Page, PageQuery } from '@pickup/core/api/fields';
import type { Game, getHistory, getInbox } from '@pickup/core/api/games';
import { newestFirstStart, oldestFirstStart, toPage } from '../../db/paging';
import type { Sql } from '../../db/types';
import { requireHistoryAccess } from '../players/privacy';
import { type GameRow, SELECT_GAMES, toGame } from './view';
import { LIVE_COURT } from './write';

function pageOfGames(rows: GameRow[], viewerId: string, limit: number): Page<Game> {
  return toPage(
    rows,
    limit,
    (row) => [row.playedAt, row.id],
    (row) => toGame(row, viewerId),
  );
}

function historySql(ids: string): string {
  return `${SELECT_GAMES} WHERE g.id = ANY (ARRAY(${ids})) ORDER BY g.played_at DESC, g.id DESC`;
}

const RANGE = (key: string): string =>
  `(played_at, ${key}) < ($3, $4) ORDER BY played_at DESC, ${key} DESC LIMIT $5`;
// My own history holds every game I played or logged, in any status. Others see what counts.
const OWN = historySql(`SELECT id FROM (
    (SELECT game_id AS id, played_at FROM game_players WHERE user_id = $2 AND ${RANGE('game_id')})
    UNION (SELECT id, played_at FROM games WHERE logged_by = $2 AND ${RANGE('id')})) mine
  ORDER BY played_at DESC, id DESC LIMIT $5`);
const COUNTED = historySql(
  `SELECT game_id FROM results WHERE user_id = $2 AND ${RANGE('game_id')}`,
);
const AT_COURT = historySql(
  `SELECT game_id FROM results WHERE user_id = $2 AND court_id = ${LIVE_COURT('$6')} AND ${RANGE('game_id')}`,
);

export async function listHistory(
  sql: Sql,
  viewerId: string,
  userId: string,
  { limit, cursor, courtId }: Parsed<typeof getHistory>['query'],
): Promise<Page<Game>> {
  await requireHistoryAccess(sql, viewerId, userId);
  const params = [viewerId, userId, ...newestFirstStart(cursor), limit + 1];
  const rows = courtId
    ? await sql.rows<GameRow>(AT_COURT, [...params, courtId])
    : await sql.rows<GameRow>(viewerId === userId ? OWN : COUNTED, params);
  return pageOfGames(rows, viewerId, limit);
}

const WAITING = `(SELECT game_id AS id, played_at FROM game_players WHERE user_id = $1 AND awaiting
  UNION ALL SELECT id, played_at FROM games WHERE logged_by = $1 AND status = 'disputed') waiting`;
const INBOX = `SELECT *, (SELECT count(*) FROM ${WAITING}) AS total FROM (${SELECT_GAMES} WHERE g.id = ANY (ARRAY(
    SELECT id FROM ${WAITING} WHERE (played_at, id) > ($2, $3) ORDER BY played_at, id LIMIT $4))) page
  ORDER BY "playedAt", id`;

export async function listInbox(
  sql: Sql,
  userId: string,
  { limit, cursor }: PageQuery,
): Promise<Reply<typeof getInbox>> {
  const after = oldestFirstStart(cursor);
  const rows = await sql.rows<GameRow & { total: number }>(INBOX, [userId, ...after, limit + 1]);
  const games = rows.map(({ total: _total, ...row }) => row);
  return { ...pageOfGames(games, userId, limit), total: rows[0]?.total ?? 0 };
}
