import { MARK_TOTALS, type Mark } from '@pickup/core/api/posts';
import { countActs } from '../../posts/totals';
import type { Holding } from '../holding';

const postIds = (rows: { id: string }[]): string[] => rows.map(({ id }) => id);

export const holding: Holding = {
  async download(sql, userId) {
    const mine = (text: string): Promise<unknown[]> => sql.rows(text, [userId]);
    return {
      posts: await mine(
        `SELECT id, type, media_url AS "mediaUrl", caption, court_id AS "courtId", team_tag AS "teamTag",
           tagged_ids::text[] AS "taggedUserIds", game_id AS "gameId", contest_id AS "challengeId",
           views, likes, comments, reposts, saves, created_at AS "createdAt"
         FROM posts WHERE author_id = $1 ORDER BY created_at`,
      ),
      comments: await mine(
        `SELECT post_id AS "postId", text, created_at AS "createdAt" FROM comments WHERE author_id = $1 ORDER BY created_at`,
      ),
      marks: await mine(
        `SELECT post_id AS "postId", mark, created_at AS "createdAt" FROM post_marks WHERE user_id = $1 ORDER BY created_at`,
      ),
      highlightChallenges: await mine(
        'SELECT id, title, deadline FROM contests WHERE host_id = $1 ORDER BY deadline',
      ),
    };
  },

  async erase(tx, userId) {
    await tx.run('DELETE FROM posts WHERE author_id = $1', [userId]);
    for (const mark of Object.keys(MARK_TOTALS) as Mark[]) {
      const marked = await tx.rows<{ id: string }>(
        'DELETE FROM post_marks WHERE user_id = $1 AND mark = $2 RETURNING post_id AS id',
        [userId, mark],
      );
      await countActs(tx, mark, userId, postIds(marked), -1);
    }
    const commented = await tx.rows<{ id: string }>(
      'DELETE FROM comments WHERE author_id = $1 RETURNING post_id AS id',
      [userId],
    );
    await countActs(tx, 'comment', userId, postIds(commented), -1);
    await tx.run(
      `UPDATE posts SET tagged_ids = array_remove(tagged_ids, $1) WHERE tagged_ids <> '{}' AND tagged_ids @> ARRAY[$1::uuid]`,
      [userId],
    );
    await tx.run('DELETE FROM contests WHERE host_id = $1', [userId]);
  },
};
