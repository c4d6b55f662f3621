import type { PlayerCard } from '@pickup/core/api/players';

export function RelationActions(_props: { player: PlayerCard }): null {
  return null;
}
