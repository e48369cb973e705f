import Papa from 'papaparse';

import { ImportProblem, problemAt } from './problems.js';

// A statement that fills 10 MB has some 100,000 lines.
const MAX_LINES = 200_000;
const MAX_LINE_LENGTH = 20_000;
const SEPARATORS = [',', ';', '\t', '|'];
const OPENING = { characters: 50_000, rows: 100 };
const LONGEST_FIGURE = 120;
const FREE_TEXT = ['note', 'summary', 'place', 'toPlace', 'label'];

/** East Asian keyboards type digits, letters and brackets in full-width forms. */
const narrow = (text) => text.replace(/[！-～￥]+/g, (wide) => wide.normalize('NFKC'));

/** A cell without what people and spreadsheets put around a value, as in `="0.01"` or `Bought.` */
export const tidy = (text) =>
  narrow(text.slice(0, LONGEST_FIGURE))
    .replace(/[\u200b-\u200f\u2060\ufeff]|^'|^="|"$/g, '')
    .replace(/([a-z])\.$|^(s?fr|kr)\./i, '$1$2')
    .trim();

const columnName = (cell) =>
  tidy(cell)
    .replace(/([a-z])([A-Z][a-z])/g, '$1 $2')
    .toLowerCase()
    .replace(/[\s_]+/g, ' ')
    .replace(/ ?[*:]$/, '')
    .trim();

/** A file's text with one kind of line ending. One that is too long is refused before it is read. */
export function tableText(fileText) {
  const text = fileText.trimEnd().replace(/\r\n?/g, '\n');
  const lines = text.split('\n', MAX_LINES + 1);
  const overlong = lines.findIndex((line) => line.length > MAX_LINE_LENGTH);
  if (overlong >= 0) throw problemAt(overlong + 1, 'there is more text than a row of a table has');
  if (lines.length <= MAX_LINES) return text;
  throw new ImportProblem(
    'too many lines',
    'The file has more than the 200,000 lines that Satlight reads. Export a year at a time.',
  );
}

/**
 * Each opening row that could be the header, as each separator would split it, earliest and then
 * widest first. `samples` are the rows under it.
 */
export function headerCandidates(text) {
  const opening = text.slice(0, OPENING.characters);
  return SEPARATORS.flatMap((delimiter) => {
    const { data } = Papa.parse(opening, { delimiter, newline: '\n', preview: OPENING.rows });
    return data.map((titles, index) => ({
      separator: delimiter,
      index,
      titles,
      names: titles.map(columnName),
      samples: data.slice(index + 1),
    }));
  })
    .filter(({ names }) => names.filter(Boolean).length > 1)
    .sort((a, b) => a.index - b.index || b.names.length - a.names.length);
}

const squeezed = (name) => name.replace(/[\s()-]/g, '');

/**
 * A layout names a column by its name, or by a pattern whose first group is the unit. Each gives
 * the unit in the name, '' if there is none, or undefined for another column.
 */
function unitIn(name, matcher) {
  if (typeof matcher === 'string') return squeezed(name) === squeezed(matcher) ? '' : undefined;
  const match = matcher.exec(name);
  return match ? (match[1] ?? '') : undefined;
}

/** The columns that a header has for each of a layout's fields. Earlier matchers are preferred. */
export function findColumns(layout, names) {
  const matching = (matcher) =>
    names
      .map((name, index) => ({ index, unit: unitIn(name, matcher) }))
      .filter(({ unit }) => unit !== undefined);
  const found = Object.entries(layout.columns).map(([field, matchers]) => [
    field,
    [matchers]
      .flat()
      .map(matching)
      .find((columns) => columns.length > 0),
  ]);
  return new Map(found.filter(([, columns]) => columns));
}

/**
 * A row by field. A field with no column is undefined; one with several takes the first that is
 * filled, but `fees` has them all. `units` holds the unit in each chosen column's name.
 */
function fieldsOf(cells, columns) {
  const row = { units: {} };
  for (const [field, candidates] of columns) {
    const { index, unit } = candidates.find((column) => cells[column.index]) ?? candidates[0];
    const text = cells[index] ?? '';
    row[field] = FREE_TEXT.includes(field) ? text : tidy(text);
    row.units[field] = unit;
  }
  row.fees = (columns.get('fee') ?? []).map(({ index, unit }) => ({
    amount: tidy(cells[index] ?? ''),
    asset: unit || row.feeAsset,
  }));
  return row;
}

const LARGE_FIGURES = ['amount', 'price', 'total', 'value'];

/** A spare separator at a row's end is harmless, unless an unquoted `60,000` pushed it there. */
function overflows(cells, { names, columns }) {
  if (cells.length <= names.length) return false;
  const isSplit = ({ index }) =>
    /^\D*\d{1,3},\d{3}(\.\d+)?$/.test(tidy(cells.slice(index, index + 2).join()));
  return (
    cells.slice(names.length).some(Boolean) ||
    LARGE_FIGURES.some((field) => columns.get(field)?.some(isSplit))
  );
}

const isHeading = (cells, { titles }) =>
  /^((grand |sub)?totals?|(gesamt|zwischen)?summe|gesamt|totaal|totale):?$/i.test(
    cells.find(Boolean),
  ) || titles.every((title, at) => title.trim() === (cells[at] ?? ''));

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
      visit(
        Object.assign(fieldsOf(cells, header.columns), {
          line,
          isHeading: isHeading(cells, header),
          overflows: overflows(cells, header),
          cell: (name) => cells[header.names.indexOf(columnName(name))],
        }),
      );
    }
    index += 1;
    line += content.split('\n').length;
  }
  Papa.parse(text, { delimiter: header.separator, newline: '\n', step });
}
