import { SIDE_SIZE } from '@pickup/core/rules/valid-game';
import { useMyself } from '../log/use-people';
import { useLinkedCourt, useLinkedRun } from '../log/use-prefill';
import { type Day, newDay } from './day';

export type DayLink = Partial<Record<'runId' | 'courtId', string>>;

const USUAL_SIZE = 3;
const FULL_COURT = SIDE_SIZE['5v5'].max;

/** The day that a link asks for: a run brings its court and people. Undefined while they load. */
export function useNewDay({ runId, courtId }: DayLink): Day | undefined {
  const me = useMyself();
  const court = useLinkedCourt(courtId);
  const run = useLinkedRun(runId);
  if (!me || court === undefined || run === undefined) return undefined;
  if (!run) return newDay([me], { court, size: USUAL_SIZE });
  const half = Math.max(1, Math.floor(run.people.length / 2));
  const size = run.format === 'pickup' ? Math.min(half, FULL_COURT) : SIDE_SIZE[run.format].max;
  return newDay(run.people, { court: run.court, runId: run.id, size });
}
