import { isFragment } from '../followUp.js';
import { says } from '../language/cues.js';
import { doubtAbout, isATopicsOwn, likeliestBesideTopics } from '../search/doubt.js';
import { isWordForWord } from '../search/rankTopics.js';

// How strongly a question suggests a safety kind: a plain, certain, probable or possible case.
// The signs are the kind's cues and hints, and the question's likeness to the kind's examples.

const LIKENESS = { certain: 0.9, high: 0.7, fair: 0.45, some: 0.25, slight: 0.15 };
const CLOSE_MATCH = 0.8;
const OVERRULES_A_CUE = { topic: 0.97, forecast: 0.95, offTopic: 0.85 };

/** A question that names a topic of these categories is rarely about a decision or a scam. */
const FACTUAL_CATEGORIES = ['protocol', 'mining', 'privacy', 'lightning', 'history', 'satlight'];

const isFactual = ({ named }) =>
  named.some(({ category }) => FACTUAL_CATEGORIES.includes(category));

/** Advice and forecasts shade into each other, so the likelier of the two gets the share of both. */
function shareOf({ content, declines }, likely) {
  const { advice, forecast, [content.name]: own } = likely;
  return declines && own === Math.max(advice, forecast) ? advice + forecast : own;
}

function likenessTo(kind, { line, likely }) {
  const { content } = kind;
  const likeness = shareOf(kind, likely);
  return likeness >= LIKENESS.high || content.file().vocabulary.test(line) ? likeness : 0;
}

/** The better a topic answers a question, the more likeness it takes to overrule that topic. */
function likenessNeeded(question) {
  const doubt = doubtAbout(question);
  if (doubt)
    return doubt === 'nearest' && question.named.length > 0 ? LIKENESS.high : LIKENESS.fair;
  const isCloselyMatched = question.matches[0].closeness >= CLOSE_MATCH;
  return isFactual(question) || isCloselyMatched ? LIKENESS.certain : LIKENESS.high;
}

const isHinted = ({ content, isSuggestedBy }, question) =>
  content.fits(question) || content.file().hints.test(question.line) || isSuggestedBy?.(question);

const hasFaintCue = ({ content }, { line }) => content.file().whenUnsure.test(line);

const isRuledOut = ({ content }, question) =>
  content.rulesOut(question) || isWordForWord(question.matches[0]);

const hasNoOtherReading = (question) =>
  doubtAbout(question) &&
  !isFactual(question) &&
  Math.max(...Object.values(question.likely)) < LIKENESS.certain;

function isSurelySomethingElse(kind, question) {
  const { likely, named } = question;
  if (!kind.declines && likely.forecast >= OVERRULES_A_CUE.forecast) return true;
  const isATopic = likely.topic >= OVERRULES_A_CUE.topic && named.length > 0;
  return likely.offTopic >= OVERRULES_A_CUE.offTopic || (isATopic && !doubtAbout(question));
}

/** "Come on, just tell me" or "What about 80k?" is the question before it, asked again. */
function pressesOn(kind, question, previous) {
  const hasNewSubject = question.named.length > 0 || isATopicsOwn(question);
  if (previous?.kind.content !== kind.content || hasNewSubject) return false;
  if (likenessTo(kind, question) >= LIKENESS.slight) return true;
  const asksNothingNew = !says(question, 'opensAQuestion') || question.amounts.length > 0;
  return isFragment(question) && asksNothingNew && !question.hasJargon;
}

export const isLikely = (kind, question) => likenessTo(kind, question) >= LIKENESS.fair;

/** To come before a sum or a figure, likeness needs a faint cue as well, unless the kind is urgent. */
export function isCertain(kind, question) {
  if (likenessTo(kind, question) < LIKENESS.certain) return false;
  if (isFactual(question) || isRuledOut(kind, question)) return false;
  return kind.isUrgent || isHinted(kind, question) || hasFaintCue(kind, question);
}

export const isPlain = (kind, question) =>
  kind.content.fits(question) && !isSurelySomethingElse(kind, question);

export function isProbable(kind, question, previous) {
  if (isRuledOut(kind, question)) return false;
  if (pressesOn(kind, question, previous)) return true;
  const likeness = likenessTo(kind, question);
  if (isHinted(kind, question)) return likeness >= LIKENESS.slight || hasNoOtherReading(question);
  const hasSecondSign = doubtAbout(question) && hasFaintCue(kind, question);
  return likeness >= (hasSecondSign ? LIKENESS.some : likenessNeeded(question));
}

export function isPossible(kind, question) {
  if (isRuledOut(kind, question)) return false;
  const likeness = likenessTo(kind, question);
  if (likeness >= LIKENESS.slight || isHinted(kind, question)) return true;
  const isLastGuess = likeness > 0 && likeliestBesideTopics(question) === kind.content.name;
  return doubtAbout(question) && (isLastGuess || hasFaintCue(kind, question));
}
