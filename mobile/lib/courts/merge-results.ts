import type { Court } from '@pickup/core/api/courts';
import type { Place } from '@pickup/core/api/places';
import { distanceM, type Point } from '@pickup/core/rules/geo';

export type Result =
  | { key: string; kind: 'court'; court: Court }
  | { key: string; kind: 'city'; city: Place }
  | { key: string; kind: 'map'; point: Point };

/** A geocoder puts a park at its gate or its middle, and a city at one of several centres. */
const SAME_COURT_M = 150;
const SAME_CITY_M = 3000;
const CITIES_SHOWN = 3;
/** Slower sources go below these, so that the best rows never move under a thumb. */
const LEADING_COURTS = 4;

interface Sources {
  courts: readonly Court[];
  /** The city that the server took the text to name. */
  named: Place | null | undefined;
  /** Whether the text is that city and nothing more. */
  isCity: boolean;
  cities: readonly Place[];
  /** From the phone's own map search. */
  point: Point | undefined;
}

export function mergeResults({ courts, named, isCity, cities, point }: Sources): Result[] {
  const others = cities
    .filter(({ id }) => id !== named?.id)
    .slice(0, CITIES_SHOWN - (named ? 1 : 0));
  const asCity = (city: Place): Result => ({ key: `city ${city.id}`, kind: 'city', city });
  const rows = courts.map((court): Result => ({ key: court.id, kind: 'court', court }));
  const isNew =
    point &&
    courts.every((court) => distanceM(court, point) > SAME_COURT_M) &&
    cities.slice(0, CITIES_SHOWN).every((city) => distanceM(city, point) > SAME_CITY_M);
  return [
    ...(named && isCity ? [asCity(named)] : []),
    ...rows.slice(0, LEADING_COURTS),
    ...(isNew ? [{ key: 'map', kind: 'map', point } as const] : []),
    ...(named && !isCity ? [asCity(named)] : []),
    ...others.map(asCity),
    ...rows.slice(LEADING_COURTS),
  ];
}
