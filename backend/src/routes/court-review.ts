import {
  approveCourt,
  editCourt,
  getCourtReview,
  getMyCourtRequests,
  getReviewQueue,
  mergeCourt,
  rejectCourt,
  requestCourt,
} from '@pickup/core/api/court-review';
import { approve, correct, merge, reject } from '../features/court-review/decisions';
import {
  listMyRequests,
  listQueue,
  readReview,
  submitRequest,
} from '../features/court-review/requests';
import { type Route, route } from '../middleware/route';

export const routes: Route[] = [
  route(requestCourt, ({ db, me, body }) => db.transaction((tx) => submitRequest(tx, me.id, body))),
  route(getMyCourtRequests, ({ db, me, query }) => listMyRequests(db, me.id, query)),
  route(getReviewQueue, ({ db, query }) => listQueue(db, query)),
  route(getCourtReview, ({ db, params }) => readReview(db, params.id)),
  route(approveCourt, ({ db, me, params }) =>
    db.transaction((tx) => approve(tx, me.id, params.id)),
  ),
  route(mergeCourt, ({ db, me, params, body }) =>
    db.transaction((tx) => merge(tx, me.id, params.id, body.intoId)),
  ),
  route(rejectCourt, ({ db, me, params, body }) =>
    db.transaction((tx) => reject(tx, me.id, params.id, body.reason)),
  ),
  route(editCourt, ({ db, params, body }) => db.transaction((tx) => correct(tx, params.id, body))),
];
