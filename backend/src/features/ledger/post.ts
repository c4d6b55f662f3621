import type { RepDetail, RepEvent, XpEvent } from '@pickup/core/api/ledger';
import { appliedChange } from '@pickup/core/rules/rep';
import { anyId } from '../../db/one-plan';
import type { Tx } from '../../db/types';
import type { Locked } from './lock';

/** Rows for the ledger, and what they do to their players' totals. */
export interface Posting {
  rows: { user_id: string }[];
  /** The items of a `WITH` that write the rows, given the SQL that holds them as JSON. */
  writes(json: string): string;
  /** Assignments to `users u`. They apply to every player of the postings made together. */
  totals: string;
}

/**
 * The only way that a total changes: together with the rows behind it. A player's row is dear to
 * rewrite, for its many indexes, so all the postings share one statement.
 */
export async function post(tx: Tx, ...postings: Posting[]): Promise<void> {
  const filled = postings.filter(({ rows }) => rows.length > 0);
  if (filled.length === 0) return;
  await tx.run(
    `WITH ${filled.map(({ writes }, index) => writes(`$${index + 2}::text::json`)).join(', ')}
     UPDATE users u SET ${filled.map(({ totals }) => totals).join(', ')} WHERE id = ${anyId('$1')}`,
    [
      filled.flatMap(({ rows }) => rows.map(({ user_id }) => user_id)),
      ...filled.map(({ rows }) => JSON.stringify(rows)),
    ],
  );
}

function eventsOf(
  total: 'rep' | 'xp',
  ownColumns: string,
  gameId: string | null,
  entries: readonly { userId: string }[],
): Posting {
  const columns = `user_id, game_id, reason, delta, created_at, ${ownColumns}`;
  const shared = { game_id: gameId, created_at: new Date() };
  return {
    rows: entries.map(({ userId, ...entry }) => ({ user_id: userId, ...shared, ...entry })),
    writes: (json) => `${total}_posted AS (
      INSERT INTO ${total}_events (${columns})
      SELECT ${columns} FROM json_populate_recordset(NULL::${total}_events, ${json}) RETURNING user_id, delta)`,
    totals: `${total} = ${total} + (SELECT coalesce(sum(delta), 0) FROM ${total}_posted WHERE user_id = u.id)`,
  };
}

export interface RepEntry {
  userId: string;
  reason: RepEvent['reason'];
  delta: number;
  detail: RepDetail;
}

/** Records each change as it is really applied, which at the floor of 0 is less than was asked. */
export function repPosting(locked: Locked, gameId: string, entries: readonly RepEntry[]): Posting {
  const events = entries.map(({ userId, reason, delta, detail }) => {
    const player = locked.get(userId);
    const applied = appliedChange(player.rep, delta);
    player.rep += applied;
    return { userId, reason, detail, delta: applied, rep_after: player.rep };
  });
  return eventsOf('rep', 'rep_after, detail', gameId, events);
}

export interface XpEntry {
  userId: string;
  reason: XpEvent['reason'];
  delta: number;
  note?: string;
}

export function xpPosting(gameId: string | null, entries: readonly XpEntry[]): Posting {
  return eventsOf('xp', 'note', gameId, entries);
}

export function postRep(
  tx: Tx,
  locked: Locked,
  gameId: string,
  entries: readonly RepEntry[],
): Promise<void> {
  return post(tx, repPosting(locked, gameId, entries));
}

export function postXp(tx: Tx, gameId: string | null, entries: readonly XpEntry[]): Promise<void> {
  return post(tx, xpPosting(gameId, entries));
}
