import assert from 'node:assert/strict';
import { test } from 'node:test';

import { useBackend } from '../support/backend.js';
import { openApp } from '../support/browser.js';
import { portfolioOn } from '../support/portfolioPage.js';
import { savedSlice } from '../support/savedState.js';
import { buy, dailyPlan, ledgerOf } from '../support/trades.js';

const backend = await useBackend();
await backend.controls.setPrice(73_000);

const PLAN = { dailyUsd: 25, startDate: '2025-03-07', endDate: null, pauses: [] };

// New York's clocks went forward on 9 March 2025.
const inMarch = (dayAndTime) => `2025-03-${dayAndTime}-04:00`;

const openInNewYork = (t, time, state) =>
  openApp(t, {
    path: '/plan',
    state,
    timezoneId: 'America/New_York',
    beforeLoad: (opening) => opening.clock.setSystemTime(time),
  });

test('a daily plan of $100 is refused, and one of $25 totals $100 after four days', async (t) => {
  const page = await openInNewYork(t, '2025-03-07T22:00-05:00');
  const app = portfolioOn(page);
  await app.fill({ 'Daily amount': '100' });
  await app.press('Save plan');
  await app.sees('Enter a whole amount from $1 to $99.');
  await app.fill({ 'Daily amount': '25' });
  await app.press('Save plan');
  await app.seesStat('Planned to date', '$25');

  await page.clock.setSystemTime(inMarch('10T00:30'));
  await app.seesStat('Planned to date', '$100');
  const { items } = await savedSlice(page, 'plans');
  assert.deepEqual(items, [dailyPlan(25, PLAN.startDate, { id: items[0].id })]);
});

test('keeping to a daily plan', async (t) => {
  const page = await openInNewYork(t, inMarch('10T23:30'), {
    plans: { items: [{ ...PLAN, id: 'march' }] },
    ledger: ledgerOf(buy(0.0003, 80_000, { date: '2025-03-09' })),
  });
  const app = portfolioOn(page);

  await t.test('a late evening is still the same day', () => app.sees('4 active days'));

  await t.test('it projects at the price of today, and looks back', async () => {
    await app.seesStat('You would put in', '$27,375');
    await app.seesStat('You would add', '0.3750 BTC');
    await page.getByRole('radiogroup', { name: 'Years back' }).getByText('1 year').click();
    await app.seesStat('Put in', '$9,125');
  });

  await t.test('today and a missed day are logged at the amount of the plan', async () => {
    await app.press('Log today’s buy');
    await app.seesStat('You pay', '$25.00');
    await app.save();
    await app.press('Calendar');
    await app.press(/Mar 8, missed/);
    await app.sees('Close on Mar 8, 2025');
    await app.save({ Fee: '1' });
    await app.seesStat('Behind by', '$49');
    await app.sees('51%');
  });

  await t.test('a buy that is already in the portfolio can be counted, with Undo', async () => {
    await app.press('Count 1 buy');
    await app.seesStat('Behind by', '$25');
    await app.press('Undo');
    await app.seesStat('Behind by', '$49');
  });

  await t.test('paused days are not planned', async () => {
    await app.press('Pause');
    await page.clock.setSystemTime(inMarch('13T09:00'));
    await app.sees('4 active days · 3 paused');
    await app.press('Resume');
    await app.seesStat('Planned to date', '$125');
  });

  await t.test('a change that is still to come leaves the amount as it is', async () => {
    await app.press('Change the amount');
    await app.choose('Weekly');
    await app.fill({ 'Weekly amount': '200', 'Start date': '2025-04-01' });
    await app.press('Save plan');
    await app.sees('Changes to $200 a week on Apr 1, 2025.');
    await app.press('Back');
    await app.press(/^Daily plan · \$25\s*\$74 behind/);
    await app.press('Cancel the change');
  });

  await t.test('a new amount starts a new plan, and ended ones are kept', async () => {
    await app.press('Change the amount');
    await app.fill({ 'Daily amount': '40' });
    await app.press('Save plan');
    await app.seesStat('Planned to date', '$40');
    await app.press('End plan');
    await page.getByRole('dialog').getByRole('button', { name: 'End plan' }).click();
    await app.sees(/Mar 7, 2025 to Mar 12, 2025\sLogged \$51 of \$100/);
    await app.sees(/Logged \$0 of \$40/);
  });

  await t.test(
    'a deleted plan can be brought back, and a failed delete is not called done',
    async () => {
      await app.press(/^Delete the plan of Mar 7/);
      await app.press('Undo');
      await app.sees(/Logged \$51 of \$100/);

      await app.fillStorage();
      await app.press(/^Delete the plan of Mar 7/);
      await app.sees(/latest changes aren’t saved/);
      assert.equal(await page.getByText(/^Plan deleted/).count(), 0);
    },
  );
});
