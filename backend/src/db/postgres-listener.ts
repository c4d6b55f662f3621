import { setTimeout as pause } from 'node:timers/promises';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Db } from './types';

const RETRY_MS = 500;

export interface Listener {
  listen: Db['listen'];
  close(): Promise<void>;
}

/** Gives each channel a connection of its own, which is opened again whenever it is lost. */
export function openListener(connection: pg.ClientConfig, log: Logger): Listener {
  const clients = new Set<pg.Client>();
  const onFailure = (err: unknown): void => log.debug({ err }, 'not listening to the database');
  let closing = false;

  const listen: Db['listen'] = async (channel, onNotice, onGap) => {
    const client = new pg.Client(connection).on('error', onFailure);
    client.on('notification', ({ payload }) => onNotice(payload ?? ''));
    clients.add(client.once('end', () => clients.delete(client)));
    try {
      await client.connect();
      await client.query(`LISTEN ${pg.escapeIdentifier(channel)}`);
    } catch (error) {
      await client.end();
      throw error;
    }
    client.once('end', () => void listenAgain(channel, onNotice, onGap));
  };

  const listenAgain: Db['listen'] = async (channel, onNotice, onGap) => {
    for (let back = false; !back && !closing;) {
      await pause(RETRY_MS);
      if (!closing) await listen(channel, onNotice, onGap).then(() => (back = true), onFailure);
      onGap();
    }
  };

  return {
    listen,
    async close() {
      closing = true;
      await Promise.all([...clients].map((client) => client.end()));
    },
  };
}
