import { provenMark } from '@satlight/core/numbers';
import { HOUR_MS, utcDate } from '@satlight/core/time';

import { FIRST_DAY, MAX_NOTE_LENGTH, tradeSchema } from '../ledger/transaction.js';
import { isMoney } from './assets.js';
import { areSerials, readDay, readSeconds, settleDateOrder } from './dates.js';
import { readDrafts } from './drafts.js';
import { problemAt, unreadableCell } from './ImportProblem.js';
import { skip } from './skips.js';
import { numberCellsOf, tradeFigures } from './tradeFigures.js';

export const MAX_FILE_BYTES = 10_000_000;
export const FILE_TOO_LARGE = 'The file is over 10 MB, the most that Satlight reads.';

// A file's dates are in its own time zone, where it may already be tomorrow.
const FURTHEST_ZONE_MS = 14 * HOUR_MS;

/** Undefined for a file that shows both marks, as one saved again in another locale may. */
function settleDecimalMark(drafts, separator) {
  const [mark, rival] = new Set(drafts.flatMap(numberCellsOf).map(provenMark).filter(Boolean));
  if (rival) return undefined;
  return mark ?? (separator === ';' ? ',' : '.');
}

function dayOf({ date, line }, dateOrder, latestDay) {
  const day = readDay(date, dateOrder);
  if (!day) throw unreadableCell(line, 'date', date);
  if (day < FIRST_DAY) throw problemAt(line, `the date ${day} is before Bitcoin began`);
  if (day > latestDay) throw problemAt(line, `the date ${day} is in the future`);
  return day;
}

const datesOf = (rows) => rows.map(({ date }) => date);

const compareMoments = (a, b) => a.moment - b.moment;

function oldestFirst(found) {
  if (found.length > 1 && compareMoments(found[0], found.at(-1)) > 0) found.reverse();
  return found.sort(compareMoments);
}

/**
 * Reads the trades in a CSV file of any known layout, or throws an `ImportProblem`.
 * `dateOrder` is the user's answer for a file that does not show whether day or month is first.
 */
export function readTrades(text, { nowMs, dateOrder }) {
  const { layout, separator, drafts, skips } = readDrafts(text);
  const serialDates = areSerials(datesOf(drafts));
  const order = serialDates
    ? 'serial'
    : (layout.dateOrder ?? dateOrder ?? settleDateOrder(datesOf([...drafts, ...skips])));
  const decimalMark = settleDecimalMark(drafts, separator);
  const latestDay = utcDate(nowMs + FURTHEST_ZONE_MS);
  const found = [];
  for (const draft of drafts) {
    const date = dayOf(draft, order, latestDay);
    if (!isMoney(draft.currency)) throw unreadableCell(draft.line, 'currency', draft.currency);
    const figures = tradeFigures(draft, decimalMark);
    if (!figures) {
      skips.push({ ...draft, ...skip('dust') });
      continue;
    }
    const { currency, note, dcaPlanId = null } = draft;
    const trade = tradeSchema.safeParse({
      date,
      currency,
      dcaPlanId,
      note: note.slice(0, MAX_NOTE_LENGTH).trim(),
      ...figures,
    });
    if (!trade.success) throw problemAt(draft.line, 'a figure is too large to be a real trade');
    found.push({
      trade: trade.data,
      moment: Date.parse(date) + readSeconds(draft.time || draft.date) * 1000,
      feeLeftOut: figures.feeLeftOut,
      noteCut: note.length > MAX_NOTE_LENGTH,
    });
  }

  return {
    source: layout.name,
    trades: oldestFirst(found).map(({ trade }) => trade),
    skips,
    serialDates,
    feesLeftOut: found.filter(({ feeLeftOut }) => feeLeftOut).length,
    notesCut: found.filter(({ noteCut }) => noteCut).length,
  };
}
