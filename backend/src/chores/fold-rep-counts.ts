import type { Chore } from '../context';
import { tryLockName } from '../db/locks';

export const chore: Chore = {
  everyMs: 5000,
  run: ({ db }) =>
    db.transaction(async (tx) => {
      if (!(await tryLockName(tx, 'fold-rep-counts'))) return;
      await tx.run(
        `WITH parts AS (
           DELETE FROM rep_counts WHERE (city_id, rep) IN (SELECT city_id, rep FROM rep_counts WHERE loose)
           RETURNING *)
         INSERT INTO rep_counts
         SELECT city_id, rep, sum(players), false FROM parts GROUP BY 1, 2 HAVING sum(players) <> 0`,
      );
    }),
};
