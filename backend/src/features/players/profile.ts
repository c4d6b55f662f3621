import type { Parsed, Reply } from '@pickup/core/api/endpoint';
import type { checkHandle, Me, saveProfile } from '@pickup/core/api/players';
import type { App } from '../../context';
import { violates } from '../../db/sql';
import type { Sql } from '../../db/types';
import { conflict, invalid } from '../../refusal';
import type { Caller } from '../auth/sign-ins';
import { refuseSlurs } from '../moderation/word-filter';
import { readMe } from './card';

const HANDLE_TAKEN = 'That handle is taken.';

export async function readHandleState(
  sql: Sql,
  userId: string,
  handle: string,
): Promise<Reply<typeof checkHandle>> {
  refuseSlurs({ handle });
  const holder = await sql.maybeOne(
    'SELECT id FROM users WHERE lower(handle) = lower($1) AND id <> $2',
    [handle, userId],
  );
  return holder ? { available: false, reason: HANDLE_TAKEN } : { available: true };
}

export async function storeProfile(
  { db }: App,
  me: Caller,
  profile: Parsed<typeof saveProfile>['body'],
): Promise<Me> {
  const { handle, displayName, cityId, position, timeZone } = profile;
  refuseSlurs({ handle, displayName });
  try {
    const changed = await db.run(
      `UPDATE users u SET handle = $2, display_name = $3, city_id = p.id, city = p.name, position = $5, time_zone = $6
       FROM places p WHERE u.id = $1 AND u.deleted_at IS NULL AND p.id = $4`,
      [me.id, handle, displayName, cityId, position, timeZone],
    );
    if (!changed) throw invalid('cityId', 'Pick your home city from the list.');
  } catch (error) {
    if (violates(error, 'users_handle_key')) throw conflict('handle_taken', HANDLE_TAKEN, 'handle');
    throw error;
  }
  return readMe(db, me.id);
}

export async function storeTimeZone(sql: Sql, userId: string, timeZone: string): Promise<void> {
  await sql.run('UPDATE users SET time_zone = $2 WHERE id = $1 AND time_zone <> $2', [
    userId,
    timeZone,
  ]);
}
