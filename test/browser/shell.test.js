import assert from 'node:assert/strict';
import { test } from 'node:test';

import { openApp } from '../support/browser.js';
import { portfolioOn } from '../support/portfolioPage.js';
import { savedSlice } from '../support/savedState.js';
import { buy, ledgerOf } from '../support/trades.js';

const state = { ledger: ledgerOf(buy(0.5, 40_000)) };

for (const [locale, currency] of Object.entries({ 'de-DE': 'EUR', 'ja-JP': 'JPY', eo: 'USD' })) {
  test(`a device set to ${locale} starts in ${currency}`, async (t) => {
    const page = await openApp(t, { locale, state: { settings: null } });
    await page.getByRole('radio', { name: currency, checked: true }).waitFor();
    await portfolioOn(page).press('Get started');
    await page.getByRole('tab', { name: 'Portfolio' }).click();
    assert.equal((await savedSlice(page, 'settings')).currency, currency);
  });
}

test('a screen that crashes leaves the tabs working, and Try again brings it back', async (t) => {
  const page = await openApp(t, { state, allowErrors: [/No numbers today/] });
  const app = portfolioOn(page);
  await app.button('Add your first widget').waitFor();
  const mend = await page.evaluateHandle(() => {
    const { prototype } = Intl.NumberFormat;
    const working = Object.getOwnPropertyDescriptor(prototype, 'format');
    Object.defineProperty(prototype, 'format', {
      get() {
        throw new Error('No numbers today');
      },
    });
    return () => void Object.defineProperty(prototype, 'format', working);
  });

  await page.getByRole('tab', { name: 'Portfolio' }).click();
  await app.sees('Something went wrong');
  await page.getByRole('tab', { name: 'Portfolio', selected: true }).waitFor();
  await mend.evaluate((run) => run());
  await app.press('Try again');
  await app.sees('0.5 BTC');
});

test('a second tab takes over, and the first comes back with its changes', async (t) => {
  const page = await openApp(t, { path: '/portfolio', state });
  const otherPage = await page.context().newPage();
  const [first, second] = [page, otherPage].map(portfolioOn);
  await first.sees('0.5 BTC');

  await otherPage.goto('/portfolio');
  await first.sees('Satlight is open in another tab');
  await second.press('Add');
  await second.save({ Amount: '0.25', 'Price per BTC': '60000' });

  await first.press('Use it here');
  await page.getByRole('tab', { name: 'Portfolio' }).click();
  await first.sees('0.75 BTC');
  await second.sees('Satlight is open in another tab');
});
