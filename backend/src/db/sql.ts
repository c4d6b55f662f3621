import type pg from 'pg';
import type { Logger } from 'pino';
import type { Pool, Query } from './pool';
import type { Db, Params, Sql, Tx } from './types';

const DEADLOCK = '40P01';
const TRIES = 4;

// Naming a statement lets the database parse and plan it once per connection.
const statementNames = new Map<string, string>();
function nameOf(text: string): string {
  let name = statementNames.get(text);
  if (!name) statementNames.set(text, (name = `s${statementNames.size}`));
  return name;
}

function sqlOn(query: Query): Sql {
  const send = (text: string, params: Params = []): Promise<pg.QueryResult> =>
    query({ name: nameOf(text), text, values: params as unknown[] });
  return {
    rows: async (text, params) => (await send(text, params)).rows,
    maybeOne: async (text, params) => (await send(text, params)).rows[0],
    async one(text, params) {
      const [row] = (await send(text, params)).rows;
      if (row === undefined) throw new Error(`Expected a row from: ${text}`);
      return row;
    },
    run: async (text, params) => (await send(text, params)).rowCount ?? 0,
    script: async (text) => void (await query(text)),
    async notify(channel, payloads) {
      if (payloads.length === 0) return;
      await send('SELECT pg_notify($1, payload) FROM unnest($2::text[]) payload', [
        channel,
        payloads,
      ]);
    },
  };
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

/** Statements and transactions, which work alike on both kinds of database. */
export function sqlOver(pool: Pool, log: Logger): Sql & Pick<Db, 'transaction'> {
  return {
    ...sqlOn((statement) => pool.use((query) => query(statement))),
    async transaction(work) {
      for (let tries = 1; ; tries++) {
        try {
          return await pool.use((query) => transact(query, work, log));
        } catch (err) {
          const deadlocked = err instanceof Error && 'code' in err && err.code === DEADLOCK;
          if (!deadlocked || tries === TRIES) throw err;
          log.warn({ err }, 'retrying after a deadlock');
        }
      }
    },
  };
}

export function violates(error: unknown, constraint: string): boolean {
  return error instanceof Error && 'constraint' in error && error.constraint === constraint;
}
