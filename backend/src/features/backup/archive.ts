import { cp, mkdir, mkdtemp, readFile, rm, symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';
import * as tar from 'tar';
import { z } from 'zod';
import { type Config, SetupError } from '../../config';
import { migrate, schemaVersion } from '../../db/migrate';
import type { Db } from '../../db/types';
import { moveDurably } from '../../move-durably';
import { holdMediaFiles, INCOMING, mediaFolder } from '../media/files';
import { loadPlaces } from '../places/load';
import { dumpTable, listTables, loadTable, withoutForeignKeys } from './tables';

const MANIFEST = 'pickup-backup.json';
const manifestSchema = z.object({ schemaVersion: z.int().min(1) });

async function inStaging(config: Config, work: (folder: string) => Promise<void>): Promise<void> {
  const folder = await mkdtemp(path.join(config.DATA_DIR, 'staging-'));
  try {
    await work(folder);
  } finally {
    await rm(folder, { recursive: true });
  }
}

async function pack(folder: string, file: string): Promise<void> {
  // Under another name until it is whole, so that a failure cannot spoil an earlier backup.
  const draft = `${file}.part`;
  const filter = (entry: string): boolean => entry !== `media/${INCOMING}`;
  try {
    const options = { file: draft, cwd: folder, gzip: true, follow: true, mode: 0o600, filter };
    await tar.create(options, [MANIFEST, 'tables', 'media']);
    await moveDurably(draft, file);
  } finally {
    await rm(draft, { force: true });
  }
}

/** Writes the database and its media, as of one instant, into one gzipped tar file. */
export function writeBackup(db: Db, config: Config, file: string): Promise<void> {
  return inStaging(config, async (folder) => {
    await mkdir(path.join(folder, 'tables'));
    await mkdir(mediaFolder({ config }), { recursive: true });
    await symlink(mediaFolder({ config }), path.join(folder, 'media'), 'junction');
    await db.transaction(async (tx) => {
      await tx.script('SET TRANSACTION ISOLATION LEVEL REPEATABLE READ');
      await holdMediaFiles(tx);
      const version = await schemaVersion(tx);
      if (version === 0)
        throw new SetupError('This database is empty, so there is nothing to back up.');
      await writeFile(path.join(folder, MANIFEST), JSON.stringify({ schemaVersion: version }));
      for (const table of await listTables(tx))
        await dumpTable(tx, table, path.join(folder, 'tables', table.name));
      await pack(folder, file);
    });
  });
}

async function unpack(file: string, folder: string): Promise<number> {
  try {
    const filter = (_: string, entry: object): boolean =>
      'type' in entry && (entry.type === 'File' || entry.type === 'Directory');
    // Synchronous, so that nothing is still being written when a broken file's folder is removed.
    tar.extract({ file, cwd: folder, sync: true, strict: true, preserveOwner: false, filter });
    return manifestSchema.parse(JSON.parse(await readFile(path.join(folder, MANIFEST), 'utf8')))
      .schemaVersion;
  } catch (error) {
    throw new SetupError(
      `${file} could not be read as a Pickup backup. ${error instanceof Error ? error.message : ''}`,
    );
  }
}

/** Rebuilds the backup's own schema, loads it, and then migrates: so any earlier release's opens. */
export function restoreBackup(db: Db, config: Config, file: string): Promise<void> {
  return inStaging(config, (folder) =>
    db.transaction(async (tx) => {
      if ((await schemaVersion(tx)) > 0) {
        throw new SetupError(
          'Restoring needs an unused database. Set DATA_DIR to a new folder, or DATABASE_URL to a new database.',
        );
      }
      await migrate(tx, await unpack(file, folder));
      await withoutForeignKeys(tx, async () => {
        for (const table of await listTables(tx))
          await loadTable(tx, table, path.join(folder, 'tables', table.name));
      });
      await migrate(tx);
      await loadPlaces(tx);
      await cp(path.join(folder, 'media'), mediaFolder({ config }), { recursive: true });
    }),
  );
}
