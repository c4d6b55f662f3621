import type { Tx } from '../../db/types';
import { notify } from '../../realtime/push';
import { endChallengesForCrown } from '../challenges/end';

// Locks are always taken in this order: game, players, court, challenges.

export interface Reign {
  id: number;
  userId: string;
}

/** Locks a court's crown and gives its open reign. The read follows the lock, so it is current. */
export async function lockThrone(tx: Tx, courtId: string): Promise<Reign | undefined> {
  await tx.run('SELECT FROM courts WHERE id = $1 FOR NO KEY UPDATE', [courtId]);
  return tx.maybeOne<Reign>(
    'SELECT id, user_id AS "userId" FROM reigns WHERE court_id = $1 AND ended_at IS NULL',
    [courtId],
  );
}

interface Crowning {
  courtId: string;
  userId: string;
  gameId: string;
  tookFrom?: number;
  cascadeRep?: number;
}

/** Crowns a player at a locked court with no king. Resolves to the court's name if they were. */
export async function beginReign(tx: Tx, crowning: Crowning): Promise<string | undefined> {
  const { courtId, userId, gameId, tookFrom = null, cascadeRep = 0 } = crowning;
  const court = await tx.maybeOne<{ name: string }>(
    `WITH reign AS (
       INSERT INTO reigns (court_id, user_id, game_id, took_from, cascade_rep, started_at)
       SELECT $1, id, $3, $4, $5, $6 FROM users WHERE id = $2 AND active RETURNING user_id)
     UPDATE courts SET king_user_id = reign.user_id, king_since = $6 FROM reign WHERE id = $1 RETURNING name`,
    [courtId, userId, gameId, tookFrom, cascadeRep, new Date()],
  );
  if (court) {
    const text = `You are the king of ${court.name}.`;
    await notify(tx, userId, { kind: 'crowned', text, link: `/court/${courtId}` });
  }
  return court?.name;
}

/** Leaves a locked court with no king, and expires the unplayed challenges to the old one. */
export async function endReign(tx: Tx, courtId: string): Promise<{ name: string }> {
  const court = await tx.one<{ name: string }>(
    `WITH ended AS (UPDATE reigns SET ended_at = $2 WHERE court_id = $1 AND ended_at IS NULL)
     UPDATE courts SET king_user_id = NULL, king_since = NULL WHERE id = $1 RETURNING name`,
    [courtId, new Date()],
  );
  await endChallengesForCrown(tx, courtId);
  return court;
}
