import { randomUUID } from 'node:crypto';
import type { Message } from '@pickup/core/api/challenges';
import type { Page, PageQuery } from '@pickup/core/api/fields';
import { lastFirstStart, toPage } from '../../db/paging';
import type { Sql, Tx } from '../../db/types';
import { publish } from '../../realtime/publish';
import { notify } from '../../realtime/push';
import { forbidden, notFound } from '../../refusal';
import { lockPlayers } from '../ledger/lock';
import { refuseSlurs } from '../moderation/word-filter';
import { idTaken, isResend } from '../resend';
import { readChallenge } from './read';

const COLUMNS = 'id, author_id AS "authorId", text, created_at AS "createdAt"';

async function requireThread(sql: Sql, userId: string, challengeId: string): Promise<void> {
  const text = 'SELECT FROM challenges WHERE id = $1 AND $2 IN (from_id, to_id)';
  if (!(await sql.maybeOne(text, [challengeId, userId]))) throw notFound('challenge');
}

export async function listMessages(
  sql: Sql,
  userId: string,
  challengeId: string,
  { limit, cursor }: PageQuery,
): Promise<Page<Message>> {
  const before = lastFirstStart(cursor);
  await requireThread(sql, userId, challengeId);
  const rows = await sql.rows<Message & { seq: number }>(
    `SELECT seq, ${COLUMNS} FROM challenge_messages WHERE challenge_id = $1 AND seq < $2
       AND author_id <> ALL (ARRAY(SELECT u.id FROM challenges c JOIN users u ON u.id IN (c.from_id, c.to_id)
                                   WHERE c.id = $1 AND u.banned_at IS NOT NULL))
     ORDER BY seq DESC LIMIT $3`,
    [challengeId, before, limit + 1],
  );
  return toPage(
    rows,
    limit,
    (row) => [row.seq],
    ({ seq: _seq, ...message }) => message,
  );
}

/** One unread notification stands for a whole burst of messages. */
async function announce(tx: Tx, message: Message, challengeId: string, to: string): Promise<void> {
  const link = `/challenge/${challengeId}`;
  const told = await tx.maybeOne(
    `SELECT FROM notifications WHERE user_id = $1 AND NOT read AND kind = 'challenge_message' AND link = $2 LIMIT 1`,
    [to, link],
  );
  const actorId = message.authorId;
  if (!told)
    await notify(tx, to, { kind: 'challenge_message', actorId, text: 'is talking trash.', link });
  const event = { type: 'message:new', challengeId, messageId: message.id } as const;
  await publish(tx, { to: [actorId, to], event });
}

export async function postMessage(
  tx: Tx,
  authorId: string,
  challengeId: string,
  { id = randomUUID(), text }: { id?: string; text: string },
): Promise<Message> {
  refuseSlurs({ text });
  // Orders this against the author's deletion, a block and a resend of the same message.
  await lockPlayers(tx, [authorId]);
  const { fromId, toId, canMessage } = await readChallenge(tx, authorId, challengeId);
  const sent = { challenge_id: challengeId, author_id: authorId, text };
  if (await isResend(tx, 'challenge_messages', id, sent))
    return tx.one<Message>(`SELECT ${COLUMNS} FROM challenge_messages WHERE id = $1`, [id]);
  if (!canMessage) throw forbidden('This thread is closed.');
  const message = await tx.maybeOne<Message>(
    `INSERT INTO challenge_messages (id, challenge_id, author_id, text, created_at) VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (id) DO NOTHING RETURNING ${COLUMNS}`,
    [id, challengeId, authorId, text, new Date()],
  );
  if (!message) throw idTaken('challenge_messages');
  await announce(tx, message, challengeId, authorId === fromId ? toId : fromId);
  return message;
}
