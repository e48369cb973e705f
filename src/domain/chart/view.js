import { clamp } from '../clamp.js';

// A view is the part of a chart's range that is on screen: `start` and `end` run from 0 to 1.

export const WHOLE_VIEW = { start: 0, end: 1 };

const FEWEST_CANDLES = 10;

function viewAt(start, span) {
  if (span > 0.9999) return WHOLE_VIEW;
  if (start + span >= 1) return { start: 1 - span, end: 1 };
  return start <= 0 ? { start: 0, end: span } : { start, end: start + span };
}

/** Moves a view later by a share of its own width. */
export const panned = ({ start, end }, share) => viewAt(start + share * (end - start), end - start);

/** Magnifies a view of `count` candles. What lies at `anchor`, a share of its width, stays put. */
export function zoomed({ start, end }, factor, anchor, count) {
  const span = Math.max((end - start) / factor, FEWEST_CANDLES / count);
  return viewAt(start + clamp(anchor, 0, 1) * (end - start - span), span);
}

/**
 * Lays a view over `width` pixels. `pitch` is the room for one candle, `x` gives the pixel column
 * of a candle, and `first` and `last` are the outermost candles whose middles are on screen.
 */
export function timeScale({ start, end }, count, width) {
  // With whole pixels, a pan keeps the same candles together in each column and does not shimmer.
  const fullWidth = Math.round(width / (end - start));
  const shift = end === 1 ? fullWidth - width : Math.round(start * fullWidth);
  const middleOf = (index) => ((index + 0.5) * fullWidth) / count - shift;
  const placeAt = (pixel) => ((pixel + shift) * count) / fullWidth;
  const first = Math.max(0, Math.ceil(placeAt(0) - 0.5));
  const last = Math.min(count, Math.ceil(placeAt(width) - 0.5)) - 1;

  return {
    pitch: fullWidth / count,
    first,
    last,
    middleOf,
    x: (index) => Math.floor(middleOf(index)),
    indexAt: (pixel) => clamp(Math.floor(placeAt(pixel)), first, last),
  };
}
