import { GAME_TOPICS } from '@pickup/core/api/games';
import { publish } from '../../../realtime/publish';
import { GAME_IDS_OF_PLAYER, renameClaimedGuests } from '../game-traces';
import type { Holding } from '../holding';

export const holding: Holding = {
  download: async (sql, userId) => ({
    games: await sql.rows(
      `SELECT g.id, g.played_at AS "playedAt", c.name AS court, g.format, g.status,
         g.team_a_score AS "teamAScore", g.team_b_score AS "teamBScore", g.logged_by = $1 AS "loggedByMe",
         p.team, p.points, p.assists, p.rebounds, CASE WHEN g.disputed_by = $1 THEN g.reason END AS "myDispute"
       FROM games g JOIN courts c ON c.id = g.court_id
         LEFT JOIN game_players p ON p.game_id = g.id AND p.user_id = $1
       WHERE g.id IN (${GAME_IDS_OF_PLAYER}) ORDER BY g.played_at, g.id`,
      [userId],
    ),
    guests: await sql.rows(
      'SELECT name, last_played_at AS "lastPlayedAt" FROM guests WHERE owner_id = $1 ORDER BY name',
      [userId],
    ),
    repEvents: await sql.rows(
      `SELECT created_at AS "createdAt", game_id AS "gameId", reason, delta, rep_after AS "repAfter"
       FROM rep_events WHERE user_id = $1 ORDER BY seq`,
      [userId],
    ),
    xpEvents: await sql.rows(
      `SELECT created_at AS "createdAt", game_id AS "gameId", reason, delta, note
       FROM xp_events WHERE user_id = $1 ORDER BY seq`,
      [userId],
    ),
  }),

  // Games stay, and pending ones carry on, so that leaving cannot take a win from an opponent.
  async erase(tx, userId) {
    await renameClaimedGuests(tx, userId);
    // A claimed guest's row stays: it is how their own deletion will find the name.
    await tx.run('DELETE FROM guests WHERE owner_id = $1 AND claimed_by IS NULL', [userId]);
    // A dispute's reason is free text by this player, or about them.
    await tx.run(
      `UPDATE games SET reason = NULL WHERE reason IS NOT NULL AND id IN (${GAME_IDS_OF_PLAYER})`,
      [userId],
    );
    const { others } = await tx.one<{ others: string[] }>(
      `SELECT ARRAY(SELECT DISTINCT user_id::text FROM game_players
         WHERE user_id <> $1 AND game_id IN (${GAME_IDS_OF_PLAYER})) AS others`,
      [userId],
    );
    await publish(tx, { to: others, event: { type: 'changed', topics: GAME_TOPICS } });
  },
};
