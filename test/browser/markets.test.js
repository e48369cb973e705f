import assert from 'node:assert/strict';
import { test } from 'node:test';

import { rateOn } from '@satlight/core/money';
import { utcDate } from '@satlight/core/time';

import { useBackend } from '../support/backend.js';
import { FAILED_REQUESTS, openApp } from '../support/browser.js';
import { chartOn, historyFetched } from '../support/chartPage.js';
import { restart } from '../support/savedState.js';
import { buy, ledgerOf } from '../support/trades.js';

const backend = await useBackend();
await backend.controls.setPrice(70_000, -2.5);
// Left to the clock, the chain would reach its fifth halving in 2028.
await backend.controls.setBlockHeight(930_000);
await historyFetched(backend);

const whole = (value) => Math.round(value).toLocaleString('en-US');

const rsiOn = async (page) => (await page.getByText(/^RSI 14 \d/).textContent()).split(' ').at(-1);

test('RSI shows a panel between 0 and 100, and its toggle is hidden on too few candles', async (t) => {
  const page = await openApp(t, { path: '/markets' });
  const chart = chartOn(page);
  await chart.shows('365 daily');
  await chart.toggle('RSI').click();
  const rsi = Number(await rsiOn(page));
  assert.ok(rsi > 0 && rsi < 100);

  await chart.toggle('MACD').click();
  await page.getByText(/^Signal /).waitFor();
  const chip = await chart.toggle('Events').boundingBox();
  assert.ok(chip.y + chip.height <= (await page.getByRole('tablist').boundingBox()).y);

  await chart.radio('1D').click();
  await chart.shows('[12] daily');
  assert.equal(await chart.toggle('RSI').count(), 0);
  await page.getByText('too few for EMA 20, EMA 50, RSI or MACD').waitFor();

  await page.getByRole('button', { name: 'Show hourly candles' }).click();
  await chart.shows('2[45] hourly');
  assert.ok(await chart.toggle('RSI').isChecked());
});

test('the Markets tab in Los Angeles', async (t) => {
  const page = await openApp(t, {
    path: '/markets',
    timezoneId: 'America/Los_Angeles',
    state: { settings: { level: 'intermediate' } },
    allowErrors: [FAILED_REQUESTS],
    beforeLoad: (page) => page.clock.install(),
  });
  const chart = chartOn(page);
  const button = (name) => page.getByRole('button', { name });

  await t.test('opens on a year of days, whose last candle follows the price', async () => {
    await chart.shows('365 daily');
    for (const text of ['$70,000', '-2.5% 24h', 'Median of 5 exchanges'])
      await page.getByText(text).waitFor();
    await backend.controls.setPrice(71_234);
    await page.clock.fastForward(15_000);
    await chart.readout.getByText('C 71,234').waitFor();
  });

  await t.test('the last candle and the range keep a high that the price has left', async () => {
    for (const price of [300_000, 71_234]) {
      await backend.controls.setPrice(price);
      await page.clock.fastForward(15_000);
      await chart.readout.getByText(`C ${whole(price)}`).waitFor();
    }
    await chart.readout.getByText('H 300,000').waitFor();
    await page.getByText('High$300,000').waitFor();
  });

  await t.test(
    'keeps the old chart until the new range is in, where RSI reads the same',
    async () => {
      await chart.toggle('RSI').click();
      const overAYear = await rsiOn(page);

      const held = new Promise((resolve) => page.route(/range=1M/, resolve, { times: 1 }));
      await chart.radio('1M').click();
      const request = await held;
      assert.equal((await chart.view()).count, 365);
      await request.continue();
      await chart.shows('30 daily');
      assert.equal(await rsiOn(page), overAYear);
    },
  );

  await t.test('the assistant quotes the RSI on the chart', async () => {
    const onChart = await rsiOn(page);
    await button('Explain RSI').click();
    await page.getByRole('link', { name: new RegExp(`^RSI 14.*${onChart}`) }).click();
  });

  await t.test('the whole history has no hourly candles, and tells of four halvings', async () => {
    await chart.radio('ALL').click();
    await button('Fourth halving, Apr 20, 2024').click();
    await page.getByText('At block 840,000').waitFor();
    await button('Close').click();
    assert.equal(await button(/^\w+ halving,/).count(), 4);
    assert.ok(await chart.radio('1h').isDisabled());
    await chart.toggle('Events').click();
    assert.equal(await button(/^\w+ halving,/).count(), 0);
  });

  await t.test('choices made full screen outlast a restart with no server', async () => {
    await button('Full screen').click();
    await page.waitForURL('**/chart');
    await chart.radio('1w').click();
    await chart.shows('\\d+ weekly');
    await chart.toggle('Log scale').click();

    await page.route('**/api/**', (route) => route.abort());
    await restart(page, '/markets');
    await chart.shows('\\d+ weekly');
    await page.getByTestId('candles').getByText('100', { exact: true }).waitFor();
    await page.clock.fastForward('02:01');
    await page.getByText('Stale · as of').waitFor();
  });

  await t.test('a short window scrolls the full-screen chart rather than crush it', async () => {
    await page.setViewportSize({ width: 320, height: 400 });
    await button('Full screen').click();
    await page.waitForURL('**/chart');
    assert.equal((await chart.plot().boundingBox()).height, 168);
    await button('Close').click();
    await page.waitForURL('**/markets');
  });

  await t.test('a range that was never saved offers a retry', async () => {
    await chart.radio('1Y').click();
    await page.getByText('Couldn’t load the chart').waitFor();
    await page.unroute('**/api/**');
    await button('Retry').click();
    await chart.shows('53 weekly');
  });
});

test('the chart and its tools in euros', async (t) => {
  const page = await openApp(t, {
    path: '/markets',
    state: {
      settings: { currency: 'EUR' },
      ledger: ledgerOf(buy(1, 61_234, { currency: 'EUR' })),
      drawings: { items: [{ id: 'a', kind: 'level', currency: 'USD', price: 75_000 }] },
    },
  });
  const chart = chartOn(page);
  const button = (name) => page.getByRole('button', { name });
  const drawn = (text) => page.getByTestId('candles').getByText(text).waitFor();
  const paths = ['candles?interval=1d&range=1Y', 'rates/EUR', 'rates', 'quote', 'cycle'];
  const [{ items }, history, { rates }, quote, cycle] = await Promise.all(
    paths.map(async (path) => (await backend.get(path)).body),
  );

  await t.test('an old candle has its own day’s rate and the last has today’s', async () => {
    await chart
      .plot(new RegExp(`to €${whole(quote.priceUsd * rates.EUR)}$`))
      .hover({ position: { x: 0, y: 120 } });
    const [{ t: time, c }] = items;
    await chart.readout
      .getByText(`C ${whole(c * rateOn(history, 'EUR', utcDate(time)))}`)
      .waitFor();
  });

  await t.test('a dollar level converts, beside the average cost and any average', async () => {
    await button('Chart tools').click();
    await chart.toggle('200-week').click();
    await page.getByRole('switch', { name: 'My trades' }).click();
    await button('Other average').click();
    await page.getByLabel('Length').fill('111');
    await button('Add average').click();
    await button('Close').click();

    await chart.readout.getByText(`200-week ${whole(cycle.average200w * rates.EUR)}`).waitFor();
    await chart.readout.getByText(/^SMA 111 \d/).waitFor();
    await drawn(whole(75_000 * rates.EUR));
    await drawn('61,234');
  });

  await t.test('hiding amounts takes the average cost off the chart', async () => {
    await page.getByRole('tab', { name: 'Portfolio' }).click();
    await button('Hide amounts').click();
    await page.getByRole('tab', { name: 'Markets' }).click();
    await chart.shows('365 daily');
    await chart.readout.getByText('Your average cost').waitFor({ state: 'detached' });
    assert.equal(await page.getByTestId('candles').getByText('61,234').count(), 0);
  });

  await t.test('two taps draw a trend line, and one proposes an alert', async () => {
    await button('Chart tools').click();
    await button('Draw a trend line').click();
    await chart.plot().click({ position: { x: 40, y: 200 } });
    await chart.plot().click({ position: { x: 200, y: 120 } });
    await button('Save line').click();
    await button('Chart tools').click();
    await button(/^Delete €[\d,]+ to €/).waitFor();

    await button('Pick a price').click();
    await chart.plot().click({ position: { x: 100, y: 150 } });
    const picked = await page
      .locator('[aria-live]')
      .getByText(/^€[\d,]+$/)
      .textContent();
    await button('Set alert').click();
    await page.waitForURL(
      new RegExp(`/alerts/new.*price=${picked.replace(/\D/g, '')}&currency=EUR`),
    );
  });
});
