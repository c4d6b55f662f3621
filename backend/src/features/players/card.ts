import type { Me, PlayerCard } from '@pickup/core/api/players';
import type { Sql } from '../../db/types';
import { notFound } from '../../refusal';
import { seesHistorySql } from './privacy';
import { type PlayerRow, playerSql, toPlayer } from './rows';

const average = (stat: string): string =>
  `'${stat}', round(u.${stat}::numeric / nullif(u.${stat}_games, 0), 1)`;
const CARD = `${playerSql('u')} AS player, u.games,
  json_build_object(${['points', 'assists', 'rebounds'].map(average).join(', ')}) AS averages`;

type CardRow = { player: PlayerRow } & Pick<PlayerCard, 'games' | 'averages'>;

const ME = `SELECT ${CARD}, u.email, u.time_zone AS "timeZone" FROM users u WHERE u.id = $1`;

export async function readMe(sql: Sql, userId: string): Promise<Me> {
  const { player, ...rest } = await sql.one<CardRow & Pick<Me, 'email' | 'timeZone'>>(ME, [userId]);
  return Object.assign(toPlayer(player, true), rest, {
    relation: 'self',
    historyVisible: true,
  } as const);
}

// Being blocked reads as no relation, so that a block cannot be detected.
const OTHER = `SELECT ${CARD}, ${seesHistorySql('$1', 'u')} AS "historyVisible",
    CASE WHEN u.id = $1 THEN 'self'
         WHEN EXISTS (SELECT FROM blocks WHERE blocker_id = $1 AND blocked_id = u.id) THEN 'blocked'
         ELSE coalesce((SELECT status FROM friendships WHERE user_id = $1 AND other_id = u.id), 'none')
    END AS relation
  FROM users u WHERE u.id = $2 AND (u.active OR u.id = $1)`;

export async function readCard(sql: Sql, viewerId: string, userId: string): Promise<PlayerCard> {
  const row = await sql.maybeOne<CardRow & Pick<PlayerCard, 'relation' | 'historyVisible'>>(OTHER, [
    viewerId,
    userId,
  ]);
  if (!row) throw notFound('player');
  const { player, ...rest } = row;
  const card = Object.assign(toPlayer(player, true), rest);
  if (!card.historyVisible) card.lastGameDate = null;
  return card;
}
