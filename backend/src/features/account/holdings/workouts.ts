import type { Holding } from '../holding';

export const holding: Holding = {
  download: (sql, userId) =>
    sql.rows(
      'SELECT game_id AS "gameId", heart_rate AS "heartRate", energy FROM workouts WHERE user_id = $1',
      [userId],
    ),

  async erase(tx, userId) {
    await tx.run('DELETE FROM workouts WHERE user_id = $1', [userId]);
    await tx.run('DELETE FROM live_scores WHERE keeper_id = $1', [userId]);
  },
};
