import type { Holding } from '../holding';

export const holding: Holding = {
  download: async (sql, userId) => ({
    requests: await sql.rows(
      `SELECT c.id, c.name, c.lat, c.lng, c.status, q.reason, q.created_at AS "createdAt"
       FROM court_requests q JOIN courts c ON c.id = q.court_id WHERE q.user_id = $1 ORDER BY q.created_at`,
      [userId],
    ),
    photos: await sql.rows(
      `SELECT c.name AS court, p.url, p.created_at AS "createdAt"
       FROM court_photos p JOIN courts c ON c.id = p.court_id WHERE p.user_id = $1 ORDER BY p.created_at`,
      [userId],
    ),
  }),

  // A requested court stays, since others may play there. Only who asked for it goes.
  async erase(tx, userId) {
    await tx.run('DELETE FROM court_photos WHERE user_id = $1', [userId]);
    await tx.run(
      `WITH mine AS (UPDATE court_requests SET user_id = NULL WHERE user_id = $1 RETURNING court_id)
       UPDATE courts SET requested_by = NULL WHERE id IN (SELECT court_id FROM mine)`,
      [userId],
    );
  },
};
