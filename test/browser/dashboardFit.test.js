import assert from 'node:assert/strict';
import { test } from 'node:test';

import { useBackend } from '../support/backend.js';
import { openApp } from '../support/browser.js';
import { dashboardOn, everyType, savedDashboards } from '../support/dashboardPage.js';
import { enlargeText, overflows } from '../support/pageChecks.js';
import { buy, ledgerOf } from '../support/trades.js';

const { controls } = await useBackend();

const lineCount = (text) =>
  Math.round(text.offsetHeight / parseFloat(getComputedStyle(text).lineHeight));

test('on a small Japanese phone', async (t) => {
  await controls.setPrice(70_000);
  const page = await openApp(t, {
    premium: true,
    locale: 'ja-JP',
    viewport: { width: 320, height: 640 },
    state: {
      settings: { currency: 'JPY' },
      ledger: ledgerOf(buy(1.234, 40_000)),
      dashboards: savedDashboards({
        Small: everyType('S'),
        Medium: everyType('M'),
        Large: everyType('Full'),
      }),
    },
  });
  const app = dashboardOn(page);
  // Large text is applied only once, so the amounts must already be in yen.
  await app.shows('portfolio', /^￥/);

  async function overflowsWithLargeText(name) {
    await page.getByRole('heading', { level: 1 }).click();
    await app.choose(new RegExp(`^${name}`));
    await app.button(name).waitFor();
    await app.loaded();
    await enlargeText(page, 1.5);
    return overflows(page);
  }

  await t.test('M and Full widgets hold 150% text', async () => {
    assert.deepEqual(await overflowsWithLargeText('Large'), []);
    assert.deepEqual(await overflowsWithLargeText('Medium'), []);
  });

  await t.test('S widgets hold 150% text, with each amount on one line', async () => {
    assert.deepEqual(await overflowsWithLargeText('Small'), []);
    for (const type of ['price', 'portfolio']) {
      assert.equal(await app.widget(type).getByText(/^￥/).evaluate(lineCount), 1);
    }
  });

  await t.test('the sizes of an S widget are each wide enough for a thumb', async () => {
    await app.press('Edit dashboard');
    for (const name of ['S', 'M', 'Full']) {
      const size = app.widget('price').getByRole('radio', { name, exact: true });
      assert.ok((await size.evaluate(({ offsetWidth }) => offsetWidth)) >= 44, name);
    }
  });
});

test('the converter fits a small phone, and takes an amount from its sums or its keypad', async (t) => {
  const quote = { priceUsd: 70_000, change24hPct: 0, sources: ['Kraken'] };
  const page = await openApp(t, {
    viewport: { width: 320, height: 640 },
    state: {
      dashboards: savedDashboards({ Overview: ['converter S', 'converter M', 'converter Full'] }),
    },
    beforeLoad: (opened) =>
      opened.route('**/api/quote', (route) =>
        route.fulfill({ json: { ...quote, at: new Date().toISOString() } }),
      ),
  });
  const app = dashboardOn(page);
  await app.choose('$100');
  await app.sees('142,857 sats');

  await app.button('Convert, open').first().click();
  const sheet = dashboardOn(page.getByRole('dialog'));
  await sheet.choose(/^BTC/);
  for (const key of ['Decimal point', '0', '0', '5']) await sheet.press(key);
  await sheet.sees('500,000');
  await sheet.button('Close').last().click();
  await app.sees('0.005 BTC =');
  await app.sees('$350');

  await enlargeText(page, 1.5);
  assert.deepEqual(await overflows(page), []);
});
