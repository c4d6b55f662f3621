import { getAchievements } from '@pickup/core/api/achievements';
import { listAchievements } from '../features/achievements/read';
import { type Route, route } from '../middleware/route';

export const routes: Route[] = [
  route(getAchievements, ({ db, me, params }) => listAchievements(db, me.id, params.id)),
];
