import { createFormat } from '@satlight/core/format';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@satlight/core/time';
import { isToday } from 'date-fns/isToday';
import { getLocales } from 'expo-localization';

const [{ languageTag: locale, decimalSeparator }] = getLocales();

export const DECIMAL_MARK = decimalSeparator === ',' ? ',' : '.';

const DAY = { day: 'numeric', month: 'short' };
const TIME = { hour: 'numeric', minute: '2-digit' };

const DATE_STYLES = {
  day: DAY,
  full: { ...DAY, year: 'numeric' },
  weekday: { weekday: 'long' },
  weekdayInitial: { weekday: 'narrow' },
  weekdayAndDay: { ...DAY, weekday: 'short' },
  month: { month: 'long', year: 'numeric' },
  monthName: { month: 'short' },
  shortMonth: { month: 'short', year: 'numeric' },
  year: { year: 'numeric' },
  time: TIME,
  dayAndTime: { ...DAY, ...TIME },
  fullAndTime: { ...DAY, year: 'numeric', ...TIME },
};

const CALENDAR_DAY = /^\d{4}-\d{2}-\d{2}$/;
const dateFormatters = new Map();

/** A moment, in local time unless `utc`; or a yyyy-MM-dd day, which is the same in every zone. */
function date(when, style = 'full', { utc = CALENDAR_DAY.test(when) } = {}) {
  // A formatter keeps the zone that it was made in, and phones travel.
  const key = `${style} ${utc || new Date().getTimezoneOffset()}`;
  if (!dateFormatters.has(key)) {
    dateFormatters.set(
      key,
      new Intl.DateTimeFormat(locale, { ...DATE_STYLES[style], ...(utc && { timeZone: 'UTC' }) }),
    );
  }
  return dateFormatters.get(key).format(new Date(when));
}

/** "14:32", with the day as well when it is not today. */
const moment = (when) => date(when, isToday(when) ? 'time' : 'dayAndTime');

function ago(when, nowMs) {
  const age = nowMs - new Date(when);
  if (age < MINUTE_MS) return 'just now';
  if (age < HOUR_MS) return `${Math.floor(age / MINUTE_MS)} min ago`;
  if (age < DAY_MS) return `${Math.floor(age / HOUR_MS)} h ago`;
  return age < 7 * DAY_MS ? `${Math.floor(age / DAY_MS)} d ago` : date(when);
}

/** Numbers, money and dates as the device's locale writes them. */
export const format = { ...createFormat(locale), date, moment, ago };

export const countOf = (count, one, many = `${one}s`) =>
  `${format.number(count)} ${count === 1 ? one : many}`;
