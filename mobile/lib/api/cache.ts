import type { Endpoint, Topic } from '@pickup/core/api/endpoint';
import { DAY_MS } from '@pickup/core/rules/days';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { type InfiniteData, QueryClient, type QueryKey } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { currentSession, useSession } from '../session';
import { reportUnexpected } from '../toast';
import { ApiError } from './error';

const KEEP_MS = 21 * DAY_MS;
// Android gives AsyncStorage 6 MB in all. The cache must never crowd out queued games.
const MAX_STORED_CHARACTERS = 800_000;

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

function apiKey(key: QueryKey): ApiKey | undefined {
  return key[0] === 'api' ? (key[1] as ApiKey) : undefined;
}

/** Refetches what is on screen for these topics, and marks the rest stale. */
export function refresh(topics: readonly Topic[]): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({ queryKey }) =>
      apiKey(queryKey)?.topics.some((topic) => topics.includes(topic)) ?? false,
  });
}

/** Ties the stored cache to one account and one version of the replies' shapes. */
function busterOf(userId: string | undefined): string {
  return `${userId}@${Constants.expoConfig?.version}`;
}

/** Keeps the first page of each list, and the most recently fetched reads that fit. */
function serialize(client: PersistedClient): string {
  let room = MAX_STORED_CHARACTERS;
  const queries = [...client.clientState.queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .map((query) => {
      const list = apiKey(query.queryKey)?.paged
        ? (query.state.data as InfiniteData<unknown>)
        : undefined;
      const data = list
        ? { pages: list.pages.slice(0, 1), pageParams: list.pageParams.slice(0, 1) }
        : query.state.data;
      const settled = {
        data,
        status: 'success',
        error: null,
        fetchFailureReason: null,
        isInvalidated: true,
      } as const;
      return { ...query, state: { ...query.state, ...settled } };
    })
    .filter((query) => (room -= JSON.stringify(query).length) >= 0);
  // The persister holds on to the buster from launch, and the account may have changed since.
  const buster = busterOf(currentSession()?.userId);
  return JSON.stringify({ ...client, buster, clientState: { mutations: [], queries } });
}

const persister = createAsyncStoragePersister({ storage: AsyncStorage, key: 'cache', serialize });

export function persistOptions(
  userId: string | undefined,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister,
    maxAge: KEEP_MS,
    buster: busterOf(userId),
    dehydrateOptions: {
      // By data, not status: a failed refetch must not cost the offline copy. Searches are not kept.
      shouldDehydrateQuery({ queryKey, state }) {
        const key = apiKey(queryKey);
        return key !== undefined && state.data !== undefined && key.input.query?.q === undefined;
      },
    },
  };
}

useSession.subscribe((now, before) => {
  if (!before.session || now.session?.userId === before.session.userId) return;
  queryClient.clear();
  Promise.resolve(persister.removeClient()).catch(reportUnexpected);
});
