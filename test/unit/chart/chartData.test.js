import assert from 'node:assert/strict';
import { test } from 'node:test';

import { indicatorsFor, selectRange } from '@satlight/core/candles';
import { ema } from '@satlight/core/indicators';
import { followQuote } from '@satlight/core/liveCandles';
import { mean, range } from 'd3-array';

import { candleRates, prepareChart } from '../../../src/domain/chart/chartData.js';
import { assertClose } from '../../support/assertClose.js';
import { someCandles } from '../../support/someCandles.js';

const NOON = '2024-04-09T12:00:00.000Z';
const REPLY = {
  interval: '1d',
  range: '1W',
  at: NOON,
  ...selectRange(someCandles(100), '1d', '1W'),
};
const OPEN_CANDLE = REPLY.items.at(-1);
const EUROS = { currency: 'EUR', start: '2024-04-03', values: [0.5, 0.5, 0.8] };

const quoteOf = (priceUsd, at = NOON) => ({ priceUsd, at });

test('the open candle closes at the quote, which stretches its high or low', () => {
  assert.deepEqual(followQuote(REPLY, quoteOf(5000)).items.at(-1), {
    ...OPEN_CANDLE,
    h: 5000,
    c: 5000,
  });
  assert.deepEqual(followQuote(REPLY, quoteOf(5)).items.at(-1), { ...OPEN_CANDLE, l: 5, c: 5 });
});

const LATE_REPLY = { ...REPLY, at: '2024-04-09T23:58:00.000Z' };
const AFTER_MIDNIGHT = quoteOf(900, '2024-04-10T00:00:05.000Z');

test('a live quote adds no candle to stale ones', () => {
  for (const reply of [REPLY, { ...LATE_REPLY, refreshFailed: true }]) {
    assert.equal(followQuote(reply, AFTER_MIDNIGHT), reply);
  }
});

test('a quote after midnight opens the next candle', () => {
  const { items } = followQuote(LATE_REPLY, AFTER_MIDNIGHT);
  assert.deepEqual(items.slice(-2), [
    OPEN_CANDLE,
    { t: Date.parse('2024-04-10'), o: 900, h: 900, l: 900, c: 900, v: 0 },
  ]);
});

test('no quote, an old one, or one from days later leaves the candles alone', () => {
  for (const quote of [
    undefined,
    quoteOf(5, '2024-04-09T11:00:00.000Z'),
    quoteOf(5, '2024-04-12T00:00:00.000Z'),
  ]) {
    assert.equal(followQuote(REPLY, quote), REPLY);
  }
});

test('each candle takes the rate of its own date or the last before it, never a later one', () => {
  assert.deepEqual(candleRates(REPLY.items, EUROS, 'EUR'), [0.5, 0.5, 0.8, 0.8, 0.8, 0.8, 0.8]);
  assert.equal(candleRates(REPLY.items, { ...EUROS, start: '2024-04-04' }, 'EUR'), null);
  assert.equal(candleRates(REPLY.items, undefined, 'EUR'), null);
});

test('past candles convert at their own rates, the live one at the latest, and RSI not at all', () => {
  const quote = quoteOf(1000);
  const pastRates = candleRates(REPLY.items, EUROS, 'EUR');
  const { currency, candles, indicators } = prepareChart(REPLY, { currency: 'EUR', pastRates })(
    followQuote(REPLY, quote),
    0.9,
  );
  const inDollars = indicatorsFor(followQuote(REPLY, quote));

  assert.deepEqual(
    [currency, candles[0].h, candles.at(-1).c],
    ['EUR', REPLY.items[0].h * 0.5, 900],
  );
  assert.equal(indicators.ema20[0], inDollars.ema20[0] * 0.5);
  assert.equal(indicators.macd.at(-1), inDollars.macd.at(-1) * 0.9);
  assert.deepEqual(indicators.rsi, inDollars.rsi);
});

test('without past rates the chart stays in dollars and says so', () => {
  const { currency, candles } = prepareChart(REPLY, { currency: 'JPY', pastRates: null })(
    followQuote(REPLY, quoteOf(1000)),
    150,
  );
  assert.deepEqual([currency, candles.at(-1).c], ['USD', 1000]);
});

test('each tick works out only the open candle, and gives what a whole pass would', () => {
  const chartAt = prepareChart(LATE_REPLY, { overlays: ['ema9', 'sma30', 'bands'] });
  for (const quote of [quoteOf(5000, LATE_REPLY.at), quoteOf(700, LATE_REPLY.at), AFTER_MIDNIGHT]) {
    const live = followQuote(LATE_REPLY, quote);
    const closes = [...live.warmUp, ...live.items.map(({ c }) => c)];
    const closedAreGone = { items: live.items.map((candle, at) => (at < 6 ? null : candle)) };
    const { candles, indicators } = chartAt(closedAreGone);
    const { ema9, sma30, bandLow, bandMiddle, bandHigh, ...usual } = indicators;

    assert.deepEqual(candles, live.items);
    assert.deepEqual(usual, indicatorsFor(live));
    assert.equal(ema9.at(-1), ema(closes, 9).at(-1));
    assertClose(sma30.at(-1), mean(closes.slice(-30)), 1e-6);
    const middle = mean(closes.slice(-20));
    const deviation = Math.sqrt(mean(closes.slice(-20), (close) => (close - middle) ** 2));
    assertClose(bandMiddle.at(-1), middle, 1e-6);
    assertClose(bandLow.at(-1), middle - 2 * deviation, 1e-6);
    assertClose(bandHigh.at(-1), middle + 2 * deviation, 1e-6);
  }
});

test('the 200-week average is the mean of 1,400 closed days, at any interval', () => {
  // The closes are 1, 2, 3 and so on. The last, 1,501, is today's and is still open.
  const dailyCloses = { start: '2020-03-01', values: range(1, 1502), at: NOON };
  const averageOn = (reply) =>
    prepareChart(reply, { overlays: ['sma200w'], dailyCloses })().indicators.sma200w;
  const hours = { interval: '1h', warmUp: [], items: someCandles(3, '1h', '2024-04-08T22:00Z') };

  assert.deepEqual(averageOn(REPLY).slice(-3), [799.5, 800.5, 800.5]);
  assert.deepEqual(averageOn(hours), [799.5, 800.5, 800.5]);
});
