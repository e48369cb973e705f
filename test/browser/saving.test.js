import assert from 'node:assert/strict';
import { test } from 'node:test';

import { accountOn } from '../support/accountPage.js';
import { openApp } from '../support/browser.js';
import { dashboardOn, savedDashboards } from '../support/dashboardPage.js';
import { portfolioOn } from '../support/portfolioPage.js';
import { savedSlice, sliceKey } from '../support/savedState.js';
import { buy, ledgerOf } from '../support/trades.js';

const PASSPHRASE = 'four quite unrelated words';
const NOT_SAVED = /^Your latest changes aren’t saved/;

/** Two touches near a control's right end. They are dated 200 ms apart, however long `between` takes. */
async function doubleTap(control, between) {
  // A trial touch here would make the browser count the first tap as a second.
  await control.hover();
  const { x, y, width, height } = await control.boundingBox();
  const finger = { x: x + width - 20, y: y + height / 2 };
  const session = await control.page().context().newCDPSession(control.page());
  const touch = (type, touchPoints, timestamp) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp });
  const tapAt = (time) =>
    touch('touchStart', [finger], time).then(() => touch('touchEnd', [], time));

  const startedAt = Date.now() / 1000;
  await tapAt(startedAt);
  await between();
  await tapAt(startedAt + 0.2);
}

// Runs in the page.
function failFirstRead(key) {
  const { getItem } = Storage.prototype;
  Storage.prototype.getItem = function failOnce(name) {
    if (name !== key) return getItem.call(this, name);
    Storage.prototype.getItem = getItem;
    throw new Error('The disk is busy');
  };
}

test('a locked backup brings everything back in onboarding, and no double tap acts twice', async (t) => {
  const ledger = ledgerOf(Array.from({ length: 1500 }, () => buy(0.001, 60_000)));
  const dashboards = savedDashboards({ Overview: ['price M', 'halving M', 'etf M'] });
  const page = await openApp(t, { state: { ledger, dashboards }, hasTouch: true });
  const app = { ...dashboardOn(page), ...accountOn(page) };

  await app.press(/^Edit/);
  await doubleTap(app.button('Remove Price ticker'), () =>
    app.button('Remove Halving countdown').tap({ trial: true }),
  );
  await app.press('Done');
  await app.holds(['halving', 'etf']);

  await page.getByRole('tab', { name: 'Portfolio' }).click();
  await app.sees('1,500 changes not backed up');
  await app.press('Back up now');
  await page.getByRole('switch').dblclick();
  await app.fill({ Passphrase: PASSPHRASE, 'Type it again': PASSPHRASE });
  const backup = await app.download('Save backup');
  await app.openSettings();
  await app.sees(/^Last downloaded/);
  await app.deleteData();

  await app.upload('Restore a backup', 'A shopping list');
  await app.sees(/damaged\. Nothing has been changed/);
  await app.press('OK');
  await app.upload('Restore a backup', backup);
  await app.fill({ Passphrase: 'a guess' });
  await app.press('Unlock');
  await app.sees('That passphrase doesn’t open this file.');
  await app.fill({ Passphrase: PASSPHRASE });
  await app.press('Unlock');
  await app.seesStat(/^Backup of/, '1,500 transactions, 0 plans, 1 dashboard, 0 lessons passed');
  await doubleTap(app.button('Restore'), () => app.button('Undo').tap({ trial: true }));
  await app.holds(['halving', 'etf']);

  await page.addInitScript(failFirstRead, sliceKey('ledger'));
  await page.goto('/import');
  await app.press('Retry');
  await app.upload('Choose a CSV file', backup);
  await app.sees('This backup is locked');
  assert.deepEqual((await savedSlice(page, 'ledger')).transactions, ledger.transactions);
});

test('a trade survives the browser’s Back, a full device and a second tab', async (t) => {
  const state = { ledger: ledgerOf(buy(0.5, 40_000)) };
  const page = await openApp(t, { path: '/portfolio', state });
  const app = portfolioOn(page);
  await app.press('Add');
  await app.fill({ Amount: '9' });
  await page.goBack();
  await app.press('Discard');
  await app.press('Add');
  await app.fill({ Amount: '0.25', 'Price per BTC': '60000' });
  await page.goBack();
  await app.press('Keep editing');

  const makeRoom = await page.evaluateHandle(() => {
    const { setItem } = Storage.prototype;
    return () => void (Storage.prototype.setItem = setItem);
  });
  await app.fillStorage();
  await app.save();
  await app.sees(NOT_SAVED);
  await makeRoom.evaluate((run) => run());

  const otherPage = await page.context().newPage();
  const other = portfolioOn(otherPage);
  await otherPage.goto('/portfolio');
  await other.sees('0.75 BTC');
  await other.press('Add');
  await other.save({ Amount: '0.1', 'Price per BTC': '60000' });

  await app.press('Use it here');
  await app.sees('0.85 BTC');
  await other.sees('Satlight is open in another tab');
});
