import express from 'express';
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';

import { serve } from '../../dev/setup/ports.js';
import { sendsRef } from '../../functions/src/accounts/documents.js';
import { adapters } from '../../functions/src/adapters.js';
import { app } from '../../functions/src/app.js';
import { auth, db } from '../../functions/src/firebase.js';
import { refusalOf } from '../support/accounts.js';
import { useBackend } from '../support/backend.js';

const ADA = { channel: 'mail', to: 'ada@example.com' };

// The server runs in this process, where what it depends on can be broken.
const { newUser } = await useBackend();
const { url } = await serve(express().use(express.json(), app));

const never = () => new Promise(() => {});

// Not fetch, whose own time-outs would go off with the mocked timers.
async function call(path, { token = 'none', body }) {
  const sent = request(`${url}/${path}`, {
    method: body ? 'POST' : 'GET',
    headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' },
  });
  const [response] = await once(sent.end(JSON.stringify(body)), 'response');
  return { status: response.statusCode, body: await json(response) };
}

/** The reply to `send(hang)` once `ms` have passed since the server called `hang`. */
async function afterHanging(t, ms, send) {
  t.mock.timers.enable({ apis: ['setTimeout'] });
  const reply = await send(() => {
    setImmediate(() => t.mock.timers.tick(ms));
    return never();
  });
  t.mock.timers.reset();
  return reply;
}

test('a code is not spent, however often its token cannot be signed', async (t) => {
  let code;
  adapters.mail = { sendMail: async ({ text }) => (code = text.slice(0, 6)) };
  await call('auth/code', { body: ADA });
  const verify = () => call('auth/verify', { body: { ...ADA, code } });

  const refuse = () => Promise.reject({ code: 'auth/internal-error' });
  const { mock } = t.mock.method(auth(), 'createCustomToken', refuse);
  for (let tries = 0; tries < 5; tries++) assert.equal((await verify()).status, 503);
  mock.restore();
  assert.equal((await verify()).status, 200);
  assert.equal(refusalOf(await verify()), '400 spent_code');
});

test('a mail service’s error is logged without the code or the address that it quotes', async (t) => {
  let code;
  adapters.mail = {
    async sendMail({ to, text }) {
      code = text.slice(0, 6);
      const error = new Error(`Refused:\n    at ${encodeURIComponent(to)} ${text}`);
      throw Object.assign(error, { code: 'EENVELOPE', status: 422 });
    },
  };
  const { mock } = t.mock.method(process.stderr, 'write', () => true);
  const reply = await call('auth/code', { body: { ...ADA, to: 'joan@example.com' } });
  const logged = mock.calls.map(({ arguments: [line] }) => line).join('');
  assert.equal(refusalOf(reply), '503 adapter_failed');
  assert.match(logged, /EENVELOPE.*422.*sendMail/);
  assert.doesNotMatch(logged, new RegExp(`joan|${code}`));
});

test('a mail service that hangs is given 7 seconds, and costs the recipient no code', async (t) => {
  const reply = await afterHanging(t, 7000, (hang) => {
    adapters.mail = { sendMail: hang };
    return call('auth/code', { body: { ...ADA, to: 'grace@example.com' } });
  });
  assert.equal(refusalOf(reply), '503 adapter_failed');
  assert.deepEqual((await sendsRef('recipient grace@example.com').get()).get('times'), []);
});

test('a store that hangs is given 7 seconds, and its last word stands', async (t) => {
  const [subscriber, newcomer, body] = [await newUser(), await newUser(), { receipt: 'paid' }];
  adapters.receipts = { verifyReceipt: async () => ({ purchaseId: 'one', expiresAt: null }) };
  await call('entitlement', { ...subscriber, body });
  adapters.clock = { now: () => Date.now() + 7_200_000 };

  const whileItHangs = (options) =>
    afterHanging(t, 7000, (hang) => {
      adapters.receipts = { verifyReceipt: hang };
      return call('entitlement', options);
    });
  assert.equal(refusalOf(await whileItHangs({ ...newcomer, body })), '503 adapter_failed');
  assert.equal((await whileItHangs(subscriber)).body.premium, true);
});

test('while Firestore hangs, a request is refused after 9 seconds', async (t) => {
  const user = await newUser();
  for (const [path, body] of [['entitlement'], ['auth/code', ADA]]) {
    const reply = await afterHanging(t, 9000, (hang) => {
      t.mock.method(db(), 'getAll', hang);
      return call(path, { ...user, body });
    });
    assert.equal(refusalOf(reply), '503 unavailable', path);
  }
});
