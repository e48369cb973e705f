import { DAY_MS } from '@satlight/core/time';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { adapters } from '../../functions/src/adapters.js';
import { trackSources } from '../../functions/src/cache/sourceHealth.js';
import { createAsker } from '../../functions/src/feeds/ask.js';
import { RateLimitError } from '../../functions/src/feeds/parse.js';
import { blockchain } from '../../functions/src/feeds/sources/blockchain.js';
import { frankfurter, frankfurterV1 } from '../../functions/src/feeds/sources/frankfurter.js';
import { fred } from '../../functions/src/feeds/sources/fred.js';
import { useBackend } from '../support/backend.js';

const { db, simulatorUrl } = await useBackend();
process.env.FEEDS_URL = simulatorUrl;

let time = Date.parse('2026-01-05');
adapters.clock = { now: () => time };

/** Asks as a refresh on another instance would, with `call` in place of the adapter's method. */
async function askWith(sources, call, health) {
  const ask = createAsker(health ?? (await trackSources()));
  return (
    await ask.first(
      sources.map((source) => ({ ...source, call })),
      'call',
    )
  ).value;
}

test('FRED gets one call at a time, and the others wait their turn', async () => {
  const steps = [];
  async function call() {
    steps.push('start');
    await db.doc('nothing/here').get();
    steps.push('end');
  }
  await Promise.all([1, 2, 3].map(() => askWith([fred], call)));
  assert.deepEqual(steps, ['start', 'end', 'start', 'end', 'start', 'end']);
});

test('Blockchain.com is left alone for ten seconds after a call', async (t) => {
  const call = t.mock.fn(async () => 'answer');
  await askWith([blockchain], call);
  time += 9999;
  await assert.rejects(askWith([blockchain], call), /No source answered/);
  time += 1;
  assert.deepEqual([await askWith([blockchain], call), call.mock.callCount()], ['answer', 2]);
});

test('a host that limits us is not tried under another name, and rests a day at most', async (t) => {
  const health = await trackSources();
  const call = t.mock.fn(() => Promise.reject(new RateLimitError(Infinity)));
  await assert.rejects(askWith([frankfurter, frankfurterV1], call, health));
  assert.deepEqual([call.mock.callCount(), health.isResting('frankfurter')], [1, true]);
  time += DAY_MS;
  assert.equal(health.isResting('frankfurter'), false);
});
