import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { test } from 'node:test';

import { serve } from '../../dev/setup/ports.js';
import { adapters } from '../../functions/src/adapters.js';
import { defineFeed } from '../../functions/src/cache/defineFeed.js';
import { memory } from '../../functions/src/cache/memory.js';
import { getQuote, getRates } from '../../functions/src/market/index.js';
import { useBackend } from '../support/backend.js';

// These run the cache in this process, with the memory that a deployed instance has.
const { db } = await useBackend();

const PERIOD_MS = 600_000;
let time = Date.parse('2026-01-05');
adapters.clock = { now: () => time };

// What each source answers, by its host.
let bodies;
const sources = await serve((req, res) => res.end(bodies[req.url.split('/')[1]]));
process.env.FEEDS_URL = sources.url;

const startAnotherInstance = () => memory.clear();

/** A feed whose refreshes are answered by hand, through the `answer` that `begin` resolves to. */
function manualFeed(options) {
  const key = randomUUID();
  const asked = new EventEmitter();
  const refresh = () => new Promise((answer) => assert.ok(asked.emit('refresh', answer)));
  const read = defineFeed({ key, periodMs: PERIOD_MS, refresh, ...options });

  async function begin() {
    const reading = read();
    const [resolve] = await once(asked, 'refresh');
    return function answer(value) {
      resolve(value);
      return reading;
    };
  }
  return { key, read, begin, refreshTo: async (value) => (await begin())(value) };
}

test('a fresh value is served from memory, as the same object', async () => {
  const { key, read, refreshTo } = manualFeed();
  const first = await refreshTo('one');
  await db.doc(`feeds/${key}`).delete();
  assert.equal(await read(), first);
});

test('while one request refreshes, the others get the saved value at once', async () => {
  const { read, begin, refreshTo } = manualFeed();
  const old = await refreshTo('old');
  time += PERIOD_MS;
  const answer = await begin();
  assert.deepEqual(await read(), old);
  startAnotherInstance();
  assert.deepEqual(await read(), old);

  const fresh = await answer('new');
  time += 1000;
  assert.deepEqual([fresh.value, await read()], ['new', fresh]);
});

test('with nothing saved, the others wait for that request', async () => {
  const { read, begin } = manualFeed();
  const answer = await begin();
  startAnotherInstance();
  const waiting = read();
  await answer('first');
  time += 1000;
  assert.equal((await waiting).value, 'first');
});

test('a value long overdue is not served as fresh while another request refreshes it', async () => {
  const { read, begin, refreshTo } = manualFeed();
  await refreshTo('old');
  time += 5 * PERIOD_MS;
  const answer = await begin();
  const waiting = read();
  await answer('new');
  assert.equal((await waiting).value, 'new');
});

test('a lease that runs out passes on, and its late holder overwrites nothing', async () => {
  const { read, begin, refreshTo } = manualFeed();
  await refreshTo('old');
  time += PERIOD_MS;
  const answerLate = await begin();
  time += 20_000;
  startAnotherInstance();
  await refreshTo('new');
  await answerLate('late');
  startAnotherInstance();
  assert.equal((await read()).value, 'new');
});

test('only the pages that changed are written', async () => {
  const { key, read, refreshTo } = manualFeed({ pageOf: (number) => Math.floor(number / 10) });
  const page = (id) => db.doc(`feedPages/${key}:${id}`).get();
  await refreshTo([1, 11, 12, 21]);
  const before = await page(1);
  time += PERIOD_MS;
  await refreshTo([11, 12, 21, 22]);

  assert.equal((await page(0)).exists, false);
  assert.deepEqual((await page(1)).updateTime, before.updateTime);
  startAnotherInstance();
  assert.deepEqual((await read()).value, [11, 12, 21, 22]);
});

test('one wild price and one error page neither set nor break the quote', async () => {
  bodies = {
    'api.exchange.coinbase.com': '{"last":"70000","open":"70000"}',
    'api.kraken.com': '{"error":[],"result":{"XXBTZUSD":{"c":["70100"]}}}',
    'www.bitstamp.net': '{"last":"70300","open_24":"70300"}',
    'api.gemini.com': '{"close":"31000","open":"70000"}',
    'api-pub.bitfinex.com': '<html>Bad gateway</html>',
  };
  assert.deepEqual(await getQuote(), {
    priceUsd: 70_050,
    change24hPct: 0,
    sources: ['Coinbase', 'Kraken', 'Bitstamp', 'Gemini'],
    at: new Date(time).toISOString(),
  });
});

test('the latest rates are never dated tomorrow', async () => {
  const row = { date: '2026-01-06', base: 'USD', quote: 'EUR', rate: 0.8 };
  bodies = { 'api.frankfurter.dev': JSON.stringify([row]) };
  const { date, rates } = await getRates();
  assert.deepEqual([date, rates], ['2026-01-05', { EUR: 0.8, USD: 1 }]);
});
