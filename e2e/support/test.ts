import { AxeBuilder } from '@axe-core/playwright';
import {
  test as base,
  type Browser,
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
} from '@playwright/test';
import { type TestPlayer, World } from '../../backend/test/support/world';
import { PHONE, SMALL_PHONE } from './browser';

export { expect };

// Chromium itself logs every refused or offline request. Those are states under test, not faults.
const NETWORK_NOISE =
  /^Failed to load resource: (net::|.* status of (4\d\d|503))|^WebSocket connection to/;

type Open = (
  player: TestPlayer | null,
  route?: string,
  options?: BrowserContextOptions & { browser?: Browser },
) => Promise<Page>;

export const test = base.extend<{ settings: Record<string, string>; world: World; open: Open }>({
  settings: [{}, { option: true }],

  /** A server and database of this test's own. */
  world: async ({ settings }, use) => {
    const world = await World.start(settings);
    await use(world);
    await world.stop();
  },

  /** Opens a route on a new phone, signed in as `player`. Any console error fails the test. */
  open: async ({ browser: shared, world }, use) => {
    const contexts: BrowserContext[] = [];
    const errors: string[] = [];
    await use(async (player, route = '/', { browser = shared, ...options } = {}) => {
      const session = player && {
        token: player.token,
        userId: player.id,
        hasProfile: player.handle !== '',
      };
      const localStorage = session ? [{ name: 'session', value: JSON.stringify(session) }] : [];
      const storageState = { cookies: [], origins: [{ origin: world.url, localStorage }] };
      const context = await browser.newContext({
        ...PHONE,
        baseURL: world.url,
        storageState,
        permissions: [],
        ...options,
      });
      contexts.push(context);
      context.on('weberror', (error) => errors.push(error.error().stack ?? error.error().message));
      context.on('console', (message) => {
        if (message.type() === 'error' && !NETWORK_NOISE.test(message.text()))
          errors.push(message.text());
      });
      const page = await context.newPage();
      await page.goto(`/app${route}`);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(errors, 'console errors').toEqual([]);
  },
});

/** Text on the screen in front. Covered screens and visited tabs stay in the page, hidden from readers. */
export function seen(page: Page, text: string | RegExp, options?: { exact?: boolean }) {
  const inFront = page.locator(':not([aria-hidden="true"] *, [aria-hidden="true"]):visible');
  return page.getByText(text, options).and(inFront);
}

export function button(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Fails on a serious accessibility finding. With SCREENSHOTS set to a folder, it saves both phone sizes. */
export async function inspect(page: Page, name: string) {
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  const folder = process.env.SCREENSHOTS;
  for (const size of folder ? [SMALL_PHONE, PHONE.viewport] : []) {
    await page.setViewportSize(size);
    await page.waitForTimeout(400);
    await page.screenshot({ path: `${folder}/${name}-${size.width}.png` });
  }
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    // The navigator hides covered screens from readers but leaves them in the page.
    .exclude('[aria-hidden="true"]')
    .analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(
    serious.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)}`),
    `accessibility of ${name}`,
  ).toEqual([]);
}
