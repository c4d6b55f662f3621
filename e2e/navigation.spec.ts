import { button, expect, test } from './support/test';

test('the keyboard reaches only the screen in front', async ({ world, open }) => {
  const page = await open(await world.player(), '/friends');
  const search = page.getByLabel('Search by name or @handle');
  const takesFocus = () =>
    search.evaluate((box) => {
      box.focus();
      return document.activeElement === box;
    });
  await expect.poll(takesFocus).toBe(true);

  await button(page, 'Invite').click();
  await expect.poll(takesFocus).toBe(false);
  await button(page, 'Back').click();
  await expect.poll(takesFocus).toBe(true);

  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect.poll(takesFocus).toBe(false);
  await page.getByRole('tab', { name: 'Friends' }).click();
  await expect.poll(takesFocus).toBe(true);
});
