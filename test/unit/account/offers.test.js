import assert from 'node:assert/strict';
import { test } from 'node:test';

import { periodOf, withSavings } from '../../../src/domain/account/plans.js';

const savingsOf = (yearly, monthly) =>
  withSavings([
    { price: yearly, months: 12 },
    { price: monthly, months: 1 },
  ]).map(({ savingPct }) => savingPct);

test('a saving is rounded down, and an exact one is kept whole', () => {
  assert.deepEqual(savingsOf(39.99, 4.99), [33, 0]);
  assert.deepEqual(savingsOf(29.99, 4.99), [49, 0]);
  assert.deepEqual(savingsOf(48, 5), [20, 0]);
});

test('a period is named as people say it', () => {
  const periods = [1, 3, 12].map((months) => periodOf({ months }));
  assert.deepEqual(periods, ['a month', 'every 3 months', 'a year']);
});
