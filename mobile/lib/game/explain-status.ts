import type { Game } from '@pickup/core/api/games';
import { settlers } from '@pickup/core/rules/game-life';
import { timeLeft, scoreline, viewpoint } from './describe';

function nameOf(game: Game, userId: string | null, myId: string): string {
  if (userId === myId) return 'you';
  return game.players.find((line) => userId && line.userId === userId)?.displayName ?? 'a player';
}

/** What happens if nobody answers, and when. */
export function deadlineNote({ deadline, status, correctionOf }: Game): string {
  if (!deadline) return '';
  if (status === 'disputed') return `Becomes void in ${timeLeft(deadline)}`;
  return `${correctionOf ? 'The edit lapses' : 'Confirms by itself'} in ${timeLeft(deadline)}`;
}

function explainPending(game: Game, myId: string): string {
  const asked = game.loggedBy ? settlers(game, game.loggedBy) : [];
  const names = asked.map((userId) => nameOf(game, userId, myId)).join(' or ');
  const waiting = names ? `Waiting for ${names}.` : 'No opponent has an account to confirm with.';
  const earlier =
    game.correctionOf &&
    `Unless it is accepted, ${scoreline(game.correctionOf, viewpoint(game, myId).team)} stands.`;
  return [waiting, `${deadlineNote(game)}.`, earlier].filter(Boolean).join(' ');
}

function explainConfirmed(game: Game, myId: string): string {
  if (!game.rated) return 'One side had only guests, so this game gives half XP and no REP.';
  if (game.confirmedHow !== 'auto') return `Confirmed by ${nameOf(game, game.confirmedBy, myId)}.`;
  const recourse = game.can.dispute ? ' If it is wrong, you can still dispute it.' : '';
  return `Nobody disputed it within 48 hours.${recourse}`;
}

/** Where a game stands and what comes next, in a sentence or two. */
export function explainStatus(game: Game, myId: string): string {
  switch (game.status) {
    case 'pending':
      return explainPending(game, myId);
    case 'confirmed':
      return explainConfirmed(game, myId);
    case 'disputed': {
      const editor = game.loggedBy === myId ? 'you edit' : `${game.loggerName} edits`;
      return `Disputed by ${nameOf(game, game.disputedBy, myId)}. ${deadlineNote(game)} unless ${editor} it.`;
    }
    case 'void':
      return 'This game does not count toward REP, XP or stats.';
  }
}
