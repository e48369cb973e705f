import { lineOf, phraseSet } from './cues.js';
import { opening, quantities } from './quantities.js';
import { isNumber } from './words.js';

const CURRENCY_SIGN = /^[$€£¥₹]$/;
const NEARBY_WORDS = 6;
const LARGEST_PERCENT = 2000;
const COIN_COUNTS = { halfACoin: 0.5, quarterOfACoin: 0.25, tenthOfACoin: 0.1, oneCoin: 1 };

function amountAt(words, at) {
  const isSigned = CURRENCY_SIGN.test(words[at - 1]);
  const start = isSigned ? at - 1 : at;
  const before = lineOf(words.slice(Math.max(0, start - NEARBY_WORDS), start));
  const after = lineOf(words.slice(at + 1, at + NEARBY_WORDS));

  const { currencies, units } = quantities();
  const isMoney = isSigned || (!CURRENCY_SIGN.test(words[at + 1]) && opening(currencies, after));
  const isTrailingSign = CURRENCY_SIGN.test(words[at + 1]) && !isNumber(words[at + 2]);
  const value = Number(words[at]);
  const named = isMoney || isTrailingSign ? 'money' : opening(units, after);
  // In "sold at 70k, percent gain?" the number is no percentage.
  const unit = named === 'percent' && value > LARGEST_PERCENT ? undefined : named;

  if (unit === 'millibitcoin') return { unit: 'btc', value: value / 1000 };
  if (unit === 'weight') return { unit: 'vbytes', value: Math.ceil(value / 4) };
  if (unit && unit !== 'money') return { unit, value };
  if (phraseSet('beforeALabel').test(before)) return { unit: 'other', value };
  if (unit && (phraseSet('beforeAFee').test(before) || phraseSet('afterAFee').opens(after))) {
    return { unit: 'fee', value };
  }
  if (phraseSet('afterAStake').opens(after)) return { unit: unit ?? 'bare', value };
  const isPrice = phraseSet('beforeAPrice').test(before) || phraseSet('afterAPrice').opens(after);
  return { unit: isPrice && value >= 1 ? 'price' : (unit ?? 'bare'), value };
}

/**
 * The numbers in a question, each as `{ unit, value }`. Beside the units of quantities.yaml there
 * are 'money', 'price' (money for one coin) and 'bare'.
 */
export function amountsIn(words) {
  const amounts = words.flatMap((word, at) => (isNumber(word) ? amountAt(words, at) : []));
  const line = lineOf(words);
  const count = Object.keys(COIN_COUNTS).find((name) => phraseSet(name).test(line));
  const hasSize = amounts.some(({ unit }) => ['btc', 'sats', 'money', 'bare'].includes(unit));
  if (count && !hasSize) amounts.push({ unit: 'btc', value: COIN_COUNTS[count], isImplied: true });
  return amounts.filter(({ unit }) => unit !== 'other');
}

export const valuesOf = ({ amounts }, ...units) =>
  amounts.filter(({ unit }) => units.includes(unit)).map(({ value }) => value);
