import { dropIdentity } from '../../auth/providers/revocations';
import { endSignIns } from '../../auth/sign-ins';
import { readMe } from '../../players/card';
import type { Holding } from '../holding';
import { readAccountSettings } from '../settings';

export const holding: Holding = {
  download: async (sql, userId) => ({
    profile: await readMe(sql, userId),
    settings: await readAccountSettings(sql, userId),
    ...(await sql.one<object>(
      'SELECT terms_accepted_at AS "termsAcceptedAt" FROM users WHERE id = $1',
      [userId],
    )),
    signIns: await sql.rows(
      'SELECT last_used_at AS "lastUsedAt" FROM sign_ins WHERE user_id = $1 ORDER BY last_used_at',
      [userId],
    ),
  }),

  async erase(tx, userId) {
    await dropIdentity(tx, userId);
    await tx.run('DELETE FROM password_resets WHERE user_id = $1', [userId]);
    await endSignIns(tx, userId);
  },
};
