import {
  candleCount,
  candleStart,
  finerInterval,
  INTERVALS,
  isAllowedPair,
  RANGES,
  rollUp,
} from '@satlight/core/candles';
import { DAY_MS, isoTime } from '@satlight/core/time';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { needsReference, readReferenceCandles } from '../../support/reference.js';

test('a moment falls in the UTC candle that contains it, and weeks start on Monday', () => {
  const halving = Date.parse('2024-04-20T00:09:00Z');
  assert.equal(isoTime(candleStart(halving, '1d')), '2024-04-20T00:00:00.000Z');
  assert.equal(isoTime(candleStart(halving, '1w')), '2024-04-15T00:00:00.000Z');
  assert.equal(isoTime(candleStart(halving - 600_000, '4h')), '2024-04-19T20:00:00.000Z');
});

test('days roll up into weeks, without the incomplete first one', () => {
  const sunday = Date.parse('2024-04-14');
  const days = Array.from({ length: 9 }, (_, n) => ({
    t: sunday + n * DAY_MS,
    o: 10 + n,
    h: 20 + n,
    l: 1 + n,
    c: 11 + n,
    v: 2,
  }));
  assert.deepEqual(rollUp(days, '1w'), [
    { t: Date.parse('2024-04-15'), o: 11, h: 27, l: 2, c: 18, v: 14 },
    { t: Date.parse('2024-04-22'), o: 18, h: 28, l: 9, c: 19, v: 2 },
  ]);
});

test('only pairs of over 9,000 candles are refused', () => {
  const refused = INTERVALS.flatMap((interval) =>
    RANGES.filter((range) => !isAllowedPair(interval, range)).map(
      (range) => `${interval} ${range}`,
    ),
  );
  assert.deepEqual(refused, ['1h 5Y', '1h ALL', '4h 5Y', '4h ALL']);
  assert.equal(candleCount('1h', '1Y'), 8760);
});

test('a hidden indicator is offered the longest interval that shows it, or else the shortest', () => {
  const offers = [
    ['1d', '1M'],
    ['1d', '1W'],
    ['1d', '1D'],
    ['1h', '1D'],
    ['1w', '6M'],
  ];
  assert.deepEqual(
    offers.map((pair) => finerInterval(...pair, 50)),
    ['4h', '1h', '1h', undefined, '1d'],
  );
});

test('a pair with under ten candles has a finer interval to offer', () => {
  assert.equal(finerInterval('1d', '1D'), '1h');
  assert.equal(finerInterval('1d', '1W'), '4h');
  assert.equal(finerInterval('1w', '1M'), '1d');
  assert.equal(finerInterval('1d', '1M'), undefined);
});

test('a year of real hourly candles rolls up exactly to the daily ones', needsReference, () => {
  const toTheSat = (candle) => ({ ...candle, v: candle.v.toFixed(8) });
  const days = rollUp(readReferenceCandles('1h'), '1d');
  const expected = readReferenceCandles('1d')
    .filter(({ t }) => t >= days[0].t)
    .slice(0, 365);
  assert.deepEqual(days.map(toTheSat), expected.map(toTheSat));
});
