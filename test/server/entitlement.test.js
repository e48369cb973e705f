import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import { accountsOn, refusalOf } from '../support/accounts.js';
import { useBackend } from '../support/backend.js';

const backend = await useBackend();
const { controls, newUser, request } = backend;
const { buy, handIn, isPremium, documentsNaming } = accountsOn(backend);

beforeEach(() => controls.reset());

async function subscriber() {
  const [user, purchase] = [await newUser(), await buy()];
  await handIn(user, purchase.receipt);
  return { ...user, ...purchase };
}

/** The emulator's tokens are unsigned, so a test can age one. */
function expired(token) {
  const [header, payload] = token.split('.');
  const claims = { ...JSON.parse(Buffer.from(payload, 'base64url')), exp: 1 };
  return `${header}.${Buffer.from(JSON.stringify(claims)).toString('base64url')}.`;
}

test('a receipt that the store confirms makes its account premium, to the store’s date', async () => {
  const [user, stranger, { receipt, expiresAt }] = [await newUser(), await newUser(), await buy()];
  assert.equal(await isPremium(user), false);

  const { body, headers } = await handIn(user, receipt);
  assert.deepEqual(body, { premium: true, expiresAt });
  assert.equal(headers.get('Cache-Control'), 'no-store');
  assert.deepEqual([await isPremium(user), await isPremium(stranger)], [true, false]);
});

test('a missing, garbled, expired or deleted user’s token gets nothing', async () => {
  const [user, deleted] = [await subscriber(), await subscriber()];
  await request('DELETE', 'account', deleted);

  for (const token of [undefined, 'garbled', expired(user.token), deleted.token]) {
    const replies = [
      await request('GET', 'entitlement', { token }),
      await handIn({ token }, user.receipt),
      await request('DELETE', 'account', { token }),
    ];
    assert.deepEqual(replies.map(refusalOf), Array(3).fill('401 unauthenticated'));
  }
  assert.equal(await isPremium(user), true);
});

test('a forged receipt or a premium flag gets nothing', async () => {
  const { uid, token } = await newUser();
  const post = async (body) => refusalOf(await request('POST', 'entitlement', { token, body }));
  const { receipt } = await buy();

  assert.equal(await post({ receipt: `${receipt}0`, premium: true }), '403 bad_receipt');
  assert.equal(await post({ premium: true, expiresAt: null }), '400 bad_request');
  assert.equal(await post({ receipt: { premium: true } }), '400 bad_request');
  assert.equal((await request('GET', 'entitlement?premium=true', { token })).body.premium, false);
  assert.deepEqual(await documentsNaming(uid), []);
});

test('a receipt serves its five latest accounts', async () => {
  const users = [];
  for (let count = 0; count < 6; count++) users.push(await subscriber());
  const standings = () => Promise.all(users.map(isPremium));
  assert.deepEqual(await standings(), [false, true, true, true, true, true]);

  await handIn(users[0], users[0].receipt);
  await handIn(users[0], users[0].receipt);
  assert.deepEqual(await standings(), [true, false, true, true, true, true]);
});

test('a renewal reaches an account that hands nothing in again', async () => {
  const user = await subscriber();
  await controls.advanceClock('32d');
  const { body } = await request('GET', 'entitlement', user);
  assert.equal(body.premium, true);
  assert.ok(body.expiresAt > user.expiresAt);
});

test('a subscription that the store ends early is gone within the hour', async () => {
  const user = await subscriber();
  await controls.expireSubscription();
  await controls.advanceClock('61m');
  assert.equal(await isPremium(user), false);
});

test('a refund ends premium within a day for a client that never reads its entitlement', async () => {
  const user = await subscriber();
  const { id } = (await request('GET', 'courses')).body.items.find(({ premium }) => premium);
  const isLocked = async () => (await request('GET', `courses/${id}`, user)).body.locked;
  await controls.advanceClock('25h');
  assert.equal(await isLocked(), false);

  await controls.expireSubscription();
  await controls.advanceClock('25h');
  assert.equal(await isLocked(), true);
});

test('an expired receipt ends premium for all its accounts, and takes no other away', async () => {
  const [first, second, granted] = [
    await subscriber(),
    await subscriber(),
    await newUser({ premium: true }),
  ];
  await controls.expireSubscription();

  assert.equal((await handIn(first, first.receipt)).body.premium, false);
  assert.equal(await isPremium(second), false);
  assert.equal((await handIn(granted, first.receipt)).body.premium, true);
});

test('while the store is down, subscribers keep premium and nobody gains it', async () => {
  const [user, newcomer] = [await subscriber(), await newUser()];
  await controls.setStore('down');
  await controls.advanceClock('2h');

  assert.equal(refusalOf(await handIn(newcomer, user.receipt)), '503 adapter_failed');
  assert.deepEqual([await isPremium(user), await isPremium(newcomer)], [true, false]);
});
