import { MINUTE_MS } from '@satlight/core/time';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { useBackend } from '../support/backend.js';
import { FAILED_REQUESTS, openApp } from '../support/browser.js';
import { dashboardOn, everyType, savedDashboards } from '../support/dashboardPage.js';
import { openTwentyWidgets } from '../support/dashboardWork.js';
import { buy, ledgerOf } from '../support/trades.js';

const SERVER = '**/api/**';
const VALUES = {
  price: '$70,000',
  sentiment: 'Blastoff',
  halving: '120,000 blocks left',
  etf: /\d BTC$/,
  news: / ago$|just now$/,
  portfolio: '$700.00',
  comparison: /^S&P 500/,
};

const { controls } = await useBackend();

const setVisibility = (page, state) =>
  page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);

test('on a fresh install the Dashboard is empty, and an added ticker has a live price within 15 seconds', async (t) => {
  await controls.setPrice(70_000);
  const app = dashboardOn(await openApp(t, { state: { settings: null } }));
  await app.press('Get started');
  await app.sees('Make this screen yours');
  await app.holds([]);

  await app.press('Add your first widget');
  await app.pick('price');
  await app.widget('price').getByText('$70,000').waitFor({ timeout: 15_000 });
  await app.shows('price', 'Live · 5 exchanges');
});

test('the price ticker', async (t) => {
  await controls.setPrice(70_000);
  const page = await openApp(t, {
    state: { dashboards: savedDashboards({ Overview: ['price M'] }) },
    allowErrors: [FAILED_REQUESTS],
    beforeLoad: (blank) => blank.clock.install(),
  });
  const app = dashboardOn(page);
  let quotes = 0;
  page.on('request', (request) => (quotes += request.url().endsWith('/quote')));

  async function quotesInHalfAMinute() {
    const before = quotes;
    await page.clock.fastForward(MINUTE_MS / 2);
    // Requests are reported in order, so any for the price comes before this one.
    await page.evaluate(() => fetch('/').then(() => {}));
    return quotes - before;
  }

  await t.test('follows the market', async () => {
    await app.shows('price', '$70,000');
    await controls.setPrice(71_119);
    await page.clock.fastForward(15_000);
    await app.shows('price', '$71,119');
  });

  await t.test('polls only while its screen and the app are shown', async () => {
    await page.getByRole('tab', { name: 'Learn' }).click();
    await app.widget('price').waitFor({ state: 'hidden' });
    assert.equal(await quotesInHalfAMinute(), 0);

    await Promise.all([
      page.waitForResponse('**/quote'),
      page.getByRole('tab', { name: 'Dashboard' }).click(),
    ]);
    await setVisibility(page, 'hidden');
    assert.equal(await quotesInHalfAMinute(), 0);

    await Promise.all([page.waitForResponse('**/quote'), setVisibility(page, 'visible')]);
  });

  await t.test('is stale after two minutes without a price, until the next', async () => {
    await page.route(SERVER, (route) => route.abort());
    await page.clock.fastForward(15_000);
    await app.shows('price', /^Saved · as of/);
    await page.clock.fastForward(2 * MINUTE_MS);
    await app.shows('price', /^Stale · as of/);
    await app.shows('price', '$71,119');

    await page.unrouteAll();
    await page.clock.fastForward(15_000);
    await app.shows('price', /^Live/);
  });
});

test('a widget of each type', async (t) => {
  await controls.setPrice(70_000);
  await controls.setSentiment(85);
  await controls.setBlockHeight(930_000);
  const page = await openApp(t, {
    premium: true,
    state: {
      dashboards: savedDashboards({ Overview: everyType('M'), Small: everyType('S') }),
      ledger: ledgerOf(buy(0.01, 60_000, { fee: 5 })),
    },
    allowErrors: [FAILED_REQUESTS],
    beforeLoad: (blank) => blank.route(SERVER, (route) => route.abort()),
  });
  const app = dashboardOn(page);
  const everyWidgetShows = (words) =>
    Promise.all(Object.keys(VALUES).map((type) => app.shows(type, words ?? VALUES[type])));

  await t.test('offers its own Retry when nothing is saved', async () => {
    await everyWidgetShows(/^Couldn’t load/);
    await page.route('**/api/etf', (route) => route.continue());
    await app.widget('etf').getByRole('button', { name: 'Retry' }).click();
    await app.shows('etf', VALUES.etf);
    await app.shows('news', 'Couldn’t load the news');
  });

  await t.test('opens its own screen', async () => {
    await page.unrouteAll();
    await page.reload();
    await everyWidgetShows();
    await app.shows('portfolio', '+$95.00');

    const paths = ['markets', 'sentiment', 'on-chain', 'etf', 'news', 'portfolio', 'compare'];
    for (const [place, type] of Object.keys(VALUES).entries()) {
      await app.widget(type).click({ position: { x: 8, y: 60 } });
      await page.waitForURL(({ pathname }) => pathname === `/${paths[place]}`);
      await page.goBack();
    }
  });

  await t.test('shows its saved value after a restart, before any request ends', async () => {
    await page.route(SERVER, () => {});
    await page.reload();
    await everyWidgetShows();
    assert.equal(await page.getByText(/as of/).count(), 0, 'no request has timed out yet');
  });

  await t.test('shows its last value and time after a restart offline', async () => {
    await page.route(SERVER, (route) => route.abort('internetdisconnected'));
    await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
    await page.reload();
    await app.sees('You’re offline. Showing saved values.');
    await everyWidgetShows();
    await everyWidgetShows(/as of .*\d:\d\d/);

    await app.press('Overview');
    await app.choose(/^Small/);
    await app.button('Small').waitFor();
    await everyWidgetShows();
    await everyWidgetShows(/as of .*\d:\d\d/);
  });
});

test('twenty widgets', async (t) => {
  const { page, requests, tick } = await openTwentyWidgets((options) => openApp(t, options));
  const app = dashboardOn(page);

  await t.test('ask once for each resource that is not polled', () => {
    const once = requests.filter((path) => path !== 'quote');
    assert.deepEqual(once, [...new Set(once)]);
    assert.ok(once.includes('sentiment'));
  });

  await t.test('redraw only where a new price shows', async () => {
    const ticks = [await tick(70_001), await tick(70_002), await tick(70_003)];
    // Other work, such as a reply from the server, may land during any one tick.
    assert.ok(ticks.some(({ components, inRegion }) => inRegion > 0 && components === inRegion));
    assert.deepEqual(
      ticks.map(({ writes }) => writes),
      [0, 0, 0],
    );
  });

  await t.test('leave no room for another, and say so', async () => {
    await app.press('Add a widget');
    await app.pick('news');
    await app.sees(/^A dashboard holds up to 20 widgets/);
    assert.equal(await page.getByRole('group').count(), 20);
  });
});
