import assert from 'node:assert/strict';

import { addressesOf } from '../../dev/emulators/addresses.js';
import { connectFirestore } from '../../dev/emulators/firestore.js';
import { connectControls } from '../../dev/simulator/controls/client.js';

/** Resolves to `{ status, headers, body, text }`. `body` is the parsed JSON, or else the text. */
async function send(method, url, { token, body, headers } = {}) {
  const response = await fetch(url, {
    method,
    headers: {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(body !== undefined && { 'Content-Type': 'application/json' }),
      ...headers,
    },
    body: typeof body === 'string' ? body : JSON.stringify(body),
  });
  const text = await response.text();
  const isJson = text && response.headers.get('Content-Type')?.startsWith('application/json');
  return {
    status: response.status,
    headers: response.headers,
    body: isJson ? JSON.parse(text) : text,
    text,
  };
}

async function sendToEmulator(method, url, options) {
  const { status, body, text } = await send(method, url, options);
  assert.equal(status, 200, `${method} ${url} answered ${text}`);
  return body;
}

/** What a test needs to drive the running backend at `location`: `{ projectId, ports, appUrl }`. */
export async function connectBackend(location) {
  const addresses = addressesOf(location);
  const { apiUrl, authUrl, firestoreUrl, simulatorUrl } = addresses;
  const db = connectFirestore(location);
  const controls = await connectControls(simulatorUrl);

  const request = (method, path, options) =>
    send(method, `${apiUrl}/${path.replace(/^\//, '')}`, options);

  const grantPremium = (uid, expiresAt = null) =>
    db.doc(`entitlements/${uid}`).set({ premium: true, expiresAt });

  async function newUser({ premium = false } = {}) {
    const signUpUrl = `${authUrl}/identitytoolkit.googleapis.com/v1/accounts:signUp?key=test`;
    const account = await sendToEmulator('POST', signUpUrl, { body: { returnSecureToken: true } });
    if (premium) await grantPremium(account.localId);
    return { uid: account.localId, token: account.idToken, refreshToken: account.refreshToken };
  }

  /** Back to a first start: no control in force, no document and no account. */
  async function wipe() {
    const project = `emulator/v1/projects/${location.projectId}`;
    await sendToEmulator('DELETE', `${firestoreUrl}/${project}/databases/(default)/documents`);
    await sendToEmulator('DELETE', `${authUrl}/${project}/accounts`);
    await controls.reset();
  }

  const get = (path, options) => request('GET', path, options);
  return { ...location, ...addresses, db, controls, get, request, newUser, grantPremium, wipe };
}
