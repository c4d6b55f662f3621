import type { Reply } from '@pickup/core/api/endpoint';
import type { PageQuery } from '@pickup/core/api/fields';
import type { getBlocked } from '@pickup/core/api/friends';
import { newestFirstStart, pageByTime } from '../../db/paging';
import type { Sql, Tx } from '../../db/types';
import { invalid, notFound } from '../../refusal';
import { endChallengesBetween } from '../challenges/end';
import { lockPlayers } from '../ledger/lock';
import { lockPair, partPair } from './pair';
import { refColumns } from './people';

export async function block(tx: Tx, userId: string, otherId: string): Promise<void> {
  if (userId === otherId) throw invalid('id', 'You cannot block yourself.');
  await lockPair(tx, userId, otherId);
  const exists = 'SELECT id FROM users WHERE id = $1 AND handle IS NOT NULL AND deleted_at IS NULL';
  if (!(await tx.maybeOne(exists, [otherId]))) throw notFound('player');
  // A new challenge locks the same two players, so none can slip in behind the block.
  await lockPlayers(tx, [userId, otherId]);
  await tx.run('INSERT INTO blocks VALUES ($1, $2, $3) ON CONFLICT DO NOTHING', [
    userId,
    otherId,
    new Date(),
  ]);
  await partPair(tx, userId, otherId);
  await endChallengesBetween(tx, userId, otherId);
}

/** A request sent during the block was never delivered, and ends as if it were declined. */
export async function unblock(tx: Tx, userId: string, otherId: string): Promise<void> {
  await lockPair(tx, userId, otherId);
  const lift = 'DELETE FROM blocks WHERE blocker_id = $1 AND blocked_id = $2';
  if (await tx.run(lift, [userId, otherId])) await partPair(tx, userId, otherId);
}

type Blocked = Reply<typeof getBlocked>;

export async function listBlocked(
  sql: Sql,
  userId: string,
  { limit, cursor }: PageQuery,
): Promise<Blocked> {
  const rows = await sql.rows<Blocked['items'][number]>(
    `SELECT ${refColumns('u')}, b.created_at AS "blockedAt"
     FROM blocks b JOIN users u ON u.id = b.blocked_id
     WHERE b.blocker_id = $1 AND (b.created_at, b.blocked_id) < ($2, $3)
     ORDER BY b.created_at DESC, b.blocked_id DESC LIMIT $4`,
    [userId, ...newestFirstStart(cursor), limit + 1],
  );
  return pageByTime(rows, limit, (row) => row.blockedAt);
}
