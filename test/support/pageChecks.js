import axe from 'axe-core';

const CONTROLS =
  'a, button, input, textarea, [role=button], [role=link], [role=tab], [role=radio], [role=checkbox], [role=switch], [role=slider]';

/** Waits until the page has drawn a few frames with no change, so that nothing is mid-fade. */
const settled = (page) =>
  page.evaluate(async () => {
    let stillFrames = 0;
    const observer = new MutationObserver(() => (stillFrames = 0));
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    while (stillFrames++ < 4) await new Promise(requestAnimationFrame);
    observer.disconnect();
  });

// None of what this leaves out bears on a serious fault.
const LEAN_AXE = {
  resultTypes: ['violations'],
  selectors: false,
  preload: false,
  rules: { region: { enabled: false } },
};

/** What axe-core calls serious or critical. `options` go to axe. */
export async function accessFaults(page, options = {}) {
  await settled(page);
  if (await page.evaluate(() => !globalThis.axe)) await page.evaluate(axe.source);
  return page.evaluate(
    async (asked) => {
      const { violations } = await globalThis.axe.run(asked);
      return violations
        .filter(({ impact }) => ['serious', 'critical'].includes(impact))
        .flatMap(({ id, nodes }) =>
          nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`),
        );
    },
    { ...LEAN_AXE, ...options },
  );
}

/** The controls that are not in the Tab order, or that show no ring when the keyboard is on them. */
export async function keyboardFaults(page) {
  // After one key press, the browser treats focus given by a script as the keyboard's.
  await page.keyboard.press('Tab');
  return page
    .locator(CONTROLS)
    .filter({ visible: true })
    .evaluateAll(async (controls) => {
      const lookOf = (control) =>
        [control, control.parentElement]
          .map((element) => getComputedStyle(element))
          .flatMap((style) => [style.outlineStyle, style.borderColor, style.opacity])
          .join();

      const faults = [];
      for (const control of controls) {
        if (control.matches(':disabled, [aria-disabled=true], [aria-hidden=true]')) continue;
        // Awaited, so that React has drawn a field's own ring.
        await document.activeElement.blur();
        const before = lookOf(control);
        await control.focus({ preventScroll: true });
        const isReached = control.tabIndex >= 0 && document.activeElement === control;
        if (!isReached || lookOf(control) === before)
          faults.push(control.ariaLabel ?? control.textContent);
      }
      return faults;
    });
}

/** The texts and controls that stick out sideways of what holds them, unless that scrolls sideways. */
export async function overflows(page) {
  await settled(page);
  return page
    .locator(`div[dir], h1, ${CONTROLS}`)
    .filter({ visible: true })
    .evaluateAll((elements) => {
      const isFrame = ({ overflowX, backgroundColor }) =>
        overflowX !== 'visible' || backgroundColor !== 'rgba(0, 0, 0, 0)';

      function sticksOut(element) {
        const box = element.getBoundingClientRect();
        const spill = getComputedStyle(element).overflowX === 'visible' && element.dir;
        const right = Math.max(box.right, spill ? box.left + element.scrollWidth : 0);
        for (let frame = element.parentElement; frame; frame = frame.parentElement) {
          const style = getComputedStyle(frame);
          if (['auto', 'scroll'].includes(style.overflowX)) return false;
          const edge = frame.getBoundingClientRect();
          if (isFrame(style) && (box.left < edge.left - 1 || right > edge.right + 1)) return true;
        }
        return false;
      }
      return elements.filter(sticksOut).map((element) => element.ariaLabel ?? element.textContent);
    });
}

/** Does what a phone's text size setting does, up to each text's `maxFontSizeMultiplier`. */
export const enlargeText = (page, scale) =>
  page.locator('[dir], [dir] span, input').evaluateAll((texts, asked) => {
    // The web build drops that prop, so only React's own record of the element has it.
    function limitOf(text) {
      let fiber = text[Object.keys(text).find((key) => key.startsWith('__reactFiber'))];
      while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return;
      return fiber?.memoizedProps.maxFontSizeMultiplier ?? Infinity;
    }

    const changes = texts.map((text) => {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(text);
      const factor = /ionicons/i.test(fontFamily) ? 1 : Math.min(asked, limitOf(text));
      const scaled = (size) => `${parseFloat(size) * factor}px`;
      return [text, { fontSize: scaled(fontSize), lineHeight: scaled(lineHeight) }];
    });
    for (const [text, sizes] of changes) Object.assign(text.style, sizes);
  }, scale);
