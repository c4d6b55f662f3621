import type { Team } from '../api/games';
import type { Odds } from '../api/ledger';
import { appliedChange, averageRep, oddsFor, repChange, STARTING_REP } from './rep';
import {
  isRated,
  otherTeam,
  pointsOf,
  type Scoresheet,
  type Seat,
  sideOf,
  taggedId,
  taggedIds,
  winnerOf,
} from './sides';
import { gameXp } from './xp';

/** What one confirmed game gives one account. `team` and `won` are null for a scorekeeper. */
export interface Award {
  userId: string;
  team: Team | null;
  won: boolean | null;
  points: number | null;
  assists: number | null;
  rebounds: number | null;
  xpDelta: number;
  repDelta: number;
  /** Null when the game did not put this account's REP at stake. */
  odds: Odds | null;
}

/** History, stats and XP alone: all that a guest game, or a claimed guest's seat, gives. */
export function unratedAward(game: Scoresheet, seat: Seat, userId: string): Award {
  const won = seat.team === winnerOf(game);
  const stats = {
    points: pointsOf(game, seat),
    assists: seat.assists ?? null,
    rebounds: seat.rebounds ?? null,
  };
  const xpDelta = gameXp(stats, won, isRated(game));
  return { userId, team: seat.team, won, ...stats, xpDelta, repDelta: 0, odds: null };
}

/** The awards of a game confirmed now, given each account's present REP. */
export function awardsFor(
  game: Scoresheet,
  loggedBy: string,
  repOf: (userId: string) => number,
): Award[] {
  const average = (team: Team): number =>
    averageRep(
      sideOf(game, team).map((seat) => {
        const userId = taggedId(seat);
        return userId ? repOf(userId) : STARTING_REP;
      }),
    );
  const rated = isRated(game);
  const awards = game.players.flatMap((seat): Award[] => {
    if (!seat.userId) return [];
    const award = unratedAward(game, seat, seat.userId);
    if (!rated || !taggedId(seat)) return [award];
    const won = award.won === true;
    const odds = oddsFor(game.format, average(seat.team), average(otherTeam(seat.team)), won);
    return [{ ...award, odds, repDelta: appliedChange(repOf(seat.userId), repChange(odds)) }];
  });
  if (taggedIds(game).length > 0) return awards;
  const blank = { team: null, won: null, points: null, assists: null, rebounds: null, odds: null };
  return [
    ...awards,
    { userId: loggedBy, ...blank, xpDelta: gameXp({}, false, false), repDelta: 0 },
  ];
}
