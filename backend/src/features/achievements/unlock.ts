import { type Metric, METRICS, newlyEarned } from '@pickup/core/rules/achievements';
import { anyId } from '../../db/one-plan';
import type { Tx } from '../../db/types';
import { notify } from '../../realtime/push';
import { lockPlayers } from '../ledger/lock';
import { postXp } from '../ledger/post';
import { countsSql } from './metrics';

interface Standing {
  id: string;
  counts: Partial<Record<Metric, number>>;
  held: string[];
}

const PLAYERS = anyId('$1');

function standingsSql(metrics: readonly Metric[]): string {
  return `SELECT u.id, ${countsSql(metrics)} AS counts,
      ARRAY(SELECT code FROM user_achievements WHERE user_id = u.id) AS held
    FROM users u WHERE u.id = ${PLAYERS} AND u.deleted_at IS NULL`;
}

async function award(tx: Tx, standings: Standing[], gameId: string | null): Promise<void> {
  const earned = standings.flatMap(({ id, counts, held }) =>
    newlyEarned(counts, held).map((achievement) => ({ userId: id, ...achievement })),
  );
  if (earned.length === 0) return;
  await tx.run(
    'INSERT INTO user_achievements SELECT *, $3::timestamptz FROM unnest($1::uuid[], $2::text[])',
    [earned.map(({ userId }) => userId), earned.map(({ code }) => code), new Date()],
  );
  await postXp(
    tx,
    gameId,
    earned.map(({ userId, xp, name }) => ({
      userId,
      reason: 'achievement',
      delta: xp,
      note: name,
    })),
  );
  for (const { userId, name, xp } of earned) {
    const text = `Achievement unlocked: ${name}. +${xp} XP.`;
    await notify(tx, userId, { kind: 'achievement', text, link: `/achievements/${userId}` });
  }
}

const EVERYTHING = standingsSql(METRICS);

/** Unlocks and pays whatever these players have earned. It locks them, and is safe to repeat. */
export async function unlockAchievements(tx: Tx, userIds: readonly string[]): Promise<void> {
  await lockPlayers(tx, userIds);
  await award(tx, await tx.rows<Standing>(EVERYTHING, [userIds]), null);
}

const AFTER_GAME = `WITH inviters AS (
    INSERT INTO achievement_checks (user_id)
    SELECT inviter_id FROM referrals
    WHERE invitee_id = ${PLAYERS} AND (SELECT rated_games = 1 FROM users WHERE id = invitee_id))
  ${standingsSql(['points', 'wins', 'streak', 'opponents', 'courts'])}`;

/** The same for a game's own locked players, in one statement unless something unlocks. */
export async function unlockForGame(
  tx: Tx,
  gameId: string,
  userIds: readonly string[],
): Promise<void> {
  await award(tx, await tx.rows<Standing>(AFTER_GAME, [userIds]), gameId);
}
