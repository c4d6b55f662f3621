// Times the built app in Chromium with the CPU slowed four times: npm run bench:app
import { getMe } from '@pickup/core/api/players';
import { chromium, type Locator, type Page } from '@playwright/test';
import buildTemplate from '../backend/test/support/template';
import { World } from '../backend/test/support/world';
import { LAUNCH_OPTIONS, PHONE } from './support/browser';

const ROUNDS = 5;
const GAMES = 40;

const times = new Map<string, number[]>();
const note = (name: string, ms: number): void =>
  void times.set(name, [...(times.get(name) ?? []), ms]);

/** From the finger going down, and from it lifting, to the next frame that is painted. */
async function tap(page: Page, name: string, target: Locator): Promise<void> {
  await page.evaluate(`window.slowest = 0`);
  await target.click();
  await page.waitForTimeout(1200);
  note(`Tap: ${name}`, Number(await page.evaluate('window.slowest')));
}

await buildTemplate();
const world = await World.start();
const [me, rival] = await world.friends();
for (let count = 0; count < GAMES; count++)
  await (count % 2 ? world.beat(me, rival) : world.beat(rival, me));
const { id, rep } = await me.call(getMe);

const browser = await chromium.launch(LAUNCH_OPTIONS);
const session = {
  name: 'session',
  value: JSON.stringify({ token: me.token, userId: id, hasProfile: true }),
};
const context = await browser.newContext({
  ...PHONE,
  storageState: { cookies: [], origins: [{ origin: world.url, localStorage: [session] }] },
});
// Event Timing reports what took 16 ms or more, so anything quicker reads 0.
await context.addInitScript(`
  new PerformanceObserver((list) => {
    for (const entry of list.getEntries()) if (entry.interactionId) window.slowest = Math.max(window.slowest, entry.duration);
  }).observe({ type: 'event', durationThreshold: 16 });
  new MutationObserver(() => {
    if (!window.drawnAt && document.getElementById('root')?.textContent.includes('${rep}')) window.drawnAt = performance.now();
  }).observe(document, { childList: true, subtree: true });`);
const page = await context.newPage();
const devTools = await context.newCDPSession(page);
await devTools.send('Emulation.setCPUThrottlingRate', { rate: 4 });

for (let round = 0; round <= ROUNDS; round++) {
  await page.goto(`${world.url}/app/`);
  const drawnAt = await (
    await page.waitForFunction(() => Reflect.get(window, 'drawnAt'))
  ).jsonValue();
  note('Home draws from cache', Number(drawnAt));
  await page.waitForTimeout(2500);
  for (const name of ['Friends', 'Profile', 'Courts', 'Home'])
    await tap(page, `${name} tab`, page.getByRole('tab', { name }));
  await tap(page, 'Log Game', page.getByRole('button', { name: 'Log Game' }).last());
  await tap(page, 'a format', page.getByRole('button', { name: /^3v3/ }));
  await page.evaluate(`localStorage.removeItem('${id}:log-draft')`);
  // The first round only fills the caches.
  if (round === 0) times.clear();
}

console.log(`| Action | Median ms of ${ROUNDS} |\n|---|--:|`);
for (const [name, all] of times)
  console.log(`| ${name} | ${all.sort((a, b) => a - b)[ROUNDS >> 1]?.toFixed(0)} |`);
await browser.close();
await world.stop();
