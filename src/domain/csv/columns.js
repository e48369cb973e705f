const FULL_STOP = /([a-z])\.$/i;

/** East Asian keyboards type digits, letters and brackets in full-width forms. */
const narrow = (text) => text.replace(/[！-～]+/g, (wide) => wide.normalize('NFKC'));

export const columnName = (cell) =>
  narrow(cell)
    .toLowerCase()
    .replace(/[\s_]+/g, ' ')
    .trim();

/**
 * A layout names a column by its exact name, by a pattern whose first group is the unit, or by a
 * function. Each gives the unit in the name, '' if there is none, or undefined for another column.
 */
function unitIn(name, matcher) {
  if (typeof matcher === 'function') return matcher(name);
  if (typeof matcher === 'string') return name === matcher ? '' : undefined;
  const match = matcher.exec(name);
  return match ? (match[1] ?? '') : undefined;
}

const columnsMatching = (names, matcher) =>
  names
    .map((name, index) => ({ index, unit: unitIn(name, matcher) }))
    .filter(({ unit }) => unit !== undefined);

/** The columns that a header has for each of a layout's fields. Earlier matchers are preferred. */
export function findColumns(layout, names) {
  const found = Object.entries(layout.columns).map(([field, matchers]) => [
    field,
    [matchers]
      .flat()
      .map((matcher) => columnsMatching(names, matcher))
      .find((columns) => columns.length > 0),
  ]);
  return new Map(found.filter(([, columns]) => columns));
}

/**
 * A row by field. A field with no column is undefined; one with several takes the first that is
 * filled. `units` holds the unit in each chosen column's name.
 */
export function fieldsOf(cells, columns) {
  const row = { units: {} };
  for (const [field, candidates] of columns) {
    const { index, unit } = candidates.find((column) => cells[column.index]) ?? candidates[0];
    const text = cells[index] ?? '';
    row[field] = field === 'note' ? text : narrow(text).replace(FULL_STOP, '$1');
    row.units[field] = unit;
  }
  return row;
}
