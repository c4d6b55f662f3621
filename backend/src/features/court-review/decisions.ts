import type { Court } from '@pickup/core/api/courts';
import type { Tx } from '../../db/types';
import { notify, type PushPayload } from '../../realtime/push';
import { conflict, invalid, notFound } from '../../refusal';
import { readCourt } from '../courts/read';
import { correctCourt, type CourtDetails, mergeCourtInto, setCourtStatus } from '../courts/write';
import { crownApprovedCourt, mergeCrowns } from '../kings/court-changes';
import { refuseSlurs } from '../moderation/word-filter';
import { callOff } from '../runs/stages';
import { lockRun } from '../runs/stored';

/** Tables whose rows follow a court when it is merged. Challenges go with the crowns. */
const FOLLOWERS = ['games', 'results', 'runs', 'court_photos', 'posts'];

type Standing = Pick<Court, 'name' | 'status'>;

/** The strongest lock, which also holds off anyone adding a game, run or photo there. */
async function lockCourt(tx: Tx, courtId: string, field?: string): Promise<Standing> {
  const text = 'SELECT name, status FROM courts WHERE id = $1 FOR UPDATE';
  const court = await tx.maybeOne<Standing>(text, [courtId]);
  if (!court) throw notFound('court', field);
  return court;
}

function requireStatus(court: Standing, ...allowed: Court['status'][]): void {
  if (allowed.includes(court.status)) return;
  const outcome = court.status === 'active' ? 'approved' : 'merged or rejected';
  throw conflict('decided', `This court was already ${outcome}.`);
}

/** Takes the request out of the queue, and tells its requester. An imported court has neither. */
async function closeRequest(
  tx: Tx,
  staffId: string,
  courtId: string,
  notice: PushPayload,
  reason: string | null = null,
): Promise<void> {
  const request = await tx.maybeOne<{ userId: string | null }>(
    `UPDATE court_requests SET decided_at = $2, decided_by = $3, reason = $4
     WHERE court_id = $1 RETURNING user_id AS "userId"`,
    [courtId, new Date(), staffId, reason],
  );
  if (request?.userId) await notify(tx, request.userId, notice);
}

function moveRunPins(tx: Tx, courtId: string): Promise<number> {
  const text =
    'UPDATE runs SET point = (SELECT point FROM courts WHERE id = $1) WHERE court_id = $1';
  return tx.run(text, [courtId]);
}

export async function approve(tx: Tx, staffId: string, courtId: string): Promise<Court> {
  const court = await lockCourt(tx, courtId);
  requireStatus(court, 'pending');
  await setCourtStatus(tx, courtId, 'active');
  await crownApprovedCourt(tx, courtId);
  await closeRequest(tx, staffId, courtId, {
    kind: 'court_approved',
    text: `${court.name} was approved, and is on the map.`,
    link: `/court/${courtId}`,
  });
  return readCourt(tx, courtId);
}

export async function reject(
  tx: Tx,
  staffId: string,
  courtId: string,
  reason: string,
): Promise<Court> {
  refuseSlurs({ reason });
  const court = await lockCourt(tx, courtId);
  requireStatus(court, 'pending');
  await setCourtStatus(tx, courtId, 'rejected');
  const runs = await tx.rows<{ id: string }>(
    `SELECT id FROM runs WHERE court_id = $1 AND stage = 'open' ORDER BY id FOR NO KEY UPDATE`,
    [courtId],
  );
  for (const { id } of runs) {
    await callOff(tx, await lockRun(tx, id), 'A run was cancelled, as its court was not approved.');
  }
  const text = `${court.name} was not added: ${reason}`;
  const notice = { kind: 'court_rejected', text, link: '/court-requests' } as const;
  await closeRequest(tx, staffId, courtId, notice, reason);
  return readCourt(tx, courtId);
}

export async function merge(
  tx: Tx,
  staffId: string,
  courtId: string,
  intoId: string,
): Promise<Court> {
  if (courtId === intoId) throw invalid('intoId', 'A court cannot be merged into itself.');
  // Games before courts, as when a game is confirmed.
  await tx.run('SELECT FROM games WHERE court_id = $1 ORDER BY id FOR NO KEY UPDATE', [courtId]);
  const court = await lockCourt(tx, courtId);
  const target = await lockCourt(tx, intoId, 'intoId');
  requireStatus(court, 'pending', 'active');
  if (target.status !== 'active') {
    throw conflict('not_active', 'A court can only be merged into an approved one.', 'intoId');
  }
  for (const table of FOLLOWERS) {
    await tx.run(`UPDATE ${table} SET court_id = $2 WHERE court_id = $1`, [courtId, intoId]);
  }
  await moveRunPins(tx, intoId);
  await mergeCrowns(tx, courtId, intoId);
  await mergeCourtInto(tx, courtId, intoId);
  await closeRequest(tx, staffId, courtId, {
    kind: 'court_merged',
    text: `${court.name} is already listed as ${target.name}. Its games moved there.`,
    link: `/court/${intoId}`,
  });
  return readCourt(tx, intoId);
}

export async function correct(tx: Tx, courtId: string, details: CourtDetails): Promise<Court> {
  refuseSlurs({ name: details.name, address: details.address });
  requireStatus(await lockCourt(tx, courtId), 'pending', 'active');
  const court = await correctCourt(tx, courtId, details);
  await moveRunPins(tx, courtId);
  return court;
}
