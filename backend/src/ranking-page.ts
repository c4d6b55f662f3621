import type { Page, PageQuery } from '@pickup/core/api/fields';
import { z } from 'zod';
import { readCursor, toPage } from './db/paging';

const position = z.tuple([z.number().int().min(0)]);

/** One page of a short ranking that is worked out whole for each request. */
export function pageOfRanking<T>(ranking: T[], { cursor, limit }: PageQuery): Page<T> {
  const [start] = readCursor(cursor, position) ?? [0];
  return toPage(
    ranking.slice(start, start + limit + 1),
    limit,
    () => [start + limit],
    (item) => item,
  );
}
