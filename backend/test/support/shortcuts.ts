import { randomUUID } from 'node:crypto';
import { register } from '@pickup/core/api/auth';
import { acceptFriend, requestFriend } from '@pickup/core/api/friends';
import { confirmGame, type GameInput, logGames } from '@pickup/core/api/games';
import { getMe, saveProfile } from '@pickup/core/api/players';
import { Client } from './client';

export const PASSWORD = 'correct horse battery';
export const NEW_YORK = 5128581;

export class TestPlayer extends Client {
  id = '';
  handle = '';
  displayName = '';
  email = '';
  me = () => this.call(getMe);
}

type Side = (TestPlayer | string)[];

/** What tests often do to a server, all through its API. */
export abstract class Shortcuts {
  private serial = 0;
  readonly anonymous = new Client(() => this.url);

  abstract get url(): string;
  /** The id of the active court that games are played at unless they name another. */
  abstract homeCourt(): Promise<string>;

  /** An account with no profile yet. */
  async account() {
    const email = `player${++this.serial}@example.com`;
    const { token } = await this.anonymous.call(register, { body: { email, password: PASSWORD } });
    return Object.assign(new TestPlayer(() => this.url, token), { email });
  }

  async player(
    profile: { handle?: string; displayName?: string; cityId?: number; timeZone?: string } = {},
  ) {
    const handle = profile.handle ?? `player_${this.serial + 1}`;
    const player = await this.account();
    const body = {
      handle,
      displayName: handle,
      cityId: NEW_YORK,
      position: 'guard',
      timeZone: 'UTC',
      ...profile,
    } as const;
    const { id, displayName } = await player.call(saveProfile, { body });
    return Object.assign(player, { id, handle, displayName });
  }

  async befriend(player: TestPlayer, ...others: TestPlayer[]) {
    for (const other of others) {
      await player.call(requestFriend, { body: { userId: other.id, via: 'search' } });
      await other.call(acceptFriend, { params: { userId: player.id } });
    }
  }

  /** New players who are all friends of each other: a number of them, or one per display name. */
  async friends(who: number | string[] = 2) {
    const players: TestPlayer[] = [];
    for (const displayName of typeof who === 'number' ? Array(who).fill(undefined) : who) {
      const player = await this.player(displayName && { displayName });
      await this.befriend(player, ...players);
      players.push(player);
    }
    return players;
  }

  /** A 21–15 win for `teamA` a minute ago. A string is a guest's name. */
  async game(teamA: Side, teamB: Side, changes: Partial<GameInput> = {}): Promise<GameInput> {
    const seat = (team: 'A' | 'B') => (who: TestPlayer | string) =>
      typeof who === 'string' ? { guestName: who, team } : { userId: who.id, team };
    const even = teamA.length === teamB.length && [1, 3, 5].includes(teamA.length);
    return {
      id: randomUUID(),
      format: even ? (`${teamA.length}v${teamA.length}` as '1v1') : 'pickup',
      courtId: changes.courtId ?? (await this.homeCourt()),
      playedAt: new Date(Date.now() - 60_000).toISOString(),
      teamAScore: 21,
      teamBScore: 15,
      players: [...teamA.map(seat('A')), ...teamB.map(seat('B'))],
      ...changes,
    };
  }

  async log(logger: TestPlayer, input: GameInput) {
    const [{ game, error }] = (await logger.call(logGames, { body: { games: [input] } })).results;
    if (!game) throw new Error(`The game was refused: ${JSON.stringify(error)}`);
    return game;
  }

  confirm(player: TestPlayer, { id, revision }: { id: string; revision: number }) {
    return player.call(confirmGame, { params: { id }, body: { revision } });
  }

  /** A 1v1 that the winner logs and the loser confirms. */
  async beat(winner: TestPlayer, loser: TestPlayer, changes: Partial<GameInput> = {}) {
    return this.confirm(loser, await this.log(winner, await this.game([winner], [loser], changes)));
  }
}
