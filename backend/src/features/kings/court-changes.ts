import type { Tx } from '../../db/types';
import { beginReign, endReign, lockThrone } from './throne';

/** Gives a newly approved court the king it was waiting for: its first rated 1v1's winner. */
export async function crownApprovedCourt(tx: Tx, courtId: string): Promise<void> {
  if (await lockThrone(tx, courtId)) return;
  const first = await tx.maybeOne<{ userId: string; gameId: string }>(
    `SELECT r.user_id AS "userId", r.game_id AS "gameId"
     FROM results r JOIN games g ON g.id = r.game_id JOIN users u ON u.id = r.user_id
     WHERE r.court_id = $1 AND r.format = '1v1' AND r.rated AND r.won AND u.active
       AND NOT EXISTS (SELECT FROM reigns WHERE game_id = g.id)
     ORDER BY g.confirmed_at, g.played_at LIMIT 1`,
    [courtId],
  );
  if (first) await beginReign(tx, { courtId, ...first });
}

/** The target keeps its own king and line of kings. Challenges follow the games to it. */
export async function mergeCrowns(tx: Tx, sourceId: string, targetId: string): Promise<void> {
  if (await lockThrone(tx, sourceId)) await endReign(tx, sourceId);
  await tx.run('UPDATE challenges SET court_id = $2 WHERE court_id = $1', [sourceId, targetId]);
}
