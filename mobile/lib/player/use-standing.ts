import { getLadder } from '@pickup/core/api/ladder';
import type { Me } from '@pickup/core/api/players';
import { useRead } from '../api/hooks';

/** "#2 in Chicago" or "#140 in the world". Undefined while it loads, and for an unranked player. */
export function useStanding(scope: 'city' | 'global', me: Me | undefined): string | undefined {
  const enabled = me?.ranked === true;
  const rank = useRead(getLadder, { query: { scope, limit: 1 } }, { enabled }).data?.me.rank;
  if (!enabled || !rank) return undefined;
  return `#${rank} in ${scope === 'city' ? (me.city ?? 'your city') : 'the world'}`;
}
