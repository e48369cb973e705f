import assert from 'node:assert/strict';
import { join } from 'node:path';
import { test } from 'node:test';

import { NO_PROGRESS } from '../../src/domain/learn/progress.js';
import { accountOn } from '../support/accountPage.js';
import { useBackend } from '../support/backend.js';
import { openApp } from '../support/browser.js';
import { folderWith } from '../support/folderWith.js';
import { takeQuiz } from '../support/learner.js';
import { portfolioOn } from '../support/portfolioPage.js';
import { savedSlice, sliceKey } from '../support/savedState.js';
import { buy, ledgerOf } from '../support/trades.js';

await useBackend();

const csv = (...rows) => ['Date,Type,BTC,Price', ...rows].join('\r\n');

test('importing trades', async (t) => {
  const page = await openApp(t, { path: '/import', reducedMotion: 'reduce' });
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
      csv('2025-03-01,Buy,0.001,60000', '2025-03-01,Buy,0.001,60000', '2025-03-02,Send,0.001,'),
    );
    await app.sees('Deposits, withdrawals and transfers');
    await app.sees(/1 skipped row moved BTC/);
    await app.press('Import 2 trades');
    await app.seesStat('Cost basis', '$120.00');

    const exported = await app.download('Export');
    await app.press('Import');
    await choose(exported);
    await app.seesStat('Already there', '2');
    await app.sees(/^Nothing to add: every trade/);
  });

  await t.test(
    'unclear dates and a shortfall are asked about, and Undo takes all back',
    async () => {
      await choose(csv('04/05/2025,Sell,0.502,90000'));
      await app.press(/^Day first/);
      await app.sees(/0\.5 BTC more than you held, first on May 4, 2025/);
      await app.press('Add an opening buy');
      await app.fill({ 'Price per BTC, in USD': '30000' });
      await app.button('Add it and import').evaluate((add) => [add.click(), add.click()]);
      await app.seesStat('Realised', '+$30,060.00');
      await app.press('Undo');
      await app.sees('0.002 BTC');
    },
  );

  await t.test('10,000 trades survive a restart, and only some rows are drawn', async () => {
    await app.press('Import');
    await choose(csv(...Array(10_000).fill('2024-03-01,Buy,0.0001,61234.56')));
    await app.press('Import 10,000 trades');
    await app.sees('Imported 10,000 trades');
    await page.goto('/portfolio');
    await app.sees('1.002 BTC');
    assert.ok((await app.button(/^Bought/).count()) < 200);
  });
});

// Runs in the page.
function failFirstRead(key) {
  const { getItem } = Storage.prototype;
  Storage.prototype.getItem = function failOnce(name) {
    if (name !== key || sessionStorage.failed) return getItem.call(this, name);
    sessionStorage.failed = true;
    throw new Error('The disk is busy');
  };
}

test('looking after 500 buys and three passed lessons', async (t) => {
  const ledger = ledgerOf(Array.from({ length: 500 }, () => buy(0.001, 60_000)));
  const progress = ['one', 'two', 'three'].reduce(
    (soFar, id) => takeQuiz(soFar, { id, courseId: 'basics', questionIds: ['a', 'b', 'c'] }),
    NO_PROGRESS,
  );
  const page = await openApp(t, {
    path: '/portfolio',
    state: { ledger, progress },
    reducedMotion: 'reduce',
    beforeLoad: (opening) => opening.addInitScript(failFirstRead, sliceKey('ledger')),
  });
  const app = accountOn(page);
  let backup;

  async function hasEverything() {
    await app.sees('0.5 BTC');
    assert.deepEqual((await savedSlice(page, 'ledger')).transactions, ledger.transactions);
    assert.deepEqual((await savedSlice(page, 'progress')).lessons, progress.lessons);
  }

  await t.test('a failed read offers a retry and loses nothing', async () => {
    await app.button('Retry').waitFor();
    await page.reload();
    await hasEverything();
  });

  await t.test(
    'after a backup, Delete my data leads to onboarding and an empty portfolio',
    async () => {
      await app.openSettings();
      backup = await app.download(/^Back up to a file/);
      await app.sees(/^Last saved/);
      await app.deleteData();
      await app.press('Get started');
      await page.getByRole('tab', { name: 'Portfolio' }).click();
      await app.button('Add your first buy').waitFor();
    },
  );

  await t.test('a damaged backup is refused, and a whole one brings it all back', async () => {
    await app.openSettings();
    await app.upload('Restore from a file', backup.slice(0, -40));
    await app.sees(/damaged\. Nothing has been changed/);
    await app.press('OK');
    await app.upload('Restore from a file', backup);
    await app.seesStat(/^Backup of/, '500 transactions, 0 plans, 1 dashboard');
    await app.seesStat('On this device now', '0 transactions, 0 plans, 1 dashboard');
    await app.press('Restore');
    await app.sees('Backup restored');
    await app.press('Back');
    await hasEverything();
  });
});
