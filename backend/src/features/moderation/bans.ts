import type { Sql, Tx } from '../../db/types';
import { forbidden } from '../../refusal';
import { endSignIns } from '../auth/sign-ins';
import { retirePlayer } from '../kings/vacancy';
import { leaveRuns } from '../runs/spots';

/** Every read hides what an inactive account made, so nothing needs deleting. */
export async function ban(tx: Tx, userId: string): Promise<void> {
  const banned = await tx.run(
    `UPDATE users SET banned_at = coalesce(banned_at, $2) WHERE id = $1 AND role <> 'staff'`,
    [userId, new Date()],
  );
  if (!banned) throw forbidden('Staff cannot be banned.');
  await retirePlayer(tx, userId);
  await leaveRuns(tx, userId, 'unfinished');
  await endSignIns(tx, userId);
}

/** False if no banned account goes by that name. What the ban ended or removed stays so. */
export async function liftBan(sql: Sql, handleOrEmail: string): Promise<boolean> {
  const lifted = await sql.run(
    'UPDATE users SET banned_at = NULL WHERE (lower(handle) = $1 OR email = $1) AND banned_at IS NOT NULL',
    [handleOrEmail.trim().replace(/^@/, '').toLowerCase()],
  );
  return lifted > 0;
}
