import {
  addCourtPhoto,
  getCourtActivity,
  getCourtLeaderboard,
  getCourtPhotos,
  getMapTiles,
  removeCourtPhoto,
} from '@pickup/core/api/court-pages';
import { OSM_CREDIT } from '@pickup/core/api/courts';
import { DONE } from '@pickup/core/api/fields';
import { z } from 'zod';
import { readSettings } from '../config';
import { readActivity } from '../features/court-pages/activity';
import { ofKnownCourt } from '../features/court-pages/known-court';
import { readLeaderboard } from '../features/court-pages/leaderboard';
import { addPhoto, listPhotos, removePhoto } from '../features/court-pages/photos';
import { type Route, route } from '../middleware/route';

const tileSettings = z.object({
  MAP_TILE_URL: z.string().optional(),
  MAP_TILE_CREDIT: z.string().default(OSM_CREDIT),
});

export const routes: Route[] = [
  route(getCourtLeaderboard, async ({ db, me, params, query }) =>
    ofKnownCourt(db, params.id, await readLeaderboard(db, me.id, params.id, query)),
  ),
  route(getCourtActivity, async ({ db, params }) => ({
    activity: await readActivity(db, params.id),
  })),
  route(getCourtPhotos, async ({ db, me, params, query }) =>
    ofKnownCourt(db, params.id, await listPhotos(db, me.id, params.id, query)),
  ),
  route(addCourtPhoto, ({ db, me, params, body }) =>
    db.transaction((tx) => addPhoto(tx, me.id, params.id, body.url)),
  ),
  route(removeCourtPhoto, async ({ db, me, params }) => {
    await db.transaction((tx) => removePhoto(tx, me, params.id));
    return DONE;
  }),
  route(getMapTiles, async ({ app }) => {
    const { MAP_TILE_URL: url, MAP_TILE_CREDIT: credit } = readSettings(
      tileSettings,
      app.config.env,
    );
    return { tiles: url ? { url, credit } : null };
  }),
];
