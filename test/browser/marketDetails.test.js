import assert from 'node:assert/strict';
import { test } from 'node:test';

import { useBackend } from '../support/backend.js';
import { FAILED_REQUESTS, openApp } from '../support/browser.js';
import { touchscreenOf } from '../support/touch.js';

const backend = await useBackend();

/** Has the page get the server's reply to a path with some fields changed. */
const amend = (page, path, changes) =>
  page.route(`**/api/${path}`, async (route) =>
    route.fulfill({ json: { ...(await backend.get(path)).body, ...changes } }),
  );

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

  await t.test('a second asset opens the Paywall', async () => {
    await page.getByRole('checkbox', { name: 'Silver' }).click();
    await page.waitForURL('**/paywall?reason=comparisonAssets');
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

test('sentiment and on-chain figures', async (t) => {
  await backend.controls.setPrice(70_000);
  await backend.controls.setSentiment(85);
  await backend.controls.setBlockHeight(930_000);
  const beforeLoad = (page) =>
    amend(page, 'onchain', {
      medianFeeSatVb: 10,
      activeAddresses: null,
      activeAddressHistory: null,
    });
  const page = await openApp(t, { path: '/markets', beforeLoad });
  const sees = (text) => page.getByText(text).filter({ visible: true }).first().waitFor();

  await t.test('a score of 85 reads Blastoff, with its parts and history', async () => {
    await page.getByRole('button', { name: '85 · Blastoff' }).click();
    await page.getByRole('img', { name: 'Sentiment 85 of 100, Blastoff' }).waitFor();
    await sees('Trend · 40%');
    await sees(/^The price is \d+% above its 90-day average/);
    await page.getByRole('img', { name: 'Sentiment over 30 days' }).waitFor();
    await page.getByRole('button', { name: 'Back' }).click();
  });

  await t.test('the fee is priced and the halving counted, though one source is down', async () => {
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
      await sees(text);
    }
  });
});
