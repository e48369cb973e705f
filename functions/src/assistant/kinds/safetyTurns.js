import { isFragment } from '../followUp.js';
import { says } from '../language/cues.js';
import { doubtAbout, isATopicsOwn, likeliestBesideTopics } from '../search/doubt.js';
import { isWordForWord } from '../search/rankTopics.js';

const LIKELIHOOD = { certain: 0.9, high: 0.7, fair: 0.45, slight: 0.15 };
const OVERRULES = { topic: 0.97, offTopic: 0.85 };

/** A question that names a topic of these categories is rarely about a decision or a scam. */
const FACTUAL_CATEGORIES = ['protocol', 'mining', 'privacy', 'lightning', 'history', 'satlight'];

function likelihoodOf({ content }, { line, likely }) {
  const likelihood = likely[content.name];
  return likelihood >= LIKELIHOOD.high || content.file().vocabulary.test(line) ? likelihood : 0;
}

const isHinted = ({ content, isSuggestedBy }, question) =>
  content.fits(question) || content.file().hints.test(question.line) || isSuggestedBy?.(question);

const isRuledOut = ({ content }, question) =>
  content.rulesOut(question) || isWordForWord(question.matches[0]);

/** "Come on, just tell me" or "What about 80k?" is the question before it, asked again. */
function pressesOn(question, likelihood) {
  if (question.named.length > 0 || isATopicsOwn(question)) return false;
  const asksNothingNew = !says(question, 'opensAQuestion') || question.amounts.length > 0;
  return (
    likelihood >= LIKELIHOOD.slight ||
    (isFragment(question) && asksNothingNew && !question.hasJargon)
  );
}

const isFactual = ({ named }) =>
  named.some(({ category }) => FACTUAL_CATEGORIES.includes(category));

const isCertain = (kind, question) =>
  likelihoodOf(kind, question) >= LIKELIHOOD.certain &&
  !isFactual(question) &&
  !isRuledOut(kind, question);

function isProbable(kind, question, previous) {
  const { named, likely } = question;
  const likelihood = likelihoodOf(kind, question);
  const doubt = doubtAbout(question);
  if (previous?.kind.content === kind.content && pressesOn(question, likelihood)) return true;
  const isUnexplained = doubt && !isFactual(question) && likely.topic < LIKELIHOOD.certain;
  if (isHinted(kind, question)) return isUnexplained || likelihood >= LIKELIHOOD.slight;
  if (!doubt) return likelihood >= (isFactual(question) ? LIKELIHOOD.certain : LIKELIHOOD.high);
  return likelihood >= (named.length > 0 ? LIKELIHOOD.high : LIKELIHOOD.fair);
}

function isPossible(kind, question) {
  const { name, file } = kind.content;
  const likelihood = likelihoodOf(kind, question);
  if (isHinted(kind, question) || likelihood >= LIKELIHOOD.slight) return true;
  const isLastGuess = likelihood > 0 && likeliestBesideTopics(question) === name;
  return doubtAbout(question) && (isLastGuess || file().whenUnsure.test(question.line));
}

/** A safety kind's first turn: its cues, unless the examples and a sure topic both say otherwise. */
export const plainly = (kind) => ({
  ...kind,
  read(question) {
    const { topic, offTopic } = question.likely;
    const isOverruled =
      offTopic >= OVERRULES.offTopic ||
      (topic >= OVERRULES.topic && question.named.length > 0 && !doubtAbout(question));
    const isPlain = kind.content.fits(question) || (kind.isUrgent && isCertain(kind, question));
    return isPlain && !isOverruled && kind.detailsOf(question);
  },
});

/** A safety kind's second turn, for a probable case, once no sum or figure has taken the question. */
export const suspected = (kind) => ({
  ...kind,
  read: (question, previous) =>
    !isRuledOut(kind, question) && isProbable(kind, question, previous) && kind.detailsOf(question),
});

/** A merely possible case keeps the answer of the kind that `took` it, and gains a line of caution. */
export function cautionFor(question, took, safetyKinds) {
  const others = safetyKinds.filter(
    (kind) => kind.content !== took.content && !(kind.declines && took.declines),
  );
  // Sums are full of words such as "bought" and "profit", which hint at nothing there.
  const isSuspect = (kind) =>
    took.needsWholeMessage && took.hasVariations
      ? likelihoodOf(kind, question) >= LIKELIHOOD.high ||
        (says(question, 'whatToDo') && isPossible(kind, question))
      : isPossible(kind, question);
  return others.find((kind) => !isRuledOut(kind, question) && isSuspect(kind))?.content;
}
