import { mkdir } from 'node:fs/promises';
import type { Logger } from 'pino';
import type { Config } from '../config';
import { migrate } from './migrate';
import type { Db } from './types';

/** Opens PostgreSQL when a URL is set and the embedded database otherwise, migrated either way. */
export async function openDatabase(config: Config, log: Logger): Promise<Db> {
  await mkdir(config.DATA_DIR, { recursive: true, mode: 0o700 });
  const db = config.DATABASE_URL
    ? (await import('./postgres')).openPostgres(config.DATABASE_URL, log)
    : await (await import('./embedded')).openEmbedded(config.DATA_DIR);
  try {
    await migrate(db);
    return db;
  } catch (error) {
    await db.close();
    throw error;
  }
}
