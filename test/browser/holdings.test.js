import assert from 'node:assert/strict';
import { test } from 'node:test';

import { FAILED_REQUESTS, openApp } from '../support/browser.js';

const holder = (id, name, btc, fields) => ({
  id,
  name,
  btc,
  kind: 'company',
  region: 'Asia',
  sector: 'Mining',
  logoUrl: `holders/${id}/logo`,
  basis: 'observed',
  source: 'A tracker',
  asOf: '2026-10-01',
  trackedSince: '2026-10-01',
  lastChangeDate: null,
  hasHistory: false,
  ...fields,
});

const COUNTRY = { kind: 'country', sector: 'Government' };
const items = [
  holder('tesla', 'Tesla', 210_000, {
    region: 'North America',
    sector: 'Consumer',
    hasHistory: true,
  }),
  holder('north-korea', 'North Korea', 3000, COUNTRY),
  holder('nexon', 'Nexon', 2000, { ticker: '3659.T' }),
  holder('canaan', 'Canaan', 500, {
    region: 'Europe',
    logoUrl: null,
    hasHistory: true,
    unchanged: true,
  }),
  holder('finland', 'Finland', 90, { ...COUNTRY, region: 'Europe', lastChangeDate: '2024-07-12' }),
];

async function beforeLoad(page) {
  const reply = (path, json) =>
    page.route(`**/api/${path}`, (route) =>
      route.fulfill({ json: { ...json, at: new Date().toISOString() } }),
    );
  await reply('holders', { items });
  await reply('quote', { priceUsd: 70_000, change24hPct: 0, sources: ['Kraken'] });
  await page.route('**/north-korea/logo', (route) => route.abort());
}

test('Holdings for a free user', async (t) => {
  const page = await openApp(t, { path: '/holdings', allowErrors: [FAILED_REQUESTS], beforeLoad });
  const press = (role, name) => page.getByRole(role, { name }).click();
  const rows = async () =>
    (await page.getByRole('link').allInnerTexts()).map((text) => text.split('\n'));
  const names = async () => (await rows()).map(([, name]) => name);

  await t.test('a row has the amount, value and date, and initials if its logo fails', async () => {
    await page.waitForFunction(() => document.querySelector('img[alt=Finland]')?.naturalWidth);
    await page.getByAltText('North Korea').waitFor({ state: 'detached' });
    await page.getByText('$210M').waitFor();
    assert.deepEqual(await rows(), [
      ['NK', 'North Korea', 'Asia', '3,000 BTC', '$210M', 'As of Oct 1, 2026'],
      ['FI', 'Finland', 'Europe', '90 BTC', '$6.3M', 'Changed Jul 12, 2024'],
    ]);
  });

  await t.test('companies are filtered and sorted, and the total follows', async () => {
    await press('radio', 'Companies');
    await press('button', 'Sort:');
    await press('radio', 'A to Z');
    assert.deepEqual(await names(), ['Canaan', 'Nexon', 'Tesla']);
    await press('button', 'Sector:');
    await press('radio', 'Mining');
    await page.getByText('2,500 BTC').waitFor();
    await press('button', 'Region:');
    await press('radio', 'Europe');
    assert.deepEqual(await names(), ['Canaan']);
  });

  await t.test('Compare sums by region and by sector', async () => {
    await press('button', 'Compare');
    await press('radio', 'All');
    await page.getByText('5,000 BTC', { exact: true }).waitFor();
    await press('radio', 'By sector');
    await page.getByText('3,090 BTC').waitFor();
    await press('button', 'Back');
  });

  await t.test('a holder found by ticker has no history, and so no lock', async () => {
    await press('button', 'Search');
    await page.getByLabel('Country, company or ticker').fill(' 3659.t');
    assert.deepEqual(await names(), ['Nexon']);
    await press('link', 'Nexon');
    await page.getByText('Tracked since Oct 1, 2026').waitFor();
    assert.equal(await page.getByText('Premium').count(), 0);
    await press('button', 'Back');
  });

  await t.test('a holding that never moved says so, with no lock', async () => {
    await page.getByLabel('Country, company or ticker').fill('Canaan Inc.');
    await press('link', 'Canaan');
    await page.getByText('No change is known').waitFor();
    assert.equal(await page.getByText('Premium').count(), 0);
    await press('button', 'Back');
  });

  await t.test('a history is locked, and leads to the Paywall', async () => {
    await page.getByLabel('Country, company or ticker').clear();
    await press('link', 'Tesla');
    await page.getByText('1.0%', { exact: true }).waitFor();
    await press('button', 'Unlock the history');
    await page.waitForURL('**/paywall?reason=holderHistory');
  });

  await t.test('once bought, it does not call an unexplained rise a purchase', async () => {
    await press('button', /^Subscribe for/);
    await page.getByRole('img', { name: 'Holdings, from 43,200 BTC on Feb 28, 2021' }).waitFor();
    await page.getByText('Up 1,789 BTC').waitFor();
    await page.getByText('Sold about 29,160 BTC').waitFor();
  });
});
