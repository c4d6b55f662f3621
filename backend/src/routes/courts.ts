import { type Court, getCourt, getNearbyCourts, searchCourts } from '@pickup/core/api/courts';
import { type Place, searchPlaces } from '@pickup/core/api/places';
import { foldText } from '../fold-text';
import { type Route, route } from '../middleware/route';
import { notFound } from '../refusal';

const COURT = `id, name, lat, lng, address, city, surface, source, osm_id AS "osmId", status,
  king_user_id AS "kingUserId", king_since AS "kingSince"`;

export const routes: Route[] = [
  route(searchPlaces, async ({ db, query }) => ({
    items: await db.rows<Place>(
      `SELECT id, name, region, country, lat, lng FROM places WHERE starts_with(folded, $1) ORDER BY population DESC LIMIT $2`,
      [foldText(query.q), query.limit],
    ),
    next: null,
  })),
  route(getNearbyCourts, async ({ db, query }) => ({
    items: await db.rows<Court>(
      `SELECT ${COURT}, 6371009 * acos(least(1, sind(lat) * sind($1) + cosd(lat) * cosd($1) * cosd(lng - $2))) AS "distanceM"
       FROM courts WHERE status = 'active' ORDER BY "distanceM" LIMIT $3`,
      [query.near.lat, query.near.lng, query.limit],
    ),
    next: null,
  })),
  route(searchCourts, async ({ db, query }) => ({
    items: await db.rows<Court>(
      `SELECT ${COURT}, NULL AS "distanceM" FROM courts WHERE status <> 'rejected' AND strpos(lower(name), lower($1)) > 0 LIMIT $2`,
      [query.q, query.limit],
    ),
    next: null,
  })),
  route(getCourt, async ({ db, params }) => {
    const court = await db.maybeOne<Court>(
      `SELECT ${COURT}, NULL AS "distanceM" FROM courts WHERE id = $1`,
      [params.id],
    );
    if (!court) throw notFound('court');
    return court;
  }),
];
