import { feesSchema, onChainSchema } from '@satlight/core/schemas/market';
import { HOUR_MS } from '@satlight/core/time';
import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import { useBackend } from '../support/backend.js';

const { controls, db, get } = await useBackend();
const read = async (path) => (await get(path)).body;
const callsTo = async (source) => (await controls.requests())[source];

async function leaveOnly(source) {
  await controls.setSource('all', 'fail');
  await controls.setSource(source, 'ok');
}

const FEED_PATHS = [
  ...['quote', 'candles', 'sentiment', 'onchain', 'halving', 'news', 'etf', 'rates', 'rates/EUR'],
  ...['gold', 'sp500', 'oil', 'ether'].map((id) => `assets/${id}`),
];

// In turn, since a read that finds another one refreshing is given the saved value.
async function readAll() {
  const replies = [];
  for (const path of FEED_PATHS) replies.push(await read(path));
  return replies;
}

const asFailed = (reply) => ({
  ...reply,
  ...(reply.times && { failedParts: Object.keys(reply.times) }),
  refreshFailed: true,
});

beforeEach(() => controls.reset());

test('price, chart and sentiment work on Bitstamp alone', async () => {
  await leaveOnly('bitstamp');
  assert.deepEqual((await read('quote')).sources, ['Bitstamp']);
  assert.equal((await read('candles')).items.length, 365);
  const { mvrv, sinceHalving } = await read('cycle');
  assert.deepEqual([mvrv, sinceHalving.date], [null, '2024-04-20']);
  assert.equal((await read('sentiment')).history.length, 30);
});

test('with Kraken alone, the 24-hour change comes from its candles', async () => {
  await controls.setClock('2026-12-09T12:10:00Z');
  const dayAgo = (await read('candles?interval=1h&range=1W')).items.at(-25).o;
  await leaveOnly('kraken');
  const { priceUsd, change24hPct, sources } = await read('quote');
  assert.deepEqual([sources, change24hPct], [['Kraken'], (priceUsd / dayAgo - 1) * 100]);
});

test('a broken first source gives way to its fall-back', async () => {
  for (const source of ['mempool', 'frankfurter', 'fred', 'tftc'])
    await controls.setSource(source, 'broken');
  // Blockchain.com now supplies two of the parts, and wants a pause between them.
  await read('onchain');
  await controls.advanceClock('30s');
  assert.ok(
    Object.values(onChainSchema.parse(await read('onchain'))).every((part) => part !== null),
  );
  assert.ok(Object.values(feesSchema.parse(await read('fees'))).every(Boolean));
  assert.ok((await read('rates')).rates.EUR > 0);
  assert.ok((await read('rates/GBP')).values.length > 5000);
  assert.equal((await read('assets/sp500')).source, 'Cboe');
  assert.equal((await read('assets/gold')).source, 'PAXG token on Kraken');
  const { estimated, at, fundsDate } = await read('etf');
  assert.deepEqual([estimated, at.slice(0, 10)], [false, fundsDate]);
});

test('wrong figures in well-formed replies change nothing that is served', async () => {
  await controls.setPrice(62_000, 2);
  const figures = async () => [
    (await read('quote')).change24hPct.toFixed(2),
    (await read('halving')).blockHeight,
    (await read('rates')).rates.NGN,
    (await read('rates/GBP')).values.map((rate) => Math.round(rate * 10)),
    (await read('candles?range=1W')).items.map(({ c }) => c),
  ];
  const before = await figures();
  for (const behaviour of ['wrong', 'misdated', 'partial']) {
    for (const source of ['bitstamp', 'mempool', 'frankfurter'])
      await controls.setSource(source, behaviour);
    assert.deepEqual(await figures(), before, behaviour);
  }
});

test('the gold token is never joined to the metal', async () => {
  const metal = await read('assets/gold');
  await controls.setSource('frankfurter', 'fail');
  assert.deepEqual(await read('assets/gold'), { ...metal, refreshFailed: true });
});

test('the older years of the S&P 500 are filled in once Cboe is back', async () => {
  await controls.setSource('cboe', 'fail');
  assert.ok((await read('assets/sp500')).start > '2015');
  await controls.setSource('cboe', 'ok');
  assert.equal((await read('assets/sp500')).start, '2011-08-18');
});

test('Bitstamp fills the history once it is back, and then fetches only the newest candles', async () => {
  await controls.setSource('bitstamp', 'fail');
  assert.equal((await read('assets/bitcoin')).source, 'Coinbase');
  assert.equal((await get('cycle')).status, 503, 'a short history has no true high');
  assert.equal((await read('sentiment')).history.length, 30);

  await controls.setSource('bitstamp', 'ok');
  const { source, start, values } = await read('assets/bitcoin');
  assert.deepEqual([source, start], ['Bitstamp', '2011-08-18']);

  const { length: calls } = await callsTo('bitstamp');
  await controls.expireFeeds();
  const later = await read('assets/bitcoin');
  assert.deepEqual(later.values.slice(0, values.length - 1), values.slice(0, -1));
  assert.equal((await callsTo('bitstamp')).length, calls + 1);
});

test("two hanging sources leave the third time to answer within the app's ten seconds", async () => {
  await controls.setSource('bitstamp', 'hang');
  await controls.setSource('coinbase', 'hang');
  // The fall-backs share an 8-second deadline, so any answer from the third came inside it.
  assert.equal((await read('assets/bitcoin')).source, 'Kraken');
});

test('with every source down, broken or cut off, saved data keeps its time and says so, then recovers', async () => {
  const saved = await readAll();
  assert.ok(saved.every(({ at }) => at));
  for (const behaviour of ['fail', 'broken', 'cut']) {
    await controls.setSource('all', behaviour);
    await controls.advanceClock('2d');
    assert.deepEqual(await readAll(), saved.map(asFailed));
  }

  // The control makes every feed due at once. Undoing that leaves the server to its own schedule.
  const { docs } = await db.collection('feeds').get();
  await controls.setSource('all', 'ok');
  await Promise.all(docs.map((feed) => feed.ref.set(feed.data())));
  await controls.advanceClock('2m');
  (await readAll()).forEach(({ at, refreshFailed }, index) =>
    assert.ok(at > saved[index].at && !refreshFailed, FEED_PATHS[index]),
  );
});

test('a fall-back that cannot reach back to the saved candles leaves no gap', async () => {
  await read('candles?interval=1h');
  await leaveOnly('kraken');
  await controls.advanceClock('40d');
  const { items } = await read('candles?interval=1h');
  assert.deepEqual([items.length, (items.at(-1).t - items[0].t) / HOUR_MS], [720, 719]);
});

test('a broken news feed loses no saved story', async () => {
  const { items } = await read('news?limit=100');
  await controls.setSource('coindesk', 'broken');
  const kept = (await read('news?limit=100')).items.map(({ id }) => id);
  assert.deepEqual(
    items.slice(0, 90).filter(({ id }) => !kept.includes(id)),
    [],
  );
  assert.equal((await callsTo('coindesk')).length, 2);
});

test('with nothing saved a read says so, and one missing part does not stop the others', async () => {
  await leaveOnly('mempool');
  for (const path of [
    'quote',
    'candles',
    'sentiment',
    'news',
    'rates',
    'rates/EUR',
    'assets/oil',
  ]) {
    const { status, body } = await get(path);
    assert.deepEqual([status, body.error.code], [503, 'unavailable'], path);
  }
  const { activeAddresses, blockHeight, times } = onChainSchema.parse(await read('onchain'));
  assert.deepEqual([activeAddresses, times.activeAddresses], [null, null]);
  assert.ok(blockHeight > 0);
});

test('many reads on several workers make one call to the source', async () => {
  const replies = await Promise.all(Array.from({ length: 12 }, () => read('rates')));
  assert.ok(replies.every(({ at }) => at && at === replies[0].at));
  assert.equal((await callsTo('frankfurter')).length, 1);
});

test('a source that limits us is rested by every feed, for longer each time', async () => {
  await controls.setSource('bitstamp', 'limit');
  async function callsAfter(wait) {
    await controls.advanceClock(wait);
    await read('quote');
    await read('candles');
    return (await callsTo('bitstamp')).length;
  }
  assert.equal(await callsAfter('1s'), 1);
  assert.equal(await callsAfter('15s'), 1);
  assert.equal(await callsAfter('50s'), 2);
  assert.equal(await callsAfter('65s'), 2);
  assert.equal(await callsAfter('60s'), 3);
});
