import type { Workout } from '@pickup/core/api/watch';
import type { Sql } from '../../db/types';
import { notFound } from '../../refusal';

export async function storeWorkout(
  sql: Sql,
  userId: string,
  gameId: string,
  { heartRate, energy }: Workout,
): Promise<void> {
  const stored = await sql.run(
    `INSERT INTO workouts SELECT $1, id, $3, $4 FROM games WHERE id = $2
       AND (logged_by = $1 OR EXISTS (SELECT FROM game_players WHERE game_id = $2 AND user_id = $1))
     ON CONFLICT (user_id, game_id) DO UPDATE SET heart_rate = $3, energy = $4`,
    [userId, gameId, heartRate ?? null, energy ?? null],
  );
  if (!stored) throw notFound('game');
}

export async function readWorkout(
  sql: Sql,
  userId: string,
  gameId: string,
): Promise<{ workout: Workout | null }> {
  const row = await sql.maybeOne<{ workout: Workout }>(
    `SELECT json_strip_nulls(json_build_object('heartRate', heart_rate, 'energy', energy)) AS workout
     FROM workouts WHERE user_id = $1 AND game_id = $2`,
    [userId, gameId],
  );
  return row ?? { workout: null };
}
