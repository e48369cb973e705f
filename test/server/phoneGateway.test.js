import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth, signInAnonymously } from 'firebase/auth';
import {
  connectFirestoreEmulator,
  doc,
  getDoc,
  getFirestore,
  setDoc,
  setLogLevel,
} from 'firebase/firestore/lite';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { addressesOf } from '../../dev/emulators/addresses.js';
import { postJson } from '../../dev/fakes/postJson.js';
import { gatewayTo } from '../../dev/launcher/phoneGateway.js';
import { LOOPBACK, serve } from '../../dev/setup/ports.js';
import { useBackend } from '../support/backend.js';

const backend = await useBackend();
const { projectId } = backend;

const ports = {};
for (const name of Object.keys(backend.ports)) {
  ports[name] = (await serve(gatewayTo(name, backend))).port;
}
const gateway = addressesOf({ projectId, ports });

test('a phone signs in, reads its own documents under the rules, and reaches the API and the store', async (t) => {
  const app = initializeApp({ apiKey: 'test', projectId });
  t.after(() => deleteApp(app));
  connectAuthEmulator(getAuth(app), gateway.authUrl, { disableWarnings: true });
  connectFirestoreEmulator(getFirestore(app), LOOPBACK, ports.firestore);
  setLogLevel('silent');

  const { user } = await signInAnonymously(getAuth(app));
  const entitlement = doc(getFirestore(app), 'entitlements', user.uid);
  await assert.rejects(setDoc(entitlement, { premium: true }), { code: 'permission-denied' });
  await backend.grantPremium(user.uid);
  assert.equal((await getDoc(entitlement)).get('premium'), true);

  const headers = { Authorization: `Bearer ${await user.getIdToken(true)}` };
  const reply = await fetch(`${gateway.apiUrl}/entitlement`, { headers });
  assert.equal((await reply.json()).premium, true);
  assert.equal((await postJson(`${gateway.simulatorUrl}/fake-store/plans`)).length, 2);
});

const ACCOUNTS = 'identitytoolkit.googleapis.com/v1';
const DOCUMENTS = `v1/projects/${projectId}/databases/(default)/documents`;
const AS_ADMIN = { Authorization: 'Bearer owner' };

const ADMIN_CALLS = {
  'list the accounts': [
    'authUrl',
    `POST ${ACCOUNTS}/projects/${projectId}/accounts:query`,
    AS_ADMIN,
  ],
  'make an account as an admin': ['authUrl', `POST ${ACCOUNTS}/accounts:signUp`, AS_ADMIN],
  'erase the accounts': ['authUrl', `DELETE emulator/v1/projects/${projectId}/accounts`],
  'write past the rules': ['firestoreUrl', `POST ${DOCUMENTS}:commit`, AS_ADMIN],
  'erase the documents': ['firestoreUrl', `DELETE emulator/${DOCUMENTS}`],
  'read the sign-in codes': ['simulatorUrl', 'POST controls/outbox', {}, '[]'],
};

for (const [what, [part, call, headers, body = '{}']] of Object.entries(ADMIN_CALLS)) {
  test(`this machine can ${what}, and the network cannot`, async () => {
    const [method, path] = call.split(' ');
    const options = { method, body, headers: { ...headers, 'Content-Type': 'application/json' } };
    const statusAt = async (addresses) =>
      (await fetch(`${addresses[part]}/${path}`, options)).status;
    assert.deepEqual([await statusAt(backend), await statusAt(gateway)], [200, 403]);
  });
}
