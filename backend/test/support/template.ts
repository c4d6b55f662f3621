// Builds one migrated database with the bundled data. Each test server starts from a copy of it.
// With TEST_DATABASE_URL set that is a PostgreSQL database, and otherwise an embedded one.
import { createHash, randomUUID } from 'node:crypto';
import {
  cpSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';
import { loadConfig, PROJECT_ROOT } from '../../src/config';
import { openApp } from '../../src/open-app';

export const POSTGRES_URL = process.env.TEST_DATABASE_URL;
const SOURCES = ['backend/src/db/migrations', 'backend/src/features/places', 'backend/data'];

function templateName() {
  const hash = createHash('sha256');
  for (const folder of SOURCES.map((source) => path.join(PROJECT_ROOT, source)).filter(
    existsSync,
  )) {
    for (const entry of readdirSync(folder, { withFileTypes: true })) {
      if (entry.isFile()) hash.update(readFileSync(path.join(folder, entry.name)));
    }
  }
  return `template_${hash.digest('hex').slice(0, 16)}`;
}
const TEMPLATE = templateName();
const TEMPLATE_DIR = path.join(PROJECT_ROOT, '.cache/databases', TEMPLATE);

async function administer(statement: string) {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  try {
    return await client.query(statement);
  } finally {
    await client.end();
  }
}

const urlOf = (name: string) => Object.assign(new URL(POSTGRES_URL!), { pathname: name }).href;
const freshName = () => `test_${randomUUID().replaceAll('-', '')}`;
export const scratchFolder = () => mkdtempSync(path.join(tmpdir(), 'pickup-test-'));

async function fill(env: Record<string, string>) {
  await (await openApp(loadConfig({ ...env, LOG_LEVEL: 'warn' }))).db.close();
}

export default async function buildTemplate() {
  if (POSTGRES_URL) {
    if ((await administer(`SELECT FROM pg_database WHERE datname = '${TEMPLATE}'`)).rowCount)
      return;
    const draft = await scratchStorage({ empty: true });
    await fill(draft.env);
    await administer(`ALTER DATABASE ${draft.name} RENAME TO ${TEMPLATE}`);
    await draft.remove();
  } else if (!existsSync(TEMPLATE_DIR)) {
    rmSync(path.dirname(TEMPLATE_DIR), { recursive: true, force: true });
    mkdirSync(path.dirname(TEMPLATE_DIR), { recursive: true });
    await fill({ DATA_DIR: `${TEMPLATE_DIR}.draft` });
    renameSync(`${TEMPLATE_DIR}.draft`, TEMPLATE_DIR);
  }
}

/** Settings for a throwaway database and data folder. On PostgreSQL, an `embedded` one must be `empty`. */
export async function scratchStorage({ empty = false, embedded = !POSTGRES_URL } = {}) {
  const name = freshName();
  const env: Record<string, string> = {
    DATA_DIR: scratchFolder(),
    DATABASE_URL: embedded ? '' : urlOf(name),
  };
  if (!embedded) await administer(`CREATE DATABASE ${name} ${empty ? '' : `TEMPLATE ${TEMPLATE}`}`);
  else if (!empty) cpSync(TEMPLATE_DIR, env.DATA_DIR, { recursive: true });
  return {
    name,
    env,
    async remove() {
      rmSync(env.DATA_DIR, { recursive: true, force: true });
      if (!embedded) await administer(`DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
    },
  };
}
