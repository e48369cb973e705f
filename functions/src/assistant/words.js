import { stemmer } from 'stemmer';

import { trained, vectorOf } from './trained.js';

const TOKEN = /(?:ema|sma|rsi|bip)(?=\d)|\p{L}[\p{L}\d]*|\d+(?:[.,]\d+)*|[%&@$€£¥₹₿]/gu;

const FEWEST_FEATURES = 25;

export const tokensOf = (text) =>
  text
    .normalize('NFKD')
    .replace(/['’`\p{M}\p{Cf}]/gu, '')
    .toLowerCase()
    .match(TOKEN) ?? [];

/**
 * Replaces each phrase that `table` has, the longest first, and any other word by `otherwise`. The
 * table also holds null for the opening words of each phrase.
 */
function replacePhrases(words, table, otherwise = (word) => [word]) {
  const replaced = [];
  for (let at = 0; at < words.length; at++) {
    let found;
    for (let [next, phrase] = [at, words[at]]; table.has(phrase); phrase += ` ${words[++next]}`) {
      if (table.get(phrase)) [found, at] = [table.get(phrase), next];
    }
    replaced.push(...(found ?? otherwise(words[at])));
  }
  return replaced;
}

/** A text's words, with slang spelt out and endings cut off. */
export const stemsOf = (text, { rewrites, known } = trained().vocabulary) =>
  replacePhrases(tokensOf(text), rewrites).map((word) => known.get(word) || stemmer(word));

/** The things of one kind, such as topics or currencies, that some stems name, in their order. */
export const namedIn = (kind, stems, { names } = trained().vocabulary) => [
  ...new Set(replacePhrases(stems, names[kind], () => [])),
];

const pairsOf = (words) => words.slice(1).map((word, at) => `${words[at]} ${word}`);

/** What some stems are about: fillers are dropped, and synonyms become one term. */
export const termsOf = (stems, { ideas }) => replacePhrases(stems, ideas).map((term) => `~${term}`);

/** What the classifiers see of some stems: they and their terms, alone and in pairs. */
export function featuresOf(stems, vocabulary = trained().vocabulary) {
  const terms = termsOf(stems, vocabulary);
  return [...stems, ...pairsOf(['^', ...stems, '$']), ...terms, ...pairsOf(terms)];
}

/** What the output check sees of a model's sentence. */
export function sentenceVector(sentence, vocabulary) {
  const stems = stemsOf(sentence.replace(/\d[\d,.]*/g, '0'), vocabulary);
  const runs = stems
    .slice(2)
    .flatMap((stem, at) => [`${stems[at]} _ ${stem}`, `${stems[at]} ${stems[at + 1]} ${stem}`]);
  return vectorOf(['a sentence', ...featuresOf(stems, vocabulary), ...runs], FEWEST_FEATURES);
}
