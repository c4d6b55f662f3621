import { deadlineOf, REMIND_AFTER_MS } from '@pickup/core/rules/game-life';
import type { Tx } from '../../db/types';
import { contentOf, type GameContent, type StoredGame } from './stored';

function dueAt(game: StoredGame): Date | null {
  return game.status === 'pending'
    ? new Date(Date.parse(game.since) + REMIND_AFTER_MS)
    : deadlineOf(game);
}

/** A court that staff merged stands for the one it became. */
export const LIVE_COURT = (courtId: string): string =>
  `(SELECT coalesce(merged_into, id) FROM courts WHERE id = ${courtId})`;

/** The same for a game being written: it waits out a merge, or could land on the court being hidden. */
export const holdCourtSql = (courtId: string): string =>
  `(SELECT coalesce(merged_into, id) FROM courts WHERE id = ${courtId} FOR KEY SHARE)`;

/** Seats the players of `seatsOf` in the game that `game` selects, if it selects one. */
function insertSeatsSql(game: string, seats: string): string {
  return `INSERT INTO game_players (game_id, seat, user_id, guest_id, guest_name, team, points, assists, rebounds,
                                    confirmed, played_at, awaiting)
    SELECT g.id, seat, "userId", "guestId", "guestName", team, points, assists, rebounds,
           confirmed, g.played_at, "guestId" IS NULL AND NOT confirmed
    FROM (${game}) g (id, played_at), json_to_recordset(${seats}::text::json) AS p(seat int, "userId" uuid,
      "guestId" uuid, "guestName" text, team text, points int, assists int, rebounds int, confirmed boolean)`;
}

function seatsOf({ players }: GameContent): string {
  return JSON.stringify(players.map((line, seat) => ({ seat, ...line })));
}

/** False when the id is taken, which a resend racing its original causes. */
export async function insertGame(tx: Tx, game: StoredGame): Promise<boolean> {
  const seats = await tx.run(
    `WITH inserted AS (
       INSERT INTO games (id, logged_by, court_id, run_id, challenge_id, batch_id, source, format, played_at,
                          team_a_score, team_b_score, first_digest, digest, status, since, due_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $12, $13, $14, $15)
       ON CONFLICT (id) DO NOTHING RETURNING id, played_at)
     ${insertSeatsSql('TABLE inserted', '$16')}`,
    // prettier-ignore
    [game.id, game.loggedBy, game.courtId, game.runId, game.challengeId, game.batchId, game.source, game.format,
      game.playedAt, game.teamAScore, game.teamBScore, game.digest, game.status, game.since, dueAt(game), seatsOf(game)],
  );
  return seats > 0;
}

/** Makes `content` the next revision, keeping the one it replaces. `moveGame` must follow. */
export async function reviseGame(
  tx: Tx,
  game: StoredGame,
  content: GameContent,
  digest: string,
): Promise<StoredGame> {
  const { courtId } = await tx.one<{ courtId: string }>(
    `WITH kept AS (INSERT INTO game_revisions VALUES ($1, $2, $3::text::jsonb, $4)),
       cleared AS (DELETE FROM game_players WHERE game_id = $1)
     UPDATE games SET revision = $2 + 1, digest = $5, court_id = ${LIVE_COURT('$6')}, format = $7, played_at = $8,
       team_a_score = $9, team_b_score = $10
     WHERE id = $1 RETURNING court_id AS "courtId"`,
    // prettier-ignore
    [game.id, game.revision, JSON.stringify(contentOf(game)), new Date(), digest, content.courtId, content.format,
      content.playedAt, content.teamAScore, content.teamBScore],
  );
  const revised = { ...game, ...content, courtId, digest, revision: game.revision + 1 };
  await tx.run(insertSeatsSql('SELECT $1::uuid, $2::timestamptz', '$3'), [
    game.id,
    content.playedAt,
    seatsOf(content),
  ]);
  return revised;
}

/** A game that nobody has confirmed or disputed. */
export const UNANSWERED = {
  confirmedAt: null,
  confirmedHow: null,
  confirmedBy: null,
  fallback: null,
  disputedBy: null,
  reason: null,
};

type Move = Pick<StoredGame, 'status'> &
  Partial<
    Pick<
      StoredGame,
      'confirmedAt' | 'confirmedHow' | 'confirmedBy' | 'fallback' | 'disputedBy' | 'reason'
    >
  >;

/**
 * Puts a game in a status, restarts its clock, and marks the seat of whoever confirmed it.
 * Whatever `move` leaves out is cleared.
 */
export async function moveGame(tx: Tx, game: StoredGame, move: Move): Promise<StoredGame> {
  const moved = { ...game, ...UNANSWERED, ...move, since: new Date().toISOString() };
  await tx.run(
    `WITH answered AS (
       UPDATE game_players SET awaiting = false, confirmed = confirmed OR (user_id = $7) IS TRUE
       WHERE game_id = $1 AND (awaiting OR user_id = $7) AND $2 <> 'pending')
     UPDATE games SET status = $2, since = $3, due_at = $4, confirmed_at = $5, confirmed_how = $6, confirmed_by = $7,
       fallback = $8::text::jsonb, disputed_by = $9, reason = $10
     WHERE id = $1`,
    // prettier-ignore
    [moved.id, moved.status, moved.since, dueAt(moved), moved.confirmedAt, moved.confirmedHow, moved.confirmedBy,
      moved.fallback && JSON.stringify(moved.fallback), moved.disputedBy, moved.reason],
  );
  return moved;
}
