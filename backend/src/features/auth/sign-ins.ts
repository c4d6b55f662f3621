import { createSecretKey, randomBytes, randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@pickup/core/rules/days';
import jwt from 'jsonwebtoken';
import { LRUCache } from 'lru-cache';
import type { App } from '../../context';
import type { Sql } from '../../db/types';
import { forbidden } from '../../refusal';

export const IDLE_LIMIT_MS = 90 * DAY_MS;
const CHANNEL = 'callers';
const CACHE_MS = 5 * MINUTE_MS;

export interface Caller {
  id: string;
  signInId: string;
  hasProfile: boolean;
  isStaff: boolean;
}

interface Known {
  caller: Caller;
  until: number;
}

/** Tokens checked lately, which spares each call a query. `forgetCaller` evicts them everywhere. */
const known = new LRUCache<string, Known>({ max: 20_000 });
let evictions = 0;

function evict(userId?: string): void {
  evictions++;
  for (const [token, { caller }] of [...known.entries()]) {
    if (userId === undefined || caller.id === userId) known.delete(token);
  }
}

/** Call after changing an account's role, ban or profile status. */
export async function forgetCaller(sql: Sql, userId: string): Promise<void> {
  await sql.run('SELECT pg_notify($1, $2)', [CHANNEL, userId]);
  evict(userId);
}

export function watchCallers(
  app: App,
  onChange: (userId: string) => void,
  onGap: () => void,
): Promise<void> {
  return app.db.listen(
    CHANNEL,
    (userId) => {
      evict(userId);
      onChange(userId);
    },
    () => {
      evict();
      onGap();
    },
  );
}

export async function startSignIn(app: App, sql: Sql, userId: string): Promise<{ token: string }> {
  const id = randomUUID();
  const started = await sql.run(
    `INSERT INTO sign_ins (id, user_id, last_used_at)
     SELECT $1, id, $3 FROM users WHERE id = $2 AND banned_at IS NULL`,
    [id, userId, new Date()],
  );
  if (!started) throw forbidden('This account was closed for breaking the terms.');
  return { token: jwt.sign({ sid: id }, createSecretKey(app.secret, 'utf8')) };
}

/** One statement, so that no crash can end a sign-in and leave other processes trusting it. */
async function endWhere(
  sql: Sql,
  userId: string,
  { only, except }: { only?: string; except?: string },
): Promise<void> {
  await sql.run(
    `WITH ended AS (
       DELETE FROM sign_ins WHERE user_id = $1 AND id = coalesce($2, id) AND id IS DISTINCT FROM $3)
     SELECT pg_notify($4, $1::text)`,
    [userId, only ?? null, except ?? null, CHANNEL],
  );
  evict(userId);
}

/** Ends one sign-in, or all of an account's. Their sockets close. */
export function endSignIns(sql: Sql, userId: string, signInId?: string): Promise<void> {
  return endWhere(sql, userId, { only: signInId });
}

export function endOtherSignIns(sql: Sql, { id, signInId }: Caller): Promise<void> {
  return endWhere(sql, id, { except: signInId });
}

export async function callerBySignIn(sql: Sql, signInId: string): Promise<Caller | undefined> {
  const now = Date.now();
  const row = await sql.maybeOne<Caller & { lastUsedAt: string }>(
    `SELECT u.id, s.id AS "signInId", u.handle IS NOT NULL AS "hasProfile",
            u.role = 'staff' AS "isStaff", s.last_used_at AS "lastUsedAt"
     FROM sign_ins s JOIN users u ON u.id = s.user_id
     WHERE s.id = $1 AND s.last_used_at > $2 AND u.banned_at IS NULL AND u.deleted_at IS NULL`,
    [signInId, new Date(now - IDLE_LIMIT_MS)],
  );
  if (row && now - Date.parse(row.lastUsedAt) > DAY_MS) {
    await sql.run('UPDATE sign_ins SET last_used_at = $2 WHERE id = $1', [signInId, new Date(now)]);
  }
  return row;
}

function signInIdOf(app: App, token: string): string | undefined {
  try {
    const claims = jwt.verify(token, createSecretKey(app.secret, 'utf8'), {
      algorithms: ['HS256'],
    });
    return typeof claims === 'object' && typeof claims.sid === 'string' ? claims.sid : undefined;
  } catch (error) {
    if (error instanceof jwt.JsonWebTokenError || error instanceof SyntaxError) return undefined;
    throw error;
  }
}

export async function callerByHeader(
  app: App,
  authorization: string | undefined,
): Promise<Caller | undefined> {
  const token = /^Bearer (.+)$/i.exec(authorization ?? '')?.[1];
  if (!token) return undefined;
  const cached = known.get(token);
  if (cached && cached.until > Date.now()) return cached.caller;
  const evictionsBefore = evictions;
  const signInId = signInIdOf(app, token);
  const caller = signInId ? await callerBySignIn(app.db, signInId) : undefined;
  // An eviction during the query may have been for this very caller.
  if (caller?.hasProfile && evictions === evictionsBefore) {
    known.set(token, { caller, until: Date.now() + CACHE_MS });
  }
  return caller;
}

export async function issueSocketTicket(sql: Sql, signInId: string): Promise<{ ticket: string }> {
  const ticket = randomBytes(24).toString('hex');
  await sql.run('UPDATE sign_ins SET socket_ticket = $2, socket_ticket_until = $3 WHERE id = $1', [
    signInId,
    ticket,
    new Date(Date.now() + MINUTE_MS),
  ]);
  return { ticket };
}

export async function callerByTicket(sql: Sql, ticket: string): Promise<Caller | undefined> {
  if (!/^[0-9a-f]+$/.test(ticket)) return undefined;
  const spent = await sql.maybeOne<{ id: string }>(
    `UPDATE sign_ins SET socket_ticket = NULL
     WHERE socket_ticket = $1 AND socket_ticket_until > $2 RETURNING id`,
    [ticket, new Date()],
  );
  return spent && callerBySignIn(sql, spent.id);
}
