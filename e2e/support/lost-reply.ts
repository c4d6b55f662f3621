import type { Page } from '@playwright/test';
import { button } from './test';

/** Presses a button whose call reaches the server, and loses the reply. */
export async function pressAndLoseReply(page: Page, name: string, address: string) {
  await page.route(address, (route) =>
    route.request().method() === 'POST'
      ? route.fetch().then(() => route.abort())
      : route.continue(),
  );
  const lost = page.waitForEvent('requestfailed', (request) => request.method() === 'POST');
  await button(page, name).click();
  await lost;
  await page.unrouteAll({ behavior: 'wait' });
}
