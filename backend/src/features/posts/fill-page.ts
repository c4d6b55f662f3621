import type { Page } from '@pickup/core/api/fields';
import { toPage } from '../../db/paging';

/** A place in a list. `item` is null where the viewer may not see what is there. */
export interface Slot<K, T> {
  key: K;
  item: T | null;
}

const MAX_ROUNDS = 10;

/**
 * Pages a list whose order is found first and whose hidden items drop out afterwards.
 * `fetch` gives up to `count` slots past a key. After a very long hidden run, the page comes short.
 */
export async function fillPage<K extends unknown[], T>(
  limit: number,
  start: K,
  fetch: (after: K, count: number) => Promise<Slot<K, T>[]>,
): Promise<Page<T>> {
  const slots: Slot<K, T>[] = [];
  let shown: Slot<K, T>[] = [];
  let more = true;
  for (let round = 0; more && shown.length <= limit && round < MAX_ROUNDS; round++) {
    const batch = await fetch(slots.at(-1)?.key ?? start, limit + 1);
    slots.push(...batch);
    shown = slots.filter(({ item }) => item !== null);
    more = batch.length > limit;
  }
  const firstLeft = shown[limit];
  const cut = firstLeft ? slots.indexOf(firstLeft) : slots.length - Number(more);
  const { items, next } = toPage(
    slots,
    cut,
    ({ key }) => key,
    ({ item }) => item,
  );
  return { items: items.filter((item) => item !== null), next };
}
