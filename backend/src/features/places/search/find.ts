import type { Page, PageQuery } from '@pickup/core/api/fields';
import type { Place } from '@pickup/core/api/places';
import { type Bounds, type Point } from '@pickup/core/rules/geo';
import type { Sql } from '../../../db/types';
import { foldText } from '../../../fold-text';
import { pageOfRanking } from '../../../ranking-page';
import { WELL_KNOWN_POPULATION } from '../load';
import { PLACE, type PlaceRow, toPlace } from '../rows';
import { tilesUnder } from '../tiles';
import { TownFinder } from '../town-finder';
import { exactMatches, misspeltMatches, ranked, unfinishedMatches } from './match';

/** No misspelling scores this much for a place of under a million, so none is looked for. */
const CONVINCING = 300;

export async function findPlaces(sql: Sql, query: PageQuery & { q: string }): Promise<Page<Place>> {
  const words = foldText(query.q).split(' ').filter(Boolean);
  if (words.length === 0) return pageOfRanking([], query);
  const [exact, unfinished] = await Promise.all([
    exactMatches(sql, [words]),
    unfinishedMatches(sql, words),
  ]);
  const matches = [...exact.flat(), ...unfinished];
  if (!matches.some(({ score }) => score >= CONVINCING)) {
    matches.push(...(await misspeltMatches(sql, words, 2)));
  }
  return pageOfRanking(
    ranked(matches).map(({ place }) => place),
    query,
  );
}

const MOST_TILES = 40;
const IN_VIEW = `p.lat BETWEEN $1 AND $3
  AND CASE WHEN $2::float8 <= $4::float8 THEN p.lng BETWEEN $2 AND $4 ELSE p.lng >= $2 OR p.lng <= $4 END`;

export async function placesInView(sql: Sql, view: Bounds, limit: number): Promise<Place[]> {
  const edges = [view.south, view.west, view.north, view.east];
  const tiles = tilesUnder(view, MOST_TILES);
  const rows = await (tiles
    ? sql.rows<PlaceRow>(
        `WITH p AS MATERIALIZED (SELECT * FROM places p WHERE p.tile = ANY($6::int[]) AND ${IN_VIEW})
         SELECT ${PLACE} FROM p ORDER BY p.population DESC, p.id LIMIT $5`,
        [...edges, limit, tiles],
      )
    : sql.rows<PlaceRow>(
        `SELECT ${PLACE} FROM places p WHERE p.population >= ${WELL_KNOWN_POPULATION} AND ${IN_VIEW}
         ORDER BY p.population DESC LIMIT $5`,
        [...edges, limit],
      ));
  return rows.map(toPlace);
}

export async function placeAt(sql: Sql, point: Point): Promise<Place | null> {
  const [town] = await new TownFinder().townsOf(sql, [point]);
  return town ? toPlace(town) : null;
}
