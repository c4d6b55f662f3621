import { type Court, getCourt, getNearbyCourts, searchCourts } from '@pickup/core/api/courts';
import type { Page } from '@pickup/core/api/fields';
import type { InfiniteData } from '@tanstack/react-query';
import { queryClient } from '../api/cache';
import { savedValue } from '../saved-value';
import { distinct } from './matches';

/** Enough of a court to show it and to log a game there. */
export interface CourtRef {
  id: string;
  name: string;
  address?: string;
}

const MAX_RECENT = 30;

export const recentCourts = savedValue<CourtRef[]>('recent-courts', []);

export function courtRef({ id, name, address, city }: Court): CourtRef {
  return { id, name, address: address || (city ?? undefined) };
}

export function rememberCourt(court: CourtRef): Promise<void> {
  return recentCourts.update((courts) => distinct([court, ...courts]).slice(0, MAX_RECENT));
}

/** Adds courts behind those that were picked on this phone. */
export function appendCourts(more: readonly CourtRef[]): Promise<void> {
  return recentCourts.update((courts) => distinct([...courts, ...more]).slice(0, MAX_RECENT));
}

type CachedCourts = Court | Page<Court> | InfiniteData<Page<Court>>;

function courtsIn(data: CachedCourts): Court[] {
  if ('pages' in data) return data.pages.flatMap(courtsIn);
  return 'items' in data ? data.items : [data];
}

/** Every court that some screen has loaded, which is all there is to search with no signal. */
export function cachedCourts(): CourtRef[] {
  const courts = [getCourt, getNearbyCourts, searchCourts]
    .flatMap(({ path }) =>
      queryClient.getQueriesData<CachedCourts>({ queryKey: ['api', { path }] }),
    )
    .flatMap(([, data]) => (data ? courtsIn(data) : []));
  return distinct(courts.filter(({ status }) => status !== 'rejected').map(courtRef));
}
