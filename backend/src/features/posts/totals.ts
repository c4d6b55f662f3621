import { MARK_TOTALS } from '@pickup/core/api/posts';
import { POINTS } from '@pickup/core/rules/trending';
import type { Tx } from '../../db/types';

const TOTALS = { ...MARK_TOTALS, comment: 'comments' } as const;
export type Act = keyof typeof TOTALS;

/** Counts one player's act once for each time that a post is listed, or uncounts it with -1. */
export async function countActs(
  tx: Tx,
  act: Act,
  userId: string,
  postIds: string[],
  sign: 1 | -1,
): Promise<void> {
  await tx.run(
    `UPDATE posts SET (${TOTALS[act]}, points) = (
       SELECT ${TOTALS[act]} + change, points + CASE WHEN author_id = $1 THEN 0 ELSE change * $4 END
       FROM (SELECT $3 * cardinality(array_positions($2::uuid[], id)) AS change) acts)
     WHERE id = ANY($2::uuid[])`,
    [userId, postIds, sign, POINTS[act]],
  );
}
