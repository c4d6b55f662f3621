import type { WinLoss } from '@pickup/core/api/compare';
import type { RequestOutcome } from '@pickup/core/api/friends';
import type { PlayerRef } from '@pickup/core/api/players';

export function outcomeInWords({ status, repeated, player }: RequestOutcome): string {
  const name = player.displayName;
  if (status === 'accepted') return `You and ${name} are ${repeated ? 'already' : 'now'} friends`;
  return repeated ? `${name} already has your request` : `Request sent to ${name}`;
}

/** "@handle · the rest". */
export function byline({ handle }: PlayerRef, ...more: (string | null)[]): string {
  return [handle && `@${handle}`, ...more].filter(Boolean).join(' · ');
}

/** "3–1", or a dash for no games. */
export function recordLabel(record: WinLoss | null): string {
  return record && record.wins + record.losses > 0 ? `${record.wins}–${record.losses}` : '–';
}
