import type { App } from '../../context';
import type { Tx } from '../../db/types';
import { forbidden } from '../../refusal';
import { sweepMedia } from '../media/files';
import { releaseMedia } from '../media/uses';
import { requirePost } from './view';

/** Deletes a post with no check of who asks. False if it was already gone. */
export async function dropPost(tx: Tx, postId: string): Promise<boolean> {
  const post = await tx.maybeOne<{ url: string }>(
    'DELETE FROM posts WHERE id = $1 RETURNING media_url AS url',
    [postId],
  );
  if (post) await releaseMedia(tx, post.url);
  return post !== undefined;
}

export async function deleteOwnPost(app: App, userId: string, postId: string): Promise<void> {
  await app.db.transaction(async (tx) => {
    const { authorId } = await requirePost(tx, userId, postId);
    if (authorId !== userId) throw forbidden('Only its author can delete a post.');
    await dropPost(tx, postId);
  });
  await sweepMedia(app);
}
