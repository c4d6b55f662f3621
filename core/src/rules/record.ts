import type { WinLoss } from '../api/compare';

/** "6 wins, 2 losses". */
export function recordInWords({ wins, losses }: WinLoss): string {
  return `${wins} ${wins === 1 ? 'win' : 'wins'}, ${losses} ${losses === 1 ? 'loss' : 'losses'}`;
}

/** A whole percentage, or null with no games. */
export function winRate({ wins, losses }: WinLoss): number | null {
  return wins + losses === 0 ? null : Math.round((100 * wins) / (wins + losses));
}

/** Who leads a row of Compare. Nobody leads a tie, or a row that one side has no data for. */
export function leaderOf(mine: number | null, theirs: number | null): 'me' | 'them' | undefined {
  if (mine === null || theirs === null || mine === theirs) return undefined;
  return mine > theirs ? 'me' : 'them';
}
