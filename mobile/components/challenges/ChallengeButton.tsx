import type { PlayerCard } from '@pickup/core/api/players';

export function ChallengeButton(_props: { player: PlayerCard }): null {
  return null;
}
