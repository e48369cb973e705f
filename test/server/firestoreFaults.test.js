import express from 'express';
import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import { serve } from '../../dev/setup/ports.js';
import { adapters } from '../../functions/src/adapters.js';
import { app } from '../../functions/src/app.js';
import { memory } from '../../functions/src/cache/memory.js';
import { db } from '../../functions/src/firebase.js';
import { refusalOf } from '../support/accounts.js';
import { useBackend } from '../support/backend.js';

// The server runs in this process, where its Firestore client can be broken.
const { controls, newUser, simulatorUrl } = await useBackend();
process.env.FEEDS_URL = simulatorUrl;
const { url } = await serve(express().use(app));

let aheadMs;
adapters.clock = { now: () => Date.now() + aheadMs };

beforeEach(async () => {
  aheadMs = 0;
  memory.clear();
  await controls.reset();
});

async function get(path, headers) {
  const response = await fetch(`${url}/${path}`, { headers });
  return { status: response.status, body: await response.json() };
}

async function savedQuote() {
  const { refreshFailed, ...quote } = (await get('quote')).body;
  return quote;
}

const FAULTS = {
  fail: () => Promise.reject(Object.assign(new Error('14 UNAVAILABLE'), { code: 14 })),
  hang: () => new Promise(() => {}),
};
const BREAKERS = {
  reads: (t, fault) => t.mock.method(db(), 'getAll', fault).mock,
  writes: (t, fault) => t.mock.method(Object.getPrototypeOf(db().batch()), 'commit', fault).mock,
};

for (const [calls, breakCalls] of Object.entries(BREAKERS)) {
  for (const [name, fault] of Object.entries(FAULTS)) {
    test(`while Firestore's ${calls} ${name}, a feed keeps its value and time, then recovers`, async (t) => {
      const before = await savedQuote();
      const broken = breakCalls(t, fault);
      aheadMs += 15_000;
      assert.deepEqual(await savedQuote(), before);
      aheadMs += 6000;
      const { body } = await get('quote');
      assert.deepEqual([body, broken.callCount()], [{ ...before, refreshFailed: true }, 1]);

      broken.restore();
      aheadMs += 15_000;
      assert.ok((await get('quote')).body.at > before.at);
    });
  }
}

test('a first fetch whose lease is taken as it saves is made again, not refused', async (t) => {
  const batches = Object.getPrototypeOf(db().batch());
  const { commit } = batches;
  // The first commit takes the lease, and the second saves.
  t.mock.method(batches, 'commit').mock.mockImplementationOnce(async function () {
    await controls.expireFeeds();
    return commit.call(this);
  }, 1);

  assert.equal((await get('rates')).status, 200);
  assert.equal((await controls.requests()).frankfurter.length, 2);
});

test('a lease that Firestore grants after the request gave up still fetches the feed', async (t) => {
  const { getAll } = db();
  let resume;
  const paused = new Promise((resolve) => (resume = resolve));
  BREAKERS.reads(t, (...refs) => paused.then(() => getAll.apply(db(), refs)));
  assert.equal((await get('rates')).status, 503);
  resume();
  assert.equal((await get('rates')).status, 200);
});

test('what cannot be answered without Firestore is a 503, and the rest still works', async (t) => {
  const headers = { Authorization: `Bearer ${(await newUser({ premium: true })).token}` };
  const [holder] = (await get('holders')).body.items;
  const paths = ['quote', 'news', 'etf', 'status', 'entitlement', `holders/${holder.id}`];

  const broken = BREAKERS.reads(t, FAULTS.fail);
  for (const path of paths)
    assert.equal(refusalOf(await get(path, headers)), '503 unavailable', path);
  assert.equal((await get('courses')).status, 200);

  broken.restore();
  for (const path of paths) assert.equal((await get(path, headers)).status, 200, path);
});
