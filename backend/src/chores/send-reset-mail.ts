import type { Chore } from '../context';
import { sendNextResetMail } from '../features/auth/password-reset';

export const chore: Chore = {
  everyMs: 2000,
  async run(app) {
    while (await sendNextResetMail(app));
  },
};
