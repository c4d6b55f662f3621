import { getPlayedCourts, getReceipt, getRepEvents, getRepTrail } from '@pickup/core/api/ledger';
import {
  listPlayedCourts,
  listRepEvents,
  readReceipt,
  readRepTrail,
} from '../features/ledger/read';
import { type Route, route } from '../middleware/route';

export const routes: Route[] = [
  route(getRepEvents, ({ db, me, query }) => listRepEvents(db, me.id, query)),
  route(getReceipt, ({ db, me, params }) => readReceipt(db, me.id, params.id)),
  route(getRepTrail, ({ db, me, params }) => readRepTrail(db, me.id, params.id)),
  route(getPlayedCourts, ({ db, me, params, query }) =>
    listPlayedCourts(db, me.id, params.id, query),
  ),
];
