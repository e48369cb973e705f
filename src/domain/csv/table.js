import Papa from 'papaparse';

import { columnName, fieldsOf, findColumns } from './columns.js';
import { ImportProblem, problemAt } from './ImportProblem.js';
import { NAMED_LAYOUTS } from './layouts/index.js';
import { missingFrom, spreadsheet } from './layouts/spreadsheet.js';

const SEPARATORS = [',', ';', '\t'];
const HEADER_WITHIN = { characters: 50_000, rows: 100 };

const parse = (text, delimiter, preview) => Papa.parse(text, { delimiter, newline: '\n', preview });

/** The file's opening rows as each separator would split them, earliest and then widest first. */
function headerCandidates(text) {
  const opening = text.slice(0, HEADER_WITHIN.characters);
  return SEPARATORS.flatMap((separator) =>
    parse(opening, separator, HEADER_WITHIN.rows).data.map((cells, index) => ({
      separator,
      index,
      names: cells.map(columnName),
    })),
  )
    .filter(({ names }) => names.length > 1)
    .sort((a, b) => a.index - b.index || b.names.length - a.names.length);
}

function findHeader(text) {
  const candidates = headerCandidates(text);
  for (const header of candidates) {
    for (const layout of NAMED_LAYOUTS) {
      const columns = findColumns(layout, header.names);
      const fits =
        layout.needs.every((field) => columns.has(field)) && (layout.fits?.(header.names) ?? true);
      if (fits) return { ...header, layout, columns };
    }
  }

  const header = candidates.find(({ names }) => findColumns(spreadsheet, names).size >= 2);
  const columns = findColumns(spreadsheet, header?.names ?? []);
  const missing = missingFrom(columns)
    .map((field) => `missing ${field}`)
    .join(', ');
  if (!missing) return { ...header, layout: spreadsheet, columns };
  throw new ImportProblem(
    missing,
    `Check the file’s columns: ${missing}. It needs Date, BTC, and Price or Total, saved as CSV (UTF-8).`,
  );
}

/** The line on which each row starts. A quoted cell may run over several. */
function startingLines(data) {
  let next = 1;
  return data.map((cells) => {
    const line = next;
    next += cells.join('').split('\n').length;
    return line;
  });
}

/** A spare separator at a row's end is harmless, unless an unquoted `60,000` pushed it there. */
function overflows(cells, width) {
  if (cells.length <= width) return false;
  const splitNumber = cells.some(
    (cell, at) => /^\D?\d{1,3}$/.test(cell) && /^\d{3}(\.\d+)?$/.test(cells[at + 1]),
  );
  return splitNumber || cells.slice(width).some(Boolean);
}

/** Finds a file's layout, and gives the rows under its header by that layout's fields. */
export function readTable(fileText) {
  const text = fileText.replace(/\r\n?/g, '\n');
  const { layout, separator, index, names, columns } = findHeader(text);
  const { data, errors } = parse(text, separator);
  const lines = startingLines(data);

  // An unpaired quotation mark swallows the rows after it.
  const badQuote = errors.find((error) => error.row > index);
  if (badQuote) throw problemAt(lines[badQuote.row], 'a quotation mark has no partner');

  const rows = data.flatMap((rawCells, rowIndex) => {
    const cells = rawCells.map((cell) => cell.trim());
    const first = cells.find(Boolean);
    if (rowIndex <= index || !first) return [];
    return Object.assign(fieldsOf(cells, columns), {
      line: lines[rowIndex],
      isHeading:
        /^(grand |sub)?totals?:?$/i.test(cells[0]) ||
        names.every((name, at) => name === columnName(cells[at] ?? '')),
      overflows: overflows(cells, names.length),
      cell: (name) => cells[names.indexOf(columnName(name))],
    });
  });
  return { layout, separator, rows };
}
