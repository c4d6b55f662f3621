import type { Holding } from '../holding';

export const holding: Holding = {
  download: (sql, userId) =>
    sql.rows(
      `SELECT r.kind, r.subject_id AS "subjectId", c.reason, c.note, c.created_at AS "createdAt"
       FROM complaints c JOIN reports r ON r.id = c.report_id WHERE c.reporter_id = $1 ORDER BY c.created_at`,
      [userId],
    ),
  // A game outlives its logger's account, so a report about one stays in the queue, without its notes.
  async erase(tx, userId) {
    await tx.run('DELETE FROM complaints WHERE reporter_id = $1', [userId]);
    await tx.run(`DELETE FROM reports WHERE owner_id = $1 AND kind <> 'game'`, [userId]);
    await tx.run(
      `UPDATE complaints SET note = '' WHERE report_id IN (SELECT id FROM reports WHERE owner_id = $1)`,
      [userId],
    );
  },
};
