import type { CourtStanding } from '@pickup/core/api/court-pages';
import { id, type Page, type PageQuery } from '@pickup/core/api/fields';
import { z } from 'zod';
import { LAST_ID, readCursor, toPage } from '../../db/paging';
import type { Sql } from '../../db/types';
import { LIVE_COURT } from '../games/write';
import { blockedSql } from '../players/privacy';
import { playerRefSql } from '../players/rows';

const ABOVE_ALL = 2 ** 31 - 1;

// Ranks are given before blocks are applied, so that a player has the same rank for everyone.
const BOARD = `SELECT b.rank, b.wins, b.rep, (SELECT ${playerRefSql('u')} FROM users u WHERE u.id = b.id) AS player
  FROM (SELECT t.id, t.wins, t.rep, rank() OVER (ORDER BY t.wins DESC, t.rep DESC)
        FROM (SELECT user_id AS id, count(*) FILTER (WHERE won) AS wins,
                (SELECT rep FROM users WHERE id = user_id AND active AND on_court_boards) AS rep
              FROM results WHERE court_id = ${LIVE_COURT('$2')} AND rated GROUP BY user_id OFFSET 0) t
        WHERE t.rep IS NOT NULL ORDER BY t.wins DESC, t.rep DESC, t.id DESC) b
  WHERE (b.wins, b.rep, b.id) < ($3::int, $4, $5) AND NOT ${blockedSql('$1', 'b.id')}
  ORDER BY b.wins DESC, b.rep DESC, b.id DESC LIMIT $6`;

export async function readLeaderboard(
  sql: Sql,
  viewerId: string,
  courtId: string,
  { limit, cursor }: PageQuery,
): Promise<Page<CourtStanding>> {
  const shape = z.tuple([z.int32(), z.int32(), id]);
  const below = readCursor(cursor, shape) ?? [ABOVE_ALL, 0, LAST_ID];
  const rows = await sql.rows<CourtStanding>(BOARD, [viewerId, courtId, ...below, limit + 1]);
  return toPage(
    rows,
    limit,
    ({ wins, rep, player }) => [wins, rep, player.id],
    (row) => row,
  );
}
