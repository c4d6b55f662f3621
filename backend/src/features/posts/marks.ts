import type { Mark } from '@pickup/core/api/posts';
import type { Tx } from '../../db/types';
import { invalid } from '../../refusal';
import { countActs } from './totals';
import { requirePost } from './view';

export async function addMark(tx: Tx, userId: string, postId: string, mark: Mark): Promise<void> {
  const { type } = await requirePost(tx, userId, postId, { lock: true });
  if (type === 'story' && mark === 'repost') throw invalid('mark', 'A story cannot be reposted.');
  const added = await tx.run(
    'INSERT INTO post_marks VALUES ($1, $2, $3, $4) ON CONFLICT DO NOTHING',
    [userId, postId, mark, new Date()],
  );
  if (added) await countActs(tx, mark, userId, [postId], 1);
}

export async function removeMark(
  tx: Tx,
  userId: string,
  postId: string,
  mark: Mark,
): Promise<void> {
  await requirePost(tx, userId, postId, { lock: true });
  const removed = await tx.run(
    'DELETE FROM post_marks WHERE user_id = $1 AND post_id = $2 AND mark = $3',
    [userId, postId, mark],
  );
  if (removed) await countActs(tx, mark, userId, [postId], -1);
}
