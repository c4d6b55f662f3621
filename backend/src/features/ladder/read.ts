import type { Parsed, Reply } from '@pickup/core/api/endpoint';
import { id } from '@pickup/core/api/fields';
import type { getLadder, LadderScope } from '@pickup/core/api/ladder';
import { z } from 'zod';
import { pageSize } from '../../db/one-plan';
import { LAST_ID, readCursor, toPage } from '../../db/paging';
import type { Sql } from '../../db/types';
import { friendIdsSql } from '../friends/people';
import { type PlayerRow, playerSql, toPlayer } from '../players/rows';

const ABOVE_ALL = 2 ** 31 - 1;

interface Standings {
  myRank: number | null;
  /** Each row's rank, its sort value and its player. */
  rows: [rank: number | null, sort: number, player: PlayerRow][] | null;
}

// One statement, so that the page and its ranks come from the same instant.
function worldSql(cityId: string, onLadder: string): string {
  const above = (rep: string): string =>
    `(SELECT coalesce(sum(players), 0) FROM rep_counts WHERE city_id = ${cityId} AND rep > ${rep})`;
  return `WITH me AS (SELECT rep, ranked, city_id FROM users WHERE id = $1),
    page AS MATERIALIZED (
      SELECT u.id, u.rep, ${playerSql('u')} AS player FROM users u
      WHERE u.ranked AND ${onLadder} AND (u.rep, u.id) < ($2, $3)
      ORDER BY u.rep DESC, u.id DESC LIMIT ${pageSize('$4')}),
    span AS (SELECT min(rep) AS low, max(rep) AS high FROM page),
    ranks AS MATERIALIZED (
      SELECT rep, 1 + ${above('(SELECT high FROM span)')} + sum(sum(players)) OVER (ORDER BY rep DESC) - sum(players) AS rank
      FROM rep_counts
      WHERE city_id = ${cityId} AND rep BETWEEN (SELECT low FROM span) AND (SELECT high FROM span)
      GROUP BY rep)
    SELECT (SELECT 1 + ${above('me.rep')} FROM me WHERE ranked) AS "myRank",
      (SELECT json_agg(json_build_array(rank, rep, player) ORDER BY rep DESC, id DESC)
       FROM page JOIN ranks USING (rep)) AS rows`;
}

const MY_CITY = '(SELECT city_id FROM me)';
const STATEMENTS: Record<LadderScope, string> = {
  global: worldSql('0', 'true'),
  city: worldSql(MY_CITY, `u.city_id = ${MY_CITY}`),
  // Unranked friends sort below every REP. A rank is the first place of a REP among all of them.
  friends: `WITH circle AS MATERIALIZED (
      SELECT u.id, CASE WHEN u.ranked THEN u.rep ELSE -1 END AS sort FROM users u
      WHERE u.active AND u.id = ANY ($1::uuid || ARRAY(${friendIdsSql('$1')}))),
    page AS MATERIALIZED (SELECT * FROM circle WHERE (sort, id) < ($2, $3) ORDER BY sort DESC, id DESC LIMIT $4),
    sorts AS (SELECT array_agg(sort ORDER BY sort DESC) AS list FROM circle)
    SELECT (SELECT array_position((SELECT list FROM sorts), rep) FROM users WHERE id = $1 AND ranked) AS "myRank",
      (SELECT json_agg(json_build_array(CASE WHEN sort >= 0 THEN array_position((SELECT list FROM sorts), sort) END,
         sort, (SELECT ${playerSql('u')} FROM users u WHERE u.id = page.id)) ORDER BY sort DESC, id DESC)
       FROM page) AS rows`,
};

const ladderCursor = z.tuple([z.int32(), id]);

export async function readLadder(
  sql: Sql,
  userId: string,
  { scope, limit, cursor }: Parsed<typeof getLadder>['query'],
): Promise<Reply<typeof getLadder>> {
  const after = readCursor(cursor, ladderCursor) ?? [ABOVE_ALL, LAST_ID];
  const { myRank, rows } = await sql.one<Standings>(STATEMENTS[scope], [
    userId,
    ...after,
    limit + 1,
  ]);
  const page = toPage(
    rows ?? [],
    limit,
    ([, sort, player]) => [sort, player[0]],
    ([rank, , player]) => ({ rank, player: toPlayer(player, scope === 'friends') }),
  );
  return { ...page, me: { rank: myRank } };
}
