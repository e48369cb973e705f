import { oncePerKey } from '../../cache/derive.js';
import { subjectOf, termsOf } from '../language/words.js';
import { plainText, sentencesOf } from '../../content/prose.js';
import { findTopic } from '../../content/topics.js';
import { suitabilityFor } from './answerSort.js';
import { entryOf, topicIndex } from './topicIndex.js';

const LEAST_FIT = 0.34;
const NEARLY = 0.75;
const SAME_WORDING = 0.8;
const SAME_CLAIM = 0.8;
const TELLING_TERM_WEIGHT = 2.4;
const LEAST_DETAIL_COVERAGE = 0.45;
const PERFECT_FIT = 1.2;

/** An answer to a question other than the user's shows which one it answers. */
export const withItsQuestion = ({ asks, say }, level) => `**${asks[0]}** ${say[level]}`;

/** Such as "No, not safely" or "Usually not", which cannot be cut off as a lone "No." can. */
export const opensWithAVerdict = (say) =>
  /^(No,|(Yes|Not|Usually|Rarely|Sometimes|Only)\b)/.test(say);

export const withoutVerdict = (say) => say.replace(/^(?:Yes|No)\. /, '');

/** A topic's specific answers, best first, and how well its general explanation fits. */
function rankAnswers(topic, phrasing) {
  const { byTerm, byWording } = topicIndex();
  const { names, general, specific } = entryOf(topic.id);
  // The title is implied throughout a topic, so it cannot tell its answers apart.
  const implied = new Set([...names[0], 'bitcoin']);
  const telling = (terms) => terms.filter((term) => !implied.has(term));
  const terms = telling(phrasing.terms);
  const suitability = suitabilityFor(phrasing);
  const claimOf = (all) => telling(all).filter((term) => !names.some((name) => `${name}` === term));

  function fitOf({ answer, asks, wordings, terms: known }) {
    const close = byTerm.closeness(terms, asks.map(telling));
    const signs = [
      close,
      byWording.closeness(phrasing.wording, wordings),
      byTerm.coverage(terms, new Set(asks.flat())),
      byTerm.coverage(terms, known),
    ];
    const likeness = signs.reduce((sum, sign) => sum + sign) / signs.length;
    const subject = subjectOf(terms);
    const isBesideThePoint = subject.length > 0 && !subject.some((term) => known.has(term));
    // Sharing no subject, an answer counts only if it is the very sort that was asked for.
    const factor = isBesideThePoint && suitability(answer) <= 1 ? 0 : suitability(answer);
    const fit = signs[1] > 0.99 ? PERFECT_FIT : likeness * factor;
    const isSameQuestion =
      signs[1] >= SAME_WORDING || byTerm.closeness(claimOf(terms), asks.map(claimOf)) >= SAME_CLAIM;
    return { ...answer, fit, isSameQuestion };
  }

  // Another name for a part of the topic, such as "nonce", is best met by the answer about it.
  const own = (list) => list.slice(0, topic.asks.length);
  const ownAsks = { ...general, asks: own(general.asks), wordings: own(general.wordings) };
  return {
    answers: specific.map(fitOf).sort((a, b) => b.fit - a.fit),
    generalFit: fitOf(ownAsks).fit,
  };
}

/**
 * The specific answer of a topic that fits a phrasing better than the general explanation does, if
 * any, with whether it was written for that very question.
 */
export function directAnswer(topic, phrasing) {
  const { answers, generalFit } = rankAnswers(topic, phrasing);
  return answers.find(({ fit }) => fit >= Math.max(LEAST_FIT, generalFit));
}

/** An answer that came close to being the direct one. */
export function nearAnswer(topic, phrasing, direct, level) {
  const { answers, generalFit } = rankAnswers(topic, phrasing);
  const bar = NEARLY * Math.max(LEAST_FIT, generalFit, direct?.fit ?? 0);
  const near = answers.find(({ say, fit }) => say !== direct?.say && fit >= bar);
  return near && withItsQuestion(near, level);
}

const statementsIn = oncePerKey((topicId, level) => {
  const { answers, passages } = findTopic(topicId);
  return [
    ...answers.map((answer) => withItsQuestion(answer, level)),
    ...sentencesOf(passages[level]),
  ].map((text) => ({ text, held: new Set(termsOf(plainText(text))) }));
});

/** A sentence from elsewhere in the topic that covers a part of the question that `said` misses. */
export function missingDetail(topic, phrasing, said, level) {
  const { coverage, weightOf } = topicIndex().byTerm;
  const saidTerms = new Set(termsOf(plainText(said)));
  const terms = subjectOf(phrasing.terms);
  const missing = terms.filter(
    (term) => !saidTerms.has(term) && weightOf(term) > TELLING_TERM_WEIGHT,
  );

  const [best] = statementsIn(topic.id, level)
    .filter(
      ({ text, held }) => !text.endsWith(':') && coverage(missing, held) >= LEAST_DETAIL_COVERAGE,
    )
    .map(({ text, held }) => ({ text, fit: coverage(terms, held) }))
    .sort((a, b) => b.fit - a.fit);
  return best?.fit >= LEAST_FIT ? best.text : undefined;
}
