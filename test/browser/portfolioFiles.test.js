import assert from 'node:assert/strict';
import { join } from 'node:path';
import { test } from 'node:test';

import { useBackend } from '../support/backend.js';
import { openApp } from '../support/browser.js';
import { folderWith } from '../support/folderWith.js';
import { portfolioOn } from '../support/portfolioPage.js';

await useBackend();

const csv = (...rows) => ['Date,Type,BTC,Price', ...rows].join('\r\n');

test('importing trades', async (t) => {
  const page = await openApp(t, { path: '/import' });
  const app = portfolioOn(page);
  const choose = (content) => app.upload(/^Choose a/, content);

  await t.test('a file that cannot be used says why', async () => {
    await choose('Name,Colour');
    await app.sees(/missing date, missing amount, missing price/);
    // Given by its path, a file this large is not copied into the page.
    const folder = folderWith({ 'large.csv': ' '.repeat(10_000_001) });
    await app.pickFile(/^Choose a/, join(folder, 'large.csv'));
    await app.sees(/over 10 MB/);
  });

  await t.test('equal rows are both added, and the export of them adds nothing', async () => {
    await choose(
      csv('2025-03-01,Buy,0.001,600', '2025-03-01,Buy,0.001,600', '2025-03-02,Send,0.001,'),
    );
    await app.press('Keep them all');
    await app.sees(/No place to My wallet/);
    await page.getByLabel('Bitcoin held: 0 BTC before, 0.002 BTC after').waitFor();
    await page.getByLabel('Spent on buys: $0.00 before, $1.20 after').waitFor();
    await app.press('Import 3 transactions');
    await app.seesStat('Cost basis', '$1.20');

    const exported = await app.download('Export');
    await app.press('Import');
    await choose(exported);
    await app.seesStat('Already there', '3');
    await app.sees(/^Nothing to add: everything/);
  });

  await t.test(
    'unclear dates and a shortfall are asked about, and Undo takes all back',
    async () => {
      await choose(csv('04/05/2025,Sell,0.502,900'));
      await app.press(/^Day first/);
      await page.getByRole('checkbox', { name: /^Keep \$900/ }).click();
      await app.sees(/0\.5 BTC more leaves than you held, first on May 4, 2025/);
      await app.press('Add an opening buy');
      await app.fill({ 'Price per BTC, in USD': '300' });
      await app.button('Add it and import').dblclick();
      await app.seesStat('Realised', '+$300.60');
      await app.press('Undo');
      await app.sees('0.002 BTC');
    },
  );

  await t.test('10,000 trades survive a restart, and only some rows are drawn', async () => {
    await app.press('Import');
    await choose(csv(...Array(10_000).fill('2024-03-01,Buy,0.0001,0')));
    await app.press('Import 10,000 transactions');
    await app.sees('Imported 10,000 transactions');
    await page.goto('/portfolio');
    await app.sees('1.002 BTC');
    assert.ok((await app.button(/^Bought/).count()) < 200);
  });
});

test('a spreadsheet of the user’s own leads to the year’s gains', async (t) => {
  const page = await openApp(t, {
    path: '/import',
    state: { settings: { currency: 'EUR' } },
  });
  const app = portfolioOn(page);
  const choose = (row) => app.upload(/^Choose a/, `Wann;Was;Menge;Kurs;Abzug\n${row}`);

  await choose('05.03.2024;Kauf;0,5;10;4,5');
  await app.press(/^Abzug/);
  await app.choose('Fee');
  await app.press('Continue');
  await app.button('Answer 2 questions first').waitFor();
  await app.press('No, EUR');
  await page.getByRole('checkbox', { name: /^Keep €10/ }).click();
  // Choosing a place reads the file again, and the answer stands.
  await app.press('Place, No place');
  await app.fill({ Name: 'Bison' });
  await app.press('Save place');
  await app.button('Place, Bison').waitFor();
  await app.press('Import 1 transaction');
  await app.seesStat('Cost basis', '€9.50');

  await app.press('Import');
  await choose('06.03.2024;Verkauf;0,5;100;0,5');
  await app.press('No, EUR');
  await page.getByRole('checkbox', { name: /^Keep €100/ }).click();
  await app.press('Import 1 transaction');
  await app.press(/^Gains/);
  await app.seesStat('Realised in 2024', '+€40.00');
  assert.equal(
    await page
      .getByText(/^Sold 0\.5 BTC|Export CSV/)
      .filter({ visible: true })
      .count(),
    0,
  );
  await app.press('See Premium');
  await page.waitForURL('**/paywall?reason=gainsReport');
});
