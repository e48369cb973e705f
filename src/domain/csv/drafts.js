import { MAX_TRANSACTIONS } from '../ledger/transaction.js';
import { assetCode } from './assets.js';
import { findHeader } from './header.js';
import { ImportProblem, problemAt } from './ImportProblem.js';
import { forEachRow } from './rows.js';
import { skip } from './skips.js';

/** Sorts a file's rows into `skips` and the `drafts` of trades, whose figures are still text. */
export function readDrafts(fileText) {
  const text = fileText.trimEnd().replace(/\r\n?/g, '\n');
  const header = findHeader(text);
  const { layout, separator } = header;
  const [drafts, skips] = [[], []];

  function sort(rows) {
    const [{ line, date, time, note = '', isHeading, overflows }] = rows;
    const outcome = isHeading ? skip('heading') : layout.read(rows[0], rows);
    if (outcome.reason) {
      skips.push({ line, date, rowCount: rows.length, ...outcome });
      return;
    }
    if (overflows)
      throw problemAt(line, 'there are more cells than columns, as when a comma is not in quotes');
    if (drafts.length === MAX_TRANSACTIONS) {
      throw new ImportProblem(
        'too many trades',
        'The file has more than the 15,000 trades that Satlight can keep.',
      );
    }
    drafts.push({
      line,
      date,
      time,
      note,
      rowCount: rows.length,
      ...outcome,
      currency: assetCode(outcome.currency),
    });
  }

  const scattered = new Map();
  forEachRow(text, header, (row) => {
    const key = layout.tradeKey?.(row);
    if (!key) sort([row]);
    else if (scattered.has(key)) scattered.get(key).push(row);
    else scattered.set(key, [row]);
  });
  for (const rows of scattered.values()) sort(rows);

  return { layout, separator, drafts, skips };
}
