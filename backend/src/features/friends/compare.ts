import type { Comparison } from '@pickup/core/api/compare';
import { type Format, FORMATS } from '@pickup/core/api/games';
import { stakes } from '@pickup/core/rules/rep';
import type { Sql } from '../../db/types';
import { invalid, notFound } from '../../refusal';
import { readCard } from '../players/card';

const LAST_MEETINGS = 5;
const SHARED_COURTS = 5;

function recordSql(wins: string, losses: string): string {
  return `json_build_object('wins', ${wins}, 'losses', ${losses})`;
}

function tallySql(where: string): string {
  const count = (result: string): string => `count(*) FILTER (WHERE ${result})`;
  return `(SELECT ${recordSql(count('won'), count('NOT won'))} FROM together WHERE ${where})`;
}

/** One player's record within a group of `totals` rows, or NULL if they have no games in it. */
function sideSql(userId: string): string {
  const sum = (column: string): string => `sum(${column}) FILTER (WHERE user_id = ${userId})`;
  return `CASE WHEN bool_or(user_id = ${userId}) THEN ${recordSql(sum('wins'), sum('losses'))} END`;
}

// $1 is me and $2 them. $3 is whichever has fewer games: shared games are found by walking that
// history. They are my own games too, so only `totals` depends on $5, whether I may see theirs.
// Matching on `played_at` too makes each step one probe, whichever index the planner picks.
const HISTORIES = `WITH together AS (
    SELECT a.game_id, a.played_at, a.won = b.won AS allied, CASE WHEN $3 = $1::uuid THEN a.won ELSE b.won END AS won
    FROM results a, LATERAL (
      SELECT won FROM results WHERE (user_id, played_at, game_id) = ($4, a.played_at, a.game_id) OFFSET 0) b
    WHERE a.user_id = $3::uuid),
  totals AS (
    SELECT who.id AS user_id, played.* FROM (VALUES ($1), (CASE WHEN $5 THEN $2::uuid END)) who (id), LATERAL (
      SELECT court_id, format, count(*) FILTER (WHERE won) AS wins, count(*) FILTER (WHERE NOT won) AS losses
      FROM results WHERE user_id = who.id AND won IS NOT NULL GROUP BY court_id, format) played)
  SELECT ${tallySql('NOT allied')} AS "headToHead", ${tallySql('allied')} AS teammates,
    (SELECT coalesce(json_agg(meeting ORDER BY last.played_at DESC, last.game_id DESC), '[]') FROM (
      SELECT * FROM together WHERE NOT allied ORDER BY played_at DESC, game_id DESC LIMIT ${LAST_MEETINGS}) last,
      LATERAL (SELECT id AS "gameId", played_at AS "playedAt", format,
          (SELECT name FROM courts WHERE id = g.court_id) AS "courtName",
          CASE WHEN last.won = (team_a_score > team_b_score) THEN team_a_score ELSE team_b_score END AS "myScore",
          CASE WHEN last.won = (team_a_score > team_b_score) THEN team_b_score ELSE team_a_score END AS "theirScore"
        FROM games g WHERE id = last.game_id OFFSET 0) meeting) AS meetings,
    (SELECT coalesce(json_agg(f), '[]') FROM (
      SELECT format, ${sideSql('$1')} AS me, ${sideSql('$2')} AS them FROM totals GROUP BY format) f) AS formats,
    (SELECT coalesce(json_agg(json_build_object('id', court_id, 'name', (SELECT name FROM courts WHERE id = court_id),
        'me', me, 'them', them) ORDER BY games DESC, court_id), '[]') FROM (
      SELECT court_id, ${sideSql('$1')} AS me, ${sideSql('$2')} AS them, sum(wins + losses) AS games
      FROM totals GROUP BY court_id HAVING bool_or(user_id = $1) AND bool_or(user_id = $2)
      ORDER BY games DESC, court_id LIMIT ${SHARED_COURTS}) c) AS "sharedCourts"`;

type Histories = Omit<Comparison, 'me' | 'them' | 'stakes'>;

export async function compare(sql: Sql, userId: string, otherId: string): Promise<Comparison> {
  if (userId === otherId) throw invalid('id', 'Pick another player to compare with.');
  const [me, them] = await Promise.all([
    readCard(sql, userId, userId),
    readCard(sql, userId, otherId),
  ]);
  // Someone who was blocked gets what any stranger does, or the refusal would tell them.
  if (them.relation === 'blocked') throw notFound('player');
  const shorterFirst = me.games <= them.games ? [userId, otherId] : [otherId, userId];
  const { meetings, formats, ...rest } = await sql.one<Histories>(HISTORIES, [
    userId,
    otherId,
    ...shorterFirst,
    them.historyVisible,
  ]);
  const inFormat = (format: Format): Comparison['formats'][number] =>
    formats.find((row) => row.format === format) ?? { format, me: null, them: null };
  return {
    me,
    them,
    stakes: stakes(me.rep, them.rep),
    meetings: meetings.map((row) => ({ ...row, playedAt: new Date(row.playedAt).toISOString() })),
    formats: FORMATS.map(inFormat),
    ...rest,
  };
}
