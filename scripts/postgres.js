import { execFile, execFileSync } from 'node:child_process';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { randomBytes } from 'node:crypto';
import { writeFile } from 'node:fs/promises';

const DEBIAN = '/usr/lib/postgresql';

function binFolder() {
  const versions = existsSync(DEBIAN) ? readdirSync(DEBIAN).sort((a, b) => b - a) : [];
  const folders = [
    ...versions.map((version) => path.join(DEBIAN, version, 'bin')),
    ...(process.env.PATH ?? '').split(path.delimiter),
  ];
  const folder = folders.find((candidate) => existsSync(path.join(candidate, 'initdb')));
  if (!folder)
    throw new Error('PostgreSQL is not installed. Install it, so that initdb is on the PATH.');
  return folder;
}

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  probe.close();
  return port;
}

/** Starts a throwaway PostgreSQL on loopback, which can be stopped and started again. */
export async function createPostgres(settings = {}) {
  const [bin, port, password] = [binFolder(), await freePort(), randomBytes(16).toString('hex')];
  const folder = mkdtempSync(path.join(tmpdir(), 'pickup-postgres-'));
  const [data, passwordFile] = [path.join(folder, 'data'), path.join(folder, 'password')];
  await writeFile(passwordFile, password);
  // PostgreSQL refuses to run as root.
  const idOf = (flag) => Number(execFileSync('id', [flag, 'nobody']));
  const user = process.getuid?.() === 0 ? { uid: idOf('-u'), gid: idOf('-g') } : undefined;
  if (user) for (const file of [folder, passwordFile]) chownSync(file, user.uid, user.gid);
  const command = (tool, ...args) => [
    path.join(bin, tool),
    ['-D', data, ...args],
    { ...user, cwd: folder },
  ];
  const run = (...words) => promisify(execFile)(...command(...words));

  const login = ['-U', 'postgres', '-A', 'scram-sha-256', '--pwfile', passwordFile];
  await run('initdb', ...login, '-E', 'UTF8', '--no-sync');
  const options = Object.entries({
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: folder,
    ...settings,
  });
  const flags = options.map(([name, value]) => `-c ${name}=${value}`).join(' ');
  const start = () => run('pg_ctl', 'start', '-w', '-l', path.join(folder, 'log'), '-o', flags);
  const stop = (mode) => run('pg_ctl', 'stop', '-m', mode);
  const remove = () => {
    if (existsSync(path.join(data, 'postmaster.pid')))
      execFileSync(...command('pg_ctl', 'stop', '-m', 'immediate'));
    rmSync(folder, { recursive: true, force: true });
  };
  process.on('exit', remove);
  await start();
  return { url: `postgres://postgres:${password}@127.0.0.1:${port}/postgres`, start, stop, remove };
}

/** Starts a throwaway PostgreSQL that is removed when this process exits. Gives its URL. */
export async function startPostgres(settings) {
  process.on('SIGINT', () => process.exit(130));
  return (await createPostgres(settings)).url;
}
