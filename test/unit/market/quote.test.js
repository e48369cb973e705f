import { combineTickers, isQuoteStale } from '@satlight/core/quote';
import assert from 'node:assert/strict';
import { test } from 'node:test';

test('a quote is stale after two minutes', () => {
  assert.equal(isQuoteStale(0, 120_000), false);
  assert.equal(isQuoteStale(0, 120_001), true);
});

const A = { name: 'A', last: 100_000, dayAgo: 80_000 };
const B = { name: 'B', last: 99_000 };
const WILD = { name: 'Wild', last: 6.2, dayAgo: 80_000 };

test("the change is the median of each exchange's own, among those that give one", () => {
  const quote = combineTickers([A, B, { name: 'C', last: 90_000, dayAgo: 80_000 }]);
  assert.deepEqual(quote, { priceUsd: 99_000, change24hPct: 18.75, sources: ['A', 'B', 'C'] });
});

test('one wild exchange of three sets neither the price nor the change', () => {
  const { priceUsd, change24hPct } = combineTickers([WILD, A, B]);
  assert.deepEqual([priceUsd, change24hPct], [99_000, 25]);
  assert.equal(combineTickers([{ ...B, dayAgo: 6.2 }, A]).change24hPct, 25);
});

test('of two exchanges that disagree, the one near the expected price counts alone', () => {
  assert.deepEqual(combineTickers([WILD, A], 90_000), {
    priceUsd: 100_000,
    change24hPct: 25,
    sources: ['A'],
  });
});
