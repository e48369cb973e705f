import { DAY_MS, shiftDate, utcDate } from '@satlight/core/time';
import { add } from 'date-fns/add';
import { lightFormat } from 'date-fns/lightFormat';

import { namedIn, stemsOf } from '../words.js';

const YEAR = /(?<![$€£¥₹\d.,/-])\b20(?:09|[1-4]\d)\b(?![.,/-]\d)/g;
const NAMED_SPAN =
  /\b(?:this|past|last|on the|for the|over the) (week|month|quarter|year|decade)\b/;
const SPAN_YEARS = { week: 1 / 52, month: 1 / 12, quarter: 1 / 4, year: 1, decade: 10 };
const MONTH = String.raw`\b(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)(?:uary|ruary|ch|il|e|y|ust|t|tember|ober|ember)?\b`;
/** Chrono also reads "now", "at 10" and "sat", and is slow, so it gets only what surrounds these. */
const DATE_WORDS = new RegExp(
  String.raw`${MONTH}|\b(?:ago|yesterday|last [a-z]+day)\b|\b\d{1,4}[/.-]\d{1,2}[/.-]\d{2}`,
  'g',
);
const STEP = /\b(day|week|month|year)s? (before|earlier|prior|after|later)\b/;
const TWO_ENDS = /\b(sold|sell|between|until)\b/;
const NEARBY = 24;

const oneDay = (date) => ({ from: date, to: date });
const wholeYear = (year) => ({ from: `${year}-01-01`, to: `${year}-12-31` });

async function calendarDates({ text }, { today, locale }) {
  const places = [...text.matchAll(DATE_WORDS)].map(({ index }) => index);
  if (places.length === 0) return [];
  const offset = text.lastIndexOf(' ', places[0] - NEARBY) + 1;
  // Chrono takes "going for 5 years ago" as a time to come, "2017 be worth" as a Buddhist year, and
  // "$100 a month from 31 January" as a day in February.
  const excerpt = text
    .slice(offset, places[0] + 3 * NEARBY)
    .replace(/\b(for|in|be|bc|from)\b/g, (word) => '*'.repeat(word.length));
  const chrono = await import('chrono-node/en');
  // Noon in the server's own zone, so that chrono's "yesterday" is the same on any machine.
  const results = (locale.endsWith('US') ? chrono.casual : chrono.GB).parse(
    excerpt,
    new Date(`${today}T12:00`),
  );

  return results
    .filter((result) => result.text.search(DATE_WORDS) >= 0)
    .flatMap((result) =>
      [result.start, result.end].filter(Boolean).map((found) => {
        const [year, month, day] = ['year', 'month', 'day'].map((part) => found.get(part));
        const isAhead =
          !found.isCertain('year') && Date.UTC(year, month - 1, day) > Date.parse(today);
        const dateOf = (...monthAndDay) =>
          utcDate(Math.max(0, Date.UTC(year - Number(isAhead), ...monthAndDay) || 0));
        const period =
          found.isCertain('day') || found.isCertain('weekday') || result.text.endsWith('ago')
            ? oneDay(dateOf(month - 1, day))
            : { from: dateOf(month - 1, 1), to: dateOf(month, 0) };
        return {
          ...period,
          start: offset + result.index,
          end: offset + result.index + result.text.length,
        };
      }),
    );
}

const overlaps = (one, other) => one.start < other.end && other.start < one.end;

function years({ text, amounts }) {
  return [...text.matchAll(YEAR)].slice(0, 4).flatMap(({ 0: year, index: start }) => {
    const place = { start, end: start + year.length };
    const before = text.slice(Math.max(0, start - NEARBY), start);
    const hasUnit = amounts.some((amount) => amount.unit && overlaps(amount, place));
    if (hasUnit && !/\b(in|since|of) $/.test(before)) return [];
    const edge = before.match(/\b(start|beginning|end) of $/)?.[1];
    const whole = wholeYear(year);
    return { ...(edge ? oneDay(edge === 'end' ? whole.to : whole.from) : whole), ...place };
  });
}

/** A time that runs up to today, or last year. */
function span({ text, amounts }, today, latest) {
  const year = Number(today.slice(0, 4));
  if (/\b(ytd|year to date|this year|(start|beginning) of the year)\b/.test(text))
    return { from: `${year}-01-01`, to: latest };
  if (/(?<!the |time )\blast year\b/.test(text)) return wholeYear(year - 1);
  const length =
    SPAN_YEARS[text.match(NAMED_SPAN)?.[1]] ??
    Math.max(...amounts.map(({ unit, value }) => (unit === 'years' ? value : 0)), 0);
  const days = Math.floor(length * 365.25);
  return days > 1
    ? { from: utcDate(Math.max(0, Date.parse(latest) - (days - 1) * DAY_MS)), to: latest }
    : undefined;
}

/** "A year before that" moves the period that was last asked about. */
function stepped({ text, amounts }, { from, to = from }) {
  const [, unit, way] = text.match(STEP) ?? [];
  if (!from || !unit) return undefined;
  const count = (amounts[0]?.count ?? 1) * (['after', 'later'].includes(way) ? 1 : -1);
  const move = (date) => lightFormat(add(`${date}T12:00`, { [`${unit}s`]: count }), 'yyyy-MM-dd');
  return Math.abs(count) < 1000 && { from: move(from), to: move(to), amounts: [] };
}

/** A crash's low, or a rally's high, comes some time after the event that it is named for. */
const aftermathDays = (text) => (/\b(after|following)\b/.test(text) ? 600 : 60);

/** "The 2024 one", "the halving of 2016" and "the 2016 and 2020 halvings" each name a halving. */
const withHalvingsNamed = (text) =>
  text
    .replace(/\bhalving (?:in|of) (20\d\d)\b/g, '$1 halving')
    .replace(/\b(20\d\d)(?= (?:and|to) (?:the )?20\d\d halving)/g, '$1 halving')
    .replace(/(?<=halving.*\bthe )(20\d\d|last|latest|second|third|fourth) one\b/g, '$1 halving');

/**
 * A landmark stands for the written date that holds it. Any other counts only where no date is
 * written, or where one is and the message needs a second.
 */
function withLandmarks(written, text, extreme) {
  const landmarks = namedIn('landmarks', stemsOf(withHalvingsNamed(text))).map((day) => ({
    from: day,
    to: shiftDate(day, extreme ? aftermathDays(text) : 0),
  }));
  const heldBy = ({ from, to }) => landmarks.filter((day) => from <= day.from && day.from <= to);
  const plain = written.filter((period) => heldBy(period).length === 0);
  const lacksAnEnd = written.length === 1 && TWO_ENDS.test(text);
  return [...plain, ...(plain.length === 0 || lacksAnEnd ? landmarks : written.flatMap(heldBy))];
}

async function namedPeriod(message, setting, { extreme, canSell, ...earlier }) {
  const { text } = message;
  const dates = await calendarDates(message, setting);
  const written = [
    ...dates,
    ...years(message).filter((year) => !dates.some((date) => overlaps(year, date))),
  ];
  const amounts = message.amounts.filter(
    (amount) => !amount.isRecord && !written.some((date) => overlaps(amount, date)),
  );

  const periods = withLandmarks(written, text, extreme).sort((a, b) =>
    a.from.localeCompare(b.from),
  );
  if (periods.length === 0)
    return (
      stepped(message, earlier) || { ...span(message, setting.today, setting.latest), amounts }
    );

  const [first, last] = [periods[0], periods.at(-1)];
  if (canSell && first.to < last.from)
    return { from: first.from, to: first.to, soldOn: last.to, amounts };
  if (canSell && earlier.from < first.from && /\b(sold|sell)\b/.test(text))
    return { soldOn: last.to, amounts };
  const isOpen =
    first === last && /\b(since|from|start(ed|ing)|began|until now|to (now|today))\b/.test(text);
  return {
    from: first.from,
    to: isOpen || last.to > setting.today ? setting.latest : last.to,
    amounts,
  };
}

/**
 * The days that a message names as `{ from, to }`, and its `amounts` without those that are dates.
 * With `canSell`, a second date is `soldOn`. Days count from the user's `today`, but candles are
 * UTC: the `latest` ends a period that runs up to now, and stands in for a today that has none yet.
 */
export async function periodIn(message, setting, earlier) {
  const latest = utcDate(setting.nowMs);
  const period = await namedPeriod(message, { ...setting, latest }, earlier);
  return period.from > latest && period.from <= setting.today
    ? { ...period, from: latest, to: latest }
    : period;
}
