import assert from 'node:assert/strict';
import { test } from 'node:test';

import { max, min, range } from 'd3-array';
import { scaleLinear } from 'd3-scale';

import {
  barsPath,
  barWidth,
  columnsOf,
  envelopeOf,
  linePath,
} from '../../../src/domain/chart/columns.js';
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
      3,
    ),
    'M-1 40h3v-30h-3M-8 20h3v-1h-3',
  );
});

test('the envelope of some series passes over their gaps', () => {
  const { lows, highs } = envelopeOf([
    [1, 5, 3],
    [NaN, 2, 4],
  ]);
  assert.deepEqual(
    [[...lows], [...highs]],
    [
      [1, 2, 3],
      [1, 5, 4],
    ],
  );
});

test('a line keeps its corners and its gaps, and drops the points between', () => {
  const heights = [undefined, 0, 1, 2, 9, 2, NaN, 4, 4, 4];
  assert.equal(linePath(range(10), heights), 'M1.5 0L3.5 2L4.5 9L5.5 2M7.5 4L9.5 4');
});

test('a smooth line needs few corners to pass every point within a quarter of a pixel', () => {
  const heights = range(300).map((x) => 100 * Math.sin(x / 30));
  const corners = linePath(range(300), heights)
    .slice(1)
    .split('L')
    .map((corner) => corner.split(' ').map(Number));
  const drawnAt = scaleLinear(
    corners.map(([x]) => x - 0.5),
    corners.map(([, y]) => y),
  );
  assert.ok(corners.length < 75);
  assert.ok(heights.every((height, x) => Math.abs(drawnAt(x) - height) <= 0.25));
});
