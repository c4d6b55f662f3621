import type { Reply } from '@pickup/core/api/endpoint';
import type { findLookAlikes, Game, GameInput } from '@pickup/core/api/games';
import { DAY_MS, dayIn } from '@pickup/core/rules/days';
import { playedDuring } from '@pickup/core/rules/runs';
import { sameResult, type Scoresheet, taggedIds } from '@pickup/core/rules/sides';
import { lockName } from '../../db/locks';
import type { Sql, Tx } from '../../db/types';
import { findRun, type StoredRun } from '../runs/stored';
import { type GameRow, readGameRows, seesWhole, toGame } from './view';
import { LIVE_COURT } from './write';

// Mostly there is none, so this asks only for ids.
const NEAR_IN_TIME = `SELECT g.id FROM games g WHERE g.court_id = ${LIVE_COURT('$2')} AND g.logged_by <> $1 AND g.status <> 'void'
  AND g.id = ANY (ARRAY(SELECT game_id FROM game_players WHERE user_id = $5 AND played_at BETWEEN $3 AND $4))`;

/** Whoever keeps score at a run may tag its members, friends or not, so may learn what they logged there. */
function seenAtRun(row: GameRow, run: StoredRun | undefined, userId: string): GameRow {
  if (!row.visible || !run?.memberIds.includes(userId)) return row;
  const isThere = row.courtId === run.courtId && playedDuring(run, row.playedAt);
  return isThere ? { ...row, visible: [...row.visible, ...run.memberIds] } : row;
}

/** A guest who has claimed a game would be tagged by whoever logs it now. */
function claimersTagged(row: GameRow): Scoresheet {
  return { ...row, players: row.players.map(({ userId, team }) => ({ userId, team })) };
}

/** What others logged with this input's court, accounts, score and day, nearest in time first. */
async function copiesOf(sql: Sql, userId: string, input: GameInput): Promise<GameRow[]> {
  const at = Date.parse(input.playedAt);
  const near = await sql.rows<{ id: string }>(NEAR_IN_TIME, [
    userId,
    input.courtId,
    new Date(at - 2 * DAY_MS),
    new Date(at + 2 * DAY_MS),
    // Any account in it will do, which also serves a scorekeeper who sat it out.
    taggedIds(input)[0] ?? userId,
  ]);
  const rows = await readGameRows(
    sql,
    userId,
    near.map(({ id }) => id),
  );
  const alike = rows.filter(
    (row) => sameResult(input, row) || sameResult(input, claimersTagged(row)),
  );
  if (alike.length === 0) return [];
  const { zone } = await sql.one<{ zone: string }>(
    'SELECT time_zone AS zone FROM users WHERE id = $1',
    [userId],
  );
  const day = dayIn(zone, new Date(at));
  const copies = alike.filter((row) => dayIn(zone, new Date(row.playedAt)) === day);
  const run = input.runId && copies.length > 0 ? await findRun(sql, input.runId) : undefined;
  const gap = (row: GameRow): number => Math.abs(Date.parse(row.playedAt) - at);
  return copies
    .map((row) => seenAtRun(row, run, userId))
    .filter(seesWhole)
    .sort((a, b) => gap(a) - gap(b));
}

/** The nearest copy of `input` but for those that are `taken`. */
export async function findLookAlike(
  sql: Sql,
  userId: string,
  input: GameInput,
  taken: readonly string[],
): Promise<Game | undefined> {
  const copy = (await copiesOf(sql, userId, input)).find(({ id }) => !taken.includes(id));
  return copy && toGame(copy, userId);
}

/** Makes copies of one result take turns. Take it before any other lock. */
export function lockResult(tx: Tx, input: GameInput): Promise<void> {
  const scores = [input.teamAScore, input.teamBScore].sort();
  return lockName(tx, `result:${scores.join()}:${taggedIds(input).sort().join()}`);
}

/** Pairs each input with at most one game, and each game with at most one input: rematches are real. */
export async function matchLookAlikes(
  sql: Sql,
  userId: string,
  inputs: GameInput[],
): Promise<Reply<typeof findLookAlikes>> {
  const matches: { id: string; game: Game }[] = [];
  for (const input of inputs) {
    const taken = matches.map(({ game }) => game.id);
    const game = await findLookAlike(sql, userId, input, taken);
    if (game) matches.push({ id: input.id, game });
  }
  return { matches };
}
