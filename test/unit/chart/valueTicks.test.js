import assert from 'node:assert/strict';
import { test } from 'node:test';

import { valueScale, valueTicks } from '../../../src/components/charts/scales.js';

const ticksOf = (domain, options) => valueTicks(valueScale(domain, options));

test('an axis has at least three lines', () => {
  assert.deepEqual(ticksOf([57, 69.9]), [58, 60, 62, 64, 66, 68]);
});

test('a wide log axis counts in tens, and a narrow one leaves no stretch bare', () => {
  assert.deepEqual(ticksOf([2, 30_000], { log: true }), [10, 100, 1000, 10_000]);
  assert.deepEqual(ticksOf([75, 190], { log: true }), [80, 100, 120, 140, 160, 180]);
});
