import { dashboardOn, savedDashboards, TWENTY_WIDGETS, WIDGET_TITLES } from './dashboardPage.js';
import { countRedraws, workDuring } from './redraws.js';
import { buy, ledgerOf } from './trades.js';

const POLL_MS = 15_000;
const PRICED_WIDGETS = [WIDGET_TITLES.price, WIDGET_TITLES.portfolio]
  .map((title) => `:has(> [role=group][aria-label="${title}"])`)
  .join();

/**
 * Opens a full dashboard through `open(options)`. `requests` are the paths that its widgets asked
 * for while loading, and `tick(usd)` gives the work that a new price causes.
 */
export async function openTwentyWidgets(open) {
  const requests = [];
  const page = await open({
    premium: true,
    state: {
      dashboards: savedDashboards({ Overview: TWENTY_WIDGETS }),
      ledger: ledgerOf(buy(1, 60_000)),
    },
    async beforeLoad(blank) {
      blank.on('request', (request) => {
        const [, path] = request.url().split('/api/');
        if (path && path !== 'entitlement') requests.push(path);
      });
      await blank.clock.install();
      await countRedraws(blank, { region: PRICED_WIDGETS, slice: 'dashboards' });
    },
  });
  const app = dashboardOn(page);
  await app.shows('comparison', /^S&P 500/);
  await app.loaded();
  const whileLoading = [...requests];

  // With the date held still, no countdown or story's age moves on beside the price.
  const now = await page.evaluate(() => Date.now());
  async function tick(priceUsd) {
    const json = { priceUsd, change24hPct: 1, sources: ['Kraken'], at: new Date(now) };
    await page.clock.setFixedTime(now);
    await page.unrouteAll();
    await page.route('**/api/**', () => {});
    await page.route('**/api/quote', (route) => route.fulfill({ json }));

    return workDuring(page, async () => {
      await page.clock.fastForward(POLL_MS);
      await app.shows('price', priceUsd.toLocaleString('en-US'));
      await app.shows('portfolio', priceUsd.toLocaleString('en-US'));
    });
  }

  return { page, requests: whileLoading, tick };
}
