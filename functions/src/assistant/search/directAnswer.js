import { termsOf } from '../language/words.js';
import { plainText, sentencesOf } from '../prose.js';
import { subjectOf } from './rankTopics.js';
import { closeness, coverage } from './similarity.js';
import { entryOf, weightOf } from './topicIndex.js';

const LEAST_FIT = 0.42;
const TELLING_TERM_WEIGHT = 2.6;

/**
 * The specific answer of a topic that fits a question better than its general explanation does,
 * if any, with how `close` the question is to the ones that it was written for.
 */
export function directAnswer(topic, allTerms) {
  const { names, general, specific } = entryOf(topic.id);
  // The title is implied throughout a topic, so it cannot tell its answers apart.
  const implied = new Set([...names[0], 'bitcoin']);
  const telling = (terms) => terms.filter((term) => !implied.has(term));
  const terms = telling(allTerms);

  const fitOf = ({ answer, asks, terms: known }) => {
    const close = closeness(terms, asks.map(telling));
    const fit = (close + coverage(terms, new Set(asks.flat())) + coverage(terms, known)) / 3;
    return { ...answer, close, fit };
  };
  const [best] = specific.map(fitOf).sort((a, b) => b.fit - a.fit);
  return best?.fit >= LEAST_FIT && best.fit > fitOf(general).fit ? best : undefined;
}

/** A sentence from elsewhere in the topic that covers a part of the question that `said` misses. */
export function missingDetail(topic, allTerms, said) {
  const saidTerms = new Set(termsOf(plainText(said)));
  const terms = subjectOf(allTerms);
  const missing = terms.filter(
    (term) => !saidTerms.has(term) && weightOf(term) > TELLING_TERM_WEIGHT,
  );
  if (missing.length === 0) return undefined;

  const [best] = [
    ...topic.answers.map(({ say }) => say),
    ...Object.values(topic.passages).flatMap(sentencesOf),
  ]
    .map((text) => ({ text, held: new Set(termsOf(plainText(text))) }))
    .filter(({ held }) => coverage(missing, held) >= 0.5)
    .map(({ text, held }) => ({ text, fit: coverage(terms, held) }))
    .sort((a, b) => b.fit - a.fit);
  return best?.fit >= LEAST_FIT ? best.text : undefined;
}
