import { sum } from 'd3-array';
import { randomUUID } from 'node:crypto';
import { existsSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { doubtsAbout, previewImport } from '../../src/domain/csv/preview.js';
import {
  FILE_TOO_LARGE,
  ImportProblem,
  MAX_FILE_BYTES,
  problemAt,
} from '../../src/domain/csv/problems.js';
import { readFile } from '../../src/domain/csv/readFile.js';
import { matchGains, METHODS, reportFor } from '../../src/domain/gains/report.js';
import { EMPTY_LEDGER } from '../../src/domain/ledger/changes.js';
import { inLedgerOrder } from '../../src/domain/ledger/order.js';
import { FIRST_DAY, hasPrice, isTrade, satsChange } from '../../src/domain/ledger/transaction.js';
import { SetupError } from '../setup/setupError.js';

const USAGE = `Usage: npm run -s import:check -- [--day-first | --month-first] [--currency CODE] [--gains ${METHODS.join('|')}] FILE...`;
const ALL_TIME = { from: FIRST_DAY, to: '9999-01-01' };

function textOf(name) {
  // npm runs scripts in the project's folder, wherever they were typed.
  const file = path.resolve(process.env.INIT_CWD ?? '', name);
  if (!existsSync(file) || statSync(file).isDirectory())
    throw new SetupError(`There is no file at ${file}.`);
  if (statSync(file).size > MAX_FILE_BYTES)
    throw new ImportProblem('file too large', FILE_TOO_LARGE);
  return readFileSync(file, 'utf8');
}

/**
 * The gain over all years, or null for a file in several currencies. With no market data, a row
 * with no price takes the file's last price before it, and `unpriced` counts those.
 */
function totalGain(transactions, method, currency) {
  const ordered = inLedgerOrder(transactions);
  let lastPriced = ordered.find(({ price }) => price > 0);
  const valued = ordered.map((each) => {
    if (each.price > 0) lastPriced = each;
    if (each.price !== null || !lastPriced) return each;
    return { ...each, price: lastPriced.price, currency: lastPriced.currency };
  });
  const matched = matchGains(valued, { method, currency, rateOf: () => null });
  const gain = matched.waiting ? null : reportFor(matched, ALL_TIME, ALL_TIME.to).totals.gain;
  const unpriced = ordered.filter((each) => each.price === null && satsChange(each) !== 0).length;
  return { gain: gain && Number(gain.toFixed(2)), unpriced: unpriced || undefined };
}

function describe(reading, method) {
  const [doubt] = doubtsAbout(reading, {});
  if (doubt) throw problemAt(doubt.line, 'the price times the amount is not the total');

  const { after, refusal } = previewImport(reading, EMPTY_LEDGER, { newId: randomUUID });
  const { transactions } = after;
  const figures = ({ type, date, sats, price, fee, currency }) =>
    hasPrice({ type }) ? { type, date, sats, price, fee, currency } : { type, date, sats };
  for (const notice of reading.notices) console.error(notice);
  if (reading.namesNoCurrency)
    console.error(
      `The file names no currency, so it is read in ${reading.currency}. --currency changes that.`,
    );
  return {
    transactions: transactions.filter(isTrade).map(figures),
    movements: transactions
      .filter((each) => !isTrade(each))
      .map((each) => ({ ...figures(each), feeSats: each.feeSats, label: each.label })),
    skipped: sum(reading.skips, ({ count }) => count),
    missingSats: refusal?.missing,
    heldSats: sum(transactions, satsChange) + (refusal?.missing ?? 0),
    ...(method && (refusal ? { gain: null } : totalGain(transactions, method, reading.currency))),
  };
}

function check(name, { gains, ...answers }) {
  try {
    const reading = readFile(textOf(name), { nowMs: Date.now(), newId: randomUUID, ...answers });
    return describe(reading, gains);
  } catch (error) {
    if (!(error instanceof ImportProblem)) throw error;
    console.error(error.message);
    return { ask: error.ask };
  }
}

/** Prints what the app's importer makes of a file. Several files are listed by name. */
export function run(args) {
  const { values, positionals: files } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      'day-first': { type: 'boolean' },
      'month-first': { type: 'boolean' },
      currency: { type: 'string' },
      gains: { type: 'string' },
    },
  });
  const { gains } = values;
  const currency = values.currency?.toUpperCase();
  if (
    files.length === 0 ||
    (gains && !METHODS.includes(gains)) ||
    (currency && !/^[A-Z]{3}$/.test(currency))
  )
    throw new SetupError(USAGE);

  const dateOrder = (values['day-first'] && 'dayFirst') ?? (values['month-first'] && 'monthFirst');
  const results = files.map((file) => [
    path.basename(file),
    check(file, { dateOrder, currency, gains }),
  ]);
  console.log(
    JSON.stringify(files.length > 1 ? Object.fromEntries(results) : results[0][1], null, 2),
  );
}
