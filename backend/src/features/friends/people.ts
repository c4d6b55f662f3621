import type { Person } from '@pickup/core/api/friends';
import type { Sql } from '../../db/types';

/** The columns of a `PlayerRef`. `user` is the alias of a users row. */
export function refColumns(user: string): string {
  return `${user}.id, ${user}.handle, ${user}.display_name AS "displayName", ${user}.photo_url AS "photoUrl"`;
}

/** The columns of a `Person`, but for the relation. */
export function personColumns(user: string): string {
  return `${refColumns(user)}, ${user}.city, ${user}.rep`;
}

/** Selects the `other_id` of each friend of a player. It ends in a `WHERE` that may be added to. */
export function friendIdsSql(userId: string): string {
  return `SELECT other_id FROM friendships WHERE user_id = ${userId} AND status = 'accepted'`;
}

/** As an array, the friends are fetched in one index scan, which is faster than a join. */
export function isFriendSql(user: string, viewer: string): string {
  return `${user}.id = ANY (ARRAY(${friendIdsSql(viewer)}))`;
}

/** For players whom the viewer is already known not to have blocked. */
export function relationSql(viewer: string, other: string): string {
  return `CASE WHEN ${other} = ${viewer} THEN 'self' ELSE coalesce(
    (SELECT status FROM friendships WHERE user_id = ${viewer} AND other_id = ${other}), 'none') END`;
}

const PERSON = `SELECT ${personColumns('u')},
    CASE WHEN b.blocked_id IS NULL THEN ${relationSql('$1', 'u.id')} ELSE 'blocked' END AS relation
  FROM users u LEFT JOIN blocks b ON b.blocker_id = $1 AND b.blocked_id = u.id
  WHERE u.id = $2 AND u.active`;

/** A player who has blocked the viewer reads as any stranger does, as their card must. */
export function findPerson(
  sql: Sql,
  viewerId: string,
  userId: string,
): Promise<Person | undefined> {
  return sql.maybeOne<Person>(PERSON, [viewerId, userId]);
}
