import type { Post } from '@pickup/core/api/posts';
import type { App } from '../../context';
import type { Sql } from '../../db/types';
import { notFound } from '../../refusal';
import { withPass } from '../media/addresses';
import { blockedIdsSql, blockedSql, seesHistorySql } from '../players/privacy';
import { playerRefSql } from '../players/rows';

// The SQL here is about the post `p` by the author `a`, for the viewer $1 at the time $2.

/** Whether the viewer is shown what this user made. `user` is the alias of a users row. */
export function shownSql(user: string): string {
  return `(${user}.active AND NOT ${blockedSql('$1', `${user}.id`)})`;
}

export function isoSql(time: string): string {
  return `to_char(${time}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

export const POSTS = 'posts p JOIN users a ON a.id = p.author_id';
export const VISIBLE = `${shownSql('a')} AND (p.expires_at IS NULL OR p.expires_at > $2 OR a.id = $1)`;

// The stored total, less the comments that the viewer is not shown.
const COMMENTS = `CASE WHEN p.comments = 0 THEN 0 ELSE p.comments
    - (SELECT count(*) FROM comments WHERE post_id = p.id AND author_banned)
    - (SELECT count(*) FROM unnest(ARRAY(SELECT DISTINCT * FROM (${blockedIdsSql('$1')}) ids)) blocked (id), LATERAL (
        SELECT FROM comments WHERE author_id = blocked.id AND post_id = p.id AND NOT author_banned OFFSET 0) theirs) END`;

const POST = `json_build_object('id', p.id, 'author', ${playerRefSql('a')}, 'type', p.type,
  'mediaUrl', p.media_url, 'mediaKind', p.media_kind, 'aspect', p.aspect, 'caption', p.caption,
  'courtId', p.court_id, 'courtName', (SELECT name FROM courts WHERE id = p.court_id), 'teamTag', p.team_tag,
  'tagged', CASE WHEN p.tagged_ids <> '{}' THEN (SELECT json_agg(${playerRefSql('t')} ORDER BY t.handle)
    FROM users t WHERE t.id = ANY (p.tagged_ids) AND ${shownSql('t')}) END,
  'challengeId', p.contest_id, 'won', p.won,
  'challengeTitle', CASE WHEN p.contest_id IS NOT NULL THEN (SELECT c.title
    FROM contests c JOIN users h ON h.id = c.host_id WHERE c.id = p.contest_id AND ${shownSql('h')}) END,
  'gameId', CASE WHEN p.game_id IS NOT NULL AND ${seesHistorySql('$1', 'a')} THEN p.game_id END,
  'views', p.views, 'likes', p.likes, 'comments', ${COMMENTS}, 'reposts', p.reposts, 'saves', p.saves,
  'marks', ARRAY(SELECT mark FROM post_marks WHERE post_id = p.id AND user_id = $1),
  'createdAt', ${isoSql('p.created_at')}, 'expiresAt', ${isoSql('p.expires_at')})`;

export type PostRow = Omit<Post, 'authorId' | 'taggedUserIds' | 'tagged'> & {
  tagged: Post['tagged'] | null;
};

/** A `PostRow` as one JSON value, or NULL if the post is gone or hidden from the viewer. */
export function postSql(postId: string): string {
  return `(SELECT ${POST} FROM ${POSTS} WHERE p.id = ${postId} AND ${VISIBLE})`;
}

export function toPost(app: App, row: PostRow): Post {
  const tagged = row.tagged ?? [];
  const ended = row.expiresAt !== null && Date.parse(row.expiresAt) <= Date.now();
  return Object.assign(row, {
    authorId: row.author.id,
    tagged,
    taggedUserIds: tagged.map(({ id }) => id),
    mediaUrl: ended ? withPass(app, row.mediaUrl) : row.mediaUrl,
  });
}

const BY_IDS = `SELECT ${postSql('asked.id')} AS post
  FROM unnest((SELECT $3::uuid[])) WITH ORDINALITY asked(id, place) ORDER BY place`;

/** In the order asked, with null for each that is gone or hidden. */
export async function readPosts(
  app: App,
  viewerId: string,
  ids: string[],
): Promise<(Post | null)[]> {
  const rows = await app.db.rows<{ post: PostRow | null }>(BY_IDS, [viewerId, new Date(), ids]);
  return rows.map(({ post }) => post && toPost(app, post));
}

export async function readPost(app: App, viewerId: string, postId: string): Promise<Post> {
  const [post] = await readPosts(app, viewerId, [postId]);
  if (!post) throw notFound('post');
  return post;
}

/** Refuses a post that the viewer cannot see. With `lock`, it stays put until the transaction ends. */
export async function requirePost(
  sql: Sql,
  viewerId: string,
  postId: string,
  { lock = false } = {},
): Promise<Pick<Post, 'authorId' | 'type'>> {
  const post = await sql.maybeOne<Pick<Post, 'authorId' | 'type'>>(
    `SELECT a.id AS "authorId", p.type FROM ${POSTS} WHERE p.id = $3 AND ${VISIBLE}
     ${lock ? 'FOR NO KEY UPDATE OF p' : ''}`,
    [viewerId, new Date(), postId],
  );
  if (!post) throw notFound('post');
  return post;
}
