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
