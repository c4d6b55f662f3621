import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { expect, inspect, seen, test } from './support/test';

/** Read from the folder, so that a new screen cannot be left out. */
function routesIn(group: string) {
  return readdirSync(`mobile/app/${group}`, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map(
      (file) => `/${file.replaceAll('\\', '/').replace(/\(\w+\)\/|(^|\/)index\.tsx$|\.tsx$/g, '')}`,
    )
    .map((route) => route.replace(/^\/index$/, '/'))
    .sort();
}

const PARTS = 3;
for (let part = 0; part < PARTS; part++) {
  test(`every route opens with no console error or serious axe finding (${part + 1} of ${PARTS})`, async ({
    world,
    open,
  }) => {
    const [me, rival] = [
      await world.staff(),
      await world.player({ displayName: 'Sample Rival With A Rather Long Name' }),
    ];
    await world.befriend(me, rival);
    const game = await world.beat(me, rival);
    await world.log(rival, await world.game([rival], [me]));
    // Any other screen gets an id that does not exist, and has to say so.
    const ids = {
      game: game.id,
      court: game.courtId,
      player: rival.id,
      compare: rival.id,
      achievements: rival.id,
    };

    const page = await open(me);
    for (const route of routesIn('(player)').filter((_, index) => index % PARTS === part)) {
      await page.goto(`/app${route.replace(/\[\w+\]/, ids[route.split('/')[1]] ?? randomUUID())}`);
      await expect(page.getByRole('heading', { level: 1 }), route).toBeVisible();
      await inspect(page, `route${route.replace(/\W+/g, '-')}`);
      await expect(
        seen(page, /This screen crashed|This did not load|That link leads nowhere/),
        route,
      ).toHaveCount(0);
    }
  });
}

test('every route before sign-in opens, and so does a wrong address', async ({ world, open }) => {
  for (const route of [...routesIn('(auth)'), '/nowhere']) {
    const page = await open(route === '/profile-setup' ? await world.account() : null, route);
    await expect(page.getByRole('button').first(), route).toBeVisible();
    await inspect(page, `route${route.replace(/\W+/g, '-')}`);
    await page.close();
  }
});
