import type { PlayerAchievement } from '@pickup/core/api/achievements';
import type { Page } from '@pickup/core/api/fields';
import { ACHIEVEMENTS, type Metric, METRICS } from '@pickup/core/rules/achievements';
import { currentStreak } from '@pickup/core/rules/streak';
import type { Sql } from '../../db/types';
import { notFound } from '../../refusal';
import { seesHistorySql } from '../players/privacy';
import { countsSql } from './metrics';

interface Row {
  counts: Record<Metric, number>;
  unlocked: Record<string, string> | null;
  seesDates: boolean;
  lastDay: string | null;
  timeZone: string;
}

const READ = `SELECT ${countsSql(METRICS)} AS counts, ${seesHistorySql('$1', 'u')} AS "seesDates",
    u.last_game_date AS "lastDay", u.time_zone AS "timeZone",
    (SELECT json_object_agg(code, unlocked_at) FROM user_achievements WHERE user_id = u.id) AS unlocked
  FROM users u WHERE u.id = $2 AND (u.id = $1 OR u.active)`;

/** An unlock dates a game, so its time is shown only to those who may see the player's games. */
export async function listAchievements(
  sql: Sql,
  viewerId: string,
  userId: string,
): Promise<Page<PlayerAchievement>> {
  const row = await sql.maybeOne<Row>(READ, [viewerId, userId]);
  if (!row) throw notFound('player');
  const { lastDay, timeZone, seesDates } = row;
  const streak = currentStreak({ length: row.counts.streak, lastDay }, timeZone, new Date());
  const counts = { ...row.counts, streak };
  const items = ACHIEVEMENTS.map(({ code, category, metric, name, goal, threshold, xp }) => {
    const at = row.unlocked?.[code];
    const progress = at ? threshold : Math.min(threshold, counts[metric]);
    const unlockedAt = at && seesDates ? new Date(at).toISOString() : null;
    return { code, category, name, goal, threshold, xp, progress, unlocked: !!at, unlockedAt };
  });
  return { items, next: null };
}
