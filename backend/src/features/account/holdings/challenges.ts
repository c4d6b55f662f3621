import { retirePlayer } from '../../kings/vacancy';
import type { Holding } from '../holding';

export const holding: Holding = {
  download: async (sql, userId) => ({
    challenges: await sql.rows(
      `SELECT id, from_id AS "fromId", to_id AS "toId", kind, format, court_id AS "courtId", deadline, status,
         game_id AS "gameId", created_at AS "createdAt"
       FROM challenges WHERE from_id = $1 OR to_id = $1 ORDER BY created_at`,
      [userId],
    ),
    messages: await sql.rows(
      `SELECT challenge_id AS "challengeId", text, created_at AS "createdAt"
       FROM challenge_messages WHERE author_id = $1 ORDER BY seq`,
      [userId],
    ),
    reigns: await sql.rows(
      `SELECT court_id AS "courtId", game_id AS "gameId", started_at AS "startedAt", ended_at AS "endedAt"
       FROM reigns WHERE user_id = $1 ORDER BY id`,
      [userId],
    ),
  }),
  // Ended reigns stay, nameless like the games that won them, since later cascades count them.
  async erase(tx, userId) {
    await retirePlayer(tx, userId);
    await tx.run('DELETE FROM challenge_messages WHERE author_id = $1', [userId]);
  },
};
