import type { Tx } from '../../db/types';

/** Only queues: the writing happens later, so that its failure never delays REP. */
export async function queueInsights(
  tx: Tx,
  game: { id: string; revision: number },
  userIds: readonly string[],
): Promise<void> {
  await tx.run(
    `INSERT INTO insights (game_id, revision, user_id, created_at)
     SELECT $1, $2, id, $4 FROM users WHERE id = ANY($3) AND active`,
    [game.id, game.revision, userIds, new Date()],
  );
}
