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
