import { type Bounds, type Point, widthInDegrees } from '@pickup/core/rules/geo';

const TILES_PER_DEGREE = 2;
const COLUMNS = 360 * TILES_PER_DEGREE;

const columnOf = (lng: number): number => Math.floor((lng + 180) * TILES_PER_DEGREE);
const rowOf = (lat: number): number => Math.floor((lat + 90) * TILES_PER_DEGREE);

/** The half-degree square that holds a position. Places are indexed by it. */
export function tileOf({ lat, lng }: Point): number {
  return rowOf(lat) * COLUMNS + (columnOf(lng) % COLUMNS);
}

function block(firstRow: number, rows: number, firstColumn: number, columns: number): number[] {
  const tiles = [];
  for (let row = firstRow; row < firstRow + rows; row++) {
    for (let column = firstColumn; column < firstColumn + columns; column++) {
      tiles.push(row * COLUMNS + ((column + COLUMNS) % COLUMNS));
    }
  }
  return tiles;
}

/** A position's tile and `rings` of tiles on every side. */
export function tilesAround({ lat, lng }: Point, rings: number): number[] {
  return block(rowOf(lat) - rings, 2 * rings + 1, columnOf(lng) - rings, 2 * rings + 1);
}

/** The tiles under a view, or undefined when there are more than `most`. */
export function tilesUnder(view: Bounds, most: number): number[] | undefined {
  const rows = rowOf(view.north) - rowOf(view.south) + 1;
  const columns = columnOf(view.west + widthInDegrees(view)) - columnOf(view.west) + 1;
  if (rows * columns > most) return undefined;
  return block(rowOf(view.south), rows, columnOf(view.west), columns);
}
