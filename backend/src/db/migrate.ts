import path from 'node:path';
import Postgrator from 'postgrator';
import { SetupError } from '../config';
import { lockName } from './locks';
import type { Db } from './types';

/** Applies what is missing in one transaction, so a failure leaves the database as it was. */
export async function migrate(db: Db): Promise<void> {
  await db.transaction(async (tx) => {
    await lockName(tx, 'migrate');
    const migrator = new Postgrator({
      driver: 'pg',
      migrationPattern: path.join(import.meta.dirname, 'migrations/*.sql').replaceAll('\\', '/'),
      schemaTable: 'schema_version',
      newline: 'LF',
      execQuery: async (text) => ({ rows: await tx.rows(text) }),
      execSqlScript: (text) => tx.script(text),
    });
    if ((await migrator.getDatabaseVersion()) > (await migrator.getMaxVersion())) {
      throw new SetupError('This database was written by a newer release. Upgrade to open it.');
    }
    await migrator.migrate();
  });
}
