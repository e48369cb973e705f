import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import { accountOn } from '../support/accountPage.js';
import { accountsOn } from '../support/accounts.js';
import { assistantOn } from '../support/assistantPage.js';
import { useBackend } from '../support/backend.js';
import { FAILED_REQUESTS, openApp } from '../support/browser.js';
import { restart, savedSlice, uidOf } from '../support/savedState.js';
import { scriptAssistant } from '../support/scriptedAssistant.js';
import { buy, ledgerOf } from '../support/trades.js';

const backend = await useBackend();
const { exists, documentsNaming, signIn } = accountsOn(backend);

beforeEach(() => backend.controls.reset());

test('Delete my data returns to onboarding with an empty portfolio, and leaves nothing even in mid-answer', async (t) => {
  const page = await openApp(t, {
    path: '/portfolio',
    state: { ledger: ledgerOf(buy(0.01, 60_000)) },
  });
  const app = accountOn(page);
  const openTab = (name) => page.getByRole('tab', { name, includeHidden: true }).click();
  await app.sees('0.01 BTC');
  await openTab('Assistant');
  const assistant = await scriptAssistant(page);
  await assistantOn(page).ask('What is a block?');
  const reply = await assistant.next();
  await reply.start();
  await reply.text('A block is');
  const pings = setInterval(() => reply.send({ type: 'ping' }), 1000);
  t.after(() => clearInterval(pings));

  await app.openSettings();
  await app.subscribe();
  await app.seesTier('Premium');
  const uid = await uidOf(page);
  await app.deleteData();
  await app.sees('Your data has been deleted.');
  await reply.closed;

  assert.deepEqual(await page.evaluate(() => Object.keys(localStorage)), []);
  assert.deepEqual([await exists(uid), await documentsNaming(uid)], [false, []]);

  await app.press('Get started');
  await app.returnToApp();
  await openTab('Portfolio');
  await app.button('Add your first buy').waitFor();
  await openTab('Assistant');
  await assistantOn(page).seesLeft(10);
  assert.equal(await assistantOn(page).answers.count(), 0);

  await page.goto('/settings');
  await app.press('Manage subscription Free');
  await app.button(/^Subscribe for/).waitFor();
  assert.equal(await uidOf(page), undefined);
  await app.press('Restore purchases');
  await app.seesTier('Premium');
});

test('each account that was signed out of is offered for deletion until that is answered', async (t) => {
  const signedOutOf = ['ada@example.com', 'bo@example.com'];
  const account = { signedInAs: null, signedOutOf, pushOn: false, savedPushToken: null };
  const { uid } = await signIn('ada@example.com');
  const page = await openApp(t, { path: '/settings', state: { account } });
  const app = accountOn(page, backend);
  await app.deleteData();
  await app.sees('ada@example.com');
  await restart(page);
  await app.press('Sign in and delete it');
  await app.enterCode('ada@example.com');
  await app.sees('bo@example.com');
  await app.press('Keep the account');
  await app.button('Get started').waitFor();
  await page.waitForFunction(() => !localStorage.getItem('satlight:demo:deletion'));
  await restart(page);
  await app.button('Get started').waitFor();
  assert.deepEqual([await exists(uid), (await savedSlice(page, 'account')).toDelete], [false, []]);
});

test('an account that could not be deleted is not used again, and goes at the next start', async (t) => {
  const page = await openApp(t, {
    path: '/settings',
    premium: true,
    allowErrors: [FAILED_REQUESTS],
  });
  const app = accountOn(page);
  const uid = await uidOf(page);
  await page.route('**/api/account', (route) => route.abort());
  await app.deleteData();
  await app.sees(/^This device is wiped/);

  await app.press('Get started');
  await Promise.all([page.waitForRequest('**/api/account'), app.returnToApp()]);
  await app.openSettings();
  await app.seesTier('Free');
  assert.equal(await exists(uid), true);

  await page.unrouteAll();
  await page.reload();
  await page.waitForFunction(() => !localStorage.getItem('satlight:demo:deletion'));
  assert.deepEqual([await exists(uid), await uidOf(page)], [false, undefined]);
  await app.seesTier('Free');
});

test('a device whose account is deleted elsewhere is signed out, and keeps its own data', async (t) => {
  const elsewhere = await signIn('ada@example.com');
  await backend.grantPremium(elsewhere.uid);
  const state = { settings: { level: 'advanced' } };
  const page = await openApp(t, { path: '/settings', state, allowErrors: [FAILED_REQUESTS] });
  const app = accountOn(page, backend);
  await app.signIn('ada@example.com');
  await app.seesTier('Premium');

  await backend.request('DELETE', 'account', elsewhere);
  await app.returnToApp();
  await app.seesTier('Free');
  await app.button(/^Sign in/).waitFor();
  await app.button('Level Advanced').waitFor();
  assert.equal(await uidOf(page), undefined);
});
