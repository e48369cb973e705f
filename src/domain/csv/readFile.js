import { utcDate } from '@satlight/core/time';
import { mode } from 'd3-array';

import { knownName, likelyKind, PLACE_KINDS, UNNAMED_WALLET } from '../ledger/places.js';
import {
  FIRST_DAY,
  flowOf,
  isSwap,
  MAX_NAME_LENGTH,
  transactionSchema,
  UNSAID,
} from '../ledger/transaction.js';
import {
  currencyInTitle,
  namedCurrency,
  quotesPrice,
  settleDecimalMark,
  settleUnit,
} from './conventions.js';
import { areSerials, FURTHEST_ZONE_MS, momentReader, settleDateOrder } from './dates.js';
import { addSkip, linesText, readDrafts } from './drafts.js';
import { refMaker } from './duplicates.js';
import { figuresOf } from './figures.js';
import { NAMED_LAYOUTS } from './layouts/index.js';
import { ghostfolioAsCsv } from './layouts/trackers.js';
import { mapSpreadsheet, renamedFeeColumn } from './mapping.js';
import { ImportProblem, problemAt, unreadableCell } from './problems.js';
import { findColumns, headerCandidates, tableText } from './table.js';

// What decoding as UTF-8 leaves of Windows-1252, UTF-16 or a workbook.
const BROKEN_TEXT = /[\ufffd\0]/;
const HOW_TO_SAVE =
  'Open the file in your spreadsheet program, choose Save As, pick “CSV UTF-8”, and import that copy.';

function namedHeader(candidates) {
  for (const header of candidates) {
    for (const layout of NAMED_LAYOUTS) {
      const columns = findColumns(layout, header.names);
      if (!layout.needs.split(' ').every((field) => columns.has(field))) continue;
      if (header.names.some((name) => layout.lacks?.test(name))) continue;
      const fee = columns.get('fee') ?? renamedFeeColumn(header.names);
      return { ...header, layout, columns: fee ? columns.set('fee', fee) : columns };
    }
  }
  return undefined;
}

/** The place for a file's rows: the user's choice, which may be none, or its service. */
function filePlace({ name, kind, place = name }, { place: chosen }) {
  if (chosen === undefined) return kind ? { name: place, kind } : null;
  return chosen?.kind === 'service' && kind === 'tradesOnly' ? { ...chosen, kind } : chosen;
}

/** Returns `placesOf(draft, figures)`, and gathers in `kinds` what each place that it gives is. */
function placeReader(usualPlace, knownPlaces) {
  const kinds = new Map();

  function register(text, stated) {
    const cut = text?.slice(0, MAX_NAME_LENGTH).trim();
    const name = knownName(cut || (usualPlace?.name ?? null), knownPlaces);
    if (name === null || kinds.has(name)) return name;
    const kind = cut
      ? (PLACE_KINDS.find((each) => each === stated) ?? likelyKind(name))
      : usualPlace.kind;
    const known = knownPlaces.find((place) => place.name === name)?.kind;
    kinds.set(name, known && known !== 'tradesOnly' ? known : kind);
    return name;
  }

  function placesOf({ place: from, placeKind, toPlace: to, toPlaceKind }, figures) {
    const place = register(
      flowOf(figures) > 0 ? to || from : from || (figures.type === 'transfer' ? '' : to),
      placeKind,
    );
    if (figures.type !== 'transfer') return { place };
    if (!figures.half) return { place, toPlace: register(to, toPlaceKind) };
    // What leaves a service goes to the user's wallet, and what leaves a wallet is spent.
    return kinds.get(place) === 'wallet'
      ? { place, type: 'spend' }
      : { place, toPlace: UNNAMED_WALLET };
  }
  return { kinds, placesOf };
}

function checkDay(date, draft, latestDay) {
  if (!date) throw unreadableCell(draft.line, 'date', draft.date);
  if (date < FIRST_DAY) throw problemAt(draft.line, `the date ${date} is before Bitcoin began`);
  if (date > latestDay) throw problemAt(draft.line, `the date ${date} is in the future`);
}

/** No price is known for a fee in a third asset, so the note keeps it for the user to value. */
const noteOf = (note, { feeLeftOut }) =>
  [note.trim(), feeLeftOut && `Fee not counted: ${feeLeftOut}`].filter(Boolean).join(' · ');

const momentOf = ({ transaction: { date, time } }) => `${date} ${time ?? ''}`;

/** Rows of one moment keep the file's order, turned round if the file runs newest first. */
function oldestFirst(found) {
  if (found.length > 1 && momentOf(found[0]) > momentOf(found.at(-1))) found.reverse();
  return found
    .map((each) => [momentOf(each), each])
    .sort(([a], [b]) => (a < b ? -1 : Number(a > b)))
    .map(([, each]) => each);
}

/**
 * Services differ in whether a withdrawal's amount has its fee in it, and change their minds. It has
 * if the account is overdrawn otherwise, and never with that reading.
 */
function settleWithdrawalFees(transactions) {
  const isOverdrawn = (feeShare) => {
    let held = 0;
    return transactions.some(
      (each) => (held += flowOf(each) > 0 ? each.sats : -each.sats - feeShare * each.feeSats) < 0,
    );
  };
  if (!isOverdrawn(1) || isOverdrawn(0)) return;
  for (const each of transactions)
    if (each.half && each.sats > each.feeSats) each.sats -= each.feeSats;
}

/** What the user should know about a file that was read. */
function noticesAbout(found, { layout, columns }, { serialDates, brokenText }) {
  const uncounted = found.filter(({ feeLeftOut }) => feeLeftOut).map(({ line }) => line);
  return [
    serialDates &&
      'The dates are a spreadsheet’s day numbers, such as 45356. Check that they read right.',
    layout.columns?.fee &&
      !columns.has('fee') &&
      'The file has no column of fees, so none are counted.',
    found.some(({ mayLackFee }) => mayLackFee) &&
      'Each total is read as having the fee in it, but it equals the price times the amount. If the fee came on top, choose Change columns and mark the total as “Value, before the fee”.',
    brokenText && `Some notes have characters that can’t be read. ${HOW_TO_SAVE}`,
    uncounted.length > 0 &&
      `${linesText(uncounted)}: a fee is left out, since it was paid in another asset, such as BNB, or in money on a move. The transaction’s note will name it.`,
  ].filter(Boolean);
}

function readRows(text, header, { nowMs, newId, places: knownPlaces = [], ...answers }) {
  const { layout } = header;
  const { drafts, skips, eitherWayDates } = readDrafts(text, header, {
    ...header.mapping?.words,
    ...answers.words,
  });
  const serialDates = areSerials(drafts.map(({ date }) => date));
  const readMoment = momentReader(
    serialDates
      ? 'serial'
      : (answers.dateOrder ?? settleDateOrder(eitherWayDates, layout.dateOrder)),
  );
  const decimalMark = settleDecimalMark(drafts, header, answers);
  const usualUnit = settleUnit(drafts, header, decimalMark.usual);
  const named = drafts.map((draft) => namedCurrency(draft, layout, answers));
  const usualCurrency = answers.currency ?? mode(named) ?? currencyInTitle(text, header) ?? 'USD';
  const latestDay = utcDate(nowMs + FURTHEST_ZONE_MS);
  const place = filePlace(layout, answers);
  const { kinds, placesOf } = placeReader(place, knownPlaces);
  const refsOf = refMaker(layout);
  const found = [];

  drafts.forEach((draft, index) => {
    const { line, rowCount, note = '', against } = draft;
    const moment = readMoment(draft.date, draft.time);
    checkDay(moment.date, draft, latestDay);
    const currency = named[index] ?? usualCurrency;
    draft.quotesPrice = quotesPrice(draft, currency);
    const figures = figuresOf(draft, { layout, decimalMark, usualUnit, currency });
    if (!figures) return addSkip(skips, 'dust', line, rowCount);

    const fields = Object.assign(
      { id: newId(), currency },
      UNSAID,
      {
        note: noteOf(note, figures),
        label: (isSwap(figures) && against?.slice(0, MAX_NAME_LENGTH)) || null,
      },
      moment,
      figures,
      placesOf(draft, figures),
    );
    fields.refs = refsOf(fields, draft.id);
    if (!fields.refs) return addSkip(skips, 'repeated', line, rowCount);
    const { data: transaction } = transactionSchema.safeParse(
      Object.assign(fields, draft.asStored),
    );
    if (!transaction) throw problemAt(line, 'a figure is too large to be real');
    return found.push({
      transaction,
      line,
      quotedPrice: figures.quotedPrice,
      feeLeftOut: figures.feeLeftOut,
      mayLackFee: figures.mayLackFee,
      namesNoCurrency: !named[index] && (figures.price > 0 || figures.fee > 0),
    });
  });

  const notices = noticesAbout(found, header, { serialDates, brokenText: BROKEN_TEXT.test(text) });
  // Our own export is in ledger order, which its times alone may not give.
  const rows = layout.own ? found : oldestFirst(found);
  if (layout.kind === 'service') settleWithdrawalFees(rows.map(({ transaction }) => transaction));
  return {
    layout,
    mapping: header.mapping,
    rows,
    skips,
    notices,
    place,
    namesPlaces: header.columns.has('place'),
    places: [...kinds].map(([name, kind]) => ({ name, kind })),
    currency: usualCurrency,
    namesNoCurrency: found.some(({ namesNoCurrency }) => namesNoCurrency),
  };
}

/**
 * Reads a file's `rows`, each a `transaction` with its `line`, or throws an `ImportProblem`. Beside
 * `nowMs`, `newId` and the ledger's `places`, the options are the user's answers so far: `dateOrder`,
 * `amountMark`, `currency`, `place`, `words`, and a spreadsheet's `roles` or those `remembered`.
 */
export function readFile(fileText, options) {
  const text = tableText(ghostfolioAsCsv(fileText) ?? fileText);
  const candidates = headerCandidates(text);
  const known = namedHeader(candidates);
  // Our own export may hold a note that was already broken when it was saved.
  if (BROKEN_TEXT.test(text) && !known?.layout.own) {
    throw new ImportProblem(
      'not UTF-8',
      `Some of the file’s characters can’t be read. ${HOW_TO_SAVE}`,
    );
  }

  const header = known ?? mapSpreadsheet(candidates, options);
  try {
    return readRows(text, header, options);
  } catch (error) {
    throw Object.assign(error, { mapping: header.mapping });
  }
}
