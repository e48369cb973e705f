import { test } from 'node:test';

import { useBackend } from '../support/backend.js';
import { openApp } from '../support/browser.js';
import { portfolioOn } from '../support/portfolioPage.js';

const backend = await useBackend();
await backend.controls.setPrice(73_000);

test('a daily plan in New York, over a clock change', async (t) => {
  const page = await openApp(t, {
    path: '/plan',
    timezoneId: 'America/New_York',
    beforeLoad: (opening) => opening.clock.setSystemTime('2025-03-07T22:00-05:00'),
  });
  const app = portfolioOn(page);
  const itIs = (time) => page.clock.setSystemTime(`2025-03-${time}-04:00`);

  await t.test('$100 is refused, and $25 plans $100 over four days', async () => {
    await app.fill({ 'Daily amount': '100' });
    await app.press('Save plan');
    await app.sees('Enter a whole amount from $1 to $99.');
    await app.fill({ 'Daily amount': '25' });
    await app.press('Save plan');
    await app.seesStat('Planned to date', '$25');

    await itIs('10T00:30');
    await app.seesStat('Planned to date', '$100');
    await itIs('10T23:30');
    await page.reload();
    await app.sees('4 active days');
  });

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

  await t.test('paused days are not planned', async () => {
    await app.press('Pause');
    await itIs('13T09:00');
    await app.sees('4 active days · 3 paused');
    await app.press('Resume');
    await app.seesStat('Planned to date', '$125');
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
});
