import type { PhoneMessage } from '@pickup/core/api/watch';

export interface WatchLink {
  /** Replaces what was sent before. The watch gets the latest whenever it next can. */
  send(message: PhoneMessage): void;
  listen(onMessage: (payload: unknown) => void, onWake: () => void): () => void;
}

/** Only an iPhone has one. */
export function watchLink(): WatchLink | null {
  return null;
}
