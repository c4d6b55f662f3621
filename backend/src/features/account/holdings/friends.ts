import { publish } from '../../../realtime/publish';
import type { Holding } from '../holding';

export const holding: Holding = {
  async download(sql, userId) {
    const rows = (text: string): Promise<unknown[]> => sql.rows(text, [userId]);
    return {
      codes: await rows('SELECT code FROM friend_codes WHERE user_id = $1'),
      friendships: await rows(
        `SELECT u.handle, f.status, f.invited_via AS "invitedVia", f.created_at AS "createdAt"
         FROM friendships f JOIN users u ON u.id = f.other_id WHERE f.user_id = $1 ORDER BY f.created_at`,
      ),
      blocked: await rows(
        `SELECT u.handle, b.created_at AS "createdAt"
         FROM blocks b JOIN users u ON u.id = b.blocked_id WHERE b.blocker_id = $1 ORDER BY b.created_at`,
      ),
      referrals: await rows(
        `SELECT inviter_id AS "inviterId", invitee_id AS "inviteeId", joined_at AS "joinedAt"
         FROM referrals WHERE inviter_id = $1 OR invitee_id = $1 ORDER BY joined_at`,
      ),
    };
  },

  async erase(tx, userId) {
    // A blocked player's request has no row on this side.
    const others = await tx.rows<{ id: string }>(
      `WITH mine AS (DELETE FROM friendships WHERE user_id = $1 RETURNING other_id)
       SELECT other_id AS id FROM mine UNION SELECT blocked_id FROM blocks WHERE blocker_id = $1`,
      [userId],
    );
    const to = others.map(({ id }) => id);
    await tx.run('DELETE FROM friendships WHERE user_id = ANY($2) AND other_id = $1', [userId, to]);
    for (const statement of [
      'DELETE FROM blocks WHERE blocker_id = $1 OR blocked_id = $1',
      'DELETE FROM referrals WHERE inviter_id = $1 OR invitee_id = $1',
      'DELETE FROM friend_codes WHERE user_id = $1',
      'DELETE FROM guest_claims WHERE owner_id = $1',
      'DELETE FROM player_terms WHERE user_id = $1',
      `UPDATE users SET search_name = '' WHERE id = $1`,
    ]) {
      await tx.run(statement, [userId]);
    }
    await publish(tx, { to, event: { type: 'changed', topics: ['friends'] } });
  },
};
