import { ema, macd, rsi } from '@satlight/core/indicators';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertClose } from '../../support/assertClose.js';
import { needsReference, readReferenceCsv } from '../../support/reference.js';

const rising = (length) => Array.from({ length }, (_, index) => 100 + index);
const firstValueAt = (series) => series.findIndex((value) => !Number.isNaN(value));

test("RSI uses Wilder's smoothing, with no value for the first 14 closes", () => {
  const series = rsi(
    [100, 102, 101, 103, 102, 104, 103, 105, 104, 106, 105, 107, 106, 108, 107, 100],
    14,
  );
  assert.equal(firstValueAt(series), 14);
  assert.deepEqual([series[14].toFixed(2), series[15].toFixed(2)], ['66.67', '49.06']);
});

test('RSI is 50 when flat, 100 with only gains and 0 with only losses', () => {
  assert.equal(rsi(Array(20).fill(7), 14)[19], 50);
  assert.equal(rsi(rising(20), 14)[19], 100);
  assert.equal(rsi(rising(20).reverse(), 14)[19], 0);
});

test('an EMA starts from the plain average', () => {
  assert.deepEqual([...ema([2, 4, 6, 12, 4], 3)], [NaN, NaN, 4, 8, 6]);
});

test('MACD starts at the 26th close and its signal at the 34th', () => {
  const series = macd(rising(60));
  assert.deepEqual(Object.values(series).map(firstValueAt), [25, 33, 33]);
  // On a steady rise an EMA trails by (period − 1) ÷ 2 steps.
  assertClose(series.macd[59], 12.5 - 5.5);
  assertClose(series.histogram[59], 0);
});

test('too few closes give a series of the same length with no value', () => {
  for (const closes of [[], [1], rising(14)]) {
    for (const series of [ema(closes, 20), rsi(closes, 14), ...Object.values(macd(closes))]) {
      assert.deepEqual(
        [...series],
        closes.map(() => NaN),
      );
    }
  }
});

test("RSI and EMA reproduce StockCharts' worked examples", needsReference, () => {
  for (const [column, indicator, period] of [
    ['rsi14', rsi, 14],
    ['ema10', ema, 10],
  ]) {
    const rows = readReferenceCsv('data', `worked-${column}.csv`);
    const series = indicator(
      rows.map(({ close }) => Number(close)),
      period,
    );
    rows.forEach((row, index) => assertClose(series[index], parseFloat(row[column]), 1e-5, column));
  }
});

test('an indicator carries on from any close with exactly the values of one pass', () => {
  const closes = rising(60).map((close) => close + 9 * Math.sin(close));
  const indicators = [
    (part, state) => ema(part, 20, state),
    (part, state) => rsi(part, 14, state),
    (part, state) => macd(part, state).macd,
    (part, state) => macd(part, state).histogram,
  ];
  for (const compute of indicators) {
    for (const stop of closes.keys()) {
      const state = {};
      const parts = [closes.slice(0, stop), closes.slice(stop)];
      assert.deepEqual(
        parts.flatMap((part) => compute(part, state)),
        compute(closes),
      );
    }
  }
});
