import pg from 'pg';
import type { Logger } from 'pino';
import { Outage } from '../outage';

/** A broken connection, or a server that is shutting down or starting. */
const SERVER_GONE = /^(08|57P)/;

const { INT8, NUMERIC, DATE, TIMESTAMPTZ } = pg.types.builtins;
const types = new pg.TypeOverrides();
types.setTypeParser(INT8, Number);
types.setTypeParser(NUMERIC, Number);
types.setTypeParser(DATE, (text) => text);
types.setTypeParser(TIMESTAMPTZ, (text) => new Date(text).toISOString());

export type Query = (query: string | pg.QueryConfig) => Promise<pg.QueryResult>;

export interface Pool {
  /** Lends one connection. Failing to get it, or losing it, is an `Outage`. */
  use<T>(work: (query: Query) => Promise<T>): Promise<T>;
  close(): Promise<void>;
}

export function openPool(config: pg.PoolConfig, log: Logger): Pool {
  const pool = new pg.Pool({ ...config, types });
  const broken = new WeakSet<pg.PoolClient>();
  // Without a listener on each client, losing one in mid-transaction would end the process.
  pool.on('connect', (client) => client.on('error', () => broken.add(client)));
  pool.on('error', (err) => log.debug({ err }, 'idle connection dropped from the pool'));
  // Failing while still `new` is not logged: that stops the start, with a message of its own.
  let state: 'new' | 'up' | 'down' | 'probing' = 'new';

  // A host that is away can take the whole timeout to fail, so only one call at a time waits for it.
  async function connect(): Promise<pg.PoolClient> {
    if (state === 'probing') throw new Outage();
    const isProbe = state === 'down';
    if (isProbe) state = 'probing';
    try {
      const client = await pool.connect();
      if (state !== 'up' && state !== 'new') log.info('the database is answering again');
      state = 'up';
      return client;
    } catch (err) {
      if (state === 'up') log.error({ err }, 'the database is not answering');
      if (state === 'up' || isProbe) state = 'down';
      throw new Outage(err);
    }
  }

  function queryOn(client: pg.PoolClient): Query {
    return (query) =>
      client.query(query).catch((err: unknown) => {
        if (err instanceof pg.DatabaseError && SERVER_GONE.test(err.code ?? '')) broken.add(client);
        throw broken.has(client) ? new Outage(err) : err;
      });
  }

  return {
    async use(work) {
      const client = await connect();
      try {
        return await work(queryOn(client));
      } finally {
        if (broken.has(client)) log.warn('a database connection was lost while in use');
        client.release(broken.has(client));
      }
    },
    close: () => pool.end(),
  };
}
