import type { Parsed } from '@pickup/core/api/endpoint';
import type { Page } from '@pickup/core/api/fields';
import type { LiveScore, shareLiveScore } from '@pickup/core/api/live';
import { HOUR_MS } from '@pickup/core/rules/days';
import { taggedIds } from '@pickup/core/rules/sides';
import type { Sql, Tx } from '../../db/types';
import { publish } from '../../realtime/publish';
import { challengedSql } from '../challenges/game-link';
import { refuseSlurs } from '../moderation/word-filter';
import { blockedSql, friendsSql } from '../players/privacy';
import { displayNameSql } from '../players/rows';

const MOST_SHOWN = 5;

export function oldestLiveScore(): Date {
  return new Date(Date.now() - HOUR_MS);
}

// The people whom the keeper could tag, and the rest of a run that is on. Anyone else hears nothing.
const AUDIENCE = `WITH run AS (
    SELECT user_id FROM run_members WHERE run_id = $3
    AND EXISTS (SELECT FROM run_members WHERE run_id = $3 AND user_id = $1)
    AND (SELECT stage IN ('open', 'live') FROM runs WHERE id = $3))
  SELECT u.id FROM users u
  WHERE u.id = ANY ($2::uuid[] || ARRAY(SELECT user_id FROM run)) AND u.id <> $1 AND u.active
    AND NOT ${blockedSql('$1', 'u.id')}
    AND (u.id IN (SELECT user_id FROM run) OR ${friendsSql('$1', 'u.id')} OR ${challengedSql('$1', 'u.id')})`;

export async function shareScore(
  tx: Tx,
  keeperId: string,
  gameId: string,
  score: Parsed<typeof shareLiveScore>['body'],
): Promise<void> {
  const { players, runId, sequence, teamAScore, teamBScore } = score;
  refuseSlurs({ players: players.map((seat) => seat.guestName).join(', ') });
  const tagged = taggedIds({ ...score, format: 'pickup' });
  const to = (await tx.rows<{ id: string }>(AUDIENCE, [keeperId, tagged, runId ?? null])).map(
    ({ id }) => id,
  );
  const changed = await tx.run(
    `INSERT INTO live_scores AS l VALUES ($1, $2, $3, $4::text::jsonb, $5, $6, $7, $8)
     ON CONFLICT (id) DO UPDATE SET audience = $3, seats = excluded.seats, sequence = $5,
       team_a_score = $6, team_b_score = $7, updated_at = $8
     WHERE l.keeper_id = $2 AND l.sequence < $5`,
    [gameId, keeperId, to, JSON.stringify(players), sequence, teamAScore, teamBScore, new Date()],
  );
  if (changed)
    await publish(tx, {
      to,
      event: { type: 'live:score', gameId, sequence, teamAScore, teamBScore },
    });
}

export async function endScore(tx: Tx, keeperId: string, gameId: string): Promise<void> {
  const ended = await tx.maybeOne<{ audience: string[] }>(
    'DELETE FROM live_scores WHERE id = $1 AND keeper_id = $2 RETURNING audience::text[]',
    [gameId, keeperId],
  );
  await publish(tx, { to: ended?.audience ?? [], event: { type: 'changed', topics: ['live'] } });
}

const side = (team: string): string => `'${team}', ARRAY(
  SELECT coalesce(${displayNameSql('u')}, seat ->> 'guestName', 'Player')
  FROM jsonb_array_elements(l.seats) WITH ORDINALITY AS s(seat, n)
    LEFT JOIN users u ON u.id = (seat ->> 'userId')::uuid AND u.id = ANY (l.keeper_id || l.audience)
      AND u.banned_at IS NULL AND NOT ${blockedSql('$1', 'u.id')}
  WHERE seat ->> 'team' = '${team}' ORDER BY n)`;

// A phone that finished with no signal could not end its score, so a logged game ends it too.
const WATCHING = `SELECT l.id, l.team_a_score AS "teamAScore", l.team_b_score AS "teamBScore", l.updated_at AS "updatedAt",
    (SELECT display_name FROM users WHERE id = l.keeper_id) AS "keeperName",
    json_build_object(${side('A')}, ${side('B')}) AS sides
  FROM live_scores l
  WHERE l.audience @> ARRAY[$1::uuid] AND l.updated_at > $2 AND NOT ${blockedSql('$1', 'l.keeper_id')}
    AND (SELECT active FROM users WHERE id = l.keeper_id)
    AND NOT EXISTS (SELECT FROM games WHERE id = l.id)
  ORDER BY l.updated_at DESC LIMIT ${MOST_SHOWN}`;

export async function listScores(sql: Sql, userId: string): Promise<Page<LiveScore>> {
  return { items: await sql.rows<LiveScore>(WATCHING, [userId, oldestLiveScore()]), next: null };
}
