import { leaveRuns } from '../../runs/spots';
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

  erase: (tx, userId) => leaveRuns(tx, userId, 'all'),
};
