/** The candle chart on a page, and its controls. */
export function chartOn(page) {
  const plot = (name = /^Bitcoin, .* candles? from/) => page.getByRole('img', { name });
  const radio = (title) => page.getByRole('radio', { name: new RegExp(`^${title},`) });
  const summary = () => plot().getAttribute('aria-label');

  /** How many candles are on screen, and the times of the first and last. */
  async function view() {
    const [, count, from, to] = /^Bitcoin, ([\d,]+) .* from (.+?) to (.+), (?:up|down)/.exec(
      await summary(),
    );
    return { count: Number(count.replace(',', '')), from: Date.parse(from), to: Date.parse(to) };
  }

  /** The view once `work` has changed it and the last frame is drawn. */
  async function viewAfter(work) {
    const before = await summary();
    await work();
    await plot(before).waitFor({ state: 'detached' });
    await page.evaluate(
      () => new Promise((resolve) => requestAnimationFrame(() => requestIdleCallback(resolve))),
    );
    return view();
  }

  return {
    plot,
    radio,
    view,
    viewAfter,
    readout: page.getByTestId('readout'),
    crosshair: page.getByTestId('crosshair'),
    toggle: (name) => page.getByRole('checkbox', { name }),
    shows: (candles) => plot(new RegExp(`^Bitcoin, ${candles} candles? `)).waitFor(),
  };
}

/** A new server first fetches the whole history, which on a busy machine outlasts a request. */
export async function historyFetched(backend, tries = 10) {
  const { status } = await backend.get('candles');
  if (status !== 200 && tries > 1) await historyFetched(backend, tries - 1);
}
