import type { Reply } from '@pickup/core/api/endpoint';
import type { PageQuery } from '@pickup/core/api/fields';
import type { getGuests } from '@pickup/core/api/games';
import { unratedAward } from '@pickup/core/rules/awards';
import { newestFirstStart, pageByTime } from '../../db/paging';
import type { Sql, Tx } from '../../db/types';
import { lockPlayers } from '../ledger/lock';
import { resultOf } from '../ledger/results';
import { credit } from './settle';
import { accountsOf, lockGame } from './stored';

type Guests = Reply<typeof getGuests>;

export async function listGuests(
  sql: Sql,
  ownerId: string,
  { limit, cursor }: PageQuery,
): Promise<Guests> {
  const before = newestFirstStart(cursor);
  const rows = await sql.rows<Guests['items'][number]>(
    `SELECT id, name, last_played_at AS "lastPlayedAt" FROM guests
     WHERE owner_id = $1 AND claimed_by IS NULL AND (last_played_at, id) < ($2, $3)
     ORDER BY last_played_at DESC, id DESC LIMIT $4`,
    [ownerId, ...before, limit + 1],
  );
  return pageByTime(rows, limit, (row) => row.lastPlayedAt);
}

/**
 * Gives an account a guest's history, stats and XP, but no REP. A game that the account is already
 * in is left alone. Resolves to false if the guest was claimed before.
 */
export async function giveGuestGames(
  tx: Tx,
  ownerId: string,
  guestId: string,
  userId: string,
): Promise<boolean> {
  const params = [ownerId, guestId, userId];
  const claimed = await tx.run(
    'UPDATE guests SET claimed_by = $3 WHERE owner_id = $1 AND id = $2 AND claimed_by IS NULL',
    params,
  );
  if (!claimed) return false;
  const games = await tx.rows<{ id: string }>(
    `SELECT g.id FROM game_players p JOIN games g ON g.id = p.game_id
     WHERE g.logged_by = $1 AND p.guest_id = $2 ORDER BY g.played_at, g.id FOR NO KEY UPDATE OF g`,
    [ownerId, guestId],
  );
  const locked = await lockPlayers(tx, [userId]);
  for (const { id: gameId } of games) {
    const game = await lockGame(tx, gameId);
    const seat = game.players.find((line) => line.guestId === guestId);
    if (!seat || accountsOf(game).includes(userId)) continue;
    await tx.run('UPDATE game_players SET user_id = $3 WHERE game_id = $1 AND guest_id = $2', [
      gameId,
      guestId,
      userId,
    ]);
    if (game.status === 'confirmed')
      await credit(tx, game, locked, [resultOf(game, unratedAward(game, seat, userId), locked)]);
  }
  return true;
}
