// Installs Pickup in an empty folder as an operator would, and uses it. `pack` takes the file that
// `npm pack` makes, and `git` takes the last commit by its git URL. With no argument it does both.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, mkdtempSync, openAsBlob, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { pathToFileURL } from 'node:url';
import { ROOT, step } from './steps.js';

const NAME = 'basketball-pickup-games';
const PASSWORD = 'a sample password';
const SOURCES = {
  pack(folder) {
    step('Packing', 'npm', ['pack', '--loglevel=warn', '--pack-destination', folder]);
    return `./${readdirSync(folder).find((name) => name.endsWith('.tgz'))}`;
  },
  git: () => `git+${pathToFileURL(ROOT)}`,
};

// Nothing of the caller's settings gets through, so that a real database is never touched.
const optionsIn = (cwd, env) => ({ cwd, env: { PATH: process.env.PATH, ...env } });
const commandIn = (folder) => path.join(folder, 'node_modules/.bin/pickup');

function checkContents(folder) {
  for (const tool of ['expo', 'react-native', 'typescript', 'tsx', 'vitest', 'playwright']) {
    assert(!existsSync(path.join(folder, 'node_modules', tool)), `${tool} was installed`);
  }
  const files = readdirSync(path.join(folder, 'node_modules', NAME), { recursive: true });
  const sources = files.filter((file) => !file.startsWith('node_modules') && /\.tsx?$/.test(file));
  assert.deepEqual(sources, []);
}

async function whileServing(folder, env, work) {
  const stdio = ['ignore', 'pipe', 'inherit'];
  const server = spawn(commandIn(folder), ['serve'], { ...optionsIn(folder, env), stdio });
  const exited = once(server, 'exit');
  try {
    const { value: line } = await createInterface(server.stdout)[Symbol.asyncIterator]().next();
    assert(line, 'The server did not start');
    const url = /http\S+/.exec(line)[0];
    await work(async (method, address, token, body) => {
      const isJson = body && !(body instanceof FormData);
      const response = await fetch(url + address, {
        method,
        headers: {
          ...(token && { Authorization: `Bearer ${token}` }),
          ...(isJson && { 'Content-Type': 'application/json' }),
        },
        body: isJson ? JSON.stringify(body) : body,
      });
      const text = await response.text();
      assert(response.ok, `${method} ${address} gave ${response.status}: ${text}`);
      return response.headers.get('content-type').includes('json') ? JSON.parse(text) : text;
    });
  } finally {
    server.kill();
    await exited;
  }
  assert.equal(server.exitCode, 0);
}

async function checkApp(call) {
  const page = await call('GET', '/');
  const scripts = [...page.matchAll(/<script src="([^"]+)"/g)].map(([, address]) => address);
  const code = (await Promise.all(scripts.map((address) => call('GET', address)))).join('');
  const files = [...code.matchAll(/"(\/app\/(?:assets|_expo)\/[^"]+\.\w+)"/g)];
  assert(files.length > 0, 'The app names no fonts or pictures');
  for (const [, address] of files) await call('GET', address);
  assert.match(await call('GET', '/app/zxing_reader.wasm'), /^\0asm/);
  assert((await call('GET', '/openapi.json')).paths['/games/batch']);
}

async function signUp(call, handle) {
  const email = `${handle}@example.com`;
  const { token } = await call('POST', '/auth/register', null, { email, password: PASSWORD });
  const [city] = (await call('GET', '/places?q=new+york', token)).items;
  const profile = { handle, displayName: handle, position: 'guard', timeZone: 'UTC' };
  const { id } = await call('PUT', '/me/profile', token, { ...profile, cityId: city.id });
  return { id, token, email };
}

async function playGame(call) {
  const [winner, loser] = [await signUp(call, 'sample_ace'), await signUp(call, 'sample_blaze')];
  await call('POST', '/friends/requests', winner.token, { userId: loser.id, via: 'search' });
  await call('POST', `/friends/${winner.id}/accept`, loser.token);
  const [court] = (await call('GET', '/courts/search?q=rucker', winner.token)).items;
  const input = {
    id: randomUUID(),
    format: '1v1',
    courtId: court.id,
    playedAt: new Date(Date.now() - 60_000).toISOString(),
    teamAScore: 21,
    teamBScore: 15,
    players: [
      { userId: winner.id, team: 'A' },
      { userId: loser.id, team: 'B' },
    ],
  };
  const [{ game }] = (await call('POST', '/games/batch', winner.token, { games: [input] })).results;
  await call('POST', `/games/${game.id}/confirm`, loser.token, { revision: game.revision });
  assert.equal((await call('GET', '/me', winner.token)).rep, 1016);
  return winner;
}

/** Photos and videos each load a library of their own, on first use. */
async function checkMedia(call, { token }) {
  for (const file of ['mobile/assets/icon.png', 'backend/test/fixtures/clip.mp4']) {
    const form = new FormData();
    form.set('file', await openAsBlob(path.join(ROOT, file)));
    await call('GET', (await call('POST', '/media', token, form)).url);
  }
}

async function checkCommands(folder) {
  const pickup = (args, env) =>
    execFileSync(commandIn(folder), args, {
      ...optionsIn(folder, env),
      encoding: 'utf8',
      stdio: 'pipe',
    });
  writeFileSync(path.join(folder, '.env'), 'PORT=0\nLOG_LEVEL=error\n');
  let winner;
  await whileServing(folder, {}, async (call) => {
    await checkApp(call);
    winner = await playGame(call);
    await checkMedia(call, winner);
  });
  assert(existsSync(path.join(folder, 'data/media')), 'The data is not in the working folder');

  writeFileSync(path.join(folder, 'courts.csv'), 'name,lat,lng\nSample Court,48.2,16.37\n');
  assert.match(pickup(['courts', 'import', 'courts.csv']), /1 added/);
  assert.match(pickup(['courts', 'export']), /Sample Court/);
  assert.match(pickup(['staff', 'add', winner.email]), /now staff/);
  assert.throws(() => pickup(['unban', winner.email]), /No banned account/);
  assert.match(pickup(['ledger', 'check']), /2 players: 0 faults/);
  assert.match(pickup(['usage']), /No views/);
  assert.match(pickup(['demo'], { DATA_DIR: 'demo' }), /Sign in as/);
  pickup(['backup', 'backup.tar.gz']);
  pickup(['restore', 'backup.tar.gz'], { DATA_DIR: 'restored' });
  await whileServing(folder, { DATA_DIR: 'restored' }, async (call) => {
    assert.equal((await call('GET', '/me', winner.token)).rep, 1016);
    await call('DELETE', '/me', winner.token, { password: PASSWORD });
  });
}

const asked = process.argv.slice(2);
for (const source of asked.length > 0 ? asked : Object.keys(SOURCES)) {
  assert(Object.hasOwn(SOURCES, source), `Choose from: ${Object.keys(SOURCES).join(', ')}`);
  const folder = mkdtempSync(path.join(tmpdir(), 'pickup-install-'));
  process.on('exit', () => rmSync(folder, { recursive: true, force: true }));
  const spec = SOURCES[source](folder);
  step(`Installing ${spec}`, 'npm', ['install', '--prefix', '.', spec], { cwd: folder });
  checkContents(folder);
  await checkCommands(folder);
  console.log(
    `\n▸ Installed by ${source}: the app is served, a game counts and every command runs`,
  );
}
