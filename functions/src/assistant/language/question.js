import { amountsIn } from './amounts.js';
import { lineOf, phraseSet } from './cues.js';
import { landmarkIn, periodsIn } from './periods.js';
import { namedIn, quantities } from './quantities.js';
import { mendSpelling } from './spelling.js';
import { isQuestionTerm, stem, termsOfStems, wordsOf } from './words.js';

const DOLLARS = ['USD', 'AUD', 'CAD', 'HKD', 'NZD', 'SGD'];

function currencyIn(line, ownCurrency) {
  const [named] = namedIn(quantities().currencies, line);
  if (named && named !== 'dollar') return named;
  if (named || line.includes(' $ ')) return DOLLARS.includes(ownCurrency) ? ownCurrency : 'USD';
}

/** Everything that can be read from a question's own words. */
export function parseQuestion(text, { today, currency }) {
  const words = wordsOf(text, mendSpelling);
  const line = lineOf(words);
  const { periods, otherWords } = periodsIn(words, today);
  const landmark = landmarkIn(line);

  return {
    text,
    today,
    line,
    terms: termsOfStems(words.map(stem)),
    amounts: amountsIn(otherWords),
    // "The 2020 halving" is a day, although it names a year.
    periods: landmark && periods[0]?.size !== 'day' ? [landmark] : periods,
    currency: currencyIn(line, currency),
    interval: namedIn(quantities().intervals, line)[0],
    assets: namedIn(quantities().assets, line),
    isYesOrNo: phraseSet('yesOrNo').test(line) && !phraseSet('eitherOr').test(line),
  };
}

/** The terms of a question that none of the given cues account for. */
export function termsBeyond({ line }, ...cueLists) {
  const rest = cueLists.reduce((left, cues) => cues.strip(left), line);
  return termsOfStems(rest.match(/\S+/g) ?? []).filter((term) => !isQuestionTerm(term));
}

/** The first period that a question names, unless it has yet to begin. */
export const pastPeriod = ({ periods: [period], today }) =>
  period?.from <= today ? period : undefined;
