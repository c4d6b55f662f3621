import type { ReportKind } from '@pickup/core/api/moderation';
import type { Sql, Tx } from '../../db/types';
import { readReportedMessage, removeMessage } from '../challenges/reported';
import { deleteCourtPhoto } from '../court-pages/photos';
import { readGames } from '../games/view';
import { dropComment } from '../posts/comments';
import { dropPost } from '../posts/remove';
import { POSTS, VISIBLE } from '../posts/view';

export interface Evidence {
  ownerId: string;
  excerpt: string;
  mediaUrl?: string | null;
}

interface Subject {
  noun: string;
  /** Undefined when it does not exist, or is hidden from the reporter. */
  find(sql: Sql, reporterId: string, id: string): Promise<Evidence | undefined>;
  remove?(tx: Tx, id: string, ownerId: string): Promise<unknown>;
}

/** How each kind of reported thing is found and removed. */
export const SUBJECTS: Record<ReportKind, Subject> = {
  user: {
    noun: 'player',
    find: (sql, _reporterId, id) =>
      sql.maybeOne(
        `SELECT id AS "ownerId", display_name || ' (@' || handle || ')' AS excerpt, photo_url AS "mediaUrl"
         FROM users WHERE id = $1 AND active`,
        [id],
      ),
  },
  post: {
    noun: 'post',
    find: (sql, reporterId, id) =>
      sql.maybeOne(
        `SELECT a.id AS "ownerId", concat_ws(' · ', nullif(p.caption, ''), p.team_tag) AS excerpt, p.media_url AS "mediaUrl"
         FROM ${POSTS} WHERE p.id = $3 AND ${VISIBLE}`,
        [reporterId, new Date(), id],
      ),
    remove: dropPost,
  },
  comment: {
    noun: 'comment',
    find: (sql, reporterId, id) =>
      sql.maybeOne(
        `SELECT c.author_id AS "ownerId", c.text AS excerpt FROM ${POSTS} JOIN comments c ON c.post_id = p.id
         WHERE c.id = $3 AND ${VISIBLE}`,
        [reporterId, new Date(), id],
      ),
    remove: dropComment,
  },
  message: {
    noun: 'message',
    async find(sql, reporterId, id) {
      const message = await readReportedMessage(sql, reporterId, id);
      return message && { ownerId: message.authorId, excerpt: message.text };
    },
    remove: removeMessage,
  },
  game: {
    noun: 'game',
    async find(sql, reporterId, id) {
      const [game] = await readGames(sql, reporterId, [id]);
      if (!game) return undefined;
      // The reporter's view of the game may hide who logged it.
      const { ownerId } = await sql.one<{ ownerId: string }>(
        'SELECT logged_by AS "ownerId" FROM games WHERE id = $1',
        [id],
      );
      const score = `${game.teamAScore}–${game.teamBScore}`;
      return { ownerId, excerpt: `${game.format}, ${score} at ${game.courtName}` };
    },
  },
  court_photo: {
    noun: 'court photo',
    find: (sql, _reporterId, id) =>
      sql.maybeOne(
        `SELECT p.user_id AS "ownerId", c.name AS excerpt, p.url AS "mediaUrl"
         FROM court_photos p JOIN courts c ON c.id = p.court_id WHERE p.id = $1`,
        [id],
      ),
    remove: deleteCourtPhoto,
  },
};
