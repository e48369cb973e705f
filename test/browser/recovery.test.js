import assert from 'node:assert/strict';
import { test } from 'node:test';

import { useBackend } from '../support/backend.js';
import { FAILED_REQUESTS, openApp } from '../support/browser.js';
import { dashboardOn, savedDashboards } from '../support/dashboardPage.js';
import { savedSlice, sliceKey } from '../support/savedState.js';
import { buy, ledgerOf } from '../support/trades.js';

const SERVER = '**/api/**';
const POLL_MS = 20_000;
const NOT_SAVED = /^Your latest changes aren’t saved/;

const { controls } = await useBackend();
await controls.setPrice(70_000);

async function open(t, path, answer) {
  const page = await openApp(t, {
    path,
    state: {
      dashboards: savedDashboards({ Overview: ['price M', 'portfolio M', 'etf M'] }),
      ledger: ledgerOf(buy(0.5, 40_000)),
    },
    allowErrors: [FAILED_REQUESTS],
    async beforeLoad(blank) {
      await blank.clock.install();
      if (answer) await blank.route(SERVER, answer);
    },
  });
  return { page, app: dashboardOn(page) };
}

const webPage = (status) => (route) =>
  route.fulfill({ status, contentType: 'text/html', body: '<h1>Hotel Wi-Fi</h1>' });

const FAULTS = {
  'a cut connection': (route) => route.abort('connectionreset'),
  'a Wi-Fi login page': webPage(200),
  'a proxy’s error page': webPage(502),
  'a proxy’s refusal': webPage(403),
  'half a reply': (route) =>
    route.fulfill({ contentType: 'application/json', body: '{"priceUsd":7' }),
};

for (const [fault, answer] of Object.entries(FAULTS)) {
  test(`${fault} is never shown as data, and the app recovers with no tap`, async (t) => {
    const { page, app } = await open(t, '/', answer);
    await app.shows('price', /^Couldn’t load/);
    await app.shows('etf', /^Couldn’t load/);
    assert.doesNotMatch(await page.locator('body').innerText(), /Hotel|NaN|\$0\b/);

    await page.unrouteAll();
    await page.clock.fastForward(POLL_MS);
    await app.shows('portfolio', '$35,000');
    await app.shows('etf', /\d BTC$/);

    await page.route(SERVER, answer);
    await page.clock.fastForward(POLL_MS);
    await app.shows('price', /^Saved · as of/);
    await app.shows('price', '$70,000');
  });
}

test('a server that hangs is given ten seconds, and the app recovers with no tap', async (t) => {
  const openedAt = Date.now();
  const { page, app } = await open(t, '/', () => {});
  await app.shows('price', /^Couldn’t load/);
  assert.ok(Date.now() - openedAt >= 10_000);

  await page.unrouteAll();
  await page.clock.fastForward(POLL_MS);
  await app.shows('price', '$70,000');
});

/** Takes every character that the browser will give, those of the saved replies too. */
function fillStorage() {
  for (const key of Object.keys(localStorage)) {
    if (key.includes(':cache:')) localStorage.removeItem(key);
  }
  let filler = '';
  for (let size = 2 ** 23; size >= 1; size /= 2) {
    try {
      localStorage.setItem('filler', filler + 'x'.repeat(size));
      filler += 'x'.repeat(size);
    } catch {
      // Too much: the next round tries half.
    }
  }
}

test('on a full device a trade is flagged as unsaved, and is saved once there is room', async (t) => {
  const { page, app } = await open(t, '/portfolio');
  await app.press('Add');
  await page.evaluate(fillStorage);
  await app.save({ Amount: '0.25', 'Price per BTC': '60000' });
  await app.sees(NOT_SAVED);
  assert.equal((await savedSlice(page, 'ledger')).transactions.length, 1);

  await page.evaluate(() => localStorage.removeItem('filler'));
  // Making room takes the user out of the app, and back.
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await page.getByText(NOT_SAVED).waitFor({ state: 'detached' });
  await page.reload();
  await app.sees('0.75 BTC');
});

test('with its rows cut in half, the app asks, keeps the damaged copy and loses no other part', async (t) => {
  const { page, app } = await open(t, '/');
  await app.shows('portfolio', '$35,000');
  const damagedRow = await page.evaluate((rowKey) => {
    for (const [key, text] of Object.entries(localStorage)) {
      if (key === rowKey || key.includes(':cache:'))
        localStorage[key] = text.slice(0, text.length / 2);
    }
    return localStorage[rowKey];
  }, sliceKey('dashboards'));

  await page.reload();
  await app.sees('Couldn’t open your saved data');
  await app.press('Continue without it');
  await app.press('Set it aside');
  await page.getByRole('tab', { name: 'Portfolio' }).click();
  await app.sees('$35,000.00');
  assert.ok((await page.evaluate(() => Object.values(localStorage))).includes(damagedRow));
});
