import { id, instant } from '@pickup/core/api/fields';
import { z } from 'zod';
import { LAST_ID, readCursor } from '../../db/paging';

const timeCursor = z.tuple([instant, id]);

/** The time and id that a page of a newest-first list starts below. */
export function newestFirst(cursor: string | undefined): [string, string] {
  return readCursor(cursor, timeCursor) ?? ['9999-01-01T00:00:00Z', LAST_ID];
}
