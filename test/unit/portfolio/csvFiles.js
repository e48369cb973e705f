import { sum } from 'd3-array';
import { randomUUID as newId } from 'node:crypto';

import { previewImport } from '../../../src/domain/csv/preview.js';
import { readFile } from '../../../src/domain/csv/readFile.js';
import { applyChange, EMPTY_LEDGER } from '../../../src/domain/ledger/changes.js';
import { isTrade } from '../../../src/domain/ledger/transaction.js';

export const read = (lines, answers) =>
  readFile([lines].flat().join('\n'), {
    nowMs: Date.parse('2026-01-01T00:00Z'),
    newId,
    ...answers,
  });

export const transactionsIn = (...file) => read(...file).rows.map(({ transaction }) => transaction);

export function inBrief(transaction) {
  const { type, date, sats, price, fee, currency, feeSats, label, half } = transaction;
  if (isTrade(transaction)) return `${date} ${type} ${sats} at ${price} ${currency} fee ${fee}`;
  const parts = [
    date,
    half ?? type,
    label,
    sats,
    feeSats && `+ ${feeSats}`,
    price && `at ${price} ${currency}`,
  ];
  return parts.filter(Boolean).join(' ');
}

/** A file's rows in brief, then its count of skipped ones; or else what it asks. */
export function outcome(...file) {
  try {
    const { rows, skips } = read(...file);
    return [
      ...rows.map(({ transaction }) => inBrief(transaction)),
      sum(skips, ({ count }) => count),
    ];
  } catch (error) {
    if (!error.ask) throw error;
    return error.ask;
  }
}

export const preview = (lines, ledger = EMPTY_LEDGER, choices = {}) =>
  previewImport(read(lines, { places: ledger.places }), ledger, { newId, ...choices });

/** A ledger after each of the files is imported into it with nothing changed by hand. */
export const importInto = (ledger, ...files) =>
  files.reduce((soFar, lines) => applyChange(soFar, preview(lines, soFar).change).ledger, ledger);

export const ledgerWith = (...put) => applyChange(EMPTY_LEDGER, { put }).ledger;
