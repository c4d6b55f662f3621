import type { Endpoint, Topic } from '@pickup/core/api/endpoint';
import { DAY_MS } from '@pickup/core/rules/days';
import { notifyManager, type Query, QueryClient, type QueryKey } from '@tanstack/react-query';
import { ApiError } from './error';

export const KEEP_MS = 21 * DAY_MS;

// By default a timer tells of a change, and a button shows that it is busy one frame late.
notifyManager.setScheduler(queueMicrotask);

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 30_000,
      gcTime: KEEP_MS,
      retry: (failures, error) =>
        failures < 2 && error instanceof ApiError && (error.status ?? 0) >= 500,
    },
    // A write must fail at once with no signal, not hang until it returns.
    mutations: { networkMode: 'always' },
  },
});

interface ApiKey {
  path: string;
  topics: readonly Topic[];
  paged: boolean;
  input: { query?: { q?: string } };
}

export function keyOf({ path, topics }: Endpoint, input: unknown, paged = false): QueryKey {
  return ['api', { path, topics, paged, input }];
}

export function apiKey(key: QueryKey): ApiKey | undefined {
  return key[0] === 'api' ? (key[1] as ApiKey) : undefined;
}

/** Refetches those of these reads that are on screen, and marks the rest stale. */
export function outdate(isOutdated: (read: Query) => boolean): Promise<void> {
  // React Query restarts a refetch by itself, but would take a first load's older answer as fresh.
  void queryClient.cancelQueries({
    predicate: (read) => read.state.data === undefined && isOutdated(read),
  });
  return queryClient.invalidateQueries({ predicate: isOutdated });
}

export function showsAny({ queryKey }: Query, topics: readonly Topic[]): boolean {
  return apiKey(queryKey)?.topics.some((topic) => topics.includes(topic)) ?? false;
}

export function refresh(topics: readonly Topic[]): Promise<void> {
  return outdate((read) => showsAny(read, topics));
}
