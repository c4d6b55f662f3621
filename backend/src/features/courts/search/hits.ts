import type { CourtFilters } from '@pickup/core/api/courts';
import { MAX_PAGE } from '@pickup/core/api/fields';
import { EARTH_RADIUS_M, NEAR_CITY_M, type Point } from '@pickup/core/rules/geo';
import { pageSize } from '../../../db/one-plan';
import type { Sql } from '../../../db/types';
import { chordOf, passing } from '../rows';
import { nameKey } from '../words';
import type { Term } from './terms';
import { indexKeys, matching, MOST_READ } from './tsquery';

/** A court that a search found. The lowest cost leads. */
export interface Hit {
  serial: number;
  cost: number;
  /** Its name is what was typed. */
  exact: boolean;
  /** Within a city's reach of the point searched from. */
  local: boolean;
}

export interface Scope extends CourtFilters {
  from?: Point;
  /** Keeps to courts within a city's reach of `from`. */
  localOnly?: boolean;
}

export const MOST_HITS = MAX_PAGE;

/** The cost of distance: 0 on the spot, 1.8 at 50 km and 6.9 on another continent. */
const HALVING_M = 10_000;
export const remoteness = (metres: number): number => Math.log1p(metres / HALVING_M);
const UNKNOWN_REMOTENESS = 3;

/** The other costs, on the same scale. */
const COST = { exactName: -1, extraWord: 0.6, notInName: 3, inexactWord: 0.7 };

/** Up to this many courts are read by their rarest word. With more, the nearest are tried first. */
const RARE = 1200;
const NEAREST_TRIED = 600;
const SAMPLED = 300;
const MOST_NAMESAKES = 100;
const ENOUGH = 25;

const FROM = '(SELECT CASE WHEN $1::float8 IS NOT NULL THEN on_globe($1, $2) END)';
const CITY_CHORD = chordOf(NEAR_CITY_M);
const EVERY_TERM = '(SELECT $3::tsquery)';
const CANDIDATE = 'c.serial, c.point, c.name_key, c.words';

function rank(candidates: string, listed: string): string {
  return `
    WITH ${candidates},
    namesakes AS MATERIALIZED (SELECT ${CANDIDATE} FROM courts c WHERE c.name_key = (SELECT $6::text) AND ${listed}),
    scored AS (
      SELECT DISTINCT ON (serial) serial, name_key = $6 AS exact, point <-> ${FROM} AS chord,
        CASE WHEN name_key = $6 THEN ${COST.exactName} ELSE
          CASE WHEN words @@ (SELECT $4::tsquery)
            THEN ${COST.extraWord}::float8 * least(4, abs(cardinality(string_to_array(name_key, ' ')) - $7))
            ELSE ${COST.notInName} END
          + CASE WHEN words @@ (SELECT $5::tsquery) THEN 0 ELSE ${COST.inexactWord} END
        END AS misfit
      FROM (SELECT * FROM found UNION ALL (SELECT * FROM namesakes LIMIT ${MOST_NAMESAKES})) c
    ),
    hits AS (
      SELECT serial, exact, coalesce(chord <= ${CITY_CHORD}, false) AS local,
        misfit + coalesce(ln(1 + chord * ${EARTH_RADIUS_M / HALVING_M}), ${UNKNOWN_REMOTENESS}) AS cost
      FROM scored WHERE NOT $8 OR chord <= ${CITY_CHORD}
    )
    (SELECT * FROM hits ORDER BY cost, serial LIMIT ${MOST_HITS})
    UNION ALL (SELECT * FROM hits WHERE exact ORDER BY cost, serial LIMIT 1)`;
}

// The materialised steps fix each plan: with a bare LIMIT the planner would gamble on a table scan.
const byWords = (listed: string): string => `
  holding AS MATERIALIZED (SELECT ${CANDIDATE} FROM courts c WHERE c.words @@ (SELECT $9::tsquery) AND ${listed}),
  found AS (
    SELECT * FROM (SELECT * FROM holding LIMIT ${pageSize('$10')}) courts WHERE words @@ ${EVERY_TERM}
    ORDER BY point <-> ${FROM}, length(name_key), serial LIMIT ${MOST_HITS}
  )`;

const byNearness = (listed: string): string => `
  found AS (
    SELECT * FROM (
      SELECT ${CANDIDATE} FROM courts c WHERE ${listed} ORDER BY c.point <-> ${FROM} LIMIT ${NEAREST_TRIED}
    ) nearest WHERE words @@ ${EVERY_TERM} LIMIT ${2 * ENOUGH}
  )`;

/** The courts that hold every term, and those whose whole name is the terms. */
export async function courtsMatching(sql: Sql, terms: Term[], scope: Scope): Promise<Hit[]> {
  const [rarest] = terms.toSorted((a, b) => a.courts - b.courts);
  if (!rarest || rarest.courts === 0) return [];
  const listed = `c.status <> 'rejected' AND ${passing(scope)}`;
  const typed = terms.map((term) => term.typed);
  const params = [
    scope.from?.lat,
    scope.from?.lng,
    matching(terms),
    matching(terms, 'A'),
    typed.join(' & '),
    nameKey(typed.join(' ')),
    new Set(typed).size,
    scope.localOnly ?? false,
  ].map((value) => value ?? null);
  const nearest =
    scope.from && rarest.courts > RARE
      ? await sql.rows<Hit>(rank(byNearness(listed), listed), params)
      : [];
  if (nearest.length >= ENOUGH) return nearest;
  // One word that too many courts hold can only be sampled, and a small sample serves as well.
  const read = terms.length === 1 && rarest.courts > MOST_READ ? SAMPLED : MOST_READ;
  const text = rank(byWords(listed), listed);
  return [...nearest, ...(await sql.rows<Hit>(text, [...params, indexKeys(terms), read]))];
}

/** The courts around a city's centre, nearest first, at `cost` and a little more further out. */
export function courtsAround(
  sql: Sql,
  centre: Point,
  cost: number,
  filters: CourtFilters,
): Promise<Hit[]> {
  return sql.rows<Hit>(
    `SELECT serial, $3 + chord * ${0.5 / CITY_CHORD} AS cost, false AS exact, false AS local FROM (
       SELECT c.serial, c.point <-> ${FROM} AS chord FROM courts c
       WHERE c.status <> 'rejected' AND ${passing(filters)} ORDER BY chord LIMIT ${MOST_HITS}
     ) nearest WHERE chord <= ${CITY_CHORD}`,
    [centre.lat, centre.lng, cost],
  );
}
