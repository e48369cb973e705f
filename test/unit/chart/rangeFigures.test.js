import { measuringInterval, rollUp, selectRange } from '@satlight/core/candles';
import { HOUR_MS } from '@satlight/core/time';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { rangeFigures } from '../../../src/domain/chart/rangeFigures.js';

test('a range runs from its first open to its last close, and its wicks set the high and low', () => {
  const candles = [
    { o: 100, h: 180, l: 95, c: 120 },
    { o: 120, h: 160, l: 90, c: 150 },
  ];
  assert.deepEqual(rangeFigures(candles), { change: 50, high: 180, low: 90 });
});

test('a range has one change, though the candles of each interval start at a different time', () => {
  // The price gains a dollar an hour, to reach $1,000 at noon on a Wednesday.
  const noon = Date.parse('2025-06-18T12:00:00Z');
  const hours = Array.from({ length: 1000 }, (_, o) => ({
    t: noon - (1000 - o) * HOUR_MS,
    o,
    h: o + 1,
    l: o,
    c: o + 1,
    v: 1,
  }));
  const read = (interval, range) =>
    rangeFigures(selectRange(rollUp(hours, interval), interval, range).items);

  for (const [range, change, low] of [
    ['1D', '2.46', 976],
    ['1W', '20.19', 832],
    ['1M', '242.47', 292],
  ]) {
    const figures = read(measuringInterval(range), range);
    assert.deepEqual([figures.change.toFixed(2), figures.high, figures.low], [change, 1000, low]);
    assert.notEqual(read('1w', range).change, figures.change);
  }
});
