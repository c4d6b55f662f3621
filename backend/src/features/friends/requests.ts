import type { FriendRoute } from '@pickup/core/api/friends';
import { lockName } from '../../db/locks';
import type { Tx } from '../../db/types';
import { notify } from '../../realtime/push';
import { invalid, notFound } from '../../refusal';
import { blockedSql } from '../players/privacy';

type Status = 'sent' | 'received' | 'accepted' | null;

/** Serialises changes to one pair, and gives its status from `userId`'s side. */
async function lockPair(tx: Tx, userId: string, otherId: string): Promise<Status> {
  await lockName(tx, `pair:${[userId, otherId].sort().join()}`);
  const other = await tx.maybeOne<{ status: Status }>(
    `SELECT (SELECT status FROM friendships WHERE user_id = $1 AND other_id = u.id)
     FROM users u WHERE u.id = $2 AND u.active AND NOT ${blockedSql('$1', 'u.id')}`,
    [userId, otherId],
  );
  if (!other) throw notFound('player');
  return other.status;
}

export async function acceptRequest(tx: Tx, userId: string, otherId: string): Promise<void> {
  const status = await lockPair(tx, userId, otherId);
  if (status === 'accepted') return;
  if (status !== 'received') throw notFound('friend request');
  await tx.run(
    `UPDATE friendships SET status = 'accepted' WHERE (user_id, other_id) IN (($1::uuid, $2::uuid), ($2, $1))`,
    [userId, otherId],
  );
  await notify(tx, otherId, {
    kind: 'friend_accepted',
    actorId: userId,
    text: 'is now your friend.',
    link: `/player/${userId}`,
  });
}

export async function sendRequest(
  tx: Tx,
  userId: string,
  otherId: string,
  via: FriendRoute,
): Promise<{ status: 'pending' | 'accepted' }> {
  if (userId === otherId) throw invalid('userId', 'That is you.');
  const status = await lockPair(tx, userId, otherId);
  if (status === 'received') await acceptRequest(tx, userId, otherId);
  if (status) return { status: status === 'sent' ? 'pending' : 'accepted' };
  await tx.run(
    `INSERT INTO friendships VALUES ($1, $2, 'sent', $3, $4), ($2, $1, 'received', $3, $4)`,
    [userId, otherId, via, new Date()],
  );
  await notify(tx, otherId, {
    kind: 'friend_request',
    actorId: userId,
    text: 'sent you a friend request.',
    link: '/friends',
  });
  return { status: 'pending' };
}
