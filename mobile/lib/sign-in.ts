import { deleteAccount } from '@pickup/core/api/account';
import { logout, logoutEverywhere } from '@pickup/core/api/auth';
import { getMe } from '@pickup/core/api/players';
import { call } from './api/client';
import { eraseAccountData, savedValue } from './saved-value';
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

export async function signOutEverywhere(): Promise<void> {
  await call(logoutEverywhere, {});
  await setSession(null);
}

/** Deletes the account on the server, and then all that this phone kept for it. */
export async function deleteMyAccount(password: string | undefined): Promise<void> {
  const userId = currentSession()?.userId;
  await call(deleteAccount, { body: { password } });
  await setSession(null);
  if (userId) await eraseAccountData(userId);
}
