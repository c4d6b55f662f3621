import type { Run } from '@pickup/core/api/runs';
import type { RunState, RunTimes } from '@pickup/core/rules/runs';
import type { Sql, Tx } from '../../db/types';
import { publish } from '../../realtime/publish';
import { notFound } from '../../refusal';

export interface StoredRun extends RunState, RunTimes {
  id: string;
  courtId: string;
  tournament: boolean;
  guests: Run['guests'];
  memberIds: string[];
}

export function findRun(sql: Sql, runId: string): Promise<StoredRun | undefined> {
  return sql.maybeOne<StoredRun>(
    `SELECT id, court_id AS "courtId", host_id AS "hostId", stage, capacity, taken, tournament, guests,
       starts_at AS "startsAt", started_at AS "startedAt", closed_at AS "closedAt",
       ARRAY(SELECT user_id::text FROM run_members WHERE run_id = $1) AS "memberIds"
     FROM runs WHERE id = $1`,
    [runId],
  );
}

/** Locks first and reads second, so that the members are those of whoever held the lock before. */
export async function lockRun(tx: Tx, runId: string): Promise<StoredRun> {
  await tx.run('SELECT FROM runs WHERE id = $1 FOR NO KEY UPDATE', [runId]);
  const run = await findRun(tx, runId);
  if (!run) throw notFound('run');
  return run;
}

export function refreshMembers(tx: Tx, { memberIds }: StoredRun): Promise<void> {
  return publish(tx, { to: memberIds, event: { type: 'changed', topics: ['runs'] } });
}
