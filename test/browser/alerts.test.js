import assert from 'node:assert/strict';
import { test } from 'node:test';

import { accountOn } from '../support/accountPage.js';
import { useBackend } from '../support/backend.js';
import { FAILED_REQUESTS, openApp } from '../support/browser.js';
import { uidOf } from '../support/savedState.js';

const backend = await useBackend();
const { controls } = backend;

test('an alert is set, stays with the device, arrives once and goes with its data', async (t) => {
  await controls.setPrice(65_000, 1);
  const page = await openApp(t, { allowErrors: [FAILED_REQUESTS] });
  const app = accountOn(page, backend);
  await app.press('Menu');
  await app.press(/^Alerts/);
  await app.press('Set your first alert');
  assert.equal(await uidOf(page), undefined, 'looking makes no account');

  await app.press('Set alert');
  await app.sees('Enter the price of one bitcoin, in digits.');
  await app.fill({ 'Price of one bitcoin': '$62,000' });
  await app.sees('Bitcoin falls below $62,000');
  await app.button('Set alert').dblclick();
  await app.sees('1 of 3');
  await app.sees(/^Some alerts can’t be checked/);
  await app.sees('Alerts show only while Satlight is open.');
  await app.press('Notify me');

  await t.test('the fourth is set once Premium is bought', async () => {
    for (const kind of ['Big move', 'New high', 'New high']) {
      await app.press('New alert');
      await app.choose(kind);
      await app.press('Set alert');
    }
    await app.press(/^Subscribe for/);
    await app.sees('4 of 50');
    await app.press('Remove: Bitcoin moves 5% in 24 hours');
    await app.sees('3 of 50');
    await app.press('Undo');
    await app.sees('4 of 50');
    await app.press('Back');
  });

  await t.test('a sign-out while offline takes the push token along', async () => {
    await app.openSettings();
    await app.signIn('ada@example.com');
    const account = backend.db.doc(`users/${await uidOf(page)}`);
    assert.match((await account.get()).get('pushToken'), /^fake-push-token/);

    await page.context().setOffline(true);
    await app.signOut('ada@example.com');
    await Promise.all([page.waitForResponse('**/push-token'), page.context().setOffline(false)]);
    assert.equal((await account.get()).get('pushToken'), undefined);
  });

  await controls.setPrice(61_500, 1);
  await controls.checkAlerts();
  await app.press('Bitcoin went below $62,000 It was at $61,500');
  await app.sees('1 new');
  await app.sees('3 of 50');
  await app.press('Back');

  await t.test('Delete my data reaches the account that was signed out of', async () => {
    await app.deleteData();
    await app.press('Sign in and delete it');
    await app.enterCode('ada@example.com');
    await app.sees('Your data has been deleted.');
    for (const collection of ['devices', 'users', 'receipts', 'entitlements']) {
      assert.equal((await backend.db.collection(collection).get()).size, 0, collection);
    }
    assert.deepEqual(await page.evaluate(() => Object.keys(localStorage)), []);
  });
});
