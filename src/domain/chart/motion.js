import { layOut } from './view.js';

// During a gesture nothing is drawn. What was drawn at pixel p moves to p × `scale` + `offset`,
// until the drawing `isSpent`: stretched too far to look right, or about to run out.

const MOST_STRETCH = 1.5;
// A new drawing takes a few frames, so it is asked for this far before the old one's edge.
const EDGE_WARNING = 48;

function isOverStretched(scale) {
  'worklet';
  return scale > MOST_STRETCH || scale < 1 / MOST_STRETCH;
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
  return { scale, offset, from, to, isSpent: runsOut || isOverStretched(scale) };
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
  const isSpent = highest < top || lowest > bottom || isOverStretched(scale);
  return { scale, offset: ceiling - highest * scale, isSpent };
}
