import type { Cluster, CourtFilters, Pin } from '@pickup/core/api/courts';
import { type Bounds, centreOf, distanceM, widthInDegrees } from '@pickup/core/rules/geo';
import type { Sql } from '../../db/types';
import { chordOf, passing } from './rows';

/** `court_cells` holds the even levels up to this one. Closer views group the courts themselves. */
const LAST_STORED_LEVEL = 14;
const LAST_LEVEL = 24;
/** A view is at most this many cells across and down, which leaves a thumb's width for each. */
const [MOST_ACROSS, MOST_DOWN] = [8, 12];

interface Cell extends Pick<Pin, 'lat' | 'lng'> {
  x: number;
  y: number;
  count: number;
  pin: Pin | null;
}

interface Grid {
  level: number;
  /** The side of a cell, in degrees. */
  side: number;
  columns: number[];
  firstRow: number;
  lastRow: number;
}

function gridOver(view: Bounds): Grid {
  const width = widthInDegrees(view);
  const leastSide = Math.max(width / MOST_ACROSS, (view.north - view.south) / MOST_DOWN);
  const level = Math.min(LAST_LEVEL, Math.floor(Math.log2(360 / leastSide)));
  const side = 360 / 2 ** level;
  const first = Math.floor((view.west + 180) / side);
  const count = Math.min(2 ** level, Math.floor((view.west + width + 180) / side) - first + 1);
  return {
    level,
    side,
    columns: Array.from({ length: count }, (_, step) => (first + step) % 2 ** level),
    firstRow: Math.floor((view.south + 90) / side),
    lastRow: Math.floor((view.north + 90) / side),
  };
}

const withPins = (cells: string): string => `
  SELECT x, y, count, lat, lng, CASE WHEN count = 1 THEN (
    SELECT json_build_object('id', c.id, 'name', c.name, 'lat', c.lat, 'lng', c.lng, 'surface', c.surface)
    FROM courts c WHERE c.serial = cell.serial::int) END AS pin
  FROM (${cells}) cell`;

function storedCells(sql: Sql, grid: Grid, filters: CourtFilters): Promise<Cell[]> {
  // An odd level is made from the next one, four cells to one.
  const split = grid.level % 2 === 0 ? 1 : 2;
  const columns = grid.columns.flatMap((x) => (split === 1 ? [x] : [2 * x, 2 * x + 1]));
  return sql.rows<Cell>(
    withPins(`
      SELECT c.x / $5 AS x, c.y / $5 AS y, sum(c.courts) AS count, sum(c.serial_sum) AS serial,
        round(sum(c.lat_sum::float8) / sum(c.courts)) / 1e6 AS lat,
        round(sum(c.lng_sum::float8) / sum(c.courts)) / 1e6 AS lng
      FROM unnest((SELECT $2::int[])) wanted, LATERAL (
        SELECT * FROM court_cells c
        WHERE c.level = (SELECT $1::int) AND c.x = wanted AND c.y BETWEEN (SELECT $3::int) AND (SELECT $4::int)
          AND c.courts > 0 AND ${passing(filters)} OFFSET 0
      ) c GROUP BY 1, 2`),
    [grid.level + split - 1, columns, grid.firstRow * split, (grid.lastRow + 1) * split - 1, split],
  );
}

function liveCells(sql: Sql, grid: Grid, view: Bounds & CourtFilters): Promise<Cell[]> {
  const centre = centreOf(view);
  const corners = [view.south - grid.side, view.north + grid.side].map((lat) => ({
    lat,
    lng: view.west - grid.side,
  }));
  const reach = chordOf(Math.max(...corners.map((corner) => distanceM(centre, corner))));
  return sql.rows<Cell>(
    withPins(`
      SELECT x, y, count(*), min(serial) AS serial, avg(lat) AS lat, avg(lng) AS lng FROM (
        SELECT c.serial, c.lat, c.lng, floor((c.lat + 90) / $4)::int AS y,
          least(floor((c.lng + 180) / $4), 360 / $4 - 1)::int AS x
        FROM courts c
        WHERE c.point <@ (SELECT cube_enlarge(on_globe($1, $2), $3, 3))
          AND c.status = 'active' AND ${passing(view)} OFFSET 0
      ) c WHERE x = ANY((SELECT $5::int[])::int[]) AND y BETWEEN $6 AND $7 GROUP BY x, y`),
    [centre.lat, centre.lng, reach, grid.side, grid.columns, grid.firstRow, grid.lastRow],
  );
}

/** Every active court in the cells that a view touches, counted once. */
export async function clusterCourts(
  sql: Sql,
  view: Bounds & CourtFilters,
): Promise<{ clusters: Cluster[]; pins: Pin[] }> {
  const grid = gridOver(view);
  const cells = await (grid.level <= LAST_STORED_LEVEL
    ? storedCells(sql, grid, view)
    : liveCells(sql, grid, view));
  const clusters: Cluster[] = [];
  const pins: Pin[] = [];
  for (const { x, y, lat, lng, count, pin } of cells) {
    if (pin) pins.push(pin);
    else clusters.push({ key: `${grid.level}/${x}/${y}`, lat, lng, count, span: grid.side });
  }
  return { clusters, pins };
}
