import assert from 'node:assert/strict';
import { test } from 'node:test';

import { candlesNeeded, overlayTitle, readAverage } from '../../../src/domain/chart/overlays.js';
import {
  drawingIn,
  placeOfTime,
  placeTrades,
  readLevel,
  withPoint,
} from '../../../src/domain/chart/ownMarks.js';
import { rateLookup } from '../../../src/domain/ledger/rates.js';
import { spreadOut } from '../../../src/domain/chart/panels.js';
import { someCandles } from '../../support/someCandles.js';
import { buy, sell, transfer } from '../../support/trades.js';

const rateOf = rateLookup({ date: '2024-02-01', rates: { EUR: 0.9 } }, [
  { currency: 'EUR', start: '2024-01-01', values: [0.5, 0.8] },
]);
const pointOf = (date, price) => ({ t: Date.parse(date), price });
const WEEKS = { candles: someCandles(3, '1w', '2024-01-01'), interval: '1w', currency: 'EUR' };

test('a level converts at the latest rate, and a trend line at the rates of its ends', () => {
  const level = { kind: 'level', currency: 'USD', price: 1000 };
  const trend = {
    kind: 'trend',
    currency: 'USD',
    points: [pointOf('2024-01-01', 1000), pointOf('2024-01-02', 1000)],
  };
  assert.equal(drawingIn('EUR', level, rateOf).price, 900);
  assert.deepEqual(
    drawingIn('EUR', trend, rateOf).points.map(({ price }) => price),
    [500, 800],
  );
  assert.deepEqual(
    [level, trend].map((one) => drawingIn('JPY', one, rateOf)),
    [null, null],
  );
  assert.equal(drawingIn('JPY', { ...level, currency: 'JPY' }, rateOf).price, 1000);
});

test('a line’s ends stay in order and on different candles, and a third tap moves the nearer', () => {
  const timesAfter = (...times) =>
    times
      .reduce((draft, t) => withPoint(draft, { t, price: 1 }), { kind: 'trend', points: [] })
      .points.map(({ t }) => t);
  assert.deepEqual(timesAfter(5, 5), [5]);
  assert.deepEqual(timesAfter(9, 1), [1, 9]);
  assert.deepEqual(timesAfter(9, 1, 7), [1, 7]);
  assert.deepEqual(timesAfter(9, 1, 1), [1, 9]);
});

test('a time has a place between candles, and beyond them', () => {
  const places = ['2023-12-18', '2024-01-11T12:00Z', '2024-01-22'].map((time) =>
    placeOfTime(WEEKS, Date.parse(time)),
  );
  assert.deepEqual(places, [-2, 1.5, 3]);
});

test('a candle’s buys become one at their mean price, each at its own day’s rate', () => {
  const transactions = [
    buy(9, 1000, { date: '2023-12-31' }),
    buy(1, 1000, { date: '2024-01-01' }),
    buy(3, 900, { date: '2024-01-07', currency: 'EUR' }),
    transfer(1, 'Kraken', 'Ledger', { date: '2024-01-08' }),
    sell(2, 1000, { date: '2024-01-17' }),
  ];
  assert.deepEqual(placeTrades(transactions, WEEKS, rateOf), [
    { index: 0, type: 'buy', sats: 4e8, price: 800 },
    { index: 2, type: 'sell', sats: 2e8, price: 800 },
  ]);
});

test('a typed level or length is read as people write it, or refused', () => {
  assert.deepEqual(
    ['$70,000', '70 000', '0', '-5', 'moon', ''].map((text) => readLevel(text, '.').value),
    [70_000, 70_000, undefined, undefined, undefined, undefined],
  );
  assert.deepEqual(readAverage({ kind: 'sma', unit: 'd' }, '1,400', '.'), { value: 'sma1400d' });
  assert.match(readAverage({ kind: 'ema', unit: '' }, '251', '.').error, /2 to 250.*days or weeks/);
  assert.match(readAverage({ kind: 'sma', unit: 'w' }, '2.5', '.').error, /whole number/);
});

test('an average needs its length in candles, unless it counts days or weeks', () => {
  const names = ['ema21', 'sma200w', 'ema50d', 'bands'];
  assert.deepEqual(names.map(overlayTitle), [
    'EMA 21',
    '200-week',
    '50-day EMA',
    'Bollinger bands',
  ]);
  assert.deepEqual(names.map(candlesNeeded), [21, 0, 0, 20]);
});

test('the tags of near prices stand apart, and the first keeps its place', () => {
  assert.deepEqual(spreadOut([100.2, 104, 97, 200, 106], 18), [100, 118, 82, 200, 136]);
});
