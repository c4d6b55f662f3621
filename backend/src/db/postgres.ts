import pg from 'pg';
import type { Logger } from 'pino';
import { SetupError } from '../config';
import { Outage } from '../outage';
import { openListener } from './postgres-listener';
import { openPool, type Pool, type Query } from './postgres-pool';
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

function sqlOn(query: Query): Sql {
  return sqlOver({
    async query(text, values) {
      const { rows, rowCount } = await query({ name: nameOf(text), text, values });
      return { rows, changed: rowCount ?? 0 };
    },
    script: query,
  });
}

async function transact<T>(query: Query, work: (tx: Tx) => Promise<T>, log: Logger): Promise<T> {
  const sql = sqlOn(query);
  const onLost = (err: unknown): void => log.warn({ err }, 'could not follow up a transaction');
  // A commit that holds a notice takes a server-wide lock until it is on disk, so they follow it.
  const notices = new Map<string, string[]>();
  const notify: Sql['notify'] = async (channel, payloads) =>
    void notices.set(channel, [...(notices.get(channel) ?? []), ...payloads]);
  try {
    await query('BEGIN');
    const result = await work({ ...sql, notify, inTransaction: true });
    await query('COMMIT');
    for (const [channel, payloads] of notices) await sql.notify(channel, payloads).catch(onLost);
    return result;
  } catch (error) {
    await query('ROLLBACK').catch(onLost);
    throw error;
  }
}

async function requireAnswer(pool: Pool): Promise<void> {
  try {
    await pool.use((query) => query('SELECT 1'));
  } catch (error) {
    if (!(error instanceof Outage)) throw error;
    // A name with several addresses fails with one error for each, and no message of its own.
    const cause = error.cause instanceof AggregateError ? error.cause.errors[0] : error.cause;
    throw new SetupError(`Check DATABASE_URL, and that PostgreSQL is running. ${String(cause)}`);
  }
}

export async function openPostgres(connectionString: string, log: Logger): Promise<Db> {
  const connection = {
    connectionString,
    types,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    // The system's own delay is two hours, for which a host that vanished would go unnoticed.
    keepAliveInitialDelayMillis: 5000,
    options: '-c jit=off -c TimeZone=UTC',
  };
  const pool = openPool(connection, log);
  await requireAnswer(pool);
  const listener = openListener(connection, log);

  return {
    ...sqlOn((statement) => pool.use((query) => query(statement))),
    embedded: false,
    listen: listener.listen,
    async transaction(work) {
      for (let tries = 1; ; tries++) {
        try {
          return await pool.use((query) => transact(query, work, log));
        } catch (err) {
          const deadlocked = err instanceof pg.DatabaseError && err.code === DEADLOCK;
          if (!deadlocked || tries === TRIES) throw err;
          log.warn({ err }, 'retrying after a deadlock');
        }
      }
    },
    close: async () => void (await Promise.all([pool.close(), listener.close()])),
  };
}
