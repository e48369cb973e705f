import { lineOf, phraseSet, says } from './language/cues.js';
import { quantities } from './language/quantities.js';
import { termsBeyond } from './language/question.js';
import { wordsOf } from './language/words.js';
import { isATopicsOwn } from './search/doubt.js';
import { isWordForWord, rankInThread, rankTopics } from './search/rankTopics.js';
import { findTopic } from './topics.js';

const NAMES_ITS_TOPIC = 0.5;
/** In stems and pairs of stems: about six words. */
const LONGEST_FRAGMENT = 11;
const YEAR = /^20\d\d$/;
const PULL = { withAPronoun: 4.5, without: 2 };

/** Each new amount takes the place of the old one with its unit. A bare number takes the unit too. */
function replaceAmounts(earlier, given) {
  return given.reduce((amounts, amount) => {
    const sameUnit = amounts.findIndex(({ unit }) => unit === amount.unit);
    const gap = ({ value }) => Math.abs(Math.log(value / amount.value));
    const nearest = amounts.indexOf(amounts.toSorted((a, b) => gap(a) - gap(b))[0]);
    if (amount.unit === 'bare' && nearest >= 0) {
      return amounts.with(nearest, { ...amounts[nearest], value: amount.value, isImplied: false });
    }
    if (sameUnit < 0) return [amount, ...amounts];
    // After "at 90k", "at 150" means 150,000.
    const isShorthand =
      amount.unit === 'price' && amount.value < 1000 && amounts[sameUnit].value >= 10_000;
    return amounts.with(sameUnit, isShorthand ? { ...amount, value: amount.value * 1000 } : amount);
  }, earlier);
}

/** "And in euros?" or "and 30?" is the last question again, with that one thing changed. */
export function asVariation(question, earlier) {
  const { amounts, periods, assets, currency, interval } = question;
  if (
    amounts.length + periods.length + assets.length === 0 &&
    !currency &&
    !interval &&
    !says(question, 'inCoins')
  )
    return undefined;

  const tables = ['units', 'currencies', 'intervals', 'assets'].map((name) => quantities()[name]);
  const details = [...tables.flatMap(Object.values), phraseSet('variation')];
  const addsAnAmount = amounts.length > 0 && earlier.amounts.every(({ isImplied }) => isImplied);
  if (
    termsBeyond(question, ...details).length > 0 ||
    (addsAnAmount && (amounts[0].unit !== 'bare' || earlier.periods.length > 0))
  )
    return undefined;

  const isExit = says(question, 'exit');
  return {
    ...earlier,
    isYesOrNo: false,
    variation: question,
    amounts: isExit
      ? [...earlier.amounts, ...amounts.filter(({ unit }) => unit === 'price')]
      : replaceAmounts(earlier.amounts, amounts),
    periods: periods.length > 0 ? periods : earlier.periods,
    assets: assets.length > 0 ? assets : earlier.assets,
    currency: currency ?? earlier.currency,
    interval: interval ?? earlier.interval,
  };
}

/** The topics for a question, and as `referent` the thread's topic if the question leans on it. */
export function topicsFor(question, previous) {
  const threadTopicId = previous?.topicId;
  const alone = rankTopics(question);
  if (!threadTopicId) return { matches: alone };

  const [best] = alone;
  const pointsBack = says(question, 'pointsBack');
  const namesATopic = best?.naming >= NAMES_ITS_TOPIC && best.topic.id !== 'bitcoin';
  const isComplete =
    isATopicsOwn({ matches: alone }) && (best.naming > 0 || says(question, 'onSubject'));
  const standsAlone =
    (isWordForWord(best) && (!pointsBack || question.wording.length > LONGEST_FRAGMENT)) ||
    isComplete ||
    (namesATopic && !pointsBack);
  if (standsAlone) return { matches: alone };
  // "How far did it fall after?" is still about the year that was named before it.
  const years =
    question.periods.length === 0 ? previous.question.terms.filter((term) => YEAR.test(term)) : [];
  const terms = [...question.terms, ...years];
  const pull = pointsBack ? PULL.withAPronoun : PULL.without;
  return {
    terms,
    matches: rankInThread({ ...question, terms }, threadTopicId, pull),
    referent: lineOf(wordsOf(findTopic(threadTopicId).title)),
  };
}
