import { type Format, FORMATS } from '../../api/games';
import type { TrendGame } from '../../api/insights';

export const STATS = ['points', 'assists', 'rebounds'] as const;
export type StatName = (typeof STATS)[number];
export type StatValues = Record<StatName, number | null>;

/** How many earlier games a post-game insight looks back on. */
export const LOOK_BACK = 10;
export const CLOSE_MARGIN = 3;

export interface PlayedGame extends StatValues {
  format: Format;
  scoreFor: number;
  scoreAgainst: number;
  /** The expected result, from 0 to 1. Null for an unrated game. */
  expected: number | null;
  /** Newest first. */
  earlier: (StatValues & { format: Format; won: boolean; sameCourt: boolean })[];
}

/** All that a writer may draw on. It holds no name, place or date. */
export interface Facts extends StatValues {
  format: Format;
  won: boolean;
  scoreFor: number;
  scoreAgainst: number;
  margin: number;
  winChancePercent: number | null;
  percentOfSideScore: number | null;
  /** Over the earlier games in this format. */
  earlierAverages: StatValues;
  /** This game and the earlier ones. */
  recent: {
    games: number;
    wins: number;
    sameResultInARow: number;
    oppositeRunEnded: number;
    gamesAtThisCourt: number;
    formatsNotPlayed: Format[];
  };
}

/** To one decimal, leaving out blanks. */
export function averageOf(
  games: readonly Pick<TrendGame, StatName>[],
  stat: StatName,
): number | null {
  const values = games.flatMap((game) => game[stat] ?? []);
  const total = values.reduce((sum, value) => sum + value, 0);
  return values.length > 0 ? Math.round((10 * total) / values.length) / 10 : null;
}

export function factsOf({ earlier, expected, ...game }: PlayedGame): Facts {
  const { format, scoreFor, scoreAgainst, points } = game;
  const won = scoreFor > scoreAgainst;
  const runOf = (result: boolean): number => {
    const end = earlier.findIndex((past) => past.won !== result);
    return end === -1 ? earlier.length : end;
  };
  const alike = earlier.filter((past) => past.format === format);
  const hasShare = format !== '1v1' && points !== null && scoreFor > 0;
  return {
    ...game,
    won,
    margin: Math.abs(scoreFor - scoreAgainst),
    winChancePercent: expected === null ? null : Math.round(expected * 100),
    percentOfSideScore: hasShare ? Math.round((100 * points) / scoreFor) : null,
    earlierAverages: {
      points: averageOf(alike, 'points'),
      assists: averageOf(alike, 'assists'),
      rebounds: averageOf(alike, 'rebounds'),
    },
    recent: {
      games: earlier.length + 1,
      wins: earlier.filter((past) => past.won).length + Number(won),
      sameResultInARow: runOf(won) + 1,
      oppositeRunEnded: runOf(!won),
      gamesAtThisCourt: earlier.filter((past) => past.sameCourt).length + 1,
      formatsNotPlayed: FORMATS.filter(
        (other) => other !== format && earlier.every((past) => past.format !== other),
      ),
    },
  };
}
