import { stemmer } from 'stemmer';
import { z } from 'zod';

import { commaList } from '../../settings.js';
import { oncePerKey } from '../../cache/derive.js';
import { assistantContent } from './content.js';
import { phraseReplacer } from './phraseReplacer.js';

const TOKEN =
  /(?:ema|sma|rsi|bip)(?=\d)|\p{L}[\p{L}\d]*|(?:\d+|(?<![\w.])\.\d+)(?:[.,]\d+|(?:[/-]\d+){2})*|[%&@$€£¥₹₿]/gu;
const MAGNITUDES = {
  hundred: 1e2,
  k: 1e3,
  grand: 1e3,
  thousand: 1e3,
  m: 1e6,
  mil: 1e6,
  million: 1e6,
  b: 1e9,
  bn: 1e9,
  billion: 1e9,
  t: 1e12,
  trillion: 1e12,
};

const REMEMBERED_STEMS = 20_000;

const vocabulary = assistantContent('vocabulary', {
  rewrites: z.record(z.string(), commaList),
  unstemmed: commaList.transform((words) => new Set(words)),
  fillers: commaList,
  questionWords: commaList,
  synonyms: z.array(commaList),
});

export const isNumber = (word) => /^\d*\.?\d+$/.test(word);

export const isYear = (word) => /^20\d\d$/.test(word);

const knownStems = new Map();

/** A word that is kept whole goes into capitals, so that "us" is not also the stem of "use". */
export function stem(word) {
  const found =
    knownStems.get(word) ?? (vocabulary().unstemmed.has(word) ? word.toUpperCase() : stemmer(word));
  if (knownStems.size < REMEMBERED_STEMS) knownStems.set(word, found);
  return found;
}

const stemPhrase = (phrase) => phrase.split(' ').map(stem).join(' ');

const rewrites = oncePerKey(() =>
  phraseReplacer(
    Object.entries(vocabulary().rewrites).flatMap(([plain, forms]) =>
      forms.map((form) => [form, plain.split(' ')]),
    ),
  ),
);

const ideas = oncePerKey(() => {
  const { fillers, synonyms } = vocabulary();
  return phraseReplacer([
    ...fillers.map((phrase) => [stemPhrase(phrase), []]),
    ...synonyms.flatMap((phrases) =>
      phrases.map((phrase) => [stemPhrase(phrase), [stemPhrase(phrases[0]).replaceAll(' ', '_')]]),
    ),
  ]);
});

/** "1,500" has a thousands separator, and "0,5" a decimal comma. */
const plainNumber = (token) =>
  /^[1-9]\d{0,2}(,\d{3})+(\.\d+)?$/.test(token)
    ? token.replaceAll(',', '')
    : token.replace(',', '.');

/** Writes "100 k" and "a million" as the numbers they are. */
function applyMagnitudes(words) {
  const result = [];
  for (const word of words) {
    const count = ['a', 'one'].includes(result.at(-1)) ? '1' : result.at(-1);
    if (Object.hasOwn(MAGNITUDES, word) && isNumber(count)) {
      result[result.length - 1] = String(Math.round(count * MAGNITUDES[word]));
    } else {
      result.push(word);
    }
  }
  return result;
}

/** Lower-case words and numbers, with slang and short forms spelt out. */
export function wordsOf(text, mend = (word) => word) {
  const bare = text.normalize('NFKD').replace(/['’`\p{M}\p{Cf}]/gu, '');
  const tokens = bare.toLowerCase().match(TOKEN) ?? [];
  return applyMagnitudes(rewrites()(tokens.map(plainNumber).map(mend)));
}

/** What stemmed words are about: fillers are dropped, and synonyms become one term. */
export const termsOfStems = (stems) => ideas()(stems);

export const termsOf = (text) => termsOfStems(wordsOf(text).map(stem));

const questionTerms = oncePerKey(() => new Set(vocabulary().questionWords.flatMap(termsOf)));

export const isQuestionTerm = (term) => questionTerms().has(term);

export const subjectOf = (terms) => terms.filter((term) => !isQuestionTerm(term));

/** A question's `terms`, and its `wording`: every stem and pair of stems, fillers included. */
export function phrasingOf(words) {
  const stems = words.map(stem);
  const pairs = stems.slice(1).map((word, at) => `${stems[at]} ${word}`);
  return { terms: [...new Set(termsOfStems(stems))], wording: [...new Set([...stems, ...pairs])] };
}

export const vocabularyText = () => {
  const { rewrites: plainForms, fillers, synonyms } = vocabulary();
  return [Object.entries(plainForms), fillers, synonyms].flat(3).join(' ');
};
