import type { Db, Tx } from '../../db/types';
import { invalid } from '../../refusal';
import { isBlocked } from '../players/privacy';
import { ownerOfCode, unknownCode } from './codes';
import { announcePair } from './pair';
import { sendRequest } from './requests';

/** The player behind a profile's invite code. Call it before the transaction, as it counts guesses. */
export async function findInviter(db: Db, userId: string, code: string): Promise<string> {
  const inviterId = await ownerOfCode(db, { userId }, code, 'inviteCode');
  if (inviterId === userId) throw invalid('inviteCode', 'That is your own code.');
  if (await isBlocked(db, userId, inviterId)) throw unknownCode('inviteCode');
  return inviterId;
}

/** An account keeps its first inviter. */
export async function recordReferral(tx: Tx, inviteeId: string, inviterId: string): Promise<void> {
  await tx.run('INSERT INTO referrals VALUES ($1, $2, $3) ON CONFLICT DO NOTHING', [
    inviteeId,
    inviterId,
    new Date(),
  ]);
  await announcePair(tx, [inviteeId, inviterId], ['friends']);
}

/** Sends the inviter a request. Only a profile's first save counts as a referral. */
export async function followInvite(
  tx: Tx,
  invitee: { id: string; hasProfile: boolean },
  inviterId: string,
): Promise<void> {
  await sendRequest(tx, invitee.id, inviterId, 'link');
  if (!invitee.hasProfile) await recordReferral(tx, invitee.id, inviterId);
}
