import assert from 'node:assert/strict';
import { test } from 'node:test';

import { changeForAccount, usageRef } from '../../functions/src/accounts/documents.js';
import { handInReceipt } from '../../functions/src/accounts/receipts.js';
import { adapters } from '../../functions/src/adapters.js';
import { accountsOn } from '../support/accounts.js';
import { useBackend } from '../support/backend.js';

const backend = await useBackend();
const { db, newUser, request } = backend;
const { buy, handIn, isPremium, signIn, exists, documentsNaming } = accountsOn(backend);

const deleteAccount = async (user) => (await request('DELETE', 'account', user)).status;
const sizeOf = async (collection) => (await db.collection(collection).get()).size;

async function withEveryDocument(user) {
  await handIn(user, (await buy()).receipt);
  await db.doc(`users/${user.uid}`).set({ pushToken: 'token' });
  await db.doc(`users/${user.uid}/reports/0`).set({ question: 'Why?' });
  await db.doc(`assistantUsage/${user.uid}`).set({ questions: {} });
  return user;
}

async function writePushToken({ uid, token }) {
  const documents = `${backend.firestoreUrl}/v1/projects/${backend.projectId}/databases/(default)/documents`;
  const response = await fetch(`${documents}/users/${uid}`, {
    method: 'PATCH',
    headers: { Authorization: `Bearer ${token}` },
    body: JSON.stringify({ fields: { pushToken: { stringValue: 'token' } } }),
  });
  return response.status;
}

test('an account goes with all its documents, and takes nobody else’s', async () => {
  const anonymous = await withEveryDocument(await newUser());
  const signedIn = await withEveryDocument(await signIn('ada@example.com'));

  assert.equal(await deleteAccount(anonymous), 200);
  assert.equal(await exists(anonymous.uid), false);
  assert.deepEqual(await documentsNaming(anonymous.uid), []);
  assert.equal((await documentsNaming(signedIn.uid)).length, 5);
  assert.equal(await isPremium(signedIn), true);

  assert.equal(await deleteAccount(signedIn), 200);
  assert.deepEqual(await documentsNaming(signedIn.uid), []);
  assert.deepEqual([await sizeOf('receipts'), await sizeOf('signInCodes')], [0, 0]);
  assert.equal(await isPremium(await signIn('ada@example.com')), false);
});

test('a second device’s unexpired token writes nothing back', async () => {
  const user = await newUser();
  assert.equal(await writePushToken(user), 200);
  await deleteAccount(user);
  assert.equal(await writePushToken(user), 403);
});

test('a receipt that was still being verified writes nothing back', async () => {
  const user = await newUser();
  adapters.receipts = {
    verifyReceipt: () => deleteAccount(user).then(() => ({ purchaseId: 'one', expiresAt: null })),
  };
  await assert.rejects(handInReceipt(user.uid, 'receipt'), { status: 401 });
  assert.deepEqual(await documentsNaming(user.uid), []);
});

test('nor does any other write that was in flight', async () => {
  const { uid, token } = await newUser();
  const count = () => changeForAccount(uid, usageRef(uid), () => ({ write: { questions: {} } }));
  await count();
  assert.equal((await documentsNaming(uid)).length, 1);

  await deleteAccount({ token });
  await assert.rejects(count(), { status: 401 });
  assert.deepEqual(await documentsNaming(uid), []);
});

test('a push token follows its device out of an account, and goes with the device', async () => {
  const offer = (user, token, headers) =>
    request('POST', 'push-token', { ...user, body: { token }, headers });
  const tokenOf = async ({ uid }) => (await db.doc(`users/${uid}`).get()).get('pushToken');
  const [signedIn, signedOut] = [await signIn('grace@example.com'), await newUser()];
  const headers = { 'Device-Key': (await offer(signedIn, 'first')).body.deviceKey };
  assert.equal(await tokenOf(signedIn), 'first');

  await offer(signedOut, 'renewed', headers);
  assert.deepEqual([await tokenOf(signedIn), await tokenOf(signedOut)], [undefined, 'renewed']);

  await request('DELETE', 'account', { ...(await newUser()), headers });
  assert.deepEqual(await documentsNaming('renewed'), []);
});
