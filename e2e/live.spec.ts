import { getGame } from '@pickup/core/api/games';
import { saveWorkout } from '@pickup/core/api/live';
import { addToSide, pickCourt, row } from './support/log-game';
import { button, expect, inspect, seen, test } from './support/test';

test('a game scored live is seen by its opponent, survives a restart, and ends confirmed', async ({
  world,
  open,
}) => {
  const [a, b] = await world.friends(['Sample Ace', 'Sample Blaze']);
  await world.homeCourt();
  const [page, watcher] = [await open(a, '/log'), await open(b)];
  await row(page, '1v1').click();
  await pickCourt(page, 'Test Court');
  await addToSide(page, 'B', 'Sample Blaze');
  await button(page, 'Next').click();
  await button(page, 'Score it live').click();

  await button(page, 'Finish').click();
  await expect(seen(page, 'It is tied')).toBeVisible();
  for (const tap of [
    '3 for Sample Ace',
    '2 for Sample Blaze',
    'Rebound · 0',
    '3 for Sample Blaze',
    'Undo',
  ])
    await button(page, tap).click();
  const watched = watcher.getByRole('group', { name: 'Live game' });
  await expect(watched).toContainText(/Sample Ace3Sample Blaze2/);
  await inspect(page, 'live-scoreboard');
  await inspect(watcher, 'live-watching');

  await page.goto('/app/');
  await row(page, 'Keep scoring · 3–2').click();
  await page.context().setOffline(true);
  await button(page, '2 for Sample Ace').click();
  await page.context().setOffline(false);
  await expect(watched).toContainText(/Sample Ace5Sample Blaze2/);

  await button(page, 'Finish').click();
  await button(page, 'Submit game').click();
  await page.waitForURL(/\/game\/[\w-]+$/);
  await expect(watched).toHaveCount(0);
  await watcher
    .getByTestId('inbox-game')
    .getByRole('button', { name: /^Confirm/ })
    .click();
  const params = { id: page.url().split('/').at(-1)! };
  await expect
    .poll(() => a.call(getGame, { params }))
    .toMatchObject({
      status: 'confirmed',
      teamAScore: 5,
      teamBScore: 2,
      players: { 0: { rebounds: 1, repDelta: 16 } },
    });

  await a.call(saveWorkout, { params, body: { heartRate: 151.4 } });
  await page.reload();
  await expect(page.getByRole('group', { name: 'Average BPM: 151' })).toBeVisible();
});
