import type { Tap } from '../api/watch';

// A live game is a set of taps that only grows. An undo is one more tap, naming its target. So
// logs can be merged in any order, any number of times, and give the same score.

export interface Tally {
  scores: { A: number; B: number };
  /** The keeper's own line. */
  points: number;
  assists: number;
  rebounds: number;
}

export function mergeTaps(...logs: (readonly Tap[])[]): Tap[] {
  const byId = new Map(logs.flat().map((tap) => [tap.id, tap]));
  return [...byId.values()].sort((a, b) => a.at - b.at || (a.id < b.id ? -1 : 1));
}

/** The taps that count, oldest first. */
export function standingTaps(log: readonly Tap[]): Tap[] {
  const undone = new Set(log.flatMap((tap) => (tap.kind === 'undo' ? tap.target : [])));
  return mergeTaps(log).filter((tap) => tap.kind !== 'undo' && !undone.has(tap.id));
}

export function finishOf(log: readonly Tap[]): Tap | undefined {
  return standingTaps(log).find((tap) => tap.kind === 'finish');
}

export function tally(log: readonly Tap[]): Tally {
  const total: Tally = { scores: { A: 0, B: 0 }, points: 0, assists: 0, rebounds: 0 };
  for (const tap of standingTaps(log)) {
    if (tap.kind === 'assist') total.assists++;
    if (tap.kind === 'rebound') total.rebounds++;
    if (tap.kind !== 'points') continue;
    total.scores[tap.team] += tap.value;
    if (tap.mine) total.points += tap.value;
  }
  return total;
}
