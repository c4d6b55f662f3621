// The fixtures are a backup that release 1.0 wrote, and what that release answered about it.
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { login } from '@pickup/core/api/auth';
import { getInbox } from '@pickup/core/api/games';
import * as tar from 'tar';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { migrate } from '../../src/db/migrate';
import { dumpTable, listTables, type Table } from '../../src/features/backup/tables';
import { pickup } from '../support/cli';
import { clock } from '../support/clock';
import { fixture, fixturePath } from '../support/media';
import { allMedia, withDatabase } from '../support/stored';
import { scratchFolder, scratchStorage } from '../support/template';
import { PASSWORD, TestPlayer, World } from '../support/world';

const RELEASED = {
  version: 12,
  digest: '5ea4407f16502d9ee3767888658563eb953f2ca684b253230224fb0dc560af18',
};
const BACKUP = fixturePath('release-1.0.tar.gz');
const { writtenAt, email, token, replies } = JSON.parse(String(fixture('release-1.0.json')));

const storage = await scratchStorage({ empty: true });
const unpacked = scratchFolder();
afterAll(async () => {
  await storage.remove();
  rmSync(unpacked, { recursive: true });
});

let releasedTables: Table[];
beforeAll(async () => {
  await tar.extract({ file: BACKUP, cwd: unpacked });
  await withDatabase(storage.env, (db) =>
    db.transaction(async (tx) => {
      await tx.script('SAVEPOINT unused');
      await migrate(tx, RELEASED.version);
      releasedTables = await listTables(tx);
      await tx.script('ROLLBACK TO unused');
    }),
  );
  expect(await pickup(storage.env, 'restore', BACKUP)).toMatchObject({ code: 0 });
}, 300_000);

test('no released migration has been edited, which would stop every existing server', () => {
  const folder = path.join(import.meta.dirname, '../../src/db/migrations');
  const texts = readdirSync(folder)
    .sort()
    .slice(0, RELEASED.version)
    .map((name) => readFileSync(path.join(folder, name), 'utf8').replaceAll('\r\n', '\n'));
  expect(createHash('sha256').update(texts.join('')).digest('hex')).toBe(RELEASED.digest);
});

test('every released column and file is as it was, after all later migrations', async () => {
  const linesOf = (file: string) => readFileSync(file, 'utf8').split('\n').sort();
  const now = path.join(unpacked, 'now');
  await withDatabase(storage.env, (db) =>
    db.transaction(async (tx) => {
      for (const table of releasedTables) {
        await dumpTable(tx, table, now);
        const then = linesOf(path.join(unpacked, 'tables', table.name));
        expect(linesOf(now), table.name).toEqual(then);
      }
    }),
  );
  expect(allMedia(storage.env.DATA_DIR)).toEqual(allMedia(unpacked));
});

test('its players are still signed in, see the same numbers, and can play on', async () => {
  clock.set(writtenAt);
  const world = await World.start(storage.env);
  try {
    const me = new TestPlayer(() => world.url, token);
    for (const [address, body] of Object.entries(replies))
      expect(await me.send('GET', address), address).toMatchObject({ status: 200, body });
    expect((await fetch(world.url + replies['/me'].photoUrl)).status).toBe(200);
    await world.anonymous.call(login, { body: { email, password: PASSWORD } });

    const { items } = await me.call(getInbox);
    await world.confirm(
      me,
      items.find(({ status }) => status === 'pending')!,
    );
    expect((await me.me()).losses).toBe(replies['/me'].losses + 1);
    expect(await world.ledgerFaults()).toEqual([]);
  } finally {
    await world.stop();
  }
});
