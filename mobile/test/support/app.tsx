import { register } from '@pickup/core/api/auth';
import { acceptFriend, requestFriend } from '@pickup/core/api/friends';
import { saveProfile } from '@pickup/core/api/players';
import { configure, render } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { queryClient } from '@/lib/api/cache';
import { call } from '@/lib/api/client';
import { setSession } from '@/lib/session';

configure({ asyncUtilTimeout: 40_000 });
// Nothing may wait on the cache's long timers once a test is over.
queryClient.setDefaultOptions({
  queries: { ...queryClient.getDefaultOptions().queries, gcTime: Infinity },
  mutations: { ...queryClient.getDefaultOptions().mutations, gcTime: Infinity },
});

export const COURT_ID = process.env.TEST_COURT_ID!;

export async function newPlayer(displayName: string) {
  const handle = `p${randomUUID().slice(0, 8)}`;
  const { token } = await call(register, {
    body: { email: `${handle}@example.com`, password: 'correct horse' },
  });
  const body = {
    handle,
    displayName,
    cityId: 5128581,
    position: 'guard',
    timeZone: 'UTC',
  } as const;
  const { id } = await call(saveProfile, { body }, { token });
  return { token, userId: id, hasProfile: true };
}
type TestPlayer = Awaited<ReturnType<typeof newPlayer>>;

export async function befriend(one: TestPlayer, other: TestPlayer) {
  await call(requestFriend, { body: { userId: other.userId } }, { token: one.token });
  await call(acceptFriend, { params: { userId: one.userId } }, { token: other.token });
}

process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';

/** Renders the whole app at a route. `renderRouter` would fake the timers that real calls need. */
export async function openApp(player: TestPlayer | null, route = '/') {
  await setSession(player);
  return render(<ExpoRoot context={getMockContext('./app')} location={route} />);
}
