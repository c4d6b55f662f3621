import { getFeed, getStories, getTrending } from '@pickup/core/api/feed';
import { listFeed } from '../features/feed/activity';
import { listStories } from '../features/feed/stories';
import { listTrending } from '../features/feed/trending';
import { type Route, route } from '../middleware/route';

export const routes: Route[] = [
  route(getFeed, ({ app, me, query }) => listFeed(app, me.id, query)),
  route(getStories, ({ db, me, query }) => listStories(db, me.id, query)),
  route(getTrending, ({ app, me, query }) => listTrending(app, me.id, query)),
];
