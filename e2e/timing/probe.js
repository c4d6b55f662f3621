// Runs in the page before the app does, and notes when frames are painted.
(() => {
  /** What a player would notice. The dimming of a pressed control is left out: it proves nothing. */
  const ANSWERS = ['aria-selected', 'aria-checked', 'aria-hidden', 'aria-busy', 'value'];
  const PATIENCE_MS = 30_000;
  let action;
  let frame;

  function isShowing({ selector, text = '' }) {
    return [...document.querySelectorAll(selector)].some(
      (element) =>
        new RegExp(text).test(element.value || element.textContent) &&
        !element.closest('[aria-hidden="true"]') &&
        element.checkVisibility({ opacityProperty: true }),
    );
  }

  /** Runs ahead of the app's waiting tasks, which would add their time and change what is showing. */
  const afterPaint = (note) => scheduler.postTask(note, { priority: 'user-blocking' });

  function onFrame() {
    frame = undefined;
    const current = action;
    const { hasChanged, content } = current;
    afterPaint(() => {
      const elapsed = performance.now() - current.startedAt;
      const isDrawn = isShowing(content);
      if (hasChanged || isDrawn) current.answered ??= elapsed;
      if (isDrawn) current.resolve((current.drawn ??= elapsed));
    });
  }

  function onChange(isAnswer) {
    if (action?.startedAt === undefined || action.drawn !== undefined) return;
    action.hasChanged ||= isAnswer;
    frame ??= requestAnimationFrame(onFrame);
  }

  new MutationObserver((changes) =>
    onChange(changes.some((one) => !one.attributeName || ANSWERS.includes(one.attributeName))),
  ).observe(document, { subtree: true, childList: true, characterData: true, attributes: true });
  addEventListener('input', () => onChange(true), true);

  function onInput({ timeStamp }) {
    action.startedAt ??= timeStamp;
    // A field answers as the finger goes down, so there may be no change left to see.
    onChange(false);
  }
  for (const type of ['pointerup', 'keydown']) addEventListener(type, onInput, true);

  // The browser's own measure also covers the finger going down, and the frame reaching the screen.
  new PerformanceObserver((list) => {
    for (const { interactionId, duration } of list.getEntries())
      if (interactionId) action.slowestEvent = Math.max(action.slowestEvent, duration);
  }).observe({ type: 'event', durationThreshold: 16 });

  window.probe = {
    expect(content, startedAt) {
      action = { content, startedAt, slowestEvent: 0 };
      this.drawn = new Promise((resolve, reject) => {
        action.resolve = resolve;
        setTimeout(reject, PATIENCE_MS, new Error(`Nothing matched ${JSON.stringify(content)}`));
      });
    },
    read: () => ({ answered: Math.max(action.answered, action.slowestEvent), drawn: action.drawn }),
  };
  window.probe.expect({ selector: '[data-testid="home-rep"]' }, 0);
})();
