import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import { accountOn } from '../support/accountPage.js';
import { accountsOn } from '../support/accounts.js';
import { savedThread } from '../support/assistantPage.js';
import { useBackend } from '../support/backend.js';
import { FAILED_REQUESTS, openApp } from '../support/browser.js';
import { savedSlice, uidOf } from '../support/savedState.js';

const backend = await useBackend();

beforeEach(() => backend.controls.reset());

test('preferences are saved, and a push message opens its screen while the switch is on', async (t) => {
  const page = await openApp(t, { path: '/settings' });
  const app = accountOn(page);
  await app.press('Level Beginner');
  await app.choose(/^Advanced/);
  await app.press('Currency USD');
  await app.fill({ 'Search currencies': 'yen' });
  await app.choose(/JPY/);
  await app.choose('Dark');

  async function tokenAfterSwitching() {
    await Promise.all([
      page.waitForResponse('**/push-token'),
      page.getByRole('switch', { name: /^Notifications/ }).click(),
    ]);
    return (await backend.db.doc(`users/${await uidOf(page)}`).get()).get('pushToken');
  }
  assert.match(await tokenAfterSwitching(), /^fake-push-token/);
  await backend.controls.sendPush('A new source', 'See the credits', '/sources');
  await app.press('A new source See the credits');
  await app.sees('Prices from Gemini');
  await app.press('Back');
  assert.equal(await tokenAfterSwitching(), undefined);

  const { level, currency, theme } = await savedSlice(page, 'settings');
  assert.deepEqual([level, currency, theme], ['advanced', 'JPY', 'dark']);
});

test('a second device that signs in gets premium and nothing else', async (t) => {
  const firstPage = await openApp(t, { path: '/settings', state: { chat: savedThread(1) } });
  const first = accountOn(firstPage, backend);
  await first.subscribe();
  await first.seesTier('Premium');
  await first.signIn('ada@example.com');

  const secondPage = await openApp(t, { state: { settings: null } });
  const second = accountOn(secondPage, backend);
  await second.signIn('ada@example.com');
  await second.press('Get started');
  await second.openSettings();
  await second.seesTier('Premium');
  assert.equal((await savedSlice(secondPage, 'settings')).userId, await uidOf(firstPage));
  assert.deepEqual((await savedSlice(secondPage, 'chat')).messages, []);

  for (const app of [first, second]) await app.signOut('ada@example.com');
  await second.seesTier('Free');
  await first.seesTier('Premium');
  assert.equal((await savedSlice(firstPage, 'chat')).messages.length, 2);
});

test('a slow or refused sign-in shows its error, and the next try works', async (t) => {
  const beforeLoad = (page) => page.clock.install();
  const page = await openApp(t, { path: '/settings', beforeLoad, allowErrors: [FAILED_REQUESTS] });
  const app = accountOn(page);
  await app.press(/^Sign in/);
  await app.choose('Text message');
  await app.fill({ 'Phone number': '7700 900123' });
  await app.press('Send code');
  await app.sees(/^Enter the number with its country code/);

  await app.fill({ 'Phone number': '+44 7700 900123' });
  await app.press('Back');
  await app.press('Carry on');
  await app.choose('Email');
  await app.choose('Text message');
  await app.seesValue('Phone number', '+44 7700 900123');
  await app.press('Send code');
  await app.sees('Enter your code');
  const sentCode = () => accountsOn(backend).codeFor('+447700900123');
  await app.fill({ Code: (await sentCode()) === '000000' ? '000001' : '000000' });
  await app.sees(/^That code isn’t right/);

  await page.keyboard.type('12');
  await page.route(/signInWithCustomToken/, () => {});
  await Promise.all([
    page.waitForRequest(/signInWithCustomToken/),
    page.keyboard.insertText(await sentCode()),
  ]);
  await page.clock.fastForward('00:11');
  await app.sees(/^Sign-in didn’t finish/);

  await page.route(/signInWithCustomToken/, (route) => route.continue());
  await page.clock.fastForward('00:30');
  await app.press('Send a new code');
  await app.seesValue('Code', '');
  await app.fill({ Code: await sentCode() });
  await app.button('Sign out +447700900123').waitFor();
});

test('a server with no adapters is said to offer neither sign-in nor purchases', async (t) => {
  const page = await openApp(t, { path: '/settings' });
  const app = accountOn(page);
  const json = { signInChannels: [], verifiesReceipts: false };
  await page.route('**/account/options', (route) => route.fulfill({ json }));

  await app.press(/^Sign in/);
  await app.sees('Sign-in is unavailable');
  await app.press('Go back');
  await app.press('Manage subscription Free');
  await app.sees('Purchases are unavailable');
  assert.equal(await app.button(/^Subscribe/).count(), 0);
});
