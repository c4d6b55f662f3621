import { randomInt } from 'node:crypto';
import type { Invite } from '@pickup/core/api/invites';
import { CODE_ALPHABET, CODE_LENGTH } from '@pickup/core/rules/friend-code';
import type { App } from '../../context';
import type { Db, Sql } from '../../db/types';
import { Refusal } from '../../refusal';
import { countGuess, refuseIfGuessedOut } from '../auth/guesses';

const MAX_WRONG_BY_ACCOUNT = 15;
// A whole gym may share one address.
const MAX_WRONG_BY_ADDRESS = 100;

function randomCode(): string {
  const pick = (): string => CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length));
  return Array.from({ length: CODE_LENGTH }, pick).join('');
}

/** A player's code, made the first time it is asked for. */
async function codeOf(sql: Sql, userId: string): Promise<string> {
  for (;;) {
    const text = 'SELECT code FROM friend_codes WHERE user_id = $1';
    const stored = await sql.maybeOne<{ code: string }>(text, [userId]);
    if (stored) return stored.code;
    // A conflict is a code that someone has, or a second call that got here first.
    await sql.run('INSERT INTO friend_codes VALUES ($1, $2) ON CONFLICT DO NOTHING', [
      userId,
      randomCode(),
    ]);
  }
}

export async function inviteOf({ db, publicUrl }: App, userId: string): Promise<Invite> {
  const code = await codeOf(db, userId);
  return { code, url: `${publicUrl}/i/${code}` };
}

export async function replaceCode(app: App, userId: string): Promise<Invite> {
  await app.db.run('DELETE FROM friend_codes WHERE user_id = $1', [userId]);
  return inviteOf(app, userId);
}

export function unknownCode(field: string): Refusal {
  const message = 'No player has that code. Check it, or ask for their current one.';
  return new Refusal(404, { code: 'unknown_code', message, field });
}

/** Who is trying a code: an account, or else the address of a visitor to the public page. */
export type Guesser = { userId: string } | { address: string };

interface Owner {
  id: string;
  displayName: string;
}

/** Wrong codes are counted, so call it outside any transaction. */
export async function ownerOfCode(
  db: Db,
  guesser: Guesser,
  code: string,
  field = 'code',
): Promise<Owner> {
  const [subject, max] =
    'userId' in guesser
      ? [`code:${guesser.userId}`, MAX_WRONG_BY_ACCOUNT]
      : [`code:${guesser.address}`, MAX_WRONG_BY_ADDRESS];
  const owner = await db.maybeOne<Owner>(
    `SELECT u.id, u.display_name AS "displayName" FROM friend_codes c JOIN users u ON u.id = c.user_id
     WHERE c.code = $1 AND u.active`,
    [code],
  );
  if (!owner) {
    await countGuess(db, subject, max);
    throw unknownCode(field);
  }
  // A camera sends a right code many times at once, so those are checked without being counted.
  await refuseIfGuessedOut(db, subject, max);
  return owner;
}
