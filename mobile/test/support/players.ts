import { register } from '@pickup/core/api/auth';
import { acceptFriend, requestFriend } from '@pickup/core/api/friends';
import { saveProfile } from '@pickup/core/api/players';
import { randomUUID } from 'expo-crypto';
import { call } from '@/lib/api/client';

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
export type TestPlayer = Awaited<ReturnType<typeof newPlayer>>;

export async function befriend(one: TestPlayer, other: TestPlayer) {
  await call(requestFriend, { body: { userId: other.userId } }, { token: one.token });
  await call(acceptFriend, { params: { userId: one.userId } }, { token: other.token });
}
