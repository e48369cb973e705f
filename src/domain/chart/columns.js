const WIDEST_BAR = 25;

/**
 * The candles of a time scale, at most one to a pixel. Those that share a pixel become one, with the true
 * high and low. `index` is the last candle in a column, whose close and indicators it shows.
 */
export function columnsOf(candles, { first, last, x: pixelOf }) {
  const columns = [];
  let column;
  for (let index = first; index <= last; index++) {
    const { o, h, l, c, v } = candles[index];
    const x = pixelOf(index);
    if (column?.x === x) {
      column.index = index;
      column.h = Math.max(column.h, h);
      column.l = Math.min(column.l, l);
      column.c = c;
      // Columns hold unequal numbers of candles, so sums would draw stripes that are not there.
      column.v = Math.max(column.v, v);
    } else {
      column = { x, index, o, h, l, c, v };
      columns.push(column);
    }
  }
  return columns;
}

/** The lowest and highest of some series at each column, in arrays that a worklet copies whole. */
export function envelopeOf(series) {
  const { length } = series[0];
  const lows = new Float64Array(length).fill(Infinity);
  const highs = new Float64Array(length).fill(-Infinity);
  for (const values of series) {
    for (let at = 0; at < length; at++) {
      if (values[at] < lows[at]) lows[at] = values[at];
      if (values[at] > highs[at]) highs[at] = values[at];
    }
  }
  return { lows, highs };
}

/** Where there is room it is an odd number of pixels, so that the wick stands in the middle. */
export function barWidth(pitch) {
  if (pitch < 4) return pitch < 2.5 ? 1 : 2;
  const widest = Math.min(pitch - 1, pitch * 0.85, WIDEST_BAR);
  return 2 * Math.floor((widest - 1) / 2) + 1;
}

/** One path with a bar for each column, between two heights and never invisible. */
export function barsPath(columns, fromOf, toOf, width) {
  const toLeft = Math.floor((width - 1) / 2);
  let path = '';
  for (const column of columns) {
    const from = Math.round(fromOf(column));
    const to = Math.round(toOf(column));
    path += `M${column.x - toLeft} ${from}h${width}v${to - from || -1}h-${width}`;
  }
  return path;
}

// A line may pass this many pixels from a point that it leaves out.
const STRAY = 0.2;

/** The furthest point to which a line can run straight from another, and pass all those between. */
function straightFrom(from, xs, ys) {
  let [least, most] = [-Infinity, Infinity];
  let next = from + 1;
  for (; next < xs.length; next++) {
    const run = xs[next] - xs[from];
    const slope = (ys[next] - ys[from]) / run;
    if (!(slope >= least && slope <= most)) break;
    least = Math.max(least, slope - STRAY / run);
    most = Math.min(most, slope + STRAY / run);
  }
  return next - 1;
}

/**
 * A path through the columns `xs` at the heights `ys`, with a gap at each NaN. It has as few corners
 * as will look the same, since they are most of what a stroke costs to paint.
 */
export function linePath(xs, ys) {
  let path = '';
  for (let at = 0; at < xs.length; at = Math.max(at + 1, straightFrom(at, xs, ys))) {
    if (!Number.isFinite(ys[at])) continue;
    const command = Number.isFinite(ys[at - 1]) ? 'L' : 'M';
    path += `${command}${xs[at] + 0.5} ${Math.round(ys[at] * 10) / 10}`;
  }
  return path;
}
