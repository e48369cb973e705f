import { clamp } from '../clamp.js';

// A view is the part of a chart's range that is on screen: `start` and `end` run from 0 to 1.
// Gestures call the worklets here on a phone's UI thread. A worklet can call only those above it.

export const WHOLE_VIEW = { start: 0, end: 1 };

const FEWEST_CANDLES = 10;

export const isZoomed = ({ start, end }) => end - start < 1;

function viewAt(start, span) {
  'worklet';
  if (span > 0.9999) return WHOLE_VIEW;
  if (start + span >= 1) return { start: 1 - span, end: 1 };
  return start <= 0 ? { start: 0, end: span } : { start, end: start + span };
}

/** Moves a view later by a share of its own width. */
export function panned({ start, end }, share) {
  'worklet';
  return viewAt(start + share * (end - start), end - start);
}

/** Magnifies a view of `count` candles. What lies at `anchor`, a share of its width, stays put. */
export function zoomed({ start, end }, factor, anchor, count) {
  'worklet';
  const span = Math.max((end - start) / factor, FEWEST_CANDLES / count);
  return viewAt(start + clamp(anchor, 0, 1) * (end - start - span), span);
}

/** How wide the whole range is when a view fills `width`, and how much of it lies to the left. */
export function layOut({ start, end }, width) {
  'worklet';
  // With whole pixels, a pan keeps the same candles together in each column and does not shimmer.
  const fullWidth = Math.round(width / (end - start));
  return { fullWidth, shift: end === 1 ? fullWidth - width : Math.round(start * fullWidth) };
}

/** The middle of a candle on a time scale, in pixels. */
export function middleOf({ fullWidth, shift, count }, index) {
  'worklet';
  return ((index + 0.5) * fullWidth) / count - shift;
}

/** The candle of a time scale that is nearest to a pixel. */
export function indexAt({ fullWidth, shift, count, first, last }, pixel) {
  'worklet';
  return clamp(Math.floor(((pixel + shift) * count) / fullWidth), first, last);
}

/**
 * Lays a view over `width` pixels, and over a margin on each side as far as the range goes: from
 * `left` to `right`. `first` and `last` are the outermost candles whose middles lie there. `pitch`
 * is the room for one candle, and `x` gives the pixel column of a candle.
 */
export function timeScale(view, count, width, [before, after] = [0, 0]) {
  const { fullWidth, shift } = layOut(view, width);
  const left = -Math.min(before, shift);
  const right = clamp(fullWidth - shift, width, width + after);
  const firstFrom = (pixel) => Math.ceil(((pixel + shift) * count) / fullWidth - 0.5);
  const first = Math.max(0, firstFrom(left));
  const last = Math.min(count, firstFrom(right)) - 1;
  const layout = { fullWidth, shift, count, first, last };

  return {
    layout,
    pitch: fullWidth / count,
    left,
    right,
    first,
    last,
    middleOf: (index) => middleOf(layout, index),
    x: (index) => Math.floor(middleOf(layout, index)),
    indexAt: (pixel) => indexAt(layout, pixel),
  };
}
