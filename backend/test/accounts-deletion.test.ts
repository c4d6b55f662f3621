import { randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { deleteAccount, downloadData } from '@pickup/core/api/account';
import { login, register, requestReset } from '@pickup/core/api/auth';
import { getGame } from '@pickup/core/api/games';
import { getLadder } from '@pickup/core/api/ladder';
import { getNotifications } from '@pickup/core/api/notifications';
import { FORMER_PLAYER, getMe, saveProfile } from '@pickup/core/api/players';
import { DAY_MS, HOUR_MS } from '@pickup/core/rules/days';
import { expect, it } from 'vitest';
import { agree, fromNow, kingOf, newCourt } from './support/challenges';
import { upload } from './support/media';
import { comment, mark, publish } from './support/posts';
import { openSocket } from './support/socket';
import { useWorld } from './support/use-world';
import { NEW_YORK, PASSWORD, TestPlayer } from './support/world';

const world = useWorld();

// In the leaver's email, handle and name, and in all that they write, so that one search finds any of it.
const TRACE = 'zebulon';

const leave = (player: TestPlayer) => player.call(deleteAccount, { body: { password: PASSWORD } });

async function did(player: TestPlayer, method: string, address: string, body: object = {}) {
  const reply = await player.send(method, address, body);
  expect(reply.status, `${address}: ${JSON.stringify(reply.body)}`).toBeLessThan(300);
  return reply.body;
}

async function tablesHolding(trace: string) {
  const tables = await world.db.rows<{ name: string }>(
    `SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public'`,
  );
  const found = [];
  // Every other table is searched, whoever adds it. Place names are reference data, and there are many.
  for (const { name } of tables.filter((table) => !table.name.startsWith('place'))) {
    if (
      await world.db.maybeOne(`SELECT 1 FROM ${name} t WHERE t::text ILIKE $1 LIMIT 1`, [
        `%${trace}%`,
      ])
    )
      found.push(name);
  }
  return found;
}

async function filesIn(folder: string) {
  const root = path.join(world.server.app.config.DATA_DIR, folder);
  return (await readdir(root)).map((name) => path.join(root, name));
}

/** Logs an edited game with a guest, and an edit that still waits, and has `claimer` claim that guest. */
async function claimGuest(
  host: TestPlayer,
  opponent: TestPlayer,
  claimer: TestPlayer,
  guestName: string,
) {
  const guestId = randomUUID();
  const input = await world.game([host], [opponent], { format: 'pickup' });
  input.players.push({ guestId, guestName, team: 'A' });
  await world.confirm(opponent, await world.log(host, input));
  await did(host, 'PUT', `/games/${input.id}`, { ...input, teamBScore: 16 });
  const { url } = await did(host, 'POST', `/me/guests/${guestId}/claim-link`);
  await did(claimer, 'POST', `/claims/${url.split('/').at(-1)}`);
}

async function liveAFullLife() {
  const email = `${TRACE}@example.com`;
  const { token } = await world.anonymous.call(register, { body: { email, password: PASSWORD } });
  const me = new TestPlayer(() => world.url, token);
  const [friend, rival] = await world.friends();
  const { code } = (await friend.send('GET', '/me/invite')).body;
  const profile = {
    handle: `${TRACE}_23`,
    displayName: 'Sample Zebulon',
    cityId: NEW_YORK,
    position: 'guard',
    timeZone: 'UTC',
  } as const;
  const { id } = await me.call(saveProfile, {
    body: { ...profile, photoUrl: await upload(me), inviteCode: code },
  });
  Object.assign(me, { id, email });
  await did(friend, 'POST', `/friends/${id}/accept`);
  await world.befriend(me, rival);
  await did(me, 'POST', `/users/${(await world.player()).id}/block`);

  const courtId = await newCourt(world);
  const win = await world.beat(me, rival, { courtId });
  await did(me, 'PUT', `/games/${win.id}/workout`, { heartRate: 151, energy: 320 });
  await claimGuest(friend, rival, me, 'Zebulon');
  for (const [logger, disputer] of [
    [friend, me],
    [me, friend],
  ]) {
    const game = await world.log(logger, await world.game([logger], [disputer]));
    await did(disputer, 'POST', `/games/${game.id}/dispute`, {
      revision: 1,
      reason: 'Zebulon won',
    });
  }
  const challenge = await agree(me, rival);
  await did(me, 'POST', `/challenges/${challenge.id}/messages`, {
    text: 'Zebulon owns this court',
  });
  await did(me, 'POST', '/runs', {
    courtId,
    startsAt: fromNow(DAY_MS),
    format: '3v3',
    capacity: 6,
  });
  await did(me, 'POST', '/courts/requests', {
    name: 'Sample Yard',
    lat: 10,
    lng: 10,
    surface: 'outdoor',
  });
  await did(me, 'POST', `/courts/${courtId}/photos`, { url: await upload(me) });

  const contest = await did(me, 'POST', '/highlight-challenges', {
    title: 'Dunk on Zebulon',
    deadline: fromNow(DAY_MS),
  });
  const mine = await publish(me, {
    caption: 'Zebulon again',
    teamTag: 'Zebulons',
    taggedUserIds: [friend.id],
    gameId: win.id,
  });
  await publish(me, { type: 'story', caption: 'Zebulon today' });
  const theirs = await publish(friend, {
    type: 'highlight',
    challengeId: contest.id,
    taggedUserIds: [id],
  });
  await mark(me, theirs, 'like');
  await mark(friend, mine, 'repost');
  const remark = await comment(me, theirs, 'Zebulon approves');
  await upload(me);

  const report = (by: TestPlayer, kind: string, subjectId: string) =>
    did(by, 'POST', '/reports', { kind, subjectId, reason: 'other', note: 'About Zebulon' });
  await report(me, 'post', theirs.id);
  for (const [kind, subjectId] of [
    ['user', id],
    ['post', mine.id],
    ['comment', remark.id],
    ['game', win.id],
  ])
    await report(rival, kind, subjectId);
  await world.anonymous.call(requestReset, { body: { email } });
  await world.pass(60_000);
  return { me, friend, courtId, theirs };
}

it('hands over, and then erases, all that a player has left anywhere', async () => {
  const { me, friend, courtId, theirs } = await liveAFullLife();
  const download = JSON.stringify(await me.call(downloadData));
  for (const own of [
    me.email,
    'Zebulon won',
    'Zebulon owns',
    'Zebulon again',
    'Zebulon approves',
    'Sample Yard',
    '"heartRate":151',
  ])
    expect(download).toContain(own);
  expect(download).not.toMatch(new RegExp(`${friend.email}|\\$2[aby]\\$`));
  expect(await tablesHolding(TRACE)).toEqual(
    expect.arrayContaining(['users', 'guests', 'games', 'game_players', 'game_revisions']),
  );
  expect(await readFile((await filesIn('mail'))[0], 'utf8')).toContain(`To: ${me.email}`);
  const { closed } = await openSocket(world.url, me);

  await leave(me);

  await closed;
  expect((await me.attempt(getMe)).status).toBe(401);
  expect(await tablesHolding(TRACE)).toEqual([]);
  expect(await world.db.rows('SELECT * FROM workouts')).toEqual([]);
  expect(await filesIn('mail')).toEqual([]);
  expect(
    (await filesIn('media')).map((file) => theirs.mediaUrl.includes(path.basename(file))),
  ).toEqual([true]);
  expect(await kingOf(friend, courtId)).toBeNull();
  await world.pass(15 * DAY_MS);
  expect(await tablesHolding(TRACE)).toEqual([]);
  expect(await world.ledgerFaults()).toEqual([]);
  await world.player({ handle: `${TRACE}_23` });
  await world.anonymous.call(register, { body: { email: me.email, password: PASSWORD } });
});

it('leaves the winner their 1016 and a game against "Former player"', async () => {
  const [a, b] = await world.friends(['Sample Ace', 'Sample Blaze']);
  const { id } = await world.beat(a, b);
  await leave(b);
  expect(await a.me()).toMatchObject({ rep: 1016, wins: 1 });
  const { players } = await a.call(getGame, { params: { id } });
  expect(players.map(({ displayName }) => displayName)).toEqual(['Sample Ace', FORMER_PLAYER]);
  const ladder = await a.call(getLadder, { query: { scope: 'global' } });
  expect(ladder.items.map(({ player }) => player.id)).not.toContain(b.id);
  const notices = (await a.call(getNotifications)).items.map(({ text }) => text);
  expect(notices).toContain(`${FORMER_PLAYER} confirmed your 21–15 1v1 game.`);
  expect((await a.send('GET', `/users/${b.id}`)).status).toBe(404);
});

it('lets a pending loss confirm after the loser has left', async () => {
  const [a, b] = await world.friends();
  await world.log(a, await world.game([a], [b]));
  await leave(b);
  await world.pass(49 * HOUR_MS);
  expect((await a.me()).rep).toBe(1016);
  expect(await world.ledgerFaults()).toEqual([]);
});

it('erases a claimed guest’s name after the player who typed it has left', async () => {
  const [[host, opponent], claimer] = [await world.friends(), await world.player()];
  await claimGuest(host, opponent, claimer, 'Quillon');
  await leave(host);
  await leave(claimer);
  expect(await tablesHolding('quillon')).toEqual([]);
});

it('deletes nothing without the password, in the app or on the public page', async () => {
  const player = await world.player();
  expect((await player.attempt(deleteAccount)).status).toBe(400);
  expect((await player.attempt(deleteAccount, { body: { password: 'wrong' } })).status).toBe(403);
  const submit = (email: string, password: string) =>
    fetch(`${world.url}/delete-account`, {
      method: 'POST',
      body: new URLSearchParams({ email, password }),
    });
  expect((await submit(player.email, 'wrong')).status).toBe(401);
  expect(await (await submit('"><b>', 'wrong')).text()).toContain('value="&quot;&gt;&lt;b&gt;"');
  expect((await player.me()).id).toBe(player.id);
  expect((await submit(player.email, PASSWORD)).status).toBe(200);
  expect(
    (await world.anonymous.attempt(login, { body: { email: player.email, password: PASSWORD } }))
      .status,
  ).toBe(401);
});
