import type { Game, GameInput } from '@pickup/core/api/games';
import type { Problem } from '@pickup/core/api/problem';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import type { Entry } from '../log/entry';
import { useMyId } from '../session';
import { takeTurns } from '../take-turns';

export interface QueuedGame {
  /** Exactly what is sent, every time. */
  input: GameInput;
  /** The same game with its names, to show and to fix. */
  entry: Entry;
  /** A send began and no answer came. The server may hold this content under this id. */
  mayHaveLanded?: boolean;
  /** Not to be sent before this instant, which leaves time to undo it. */
  heldUntil?: number;
  rejection?: Problem;
  /** The same game as logged by someone else. Mine waits until the player says which it is. */
  twin?: Game;
  /** The player said that it is a game of its own. */
  isDistinct?: boolean;
  /** The run that it was kept for, and turned out to be played outside of. */
  leftRunId?: string;
}

interface Change {
  put?: QueuedGame[];
  remove?: string[];
}

const NONE: QueuedGame[] = [];
const useQueues = create<Record<string, QueuedGame[] | undefined>>(() => ({}));

/** What became of the games that left the queue since the app started, by the id they had in it. */
export const useDelivered = create<Record<string, Game | undefined>>(() => ({}));

// One key per game: a write can never damage the others, and no value nears Android's size limit.
const keyOf = (userId: string, gameId = ''): string => `${userId}:queue:${gameId}`;

async function load(userId: string): Promise<QueuedGame[]> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyOf(userId)));
  const stored = keys.length > 0 ? await AsyncStorage.multiGet(keys) : [];
  return stored.flatMap(([, value]) => (value === null ? [] : [JSON.parse(value) as QueuedGame]));
}

async function apply<C extends Change>(
  userId: string,
  decide: (games: QueuedGame[]) => C,
): Promise<C> {
  const loaded = useQueues.getState()[userId];
  const games = loaded ?? (await load(userId)).sort(byPlayedAt);
  const change = decide(games);
  const { put = [], remove = [] } = change;
  if (put.length > 0)
    await AsyncStorage.multiSet(
      put.map((game) => [keyOf(userId, game.input.id), JSON.stringify(game)]),
    );
  if (remove.length > 0) await AsyncStorage.multiRemove(remove.map((id) => keyOf(userId, id)));
  const gone = [...remove, ...put.map(({ input }) => input.id)];
  if (loaded && gone.length === 0) return change;
  const kept = games.filter(({ input }) => !gone.includes(input.id));
  useQueues.setState({ [userId]: [...kept, ...put].sort(byPlayedAt) });
  return change;
}

function byPlayedAt(a: QueuedGame, b: QueuedGame): number {
  return Date.parse(a.input.playedAt) - Date.parse(b.input.playedAt);
}

const inTurn = takeTurns();

/**
 * Decides and stores one change to an account's queue. Changes take turns, so a game cannot be
 * edited between being marked as sent and being sent. Nothing shows until it is on disk.
 */
export function changeQueue<C extends Change>(
  userId: string,
  decide: (games: QueuedGame[]) => C,
): Promise<C> {
  return inTurn(() => apply(userId, decide));
}

/** Oldest played first. */
export async function readQueue(userId: string): Promise<QueuedGame[]> {
  return (await changeQueue(userId, (games) => ({ games, put: [] }))).games;
}

/** The signed-in player's games that the server does not have yet. `QueueSync` loads them at start. */
export function useQueue(): QueuedGame[] {
  const userId = useMyId();
  return useQueues((queues) => queues[userId] ?? NONE);
}

export function useIsQueueLoaded(): boolean {
  const userId = useMyId();
  return useQueues((queues) => queues[userId] !== undefined);
}

export function needsAnswer({ rejection, twin }: QueuedGame): boolean {
  return rejection !== undefined || twin !== undefined;
}
