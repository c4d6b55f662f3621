import type { Court, CourtFilters } from '@pickup/core/api/courts';
import { id, type Page, type PageQuery } from '@pickup/core/api/fields';
import { latitude, longitude } from '@pickup/core/api/places';
import { isSameSite, type Point, SAME_SITE_M } from '@pickup/core/rules/geo';
import { z } from 'zod';
import { FIRST_ID, readCursor, toPage } from '../../db/paging';
import type { Sql } from '../../db/types';
import { notFound } from '../../refusal';
import { chordOf, COURT, measureFrom, passing } from './rows';

/**
 * One court, or the court it was merged into. A rejected court is still read, for its games.
 * A request says where its player has been, so no other viewer learns who made it.
 */
export async function readCourt(
  sql: Sql,
  courtId: string,
  viewerId: string | null = null,
): Promise<Court> {
  const row = await sql.maybeOne<Court & { mine: boolean | null }>(
    `SELECT ${COURT}, c.requested_by = $2 AS mine FROM courts c
     WHERE c.id = (SELECT coalesce(merged_into, id) FROM courts WHERE id = $1)`,
    [courtId, viewerId],
  );
  if (!row) throw notFound('court');
  const { mine, ...court } = row;
  return { ...court, requestedBy: mine ? viewerId : null };
}

const lastCourt = z.tuple([latitude, longitude, id]);

export async function nearestCourts(
  sql: Sql,
  query: PageQuery & CourtFilters & { near: Point },
): Promise<Page<Court>> {
  const { near, limit } = query;
  const after = readCursor(query.cursor, lastCourt) ?? [near.lat, near.lng, FIRST_ID];
  // The index orders by distance alone, so ties are fetched whole and put in id order afterwards.
  const courts = await sql.rows<Court>(
    `SELECT ${COURT} FROM (
       SELECT c.*, c.point <-> (SELECT on_globe($1, $2)) AS chord FROM courts c
       WHERE c.status = 'active' AND ${passing(query)}
         AND (c.point <-> (SELECT on_globe($1, $2)), c.id)
           > ((SELECT on_globe($3, $4) <-> on_globe($1, $2)), $5)
       ORDER BY chord FETCH FIRST ${limit + 1} ROWS WITH TIES
     ) c ORDER BY c.chord, c.id LIMIT ${limit + 1}`,
    [near.lat, near.lng, ...after],
  );
  return toPage(
    measureFrom(near, courts),
    limit,
    (court) => [court.lat, court.lng, court.id],
    (court) => court,
  );
}

/** Up to 100 active and pending courts within `metres`, nearest first. */
export async function courtsWithin(sql: Sql, from: Point, metres: number): Promise<Court[]> {
  const courts = await sql.rows<Court>(
    `SELECT ${COURT} FROM courts c
     WHERE c.point <@ cube_enlarge(on_globe($1, $2), $3, 3) AND c.point <-> on_globe($1, $2) <= $3
       AND c.status <> 'rejected'
     ORDER BY c.point <-> on_globe($1, $2), c.id LIMIT 100`,
    [from.lat, from.lng, chordOf(metres)],
  );
  return measureFrom(from, courts);
}

/** The active and pending courts that a pin may be a double of, nearest first. */
export async function courtsAtSite(sql: Sql, pin: Point): Promise<Court[]> {
  return (await courtsWithin(sql, pin, SAME_SITE_M)).filter((court) => isSameSite(pin, court));
}
