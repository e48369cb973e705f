import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { stackPanels } from '../../../src/domain/chart/panels.js';
import { panned, timeScale, WHOLE_VIEW, zoomed } from '../../../src/domain/chart/view.js';

test('a zoom keeps what is under its anchor in place', () => {
  assert.deepEqual(zoomed(WHOLE_VIEW, 2, 0.25, 400), { start: 0.125, end: 0.625 });
  assert.deepEqual(zoomed(WHOLE_VIEW, 4, 1, 400), { start: 0.75, end: 1 });
});

test('a zoom stops at ten candles and at the whole range', () => {
  assert.deepEqual(zoomed(WHOLE_VIEW, 1000, 0, 400), { start: 0, end: 0.025 });
  assert.equal(zoomed({ start: 0.5, end: 0.6 }, 0.01, 0.5, 400), WHOLE_VIEW);
  assert.equal(zoomed(WHOLE_VIEW, 2, 0.5, 7), WHOLE_VIEW);
});

test('a pan stops at either end and keeps its width', () => {
  const view = { start: 0.25, end: 0.5 };
  assert.deepEqual(panned(view, 0.5), { start: 0.375, end: 0.625 });
  assert.deepEqual(panned(view, -Infinity), { start: 0, end: 0.25 });
  assert.deepEqual(panned(view, Infinity), { start: 0.75, end: 1 });
});

test('the crosshair stops on the first and last candles', () => {
  const { indexAt } = timeScale(WHOLE_VIEW, 30, 300);
  assert.deepEqual([-500, 0, 9.9, 10, 299, 900].map(indexAt), [0, 0, 0, 1, 29, 29]);
});

test('after any zooms and pans, exactly the candles that fall on the plot are shown', () => {
  const between = (min, max) => fc.double({ min, max, noNaN: true });
  const moves = fc.array(fc.tuple(between(0.2, 30), between(-0.5, 1.5), between(-3, 3)));

  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 9000 }),
      fc.integer({ min: 150, max: 2000 }),
      moves,
      (count, width, steps) => {
        const view = steps.reduce(
          (before, [factor, anchor, share]) => panned(zoomed(before, factor, anchor, count), share),
          WHOLE_VIEW,
        );
        const { first, last, x } = timeScale(view, count, width);
        assert.ok(first >= 0 && first <= last && last < count);
        assert.ok(x(first) >= 0 && x(last) < width);
        assert.ok(first === 0 || x(first - 1) < 0);
        assert.ok(last === count - 1 || x(last + 1) >= width);
        if (view.start === 0) assert.equal(first, 0);
        if (view.end === 1) assert.equal(last, count - 1);
      },
    ),
    { numRuns: 3000 },
  );
});

test('panels share the height and leave the price most of it', () => {
  assert.deepEqual(stackPanels(400, []), { price: { top: 0, bottom: 400 } });
  assert.deepEqual(stackPanels(400, ['rsi', 'macd']), {
    price: { top: 0, bottom: 240 },
    rsi: { top: 240, bottom: 320 },
    macd: { top: 320, bottom: 400 },
  });
});
