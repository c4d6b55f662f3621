import type { Parsed } from '@pickup/core/api/endpoint';
import type { Page, PageQuery } from '@pickup/core/api/fields';
import type { getNearbyRuns, Run, RunSummary } from '@pickup/core/api/runs';
import { distanceM, NEAR_CITY_M, type Point } from '@pickup/core/rules/geo';
import { LATE_START_MS, runActions, type RunStage, statusOf } from '@pickup/core/rules/runs';
import { pageSize } from '../../db/one-plan';
import { oldestFirstStart, pageByTime } from '../../db/paging';
import type { Params, Sql } from '../../db/types';
import { notFound } from '../../refusal';
import { chordOf, passing } from '../courts/rows';
import { LIVE_COURT } from '../games/write';
import { blockedIdsSql, blockedSql } from '../players/privacy';
import { displayNameSql } from '../players/rows';
import { isoSql } from '../posts/view';

// In every statement here, $1 is the viewer. Their runs and blocks are read once, not for each row.
const MY_RUN_IDS = 'SELECT run_id FROM run_members WHERE user_id = $1';
const JOINED = `r.id IN (${MY_RUN_IDS})`;
const HOST_IN_SIGHT = `(r.host_id NOT IN (${blockedIdsSql('$1')})
  AND (SELECT true FROM users WHERE id = r.host_id AND NOT active) IS NULL)`;

// One positional value, since the driver's cost for each column would be most of a page's.
const SUMMARY = `json_build_array(r.id, r.court_id, c.name, c.lat, c.lng, r.host_id, ${isoSql('r.starts_at')},
  r.format, r.capacity, r.taken, r.stage, r.tournament, ${JOINED})`;

type SummaryRow = [
  id: string,
  courtId: string,
  courtName: string,
  lat: number,
  lng: number,
  hostId: string,
  startsAt: string,
  format: RunSummary['format'],
  capacity: number,
  taken: number,
  stage: RunStage,
  tournament: boolean,
  joined: boolean,
];

function toSummary(row: SummaryRow, from?: Point): RunSummary {
  // prettier-ignore
  const [id, courtId, courtName, lat, lng, hostId, startsAt, format, capacity, taken, stage, tournament, joined] = row;
  // prettier-ignore
  return {
    id, courtId, courtName, lat, lng, hostId, startsAt, format, capacity, taken, tournament, joined,
    status: statusOf({ hostId, stage, capacity, taken }),
    distanceM: from ? Math.round(distanceM(from, { lat, lng })) : null,
  };
}

interface DetailRow extends Pick<Run, 'startedAt' | 'closedAt' | 'guests' | 'members'> {
  summary: SummaryRow;
  stage: RunStage;
}

const DETAIL = `SELECT ${SUMMARY} AS summary, r.stage, r.started_at AS "startedAt", r.closed_at AS "closedAt", r.guests,
    (SELECT coalesce(json_agg(json_build_object('id', u.id, 'handle', u.handle, 'displayName', ${displayNameSql('u')},
        'photoUrl', u.photo_url, 'rep', u.rep, 'joinedAt', ${isoSql('m.joined_at')})
        ORDER BY u.id <> r.host_id, m.joined_at, u.id), '[]')
     FROM run_members m JOIN users u ON u.id = m.user_id
     WHERE m.run_id = r.id AND u.banned_at IS NULL AND NOT ${blockedSql('$1', 'u.id')}) AS members
  FROM runs r JOIN courts c ON c.id = r.court_id WHERE r.id = $2`;

function toRun({ summary, stage, ...details }: DetailRow, viewerId: string): Run {
  const run = { ...toSummary(summary), ...details };
  return { ...run, can: runActions({ ...run, stage }, viewerId, run.joined) };
}

/** A block with the host hides a run from all but those who already have a spot in it. */
export async function readRun(sql: Sql, viewerId: string, runId: string): Promise<Run> {
  const text = `${DETAIL} AND (${JOINED} OR ${HOST_IN_SIGHT})`;
  const row = await sql.maybeOne<DetailRow>(text, [viewerId, runId]);
  if (!row) throw notFound('run');
  return toRun(row, viewerId);
}

/** For the reply to a change, whose caller could see the run when they made it. */
export async function readChangedRun(sql: Sql, viewerId: string, runId: string): Promise<Run> {
  return toRun(await sql.one<DetailRow>(DETAIL, [viewerId, runId]), viewerId);
}

/** The runs past the cursor that are not over, soonest first. An index must answer `among`. */
function soonestSql(among: string): string {
  return `SELECT starts_at, id, point, court_id, host_id, capacity, taken, tournament, format, stage
    FROM runs WHERE due_at IS NOT NULL AND (starts_at, id) > ($2, $3) AND ${among} ORDER BY starts_at, id`;
}

interface Choice {
  /** Selects as `soonestSql` does. */
  soonest: string;
  /** A condition on `runs r` and `courts c`, tried on only as many runs as fill the page. */
  shown: string;
  /** $5 and up. */
  params: Params;
  /** Where distances are measured from. */
  from?: Point;
}

async function listRuns(
  sql: Sql,
  viewerId: string,
  { limit, cursor }: PageQuery,
  { soonest, shown, params, from }: Choice,
): Promise<Page<RunSummary>> {
  const after = oldestFirstStart(cursor);
  const { rows } = await sql.one<{ rows: SummaryRow[] }>(
    `SELECT array_to_json(ARRAY(
       SELECT run.summary FROM (${soonest} OFFSET 0) r,
       LATERAL (SELECT ${SUMMARY} AS summary FROM courts c WHERE c.id = r.court_id AND ${shown} OFFSET 0) run
       ORDER BY r.starts_at, r.id LIMIT ${pageSize('$4')})) AS rows`,
    [viewerId, ...after, limit + 1, ...params],
  );
  return pageByTime(
    rows.map((row) => toSummary(row, from)),
    limit,
    (run) => run.startsAt,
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
  const soonest = soonestSql(`court_id = ${LIVE_COURT('$6')}`);
  return listRuns(sql, viewerId, page, {
    soonest,
    shown: LISTED,
    params: [listedSince(), courtId],
  });
}

export function listMyRuns(sql: Sql, userId: string, page: PageQuery): Promise<Page<RunSummary>> {
  const soonest = soonestSql(`id = ANY (ARRAY(${MY_RUN_IDS}))`);
  return listRuns(sql, userId, page, { soonest, shown: 'true', params: [] });
}

// The database merges the eight cells as it goes, so a denser city costs a page no more.
const EACH_CELL = [1, 2, 3, 4, 5, 6, 7, 8].map(
  (n) => `(${soonestSql(`cell_of(point) = (SELECT cells[${n}] FROM around)`)})`,
);
const NEARBY = `WITH around AS MATERIALIZED (SELECT cells_around(on_globe($6, $7)) AS cells)
  SELECT * FROM (${EACH_CELL.join(' UNION ALL ')} ORDER BY starts_at, id OFFSET 0) merged
  WHERE point <-> (SELECT on_globe($6, $7)) <= $8 ORDER BY starts_at, id`;

export function listNearbyRuns(
  sql: Sql,
  viewerId: string,
  { near, ...query }: Parsed<typeof getNearbyRuns>['query'],
): Promise<Page<RunSummary>> {
  return listRuns(sql, viewerId, query, {
    soonest: NEARBY,
    shown: `${LISTED} AND ${passing(query)}`,
    params: [listedSince(), near.lat, near.lng, chordOf(NEAR_CITY_M)],
    from: near,
  });
}
