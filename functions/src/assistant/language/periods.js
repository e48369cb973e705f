import { tz } from '@date-fns/tz';
import { shiftDate, utcDate } from '@satlight/core/time';
import { casual } from 'chrono-node/en';
import { addYears } from 'date-fns/addYears';
import { sub } from 'date-fns/sub';

import { lineOf, phraseSet } from './cues.js';
import { opening, quantities } from './quantities.js';

const SPAN_UNITS = { d: 'days', w: 'weeks', m: 'months', y: 'years' };
const NAMED_SPANS = { quarter: { months: 3 }, decade: { years: 10 } };
const COUNTED_SPAN =
  /\b(\d{1,4}|(?<=(?:for|over|in|after) )(?:a|one)) (d|day|week|month|year)s?\b(?! ago)/;
const SINGLE_SPAN =
  /\b(?:this|past|last|on the|for the|over the) (week|month|quarter|year|decade)s?\b/;
const USUAL_AVERAGE = /^(20|21|50|100|200) (d|day|week)$/;
const THIS_YEAR = /\b(?:ytd|year to date|this years?|(?:start|beginning) of the year)\b/;
const LAST_YEAR = /(?<!the |time )\blast years?\b/;
const YEAR_EDGE = /\b(start|beginning|end) of $/;
const YEAR = /(?<![$€£¥₹] |[\d.])\b20(?:09|[1-4]\d)\b(?!\.)/g;

const wholeYear = (year) => ({ size: 'year', from: `${year}-01-01`, to: `${year}-12-31` });
export const oneDay = (date) => ({ size: 'day', from: date, to: date });

export function yearAfter({ size, from, to }) {
  const later = (date) => utcDate(addYears(Date.parse(date), 1, { in: tz('UTC') }).getTime());
  return { size, from: later(from), to: later(to) };
}

function trailing(count, unit, today) {
  const duration = NAMED_SPANS[unit] ?? { [SPAN_UNITS[unit[0]]]: count };
  const from = sub(Date.parse(today), duration, { in: tz('UTC') });
  return { size: 'span', from: utcDate(Math.max(0, from.getTime())), to: today };
}

/** Chrono also reads "now", "at 10" and "sat", which are not dates in a question about Bitcoin. */
function isDate({ text, start, index }, sentence) {
  if (/\b(ago|yesterday|last \w+day)\b/.test(text)) return !/hour|minute/.test(text);
  if (!/\b(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)|\b\d{1,4}[/-]\d{1,2}[/-]\d/.test(text))
    return false;
  const isIntroduced = /\b(in|since|last|during|of) $/.test(sentence.slice(0, index));
  return start.isCertain('day') || start.isCertain('year') || isIntroduced;
}

function calendarDates(text, today) {
  // Noon in the server's own zone, so that chrono's "yesterday" is the same on any machine.
  const results = casual.parse(text, new Date(`${today}T12:00`));
  return results
    .filter((result) => isDate(result, text))
    .flatMap((result) =>
      [result.start, result.end].filter(Boolean).map((found) => {
        const [year, month, day] = ['year', 'month', 'day'].map((part) => found.get(part));
        const isAhead = !found.isCertain('year') && utcDate(Date.UTC(year, month - 1, day)) > today;
        const dateOf = (...monthAndDay) =>
          utcDate(Date.UTC(year - Number(isAhead), ...monthAndDay));
        const period =
          found.isCertain('day') || result.text.endsWith('ago')
            ? oneDay(dateOf(month - 1, day))
            : { size: 'month', from: dateOf(month - 1, 1), to: dateOf(month, 0) };
        return { ...period, text: result.text };
      }),
    );
}

function years(text) {
  const { units, currencies } = quantities();
  return [...text.matchAll(YEAR)]
    .filter(({ index }) => {
      const after = lineOf(text.slice(index + 5).split(' '));
      const unit = opening(units, after) ?? opening(currencies, after);
      return !unit || /\b(in|since|of) $/.test(text.slice(0, index));
    })
    .map(({ 0: year, index }) => {
      const edge = text.slice(0, index).match(YEAR_EDGE)?.[1];
      const whole = wholeYear(year);
      return { ...(edge ? oneDay(edge === 'end' ? whole.to : whole.from) : whole), text: year };
    });
}

function spans(text, today) {
  const year = Number(today.slice(0, 4));
  const readers = [
    [THIS_YEAR, () => ({ size: 'span', from: shiftDate(`${year}-01-01`, -1), to: today })],
    [LAST_YEAR, () => wholeYear(year - 1)],
    [COUNTED_SPAN, ([, count, unit]) => trailing(Number(count) || 1, unit, today)],
    [SINGLE_SPAN, ([, unit]) => trailing(1, unit, today)],
  ];
  return readers.flatMap(([pattern, read]) => {
    const match = text.match(pattern);
    if (!match) return [];
    const after = lineOf(text.slice(match.index + match[0].length + 1).split(' '));
    const isAnAverage = phraseSet('afterALength').opens(after) || USUAL_AVERAGE.test(match[0]);
    return isAnAverage ? [] : { ...read(match), text: match[0] };
  });
}

/**
 * The days that a question names, each as `{ size, from, to }`, and its words without them, so
 * that no date is also read as an amount.
 */
export function periodsIn(words, today) {
  let text = words.join(' ');
  const periods = [];
  for (const find of [calendarDates, years, spans]) {
    for (const { text: found, ...period } of find(text, today)) {
      periods.push(period);
      text = text.replace(found, 'then');
    }
  }
  return { periods, otherWords: text.split(' ') };
}

/** The day of an event that a question names, such as "the Covid crash". */
export function landmarkIn(line) {
  const landmark = quantities().landmarks.find(({ cues }) => cues.test(line));
  return landmark && { ...oneDay(landmark.date), name: landmark.name };
}
