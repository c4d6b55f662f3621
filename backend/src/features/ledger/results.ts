import type { Format } from '@pickup/core/api/games';
import type { Award } from '@pickup/core/rules/awards';
import { dayIn } from '@pickup/core/rules/days';
import { latestRun } from '@pickup/core/rules/streak';
import { anyId } from '../../db/one-plan';
import type { Tx } from '../../db/types';
import type { Locked } from './lock';

/** An award as it stands on a player's record. */
export interface Result extends Omit<Award, 'odds'> {
  rated: boolean;
  day: string;
}

interface Played {
  id: string;
  courtId: string;
  runId: string | null;
  format: Format;
  playedAt: string;
}

/** Each running total on `users`, as an aggregate over that player's `results`. */
export const TOTALS: Record<string, string> = {
  games: 'count(won)',
  wins: 'count(*) FILTER (WHERE won)',
  losses: 'count(*) FILTER (WHERE NOT won)',
  rated_games: 'count(*) FILTER (WHERE rated)',
  rated_wins: 'count(*) FILTER (WHERE rated AND won)',
  ...Object.fromEntries(
    ['points', 'assists', 'rebounds'].flatMap((stat) => [
      [stat, `coalesce(sum(r.${stat}), 0)`],
      [`${stat}_games`, `count(r.${stat})`],
    ]),
  ),
};

/** Continues a statement whose `moved` holds results added (sign 1) or removed (sign -1). */
function applyMoved(sign: 1 | -1): string {
  const totals = Object.entries(TOTALS);
  return `paired AS (
      INSERT INTO matchups AS m
      SELECT a.user_id, b.user_id, ${sign} FROM moved a JOIN moved b ON a.team <> b.team WHERE a.rated AND b.rated
      ON CONFLICT (user_id, opponent_id) DO UPDATE SET games = m.games + ${sign}
      RETURNING user_id, games),
    totalled AS (
      UPDATE users u SET
        (${totals.map(([column]) => column).join(', ')}) =
          (SELECT ${totals.map(([column, sum]) => `u.${column} + ${sign} * ${sum}`).join(', ')}
           FROM moved r WHERE r.user_id = u.id),
        opponents = opponents + ${sign} *
          (SELECT count(*) FROM paired p WHERE p.user_id = u.id AND p.games = ${sign === 1 ? 1 : 0})
      WHERE id = ANY (ARRAY(SELECT user_id FROM moved)))`;
}

/** Days can arrive and leave in any order, so the run is recounted rather than extended. */
async function recountStreaks(tx: Tx, userIds: string[]): Promise<void> {
  const players = await tx.rows<{ id: string; days: string[] }>(
    `SELECT id, ARRAY(SELECT DISTINCT day::text FROM results WHERE user_id = id AND won IS NOT NULL) AS days
     FROM unnest((SELECT $1::uuid[])) id`,
    [userIds],
  );
  const runs = players.map(({ days }) => latestRun(days));
  await tx.run(
    `UPDATE users SET streak_length = ($2::int[])[array_position($1::uuid[], id)],
       last_game_date = ($3::text[])[array_position($1::uuid[], id)]::date
     WHERE id = ${anyId('$1')}`,
    [players.map(({ id }) => id), runs.map((run) => run.length), runs.map((run) => run.lastDay)],
  );
}

export function resultOf(game: Played, { odds, ...award }: Award, locked: Locked): Result {
  return {
    ...award,
    rated: odds !== null,
    day: dayIn(locked.get(award.userId).timeZone, new Date(game.playedAt)),
  };
}

const ADD = `WITH moved AS (
    INSERT INTO results (game_id, court_id, format, played_at, run_id, user_id, day, team, won, rated,
                         points, assists, rebounds, rep_delta, xp_delta)
    SELECT $1, $2, $3, $4, $6, r.* FROM json_to_recordset($5::text::json) AS r("userId" uuid, day date, team text,
      won boolean, rated boolean, points int, assists int, rebounds int, "repDelta" int, "xpDelta" int)
    RETURNING *), ${applyMoved(1)} SELECT`;

/** Puts a game on its players' records: totals, opponents and streak. They must be locked. */
export async function addResults(tx: Tx, game: Played, results: readonly Result[]): Promise<void> {
  const { id, courtId, format, playedAt, runId } = game;
  await tx.run(ADD, [id, courtId, format, playedAt, JSON.stringify(results), runId]);
  await recountStreaks(
    tx,
    results.map(({ userId }) => userId),
  );
}

const REMOVE = `WITH moved AS (DELETE FROM results WHERE game_id = $1 RETURNING *), ${applyMoved(-1)}
  SELECT user_id AS "userId", day, team, won, rated, points, assists, rebounds,
    rep_delta AS "repDelta", xp_delta AS "xpDelta" FROM moved`;

export async function removeResults(tx: Tx, gameId: string): Promise<Result[]> {
  const results = await tx.rows<Result>(REMOVE, [gameId]);
  await recountStreaks(
    tx,
    results.map(({ userId }) => userId),
  );
  return results;
}
