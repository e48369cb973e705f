import { phraseSet, says } from './language/cues.js';
import { quantities } from './language/quantities.js';
import { termsBeyond } from './language/question.js';

const SCALES = { halfAsMuch: 0.5, twiceAsMuch: 2 };

/** Each new amount takes the place of the old one with its unit. A bare number takes the unit too. */
function replaceAmounts(earlier, given) {
  return given.reduce((amounts, amount) => {
    const sameUnit = amounts.findIndex(({ unit }) => unit === amount.unit);
    const gap = ({ value }) => Math.abs(Math.log(value / amount.value));
    const nearest = amounts.indexOf(amounts.toSorted((a, b) => gap(a) - gap(b))[0]);
    if (amount.unit === 'bare' && nearest >= 0) {
      return amounts.with(nearest, { ...amounts[nearest], value: amount.value, isImplied: false });
    }
    // After "200 vB at 8 sat/vB", "at 30" is a fee rate and not a price.
    const rate = amounts.findIndex(({ unit }) => unit === 'feeRate');
    if (amount.unit === 'price' && amount.value < 1000 && rate >= 0) {
      return amounts.with(rate, { ...amount, unit: 'feeRate' });
    }
    if (sameUnit < 0) return [amount, ...amounts];
    // After "at 90k", "at 150" means 150,000.
    const isShorthand =
      amount.unit === 'price' && amount.value < 1000 && amounts[sameUnit].value >= 10_000;
    return amounts.with(sameUnit, isShorthand ? { ...amount, value: amount.value * 1000 } : amount);
  }, earlier);
}

function amountsAfter(question, earlier) {
  const scale = Object.keys(SCALES).find((name) => says(question, name));
  if (scale && earlier.length > 0) {
    const at = says(question, 'ofTheRate') ? earlier.length - 1 : 0;
    return earlier.with(at, { ...earlier[at], value: earlier[at].value * SCALES[scale] });
  }
  if (says(question, 'exit'))
    return [...earlier, ...question.amounts.filter(({ unit }) => unit === 'price')];
  return replaceAmounts(earlier, question.amounts);
}

function holdsOnlyADetail(question) {
  const { amounts, periods, assets, currency, interval } = question;
  const hasOne =
    [...amounts, ...periods, ...assets, currency, interval].some(Boolean) ||
    ['inCoins', ...Object.keys(SCALES)].some((name) => says(question, name));
  const tables = ['units', 'currencies', 'intervals', 'assets'].map((name) => quantities()[name]);
  return (
    hasOne &&
    termsBeyond(question, ...tables.flatMap(Object.values), phraseSet('variation')).length === 0
  );
}

/** "And in euros?" or "and 30?" is the last question again, with that one thing changed. */
export function asVariation(question, earlier) {
  const { amounts, periods, assets, currency, interval } = question;
  // An amount after a question that had none asks for a new sum. "And the 50?" is not one.
  const addsAnAmount = amounts.length > 0 && earlier.amounts.every(({ isImplied }) => isImplied);
  const isANewSum = addsAnAmount && (amounts[0].unit !== 'bare' || earlier.periods.length > 0);
  if (isANewSum || !holdsOnlyADetail(question)) return undefined;

  return {
    ...earlier,
    isYesOrNo: false,
    variation: question,
    amounts: amountsAfter(question, earlier.amounts),
    periods: periods.length > 0 ? periods : earlier.periods,
    assets: assets.length > 0 ? assets : earlier.assets,
    currency: currency ?? earlier.currency,
    interval: interval ?? earlier.interval,
  };
}
