import { DONE } from '@pickup/core/api/fields';
import { getReports, resolveReport, sendReport } from '@pickup/core/api/moderation';
import { fileReport, listReports } from '../features/moderation/reports';
import { decideReport } from '../features/moderation/verdicts';
import { type Route, route } from '../middleware/route';

export const routes: Route[] = [
  route(sendReport, ({ db, me, body }) =>
    db.transaction((tx) => fileReport(tx, me.id, body)).then(() => DONE),
  ),
  route(getReports, ({ app, query }) => listReports(app, query)),
  route(resolveReport, ({ app, me, params, body }) =>
    decideReport(app, me.id, params.id, body).then(() => DONE),
  ),
];
