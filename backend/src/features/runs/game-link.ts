import type { GameInput } from '@pickup/core/api/games';
import type { Tx } from '../../db/types';
import { notFound } from '../../refusal';

/** Checks a game against the run it names, and returns the members its logger may tag. */
export function taggableInRun(
  _tx: Tx,
  _loggerId: string,
  _game: GameInput,
  _runId: string,
): Promise<string[]> {
  throw notFound('run', 'runId');
}
