import type { Sql } from '../db/types';
import { conflict, type Refusal } from '../refusal';

const NOUNS = {
  games: 'game',
  runs: 'run',
  challenges: 'challenge',
  challenge_messages: 'message',
  comments: 'comment',
  contests: 'highlight challenge',
};
/** The tables whose ids a client makes, so that it can send again after a lost reply. */
type Table = keyof typeof NOUNS;

export function idTaken(table: Table): Refusal {
  return conflict('id_taken', `A different ${NOUNS[table]} was already saved with this id.`, 'id');
}

/** Whether this was stored before, judged by the columns in `sent`. It refuses the id of anything else. */
export async function isResend(
  sql: Sql,
  table: Table,
  id: string,
  sent: Record<string, string | number | boolean>,
): Promise<boolean> {
  const same = Object.keys(sent).map((column, index) => `${column} = $${index + 2}`);
  const stored = await sql.maybeOne<{ same: boolean }>(
    `SELECT ${same.join(' AND ')} AS same FROM ${table} WHERE id = $1`,
    [id, ...Object.values(sent)],
  );
  if (stored && !stored.same) throw idTaken(table);
  return stored !== undefined;
}
