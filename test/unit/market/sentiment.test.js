import { bandOf, sentimentOf } from '@satlight/core/sentiment';
import { utcDate } from '@satlight/core/time';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertClose } from '../../support/assertClose.js';
import { needsReference, readReferenceCandles, readReferenceCsv } from '../../support/reference.js';

test('a score is rounded before its band is chosen', () => {
  assert.deepEqual(
    [0, 20.49, 20.5, 40, 41, 60.5, 80.49, 85, 100].map(bandOf).join(),
    'Ice Cold,Ice Cold,Cool,Cool,Neutral,Hot,Hot,Blastoff,Blastoff',
  );
});

test('a market that never moved still has a score', () => {
  const { score, components } = sentimentOf(Array(365).fill({ c: 100, v: 0 }));
  assert.deepEqual(
    components.map((part) => `${part.id} ${part.score.toFixed(2)}`),
    ['trend 37.50', 'rsi 44.44', 'drawdown 100.00', 'volume 35.71', 'volatility 43.75'],
  );
  assertClose(score, 51.87, 0.001);
});

test('every day since 2012 scores as the reference does', needsReference, () => {
  const candles = readReferenceCandles('1d');
  const rows = readReferenceCsv('data', 'sentiment-reference.csv');
  assert.equal(rows.length, candles.length - 364);
  rows.forEach((row, index) => {
    const year = candles.slice(index, index + 365);
    const { score, components } = sentimentOf(year);
    assert.equal(utcDate(year.at(-1).t), row.date);
    assertClose(score, Number(row.score), 1e-4, row.date);
    for (const part of components) assertClose(part.score, Number(row[part.id]), 1e-4, part.id);
  });
});
