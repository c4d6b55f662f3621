import { highestThreshold, type Metric } from '@pickup/core/rules/achievements';

/** Counts rows only as far as any achievement needs, so a long record costs no more to read. */
function countUpTo(metric: Metric, rows: string): string {
  return `(SELECT count(*) FROM (${rows} LIMIT ${highestThreshold(metric)}) counted)`;
}

const PLAYED = 'SELECT court_id FROM results WHERE user_id = u.id AND won IS NOT NULL';
// Steps from one court to the next in the index, rather than reading every game.
const COURTS = `WITH RECURSIVE visited AS (
    (${PLAYED} ORDER BY court_id LIMIT 1)
    UNION ALL
    SELECT (${PLAYED} AND court_id > v.court_id ORDER BY court_id LIMIT 1) FROM visited v WHERE v.court_id IS NOT NULL)
  SELECT FROM visited WHERE court_id IS NOT NULL`;

const METRIC_SQL: Record<Metric, string> = {
  points: 'u.points',
  wins: 'u.rated_wins',
  streak: 'u.streak_length',
  opponents: 'u.opponents',
  courts: countUpTo('courts', COURTS),
  friends: countUpTo(
    'friends',
    `SELECT FROM friendships WHERE user_id = u.id AND status = 'accepted'`,
  ),
  referrals: countUpTo(
    'referrals',
    `SELECT FROM referrals WHERE inviter_id = u.id AND (SELECT rated_games > 0 FROM users WHERE id = invitee_id)`,
  ),
  tournaments: '0',
  titles: '0',
};

/** A JSON object of these counts for the row `users u`. */
export function countsSql(metrics: readonly Metric[]): string {
  return `json_build_object(${metrics.map((metric) => `'${metric}', ${METRIC_SQL[metric]}`).join(', ')})`;
}
