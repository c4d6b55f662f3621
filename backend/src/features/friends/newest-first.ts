import { id, instant, type Page } from '@pickup/core/api/fields';
import { z } from 'zod';
import { LAST_ID, readCursor, toPage } from '../../db/paging';

const timeCursor = z.tuple([instant, id]);

/** The time and id that a page of a newest-first list starts below. */
export function afterCursor(cursor: string | undefined): [string, string] {
  return readCursor(cursor, timeCursor) ?? ['9999-01-01T00:00:00Z', LAST_ID];
}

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
