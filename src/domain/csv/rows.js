import Papa from 'papaparse';

import { columnName, fieldsOf } from './columns.js';
import { problemAt } from './ImportProblem.js';

const LARGE_FIGURES = ['btc', 'price', 'total', 'value'];

/** A spare separator at a row's end is harmless, unless an unquoted `60,000` pushed it there. */
function overflows(cells, { names, columns }) {
  if (cells.length <= names.length) return false;
  const isSplit = ({ index }) =>
    /^\D*\d{1,3},\d{3}(\.\d+)?$/.test(cells.slice(index, index + 2).join());
  return (
    cells.slice(names.length).some(Boolean) ||
    LARGE_FIGURES.some((field) => columns.get(field)?.some(isSplit))
  );
}

const isHeading = (cells, names) =>
  /^(grand |sub)?totals?:?$/i.test(cells[0]) ||
  names.every((name, at) => name === columnName(cells[at] ?? ''));

const rowOf = (cells, line, { names, columns }) =>
  Object.assign(fieldsOf(cells, columns), {
    line,
    isHeading: isHeading(cells, names),
    overflows: overflows(cells, { names, columns }),
    cell: (name) => cells[names.indexOf(columnName(name))],
  });

/** Visits the filled rows under a header one by one, so that a long file is never held as rows. */
export function forEachRow(text, header, visit) {
  let index = 0;
  let line = 1;

  function step({ data, errors }) {
    const content = data.join('');
    if (index > header.index && content.trim()) {
      // An unpaired quotation mark swallows the rows after it.
      if (errors.length > 0) throw problemAt(line, 'a quotation mark has no partner');
      const cells = data.map((cell) => cell.trim());
      visit(rowOf(cells, line, header));
    }
    index += 1;
    line += content.split('\n').length;
  }
  Papa.parse(text, { delimiter: header.separator, newline: '\n', step });
}
