// Plain JavaScript, so that a worker thread loads it without a TypeScript loader of its own.
import bcrypt from 'bcryptjs';

const COST = 10;

/** @param {{ password: string }} task */
export const hash = ({ password }) => bcrypt.hashSync(password, COST);

/** @param {{ password: string, stored: string | null }} task */
export function compare({ password, stored }) {
  if (stored) return bcrypt.compareSync(password, stored);
  // The same work as a real check, so that timing does not tell who has an account.
  hash({ password });
  return false;
}
