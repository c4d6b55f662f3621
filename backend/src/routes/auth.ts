import { login, logout, register } from '@pickup/core/api/auth';
import { DONE } from '@pickup/core/api/fields';
import { getSocketTicket } from '@pickup/core/api/realtime';
import { registerAccount, signInWithPassword } from '../features/auth/email-accounts';
import { endSignIns, issueSocketTicket } from '../features/auth/sign-ins';
import { type Route, route } from '../middleware/route';

export const routes: Route[] = [
  route(register, ({ app, body }) => registerAccount(app, body)),
  route(login, ({ app, body }) => signInWithPassword(app, body)),
  route(logout, ({ db, me }) => endSignIns(db, me.id, me.signInId).then(() => DONE)),
  route(getSocketTicket, ({ db, me }) => issueSocketTicket(db, me.signInId)),
];
