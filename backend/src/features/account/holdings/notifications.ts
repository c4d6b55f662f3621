import type { Holding } from '../holding';

export const holding: Holding = {
  download: (sql, userId) =>
    sql.rows(
      `SELECT n.created_at AS "createdAt", n.kind, actor.handle AS "from", n.text, n.read
       FROM notifications n LEFT JOIN users actor ON actor.id = n.actor_id
       WHERE n.user_id = $1 ORDER BY n.seq`,
      [userId],
    ),

  // Those sent to others store no name: it is looked up when they are read.
  async erase(tx, userId) {
    await tx.run('DELETE FROM notifications WHERE user_id = $1', [userId]);
  },
};
