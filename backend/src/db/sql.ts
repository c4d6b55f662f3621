import type { Params, Sql } from './types';

const [INT8, DATE, TIMESTAMPTZ, NUMERIC] = [20, 1082, 1184, 1700];

/** Set on both drivers, whose own defaults differ. */
export const PARSERS: Record<number, (text: string) => unknown> = {
  [INT8]: Number,
  [NUMERIC]: Number,
  [DATE]: (text) => text,
  [TIMESTAMPTZ]: (text) => new Date(text).toISOString(),
};

export interface Driver {
  query(text: string, params: unknown[]): Promise<{ rows: unknown[]; changed: number }>;
  script(text: string): Promise<unknown>;
}

export function sqlOver(driver: Driver): Sql {
  const rows = async <T>(text: string, params: Params = []): Promise<T[]> =>
    (await driver.query(text, params as unknown[])).rows as T[];
  return {
    rows,
    maybeOne: async <T>(text: string, params?: Params) => (await rows<T>(text, params))[0],
    async one<T>(text: string, params?: Params) {
      const [row] = await rows<T>(text, params);
      if (row === undefined) throw new Error(`Expected a row from: ${text}`);
      return row;
    },
    run: async (text, params = []) => (await driver.query(text, params as unknown[])).changed,
    script: async (text) => void (await driver.script(text)),
    async notify(channel, payloads) {
      if (payloads.length === 0) return;
      await rows('SELECT pg_notify($1, payload) FROM unnest($2::text[]) payload', [
        channel,
        payloads,
      ]);
    },
  };
}

export function violates(error: unknown, constraint: string): boolean {
  return error instanceof Error && 'constraint' in error && error.constraint === constraint;
}
