import type { Page } from '@playwright/test';
import { SMALL_PHONE } from './support/browser';
import { enterScore, pickCourt, row } from './support/log-game';
import { button, expect, seen, test } from './support/test';
import { textFaults } from './support/text-faults';

const LARGEST_TEXT = { viewport: SMALL_PHONE, fontScale: 2 };

/** Waits for `text`, then for every text to fit. A name may still end in an ellipsis. */
async function expectFit(page: Page, text: string) {
  await expect(seen(page, text).first()).toBeVisible();
  const faults = async () => (await textFaults(page)).filter(({ kind }) => kind !== 'shortened');
  await expect.poll(faults, { message: `the screen with “${text}”` }).toEqual([]);
}

test('a game is logged on a small phone with the largest text', async ({ world, open }) => {
  const [a] = await world.friends(['Sample Ace', 'Sample Blaze']);
  await world.homeCourt();
  const page = await open(a, '/log', LARGEST_TEXT);
  await expect(seen(page, 'One on one')).toHaveCSS('font-size', '19.5px');
  await expectFit(page, 'What did you play?');
  await row(page, '1v1').click();
  await expectFit(page, 'When and where?');
  await pickCourt(page, 'Test Court');
  await button(page, 'Add to side B').click();
  await expectFit(page, 'Sample Blaze');
  await row(page.getByRole('dialog'), 'Sample Blaze').click();
  await expect(row(page, 'Remove Sample Blaze')).toBeVisible();
  await expectFit(page, 'Who played?');
  await button(page, 'Next').click();
  await enterScore(page, [121, 115]);
  await button(page, 'Add player stats').click();
  await expectFit(page, 'Leave blank');
  await button(page, 'Review').click();
  await expectFit(page, 'Look right?');
  await button(page, 'Submit game').click();
  await expectFit(page, 'Awaiting confirmation');
});

test('the main screens fit a small phone with the largest text', async ({ world, open }) => {
  const [a, b] = await world.friends(['Sample Ace', 'Sample Blaze']);
  const game = await world.beat(a, b);
  await world.log(b, await world.game([b], [a]));
  const page = await open(a, '/', LARGEST_TEXT);
  await expectFit(page, 'You lost 15–21');
  for (const [route, text] of [
    [`/game/${game.id}`, 'Your odds of winning'],
    ['/ladder', 'Sample Blaze'],
    ['/profile', '#1 in the world'],
    [`/player/${b.id}`, 'Day streak'],
    [`/compare/${b.id}`, 'Last meetings'],
    ['/friends', 'Sample Blaze'],
    ['/qr?mode=mine', 'A friend scans this'],
  ]) {
    await page.goto(`/app${route}`);
    await expectFit(page, text);
  }
});
