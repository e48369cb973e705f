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

/** Where there is room it is an odd number of pixels, so that the wick stands in the middle. */
export function barWidth(pitch) {
  if (pitch < 4) return pitch < 2.5 ? 1 : 2;
  const widest = Math.min(pitch - 1, pitch * 0.85, WIDEST_BAR);
  return 2 * Math.floor((widest - 1) / 2) + 1;
}

/** One path with an upright stroke for each column, between two heights and never invisible. */
export function barsPath(columns, fromOf, toOf) {
  let path = '';
  for (const column of columns) {
    const from = Math.round(fromOf(column));
    const to = Math.round(toOf(column));
    path += `M${column.x + 0.5} ${from}v${to - from || -1}`;
  }
  return path;
}
