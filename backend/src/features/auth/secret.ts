import { randomBytes } from 'node:crypto';
import type { Sql } from '../../db/types';

/** Made on first start. Processes that start together all get the one that was stored first. */
export async function storedSecret(sql: Sql): Promise<string> {
  const { value } = await sql.one<{ value: string }>(
    `INSERT INTO settings VALUES ('secret', $1)
     ON CONFLICT (name) DO UPDATE SET value = settings.value RETURNING value`,
    [randomBytes(32).toString('base64url')],
  );
  return value;
}
