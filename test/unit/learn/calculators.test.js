import { networkFeeSats } from '@satlight/core/fees';
import { keptAfterFees, riseToRecover } from '@satlight/core/sums';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { everydayAmount, issuedByYear, miningDay } from '../../../src/domain/learn/calculators.js';

test('the sats calculator starts on an everyday sum in any currency', () => {
  assert.deepEqual([1, 0.78, 150, 1400].map(everydayAmount), [10, 10, 1000, 10_000]);
});

test('a deeper fall needs a far larger rise', () => {
  assert.deepEqual([0, 20, 50, 80].map(riseToRecover), [0, 25, 100, 400]);
});

test('a fund’s fee compounds', () => {
  assert.equal(Math.round(keptAfterFees(10_000, 1.5, 10)), 8597);
});

test('a network fee rounds up to whole sats', () => {
  assert.deepEqual([networkFeeSats(100, 1.1), networkFeeSats(141, 1.1)], [110, 156]);
});

test('a miner’s day matches the lesson’s worked example', () => {
  const machine = { terahashes: 200, joulesPerTerahash: 20, usdPerKwh: 0.05 };
  const day = miningDay(machine, { priceUsd: 80_000, hashRateEhs: 900, blockHeight: 900_000 });
  const figures = [day.revenue, day.cost, day.margin, day.breakEvenUsdPerKwh];
  assert.deepEqual(
    figures.map((usd) => usd.toFixed(3)),
    ['8.000', '4.800', '3.200', '0.083'],
  );
});

test('half of all coins are issued in the first four years', () => {
  assert.equal(issuedByYear(4), 10_500_025);
});
