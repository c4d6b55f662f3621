import type { Place } from '@pickup/core/api/places';
import { LRUCache } from 'lru-cache';
import type { Sql } from '../../../db/types';
import { oneEditFrom } from '../../../one-edit';
import { WELL_KNOWN_WEIGHT } from '../load';
import { PLACE, type PlaceRow, toPlace } from '../rows';

/** A place found under one of its names. */
export interface Named {
  place: Place;
  regionCode: string;
  weight: number;
}

type Row = PlaceRow & { weight: number; key: string };
const toNamed = (row: Row): Named => ({
  place: toPlace(row),
  regionCode: row.regionCode,
  weight: row.weight,
});

// The place list never changes, so an answer stays true for good.
const answers = new LRUCache<string, Named[]>({
  maxSize: 30_000,
  sizeCalculation: (found) => found.length + 1,
});

const withPlaces = (names: string): string =>
  `SELECT n.name AS key, n.weight, p.* FROM (${names}) n,
     LATERAL (SELECT ${PLACE} FROM places p WHERE p.id = n.place_id OFFSET 0) p`;

const NAMED_ANY = `SELECT * FROM place_names WHERE name = ANY((SELECT string_to_array($1, ' '))::text[])`;

/** The places called exactly each of `keys`, which are folded and have no spaces. */
export async function placesNamed(sql: Sql, keys: string[]): Promise<Map<string, Named[]>> {
  const found = new Map<string, Named[]>();
  const unknown: string[] = [];
  for (const key of new Set(keys)) {
    const known = answers.get(key);
    found.set(key, known ?? []);
    if (!known) unknown.push(key);
  }
  if (unknown.length === 0) return found;
  for (const row of await sql.rows<Row>(withPlaces(NAMED_ANY), [unknown.join(' ')])) {
    found.get(row.key)?.push(toNamed(row));
  }
  for (const key of unknown) answers.set(key, found.get(key));
  return found;
}

async function remembered(question: string, ask: () => Promise<Row[]>): Promise<Named[]> {
  const found = answers.get(question) ?? (await ask()).map(toNamed);
  answers.set(question, found);
  return found;
}

/** Names that start with $1. `{` is the character after `z`. */
const STARTING = `name >= (SELECT $1::text) AND name < (SELECT $1::text || '{')`;

/** The weightiest places with a name that starts with `key`. */
export function placesStarting(sql: Sql, key: string): Promise<Named[]> {
  return remembered(`${key}*`, () =>
    sql.rows<Row>(
      withPlaces(`
        SELECT place_id, max(weight) AS weight, min(name) AS name FROM (
          (SELECT place_id, weight, name FROM place_names
           WHERE ${STARTING} AND weight >= ${WELL_KNOWN_WEIGHT} ORDER BY weight DESC LIMIT 40)
          UNION ALL
          (SELECT place_id, weight, name FROM place_names WHERE ${STARTING} ORDER BY name LIMIT 100)
        ) n GROUP BY place_id ORDER BY 2 DESC, 1 LIMIT 20`),
      [key],
    ),
  );
}

const SHORTEST_TYPO = 4;
const SHORTEST_TWO_TYPOS = 7;
const LONGEST_TYPO = 30;

/** Places with a name one slip from `key`, or failing that well-known ones two slips from it. */
export async function placesSpelledLike(sql: Sql, key: string): Promise<Named[]> {
  if (key.length < SHORTEST_TYPO || key.length > LONGEST_TYPO) return [];
  return remembered(`${key}~`, async () => {
    const close = await sql.rows<Row>(withPlaces(`${NAMED_ANY} ORDER BY weight DESC LIMIT 30`), [
      oneEditFrom(key).join(' '),
    ]);
    if (close.length > 0 || key.length < SHORTEST_TWO_TYPOS) return close;
    return sql.rows<Row>(
      withPlaces(`
        SELECT * FROM place_names WHERE ${STARTING} AND weight >= ${WELL_KNOWN_WEIGHT}
          AND levenshtein_less_equal(name, $2, 2) <= 2 ORDER BY weight DESC LIMIT 10`),
      [key.slice(0, 2), key],
    );
  });
}
