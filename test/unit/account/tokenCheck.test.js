import assert from 'node:assert/strict';
import { test } from 'node:test';

import { requireClaims } from '../../../functions/src/accounts/identity.js';
import { auth } from '../../../functions/src/firebase.js';

const REQUEST = { get: () => 'Bearer the-token' };

const refuseWith = (t, code, message) =>
  t.mock.method(auth(), 'verifyIdToken', () => Promise.reject({ code, message }));

// The emulator checks for revocation even when it is not asked to, so no route test can show this.
test('a token is checked for revocation', async (t) => {
  const { mock } = t.mock.method(auth(), 'verifyIdToken', async () => ({ uid: 'ada' }));
  assert.deepEqual(await requireClaims(REQUEST), { uid: 'ada' });
  assert.deepEqual(mock.calls[0].arguments, ['the-token', true]);
});

test('a revoked token is a 401', async (t) => {
  refuseWith(t, 'auth/id-token-revoked');
  await assert.rejects(requireClaims(REQUEST), { status: 401 });
});

test('an outage is not mistaken for an ended session', async (t) => {
  refuseWith(t, 'auth/internal-error');
  await assert.rejects(requireClaims(REQUEST), { code: 'auth/internal-error' });
});

test('failing to fetch the signing keys ends nobody’s session', async (t) => {
  for (const message of [
    'Error fetching public keys for Google certs: Service Unavailable',
    'Error while making request: socket hang up. Error code: ECONNRESET',
  ]) {
    refuseWith(t, 'auth/argument-error', message);
    await assert.rejects(requireClaims(REQUEST), { status: 503, code: 'unavailable' });
  }
});
