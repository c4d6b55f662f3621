import type { Format, Team } from '../api/games';
import type { StatLine } from './xp';

export interface Seat extends StatLine {
  userId?: string | null;
  guestId?: string | null;
  team: Team;
}

/** The part of a game that the rules look at. Inputs, stored games and replies all fit it. */
export interface Scoresheet<S extends Seat = Seat> {
  format: Format;
  teamAScore: number;
  teamBScore: number;
  players: readonly S[];
}

export function otherTeam(team: Team): Team {
  return team === 'A' ? 'B' : 'A';
}

export function scoreOf(game: Pick<Scoresheet, 'teamAScore' | 'teamBScore'>, team: Team): number {
  return team === 'A' ? game.teamAScore : game.teamBScore;
}

export function winnerOf(game: Pick<Scoresheet, 'teamAScore' | 'teamBScore'>): Team {
  return game.teamAScore > game.teamBScore ? 'A' : 'B';
}

export function sideOf<S extends Seat>(game: Scoresheet<S>, team: Team): S[] {
  return game.players.filter((seat) => seat.team === team);
}

/** The account tagged in a seat. A guest who later claims the game stays a guest for rating. */
export function taggedId(seat: Seat): string | undefined {
  return seat.userId && !seat.guestId ? seat.userId : undefined;
}

export function taggedIds(game: Scoresheet, team?: Team): string[] {
  return (team ? sideOf(game, team) : game.players).flatMap((seat) => taggedId(seat) ?? []);
}

export function teamOf(game: Scoresheet, userId: string): Team | undefined {
  return game.players.find((seat) => seat.userId === userId)?.team;
}

export function isRated(game: Scoresheet): boolean {
  return taggedIds(game, 'A').length > 0 && taggedIds(game, 'B').length > 0;
}

/** In 1v1, blank points are the score. */
export function pointsOf(game: Scoresheet, seat: Seat): number | null {
  return seat.points ?? (game.format === '1v1' ? scoreOf(game, seat.team) : null);
}

/** Whether two games tag the same accounts, with `team` of the first standing as `as` in the second. */
export function sameSide(first: Scoresheet, team: Team, second: Scoresheet, as: Team): boolean {
  return taggedIds(first, team).sort().join() === taggedIds(second, as).sort().join();
}

/** Same accounts and score, whichever side each logger called A. Callers compare court and day. */
export function sameResult(first: Scoresheet, second: Scoresheet): boolean {
  const matches = (team: Team, as: Team): boolean =>
    scoreOf(first, team) === scoreOf(second, as) && sameSide(first, team, second, as);
  return (matches('A', 'A') && matches('B', 'B')) || (matches('A', 'B') && matches('B', 'A'));
}
