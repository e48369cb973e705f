import { indexAt, layOut, middleOf } from './view.js';

// During a gesture nothing is drawn. What was drawn at pixel p moves to p × `scale` + `offset`,
// until the drawing `isSpent`: stretched too far to look right, or about to run out.

const MOST_WIDENING = 1.5;
// Upright strokes smear when they are widened, but keep their shape when they are lengthened.
const MOST_LENGTHENING = 2.5;
// A new drawing takes a few frames, so it is asked for this far before the old one's edge.
const EDGE_WARNING = 48;
const MARGIN_AHEAD = 280;
const MARGIN_BEHIND = 2 * EDGE_WARNING;

/** How far past each side of the screen to draw a view: furthest where it has been heading. */
export const marginsFor = (view, previous) =>
  [view.start < previous.start, view.end > previous.end].map((isAhead) =>
    isAhead ? MARGIN_AHEAD : MARGIN_BEHIND,
  );

function isPast(most, scale) {
  'worklet';
  return scale > most || scale < 1 / most;
}

/**
 * The sideways move that makes a drawing of the `drawn` view, from `left` to `right`, show `view`.
 * `from` and `to` are the drawing's pixels that are then on screen.
 */
export function slideTo(view, { drawn, width, left, right }) {
  'worklet';
  const before = layOut(drawn, width);
  const now = layOut(view, width);
  const scale = now.fullWidth / before.fullWidth;
  const offset = before.shift * scale - now.shift;
  const from = -offset / scale;
  const to = (width - offset) / scale;
  const runsOut =
    (left > -before.shift && from < left + EDGE_WARNING) ||
    (right < before.fullWidth - before.shift && to > right - EDGE_WARNING);
  return { scale, offset, from, to, isSpent: runsOut || isPast(MOST_WIDENING, scale) };
}

/**
 * The upright move that fits the columns on screen between a pane's `ceiling` and `floor`. Each
 * column has its place in `xs`, `tops` and `bottoms`, and was drawn only from `top` to `bottom`.
 */
export function fitTo({ from, to }, { xs, tops, bottoms, ceiling, floor, top, bottom }) {
  'worklet';
  let highest = Infinity;
  let lowest = -Infinity;
  for (let at = 0; at < xs.length && xs[at] < to; at++) {
    if (xs[at] < from) continue;
    if (tops[at] < highest) highest = tops[at];
    if (bottoms[at] > lowest) lowest = bottoms[at];
  }
  if (!(lowest > highest)) return { scale: 1, offset: 0, isSpent: false };

  const scale = (floor - ceiling) / (lowest - highest);
  const isSpent = highest < top || lowest > bottom || isPast(MOST_LENGTHENING, scale);
  return { scale, offset: ceiling - highest * scale, isSpent };
}

/** The `slide` of a whole drawing, and the `fits` of its panes, in the order of their `outlines`. */
export function motionTo(view, span, outlines) {
  'worklet';
  const slide = slideTo(view, span);
  const fits = outlines.map((outline) => fitTo(slide, outline));
  return { slide, fits, isSpent: slide.isSpent || fits.some(({ isSpent }) => isSpent) };
}

/**
 * Where the crosshair's lines meet: on the candle at `x`, at the height `y` if that lies between
 * `top` and `bottom`, and otherwise at its close. `closes` has the height of each candle on screen.
 */
export function crossingAt({ x, y }, { layout, closes, top, bottom }) {
  'worklet';
  const index = indexAt(layout, x);
  return {
    x: Math.floor(middleOf(layout, index)),
    y: Math.round(y > top && y < bottom ? y : closes[index - layout.first]),
  };
}
