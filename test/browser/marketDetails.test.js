import { DAY_MS } from '@satlight/core/time';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { useBackend } from '../support/backend.js';
import { FAILED_REQUESTS, openApp } from '../support/browser.js';
import { savedDashboards } from '../support/dashboardPage.js';
import { touchscreenOf } from '../support/touch.js';

const backend = await useBackend();

/** Has the page get the server's reply to a path with some fields changed. */
const amend = (page, path, changes) =>
  page.route(`**/api/${path}`, async (route) =>
    route.fulfill({ json: { ...(await backend.get(path)).body, ...changes } }),
  );

// Of the page's reads that share a feed only one would refresh it, and the rest get the old value.
const refreshFeed = (path) => backend.get(path);

const sees = (page, text) => page.getByText(text).filter({ visible: true }).first().waitFor();

test('Compare for a free user', async (t) => {
  // The 7th is a Friday, and gold is closed over the weekend.
  const beforeLoad = async (page) => {
    await amend(page, 'assets/bitcoin', { start: '2025-03-08', values: [80_000, 84_000, 76_000] });
    await amend(page, 'assets/gold', { start: '2025-03-07', values: [2000, 2000, 2000, 2050] });
  };
  const page = await openApp(t, {
    path: '/compare?assets=tulips,gold,oil&range=soon',
    hasTouch: true,
    beforeLoad,
  });
  const figuresOf = (name) => page.getByRole('row', { name }).getByRole('cell').allTextContents();

  await t.test('a link opens only the one real asset that is free', async () => {
    await page.getByRole('row', { name: 'Gold' }).waitFor();
    assert.deepEqual(await figuresOf('Bitcoin'), ['-5.0%', '-9.5%']);
    assert.deepEqual(await figuresOf('Gold'), ['+2.5%', '0.0%']);
    assert.equal(await page.getByRole('checkbox', { checked: true }).count(), 1);
  });

  await t.test('the crosshair reads a day on which gold was closed', async () => {
    const { x, y, width } = await page.getByRole('img', { name: 'Change since' }).boundingBox();
    const touch = await touchscreenOf(page);
    await touch.press([x + 10, y + 100]);
    await touch.moveTo([x + width / 2, y + 100]);
    await page.getByText('Bitcoin +5.0%').waitFor();
    await page.getByText('Gold 0.0%').waitFor();
    await touch.lift();
  });

  await t.test('a second asset opens the Paywall, and is drawn after a purchase', async () => {
    await page.getByRole('checkbox', { name: 'Silver' }).click();
    await page.waitForURL('**/paywall?reason=comparisonAssets');
    await page.getByRole('button', { name: /^Subscribe for/ }).click();
    await page.getByRole('row', { name: 'Silver' }).waitFor();
  });
});

test('a subscriber compares three assets, and one that fails leaves the others', async (t) => {
  const page = await openApp(t, {
    path: '/compare',
    premium: true,
    allowErrors: [FAILED_REQUESTS],
    beforeLoad: (page) => page.route('**/assets/oil', (route) => route.abort(), { times: 1 }),
  });
  for (const name of ['Oil', 'Nasdaq', 'Ether']) await page.getByRole('checkbox', { name }).click();
  await page.getByText('You can compare 3 assets at once.').waitFor();
  await page.getByRole('row', { name: 'Nasdaq' }).waitFor();

  await page.getByText('Couldn’t load Oil.').waitFor();
  await page.getByRole('button', { name: 'Retry' }).click();
  await page.getByRole('row', { name: 'Oil' }).waitFor();
  assert.equal(await page.getByRole('rowheader').count(), 4);
});

test('Compare keeps up with Bitcoin’s close, in the display currency', async (t) => {
  const bitcoin = { start: '2025-03-08', values: [80_000, 84_000] };
  const page = await openApp(t, {
    path: '/compare?range=ALL',
    state: { settings: { currency: 'EUR' } },
    beforeLoad: (page) =>
      Promise.all([
        page.clock.install(),
        amend(page, 'assets/bitcoin', bitcoin),
        amend(page, 'rates/EUR', { start: '2025-03-08', values: [0.5, 0.6] }),
      ]),
  });
  await sees(page, 'Bitcoin +26.0%');
  await sees(page, '· in EUR');

  bitcoin.values = [80_000, 88_000];
  await page.clock.fastForward('05:00');
  await sees(page, 'Bitcoin +32.0%');
});

test('two quick taps open Compare once, so Back returns to Markets', async (t) => {
  const page = await openApp(t, { path: '/markets' });
  await page.getByRole('button', { name: 'Compare' }).evaluate((chip) => {
    chip.click();
    chip.click();
  });
  await page.getByRole('button', { name: 'Back' }).click();
  await page.waitForURL('**/markets');
});

test('a sentiment score of 85 reads Blastoff', async (t) => {
  await backend.controls.setSentiment(85);
  await refreshFeed('sentiment');
  const page = await openApp(t, { path: '/markets' });

  await page.getByRole('button', { name: '85 · Blastoff' }).click();
  await page.getByRole('img', { name: 'Sentiment 85 of 100, Blastoff' }).waitFor();
  await sees(page, 'Trend · 40%');
  await sees(page, /^The price is \d+% above its 90-day average/);
  await page.getByRole('img', { name: 'Sentiment over 30 days' }).waitFor();
});

test('the fee is priced and the halving counted, though one source is down', async (t) => {
  await backend.controls.setPrice(70_000);
  await backend.controls.setBlockHeight(930_000);
  await refreshFeed('halving');
  const figures = { medianFeeSatVb: 10, activeAddresses: null, activeAddressHistory: null };
  const page = await openApp(t, {
    path: '/markets',
    beforeLoad: (page) => amend(page, 'onchain', figures),
  });

  await page.getByRole('button', { name: 'On-chain' }).click();
  for (const text of [
    '120,000 blocks left',
    '833',
    '1,400 sats',
    '$0.98',
    '930,000',
    'Apr 20, 2024',
    'Its source isn’t answering',
  ]) {
    await sees(page, text);
  }
});

test('the ETF detail calls estimates estimates, credits them, and reads out a touched day', async (t) => {
  const flows = [
    { date: '2026-03-05', netFlowBtc: -500, netFlowUsd: -35e6 },
    { date: '2026-03-06', netFlowBtc: 1200, netFlowUsd: 84e6 },
  ];
  const page = await openApp(t, {
    path: '/etf',
    state: { settings: { currency: 'EUR' } },
    async beforeLoad(page) {
      await amend(page, 'etf', { flows, totalBtc: 1_050_000, credit: 'The Flow Ledger' });
      await amend(page, 'rates/EUR', { start: '2026-03-05', values: [0.8, 0.5] });
    },
  });

  for (const text of [
    'Estimated net flow',
    '+1,200 BTC',
    '+€42M',
    '+700 BTC',
    'Estimated total held',
    '5.0%',
    'IBIT · 0.25% yearly fee',
  ]) {
    await page.getByText(text, { exact: true }).waitFor();
  }
  await page.getByText('The Flow Ledger').waitFor();
  await page.getByRole('img', { name: 'Daily net flows' }).hover({ position: { x: 20, y: 50 } });
  await page.getByText('-500 BTC', { exact: true }).waitFor();
  await page.getByText('-€28M').waitFor();
  await page.getByText('Mar 5, 2026').waitFor();
});

test('the fee and cycle widgets lead to their screens, an alert and the Paywall', async (t) => {
  await backend.controls.setPrice(70_000);
  await backend.controls.setFee(50);
  await backend.controls.setBlockHeight(1_049_990);
  await Promise.all(['fees', 'halving'].map(refreshFeed));
  const page = await openApp(t, {
    state: { dashboards: savedDashboards({ Overview: ['halving S', 'fees S', 'cycle M'] }) },
  });
  const press = (name) => page.getByRole('button', { name }).click();
  await sees(page, /^minutes · /);

  await press('Fees, open');
  for (const text of ['A costly time to move coins', '$4.90', '130 blocks waiting'])
    await sees(page, text);
  await press('Tell me when fees are low');
  await sees(page, 'The going rate is 50 sat/vB');
  await page.goBack();
  await page.goBack();

  await press('Cycle, open');
  await sees(page, /^Day [\d,]+ after each halving/);
  await press(/^Mayer multiple/i);
  await sees(page, (await backend.get('cycle')).body.mayerMultiple.toFixed(2));
  await press('Unlock the history');
  await page.waitForURL('**/paywall?reason=cycleHistory');
});

test('on a phone whose clock is fast, figures are live until their sources fail', async (t) => {
  t.after(() => backend.controls.reset());
  const page = await openApp(t, {
    path: '/markets',
    state: { chart: { comparison: { assets: ['oil'], range: 'ALL' } } },
    beforeLoad: (blank) => blank.clock.install({ time: Date.now() + 30 * DAY_MS }),
  });
  await sees(page, 'Median of 5 exchanges · just now');

  await page.getByRole('button', { name: 'Compare' }).click();
  await sees(page, 'Oil closed below zero');
  const chart = page.getByRole('img', { name: /^Change since.*Oil/ });
  await chart.getByText('100×').waitFor();
  assert.doesNotMatch(await chart.innerHTML(), /NaN/);
  assert.equal(await page.getByText('as of').count(), 0);

  // With the clock put right, replies that seem to come from next month are fetched again.
  await backend.controls.setSource('all', 'fail');
  await refreshFeed('sentiment');
  await page.clock.setSystemTime(Date.now());
  await page.reload();
  await sees(page, /^Delayed · as of/);
});
