import { DAY_MS, shiftDate } from '@satlight/core/time';

import { ASK_DATE_ORDER, ImportProblem } from './ImportProblem.js';

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];

const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*[.,\s]+/i;
const YEAR = String.raw`(?<year>\d{4}|\d{2})(?![\d:])`;
const DAY = String.raw`(?<day>\d{1,2})(?:st|nd|rd|th)?`;
const MONTH_NAME = `(?<month>${MONTHS.join('|')})[a-z]*`;
const GAP = String.raw`[\s.,/-]+`;

const PLAIN_FORMS = [
  /^(?<year>\d{4})[/.-](?<month>\d{1,2})[/.-](?<day>\d{1,2})(?!\d)/,
  /^(?<year>20\d{2})(?<month>\d{2})(?<day>\d{2})(?!\d)/,
  new RegExp(String.raw`^(?<day>\d{1,2})\. ?(?<month>\d{1,2})\. ?${YEAR}`),
  new RegExp(`^${MONTH_NAME}${GAP}${DAY}${GAP}${YEAR}`, 'i'),
  new RegExp(`^${DAY}${GAP}${MONTH_NAME}${GAP}${YEAR}`, 'i'),
];
const OPEN_FORM = /^(\d{1,2})[/-](\d{1,2})[/-](\d{4}|\d{2})(?![\d:])/;
const TIME = /(\d{1,2}):(\d{2})(?::(\d{2}(?:\.\d+)?))?\s*([ap]\.?m)?/i;

// A spreadsheet cell that has lost its date format shows the days since this one, and a fraction.
const SERIAL_DAY_ZERO = '1899-12-30';
const SERIAL = /^(?<days>\d{5})(?:[.,](?<fraction>\d+))?$/;

/**
 * Only a file of nothing but serials is clear. One among written dates may be a price in the wrong
 * column, or a date whose day and month the spreadsheet swapped.
 */
export const areSerials = (texts) => texts.length > 0 && texts.every((text) => SERIAL.test(text));

const openParts = (text) => OPEN_FORM.exec(text.replace(WEEKDAY, ''))?.slice(1);

/** Whether a file's dates such as `05/03/2024` are 'dayFirst' or 'monthFirst'. Never a guess. */
export function settleDateOrder(texts) {
  const dates = texts.map(openParts).filter(Boolean);
  const dayFirst = dates.some(([first]) => Number(first) > 12);
  const monthFirst = dates.some(([, second]) => Number(second) > 12);
  if (dayFirst !== monthFirst) return dayFirst ? 'dayFirst' : 'monthFirst';

  const unclear = dates.find(([first, second]) => Number(first) !== Number(second));
  if (!unclear) return 'dayFirst';
  throw new ImportProblem(
    ASK_DATE_ORDER,
    `Is the day or month first in dates such as ${unclear.join('/')}?`,
  );
}

function dateParts(text, order) {
  const [first, second, year] = openParts(text) ?? [];
  if (year)
    return order === 'dayFirst'
      ? { year, month: second, day: first }
      : { year, month: first, day: second };

  const bare = text.replace(WEEKDAY, '');
  return PLAIN_FORMS.find((form) => form.test(bare))?.exec(bare).groups;
}

/**
 * The calendar day as written, in the form `2024-03-05`, or undefined if there is no such day.
 * `order` is the file's: 'dayFirst', 'monthFirst' or 'serial'.
 */
export function readDay(text, order) {
  if (order === 'serial') return shiftDate(SERIAL_DAY_ZERO, Number(SERIAL.exec(text).groups.days));
  const parts = dateParts(text, order);
  if (!parts) return undefined;
  const year = Number(parts.year.padStart(4, '20'));
  const month = MONTHS.indexOf(parts.month.toLowerCase()) + 1 || Number(parts.month);
  const date = new Date(Date.UTC(year, month - 1, Number(parts.day)));
  return date.getUTCMonth() === month - 1 ? date.toISOString().slice(0, 10) : undefined;
}

/** Seconds since midnight, used only to order one day's trades. */
export function readSeconds(text) {
  const fraction = SERIAL.exec(text)?.groups.fraction;
  if (fraction) return (Number(`0.${fraction}`) * DAY_MS) / 1000;

  const [, hours = 0, minutes = 0, seconds = 0, half] = TIME.exec(text) ?? [];
  const hour = half ? (Number(hours) % 12) + (/p/i.test(half) ? 12 : 0) : Number(hours);
  return hour * 3600 + Number(minutes) * 60 + Number(seconds);
}
