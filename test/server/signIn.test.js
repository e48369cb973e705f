import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import { sendsRef } from '../../functions/src/accounts/documents.js';
import { auth } from '../../functions/src/firebase.js';
import { accountsOn, refusalOf } from '../support/accounts.js';
import { useBackend } from '../support/backend.js';

const ADA = 'ada@example.com';

const backend = await useBackend();
const { controls } = backend;
const { askForCode, codeFor, tryCode, signIn, exists, documentsNaming, buy, handIn, isPremium } =
  accountsOn(backend);

beforeEach(() => backend.wipe());

const newCode = () => askForCode(ADA).then(() => codeFor(ADA));
const otherThan = (code) => (code === '000000' ? '000001' : '000000');
const atOnce = (count, send) => Promise.all(Array.from({ length: count }, (_, n) => send(n)));
const countOf = (replies, start) =>
  replies.filter((reply) => refusalOf(reply).startsWith(start)).length;
const from = (address) => ({ headers: { 'X-Forwarded-For': address } });

test('an address or a number reaches the same account however it is typed', async () => {
  assert.equal((await signIn(' Ada@Example.com ')).uid, (await signIn(ADA)).uid);
  const sms = { channel: 'sms' };
  const { uid } = await signIn('+44 07700 900123', sms);
  for (const typed of [
    '+44 (0)7700 900-123',
    '\u202a+44 7700\u2011900123\u202c',
    '00447700900123',
  ]) {
    assert.equal((await signIn(typed, sms)).uid, uid, typed);
  }
  await askForCode('+39 06 1234 5678', sms);
  assert.deepEqual(
    (await controls.outbox()).map(({ to }) => to),
    [ADA, ADA, ...Array(4).fill('+447700900123'), '+390612345678'],
  );
});

test('an account that release 1.0 made with the 0 left in still opens', async () => {
  const { uid } = await auth().createUser({ phoneNumber: '+4407700900123' });
  assert.equal((await signIn('+44 07700 900123', { channel: 'sms' })).uid, uid);
});

test('a malformed recipient is refused, and nothing is sent', async () => {
  for (const [channel, to] of [
    ['mail', 'ada'],
    ['mail', `${ADA}\nBcc: eve@example.com`],
    ['sms', '07700 900123'],
    ['receipts', ADA],
  ]) {
    assert.equal(refusalOf(await askForCode(to, { channel })), '400 bad_request');
  }
  assert.deepEqual(await controls.outbox(), []);
});

test('neither the code nor its recipient is stored', async () => {
  const code = await newCode();
  const { docs } = await backend.db.collection('signInCodes').get();
  assert.deepEqual(Object.keys(docs[0].data()).sort(), [
    'digest',
    'expireAt',
    'salt',
    'tries',
    'used',
  ]);
  assert.equal(docs[0].get('digest').includes(code), false);
  assert.deepEqual(await documentsNaming(ADA), []);
});

test('a wrong code fails, and the right one works once, even when sent together', async () => {
  const code = await newCode();
  assert.equal(refusalOf(await tryCode(ADA, otherThan(code))), '400 wrong_code');
  assert.equal(refusalOf(await tryCode('eve@example.com', code)), '400 spent_code');
  assert.equal(countOf(await atOnce(3, () => tryCode(ADA, code)), '200'), 1);
  assert.equal(refusalOf(await tryCode(ADA, code)), '400 spent_code');
});

test('a code lasts ten minutes', async () => {
  const tryAfter = async (wait) => {
    const code = await newCode();
    await controls.advanceClock(wait);
    return tryCode(ADA, code);
  };
  assert.equal((await tryAfter('9m')).status, 200);
  assert.equal(refusalOf(await tryAfter('10m')), '400 spent_code');
});

test('tries sent at once still stop at five', async () => {
  const code = await newCode();
  const replies = await atOnce(12, () => tryCode(ADA, otherThan(code)));
  assert.deepEqual([countOf(replies, '400 wrong'), countOf(replies, '400 spent')], [5, 7]);
  assert.equal(refusalOf(await tryCode(ADA, code)), '400 spent_code');
});

test('a recipient gets five codes an hour and ten a day, from whatever addresses', async () => {
  const sentAfter = async (wait) => {
    await controls.advanceClock(wait);
    return countOf(await atOnce(6, (n) => askForCode(ADA, from(`192.0.2.${n}`))), '200');
  };
  assert.deepEqual([await sentAfter(0), await sentAfter('1h'), await sentAfter('1h')], [5, 5, 0]);
  assert.equal((await controls.outbox()).length, 10);
  assert.equal(await sentAfter('1d'), 5);
});

test('an address sends twenty codes an hour, whatever else it claims to be', async () => {
  const replies = await atOnce(22, (n) =>
    askForCode(`user${n}@example.com`, from(`198.51.100.${n}, 192.0.2.1`)),
  );
  assert.deepEqual([countOf(replies, '200'), countOf(replies, '429 too_many_codes')], [20, 2]);
  assert.equal((await askForCode(ADA, from('192.0.2.2'))).status, 200);
});

test('all callers together get 500 text messages a day, and mail goes on', async () => {
  await controls.setClock('2027-03-03T12:00:00Z');
  await sendsRef('total sms 2027-03-03').set({ calls: 497 });
  const text = (n) => askForCode(`+44770090010${n}`, { channel: 'sms', ...from(`192.0.2.${n}`) });

  const replies = await atOnce(5, text);
  assert.deepEqual([countOf(replies, '200'), countOf(replies, '429 too_many_codes')], [3, 2]);
  assert.equal((await askForCode(ADA)).status, 200);
  await controls.advanceClock('12h');
  assert.equal((await text(9)).status, 200);
});

test('no reply shows whether an account exists', async () => {
  await signIn(ADA);
  const repliesFor = async (to) =>
    [
      await tryCode(to, '000000'),
      await askForCode(to),
      await tryCode(to, otherThan(await codeFor(to))),
    ].map(({ status, text }) => [status, text]);
  assert.deepEqual(await repliesFor(ADA), await repliesFor('nobody@example.com'));
});

test('a message that cannot be sent is reported, is not counted, and cancels no code', async () => {
  const arrived = await newCode();
  await controls.setOutbox('fail');
  for (let tries = 0; tries < 5; tries++) {
    assert.equal(refusalOf(await askForCode(ADA)), '503 adapter_failed');
  }
  assert.equal((await tryCode(ADA, arrived)).status, 200);

  await controls.setOutbox('ok');
  assert.equal(countOf(await atOnce(5, () => askForCode(ADA)), '200'), 4);
});

test('premium and reports come along to the account, even while the store is down', async () => {
  const report = (uid, question, day) =>
    backend.db.doc(`users/${uid}/reports/0`).set({ question, createdAt: new Date(2027, 0, day) });
  const anonymous = await backend.newUser();
  await handIn(anonymous, (await buy()).receipt);
  await report((await signIn(ADA)).uid, 'From the old phone', 1);
  await report(anonymous.uid, 'From this one', 2);
  await controls.setStore('down');

  const ada = await signIn(ADA, anonymous);
  assert.equal(await isPremium(ada), true);
  const { docs } = await backend.db.collection(`users/${ada.uid}/reports`).get();
  assert.deepEqual(
    docs.map((saved) => `${saved.id} ${saved.get('question')}`),
    ['18 From the old phone', '19 From this one'],
  );
  assert.deepEqual(await documentsNaming(anonymous.uid), []);
});

test('a sign-in deletes the anonymous account that it replaces, and no other kind', async () => {
  const anonymous = await backend.newUser({ premium: true });
  await tryCode(ADA, '000000', anonymous);
  assert.equal(await exists(anonymous.uid), true);

  const ada = await signIn(ADA, anonymous);
  await signIn('eve@example.com', ada);
  assert.deepEqual([await exists(anonymous.uid), await exists(ada.uid)], [false, true]);
  assert.deepEqual(await documentsNaming(anonymous.uid), []);
});

test('an account that claimed an address without proof is not its owner’s', async () => {
  const claimant = await backend.newUser();
  await auth().updateUser(claimant.uid, { email: ADA });
  assert.notEqual((await signIn(ADA)).uid, claimant.uid);
  assert.equal((await backend.get('entitlement', claimant)).status, 401);
});
