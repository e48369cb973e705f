import { satsToBtc } from '@satlight/core/money';

import { valuesOf } from '../language/amounts.js';
import { isNumber, wordsOf } from '../language/words.js';
import { sentences } from '../../content/prose.js';

const STATED_UNITS = ['btc', 'sats', 'money', 'price', 'bare', 'percent', 'times'];
const ROUNDING = 0.005;
const CAVEAT = "I'm not sure that I've used all your figures, so check this against them.";

/** A sum states what it was worked out from. One that leaves out an amount may be the wrong sum. */
export function checkedSum(draft, question) {
  const hasAResult = draft.lead.includes('**');
  const stated = wordsOf(draft.lead).filter(isNumber).map(Number);
  const isStated = (value) => stated.some((one) => Math.abs(one - value) <= value * ROUNDING);
  const usesAll = valuesOf(question, ...STATED_UNITS).every(
    (value) => value === 1 || isStated(value) || isStated(satsToBtc(value)),
  );
  return usesAll || !hasAResult ? draft : { ...draft, lead: sentences(CAVEAT, draft.lead) };
}
