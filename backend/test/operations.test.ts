import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { login } from '@pickup/core/api/auth';
import { getHistory, getInbox, logGames } from '@pickup/core/api/games';
import { getLadder } from '@pickup/core/api/ladder';
import { afterAll, expect, test } from 'vitest';
import { loadConfig, PROJECT_ROOT } from '../src/config';
import { migrate } from '../src/db/migrate';
import type { Db } from '../src/db/types';
import { listTables } from '../src/features/backup/tables';
import { allRoutes } from '../src/http';
import { openApp } from '../src/open-app';
import { PICKUP, pickup } from './support/cli';
import { Client } from './support/client';
import { POSTGRES_URL, scratchStorage } from './support/template';
import { useWorld } from './support/use-world';

const spare = await scratchStorage({ empty: true });
afterAll(spare.remove);
const world = useWorld();

async function whileDown(...args: string[]) {
  let result: Awaited<ReturnType<typeof pickup>>;
  await world.restart(async () => (result = await pickup(world.env, ...args)));
  return result!;
}

function contentsOf(db: Db) {
  return db.transaction(async (tx) => {
    const contents = {};
    for (const { name } of await listTables(tx)) {
      contents[name] = await tx.rows(`SELECT count(*), sum(hashtext(t::text)) FROM ${name} t`);
    }
    return contents;
  });
}

test('demo adds labelled players with a password of their own, and only once', async () => {
  const [, email, password] = /as (\S+) with the password (\S+)/.exec(
    (await whileDown('demo')).stdout,
  )!;
  const { token } = await world.anonymous.call(login, { body: { email, password } });
  const sample = new Client(() => world.url, token);
  expect((await sample.call(getInbox)).total).toBe(1);
  const { items } = await sample.call(getLadder);
  expect(items.map(({ player }) => player.displayName)).toEqual(
    Array(8).fill(expect.stringMatching(/^Sample /)),
  );
  expect(await whileDown('demo')).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('already has players'),
  });
});

test('a backup restores every row and file, and only into an unused database', async () => {
  const file = path.join(world.env.DATA_DIR, 'backup.tar.gz');
  mkdirSync(path.join(world.env.DATA_DIR, 'media'), { recursive: true });
  writeFileSync(path.join(world.env.DATA_DIR, 'media/photo.jpg'), 'pixels');
  const player = await world.player({ displayName: 'Sample "Ünï", \\ 🏀' });
  await world.log(player, await world.game([player], ['Guest']));

  await world.restart(async () => {
    expect((await pickup(world.env, 'backup', file)).code).toBe(0);
    expect(statSync(file).mode & 0o077).toBe(0);
    expect((await pickup(world.env, 'restore', file)).stderr).toContain('unused database');
    writeFileSync(`${file}.cut`, readFileSync(file).subarray(0, 2000));
    expect((await pickup(spare.env, 'restore', `${file}.cut`)).stderr).toContain(
      'could not be read as a Pickup backup',
    );
    expect(await pickup(spare.env, 'restore', file)).toMatchObject({ code: 0 });

    const [original, restored] = [
      await openApp(loadConfig(world.env)),
      await openApp(loadConfig(spare.env)),
    ];
    expect(await contentsOf(restored.db)).toEqual(await contentsOf(original.db));
    await Promise.all([original.db.close(), restored.db.close()]);
    Object.assign(world.env, spare.env);
  });
  expect(readFileSync(path.join(spare.env.DATA_DIR, 'media/photo.jpg'), 'utf8')).toBe('pixels');
  await world.log(player, await world.game([player], ['Guest']));
  expect((await player.me()).wins).toBe(2);
}, 300_000);

test('games that were acknowledged survive a kill, and the lock dies with its holder', async () => {
  const player = await world.player();
  const games = [await world.game([player], ['Guest']), await world.game([player], ['Guest'])];
  await world.restart(async () => {
    const server = spawn(process.execPath, [...PICKUP, 'serve'], {
      cwd: PROJECT_ROOT,
      env: { ...process.env, ...world.env },
    });
    const url = /http\S+/.exec(String((await once(server.stdout, 'data'))[0]))![0];
    await new Client(() => url, player.token).call(logGames, { body: { games } });
    if (!POSTGRES_URL)
      await expect(openApp(loadConfig(world.env))).rejects.toThrow('Another process');
    server.kill('SIGKILL');
    await once(server, 'exit');
  });
  expect((await player.call(getHistory, { params: player })).items).toHaveLength(2);
});

test('ledger check passes on true totals, and names a wrong one', async () => {
  expect((await whileDown('ledger', 'check')).code).toBe(0);
  const player = await world.player();
  await world.db.run('UPDATE users SET rep = 1001 WHERE id = $1', [player.id]);
  expect(await whileDown('ledger', 'check')).toMatchObject({
    code: 1,
    stdout: expect.stringContaining(`${player.id}: rep is 1001`),
  });
});

test('data from a newer release is refused untouched', async () => {
  const opening = world.db.transaction(async (tx) => {
    await tx.run('INSERT INTO schema_version (version) VALUES (999)');
    await migrate(tx);
  });
  await expect(opening).rejects.toThrow('newer release');
});

test('a wrong setting is named', () => {
  expect(() => loadConfig({ PORT: 'eighty' })).toThrow('PORT must be a number.');
});

test('the OpenAPI file describes every call', async () => {
  const { paths } = (await world.anonymous.send('GET', '/openapi.json')).body;
  expect(Object.values(paths).flatMap(Object.keys)).toHaveLength((await allRoutes()).length);
  expect(
    paths['/games/{id}/confirm'].post.requestBody.content['application/json'].schema.required,
  ).toEqual(['revision']);
});
