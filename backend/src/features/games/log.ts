import { randomUUID } from 'node:crypto';
import { type GameInput, gameInputSchema, type GameOutcome } from '@pickup/core/api/games';
import { check } from '@pickup/core/api/problem';
import { confirmsAtOnce } from '@pickup/core/rules/game-life';
import { checkGame } from '@pickup/core/rules/valid-game';
import { z } from 'zod';
import type { Db, Tx } from '../../db/types';
import { accepted, conflict } from '../../refusal';
import { announcePending } from './announce';
import { type Attempt, attempt, outcomesOf } from './outcomes';
import { admitContent } from './roster';
import { settleGame } from './settle';
import { digestOf, type StoredGame } from './stored';
import { insertGame, UNANSWERED } from './write';

/** Starts a pending revision on its way: settled now if nobody could dispute it, else announced. */
export function submitRevision(tx: Tx, game: StoredGame): Promise<void> {
  return confirmsAtOnce(game, game.loggedBy)
    ? settleGame(tx, game, 'instant')
    : announcePending(tx, game);
}

/** A resend succeeds whatever has happened since, even if its tags would now be refused. */
async function isResend(tx: Tx, loggerId: string, input: GameInput): Promise<boolean> {
  const stored = await tx.maybeOne<{ same: boolean }>(
    'SELECT logged_by = $2 AND first_digest = $3 AS same FROM games WHERE id = $1',
    [input.id, loggerId, digestOf(input)],
  );
  if (stored?.same === false)
    throw conflict('id_taken', 'A different game was already saved with this id.', 'id');
  return stored !== undefined;
}

interface Batch {
  batchId: string | null;
  /** One instant for all its games, so that they come due together and confirm in playing order. */
  now: Date;
}

async function logGame(
  tx: Tx,
  loggerId: string,
  { batchId, now }: Batch,
  value: unknown,
): Promise<void> {
  if (await isResend(tx, loggerId, accepted(check(gameInputSchema, value)))) return;
  const input = accepted(checkGame(value, now));
  const digest = digestOf(input);
  const game: StoredGame = {
    ...(await admitContent(tx, loggerId, input)),
    id: input.id,
    loggedBy: loggerId,
    runId: input.runId ?? null,
    challengeId: input.challengeId ?? null,
    batchId,
    source: input.source ?? 'phone',
    firstDigest: digest,
    digest,
    revision: 1,
    status: 'pending',
    since: now.toISOString(),
    ...UNANSWERED,
  };
  if (await insertGame(tx, game)) await submitRevision(tx, game);
  else await isResend(tx, loggerId, input);
}

const labelled = z.object({ id: z.string().max(64) });

export async function logBatch(
  db: Db,
  loggerId: string,
  games: unknown[],
): Promise<{ results: GameOutcome[] }> {
  const batch = { batchId: games.length > 1 ? randomUUID() : null, now: new Date() };
  const attempts: Attempt[] = [];
  for (const value of games) {
    const id = labelled.safeParse(value).data?.id ?? null;
    attempts.push(await attempt(db, id, (tx) => logGame(tx, loggerId, batch, value)));
  }
  return outcomesOf(db, loggerId, attempts);
}
