import type { Command } from 'commander';
import { loadConfig } from '../../config';
import { openDatabase } from '../../db/open';
import { createLog } from '../../log';
import { typedPath } from '../typed-path';

/** Neither migrates first: a backup before an upgrade must hold the data as it was. */
async function run(
  action: 'writeBackup' | 'restoreBackup',
  file: string,
  done: string,
): Promise<void> {
  const archive = await import('../../features/backup/archive');
  const config = loadConfig(process.env);
  const db = await openDatabase(config, createLog(config));
  try {
    await archive[action](db, config, typedPath(file));
    console.log(`${done} ${file}`);
  } finally {
    await db.close();
  }
}

export function register(program: Command): void {
  program
    .command('backup <file>')
    .description('write the database and the media to one file')
    .action((file: string) => run('writeBackup', file, 'Backed up to'));
  program
    .command('restore <file>')
    .description('load a backup into an unused database')
    .action((file: string) => run('restoreBackup', file, 'Restored from'));
}
