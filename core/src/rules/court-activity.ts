/** With fewer, the pattern of a court would show where one or two people are, and when. */
export const MIN_PLAYERS_FOR_ACTIVITY = 5;
/** The pattern follows a court's latest games, so that it changes when the court's habits do. */
export const ACTIVITY_GAMES = 200;

export const DAY_PARTS = ['morning', 'afternoon', 'evening', 'night'] as const;
export type DayPart = (typeof DAY_PARTS)[number];
const DAWN = 5;
const PART_STARTS = [DAWN, 12, 17, 21];

/** Games that began in one local hour of the week. Monday is weekday 0. */
export interface HourCount {
  weekday: number;
  hour: number;
  games: number;
}

/** Games per weekday, Monday first, and part of the day. The small hours belong to the night before. */
export function weekOf(hours: readonly HourCount[]): number[][] {
  const slotOf = ({ weekday, hour }: HourCount): [number, number] =>
    hour < DAWN
      ? [(weekday + 6) % 7, DAY_PARTS.length - 1]
      : [weekday, PART_STARTS.filter((start) => start <= hour).length - 1];
  return Array.from({ length: 7 }, (_, day) =>
    DAY_PARTS.map((_name, part) =>
      hours
        .filter((count) => slotOf(count)[0] === day && slotOf(count)[1] === part)
        .reduce((sum, { games }) => sum + games, 0),
    ),
  );
}

/** The earliest of the busiest slots. */
export function busiestSlot(week: readonly number[][]): { weekday: number; part: DayPart } {
  const slots = week.flatMap((day, weekday) =>
    DAY_PARTS.map((part, index) => ({ weekday, part, games: day[index] ?? 0 })),
  );
  return slots.reduce((best, slot) => (slot.games > best.games ? slot : best));
}
