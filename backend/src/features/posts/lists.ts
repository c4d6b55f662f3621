import type { Page, PageQuery } from '@pickup/core/api/fields';
import type { Post } from '@pickup/core/api/posts';
import type { App } from '../../context';
import { pageSize } from '../../db/one-plan';
import { newestFirstStart } from '../../db/paging';
import { fillPage } from './fill-page';
import { type PostRow, postSql, toPost } from './view';

/** `source` selects the `id` and the time `at` of each post that belongs to the player $3. */
function listSql(source: string): string {
  return `SELECT at, id, ${postSql('page.id')} AS post FROM (
      SELECT * FROM (${source}) listed WHERE (at, id) < ($4, $5) ORDER BY at DESC, id DESC LIMIT ${pageSize('$6')}) page
    ORDER BY at DESC, id DESC`;
}

const AUTHORED = listSql(`SELECT id, created_at AS at FROM posts
  WHERE author_id = $3 AND (expires_at IS NULL OR expires_at > $2 OR author_id = $1)`);
const SAVED = listSql(
  `SELECT post_id AS id, created_at AS at FROM post_marks WHERE user_id = $3 AND mark = 'save'`,
);

function pageOfPosts(
  app: App,
  statement: string,
  [viewerId, playerId]: [string, string],
  { limit, cursor }: PageQuery,
): Promise<Page<Post>> {
  return fillPage<[string, string], Post>(limit, newestFirstStart(cursor), async (after, count) => {
    const rows = await app.db.rows<{ at: string; id: string; post: PostRow | null }>(statement, [
      viewerId,
      new Date(),
      playerId,
      ...after,
      count,
    ]);
    return rows.map(({ at, id, post }) => ({ key: [at, id], item: post && toPost(app, post) }));
  });
}

export function listAuthored(
  app: App,
  viewerId: string,
  authorId: string,
  query: PageQuery,
): Promise<Page<Post>> {
  return pageOfPosts(app, AUTHORED, [viewerId, authorId], query);
}

export function listSaved(app: App, userId: string, query: PageQuery): Promise<Page<Post>> {
  return pageOfPosts(app, SAVED, [userId, userId], query);
}
