import type { Team } from '@pickup/core/api/games';
import type { Entry } from '../log/entry';

/** "Ace", or "Ace +2". */
export function namesLabel([first, ...rest]: readonly string[], team: Team): string {
  const name = first ?? `Side ${team}`;
  return rest.length > 0 ? `${name} +${rest.length}` : name;
}

export function sideLabel({ sides }: Pick<Entry, 'sides'>, team: Team): string {
  return namesLabel(
    sides[team].map(({ displayName }) => displayName),
    team,
  );
}
