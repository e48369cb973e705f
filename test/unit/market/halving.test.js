import { issuedAt, nextHalving, PAST_HALVINGS, subsidyAt } from '@satlight/core/halving';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readEventsFile } from '../../../functions/src/market/content.js';

test('the estimate counts ten minutes for each block left', () => {
  const { nextHeight, blocksLeft, estDate } = nextHalving(930_000, Date.parse('2026-01-01'));
  assert.deepEqual(
    [nextHeight, blocksLeft, estDate],
    [1_050_000, 120_000, '2028-04-13T08:00:00.000Z'],
  );
});

test('at a halving block the countdown starts again', () => {
  const { nextHeight, blocksLeft, progress } = nextHalving(1_050_000, 0);
  assert.deepEqual([nextHeight, blocksLeft, progress], [1_260_000, 210_000, 0]);
});

test('the subsidy halves on the block, and the supply stops short of 21 million', () => {
  assert.deepEqual([0, 839_999, 840_000].map(subsidyAt), [50, 6.25, 3.125]);
  assert.deepEqual(
    [209_999, 939_999, 7_000_000].map(issuedAt),
    [10_500_000, 20_000_000, 20_999_999.9769],
  );
});

test("the chart's halving markers are at the times of the past halvings", () => {
  const markers = readEventsFile().filter(({ kind }) => kind === 'halving');
  assert.deepEqual(
    markers.map(({ time }) => time),
    PAST_HALVINGS.map(({ at }) => at),
  );
});
