import { SATS_PER_BTC } from '@satlight/core/money';
import Big from 'big.js';
import Papa from 'papaparse';

import { inLedgerOrder } from '../../ledger/holdings.js';
import { spreadsheet } from './spreadsheet.js';

const HEADER = ['Date', 'Type', 'BTC', 'Price', 'Fee', 'Currency', 'Note', 'Satlight plan'];

// A spreadsheet would run these as formulas, so they get a leading apostrophe. A note's own
// apostrophe gets one too, which lets the reader take exactly one off.
const NEEDS_APOSTROPHE = /^[=+\-@\t\r']/;

// Without it, Excel reads UTF-8 notes in the computer's old code page.
const BYTE_ORDER_MARK = '\uFEFF';

/** The ledger as a CSV file that the layout below reads back unchanged. */
export function exportCsv(transactions) {
  const rows = inLedgerOrder(transactions).map(
    ({ date, type, sats, price, fee, currency, note, dcaPlanId }) => [
      date,
      type === 'buy' ? 'Buy' : 'Sell',
      Big(sats).div(SATS_PER_BTC).toFixed(8),
      price,
      fee,
      currency,
      note,
      dcaPlanId,
    ],
  );
  return `${BYTE_ORDER_MARK}${Papa.unparse([HEADER, ...rows], { escapeFormulae: NEEDS_APOSTROPHE })}\r\n`;
}

export const satlight = {
  name: 'Satlight',
  needs: ['date', 'btc', 'price', 'plan'],
  columns: { ...spreadsheet.columns, plan: 'satlight plan' },
  read: (row) => ({
    note: (row.note ?? '').replace(/^'/, ''),
    dcaPlanId: row.plan || null,
    ...spreadsheet.read(row),
  }),
};
