import { SATS_PER_BTC } from '@satlight/core/money';
import Big from 'big.js';
import { range } from 'd3-array';
import Papa from 'papaparse';

export const TYPE_TITLES = {
  buy: 'Buy',
  sell: 'Sell',
  receive: 'Received',
  spend: 'Spent',
  swapIn: 'Swap in',
  swapOut: 'Swap out',
  give: 'Given',
  lose: 'Lost',
  transfer: 'Transfer',
  fee: 'Network fee',
};

// A spreadsheet would run these as formulas, so they get a leading apostrophe. A note's own
// apostrophe gets one too, which lets the reader take exactly one off.
const NEEDS_APOSTROPHE = /^[=+\-@\t\r']/;

// Without it, Excel reads UTF-8 notes in the computer's old code page.
const BYTE_ORDER_MARK = '\uFEFF';

const LINE_END = '\r\n';
const ROWS_AT_ONCE = 200;

// Papa adds to its text cell by cell, and each piece stays in memory until the text is joined.
const linesOf = (rows) =>
  [Papa.unparse(rows, { escapeFormulae: NEEDS_APOSTROPHE }), ''].join(LINE_END);

/** `columns` gives, under each title, the function that makes that cell of an item. */
function csvOf(items, columns) {
  const cells = Object.values(columns);
  const rowOf = (item) => cells.map((cell) => cell(item));
  const batches = range(0, items.length, ROWS_AT_ONCE).map((first) =>
    linesOf(items.slice(first, first + ROWS_AT_ONCE).map(rowOf)),
  );
  return [BYTE_ORDER_MARK, linesOf([Object.keys(columns)]), ...batches].join('');
}

const btc = (sats) => Big(sats).div(SATS_PER_BTC).toFixed(8);

/** The ledger as a CSV file that the importer reads back unchanged. */
export function ledgerCsv({ transactions, places }) {
  const kinds = new Map(places.map(({ name, kind }) => [name, kind]));
  return csvOf(transactions, {
    Date: ({ date }) => date,
    Type: ({ type }) => TYPE_TITLES[type],
    BTC: ({ sats }) => btc(sats),
    Price: ({ price }) => price,
    Fee: ({ fee }) => fee,
    Currency: ({ currency }) => currency,
    Note: ({ note }) => note,
    'Satlight plan': ({ dcaPlanId }) => dcaPlanId,
    Time: ({ time }) => time,
    Label: ({ label }) => label,
    'Network fee (BTC)': ({ feeSats }) => (feeSats > 0 ? btc(feeSats) : ''),
    Place: ({ place }) => place,
    'Place kind': ({ place }) => kinds.get(place),
    'To place': ({ toPlace }) => toPlace,
    'To place kind': ({ toPlace }) => kinds.get(toPlace),
    'Imported as': ({ half, pair }) => half ?? (pair && `pair ${pair.join(' ')}`.trim()),
    'Imported from': ({ refs }) => refs.map((ref) => `#${ref}`).join(' '),
  });
}

const cents = (amount) => (amount === undefined ? '' : Number(amount.toFixed(2)) + 0);

/** A year's report: a row for each lot of each disposal, then the income, the gifts and the lots held. */
export function gainsCsv({ disposals, income, gifts }, lots, { currency, method }) {
  const byLot = (section) => (item) => item.parts.map((part) => ({ section, ...item, ...part }));
  const items = [
    ...disposals.flatMap(byLot('Disposal')),
    ...income.map((item) => ({ section: 'Income', ...item })),
    ...gifts
      .flatMap(byLot('Given or lost'))
      .map(({ proceeds, gain, ...item }) => ({ ...item, value: proceeds })),
    ...lots.map((lot) => ({ section: 'Still held', ...lot })),
  ];
  const table = csvOf(items, {
    Section: ({ section }) => section,
    Date: ({ date }) => date,
    Type: ({ type }) => TYPE_TITLES[type],
    Label: ({ label }) => label,
    BTC: ({ sats }) => btc(sats),
    Acquired: ({ acquired }) => acquired,
    Proceeds: ({ proceeds }) => cents(proceeds),
    Cost: ({ cost }) => cents(cost),
    Gain: ({ gain }) => cents(gain),
    'Market value': ({ value }) => cents(value),
    Currency: () => currency,
    'Days held': ({ daysHeld }) => daysHeld,
    'Over a year': ({ overAYear }) => ({ true: 'Yes', false: 'No' })[overAYear],
    'Over a year from': ({ overAYearFrom }) => overAYearFrom,
    Place: ({ place }) => place,
    Method: ({ rules }) => [method, ...(rules ?? [])].join(', '),
  });
  return `${table}\r\nThis is a record of your own entries. It is not tax advice.\r\n`;
}
