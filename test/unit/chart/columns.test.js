import assert from 'node:assert/strict';
import { test } from 'node:test';

import { max, min } from 'd3-array';

import { barsPath, barWidth, columnsOf } from '../../../src/domain/chart/columns.js';
import { panned, timeScale, WHOLE_VIEW } from '../../../src/domain/chart/view.js';
import { someCandles } from '../../support/someCandles.js';

test('candles that share a pixel merge into one with the true high and low', () => {
  const candles = [
    { o: 10, h: 12, l: 9, c: 11, v: 1 },
    { o: 11, h: 30, l: 10, c: 12, v: 5 },
    { o: 12, h: 13, l: 2, c: 8, v: 2 },
  ];
  assert.deepEqual(columnsOf(candles, timeScale(WHOLE_VIEW, 3, 1)), [
    { x: 0, index: 2, o: 10, h: 30, l: 2, c: 8, v: 5 },
  ]);
});

test('5,500 candles fill each of 280 pixels once, and lose no spike', () => {
  const candles = someCandles(5500);
  candles[1234].h = 1e9;
  candles[4321].l = 1;
  const columns = columnsOf(candles, timeScale(WHOLE_VIEW, 5500, 280));

  assert.deepEqual(
    columns.map(({ x }) => x),
    [...Array(280).keys()],
  );
  assert.deepEqual([min(columns, ({ l }) => l), max(columns, ({ h }) => h)], [1, 1e9]);
  assert.deepEqual([columns[0].o, columns.at(-1).c], [candles[0].o, candles.at(-1).c]);
});

test('with room to spare, each candle stands in the middle of its own', () => {
  const columns = columnsOf(someCandles(3), timeScale(WHOLE_VIEW, 3, 300));
  assert.deepEqual(
    columns.map(({ x }) => x),
    [50, 150, 250],
  );
});

test('a pan merges the same candles as before, so the drawing does not shimmer', () => {
  const candles = someCandles(5500);
  const view = { start: 0.25, end: 0.75 };
  const innerEnds = (shown) =>
    columnsOf(candles, timeScale(shown, 5500, 280))
      .map(({ index }) => index)
      .filter((index) => index > 2000 && index < 4000);
  assert.deepEqual(innerEnds(panned(view, 0.0137)), innerEnds(view));
});

test('a body widens with the room and leaves a gap beside it', () => {
  assert.deepEqual([0.05, 1, 3.9, 4, 6, 9.4, 14, 300].map(barWidth), [1, 1, 2, 3, 5, 7, 11, 25]);
});

test('bars go in one path, and a flat one is still a pixel high', () => {
  const columns = [
    { x: 0, o: 40.2, c: 9.6 },
    { x: -7, o: 20, c: 20.1 },
  ];
  assert.equal(
    barsPath(
      columns,
      ({ o }) => o,
      ({ c }) => c,
    ),
    'M0.5 40v-30M-6.5 20v-1',
  );
});
