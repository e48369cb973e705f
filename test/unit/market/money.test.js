import { btcToSats, fromUsd, latestRate, rateOn, toUsd } from '@satlight/core/money';
import { lastDateOf, toDailySeries } from '@satlight/core/series';
import assert from 'node:assert/strict';
import { test } from 'node:test';

const euro = {
  currency: 'EUR',
  ...toDailySeries([
    { date: '2025-03-10', value: 0.9 },
    { date: '2025-03-07', value: 0.8 },
  ]),
};

test('a daily series repeats the day before over a gap', () => {
  assert.deepEqual(euro, { currency: 'EUR', start: '2025-03-07', values: [0.8, 0.8, 0.8, 0.9] });
  assert.equal(lastDateOf(euro), '2025-03-10');
});

test('a date takes its own rate or the last before it, never a later one', () => {
  const rates = ['2025-03-06', '2025-03-07', '2025-03-09', '2025-03-10', '2026-01-01'].map((date) =>
    rateOn(euro, 'EUR', date),
  );
  assert.deepEqual(rates, [null, 0.8, 0.8, 0.9, 0.9]);
});

test('a missing rate is never taken as 1', () => {
  assert.equal(fromUsd(700, latestRate(undefined, 'JPY')), null);
  assert.equal(fromUsd(700, latestRate({ rates: { EUR: 0.9 } }, 'JPY')), null);
  assert.equal(toUsd(700, rateOn(euro, 'JPY', '2025-03-10')), null);
  assert.equal(fromUsd(700, latestRate({ rates: { JPY: 150 } }, 'JPY')), 105_000);
});

test('dollars need no rate', () => {
  assert.equal(latestRate(undefined, 'USD'), 1);
  assert.equal(rateOn(undefined, 'USD', '2010-05-22'), 1);
});

test('bitcoin becomes whole sats', () => {
  assert.equal(btcToSats(0.1 + 0.7), 80_000_000);
  assert.equal(btcToSats(0.00000037), 37);
});
