import { DAY_MS, HOUR_MS, isoTime } from '@satlight/core/time';
import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import { accountOn } from '../support/accountPage.js';
import { accountsOn } from '../support/accounts.js';
import { useBackend } from '../support/backend.js';
import { FAILED_REQUESTS, openApp } from '../support/browser.js';
import { uidOf } from '../support/savedState.js';

const ADVANCED_COURSE = '/courses/on-chain-analytics';

const backend = await useBackend();
const { controls } = backend;

beforeEach(() => controls.reset());

test('a purchase clears the locks, and after a reinstall Restore does', async (t) => {
  const page = await openApp(t, { path: ADVANCED_COURSE });
  const app = accountOn(page);
  await app.press('Unlock with Premium');
  await app.sees(/^Advanced courses are part of Premium/);
  await app.sees(/^Test billing/);

  await app.press('Restore purchases');
  await app.sees(/has no active subscription/);
  await controls.setStore('fail');
  await app.press('Subscribe for $39.99 a year');
  await app.sees(/^The purchase didn’t go through/);

  await controls.setStore('down');
  await app.press(/^Subscribe/);
  await app.sees(/^The store couldn’t be reached/);

  await controls.setStore('cancel');
  await Promise.all([page.waitForResponse('**/purchase'), app.press(/^Subscribe/)]);
  await page.getByRole('button', { name: /^Subscribe/, disabled: false }).waitFor();
  assert.equal(await page.getByRole('alert').count(), 0);
  assert.equal(await uidOf(page), undefined, 'only a purchase makes an account');

  await controls.setStore('ok');
  await app.choose(/^Monthly/);
  await app.press('Subscribe for $4.99 a month');
  await app.press('Start lesson 1');
  await app.button('Mark complete').waitFor();

  const reinstalled = accountOn(await openApp(t, { path: ADVANCED_COURSE }));
  await reinstalled.press('Unlock with Premium');
  await reinstalled.press('Restore purchases');
  await reinstalled.button('Start lesson 1').waitFor();
});

test('a cut-off hand-in completes at the next start; a renewal and an end need no tap', async (t) => {
  const page = await openApp(t, { path: '/settings', allowErrors: [FAILED_REQUESTS] });
  const app = accountOn(page);
  await page.route('**/api/entitlement', (route) => route.abort());
  await app.subscribe();
  await app.sees(/^Your purchase is saved/);

  await page.unrouteAll();
  await page.reload();
  const [year] = (await page.getByText(/paid up to/).innerText()).match(/\d{4}/);

  await controls.renewSubscription();
  await app.returnToApp();
  await app.sees(new RegExp(`paid up to .* ${Number(year) + 1}`));

  await page.context().setOffline(true);
  await controls.expireSubscription();
  await page.context().setOffline(false);
  await app.button(/^Subscribe for/).waitFor();
});

test('a purchase whose reply never reached the app is picked up', async (t) => {
  const page = await openApp(t, { path: '/paywall', allowErrors: [FAILED_REQUESTS] });
  const app = accountOn(page);
  await page.route('**/purchase', (route) => route.fetch().then(() => route.abort()));
  await app.press(/^Subscribe for/);
  await app.sees(/^The purchase didn’t go through/);
  await app.returnToApp();
  await app.sees(/^Your subscription is active/);
});

test('offline, premium holds on day 7, is gone on day 8 and returns on reconnecting', async (t) => {
  const page = await openApp(t, {
    path: '/settings',
    premium: true,
    allowErrors: [FAILED_REQUESTS],
  });
  const app = accountOn(page);
  await app.seesTier('Premium');
  await page.context().setOffline(true);

  await page.clock.setSystemTime(isoTime(Date.now() + 7 * DAY_MS - HOUR_MS));
  await app.press('Manage subscription Premium');
  await app.sees('Your subscription is active.');
  await app.press('Close');

  await page.clock.setSystemTime(isoTime(Date.now() + 7 * DAY_MS + HOUR_MS));
  await app.seesTier('Free');
  await page.context().setOffline(false);
  await app.seesTier('Premium');
});

test('a subscriber who is sent a locked course gets it once the store is back', async (t) => {
  const purchase = { ...(await accountsOn(backend).buy()), handedInFor: 'an earlier account' };
  const entitlement = {
    premium: true,
    expiresAt: null,
    lastChecked: isoTime(Date.now()),
    purchase,
  };
  await controls.setStore('down');
  const options = { path: ADVANCED_COURSE, state: { entitlement }, allowErrors: [FAILED_REQUESTS] };
  const app = accountOn(await openApp(t, options));
  await app.press('Start lesson 1');
  await app.sees(/^Your Premium couldn’t be confirmed/);

  await controls.setStore('ok');
  await app.returnToApp();
  await app.button('Mark complete').waitFor();
});
