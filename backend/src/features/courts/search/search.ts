import type { Court, CourtFilters } from '@pickup/core/api/courts';
import type { Page, PageQuery } from '@pickup/core/api/fields';
import type { Place } from '@pickup/core/api/places';
import type { Point } from '@pickup/core/rules/geo';
import type { Sql } from '../../../db/types';
import { pageOfRanking } from '../../../ranking-page';
import { COURT, measureFrom } from '../rows';
import { withoutFiller, wordsOf } from '../words';
import { citiesGuessed, citiesNamed, type CityReading } from './cities';
import { courtsAround, courtsMatching, type Hit, MOST_HITS } from './hits';
import { guessAt, isNearlyFiller, readTerms, type Term } from './terms';

type Query = PageQuery & CourtFilters & { q: string; near?: Point };

const MOST_WORDS = 16;
/** From this score a city is tried even when the same words also match courts. */
const LIKELY_CITY = 380;
const CITIES_TRIED = 2;
/** The best namesake or nearby match is never ranked below this, whatever crowds it out. */
const GUARANTEED_RANK = 3;

/** On the scale of a Hit: about 1 for a metropolis or a town close by, up to 4 for a far village. */
function costOf({ score }: CityReading): number {
  return Math.min(4, Math.max(0.8, (560 - score) / 100));
}

const TOWN_POPULATION = 100_000;

/** "Central Park" is also an old name of Bethpage, which nobody who types it means. */
function isByChance({ place }: CityReading, words: string[]): boolean {
  return place.population < TOWN_POPULATION && wordsOf(place.name).join(' ') !== words.join(' ');
}

const isUnknown = (term: Term): boolean => term.courts === 0;

/** Gathers hits from one reading of the text after another, taking more liberties as it goes. */
class Search {
  readonly hits: Hit[] = [];
  place: Place | null = null;

  constructor(
    private readonly sql: Sql,
    private readonly query: Query,
  ) {}

  async run(words: string[]): Promise<void> {
    const { sql, query, hits } = this;
    const [typed, cities] = await Promise.all([
      readTerms(sql, withoutFiller(words)),
      citiesNamed(sql, words, query.near),
    ]);
    const city = cities.find(({ rest }) => rest.length === 0);
    if (city && city.score >= LIKELY_CITY) {
      await this.around(city);
      return this.named(typed);
    }

    // A word that no court has is taken for a slip.
    const terms = await guessAt(sql, typed, isUnknown);
    await this.named(terms);
    if (city && (hits.length === 0 || !isByChance(city, words))) await this.around(city);
    if (hits.some((hit) => hit.exact)) return;
    await this.inCities(
      terms,
      cities.filter(({ score }) => hits.length === 0 || score >= LIKELY_CITY),
    );
    if (this.place || hits.some((hit) => hit.local || !query.near)) return;

    const loose = await this.loosely(typed, terms, cities);
    if (hits.some((hit) => hit.local || words.length > 1)) return;
    await this.inCities(loose, cities);
    if (this.place) return;
    const unknown = loose.filter(isUnknown).map(({ word }) => word);
    const guessed = await citiesGuessed(sql, words, unknown, query.near);
    const guessedCity = guessed.find(({ rest }) => rest.length === 0);
    await (guessedCity ? this.around(guessedCity) : this.inCities(loose, guessed));
  }

  /** Nothing fitted, so a slip may have spelled another court's word, or be in one that needs none. */
  private async loosely(typed: Term[], tried: Term[], cities: CityReading[]): Promise<Term[]> {
    const isCityWord = ({ word }: Term): boolean => cities.some(({ rest }) => !rest.includes(word));
    if (tried.some((term) => isUnknown(term) && !isNearlyFiller(term) && !isCityWord(term)))
      return tried;
    const known = new Set(typed.filter((term) => !isUnknown(term)).map(({ word }) => word));
    const loose = await guessAt(this.sql, tried, ({ word }) => known.has(word));
    if (loose.some((term, index) => term.courts !== tried[index]?.courts)) await this.named(loose);
    const needed = loose.filter((term) => !isNearlyFiller(term));
    if (this.hits.length === 0 && needed.length < loose.length) await this.named(needed);
    return loose;
  }

  private async named(terms: Term[]): Promise<void> {
    const { near: from, surface } = this.query;
    this.hits.push(...(await courtsMatching(this.sql, terms, { from, surface })));
  }

  private async around(city: CityReading): Promise<void> {
    this.place = city.place;
    this.hits.push(...(await courtsAround(this.sql, city.place, costOf(city), this.query)));
  }

  /** Takes the first reading in which the rest of the words match a court around the city. */
  private async inCities(terms: Term[], cities: CityReading[]): Promise<void> {
    for (const city of cities.filter(({ rest }) => rest.length > 0).slice(0, CITIES_TRIED)) {
      const rest = terms.filter((term) => city.rest.includes(term.word));
      const scope = { from: city.place, localOnly: true, surface: this.query.surface };
      const hits = await courtsMatching(this.sql, rest, scope);
      if (hits.length === 0) continue;
      this.place ??= city.place;
      const extra = costOf(city) - 1;
      this.hits.push(
        ...hits.map((hit) => ({ ...hit, cost: hit.cost + extra, exact: false, local: false })),
      );
      return;
    }
  }
}

/** Each court once, best first. */
function ranking(hits: Hit[]): number[] {
  const sorted = hits.toSorted((a, b) => a.cost - b.cost || a.serial - b.serial);
  const serials = sorted.map((hit) => hit.serial);
  const guaranteed = sorted.find((hit) => hit.exact) ?? sorted.find((hit) => hit.local);
  const leaders = [...new Set(serials)].slice(0, GUARANTEED_RANK - 1);
  const all = new Set([...leaders, ...(guaranteed ? [guaranteed.serial] : []), ...serials]);
  return [...all].slice(0, MOST_HITS);
}

export async function findCourts(
  sql: Sql,
  query: Query,
): Promise<Page<Court> & { place: Place | null }> {
  const words = wordsOf(query.q).slice(0, MOST_WORDS);
  const search = new Search(sql, query);
  if (words.length > 0) await search.run(words);
  const { items: serials, next } = pageOfRanking(ranking(search.hits), query);
  if (serials.length === 0) return { items: [], next, place: search.place };
  const courts = await sql.rows<Court>(
    `SELECT c.* FROM unnest((SELECT $1::int[])) WITH ORDINALITY wanted (serial, position),
       LATERAL (SELECT ${COURT} FROM courts c WHERE c.serial = wanted.serial OFFSET 0) c
     ORDER BY position`,
    [serials],
  );
  return { items: measureFrom(query.near, courts), next, place: search.place };
}
