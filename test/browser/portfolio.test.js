import { valueOn } from '@satlight/core/series';
import { utcDate } from '@satlight/core/time';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { useBackend } from '../support/backend.js';
import { FAILED_REQUESTS, openApp } from '../support/browser.js';
import { savedDashboards } from '../support/dashboardPage.js';
import { portfolioOn } from '../support/portfolioPage.js';
import { savedSlice } from '../support/savedState.js';
import { buy, ledgerOf } from '../support/trades.js';

const backend = await useBackend();
await backend.controls.setPrice(70_000);

const PRICE = 'Price per BTC';
const savedTrades = async (page) => (await savedSlice(page, 'ledger')).transactions;

const open = (t, options) => openApp(t, { path: '/portfolio', ...options });
const boughtToday = () => ledgerOf(buy(0.01, 60_000, { fee: 5, date: utcDate(Date.now()) }));

test('a buy of 0.01 BTC at $60,000 with a $5 fee costs $605, and gains $95 at $70,000', async (t) => {
  const page = await open(t);
  const app = portfolioOn(page);
  await app.press('Add your first buy');
  await app.seesValue(PRICE, '70000');
  await app.fill({ Amount: '0.01', [PRICE]: '60,000', Fee: '5' });
  await app.seesStat('You pay', '$605.00');
  await app.button('Save').dblclick();
  await app.seesStat('Cost basis', '$605.00');
  await app.sees('+$95.00 (+15.70%)');
  assert.equal((await savedTrades(page)).length, 1, 'a double tap saves once');

  await app.press('Hide amounts');
  await app.press(/^Bought/);
  await app.press('Delete');
  await app.sees('Track your bitcoin');
  await app.button('Restore a backup').waitFor();
  await app.press('Show amounts');
});

test('a sell of 0.02 BTC is refused to a holder of 0.01', async (t) => {
  const app = portfolioOn(await open(t, { state: { ledger: boughtToday() } }));
  await app.press('Add');
  await app.choose('Sell');
  await app.seesValue(PRICE, '70000');
  await app.fill({ Amount: '0.02' });
  await app.press('Save');
  await app.sees(/^You held 0\.01 BTC on .*, so you can’t sell 0\.02\.$/);
  await app.fill({ Amount: '0.005', Date: '2025-03-09' });
  await app.sees('Close on Mar 9, 2025');
  await app.press('Save');
  await app.sees('You held 0 BTC on Mar 9, 2025, so you can’t sell 0.005.');
  await app.press('Close');
  await app.press('Discard');
  await app.sees('0.01 BTC');
});

test('keeping a portfolio', async (t) => {
  const page = await open(t, {
    state: { ledger: boughtToday(), dashboards: savedDashboards({ Home: ['portfolio M'] }) },
    allowErrors: [FAILED_REQUESTS],
  });
  const app = portfolioOn(page);

  await t.test('the price follows the date until it is typed', async () => {
    const { body: closes } = await backend.get('assets/bitcoin');
    await app.press('Add');
    await app.fill({ Date: '2024-06-05' });
    await app.seesValue(PRICE, Number(valueOn(closes, '2024-06-05').toFixed(2)));
    await app.sees('Close on Jun 5, 2024');
    await app.choose('sats');
    await app.save({ [PRICE]: '45000', Date: '2024-01-08', Amount: '2000000', Fee: '7.50' });
    await app.seesStat('Cost basis', '$1,512.50');
    await app.sees('$2,100.00');
    await app.sees('+$587.50 (+38.84%)');
  });

  await t.test('the crosshair shows a past day, and each range has its gain', async () => {
    await app.pointAtChart();
    await app.sees('0.02 BTC');
    await app.sees('Cost $907.50');
    await app.choose('1W');
    await app.sees('0.03 BTC');
    await app.sees('Total gain, past week');
  });

  await t.test('the widget agrees, and hidden amounts are hidden in both places', async () => {
    const openTab = (name) => page.getByRole('tab', { name }).click();
    const spoken = () => page.locator('body').ariaSnapshot();
    const anAmount = /\d BTC|(?<!at\s)\$[\d,]{3}/;
    const widgetChart = page.getByRole('img', { name: /^Value against cost over/ });

    await openTab('Dashboard');
    await widgetChart.waitFor();
    assert.match(await spoken(), /\$2,100\.00.*\+\$587\.50 \(\+38\.84%\)/s);

    await openTab('Portfolio');
    await app.press('Hide amounts');
    assert.doesNotMatch(await spoken(), anAmount);
    await openTab('Dashboard');
    await widgetChart.waitFor();
    assert.doesNotMatch(await spoken(), anAmount);

    await openTab('Portfolio');
    await app.press('Show amounts');
  });

  await t.test('a transfer makes a place, and the list finds it', async () => {
    await app.press('Add');
    await app.choose('Other');
    await app.choose(/^Transfer/);
    await app.press('To, No place');
    await app.fill({ Name: 'Trezor' });
    await app.press('Save place');
    await app.save({ Amount: '0.015' });
    await app.sees('50% in wallets');
    await app.press('Search and filter');
    await app.fill({ 'Search transactions': 'trez' });
    await app.sees('1 transaction');
    await app.press('Search and filter');
  });

  await t.test('offline, a tiny buy keeps its digits, and a delete can be undone', async () => {
    await page.context().setOffline(true);
    await app.press('Add');
    await app.save({ Amount: '0.00000037' });
    await app.press(/Bought 0\.00000037 BTC/);
    await app.seesValue('Amount', '0.00000037');
    await app.press('Delete');
    await app.sees('0.03 BTC');
    await app.press('Undo');
    await app.sees('0.03000037 BTC');
  });

  await t.test('a save that fails says so', async () => {
    await app.fillStorage();
    await app.press('Add');
    await app.save({ Amount: '1' });
    await app.sees(/latest changes aren’t saved/);
    assert.equal(await page.getByText('Transaction saved').count(), 0);
  });
});

for (const [timezoneId, locale, typed, cost, day] of [
  ['America/Los_Angeles', 'de-DE', ['0,025', '61250,40', '1,5'], '1.532,76 $', '1. März 2025'],
  ['Australia/Sydney', 'en-GB', ['0.025', '61250.40', '1.5'], 'US$1,532.76', '1 Mar 2025'],
]) {
  test(`figures and dates stay as entered for ${locale} in ${timezoneId}`, async (t) => {
    const page = await open(t, { path: '/transaction', timezoneId, locale });
    const app = portfolioOn(page);
    const rows = app.button(new RegExp(day.replace('2025', '·')));

    await app.save({ Amount: typed[0], [PRICE]: typed[1], Fee: typed[2], Date: '2025-03-01' });
    await app.seesStat('Cost basis', cost);
    await app.press('Import');
    await app.upload('Choose a CSV file', 'Date,BTC,Price\n2025-03-01,0.5,80000');
    await app.press('Import 1 transaction');
    for (const index of [0, 1]) {
      await rows.nth(index).click();
      await app.sees(day);
      await app.save({ Note: 'Edited' });
    }

    await page.clock.setSystemTime('2025-03-02T12:00Z');
    await page.reload();
    await rows.nth(1).waitFor();
    // A pointer enters the chart, and then moves to the first day.
    await app.pointAtChart();
    await app.pointAtChart({ x: 7, y: 60 });
    await app.sees(day);
    await app.sees(/^Cost \D*41.532.76/);
    assert.deepEqual(
      (await savedTrades(page)).map((row) => row.slice(1, 9)),
      [
        ['buy', '2025-03-01', 2_500_000, 61_250.4, 1.5, 'USD', null, 'Edited'],
        ['buy', '2025-03-01', 50_000_000, 80_000, 0, 'USD', null, 'Edited'],
      ],
    );
  });
}

test('with no rate the portfolio is in labelled dollars, and then in yen', async (t) => {
  const page = await open(t, {
    state: { settings: { currency: 'JPY' }, ledger: ledgerOf(buy(0.01, 60_000)) },
    allowErrors: [FAILED_REQUESTS],
    beforeLoad: (opening) => opening.route(/\/api\/rates/, (route) => route.abort()),
  });
  const app = portfolioOn(page);
  await app.sees('$700.00');
  await app.sees(
    'No JPY rate yet. Showing US dollars. 1 transaction waits for a past price or exchange rate.',
  );
  await app.press('Add');
  await app.sees('No market price');
  await app.seesValue(PRICE, '');
  await app.press('Close');

  const at = new Date().toISOString();
  const serve = (path, json) =>
    page.route(`**/api/${path}`, (route) => route.fulfill({ json: { ...json, at } }));
  await serve('rates', { date: '2025-06-02', rates: { JPY: 150 } });
  await serve('rates/JPY', { currency: 'JPY', start: '2025-01-01', values: [160] });
  await app.returnToApp();
  await app.sees('¥105,000');
  await app.seesStat('Cost basis', '¥96,000');
  await app.sees('The JPY rate is as of Jun 2, 2025.');
});
