import { DONE } from '@pickup/core/api/fields';
import { getNotifications, readNotifications } from '@pickup/core/api/notifications';
import { listNotifications, markRead } from '../features/notifications/list';
import { type Route, route } from '../middleware/route';

export const routes: Route[] = [
  route(getNotifications, ({ db, me, query }) => listNotifications(db, me.id, query)),
  route(readNotifications, ({ db, me, body }) => markRead(db, me.id, body.upTo).then(() => DONE)),
];
