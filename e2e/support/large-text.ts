import type { BrowserContext, Page } from '@playwright/test';

declare global {
  var fontScale: number | undefined;
}

interface Fiber {
  return: Fiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/** Runs in the page. It scales each text as a phone does, within the cap of its React Native props. */
function scaleTexts() {
  const sheet = new CSSStyleSheet();
  document.adoptedStyleSheets = [sheet];

  function capOf(element: Element) {
    const key = Object.keys(element).find((name) => name.startsWith('__reactFiber'));
    // Maps are drawn outside React, and a phone does not scale them.
    if (!key) return 1;
    for (let fiber: Fiber | null = Reflect.get(element, key); fiber; fiber = fiber.return) {
      if (fiber.memoizedProps?.allowFontScaling === false) return 1;
      if (fiber.memoizedProps?.maxFontSizeMultiplier)
        return fiber.memoizedProps.maxFontSizeMultiplier;
    }
    return Infinity;
  }

  function scaleAll() {
    sheet.replaceSync('');
    const scale = globalThis.fontScale ?? 1;
    if (scale === 1) return;
    const texts = document.querySelectorAll<HTMLElement>('body [dir], [dir=auto] span');
    const rules = [...texts].map((text, index) => {
      const by = Math.min(scale, capOf(text));
      const { fontSize, lineHeight } = getComputedStyle(text);
      const height = lineHeight === 'normal' ? lineHeight : `${parseFloat(lineHeight) * by}px`;
      return { text, index, size: `${parseFloat(fontSize) * by}px`, height };
    });
    for (const { text, index } of rules) text.dataset.scaled = String(index);
    sheet.replaceSync(
      rules
        .map(
          ({ index, size, height }) =>
            `[data-scaled="${index}"] { font-size: ${size} !important; line-height: ${height} !important }`,
        )
        .join('\n'),
    );
  }

  new MutationObserver(scaleAll).observe(document, { childList: true, subtree: true });
  window.visualViewport?.addEventListener('resize', scaleAll);
}

/** React Native for Web ignores a phone's text size. This lets `setFontScale` play its part. */
export async function allowFontScale(context: BrowserContext, scale = 1) {
  await context.route('**/entry-*.js', async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll('fontScale:1,', 'fontScale:self.fontScale,');
    await route.fulfill({ response, body });
  });
  await context.addInitScript((first) => void (globalThis.fontScale = first), scale);
  await context.addInitScript(scaleTexts);
}

export function setFontScale(page: Page, scale: number) {
  return page.evaluate((next) => {
    globalThis.fontScale = next;
    window.visualViewport?.dispatchEvent(new Event('resize'));
  }, scale);
}
