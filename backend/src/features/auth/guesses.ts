import { createHash } from 'node:crypto';
import { MINUTE_MS } from '@pickup/core/rules/days';
import type { Db, Sql } from '../../db/types';
import { tooMany } from '../../refusal';

const WINDOW_MINUTES = 15;
const TOO_MANY = `Too many tries. Wait ${WINDOW_MINUTES} minutes and try again.`;

function keyOf(subject: string): string {
  return createHash('sha256').update(subject).digest('base64url');
}

/**
 * Counts a try at a secret, and refuses past `max` in the window. Call it before checking, so that
 * parallel tries count too, and outside any transaction, whose rollback would forget the try.
 */
export async function countGuess(db: Db, subject: string, max: number): Promise<void> {
  const now = new Date();
  const { count } = await db.one<{ count: number }>(
    `INSERT INTO guesses AS g (key, count, until) VALUES ($1, 1, $3)
     ON CONFLICT (key) DO UPDATE SET
       count = CASE WHEN g.until <= $2 THEN 1 ELSE g.count + 1 END,
       until = CASE WHEN g.until <= $2 THEN $3 ELSE g.until END
     RETURNING count`,
    [keyOf(subject), now, new Date(now.getTime() + WINDOW_MINUTES * MINUTE_MS)],
  );
  if (count > max) throw tooMany(TOO_MANY);
}

/** Takes back the try that turned out right. Earlier wrong ones still count. */
export async function refundGuess(sql: Sql, subject: string): Promise<void> {
  await sql.run('UPDATE guesses SET count = count - 1 WHERE key = $1 AND count > 0', [
    keyOf(subject),
  ]);
}

/** Refuses once `max` wrong tries are counted, without counting one. */
export async function refuseIfGuessedOut(sql: Sql, subject: string, max: number): Promise<void> {
  const spent = await sql.maybeOne(
    'SELECT count FROM guesses WHERE key = $1 AND count >= $2 AND until > $3',
    [keyOf(subject), max, new Date()],
  );
  if (spent) throw tooMany(TOO_MANY);
}

export async function forgetGuesses(sql: Sql, subject: string): Promise<void> {
  await sql.run('DELETE FROM guesses WHERE key = $1', [keyOf(subject)]);
}
