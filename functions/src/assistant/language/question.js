import { daysBetween } from '@satlight/core/time';

import { amountsIn } from './amounts.js';
import { lineOf, phraseSet } from './cues.js';
import { landmarkIn, periodsIn, yearAfter } from './periods.js';
import { namedIn, quantities } from './quantities.js';
import { isJargon, mendSpelling } from './spelling.js';
import { phrasingOf, subjectOf, termsOfStems, wordsOf } from './words.js';

/** Lets a cue see that a date has yet to come, which its words alone do not show. */
const LATER_DATE_MARK = 'hereafter';
const DOLLARS = ['USD', 'AUD', 'CAD', 'HKD', 'NZD', 'SGD'];

function currencyIn(line, ownCurrency) {
  const [named] = namedIn(quantities().currencies, line);
  if (named && named !== 'dollar') return named;
  if (named || line.includes(' $ ')) return DOLLARS.includes(ownCurrency) ? ownCurrency : 'USD';
}

function periodsMeant(periods, line, threadPeriod) {
  if (threadPeriod && periods.length === 0 && phraseSet('atThatTime').test(line))
    return [threadPeriod];
  if (threadPeriod && phraseSet('aYearLater').test(line)) return [yearAfter(threadPeriod)];
  // "The 2020 halving" is a day, although it names a year.
  const landmark = periods[0]?.size !== 'day' && landmarkIn(line);
  const agrees = landmark && !(periods[0]?.from > landmark.from || periods[0]?.to < landmark.from);
  return agrees ? [landmark] : periods;
}

/** Everything that can be read from a question's own words. `threadPeriod` is what "then" means. */
export function parseQuestion(text, { today, currency, threadPeriod }) {
  const words = wordsOf(text, mendSpelling);
  const { periods, otherWords } = periodsIn(words, today);
  const line = lineOf(periods[0]?.from > today ? [...words, LATER_DATE_MARK] : words);

  return {
    text,
    today,
    line,
    ...phrasingOf(words),
    hasJargon: words.some(isJargon),
    amounts: amountsIn(otherWords),
    periods: periodsMeant(periods, line, threadPeriod),
    currency: currencyIn(line, currency),
    interval: namedIn(quantities().intervals, line)[0],
    assets: namedIn(quantities().assets, line),
    isYesOrNo: phraseSet('yesOrNo').test(line) && !phraseSet('eitherOr').test(line),
  };
}

/** The terms of a question that none of the given cues account for. */
export function termsBeyond({ line }, ...cueLists) {
  const rest = cueLists.reduce((left, cues) => cues.strip(left), line);
  return subjectOf(termsOfStems(rest.match(/\S+/g) ?? []));
}

/** The first period that a question names, unless it has yet to begin. */
export const pastPeriod = ({ periods: [period], today }) =>
  period?.from <= today ? period : undefined;

/** The days in a length of time that a question gives, such as "3 months". */
export function daysIn({ periods }) {
  const span = periods.find(({ size }) => size === 'span');
  return span && daysBetween(span.from, span.to);
}

/** Whether a question names a time that ended over a week ago. */
export const isAboutHistory = ({ periods: [period], today }) =>
  Boolean(period) &&
  (period.size === 'year' ? period.to < today : daysBetween(period.to, today) > 7);
