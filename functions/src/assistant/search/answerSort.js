import { oncePerKey } from '../../cache/derive.js';
import { lineOf, says } from '../language/cues.js';
import { wordsOf } from '../language/words.js';

const SORTS = ['wantsADate', 'wantsAReason', 'wantsAPerson', 'wantsANumber', 'wantsAContrast'];
const FACTOR = { sameSort: 1.15, onlyAVerdict: 0.75, otherSort: 0.6 };

const formOf = (question) => ({
  sorts: SORTS.filter((name) => says(question, name)),
  isOpen: says(question, 'questionWord') || says(question, 'wantsAContrast'),
  isYesOrNo: says(question, 'yesOrNo'),
});

const formOfAsk = oncePerKey((ask) => formOf({ line: lineOf(wordsOf(ask)) }));

/**
 * A function from an answer to a factor for its fit. A date is no answer to "why?", nor a Yes to
 * "how?", however many words the two questions share.
 */
export function suitabilityFor(question) {
  const { sorts, isOpen, isYesOrNo } = formOf(question);
  const isSameSort = (form) => form.sorts.some((sort) => sorts.includes(sort));

  return ({ asks }) => {
    const forms = asks.map((ask) => formOfAsk(ask));
    if (isSameSort(forms[0])) return FACTOR.sameSort;
    if (forms.some(isSameSort)) return 1;
    if (sorts.length > 0 && forms[0].sorts.length > 0) return FACTOR.otherSort;
    return isOpen && !isYesOrNo && forms[0].isYesOrNo ? FACTOR.onlyAVerdict : 1;
  };
}
