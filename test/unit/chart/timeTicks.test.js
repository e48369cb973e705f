import assert from 'node:assert/strict';
import { test } from 'node:test';

import { candleStart, INTERVAL_MS } from '@satlight/core/candles';
import { DAY_MS, isoTime } from '@satlight/core/time';
import { pairs } from 'd3-array';

import { LABEL_WIDTH, timeTicks } from '../../../src/domain/chart/timeTicks.js';
import { timeScale, WHOLE_VIEW } from '../../../src/domain/chart/view.js';
import { someCandles } from '../../support/someCandles.js';

const OVERHANG = 24;

const ticksOf = (count, interval, start, width = 280) =>
  timeTicks(
    someCandles(count, interval, start),
    interval,
    timeScale(WHOLE_VIEW, count, width),
    width + OVERHANG,
  );

const labels = (...chart) =>
  ticksOf(...chart).map(({ time, style }) => `${style} ${isoTime(time).slice(0, 13)}`);

test('a day is labelled in hours, with its date at midnight', () => {
  assert.deepEqual(labels(24, '1h', '2024-03-09T15:00Z'), [
    'time 2024-03-09T18',
    'day 2024-03-10T00',
    'time 2024-03-10T06',
    'time 2024-03-10T12',
  ]);
});

test('a year is labelled in months, and the whole history in years', () => {
  assert.deepEqual(labels(365, '1d', '2024-01-01'), [
    'shortMonth 2024-04-01T00',
    'shortMonth 2024-07-01T00',
    'shortMonth 2024-10-01T00',
  ]);
  assert.deepEqual(labels(800, '1w', '2011-08-22'), [
    'year 2015-01-01T00',
    'year 2020-01-01T00',
    'year 2025-01-01T00',
  ]);
});

test('a lone candle is labelled with its own date', () => {
  assert.deepEqual(labels(1, '1w', '2024-04-15'), ['day 2024-04-15T00']);
});

test('every chart has labels, and none overlap', () => {
  for (const interval of ['1h', '4h', '1d', '1w']) {
    for (const count of [2, 5, 7, 10, 30, 53, 168, 720]) {
      for (const width of [200, 280, 1200]) {
        const ticks = ticksOf(count, interval, '2024-01-01', width);
        assert.ok(
          ticks.length > 0 && pairs(ticks).every(([a, b]) => b.x - a.x >= 56),
          `${count} of ${interval} in ${width}`,
        );
      }
    }
  }
});

test('on any date and at any width, there are labels and the row’s edges cut none', () => {
  const charts = [
    ['1h', 24],
    ['4h', 42],
    ['1d', 30],
    ['1d', 365],
    ['1w', 261],
  ];
  for (let day = 0; day < 366; day++) {
    for (const [interval, count] of charts) {
      const end = candleStart(Date.UTC(2028, 0, 1, day % 24) + day * DAY_MS, interval);
      const candles = Array.from({ length: count }, (_, index) => ({
        t: end - (count - 1 - index) * INTERVAL_MS[interval],
      }));
      for (const width of [208, 234, 278, 760]) {
        const time = timeScale(WHOLE_VIEW, count, width);
        const ticks = timeTicks(candles, interval, time, width + OVERHANG);
        const isInside = ({ x }) => x >= LABEL_WIDTH / 2 && x + LABEL_WIDTH / 2 <= width + OVERHANG;
        assert.ok(
          ticks.length > 0 && ticks.every(isInside),
          `${count} of ${interval} in ${width}, day ${day}`,
        );
      }
    }
  }
});
