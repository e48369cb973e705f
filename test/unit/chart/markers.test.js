import assert from 'node:assert/strict';
import { test } from 'node:test';

import { isoTime } from '@satlight/core/time';

import { groupMarkers, placeEvents } from '../../../src/domain/chart/markers.js';
import { timeScale, WHOLE_VIEW } from '../../../src/domain/chart/view.js';
import { someCandles } from '../../support/someCandles.js';

process.env.TZ = 'America/Los_Angeles';

const HALVING = { kind: 'halving', date: '2024-04-20', time: '2024-04-20T00:09:00Z' };

const candleTimes = (event, candles, interval) =>
  placeEvents([event], candles, interval).map(({ index }) => isoTime(candles[index].t));

test('a marker sits on the candle that contains it, whatever the time zone', () => {
  assert.deepEqual(candleTimes(HALVING, someCandles(200), '1d'), ['2024-04-20T00:00:00.000Z']);
  assert.deepEqual(candleTimes(HALVING, someCandles(50, '1w'), '1w'), ['2024-04-15T00:00:00.000Z']);
  const evening = { date: '2024-01-02', time: '2024-01-02T19:23:00Z' };
  assert.deepEqual(candleTimes(evening, someCandles(50, '4h'), '4h'), ['2024-01-02T16:00:00.000Z']);
});

test('a range that ends before an event, or starts after it, has no marker', () => {
  assert.deepEqual(candleTimes(HALVING, someCandles(19, '1d', '2024-04-01'), '1d'), []);
  assert.deepEqual(candleTimes(HALVING, someCandles(30, '1d', '2024-04-21'), '1d'), []);
});

const grouped = (events, view = WHOLE_VIEW) =>
  groupMarkers(events, timeScale(view, 300, 300)).map(({ lead, events }) => [
    lead.index,
    events.map(({ index }) => index),
  ]);

const CROWD = [
  { index: 10 },
  { index: 30 },
  { index: 80 },
  { index: 100, kind: 'halving' },
  { index: 130 },
  { index: 250 },
];

test('crowded events share a marker, and a halving keeps its own place', () => {
  assert.deepEqual(grouped(CROWD), [
    [10, [10, 30]],
    [100, [80, 100, 130]],
    [250, [250]],
  ]);
});

test('zooming in parts a group and drops what is off screen', () => {
  assert.deepEqual(grouped(CROWD, { start: 0, end: 0.25 }), [
    [10, [10]],
    [30, [30]],
  ]);
});
