import {
  compareBetween,
  compareOver,
  drawdowns,
  inCurrency,
  worstFall,
} from '@satlight/core/comparison';
import { toDailySeries } from '@satlight/core/series';
import assert from 'node:assert/strict';
import { test } from 'node:test';

const asset = (closes) =>
  toDailySeries(Object.entries(closes).map(([date, value]) => ({ date, value })));
const rounded = ({ values }) => values.map((value) => Number(value.toFixed(6)));

const bitcoin = asset({ '2025-03-08': 80_000, '2025-03-09': 84_000, '2025-03-10': 76_000 });
const gold = asset({ '2025-03-07': 2000, '2025-03-10': 2050 });

test("a range that starts on a Saturday takes Friday's close as its base", () => {
  const { lines } = compareBetween([bitcoin, gold], '2025-03-08', '2025-03-10');
  assert.deepEqual(lines.map(rounded), [
    [0, 5, -5],
    [0, 0, 2.5],
  ]);
  assert.equal(lines[0].returnPct.toFixed(2), '-5.00');
  assert.equal(lines[0].worstFallPct.toFixed(2), '-9.52');
});

test('all lines start on the first day that they share', () => {
  for (const range of ['1Y', 'ALL']) {
    const { start, end } = compareOver([gold, bitcoin], range);
    assert.deepEqual([start, end], ['2025-03-08', '2025-03-10']);
  }
});

test('a series that ends early carries its last close forward', () => {
  const { lines } = compareOver([bitcoin, asset({ '2025-03-03': 70 })], '1D');
  assert.deepEqual(rounded(lines[1]), [0, 0]);
});

test('a price below zero is never a base', () => {
  const oil = asset({ '2020-04-20': -36.98, '2020-04-21': 10, '2020-04-22': 15 });
  const { start, lines } = compareBetween([oil], '2020-04-20', '2020-04-22');
  assert.deepEqual([start, rounded(lines[0])], ['2020-04-21', [0, 50]]);
});

test('there is no comparison before the assets have prices', () => {
  assert.equal(compareBetween([bitcoin, gold], '2024-01-01', '2024-12-31'), null);
});

test('the worst fall is measured from an earlier high, not a later one', () => {
  assert.deepEqual(drawdowns([100, 50, 400, 300]), [0, -50, 0, -25]);
  assert.equal(worstFall([100, 50, 400, 300]), -50);
  assert.equal(worstFall([1, 2, 3]), 0);
});

test("in another currency, each close takes its own day's rate", () => {
  const euros = asset({ '2025-03-01': 0.5, '2025-03-09': 1 });
  const { lines } = compareOver([inCurrency(bitcoin, euros), inCurrency(gold, euros)], 'ALL');
  assert.deepEqual(lines.map(rounded), [
    [0, 110, 90],
    [0, 100, 105],
  ]);
});

test('a token that stands in for an asset is named in its line', () => {
  const { lines } = compareOver([{ ...gold, name: 'Gold', standIn: 'PAXG' }], 'ALL');
  assert.equal(lines[0].name, 'Gold (PAXG token)');
});
