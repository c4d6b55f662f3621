import type { Parsed } from '@pickup/core/api/endpoint';
import { type createPost, STORY_LIFE_MS } from '@pickup/core/api/posts';
import type { Tx } from '../../db/types';
import { conflict, invalid, notFound } from '../../refusal';
import { notify } from '../../realtime/push';
import { holdListedCourt } from '../courts/listed';
import { claimMedia } from '../media/uses';
import { refuseSlurs } from '../moderation/word-filter';
import { friendsSql } from '../players/privacy';
import { shownSql } from './view';

type PostInput = Parsed<typeof createPost>['body'];

// A block ends the friendship, so a blocked player gets the same answer as any stranger.
async function admitTags(tx: Tx, authorId: string, userIds: string[]): Promise<void> {
  const friends = await tx.rows(
    `SELECT u.id FROM users u WHERE u.id = ANY($2) AND u.active AND ${friendsSql('$1', 'u.id')}`,
    [authorId, userIds],
  );
  if (friends.length < userIds.length) throw invalid('taggedUserIds', 'You can only tag friends.');
}

async function admitGame(tx: Tx, authorId: string, gameId: string): Promise<void> {
  const game = await tx.maybeOne(
    `SELECT id FROM games g WHERE id = $2
       AND (logged_by = $1 OR EXISTS (SELECT FROM game_players WHERE game_id = g.id AND user_id = $1))`,
    [authorId, gameId],
  );
  if (!game) throw notFound('game', 'gameId');
}

async function admitEntry(tx: Tx, authorId: string, input: PostInput): Promise<void> {
  if (input.type === 'story')
    throw invalid('challengeId', 'A story cannot enter a highlight challenge.');
  const contest = await tx.maybeOne<{ open: boolean }>(
    `SELECT c.deadline > $2 AND NOT c.judged AS open FROM contests c JOIN users h ON h.id = c.host_id
     WHERE c.id = $3 AND ${shownSql('h')} FOR SHARE OF c`,
    [authorId, new Date(), input.challengeId],
  );
  if (!contest) throw notFound('highlight challenge', 'challengeId');
  if (!contest.open) throw conflict('ended', 'That highlight challenge has ended.', 'challengeId');
}

/** Resolves to the post's id. An upload makes one post, so a retry after a lost reply makes no second. */
export async function publishPost(tx: Tx, authorId: string, input: PostInput): Promise<string> {
  const { type, caption, teamTag, gameId, challengeId } = input;
  const stored = await tx.maybeOne<{ id: string }>(
    'SELECT id FROM posts WHERE media_url = $1 AND author_id = $2',
    [input.mediaUrl, authorId],
  );
  if (stored) return stored.id;

  refuseSlurs({ caption, teamTag });
  const tagged = [...new Set(input.taggedUserIds)].filter((id) => id !== authorId);
  if (tagged.length > 0) await admitTags(tx, authorId, tagged);
  if (gameId) await admitGame(tx, authorId, gameId);
  if (challengeId) await admitEntry(tx, authorId, input);
  const courtId = input.courtId ? (await holdListedCourt(tx, input.courtId, 'courtId')).id : null;
  const now = new Date();
  const expiresAt = type === 'story' ? new Date(now.getTime() + STORY_LIFE_MS) : null;
  const media = await claimMedia(tx, {
    ownerId: authorId,
    url: input.mediaUrl,
    use: 'post',
    field: 'mediaUrl',
    expiresAt,
  });
  const { id } = await tx.one<{ id: string }>(
    `INSERT INTO posts (author_id, type, media_url, media_kind, aspect, caption, court_id, team_tag, tagged_ids,
                        game_id, contest_id, created_at, expires_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13) RETURNING id`,
    // prettier-ignore
    [authorId, type, media.url, media.kind, media.width / media.height, caption, courtId, teamTag || null, tagged,
      gameId ?? null, challengeId ?? null, now, expiresAt],
  );
  await notify(tx, tagged, {
    kind: 'post_tag',
    actorId: authorId,
    text: `tagged you in a ${type}.`,
    link: `/post/${id}`,
  });
  return id;
}
