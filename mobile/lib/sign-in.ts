import { logout } from '@pickup/core/api/auth';
import { getMe } from '@pickup/core/api/players';
import { call } from './api/client';
import { savedValue } from './saved-value';
import { currentSession, setSession } from './session';
import { reportUnexpected } from './toast';

/** A phone that has been signed in before opens on Sign in, and a fresh one on Sign up. */
export const hasSignedIn = savedValue('has-signed-in', false, 'device');

/** Starts using a token from any way of signing in. Call it again once the profile is set up. */
export async function adoptToken(token: string): Promise<void> {
  const me = await call(getMe, {}, { token });
  await setSession({ token, userId: me.id, hasProfile: me.handle !== null });
  await hasSignedIn.update(() => true);
}

/** Needs no signal: the phone forgets its token first. One that the server never hears of lapses. */
export async function signOut(): Promise<void> {
  const token = currentSession()?.token;
  await setSession(null);
  call(logout, {}, { token }).catch(reportUnexpected);
}
