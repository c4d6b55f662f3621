import type { Page, PageQuery } from '@pickup/core/api/fields';
import type { Crown, Throne } from '@pickup/core/api/kings';
import { nextKingChallenge } from '@pickup/core/rules/crown';
import { newestFirstStart, toPage } from '../../db/paging';
import type { Sql } from '../../db/types';
import { notFound } from '../../refusal';
import { LIVE_COURT } from '../games/write';
import { playerRefSql } from '../players/rows';

/** When a player last challenged a king for any crown, whatever became of it. */
export function lastKingChallengeSql(from: string, king: string): string {
  return `(SELECT created_at FROM challenges WHERE from_id = ${from} AND to_id = ${king} AND kind = 'court_king'
    ORDER BY created_at DESC LIMIT 1)`;
}

interface ThroneRow extends Pick<Throne, 'king' | 'kingSince' | 'challengeId'> {
  rep: number;
  blocked: boolean;
  lastSentAt: string | null;
}

// Only the viewer's own block is looked at, so that being blocked cannot be read from the reply.
const THRONE = `SELECT ${playerRefSql('u')} AS king, u.rep, c.king_since AS "kingSince",
    EXISTS (SELECT FROM blocks WHERE blocker_id = $1 AND blocked_id = u.id) AS blocked,
    ${lastKingChallengeSql('$1', 'u.id')} AS "lastSentAt",
    (SELECT id FROM challenges WHERE from_id = $1 AND to_id = u.id AND court_id = c.id AND kind = 'court_king' AND open
     ORDER BY created_at DESC LIMIT 1) AS "challengeId"
  FROM courts c LEFT JOIN users u ON u.id = c.king_user_id WHERE c.id = ${LIVE_COURT('$2')}`;

export async function readThrone(sql: Sql, viewerId: string, courtId: string): Promise<Throne> {
  const row = await sql.maybeOne<ThroneRow>(THRONE, [viewerId, courtId]);
  if (!row) throw notFound('court');
  const { king, rep, kingSince, challengeId, blocked, lastSentAt } = row;
  const next = nextKingChallenge(lastSentAt, new Date());
  return {
    king: king && { ...king, rep },
    kingSince,
    challengeId,
    canChallenge: king !== null && king.id !== viewerId && !blocked && !next,
    nextChallengeAt: next?.toISOString() ?? null,
  };
}

/** Present crowns only: past reigns would say more about where a player was, and when. */
export async function listCrowns(
  sql: Sql,
  userId: string,
  { limit, cursor }: PageQuery,
): Promise<Page<Crown>> {
  const before = newestFirstStart(cursor);
  const rows = await sql.rows<Crown>(
    `SELECT id AS "courtId", name AS "courtName", city, king_since AS "kingSince" FROM courts
     WHERE king_user_id = $1 AND (king_since, id) < ($2, $3)
     ORDER BY king_since DESC, id DESC LIMIT $4`,
    [userId, ...before, limit + 1],
  );
  return toPage(
    rows,
    limit,
    (row) => [row.kingSince, row.courtId],
    (row) => row,
  );
}
