import { id, type Page, type PageQuery } from '@pickup/core/api/fields';
import type { Player } from '@pickup/core/api/players';
import { z } from 'zod';
import { FIRST_ID, readCursor, toPage } from '../../db/paging';
import type { Sql } from '../../db/types';
import { type PlayerRow, playerSql, toPlayer } from '../players/rows';

const FRIENDS = `SELECT ${playerSql('u')} AS player FROM friendships f JOIN users u ON u.id = f.other_id
  WHERE f.user_id = $1 AND f.status = 'accepted' AND f.other_id > $2 AND u.active ORDER BY f.other_id LIMIT $3`;
const friendCursor = z.tuple([id]);

export async function listFriends(
  sql: Sql,
  userId: string,
  { limit, cursor }: PageQuery,
): Promise<Page<Player>> {
  const [after] = readCursor(cursor, friendCursor) ?? [FIRST_ID];
  const rows = await sql.rows<{ player: PlayerRow }>(FRIENDS, [userId, after, limit + 1]);
  return toPage(
    rows,
    limit,
    ({ player }) => [player[0]],
    ({ player }) => toPlayer(player, true),
  );
}
