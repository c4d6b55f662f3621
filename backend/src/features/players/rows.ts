import { FORMER_PLAYER, type Player, type PlayerRef } from '@pickup/core/api/players';
import { isProvisional } from '@pickup/core/rules/rep';
import { currentStreak } from '@pickup/core/rules/streak';
import { levelFor } from '@pickup/core/rules/xp';

export function displayNameSql(user: string): string {
  return `CASE WHEN ${user}.deleted_at IS NULL THEN ${user}.display_name ELSE '${FORMER_PLAYER}' END`;
}

/** A `PlayerRef` as one JSON value, or NULL where an outer join found no user. */
export function playerRefSql(user: string): string {
  return `CASE WHEN ${user}.id IS NOT NULL THEN json_build_object('id', ${user}.id, 'handle', ${user}.handle,
    'displayName', ${displayNameSql(user)}, 'photoUrl', ${user}.photo_url) END`;
}

/**
 * A `PlayerRow` as one JSON value, for `toPlayer`. One positional column, not seventeen named ones:
 * the driver's cost per column is most of the cost of a ladder page.
 */
export function playerSql(user: string): string {
  const columns =
    `id handle display_name photo_url city city_id position rep xp role wins losses ranked
    opponents streak_length last_game_date time_zone`.split(/\s+/);
  const createdAt = `to_char(${user}.created_at, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
  return `json_build_array(${columns.map((column) => `${user}.${column}`).join(', ')}, ${createdAt})`;
}

export type PlayerRow = [
  id: string,
  handle: PlayerRef['handle'],
  displayName: string,
  photoUrl: PlayerRef['photoUrl'],
  city: Player['city'],
  cityId: Player['cityId'],
  position: Player['position'],
  rep: number,
  xp: number,
  role: Player['role'],
  wins: number,
  losses: number,
  ranked: boolean,
  opponents: number,
  streakLength: number,
  lastGameDate: string | null,
  timeZone: string,
  createdAt: string,
];

/** `trusted` is for a viewer who is known to be allowed to see when this player last played. */
export function toPlayer(row: PlayerRow, trusted: boolean): Player {
  // prettier-ignore
  const [id, handle, displayName, photoUrl, city, cityId, position, rep, xp, role, wins, losses,
    ranked, opponents, length, lastDay, timeZone, createdAt] = row;
  // prettier-ignore
  return {
    id, handle, displayName, photoUrl, city, cityId, position, rep, xp, role, wins, losses,
    ranked, opponents, createdAt,
    level: levelFor(xp),
    provisional: isProvisional(opponents),
    streakDays: currentStreak({ length, lastDay }, timeZone, new Date()),
    lastGameDate: trusted ? lastDay : null,
  };
}
