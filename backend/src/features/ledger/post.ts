import type { RepDetail, RepEvent, XpEvent } from '@pickup/core/api/ledger';
import { appliedChange } from '@pickup/core/rules/rep';
import { anyId } from '../../db/one-plan';
import type { Tx } from '../../db/types';
import type { Locked } from './lock';

// The only two functions that change REP or XP. Each writes the event and the total together.

export interface RepEntry {
  userId: string;
  reason: RepEvent['reason'];
  delta: number;
  detail: RepDetail;
}

/** Records each change as it was really applied, which at the floor of 0 is less than was asked. */
export async function postRep(
  tx: Tx,
  locked: Locked,
  gameId: string,
  entries: readonly RepEntry[],
): Promise<void> {
  if (entries.length === 0) return;
  const events = entries.map(({ userId, reason, delta, detail }) => {
    const player = locked.get(userId);
    const applied = appliedChange(player.rep, delta);
    player.rep += applied;
    return { user_id: userId, reason, detail, delta: applied, rep_after: player.rep };
  });
  await tx.run(
    `WITH posted AS (
       INSERT INTO rep_events (user_id, game_id, reason, delta, rep_after, detail, created_at)
       SELECT user_id, $2, reason, delta, rep_after, detail, $3
       FROM json_populate_recordset(NULL::rep_events, $1::text::json) RETURNING user_id, delta)
     UPDATE users u SET rep = rep + (SELECT sum(delta) FROM posted WHERE user_id = u.id)
     WHERE id = ${anyId('$4')}`,
    [JSON.stringify(events), gameId, new Date(), entries.map(({ userId }) => userId)],
  );
}

export interface XpEntry {
  userId: string;
  reason: XpEvent['reason'];
  delta: number;
  note?: string;
}

export async function postXp(
  tx: Tx,
  gameId: string | null,
  entries: readonly XpEntry[],
): Promise<void> {
  if (entries.length === 0) return;
  const events = entries.map(({ userId, ...event }) => ({ user_id: userId, ...event }));
  await tx.run(
    `WITH posted AS (
       INSERT INTO xp_events (user_id, game_id, reason, delta, note, created_at)
       SELECT user_id, $2, reason, delta, note, $3
       FROM json_populate_recordset(NULL::xp_events, $1::text::json) RETURNING user_id, delta)
     UPDATE users u SET xp = xp + (SELECT sum(delta) FROM posted WHERE user_id = u.id)
     WHERE id = ${anyId('$4')}`,
    [JSON.stringify(events), gameId, new Date(), entries.map(({ userId }) => userId)],
  );
}
