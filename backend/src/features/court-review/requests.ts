import {
  type CourtRequest,
  type getCourtReview,
  type getReviewQueue,
  MAX_WAITING_REQUESTS,
  type requestCourt,
} from '@pickup/core/api/court-review';
import type { Court } from '@pickup/core/api/courts';
import type { Parsed, Reply } from '@pickup/core/api/endpoint';
import type { Page, PageQuery } from '@pickup/core/api/fields';
import { SAME_SITE_M } from '@pickup/core/rules/geo';
import { lockName } from '../../db/locks';
import { newestFirstStart, oldestFirstStart, pageByTime } from '../../db/paging';
import type { Sql, Tx } from '../../db/types';
import { Refusal, tooMany } from '../../refusal';
import { courtsAtSite, courtsWithin, readCourt } from '../courts/read';
import { addPendingCourt } from '../courts/write';
import { refuseSlurs } from '../moderation/word-filter';
import { playerRefSql } from '../players/rows';

const NEARBY_M = 1000;
const NEARBY_SHOWN = 8;

export async function submitRequest(
  tx: Tx,
  userId: string,
  { force, ...details }: Parsed<typeof requestCourt>['body'],
): Promise<Court> {
  refuseSlurs({ name: details.name, address: details.address });
  // One at a time, so that two players asking for one court see each other's request.
  await lockName(tx, 'court-requests');
  const duplicates = force ? [] : await courtsAtSite(tx, details);
  if (duplicates.length > 0) {
    const message = `There is already a court within ${SAME_SITE_M} m of that pin.`;
    throw new Refusal(409, { code: 'duplicate', message }, { duplicates });
  }
  const { waiting } = await tx.one<{ waiting: number }>(
    'SELECT count(*) AS waiting FROM court_requests WHERE user_id = $1 AND decided_at IS NULL',
    [userId],
  );
  if (waiting >= MAX_WAITING_REQUESTS) {
    throw tooMany(`You have ${waiting} requests waiting. Add more once some are reviewed.`);
  }
  const court = await addPendingCourt(tx, userId, details);
  await tx.run('INSERT INTO court_requests (court_id, user_id, created_at) VALUES ($1, $2, $3)', [
    court.id,
    userId,
    new Date(),
  ]);
  return court;
}

function pageOfRequests<R extends { id: string; createdAt: string }>(
  rows: R[],
  limit: number,
): Page<R> {
  return pageByTime(rows, limit, (row) => row.createdAt);
}

export async function listMyRequests(
  sql: Sql,
  userId: string,
  { limit, cursor }: PageQuery,
): Promise<Page<CourtRequest>> {
  const before = newestFirstStart(cursor);
  const rows = await sql.rows<CourtRequest>(
    `SELECT c.id, coalesce(c.merged_into, c.id) AS "courtId", c.name, q.reason, q.created_at AS "createdAt",
       CASE WHEN c.merged_into IS NOT NULL THEN 'merged' WHEN c.status = 'active' THEN 'approved'
         ELSE c.status END AS status
     FROM court_requests q JOIN courts c ON c.id = q.court_id
     WHERE q.user_id = $1 AND (q.created_at, q.court_id) < ($2, $3)
     ORDER BY q.created_at DESC, q.court_id DESC LIMIT $4`,
    [userId, ...before, limit + 1],
  );
  return pageOfRequests(rows, limit);
}

type Queue = Reply<typeof getReviewQueue>;

export async function listQueue(sql: Sql, { limit, cursor }: PageQuery): Promise<Queue> {
  const after = oldestFirstStart(cursor);
  const rows = await sql.rows<Queue['items'][number]>(
    `SELECT c.id, c.name, c.city, q.created_at AS "createdAt",
       (SELECT ${playerRefSql('u')} FROM users u WHERE u.id = q.user_id) AS requester
     FROM court_requests q JOIN courts c ON c.id = q.court_id
     WHERE q.decided_at IS NULL AND (q.created_at, q.court_id) > ($1, $2)
     ORDER BY q.created_at, q.court_id LIMIT $3`,
    [...after, limit + 1],
  );
  return pageOfRequests(rows, limit);
}

export async function readReview(sql: Sql, courtId: string): Promise<Reply<typeof getCourtReview>> {
  const court = await readCourt(sql, courtId);
  const { games } = await sql.one<{ games: number }>(
    `SELECT count(*) AS games FROM games WHERE court_id = $1 AND status <> 'void'`,
    [court.id],
  );
  const around = await courtsWithin(sql, court, NEARBY_M);
  const nearby = around.filter((other) => other.id !== court.id).slice(0, NEARBY_SHOWN);
  return { court, games, nearby };
}
