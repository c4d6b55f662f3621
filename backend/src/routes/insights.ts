import { getInsight, getTrends, getVariety, retryInsight } from '@pickup/core/api/insights';
import { readInsight, retry } from '../features/insights/read';
import { readTrends, readVariety } from '../features/insights/trends';
import { type Route, route } from '../middleware/route';

export const routes: Route[] = [
  route(getInsight, ({ db, me, params }) => readInsight(db, me.id, params.id)),
  route(retryInsight, ({ db, me, params }) => retry(db, me.id, params.id)),
  route(getTrends, ({ db, me }) => readTrends(db, me.id)),
  route(getVariety, ({ db, me, query }) => readVariety(db, me.id, query.near)),
];
