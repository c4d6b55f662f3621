import { setTimeout as pause } from 'node:timers/promises';
import pg from 'pg';
import type { Logger } from 'pino';
import { PARSERS, sqlOver } from './sql';
import type { Db, Sql, Tx } from './types';

const DEADLOCK = '40P01';
const TRIES = 4;

const types = new pg.TypeOverrides();
for (const [oid, parse] of Object.entries(PARSERS)) types.setTypeParser(Number(oid), parse);

// Naming a statement lets PostgreSQL parse and plan it once per connection.
const statementNames = new Map<string, string>();
function nameOf(text: string): string {
  const name = statementNames.get(text) ?? `s${statementNames.size}`;
  statementNames.set(text, name);
  return name;
}

function sqlOn(client: pg.Pool | pg.PoolClient): Sql {
  return sqlOver({
    async query(text, values) {
      const { rows, rowCount } = await client.query({ name: nameOf(text), text, values });
      return { rows, changed: rowCount ?? 0 };
    },
    script: (text) => client.query(text),
  });
}

export function openPostgres(connectionString: string, log: Logger): Db {
  const connection = {
    connectionString,
    types,
    keepAlive: true,
    options: '-c jit=off -c TimeZone=UTC',
  };
  const pool = new pg.Pool({
    ...connection,
    max: 16,
    connectionTimeoutMillis: 10_000,
    idleTimeoutMillis: 300_000,
  });
  const onLost = (err: Error): void => log.warn({ err }, 'database connection lost');
  // Without a listener on each client, losing one in mid-transaction would end the process.
  pool.on('connect', (client) => client.on('error', onLost));
  pool.on('error', (err) => log.debug({ err }, 'idle connection dropped from the pool'));
  const listeners = new Set<pg.Client>();
  let closing = false;

  async function attempt<T>(work: (tx: Tx) => Promise<T>): Promise<T> {
    const client = await pool.connect();
    const sql = sqlOn(client);
    // A commit that holds a notice takes a server-wide lock until it is on disk, so they follow it.
    const notices = new Map<string, string[]>();
    const notify: Sql['notify'] = async (channel, payloads) =>
      void notices.set(channel, [...(notices.get(channel) ?? []), ...payloads]);
    try {
      await client.query('BEGIN');
      const result = await work({ ...sql, notify, inTransaction: true });
      await client.query('COMMIT');
      for (const [channel, payloads] of notices) await sql.notify(channel, payloads).catch(onLost);
      return result;
    } catch (error) {
      await client.query('ROLLBACK').catch(onLost);
      throw error;
    } finally {
      client.release();
    }
  }

  const listen: Db['listen'] = async (channel, onNotice, onGap) => {
    const client = new pg.Client(connection).on('error', onLost);
    await client.connect();
    await client.query(`LISTEN ${pg.escapeIdentifier(channel)}`);
    listeners.add(client);
    client.on('notification', ({ payload }) => onNotice(payload ?? ''));
    client.once('end', () => {
      listeners.delete(client);
      void listenAgain(channel, onNotice, onGap);
    });
  };

  const listenAgain: Db['listen'] = async (channel, onNotice, onGap) => {
    for (let back = false; !back && !closing;) {
      await pause(500);
      if (!closing) await listen(channel, onNotice, onGap).then(() => (back = true), onLost);
      onGap();
    }
  };

  return {
    ...sqlOn(pool),
    embedded: false,
    listen,
    async transaction(work) {
      for (let tries = 1; ; tries++) {
        try {
          return await attempt(work);
        } catch (err) {
          const deadlocked = err instanceof pg.DatabaseError && err.code === DEADLOCK;
          if (!deadlocked || tries === TRIES) throw err;
          log.warn({ err }, 'retrying after a deadlock');
        }
      }
    },
    async close() {
      closing = true;
      await Promise.all([pool.end(), ...[...listeners].map((client) => client.end())]);
    },
  };
}
