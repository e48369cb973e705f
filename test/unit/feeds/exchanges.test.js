import assert from 'node:assert/strict';
import { test } from 'node:test';

import { RateLimitError } from '../../../functions/src/feeds/parse.js';
import { bitfinex } from '../../../functions/src/feeds/sources/bitfinex.js';
import { bitstamp } from '../../../functions/src/feeds/sources/bitstamp.js';
import { coinbase } from '../../../functions/src/feeds/sources/coinbase.js';
import { gemini } from '../../../functions/src/feeds/sources/gemini.js';
import { kraken } from '../../../functions/src/feeds/sources/kraken.js';
import { answering, spanOf } from './answers.js';

const DAY = Date.parse('2026-01-05') / 1000;
const ONE_DAY = spanOf('1d', '2026-01-05', '2026-01-05T09:00Z');
const CANDLE = { t: DAY * 1000, o: 20, h: 40, l: 10, c: 30, v: 5 };

const bitstampRow = (time) => ({
  timestamp: `${time}`,
  open: '20',
  high: '40',
  low: '10',
  close: '30',
  volume: '5',
});

test("each ticker gives its last price and the price 24 hours ago, never the day's open", async () => {
  const bodies = [
    [coinbase, { last: '110', open: '100' }],
    [bitstamp, { last: '110', open: '105', open_24: '100' }],
    [gemini, { close: 110, open: '100' }],
    [bitfinex, [1, 1, 1, 1, 10, 0.1, 110, 1, 1, 1, 1358182043000]],
  ];
  for (const [source, body] of bodies) {
    assert.deepEqual(await source.ticker(answering(body)), { last: 110, dayAgo: 100 });
  }
  const result = { XXBTZUSD: { c: ['110', '0.1'], o: '105' } };
  assert.deepEqual(await kraken.ticker(answering({ error: [], result })), { last: 110 });
});

test('a price that is empty, zero, negative or not a number is refused', async () => {
  for (const last of ['', ' ', null, '0', -5, 'NaN', 'Infinity', true, [7]]) {
    await assert.rejects(coinbase.ticker(answering({ last, open: '100' })));
  }
});

test("Kraken's rate limit is recognised behind its status 200", async () => {
  await assert.rejects(
    kraken.ticker(answering({ error: ['EGeneral:Too many requests'] })),
    RateLimitError,
  );
});

test('three layouts give the same candle, once, and none from outside the span', async () => {
  const krakenRow = (time) => [time, '20', '40', '10', '30', '25', '5', 9];
  const times = [DAY - 86_400, DAY, DAY];
  const bodies = [
    [bitstamp, { data: { ohlc: times.map(bitstampRow) } }],
    [coinbase, times.map((time) => [time, 10, 40, 20, 30, 5])],
    [kraken, { error: [], result: { last: DAY, XXBTZUSD: times.map(krakenRow) } }],
  ];
  for (const [source, body] of bodies) {
    assert.deepEqual(await source.candles(answering(body), ONE_DAY), [CANDLE]);
  }
});

test('Bitstamp is asked for pages that overlap, and empty ones are no answer', async () => {
  const get = answering({ data: { ohlc: [] } });
  await assert.rejects(bitstamp.candles(get, { ...ONE_DAY, from: (DAY - 2000 * 86_400) * 1000 }));
  assert.deepEqual(
    get.calls.map(({ end, limit }) => [(DAY - end) / 86_400, limit]),
    [
      [0, 1000],
      [990, 1000],
      [1980, 31],
    ],
  );
});

test("Coinbase's four-hour candles are built from its hours", async () => {
  const get = answering(
    [4, 3, 2, 1, 0].map((n) => [DAY + n * 3600, 10 + n, 40 + n, 20 + n, 30 + n, 5]),
  );
  const [first, open] = await coinbase.candles(get, { ...ONE_DAY, interval: '4h' });
  assert.equal(get.calls[0].granularity, 3600);
  assert.deepEqual(first, { ...CANDLE, h: 43, c: 33, v: 20 });
  assert.equal(open.c, 34);
});

test('a Bitstamp price over two minutes old is refused', async () => {
  const get = answering({ last: '110', open_24: '100', timestamp: `${DAY}` });
  assert.equal((await bitstamp.ticker(get, (DAY + 120) * 1000)).last, 110);
  await assert.rejects(bitstamp.ticker(get, (DAY + 121) * 1000), /stale/);
});

test('candles that stop short of the present are refused', async () => {
  const get = answering({ data: { ohlc: [bitstampRow(DAY)] } });
  const span = spanOf('1d', '2026-01-05', '2026-01-07T09:00Z');
  assert.deepEqual(await bitstamp.candles(get, { ...span, reach: span.from }), [CANDLE]);
  await assert.rejects(
    bitstamp.candles(get, { ...span, reach: Date.parse('2026-01-06') }),
    /stale/,
  );
});

test('an empty page is a fault, unless it is from before the first trade', async () => {
  const span = { ...ONE_DAY, from: (DAY - 2000 * 86_400) * 1000 };
  const withEmptyPage =
    (page) =>
    (_path, { end }) =>
      JSON.stringify({
        data: { ohlc: end === DAY - page * 990 * 86_400 ? [] : [bitstampRow(end)] },
      });
  assert.equal((await bitstamp.candles(withEmptyPage(2), span)).length, 2);
  await assert.rejects(bitstamp.candles(withEmptyPage(1), span), /missing/);
});

test('a ticker with no price for 24 hours ago still gives its last', async () => {
  for (const [source, body] of [
    [bitstamp, { last: '110' }],
    [coinbase, { last: '110', open: '' }],
    [gemini, { close: '110', open: null }],
    [bitfinex, [1, 1, 1, 1, null, null, 110, 1, 1, 1]],
  ]) {
    assert.deepEqual(await source.ticker(answering(body)), { last: 110, dayAgo: undefined });
  }
});

test('a bad candle spoils a short reply, and is left out of a long one', async () => {
  for (const fault of [
    { high: '5' },
    { close: '400' },
    { timestamp: `${DAY - 86_400 + 60}` },
    { open: '1', high: '1', low: '1', close: '1' },
  ]) {
    const read = (length) => {
      const ohlc = Array.from({ length }, (_, back) => ({
        ...bitstampRow(DAY - back * 86_400),
        ...(back === 1 && fault),
      }));
      return bitstamp.candles(answering({ data: { ohlc } }), {
        ...ONE_DAY,
        from: ohlc.at(-1).timestamp * 1000,
      });
    };
    await assert.rejects(read(3), /2 of 3 rows are sound/);
    assert.equal((await read(200)).length, 199);
  }
});
