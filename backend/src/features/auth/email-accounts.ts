import { randomUUID } from 'node:crypto';
import type { App } from '../../context';
import { conflict, forbidden, Refusal } from '../../refusal';
import { countGuess, refundGuess } from './guesses';
import { hashPassword, passwordMatches } from './passwords';
import { startSignIn } from './sign-ins';

const PASSWORD_TRIES = 10;

interface Credentials {
  email: string;
  password: string;
}

export async function registerAccount(
  app: App,
  { email, password }: Credentials,
): Promise<{ token: string }> {
  const passwordHash = await hashPassword(password);
  return app.db.transaction(async (tx) => {
    const id = randomUUID();
    const created = await tx.run(
      `INSERT INTO users (id, email, password_hash, created_at, terms_accepted_at)
       VALUES ($1, $2, $3, $4, $4) ON CONFLICT (email) DO NOTHING`,
      [id, email, passwordHash, new Date()],
    );
    if (!created)
      throw conflict('email_taken', 'That email already has an account. Sign in instead.', 'email');
    return startSignIn(app, tx, id);
  });
}

export async function signInWithPassword(
  app: App,
  { email, password }: Credentials,
): Promise<{ token: string }> {
  const subject = `password:${email}`;
  await countGuess(app.db, subject, PASSWORD_TRIES);
  const user = await app.db.maybeOne<{
    id: string;
    password_hash: string | null;
    banned_at: string | null;
  }>('SELECT id, password_hash, banned_at FROM users WHERE email = $1', [email]);
  if (!(await passwordMatches(password, user?.password_hash ?? null)) || !user) {
    throw new Refusal(401, {
      code: 'wrong_password',
      message: 'That email and password do not match.',
      field: 'password',
    });
  }
  await refundGuess(app.db, subject);
  if (user.banned_at) throw forbidden('This account was closed for breaking the terms.');
  return startSignIn(app, app.db, user.id);
}
