import path from 'node:path';
import type { CDPSession, Locator, Page } from '@playwright/test';

const FINGER_DOWN_MS = 80;
/** A player reads a screen before the next tap, which lets its calls finish. */
const READING_MS = 500;
const TRACED = [
  'devtools.timeline',
  'disabled-by-default-devtools.timeline',
  'disabled-by-default-v8.cpu_profiler',
];

/** What has to be in front and visible for a screen to count as drawn. `text` is a pattern. */
export interface Content {
  selector: string;
  text?: string;
}

export interface Timing {
  answered?: number;
  drawn: number;
  /** The main thread's time until then, slowdown included. Other work on the machine moves it least. */
  cpu: number;
}

/** Times one page's actions, with the help of probe.js inside it. */
export class Stopwatch {
  readonly timings = new Map<string, Timing[]>();

  private constructor(
    private readonly page: Page,
    private readonly devTools: CDPSession,
    private readonly traces?: string,
  ) {}

  /** With `traces`, each action's latest trace is saved in that folder, for Chrome's DevTools. */
  static async attach(page: Page, slowdown: number, traces?: string) {
    await page.addInitScript({ path: path.join(import.meta.dirname, 'probe.js') });
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setCPUThrottlingRate', { rate: slowdown });
    await devTools.send('Performance.enable', { timeDomain: 'threadTicks' });
    return new Stopwatch(page, devTools, traces);
  }

  async launch(name: string, url: string) {
    await this.page.goto('about:blank');
    const { drawn, cpu } = await this.time(name, async () => {
      await this.page.goto(url, { waitUntil: 'commit' });
      await this.untilDrawn();
    });
    this.note(name, { drawn, cpu });
  }

  async tap(name: string, target: Locator, content: Content) {
    // Finding the target is Playwright's work on the page's thread, so it is done beforehand.
    await target.hover();
    await this.interact(name, content, async () => {
      await this.page.mouse.down();
      await this.page.waitForTimeout(FINGER_DOWN_MS);
      await this.page.mouse.up();
    });
  }

  async type(name: string, key: string, content: Content) {
    await this.interact(name, content, () => this.page.keyboard.press(key));
  }

  private async interact(name: string, content: Content, act: () => Promise<unknown>) {
    await this.page.evaluate(`probe.expect(${JSON.stringify(content)})`);
    // The wait starts first, so that none of Playwright's work falls between the tap and its frame.
    this.note(name, await this.time(name, () => Promise.all([this.untilDrawn(), act()])));
  }

  private untilDrawn() {
    return this.page.evaluate('probe.drawn');
  }

  private async time(name: string, act: () => Promise<unknown>): Promise<Timing> {
    const tracer = this.traces ? this.page.context().browser() : null;
    const file = `${this.traces}/${name.replace(/\W+/g, '-')}.json`;
    await tracer?.startTracing(this.page, { path: file, categories: TRACED });
    // The profiler starts when a script next runs, which must not be the action's own.
    if (tracer) await this.page.evaluate('undefined');
    await this.page.waitForTimeout(READING_MS);
    const before = await this.threadTime();
    await act();
    const cpu = (await this.threadTime()) - before;
    await this.page.waitForTimeout(READING_MS);
    await tracer?.stopTracing();
    return { ...(await this.page.evaluate<Omit<Timing, 'cpu'>>('probe.read()')), cpu };
  }

  private async threadTime() {
    const { metrics } = await this.devTools.send('Performance.getMetrics');
    return 1000 * metrics.find(({ name }) => name === 'ThreadTime')!.value;
  }

  private note(name: string, timing: Timing) {
    this.timings.set(name, [...(this.timings.get(name) ?? []), timing]);
  }
}
