/**
 * The database cannot be reached, so the same call may work later. It is no `Refusal`: a batch
 * reports those game by game, and the phone then stops sending that game.
 */
export class Outage extends Error {
  constructor(cause?: unknown) {
    super('The database is not answering', { cause });
  }
}
