import type { Game } from '@pickup/core/api/games';

export function GameFitness(_props: { game: Game }): null {
  return null;
}
