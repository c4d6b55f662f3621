import type { Parsed } from '@pickup/core/api/endpoint';
import type { Person, requestFriend, RequestOutcome } from '@pickup/core/api/friends';
import type { Db } from '../../db/types';
import { invalid, Refusal } from '../../refusal';
import { ownerOfCode, unknownCode } from './codes';
import { findPerson } from './people';
import { sendRequest } from './requests';

export async function personByCode(db: Db, userId: string, code: string): Promise<Person> {
  const owner = await ownerOfCode(db, { userId }, code);
  const person = await findPerson(db, userId, owner.id);
  if (!person) throw unknownCode('code');
  return person;
}

export async function addFriend(
  db: Db,
  userId: string,
  body: Parsed<typeof requestFriend>['body'],
): Promise<RequestOutcome> {
  const otherId = body.code ? (await personByCode(db, userId, body.code)).id : body.userId;
  if (!otherId) throw invalid('userId', 'Send either a userId or a code.');
  if (body.code && otherId === userId) {
    const message = 'That is your own code. Show it to a friend.';
    throw new Refusal(400, { code: 'own_code', message, field: 'code' });
  }
  return db.transaction((tx) => sendRequest(tx, userId, otherId, body.via));
}
