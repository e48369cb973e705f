import Papa from 'papaparse';

import { columnName, findColumns } from './columns.js';
import { ImportProblem } from './ImportProblem.js';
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

/** The first row that fits a layout: `{ layout, separator, index, names, columns }`. */
export function findHeader(text) {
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
