import type { Endpoint, Input, Reply } from '@pickup/core/api/endpoint';
import type { Game, GameOutcome } from '@pickup/core/api/games';
import type { Query } from '@tanstack/react-query';
import { savedFriends } from '../log/people';
import { currentSession } from '../session';
import { reportUnexpected } from '../toast';
import { outdate, queryClient, showsAny } from './cache';
import { call, type CallOptions } from './client';
import { saveCache } from './stored-cache';

/** By player id. */
type Reps = ReadonlyMap<unknown, number>;

/** The REP of everyone in the games that a reply holds, as it stood after the write. */
function repsIn(reply: Partial<Pick<Game, 'players'> & { results: GameOutcome[] }>): Reps {
  const lines = reply.results?.flatMap(({ game }) => game?.players ?? []) ?? reply.players ?? [];
  return new Map(lines.flatMap(({ userId, rep }) => (rep === undefined ? [] : [[userId, rep]])));
}

/** Corrects every `{ id, rep }` at any depth. What needs no correction keeps its identity. */
function withReps<T>(data: T, reps: Reps): T {
  if (typeof data !== 'object' || data === null) return data;
  const fields = data as Record<string, unknown>;
  let copy: object | undefined;
  for (const key in fields) {
    const value = (key === 'rep' ? reps.get(fields.id) : undefined) ?? withReps(fields[key], reps);
    if (value === fields[key]) continue;
    copy = Object.assign(copy ?? (Array.isArray(data) ? [...data] : { ...data }), { [key]: value });
  }
  return (copy ?? data) as T;
}

/** A refetch takes time, and the signal may be gone by then, so the reply's own word is used first. */
function correctReps(reps: Reps): Query[] {
  if (reps.size === 0) return [];
  const corrected: Query[] = [];
  for (const read of queryClient.getQueryCache().getAll()) {
    const data = withReps(read.state.data, reps);
    if (data === read.state.data) continue;
    read.setState({ data });
    corrected.push(read);
  }
  if (corrected.length > 0) saveCache().catch(reportUnexpected);
  savedFriends.update((friends) => withReps(friends, reps)).catch(reportUnexpected);
  return corrected;
}

/**
 * Makes a call that changes data, and brings the cache into line with it. The endpoint's topics are
 * refreshed even on failure: a refusal often means stale data.
 */
export async function write<E extends Endpoint>(
  endpoint: E,
  input: Input<E>,
  options?: CallOptions,
): Promise<Reply<E>> {
  let corrected: Query[] = [];
  try {
    const reply = await call(endpoint, input, options);
    if (currentSession()) corrected = correctReps(repsIn(reply as object));
    return reply;
  } finally {
    void outdate((read) => showsAny(read, endpoint.topics) || corrected.includes(read));
  }
}
