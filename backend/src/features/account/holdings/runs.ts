import { isOver } from '@pickup/core/rules/runs';
import { freeSpot } from '../../runs/spots';
import { callOff } from '../../runs/stages';
import { lockRun } from '../../runs/stored';
import type { Holding } from '../holding';

export const holding: Holding = {
  download: (sql, userId) =>
    sql.rows(
      `SELECT r.id, c.name AS court, r.starts_at AS "startsAt", r.format, r.stage, r.host_id = $1 AS hosted,
         m.joined_at AS "joinedAt", CASE WHEN r.host_id = $1 THEN r.guests END AS guests
       FROM run_members m JOIN runs r ON r.id = m.run_id JOIN courts c ON c.id = r.court_id
       WHERE m.user_id = $1 ORDER BY r.starts_at`,
      [userId],
    ),

  async erase(tx, userId) {
    const joined = await tx.rows<{ id: string }>(
      'SELECT run_id AS id FROM run_members WHERE user_id = $1 ORDER BY run_id',
      [userId],
    );
    for (const { id } of joined) {
      const run = await lockRun(tx, id);
      const hosted = run.hostId === userId;
      if (hosted && !isOver(run)) await callOff(tx, run, 'A run that you joined was cancelled.');
      await freeSpot(tx, hosted ? { ...run, guests: [] } : run, userId);
    }
  },
};
