import type { Tx } from '../../db/types';
import { unlockAchievements } from './unlock';

/** Has everyone who played in a tournament looked at again, within seconds. It locks nobody. */
export async function reviewTournament(tx: Tx, runId: string): Promise<void> {
  await tx.run(
    `INSERT INTO achievement_checks (user_id)
     SELECT DISTINCT r.user_id FROM games g JOIN results r ON r.game_id = g.id
     WHERE g.run_id = $1 AND (SELECT tournament FROM runs WHERE id = $1)`,
    [runId],
  );
}

/** Looks at the player who has waited longest. False when nobody waits. */
export async function runNextCheck(tx: Tx): Promise<boolean> {
  const check = await tx.maybeOne<{ user_id: string }>(
    `DELETE FROM achievement_checks
     WHERE id = (SELECT id FROM achievement_checks ORDER BY id LIMIT 1 FOR UPDATE SKIP LOCKED) RETURNING user_id`,
  );
  if (check) await unlockAchievements(tx, [check.user_id]);
  return check !== undefined;
}
