import type { Holding } from '../holding';

export const holding: Holding = {
  download: (sql, userId) =>
    sql.rows(
      'SELECT code, unlocked_at AS "unlockedAt" FROM user_achievements WHERE user_id = $1 ORDER BY unlocked_at',
      [userId],
    ),
  async erase(tx, userId) {
    await tx.run('DELETE FROM user_achievements WHERE user_id = $1', [userId]);
  },
};
