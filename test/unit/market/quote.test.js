import { combineTickers, isQuoteStale } from '@satlight/core/quote';
import assert from 'node:assert/strict';
import { test } from 'node:test';

test('a quote is stale after two minutes', () => {
  assert.equal(isQuoteStale(0, 120_000), false);
  assert.equal(isQuoteStale(0, 120_001), true);
});

test("the change is the median of each exchange's own, among those that give one", () => {
  const quote = combineTickers([
    { name: 'A', last: 100_000, dayAgo: 80_000 },
    { name: 'B', last: 99_000 },
    { name: 'C', last: 90_000, dayAgo: 60_000 },
  ]);
  assert.deepEqual(quote, { priceUsd: 99_000, change24hPct: 37.5, sources: ['A', 'B', 'C'] });
});
