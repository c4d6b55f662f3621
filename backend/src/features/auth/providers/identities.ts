import { randomUUID } from 'node:crypto';
import { saveProfile } from '@pickup/core/api/players';
import type { App } from '../../../context';
import { lockName } from '../../../db/locks';
import type { Tx } from '../../../db/types';
import type { Identity } from './provider';
import { seal } from './seal';

/**
 * Nobody proves that they own the email they register with, so an equal email never joins accounts:
 * whoever registered it first would keep a way in. The newcomer's account then goes without it.
 */
async function createAccount(tx: Tx, { email, name }: Identity): Promise<string> {
  const id = randomUUID();
  const suggestedName = saveProfile.body.shape.displayName.safeParse(name).data ?? '';
  const insert = (address: string | null): Promise<number> =>
    tx.run(
      `INSERT INTO users (id, email, display_name, created_at, terms_accepted_at)
       VALUES ($1, $2, $3, $4, $4) ON CONFLICT (email) DO NOTHING`,
      [id, address, suggestedName, new Date()],
    );
  if (!(await insert(email ?? null))) await insert(null);
  return id;
}

/** The id of the account behind an identity, made on its first sign-in. */
export async function accountOf(app: App, tx: Tx, identity: Identity): Promise<string> {
  const { provider, subject, email = null, refreshToken } = identity;
  const sealed = refreshToken ? await seal(app, refreshToken) : null;
  await lockName(tx, `identity:${provider}:${subject}`);
  const known = await tx.maybeOne<{ id: string }>(
    `UPDATE identities SET email = coalesce($3, email), sealed_refresh_token = coalesce($4, sealed_refresh_token)
     WHERE provider = $1 AND subject = $2 RETURNING user_id AS id`,
    [provider, subject, email, sealed],
  );
  if (known) return known.id;
  const id = await createAccount(tx, identity);
  await tx.run('INSERT INTO identities VALUES ($1, $2, $3, $4, $5)', [
    provider,
    subject,
    id,
    email,
    sealed,
  ]);
  return id;
}
