import { id, instant, type Page } from '@pickup/core/api/fields';
import { z } from 'zod';
import { invalid } from '../refusal';

/** Sort after, or before, every real value: a first page then needs no query of its own. */
export const LAST_ID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';
export const FIRST_ID = '00000000-0000-0000-0000-000000000000';
export const END_OF_TIME = '2999-12-31T00:00:00.000Z';

/** The sort key that a page starts after, or undefined for the first page. */
export function readCursor<S extends z.ZodType>(
  cursor: string | undefined,
  shape: S,
): z.output<S> | undefined {
  if (cursor === undefined) return undefined;
  try {
    return shape.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalid('cursor', 'Cursor must be the `next` value of an earlier page.');
  }
}

const timeCursor = z.tuple([instant, id]);
const seqCursor = z.tuple([z.int()]);

export function newestFirstStart(cursor: string | undefined): [time: string, id: string] {
  return readCursor(cursor, timeCursor) ?? [END_OF_TIME, LAST_ID];
}

export function oldestFirstStart(
  cursor: string | undefined,
  from = new Date('1000'),
): [time: string, id: string] {
  return readCursor(cursor, timeCursor) ?? [from.toISOString(), FIRST_ID];
}

/** For a list in descending order of a serial number. */
export function lastFirstStart(cursor: string | undefined): number {
  return readCursor(cursor, seqCursor)?.[0] ?? Number.MAX_SAFE_INTEGER;
}

export function cursorOf(sortKey: unknown[]): string {
  return Buffer.from(JSON.stringify(sortKey)).toString('base64url');
}

/** Cuts a page from rows fetched with `LIMIT limit + 1`. */
export function toPage<R, T>(
  rows: R[],
  limit: number,
  sortKey: (row: R) => unknown[],
  present: (row: R) => T,
): Page<T> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map((row) => present(row)),
    next: last ? cursorOf(sortKey(last)) : null,
  };
}

/** `toPage` for rows that are sent as they are, in order of a time and their id. */
export function pageByTime<R extends { id: string }>(
  rows: R[],
  limit: number,
  timeOf: (row: R) => string,
): Page<R> {
  return toPage(
    rows,
    limit,
    (row) => [timeOf(row), row.id],
    (row) => row,
  );
}
