import { sum } from 'd3-array';

// The grid has one pair of columns for each phone's worth of width.
const PAIR_WIDTH = 340;
const MOST_PAIRS = 3;
// Large text makes a row act narrower. Below this, half of it holds only a word a line.
const NARROWEST_PAIR = 220;

const columnsIn = (width) => 2 * Math.min(MOST_PAIRS, Math.max(1, Math.floor(width / PAIR_WIDTH)));

function rowsOf(spans, columns) {
  const rows = [];
  for (const span of spans) {
    if (rows.length > 0 && sum(rows.at(-1)) + span <= columns) rows.at(-1).push(span);
    else rows.push([span]);
  }
  return rows;
}

/** An M widget takes up to two of its row's spare columns. */
function filled(row, columns) {
  const medium = row.indexOf(2);
  const spare = Math.min(2, columns - sum(row));
  return row.map((span, place) => (place === medium ? span + spare : span));
}

/** How wide each widget is, for `sizes` that wrap in order into rows of `width`. */
export function widgetWidths(sizes, { width, gap, fontScale }) {
  if (width / fontScale < NARROWEST_PAIR) return sizes.map(() => Math.floor(width));

  const columns = columnsIn(width);
  const spans = sizes.map((size) => ({ S: 1, M: 2, Full: columns })[size]);
  return rowsOf(spans, columns)
    .flatMap((row) => filled(row, columns))
    .map((span) => Math.floor((span * (width + gap)) / columns - gap));
}
