export const XP_PER_GAME = 50;
export const XP_PER_WIN = 25;

export interface StatLine {
  points?: number | null;
  assists?: number | null;
  rebounds?: number | null;
}

export function gameXp(line: StatLine, won: boolean, rated: boolean): number {
  const stats = (line.points ?? 0) + (line.assists ?? 0) + (line.rebounds ?? 0);
  const full = XP_PER_GAME + (won ? XP_PER_WIN : 0) + stats;
  return rated ? full : Math.floor(full / 2);
}

export function levelFor(xp: number): number {
  return Math.floor(Math.sqrt(xp / 100)) + 1;
}

/** XP gathered within the current level, and how much the whole level takes. */
export function levelProgress(xp: number): { earned: number; span: number } {
  const level = levelFor(xp);
  const floor = 100 * (level - 1) ** 2;
  return { earned: xp - floor, span: 100 * level ** 2 - floor };
}
