import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';

import { freePorts } from '../setup/ports.js';
import { printError } from '../setup/setupError.js';
import { connectControls } from '../simulator/controls/client.js';
import { addressesOf } from './addresses.js';
import { connectFirestore } from './firestore.js';

// A model or feed that the developer set in the shell must never be called unasked.
const SERVER_SETTING = /^(MODEL_|FEEDS?_|ASSISTANT_|WEB_ORIGINS$)|_ADAPTER$/;

const shellWithoutSettings = () =>
  Object.fromEntries(Object.entries(process.env).filter(([name]) => !SERVER_SETTING.test(name)));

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

/** What it takes to drive the running backend at `location`, which has `projectId` and `ports`. */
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

/**
 * Starts a backend on demo data, with free ports and a project id of its own. `running` may give the
 * `ports` of emulators to use instead of new ones. Firestore's holds any number of projects, but
 * Auth's serves only the one that it was started for, so with it comes its `projectId`.
 */
export async function startScratchBackend({ env, running, functionsEmulator, ...options } = {}) {
  // Loaded here, as most test files only join a backend and have no use for the simulator's code.
  const { BACKEND_PORT_NAMES, startBackend } = await import('./startBackend.js');
  const location = {
    projectId: running?.projectId ?? `demo-satlight-${randomBytes(4).toString('hex')}`,
    ports: { ...(await freePorts(BACKEND_PORT_NAMES)), ...running?.ports },
  };
  const needed = ['auth', 'firestore', ...(functionsEmulator ? ['functions'] : [])];

  const logs = [];
  const { stop, waitForEnd } = await startBackend({
    webOrigins: [],
    ...options,
    ...location,
    only: needed.filter((name) => !running?.ports[name]),
    isolated: functionsEmulator,
    dataSpace: 'demo',
    env: { ...shellWithoutSettings(), ...env },
    log(line) {
      logs.push(line);
      if (process.env.SATLIGHT_SERVER_LOG || line.includes('"ERROR"')) console.error(line);
    },
  });
  waitForEnd().catch(printError);
  return { ...(await connectBackend(location)), location, logs, stop };
}
