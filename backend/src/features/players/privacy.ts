import type { Sql } from '../../db/types';
import { notFound, Refusal } from '../../refusal';

// These take SQL expressions for account ids, such as `$1` or `u.id`, never user input.

export function friendsSql(one: string, other: string): string {
  return `EXISTS (SELECT FROM friendships fr
    WHERE fr.user_id = ${one} AND fr.other_id = ${other} AND fr.status = 'accepted')`;
}

/** True when either has blocked the other. */
export function blockedSql(one: string, other: string): string {
  return `EXISTS (SELECT FROM blocks bl WHERE (bl.blocker_id, bl.blocked_id) IN ((${one}, ${other}), (${other}, ${one})))`;
}

/** Selects everyone who is in a block with this player, for a long list to be checked against. */
export function blockedIdsSql(userId: string): string {
  return `SELECT blocked_id FROM blocks WHERE blocker_id = ${userId}
    UNION ALL SELECT blocker_id FROM blocks WHERE blocked_id = ${userId}`;
}

/** `owner` is the alias of a users row. A history shows where someone is and when. */
export function seesHistorySql(viewer: string, owner: string): string {
  return `(${owner}.id = ${viewer} OR ${friendsSql(viewer, `${owner}.id`)}
    OR (${owner}.history_public AND NOT ${blockedSql(viewer, `${owner}.id`)}))`;
}

export async function isBlocked(sql: Sql, one: string, other: string): Promise<boolean> {
  const text = `SELECT ${blockedSql('$1::uuid', '$2::uuid')} AS blocked`;
  return (await sql.one<{ blocked: boolean }>(text, [one, other])).blocked;
}

export async function requireHistoryAccess(
  sql: Sql,
  viewerId: string,
  ownerId: string,
): Promise<void> {
  if (viewerId === ownerId) return;
  const owner = await sql.maybeOne<{ visible: boolean }>(
    `SELECT ${seesHistorySql('$1', 'u')} AS visible FROM users u WHERE u.id = $2 AND u.active`,
    [viewerId, ownerId],
  );
  if (!owner) throw notFound('player');
  if (!owner.visible) {
    throw new Refusal(403, {
      code: 'private_history',
      message: 'Only friends can see this player’s games.',
    });
  }
}
