import assert from 'node:assert/strict';
import { test } from 'node:test';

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
