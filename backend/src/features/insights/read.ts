import { type Insight, MAX_INSIGHT_TRIES } from '@pickup/core/api/insights';
import type { Sql } from '../../db/types';
import { conflict, notFound } from '../../refusal';
import { dueTime } from './queue';

const COLUMNS = `id, game_id AS "gameId", user_id AS "userId", 'postgame' AS kind, status, parts, writer,
  concat_ws(' ', parts ->> 'summary', parts ->> 'skill', parts ->> 'variety') AS text,
  ${MAX_INSIGHT_TRIES} - tries AS "triesLeft", created_at AS "createdAt"`;

export async function readInsight(sql: Sql, userId: string, id: string): Promise<Insight> {
  const insight = await sql.maybeOne<Insight>(
    `SELECT ${COLUMNS} FROM insights WHERE id = $1 AND user_id = $2`,
    [id, userId],
  );
  if (!insight) throw notFound('insight');
  return insight;
}

export function listInsights(sql: Sql, userId: string): Promise<Insight[]> {
  return sql.rows(`SELECT ${COLUMNS} FROM insights WHERE user_id = $1 ORDER BY created_at`, [
    userId,
  ]);
}

/** Asking again for one that is queued or ready changes nothing, so a double tap costs one try. */
export async function retry(sql: Sql, userId: string, id: string): Promise<Insight> {
  const insight = await readInsight(sql, userId, id);
  if (insight.status !== 'failed') return insight;
  if (insight.triesLeft === 0)
    throw conflict(
      'no_tries_left',
      `This insight failed ${MAX_INSIGHT_TRIES} times and cannot be tried again.`,
    );
  const tries = MAX_INSIGHT_TRIES - insight.triesLeft;
  await sql.run(
    `UPDATE insights SET status = 'queued', tries = $2 + 1, due_at = $3 WHERE id = $1 AND tries = $2`,
    [id, tries, dueTime(tries + 1)],
  );
  return readInsight(sql, userId, id);
}
