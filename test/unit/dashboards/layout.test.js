import { TIERS } from '@satlight/core/tiers';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { STARTERS } from '../../../src/components/dashboard/starters.js';
import { widgetWidths } from '../../../src/domain/dashboards/grid.js';
import { cellsOf, dashboardLock, shownDashboard } from '../../../src/domain/dashboards/locks.js';

const { free, premium } = TIERS;
const TYPES = { price: { featureSizes: ['S', 'M'] }, comparison: { needs: 'comparisonWidget' } };

const typeOf = ({ type }) => TYPES[type] ?? {};
const widget = (type, size = 'M') => ({ type, size });
const locksOf = (widgets, limits) => cellsOf(widgets, typeOf, limits).map(({ lock }) => lock);
const widthsAt = (width, sizes, fontScale = 1) =>
  widgetWidths(sizes.split(' '), { width, gap: 12, fontScale });

test('on a phone, S is half a row and the others a whole one', () => {
  assert.deepEqual(widthsAt(358, 'S S M S Full'), [173, 173, 358, 173, 358]);
  assert.deepEqual(widthsAt(288, 'S M'), [138, 288]);
});

test('S takes a whole row only when large text leaves half of one no room', () => {
  assert.deepEqual(widthsAt(358, 'S S', 1.5), [173, 173]);
  assert.deepEqual(widthsAt(358, 'S S', 2), [358, 358]);
  assert.deepEqual(widthsAt(288, 'S M', 1.5), [288, 288]);
});

test('a tablet has more columns, and an M widget takes up what its row leaves', () => {
  assert.deepEqual(widthsAt(992, 'M S S M M Full'), [490, 239, 239, 490, 490, 992]);
  assert.deepEqual(widthsAt(992, 'S M M'), [239, 741, 992]);
  assert.deepEqual(widthsAt(1248, 'M M S S M'), [408, 408, 198, 198, 828]);
});

test('the free plan locks a comparison and whatever follows the sixth widget', () => {
  const widgets = [widget('comparison'), ...Array(6).fill(widget('news'))];
  assert.deepEqual(locksOf(widgets, free), [
    'comparisonWidget',
    ...Array(5).fill(null),
    'widgetsPerDashboard',
  ]);
  assert.deepEqual(locksOf(widgets, premium), Array(7).fill(null));
});

test('a lapse shows the first dashboard, and a renewal the chosen one again', () => {
  const state = { items: [{ id: 'first' }, { id: 'second' }], chosenId: 'second' };
  assert.deepEqual([dashboardLock(0, free), dashboardLock(1, free)], [null, 'dashboards']);
  assert.equal(shownDashboard(state, free).id, 'first');
  assert.equal(shownDashboard(state, premium).id, 'second');
});

test('only the first widget that can be the feature card is', () => {
  const widgets = [widget('news'), widget('price', 'Full'), widget('price', 'S'), widget('price')];
  assert.deepEqual(
    cellsOf(widgets, typeOf, free).map(({ mayFeature }) => mayFeature),
    [false, false, true, false],
  );
});

test('every starter layout fits the free plan', () => {
  assert.deepEqual(
    STARTERS.map(({ widgets }) => locksOf(widgets, free).filter(Boolean)),
    [[], [], []],
  );
});
