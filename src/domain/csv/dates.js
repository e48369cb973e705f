import { DAY_MS, HOUR_MS, isoTime } from '@satlight/core/time';
import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { it } from 'date-fns/locale/it';
import { nl } from 'date-fns/locale/nl';
import { parse } from 'date-fns/parse';

import { ImportProblem } from './problems.js';

// A file's dates are in its own time zone, where it may already be tomorrow.
export const FURTHEST_ZONE_MS = 14 * HOUR_MS;

// For a date whose parts stand between single spaces. A year of two digits is near this one.
const MID_CENTURY = new Date(2050, 0, 1);
const withYears = (...starts) => starts.flatMap((start) => [`${start} yy`, `${start} yyyy`]);
const PATTERNS = {
  yearFirst: ['yyyy M d', 'yyyyMMdd', 'yyyy MMMM d'],
  dayFirst: withYears('d M'),
  monthFirst: withYears('M d'),
  named: withYears('MMMM do', 'do MMMM'),
};

const MONTH_LANGUAGES = [enUS, de, fr, es, it, nl];

const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*[.,\s]+/i;
const TIME = /(?:T|\bat )?(\d{1,2}):(\d{2})(?::(\d{2}))?(?:[.,]\d+)?\s*(?:([ap])\.?m\b)?/i;
const EITHER_WAY = /^(\d{1,2})[/-](\d{1,2})[/-](\d{4}|\d{2})(?![\d:])/;
const UNIX_TIME = /^(1\d{9})(?:\d{3}|\.\d+)?$/;

// A spreadsheet cell that has lost its date format shows the days since this one, and a fraction.
const SERIAL_DAY_ZERO = Date.parse('1899-12-30');
const SERIAL = /^\d{5}([.,]\d+)?$/;

/**
 * Only a file of nothing but serials is clear. One among written dates may be a price in the wrong
 * column, or a date whose day and month the spreadsheet swapped.
 */
export const areSerials = (texts) => texts.length > 0 && texts.every((text) => SERIAL.test(text));

/** The part of a cell such as `05/03/2024`, which does not say whether its day or month is first. */
export const eitherWayDate = (text = '') => EITHER_WAY.exec(text.replace(WEEKDAY, ''))?.[0];

/**
 * Whether all of a file's such dates are 'dayFirst' or 'monthFirst'. Never a guess. What the dates
 * prove wins over the service's `usual` order, since a spreadsheet may have saved them again.
 */
export function settleDateOrder(eitherWayDates, usual) {
  const dates = [...eitherWayDates].map((text) => text.split(/[/-]/));
  const dayFirst = dates.some(([first]) => Number(first) > 12);
  const monthFirst = dates.some(([, second]) => Number(second) > 12);
  if (dayFirst !== monthFirst) return dayFirst ? 'dayFirst' : 'monthFirst';

  const unclear = dates.find(([first, second]) => Number(first) !== Number(second));
  if (usual || !unclear) return usual ?? 'dayFirst';
  throw new ImportProblem(
    'day or month first',
    `Is the day or month first in dates such as ${unclear.join('/')}?`,
    {
      options: [
        { title: 'Day first', detail: '03/04 is 3 April', answer: { dateOrder: 'dayFirst' } },
        { title: 'Month first', detail: '03/04 is March 4', answer: { dateOrder: 'monthFirst' } },
      ],
    },
  );
}

function patternsFor(text, order) {
  if (/^\d{4}/.test(text)) return PATTERNS.yearFirst;
  if (/[a-z]/i.test(text)) return PATTERNS.named;
  return PATTERNS[EITHER_WAY.test(text) ? order : 'dayFirst'];
}

function readDay(text, order) {
  const spaced = text
    .replace(/[\s.,/年月日-]+/g, ' ')
    .replace(/\bsept\b/i, 'Sep')
    .replace(/\bmrt\b/i, 'Mar')
    .replace(/ de /gi, ' ')
    .trim();
  for (const locale of /[a-z]/i.test(text) ? MONTH_LANGUAGES : [enUS]) {
    for (const pattern of patternsFor(text, order)) {
      const date = parse(spaced, pattern, MID_CENTURY, { locale });
      if (isValid(date)) return lightFormat(date, 'yyyy-MM-dd');
    }
  }
  return undefined;
}

function readTime(text) {
  const [, hours, minutes, seconds = '00', half] = TIME.exec(text) ?? [];
  const hour = half ? (hours % 12) + (/p/i.test(half) ? 12 : 0) : Number(hours);
  const isReal = hour < 24 && minutes < 60 && seconds < 60;
  return isReal ? `${String(hour).padStart(2, '0')}:${minutes}:${seconds}` : null;
}

function momentAt(timeMs) {
  const iso = isoTime(Math.round(timeMs / 1000) * 1000);
  return { date: iso.slice(0, 10), time: iso.slice(11, 19) };
}

/**
 * Returns `read(dateText, timeText)`, which gives the `date` and `time` as written, in no other
 * zone. A day that cannot be read is undefined. `order` is the file's, or 'serial'.
 */
export function momentReader(order) {
  const days = new Map();
  return (dateText = '', timeText = '') => {
    const seconds = UNIX_TIME.exec(dateText)?.[1];
    if (seconds) return momentAt(seconds * 1000);
    if (order === 'serial') {
      const serial = Number(dateText.replace(',', '.'));
      const { date, time } = momentAt(SERIAL_DAY_ZERO + serial * DAY_MS);
      return { date, time: Number.isInteger(serial) ? readTime(timeText) : time };
    }
    const [day] = dateText.replace(WEEKDAY, '').split(TIME);
    if (!days.has(day)) days.set(day, readDay(day, order));
    return { date: days.get(day), time: readTime(timeText) ?? readTime(dateText) };
  };
}

export const looksLikeDate = (text = '') =>
  /\d\d/.test(text) && Boolean(eitherWayDate(text) ?? momentReader()(text).date);

export const looksLikeTime = (text) => TIME.exec(text)?.index === 0;

/** A transaction's moment as its file wrote it, in ms. NaN if it has no time. */
export const writtenMoment = ({ date, time }) => Date.parse(`${date}T${time}Z`);
