import type { GameInput } from '@pickup/core/api/games';
import { OUTSIDE_RUN } from '@pickup/core/api/runs';
import { playedDuring } from '@pickup/core/rules/runs';
import type { Tx } from '../../db/types';
import { forbidden, invalid, notFound, Refusal } from '../../refusal';
import { LIVE_COURT } from '../games/write';
import { findRun } from './stored';

/** Checks a game against the run it names, and returns the members its logger may tag. */
export async function taggableInRun(
  tx: Tx,
  loggerId: string,
  game: GameInput,
  runId: string,
): Promise<string[]> {
  const run = await findRun(tx, runId);
  if (!run) throw notFound('run', 'runId');
  const { courtId, isEdit } = await tx.one<{ courtId: string | null; isEdit: boolean }>(
    `SELECT ${LIVE_COURT('$1')} AS "courtId",
       EXISTS (SELECT FROM games WHERE id = $2 AND run_id = $3 AND logged_by = $4) AS "isEdit"`,
    [game.courtId, game.id, runId, loggerId],
  );
  const isMember = run.memberIds.includes(loggerId);
  if (!isMember && !isEdit) throw forbidden('Join the run to log its games.', 'runId');
  if (courtId !== run.courtId) throw invalid('courtId', 'This run is at a different court.');
  if (!playedDuring(run, game.playedAt)) {
    const message = 'That time is not during the run.';
    throw new Refusal(400, { code: OUTSIDE_RUN, message, field: 'playedAt' });
  }
  return isMember ? run.memberIds : [];
}
