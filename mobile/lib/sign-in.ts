import { getMe } from '@pickup/core/api/players';
import { call } from './api/client';
import { setSession } from './session';

/** Starts using a token from any way of signing in. Call it again once the profile is set up. */
export async function adoptToken(token: string): Promise<void> {
  const me = await call(getMe, {}, { token });
  await setSession({ token, userId: me.id, hasProfile: me.handle !== null });
}
