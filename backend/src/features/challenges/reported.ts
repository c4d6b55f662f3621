import type { Sql, Tx } from '../../db/types';
import { refreshChallenges } from './end';

/** A message to report, if the reporter is one of its thread's two players. */
export function readReportedMessage(
  sql: Sql,
  reporterId: string,
  messageId: string,
): Promise<{ authorId: string; text: string } | undefined> {
  return sql.maybeOne(
    `SELECT m.author_id AS "authorId", m.text FROM challenge_messages m JOIN challenges c ON c.id = m.challenge_id
     WHERE m.id = $2 AND $1 IN (c.from_id, c.to_id)`,
    [reporterId, messageId],
  );
}

export async function removeMessage(tx: Tx, messageId: string): Promise<void> {
  const thread = await tx.maybeOne<{ from_id: string; to_id: string }>(
    `DELETE FROM challenge_messages m USING challenges c WHERE m.id = $1 AND c.id = m.challenge_id
     RETURNING c.from_id, c.to_id`,
    [messageId],
  );
  if (thread) await refreshChallenges(tx, [thread.from_id, thread.to_id]);
}
