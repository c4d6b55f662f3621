import type { Court } from '@pickup/core/api/courts';
import type { Sql } from '../../db/types';
import { searchColumns } from './words';

/** Where a name came from, least trusted first. */
export const NAME_ORIGINS = ['town', 'street', 'starter', 'park', 'own', 'staff'] as const;
export type NameOrigin = (typeof NAME_ORIGINS)[number];

/** What describes a court. Its status, king and requester change by other paths. */
export interface CourtRecord extends Omit<
  Court,
  'status' | 'kingUserId' | 'kingSince' | 'requestedBy' | 'distanceM'
> {
  nameOrigin: NameOrigin;
  pinnedByStaff: boolean;
  otherNames: string[];
}

/** The columns of a CourtRecord, from `courts c`. */
export const RECORD = `c.id, c.name, c.lat, c.lng, c.address, c.city, c.surface, c.source,
  c.osm_id AS "osmId", c.hoops, c.lit, c.access, c.approximate, c.credit,
  c.name_origin AS "nameOrigin", c.pinned_by_staff AS "pinnedByStaff", c.other_names AS "otherNames"`;

const WRITTEN = `name, lat, lng, address, city, surface, source, osm_id, hoops, lit, access,
  approximate, credit, name_origin, pinned_by_staff, other_names, name_key, words`;
const GIVEN = 'json_populate_recordset(NULL::courts, $1::text::json)';

function asRows(records: CourtRecord[]): string {
  return JSON.stringify(
    records.map((record) => ({
      id: record.id,
      name: record.name,
      lat: record.lat,
      lng: record.lng,
      address: record.address,
      city: record.city,
      surface: record.surface,
      source: record.source,
      osm_id: record.osmId,
      hoops: record.hoops,
      lit: record.lit,
      access: record.access,
      approximate: record.approximate,
      credit: record.credit,
      name_origin: record.nameOrigin,
      pinned_by_staff: record.pinnedByStaff,
      other_names: record.otherNames,
      ...searchColumns(record),
    })),
  );
}

/** Stores active courts, or pending ones when a player asked for them. */
export async function insertRecords(
  sql: Sql,
  records: CourtRecord[],
  requestedBy: string | null = null,
): Promise<void> {
  await sql.run(
    `INSERT INTO courts (id, ${WRITTEN}, status, requested_by)
     SELECT id, ${WRITTEN}, $2, $3 FROM ${GIVEN}`,
    [asRows(records), requestedBy ? 'pending' : 'active', requestedBy],
  );
}

export async function updateRecords(sql: Sql, records: CourtRecord[]): Promise<void> {
  await sql.run(
    `UPDATE courts c SET (${WRITTEN}) = (${WRITTEN.replace(/\w+/g, 'given.$&')})
     FROM ${GIVEN} given WHERE c.id = given.id AND c.id = ANY($2::uuid[])`,
    [asRows(records), records.map((record) => record.id)],
  );
}

/** Makes the indexes and the planner's figures current after many courts were written. */
export async function settleCourts(sql: Sql): Promise<void> {
  await sql.script(`SELECT gin_clean_pending_list('courts_by_words');
    ANALYZE courts, court_words, court_cells, court_pitches`);
}
