import { button, expect, inspect, seen, test } from './support/test';

test('the ladder moves live, pins my rank, and stays readable offline', async ({ world, open }) => {
  const [a, b] = await world.friends(['Sample Ace', 'Sample Blaze']);
  const page = await open(b, '/ladder');
  await expect(seen(page, 'Nobody is ranked here yet')).toBeVisible();
  await expect(page.getByTestId('my-rank')).toContainText('Unranked');

  await world.confirm(a, await world.log(b, await world.game([a], [b])));
  await expect(page.getByTestId('ladder-row')).toHaveText([
    /Sample Ace.*1016/,
    /Sample Blaze.*984/,
  ]);
  await expect(page.getByTestId('my-rank')).toHaveText(/^II.*984/);
  await inspect(page, 'ladder');

  await page.context().setOffline(true);
  await expect(seen(page, 'Offline', { exact: true })).toBeVisible();
  await expect(page.getByTestId('ladder-row')).toHaveCount(2);
  await page.getByRole('radio', { name: 'Friends' }).click();
  await expect(seen(page, 'Not saved on this phone yet')).toBeVisible();
  await page.context().setOffline(false);
  await expect(page.getByTestId('ladder-row')).toHaveCount(2);
});

test('a confirmed game shows my rank on its result, on Home and on my card', async ({
  world,
  open,
}) => {
  const [a, b] = await world.friends(['Sample Ace', 'Sample Blaze']);
  const game = await world.log(a, await world.game([a], [b]));
  const page = await open(b, '/profile');
  await expect(seen(page, 'Not on the ladder yet')).toBeVisible();
  await page.goto(`/app/game/${game.id}`);
  await button(page, 'Confirm').click();
  await expect(seen(page, '#2 in the world')).toBeVisible();
  await seen(page, '#2 in New York City').click();
  await expect(page.getByTestId('my-rank')).toHaveText(/^II.*984/);

  await page.goto('/app');
  await expect(page.getByTestId('home-rank')).toHaveText('#2 in New York City');
  await world.beat(b, a);
  await expect(page.getByTestId('home-rank')).toHaveText('#1 in New York City');
});

test('a link opened signed out leads to Sign in, and is kept for afterwards', async ({
  world,
  open,
}) => {
  const page = await open(null, '/ladder');
  await expect(page).toHaveURL(/\/app\/sign-in$/);
  const { token, id } = await world.player();
  const session = JSON.stringify({ token, userId: id, hasProfile: true });
  await page.evaluate((value) => localStorage.setItem('session', value), session);
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Ladder' })).toBeVisible();
});
