import express from 'express';
import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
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
let lastResponse;
const { url } = await serve(
  express().use(express.json(), (req, res) => app(req, (lastResponse = res))),
);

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

/** The reply to a request that `stall(hold)` keeps past its deadline, once its handler has ended. */
async function afterDeadline(t, path, body, stall) {
  const steps = new EventEmitter();
  const reply = await afterHanging(t, 9000, (hang) => {
    stall(() => Promise.race([hang(), once(steps, 'resume')]));
    return call(path, { body });
  });
  // A handler's last act is to set its reply's headers or, after an error, to end the response.
  t.mock.method(lastResponse, 'set', function (...args) {
    setImmediate(() => steps.emit('end'));
    return express.response.set.apply(this, args);
  });
  t.mock.method(lastResponse, 'end', () => setImmediate(() => steps.emit('end')));
  steps.emit('resume');
  await once(steps, 'end');
  return reply;
}

test('a request that was refused at its deadline leaves the earlier code working', async (t) => {
  const codes = [];
  const sendMail = async ({ text }) => codes.push(text.slice(0, 6));
  const batches = Object.getPrototypeOf(db().batch());
  const holdOnce = (object, name, hold) => {
    const original = object[name];
    async function held(...args) {
      await hold();
      return original.apply(this, args);
    }
    t.mock.method(object, name, held, { times: 1 });
  };
  const afterMail = (object, name) => (hold) => {
    adapters.mail.sendMail = (message) =>
      sendMail(message).then(() => holdOnce(object, name, hold));
  };
  const { mock } = t.mock.method(process.stderr, 'write', () => true);

  for (const [name, path, mails, stall] of [
    ['limits', 'auth/code', 1, (hold) => holdOnce(db(), 'getAll', hold)],
    ['read', 'auth/code', 2, afterMail(db(), 'getAll')],
    ['write', 'auth/code', 2, afterMail(batches, 'commit')],
    ['token', 'auth/verify', 1, (hold) => holdOnce(auth(), 'createCustomToken', hold)],
  ]) {
    codes.length = 0;
    adapters.mail = { sendMail };
    const body = { ...ADA, to: `${name}@example.com` };
    await call('auth/code', { body });
    body.code = codes[0];
    assert.equal(refusalOf(await afterDeadline(t, path, body, stall)), '503 unavailable', name);
    assert.equal(codes.length, mails, name);
    assert.equal((await call('auth/verify', { body })).status, 200, name);
  }
  assert.doesNotMatch(mock.calls.map(({ arguments: [line] }) => line).join(''), /Request failed/);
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
