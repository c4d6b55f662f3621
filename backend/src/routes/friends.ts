import { DONE } from '@pickup/core/api/fields';
import { acceptFriend, getFriends, requestFriend } from '@pickup/core/api/friends';
import { listFriends } from '../features/friends/list';
import { acceptRequest, sendRequest } from '../features/friends/requests';
import { type Route, route } from '../middleware/route';

export const routes: Route[] = [
  route(getFriends, ({ db, me, query }) => listFriends(db, me.id, query)),
  route(requestFriend, ({ db, me, body }) =>
    db.transaction((tx) => sendRequest(tx, me.id, body.userId, body.via)),
  ),
  route(acceptFriend, ({ db, me, params }) =>
    db.transaction((tx) => acceptRequest(tx, me.id, params.userId)).then(() => DONE),
  ),
];
