import { alertsSchema } from '@satlight/core/schemas/alerts';
import assert from 'node:assert/strict';
import { hash, randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';

import { accountsOn, refusalOf } from '../support/accounts.js';
import { useBackend } from '../support/backend.js';

const backend = await useBackend();
const { controls, newUser, request } = backend;
const { signIn, documentsNaming, buy, handIn } = accountsOn(backend);

const above = (price, currency = 'USD') => ({ kind: 'price', direction: 'above', price, currency });

const add = (user, body) => request('POST', 'alerts', { ...user, body });
const alertsOf = async (user) => alertsSchema.parse((await request('GET', 'alerts', user)).body);
const statusesOf = async (user) =>
  (await alertsOf(user)).items.map(({ status }) => status).join(' ');
const inboxOf = async (user) => (await alertsOf(user)).inbox;

async function userWith(alerts, options) {
  const user = await newUser(options);
  for (const alert of alerts) assert.equal((await add(user, alert)).status, 200);
  return user;
}

const checkAt = (...price) => controls.setPrice(...price).then(() => controls.checkAlerts());

beforeEach(() => controls.setPrice(60_000, 1));

test('each kind waits for its figure, and arrives once however many checks overlap', async () => {
  const { rates } = (await backend.get('rates')).body;
  const { band } = (await backend.get('sentiment')).body;
  const user = await userWith(
    [
      above(65_000),
      above(70_000 * rates.EUR, 'EUR'),
      { kind: 'move', percent: 5, direction: 'down' },
      { kind: 'rsi', direction: 'above', rsi: 90 },
      { kind: 'high' },
      { kind: 'fee', satVb: 1000 },
      { kind: 'sentiment', band },
    ],
    { premium: true },
  );
  const fired = async () =>
    (await alertsOf(user)).items.map(({ firedAt }) => +Boolean(firedAt)).join('');

  await checkAt(60_000, 1);
  assert.equal(await fired(), '0000011');
  await checkAt(66_000, -6);
  assert.equal(await fired(), '1010011');
  await controls.setPrice(300_000);
  await Promise.all([1, 2, 3].map(() => controls.checkAlerts()));
  assert.equal(await fired(), '1111111');
  assert.equal((await inboxOf(user)).length, 7);
});

test('three are free, also under a race, and one sent twice is one', async () => {
  const user = await newUser();
  const first = { ...above(900_000), id: randomUUID() };
  await Promise.all([add(user, first), add(user, first)]);
  const replies = await Promise.all([1, 2, 3, 4, 5].map((n) => add(user, above(900_000 + n))));
  assert.equal(replies.filter((reply) => refusalOf(reply) === '403 alert_limit').length, 3);
  assert.equal((await add(user, { ...first, price: 800_000 })).body.price, 800_000);

  const remove = async (caller) => (await request('DELETE', `alerts/${first.id}`, caller)).status;
  assert.deepEqual([await remove(await newUser()), await remove(user)], [404, 200]);
  assert.equal(refusalOf(await add(user, above(1, 'ZZZ'))), '400 bad_request');
  assert.equal((await alertsOf(user)).items.length, 2);
});

test('alerts stay with their device through sign-in and sign-out, and go with its data', async () => {
  const anonymous = await userWith([above(987_654)]);
  const headers = { 'Device-Key': (await alertsOf(anonymous)).deviceKey };
  const signedIn = await signIn('ada@example.com', anonymous);
  const otherDevice = await signIn('ada@example.com');
  const signedOut = { ...(await newUser()), headers };
  const wrongKey = { ...signedOut, headers: { 'Device-Key': `${anonymous.uid}.0` } };
  const counts = await Promise.all([signedIn, otherDevice, signedOut, wrongKey].map(alertsOf));
  assert.deepEqual(
    counts.map(({ items }) => items.length),
    [1, 0, 1, 0],
  );

  await request('DELETE', 'account', otherDevice);
  assert.deepEqual(await documentsNaming(otherDevice.uid), []);
  assert.equal((await documentsNaming('"price":987654')).length, 1);
  await request('DELETE', 'account', signedOut);
  assert.deepEqual(await documentsNaming('"price":987654'), []);
});

test('a signed-out device keeps its alerts with a key from before DIGEST_KEY changed', async () => {
  const user = await userWith([above(876_543)]);
  const ref = backend.db.doc(`devices/${hash('sha256', user.uid)}`);
  const saved = (await ref.get()).get('keyDigests');
  assert.deepEqual(saved, [hash('sha256', (await alertsOf(user)).deviceKey)]);

  const oldKey = `${user.uid}.${hash('sha256', 'signed with the earlier key')}`;
  await ref.update({ keyDigests: [hash('sha256', oldKey)] });
  const signedOut = { ...(await newUser()), headers: { 'Device-Key': oldKey } };
  const { items, deviceKey } = await alertsOf(signedOut);
  assert.deepEqual([items[0].price, deviceKey], [876_543, oldKey]);
  await request('DELETE', 'account', signedOut);
  assert.equal((await ref.get()).exists, false);
});

test('nothing fires while the feeds fail or the checks have stopped, and the list says so', async () => {
  const user = await userWith([above(50_000)]);
  await controls.setSource('all', 'fail');
  await controls.checkAlerts();
  assert.equal(await statusesOf(user), 'unchecked');

  await controls.setSource('all', 'ok');
  await add(user, above(900_000));
  await checkAt(60_000);
  assert.equal(await statusesOf(user), 'done watching');
  await controls.advanceClock('4m');
  assert.equal(await statusesOf(user), 'done unchecked');
});

test('a check that is cut off at the push sends it again, under the same id', async () => {
  const user = await userWith([above(61_000)]);
  await request('POST', 'push-token', { ...user, body: { token: 'phone' } });
  await controls.setPush('unconfirmed');
  await checkAt(62_000);
  await controls.setPush('ok');
  for (const wait of ['1m', '1m'])
    await controls.advanceClock(wait).then(() => controls.checkAlerts());

  const [{ id }, ...others] = await inboxOf(user);
  const words = { title: 'Bitcoin went above $61,000', body: 'It was at $62,000' };
  const message = { id, token: 'phone', ...words, screen: '/alerts' };
  assert.deepEqual([await controls.pushes(), others], [[message, message], []]);
});

test('with the app closed, a renewal keeps every alert going and a lapse the oldest three', async () => {
  const user = await newUser();
  await handIn(user, (await buy()).receipt);
  for (const price of [900_000, 900_001, 900_002, 61_000, 63_000]) await add(user, above(price));
  await controls.advanceClock('32d');
  await checkAt(62_000);
  await controls.expireSubscription();
  await controls.advanceClock('2d');
  await checkAt(64_000);
  assert.equal(await statusesOf(user), 'watching watching watching done paused');
});
