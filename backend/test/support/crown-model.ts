// An independent account of crowns and cascades. Like the ledger's model, it imports nothing from the product.

export interface ModelReign {
  courtId: string;
  king: string;
  gameId: string;
  cascade: number;
  tookFrom?: ModelReign;
  open: boolean;
}

/** A challenge for a crown, as it stood when it was sent. */
export interface ModelStake {
  challenger: string;
  reign: ModelReign;
}

export class CrownModel {
  private reigns: ModelReign[] = [];
  private readonly lastSent = new Map<string, number>();
  /** How often each path was taken, so that a run can show what it covered. */
  readonly seen = { cascades: 0, undone: 0 };

  reignAt(courtId: string) {
    return this.reigns.find((reign) => reign.courtId === courtId && reign.open);
  }

  cascadesOf(userId: string) {
    return this.reigns.reduce((sum, { king, cascade }) => sum + (king === userId ? cascade : 0), 0);
  }

  /** Whether the server should accept the challenge. */
  challenge(from: string, king: string) {
    if (Date.now() - (this.lastSent.get(from + king) ?? 0) < 86_400_000) return false;
    this.lastSent.set(from + king, Date.now());
    return true;
  }

  /** For a confirmed rated 1v1. `lastGain` is a player's latest gain at that court. */
  won(
    gameId: string,
    courtId: string,
    king: string,
    stake: ModelStake | undefined,
    lastGain: (userId: string) => number,
  ) {
    if (this.reigns.some((reign) => reign.gameId === gameId)) return;
    const sitting = this.reignAt(courtId);
    if (sitting && (stake?.reign !== sitting || stake.challenger !== king)) return;
    let cascade = 0;
    if (sitting) {
      const line = this.reigns.filter((reign) => reign.courtId === courtId && reign.king !== king);
      for (const earlier of [...new Set(line.map((reign) => reign.king).reverse())].slice(0, 3))
        cascade += Math.max(1, Math.floor((lastGain(earlier) + 5) / 10));
      sitting.open = false;
      this.seen.cascades++;
    }
    this.reigns.push({ courtId, king, gameId, cascade, tookFrom: sitting, open: true });
  }

  /** Takes back the crown that a game gave, unless it went to `stillWinner`. */
  undo(gameId: string, stillWinner?: string) {
    const gone = this.reigns.find((reign) => reign.gameId === gameId);
    if (!gone || gone.king === stillWinner) return;
    const isLatest = this.reigns.findLast(({ courtId }) => courtId === gone.courtId) === gone;
    if (isLatest && gone.tookFrom) gone.tookFrom.open = true;
    this.reigns = this.reigns.filter((reign) => reign !== gone);
    for (const reign of this.reigns) if (reign.tookFrom === gone) reign.tookFrom = gone.tookFrom;
    if (gone.cascade > 0) this.seen.undone++;
  }
}
