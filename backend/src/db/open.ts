import { mkdir } from 'node:fs/promises';
import type { Logger } from 'pino';
import type { Config } from '../config';
import type { Db } from './types';

/** Opens PostgreSQL when a URL is set, and the embedded database otherwise. It does not migrate. */
export async function openDatabase(config: Config, log: Logger): Promise<Db> {
  await mkdir(config.DATA_DIR, { recursive: true, mode: 0o700 });
  return config.DATABASE_URL
    ? (await import('./postgres')).openPostgres(config.DATABASE_URL, log)
    : (await import('./embedded')).openEmbedded(config.DATA_DIR, log);
}
