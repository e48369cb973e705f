import assert from 'node:assert/strict';
import { test } from 'node:test';

import { weeklyTrend } from '../../../src/domain/chart/weeklyTrend.js';

// The weeks average 100 and 150, though no single day reads either.
const FIRST_WEEK = [40, 110, 110, 110, 110, 90, 130];
const LAST_WEEK = [160, 160, 160, 160, 160, 160, 90];

const withDaysBetween = (days) => ({
  start: '2024-12-25',
  values: [...FIRST_WEEK, ...Array(days).fill(500), ...LAST_WEEK],
});

test('a year’s change compares this week’s average with that of the whole week a year ago', () => {
  const { start, end, daily, averages, change } = weeklyTrend(withDaysBetween(358), '1Y');
  assert.deepEqual([start, end], ['2024-12-31', '2025-12-31']);
  assert.deepEqual([daily.length, daily[0], averages.length, averages[0]], [366, 130, 366, 100]);
  assert.equal(change, 50);
});

test('a week’s change compares this week with the one before', () => {
  const { start, change } = weeklyTrend(withDaysBetween(358), '1W');
  assert.deepEqual([start, change], ['2025-12-24', -70]);
});

test('a short history is measured from its first whole week, and one week alone has no trend', () => {
  const { start, change } = weeklyTrend(withDaysBetween(30), '1Y');
  assert.deepEqual([start, change], ['2024-12-31', 50]);
  assert.equal(weeklyTrend({ start: '2024-12-25', values: FIRST_WEEK }, '1Y'), null);
});
