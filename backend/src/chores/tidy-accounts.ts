import { MINUTE_MS } from '@pickup/core/rules/days';
import type { Chore } from '../context';
import { revokeDueTokens } from '../features/auth/providers/revocations';

export const chore: Chore = {
  everyMs: MINUTE_MS,
  async run(app) {
    for (const table of ['provider_attempts', 'provider_grants', 'revocations', 'password_resets'])
      await app.db.run(`DELETE FROM ${table} WHERE expires_at <= $1`, [new Date()]);
    await revokeDueTokens(app);
  },
};
