import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  crossingAt,
  fitTo,
  marginsFor,
  motionTo,
  slideTo,
} from '../../../src/domain/chart/motion.js';
import { panned, timeScale, WHOLE_VIEW, zoomed } from '../../../src/domain/chart/view.js';
import { assertClose } from '../../support/assertClose.js';

const [COUNT, WIDTH] = [1000, 300];
const DRAWN = { start: 0.5, end: 0.6 };

function slideFrom(drawn, view) {
  const { left, right } = timeScale(drawn, COUNT, WIDTH, [200, 200]);
  return slideTo(view, { drawn, width: WIDTH, left, right });
}

test('a moved drawing has each candle where a new drawing would', () => {
  for (const view of [DRAWN, panned(DRAWN, -0.3), zoomed(DRAWN, 1.3, 0.2, COUNT)]) {
    const { scale, offset, isSpent } = slideFrom(DRAWN, view);
    const [before, after] = [DRAWN, view].map((one) => timeScale(one, COUNT, WIDTH).middleOf(540));
    assertClose(before * scale + offset, after, 1e-6);
    assert.equal(isSpent, false);
  }
});

test('a drawing is spent near its edge or past a stretch of 1.5, but not at the range’s end', () => {
  const views = [
    panned(DRAWN, -0.6),
    panned(DRAWN, 0.6),
    zoomed(DRAWN, 1.6, 0.5, COUNT),
    zoomed(DRAWN, 0.6, 0.5, COUNT),
  ];
  assert.ok(views.every((view) => slideFrom(DRAWN, view).isSpent));

  const nearTheEnd = { start: 0.88, end: 0.98 };
  assert.equal(slideFrom(nearTheEnd, panned(nearTheEnd, Infinity)).isSpent, false);
});

test('a pane refits to the columns on screen', () => {
  const outline = {
    xs: [-10, 0, 10, 20, 30],
    tops: [-80, 0, 20, 60, 90],
    bottoms: [10, 30, 70, 100, 90],
    ceiling: 0,
    floor: 100,
    top: -50,
    bottom: 100,
  };
  const fit = (from, to) => fitTo({ from, to }, outline);

  assert.deepEqual(fit(0, 30), { scale: 1, offset: 0, isSpent: false });
  assert.deepEqual(fit(5, 30), { scale: 1.25, offset: -25, isSpent: false });
  assert.deepEqual(fit(15, 30), { scale: 2.5, offset: -150, isSpent: false });
  assert.ok(fit(0, 5).isSpent, 'stretched too far');
  assert.ok(fit(-10, 5).isSpent, 'above what was drawn');
  assert.deepEqual([fit(25, 40).scale, fit(50, 90).scale], [1, 1], 'flat, and empty');
});

test('a drawing is spent as soon as one of its panes is', () => {
  const span = { drawn: WHOLE_VIEW, width: WIDTH, left: 0, right: WIDTH };
  const frame = { xs: [0, 150], bottoms: [100, 100], ceiling: 0, floor: 100, top: 0, bottom: 100 };
  const [level, spiked] = [
    [0, 0],
    [0, 90],
  ].map((tops) => ({ ...frame, tops }));
  const pastTheSpike = { start: 0.1, end: 1 };

  assert.equal(motionTo(pastTheSpike, span, [level]).isSpent, false);
  const { fits, isSpent } = motionTo(pastTheSpike, span, [level, spiked]);
  assert.deepEqual([fits.map(({ scale }) => scale), isSpent], [[1, 10], true]);
});

test('a view is drawn furthest where it has been heading', () => {
  const views = [
    panned(DRAWN, -1),
    panned(DRAWN, 1),
    ...[2, 0.5].map((factor) => zoomed(DRAWN, factor, 0.5, COUNT)),
  ];
  assert.deepEqual(
    views.map((view) => marginsFor(view, DRAWN)),
    [
      [280, 96],
      [96, 280],
      [96, 96],
      [280, 280],
    ],
  );
});

test('the crosshair stands on a candle, at the pointer’s height or else at the close', () => {
  const { layout } = timeScale({ start: 0.5, end: 1 }, 6, 300);
  const sight = { layout, closes: [10, 20.4, 30], top: 9, bottom: 200 };
  const places = [{ x: 110 }, { x: 110, y: 75 }, { x: -40, y: 250 }, { x: 900, y: 0 }];
  assert.deepEqual(
    places.map((place) => crossingAt(place, sight)),
    [
      { x: 150, y: 20 },
      { x: 150, y: 75 },
      { x: 50, y: 10 },
      { x: 250, y: 30 },
    ],
  );
});
