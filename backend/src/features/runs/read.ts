import type { Parsed } from '@pickup/core/api/endpoint';
import type { Page, PageQuery } from '@pickup/core/api/fields';
import type { getNearbyRuns, Run, RunSummary } from '@pickup/core/api/runs';
import { distanceM, NEAR_CITY_M } from '@pickup/core/rules/geo';
import { LATE_START_MS, runActions, type RunStage, statusOf } from '@pickup/core/rules/runs';
import { pageSize } from '../../db/one-plan';
import { oldestFirstStart, toPage } from '../../db/paging';
import type { Params, Sql } from '../../db/types';
import { notFound } from '../../refusal';
import { chordOf, passing } from '../courts/rows';
import { LIVE_COURT } from '../games/write';
import { blockedSql } from '../players/privacy';
import { displayNameSql } from '../players/rows';

type Stored<T> = Omit<T, 'status' | 'can' | 'distanceM'> & { stage: RunStage };

// In every statement here, $1 is the viewer.
const JOINED = 'EXISTS (SELECT FROM run_members m WHERE m.run_id = r.id AND m.user_id = $1)';
const SUMMARY = `r.id, r.court_id AS "courtId", c.name AS "courtName", c.lat, c.lng, r.host_id AS "hostId",
  r.starts_at AS "startsAt", r.format, r.capacity, r.taken, r.stage, r.tournament, ${JOINED} AS joined`;
const HOST_IN_SIGHT = `((SELECT active FROM users WHERE id = r.host_id) AND NOT ${blockedSql('$1', 'r.host_id')})`;

const DETAIL = `SELECT ${SUMMARY}, r.started_at AS "startedAt", r.closed_at AS "closedAt", r.guests,
    (SELECT coalesce(json_agg(json_build_object('id', u.id, 'handle', u.handle, 'displayName', ${displayNameSql('u')},
        'photoUrl', u.photo_url, 'rep', u.rep, 'joinedAt', to_char(m.joined_at, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'))
        ORDER BY u.id <> r.host_id, m.joined_at, u.id), '[]')
     FROM run_members m JOIN users u ON u.id = m.user_id
     WHERE m.run_id = r.id AND u.banned_at IS NULL AND NOT ${blockedSql('$1', 'u.id')}) AS members
  FROM runs r JOIN courts c ON c.id = r.court_id WHERE r.id = $2`;

function toRun(row: Stored<Run>, viewerId: string): Run {
  const { stage: _stage, ...run } = row;
  const can = runActions(row, viewerId, row.joined);
  return { ...run, status: statusOf(row), distanceM: null, can };
}

/** A block with the host hides a run from all but those who already have a spot in it. */
export async function readRun(sql: Sql, viewerId: string, runId: string): Promise<Run> {
  const text = `${DETAIL} AND (${JOINED} OR ${HOST_IN_SIGHT})`;
  const row = await sql.maybeOne<Stored<Run>>(text, [viewerId, runId]);
  if (!row) throw notFound('run');
  return toRun(row, viewerId);
}

/** For the reply to a change, whose caller could see the run when they made it. */
export async function readChangedRun(sql: Sql, viewerId: string, runId: string): Promise<Run> {
  return toRun(await sql.one<Stored<Run>>(DETAIL, [viewerId, runId]), viewerId);
}

interface Choice {
  /** A condition on `runs` that an index answers. */
  among: string;
  /** A condition on `runs r` and `courts c`, tried on only as many runs as fill the page. */
  shown: string;
  /** $5 and up. */
  params: Params;
}

async function listRuns(
  sql: Sql,
  viewerId: string,
  { limit, cursor }: PageQuery,
  { among, shown, params }: Choice,
): Promise<Page<RunSummary>> {
  const after = oldestFirstStart(cursor);
  const rows = await sql.rows<Stored<RunSummary>>(
    `SELECT run.* FROM (
       SELECT starts_at, id FROM runs WHERE due_at IS NOT NULL AND (starts_at, id) > ($2, $3) AND ${among}
       ORDER BY starts_at, id OFFSET 0) soonest,
     LATERAL (SELECT ${SUMMARY} FROM runs r JOIN courts c ON c.id = r.court_id
       WHERE r.id = soonest.id AND ${shown} OFFSET 0) run
     ORDER BY soonest.starts_at, soonest.id LIMIT ${pageSize('$4')}`,
    [viewerId, ...after, limit + 1, ...params],
  );
  return toPage(
    rows,
    limit,
    (row) => [row.startsAt, row.id],
    ({ stage, ...run }) => ({ ...run, status: statusOf({ ...run, stage }), distanceM: null }),
  );
}

const LISTED = `(r.stage = 'live' OR r.starts_at > $5) AND ${HOST_IN_SIGHT}`;
const listedSince = (): Date => new Date(Date.now() - LATE_START_MS);

export function listCourtRuns(
  sql: Sql,
  viewerId: string,
  courtId: string,
  page: PageQuery,
): Promise<Page<RunSummary>> {
  const among = `court_id = ${LIVE_COURT('$6')}`;
  return listRuns(sql, viewerId, page, { among, shown: LISTED, params: [listedSince(), courtId] });
}

export function listMyRuns(sql: Sql, userId: string, page: PageQuery): Promise<Page<RunSummary>> {
  const among = 'id = ANY (ARRAY(SELECT run_id FROM run_members WHERE user_id = $1))';
  return listRuns(sql, userId, page, { among, shown: 'true', params: [] });
}

export async function listNearbyRuns(
  sql: Sql,
  viewerId: string,
  { near, ...query }: Parsed<typeof getNearbyRuns>['query'],
): Promise<Page<RunSummary>> {
  const { items, next } = await listRuns(sql, viewerId, query, {
    among: `point <@ (SELECT cube_enlarge(on_globe($6, $7), $8, 3)) AND point <-> (SELECT on_globe($6, $7)) <= $8`,
    shown: `${LISTED} AND ${passing(query)}`,
    params: [listedSince(), near.lat, near.lng, chordOf(NEAR_CITY_M)],
  });
  const measured = items.map((run) => ({ ...run, distanceM: Math.round(distanceM(near, run)) }));
  return { items: measured, next };
}
