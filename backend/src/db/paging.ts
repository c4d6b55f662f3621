import type { Page } from '@pickup/core/api/fields';
import type { z } from 'zod';
import { invalid, type Refusal } from '../refusal';

/** Sort after, or before, every real value: a first page then needs no query of its own. */
export const LAST_ID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';
export const FIRST_ID = '00000000-0000-0000-0000-000000000000';

function junkCursor(): Refusal {
  return invalid('cursor', 'Cursor must be the `next` value of an earlier page.');
}

/** The sort key that a page starts after, or undefined for the first page. */
export function readCursor<S extends z.ZodType>(
  cursor: string | undefined,
  shape: S,
): z.output<S> | undefined {
  if (cursor === undefined) return undefined;
  try {
    return shape.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw junkCursor();
  }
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
