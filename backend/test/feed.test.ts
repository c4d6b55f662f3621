import { type FeedItem, getFeed, getTrending } from '@pickup/core/api/feed';
import { unfriend } from '@pickup/core/api/friends';
import { voidGame } from '@pickup/core/api/games';
import { deletePost, unmarkPost } from '@pickup/core/api/posts';
import { DAY_MS, HOUR_MS } from '@pickup/core/rules/days';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MANY_LOOK_UPS } from '../src/features/feed/latest-cards';
import { clock } from './support/clock';
import { allPages, comment, mark, publish } from './support/posts';
import { POSTGRES_URL } from './support/template';
import { useWorld } from './support/use-world';
import type { TestPlayer } from './support/world';

const world = useWorld();

const cards = async (player: TestPlayer, kind: FeedItem['kind']) =>
  (await allPages(player, getFeed, 100)).filter((item) => item.kind === kind);

test('a day’s games fold into one card by the player’s own zone, and follow a void', async () => {
  const a = await world.player({ timeZone: 'America/New_York' });
  const [opponent, viewer, staff] = [
    await world.player(),
    await world.player(),
    await world.staff(),
  ];
  await world.befriend(a, opponent, viewer);
  const earlier = await world.beat(a, opponent, { playedAt: '2025-03-01T15:00:00Z' });
  await world.beat(a, opponent, { playedAt: '2025-03-02T20:00:00Z' });
  const late = await world.beat(opponent, a, { playedAt: '2025-03-03T03:00:00Z' });
  await world.log(a, await world.game([a], [opponent]));

  expect(await cards(viewer, 'games')).toMatchObject([
    {
      day: '2025-03-02',
      at: late.playedAt,
      wins: 1,
      losses: 1,
      repDelta: 15 - 19,
      games: [
        { scored: 15, allowed: 21 },
        { scored: 21, allowed: 15, courtName: 'Test Court' },
      ],
    },
    { day: '2025-03-01', wins: 1, losses: 0, repDelta: 16 },
  ]);
  expect(await cards(viewer, 'takeover')).toMatchObject([
    { player: { id: a.id }, dethroned: false },
  ]);
  expect(JSON.stringify(await allPages(viewer, getFeed, 100))).not.toContain(opponent.id);
  expect((await staff.call(getFeed)).items).toEqual([]);

  for (const { id } of [earlier, late])
    await staff.call(voidGame, { params: { id }, body: { reason: 'Made up' } });
  expect(await cards(viewer, 'games')).toMatchObject([
    { at: '2025-03-02T20:00:00.000Z', wins: 1, losses: 0 },
  ]);
  expect(await cards(viewer, 'takeover')).toEqual([]);
});

test('a friend’s achievement is in the feed', async () => {
  const [a, b] = await world.friends();
  await world.beat(a, b, { teamAScore: 100 });
  expect(await cards(b, 'achievement')).toContainEqual(
    expect.objectContaining({ code: 'points_100', player: expect.objectContaining({ id: a.id }) }),
  );
});

test('pages of any size hold each card once, newest first, and a repost comes and goes', async () => {
  const [me, ...friends] = await world.friends(4);
  const strangers = await publish(await world.player());
  const posts = [];
  for (const author of [me, ...friends, friends[0], friends[0], friends[0]])
    posts.unshift((await publish(author)).id);
  await publish(friends[1], { type: 'story' });
  await mark(friends[2], strangers, 'repost');

  const whole = await allPages(me, getFeed, 100);
  expect(whole.flatMap((item) => item.post?.id ?? [])).toEqual([strangers.id, ...posts]);
  for (const limit of [1, 2, 3]) expect(await allPages(me, getFeed, limit)).toEqual(whole);
  await friends[2].call(unmarkPost, { params: { id: strangers.id, mark: 'repost' } });
  expect(await cards(me, 'repost')).toEqual([]);
});

/** Gives a player enough idle friends for the latest cards of their circle to be noted. */
async function enlargeCircle({ id }: TestPlayer) {
  await world.db.run(
    `WITH idle AS (INSERT INTO users (id, created_at, terms_accepted_at)
       SELECT gen_random_uuid(), $2, $2 FROM generate_series(1, ${MANY_LOOK_UPS}) RETURNING id)
     INSERT INTO friendships (user_id, other_id, status, invited_via, created_at)
     SELECT $1, id, 'accepted', 'search', $2 FROM idle`,
    [id, new Date()],
  );
}
const notedFriends = async ({ id }: TestPlayer) =>
  (
    await world.db.rows<{ id: string }>(
      'SELECT friend_id AS id FROM latest_cards WHERE viewer_id = $1',
      [id],
    )
  ).map((row) => row.id);

test('a large circle gets the same feed as a small one, through every change of cards and friends', async () => {
  const [large, small, staff] = [await world.player(), await world.player(), await world.staff()];
  const [a, b, c, d, idle] = await world.friends(5);
  const newcomer = await world.player();
  const sameFeeds = async () => {
    const expected = await allPages(small, getFeed, 100);
    const ofFriends = (items: FeedItem[]) =>
      items
        .filter(({ player }) => player.id !== large.id && player.id !== small.id)
        .map(({ id }) => id);
    for (const limit of [1, 3])
      expect(ofFriends(await allPages(large, getFeed, limit))).toEqual(ofFriends(expected));
  };
  for (const viewer of [large, small]) await world.befriend(viewer, a, b, c, d, idle);
  await enlargeCircle(large);
  for (const author of [a, b, c, d]) await publish(author);
  await sameFeeds();
  expect(await notedFriends(large)).toHaveLength(MANY_LOOK_UPS + 5);
  expect(await notedFriends(small)).toEqual([]);

  const later = async <T>(act: () => Promise<T>) => {
    await world.pass(1000);
    const outcome = await act();
    await sameFeeds();
    return outcome;
  };
  const posts = [];
  for (const author of [idle, a, b])
    posts.push([author, await later(() => publish(author))] as const);
  for (const [author, params] of posts) await later(() => author.call(deletePost, { params }));
  await later(() => world.beat(c, d, { playedAt: '2025-03-01T15:00:00Z' }));
  await later(() => world.beat(c, d));
  for (const author of [a, b, idle]) await later(() => publish(author));
  const game = await later(() => world.beat(c, d));
  await later(() => staff.call(voidGame, { params: game, body: { reason: 'Made up' } }));

  await publish(newcomer);
  for (const viewer of [large, small]) {
    await world.befriend(viewer, newcomer);
    await viewer.call(unfriend, { params: { userId: c.id } });
  }
  await sameFeeds();
});

test.runIf(POSTGRES_URL)(
  'a card that is being saved while a large circle is read is not missed',
  async () => {
    const [me, slow, ...others] = await world.friends(4);
    await enlargeCircle(me);
    for (const author of others) await publish(author);
    await world.pass(1000);
    const newest = async () => (await me.call(getFeed, { query: { limit: 1 } })).items[0];
    await world.db.transaction(async (tx) => {
      await tx.run(`INSERT INTO user_achievements VALUES ($1, 'wins_5', $2)`, [
        slow.id,
        new Date(),
      ]);
      expect((await newest()).kind).toBe('post');
    });
    expect(await newest()).toMatchObject({ code: 'wins_5', player: { id: slow.id } });
  },
);

test('trending scores are the formula’s, and move with the next like', async () => {
  await world.pass(8 * DAY_MS);
  const [author, a, b] = await world.friends(3);
  const old = await publish(author);
  await mark(a, old, 'like');
  await mark(a, old, 'repost');
  await mark(b, old, 'save');
  await comment(b, old);
  clock.advance(5 * HOUR_MS);
  const [fresh, vain] = [await publish(author), await publish(author)];
  await mark(a, fresh, 'like');
  await mark(author, vain, 'repost');
  await mark(a, await publish(author, { type: 'story' }), 'like');
  clock.advance(2 * HOUR_MS);

  expect((await a.call(getTrending)).items).toMatchObject([
    { id: old.id, score: expect.closeTo(7 / 27, 2) },
    { id: fresh.id, score: expect.closeTo(1 / 8, 2) },
    { id: vain.id, score: 0 },
  ]);
  await comment(b, fresh);
  expect((await a.call(getTrending)).items[0].id).toBe(fresh.id);
});

test('every page of trending equals sorting all of the week’s posts by the formula', async () => {
  await world.pass(8 * DAY_MS);
  const [author, blocked, viewer] = [
    await world.player(),
    await world.player(),
    await world.player(),
  ];
  await viewer.send('POST', `/users/${blocked.id}/block`);
  // Ages end on the half hour, so that no post leaves the week while the test runs.
  const samples = fc.sample(
    fc.record({
      points: fc.oneof(fc.nat(3), fc.nat(40), fc.nat(100_000)),
      hours: fc.nat(200).map((hours) => hours + 0.5),
      hidden: fc.nat(9).map((roll) => roll === 0),
    }),
    { seed: 8, numRuns: 400 },
  );
  const start = Date.now();
  const stored = await world.db.rows<{ id: string; points: number; at: string; author: string }>(
    `INSERT INTO posts (author_id, type, media_url, media_kind, aspect, caption, points, created_at)
     SELECT author, 'post', gen_random_uuid(), 'photo', 1, '', points, at
     FROM json_to_recordset($1::text::json) AS s(author uuid, points int, at timestamptz)
     RETURNING id, points, created_at AS at, author_id AS author`,
    [
      JSON.stringify(
        samples.map(({ points, hours, hidden }) => ({
          points,
          author: (hidden ? blocked : author).id,
          at: new Date(start - hours * HOUR_MS),
        })),
      ),
    ],
  );
  const week = stored.filter(
    (post) => post.author === author.id && Date.parse(post.at) > start - 7 * DAY_MS,
  );

  for (const limit of [7, 100]) {
    const listed = await allPages(viewer, getTrending, limit);
    // The top post's score gives away the instant that the server ranked at.
    const top = week.find(({ id }) => id === listed[0].id)!;
    const now = Date.parse(top.at) + ((top.points / listed[0].score) ** (2 / 3) - 2) * HOUR_MS;
    expect(now).toBeGreaterThanOrEqual(start - 1);
    expect(now).toBeLessThanOrEqual(Date.now());
    const score = (post: typeof top) =>
      post.points / ((now - Date.parse(post.at)) / HOUR_MS + 2) ** 1.5;
    const sorted = week.toSorted(
      (a, b) => score(b) - score(a) || b.at.localeCompare(a.at) || (a.id < b.id ? 1 : -1),
    );
    expect(listed.map(({ id }) => id)).toEqual(sorted.map(({ id }) => id));
  }
});

test('a forged cursor is refused or harmless, never a server error', async () => {
  const player = await world.player();
  const forged = [
    [],
    ['x', 1],
    [0, 0, 0, player.id],
    [0, 1e-7, 0, player.id],
    [1e15, 1, 1, player.id],
    [3e13, 4e9, 3e13, player.id],
    ['2020-01-01T00:00:00Z', 2 ** 53 - 1],
  ];
  for (const path of ['/feed', '/explore', '/stories', '/me/saved', '/highlight-challenges']) {
    for (const key of forged) {
      const cursor = Buffer.from(JSON.stringify(key)).toString('base64url');
      expect([200, 400]).toContain((await player.send('GET', `${path}?cursor=${cursor}`)).status);
    }
  }
});
