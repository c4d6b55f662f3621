import { randomUUID } from 'node:crypto';
import type { Page, PageQuery } from '@pickup/core/api/fields';
import type { Comment } from '@pickup/core/api/posts';
import { pageSize } from '../../db/one-plan';
import { newestFirstStart, pageByTime } from '../../db/paging';
import type { Sql, Tx } from '../../db/types';
import { notify } from '../../realtime/push';
import { notFound } from '../../refusal';
import { lockPlayers } from '../ledger/lock';
import { refuseSlurs } from '../moderation/word-filter';
import { playerRefSql } from '../players/rows';
import { idTaken, isResend } from '../resend';
import { countActs } from './totals';
import { requirePost, shownSql } from './view';

const COMMENTS = 'comments c JOIN users u ON u.id = c.author_id';
const COLUMNS = `c.id, c.post_id AS "postId", c.author_id AS "authorId", ${playerRefSql('u')} AS author,
  c.text, c.created_at AS "createdAt"`;

export async function listComments(
  sql: Sql,
  viewerId: string,
  postId: string,
  { limit, cursor }: PageQuery,
): Promise<Page<Comment>> {
  await requirePost(sql, viewerId, postId);
  const rows = await sql.rows<Comment>(
    `SELECT ${COLUMNS} FROM ${COMMENTS}
     WHERE c.post_id = $2 AND (c.created_at, c.id) < ($3, $4) AND ${shownSql('u')}
     ORDER BY c.created_at DESC, c.id DESC LIMIT ${pageSize('$5')}`,
    [viewerId, postId, ...newestFirstStart(cursor), limit + 1],
  );
  return pageByTime(rows, limit, (row) => row.createdAt);
}

/** Sending the same comment again under its id makes no second one. */
export async function storeComment(
  tx: Tx,
  userId: string,
  postId: string,
  { id = randomUUID(), text }: { id?: string; text: string },
): Promise<Comment> {
  refuseSlurs({ text });
  // Orders this against a ban, which marks the comments that it finds.
  await lockPlayers(tx, [userId]);
  const post = await requirePost(tx, userId, postId, { lock: true });
  const sent = { post_id: postId, author_id: userId, text };
  if (await isResend(tx, 'comments', id, sent))
    return tx.one<Comment>(`SELECT ${COLUMNS} FROM ${COMMENTS} WHERE c.id = $1`, [id]);
  const comment = await tx.maybeOne<Comment>(
    `WITH c AS (INSERT INTO comments (id, post_id, author_id, text, created_at, author_banned)
                SELECT $1, $2, id, $4, $5, banned_at IS NOT NULL FROM users WHERE id = $3
                ON CONFLICT (id) DO NOTHING RETURNING *)
     SELECT ${COLUMNS} FROM c JOIN users u ON u.id = c.author_id`,
    [id, postId, userId, text, new Date()],
  );
  if (!comment) throw idTaken('comments');
  await countActs(tx, 'comment', userId, [postId], 1);
  await notify(tx, post.authorId, {
    kind: 'post_comment',
    actorId: userId,
    text: `commented on your ${post.type}.`,
    link: `/post/${postId}`,
  });
  return comment;
}

/** False if this player has no such comment. */
export async function dropComment(tx: Tx, commentId: string, authorId: string): Promise<boolean> {
  const comment = await tx.maybeOne<{ postId: string }>(
    'DELETE FROM comments WHERE id = $1 AND author_id = $2 RETURNING post_id AS "postId"',
    [commentId, authorId],
  );
  if (comment) await countActs(tx, 'comment', authorId, [comment.postId], -1);
  return comment !== undefined;
}

export async function deleteOwnComment(tx: Tx, userId: string, commentId: string): Promise<void> {
  if (!(await dropComment(tx, commentId, userId))) throw notFound('comment of yours');
}
