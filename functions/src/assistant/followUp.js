import { lineOf, says } from './language/cues.js';
import { isYear, subjectOf, termsOf, wordsOf } from './language/words.js';
import { isATopicsOwn } from './search/doubt.js';
import { isWordForWord, rankInThread, rankTopics } from './search/rankTopics.js';
import { entryOf, isRareName, topicsNamedIn } from './search/topicIndex.js';
import { findTopic } from '../content/topics.js';

const NAMES_ITS_TOPIC = 0.5;
/** In stems and pairs of stems: about six words. */
const LONGEST_FRAGMENT = 11;
const NEARLY_AS_GOOD = 0.8;
const PULL = { strong: 4.5, weak: 2 };

export const isFragment = ({ wording }) => wording.length <= LONGEST_FRAGMENT;

/** The question's line for cues, followed by the title of the topic that "it" stands for. */
export const withReferent = ({ line, referent = '' }) => line + referent;

/** A pronoun shows that the subject is left unsaid, and so does a fragment such as "Since when?". */
const leansBack = (question) =>
  says(question, 'pointsBack') ||
  (isFragment(question) &&
    topicsNamedIn(question.terms).length === 0 &&
    !says(question, 'onlyOurs'));

/** A quick test for a question that owes nothing to those before it, such as "What is a node?". */
export function startsAfresh(text) {
  const question = { line: lineOf(wordsOf(text)) };
  const named = topicsNamedIn(termsOf(text));
  return (
    says(question, 'opensAQuestion') &&
    !['pointsBack', 'whatAbout'].some((name) => says(question, name)) &&
    named.length > 0 &&
    // A figure keeps the interval that was asked for earlier.
    !named.some(({ figure }) => figure)
  );
}

/** After "What is IBIT's fee?", "And Grayscale's?" asks the same thing of another topic. */
function askedOfAnother(question, earlier) {
  const [other] = topicsNamedIn(question.terms);
  if (!other || !isFragment(question) || !says(question, 'whatAbout')) return undefined;
  if (says(question, 'hasAVerb') || !earlier.named?.length) return undefined;
  const oldNames = earlier.named.flatMap(({ id }) => entryOf(id).names.flat());
  const asked = earlier.terms.filter((term) => !oldNames.includes(term));
  const terms = [...new Set([...question.terms, ...asked])];
  return { terms, matches: rankInThread({ ...question, terms }, other.id, PULL.weak) };
}

function isCompleteInItself(question, matches) {
  const [best] = matches;
  if (isATopicsOwn({ matches }) && (best.naming > 0 || says(question, 'onSubject'))) return true;
  if (says(question, 'pointsBack')) return isWordForWord(best) && !isFragment(question);
  return isWordForWord(best) || (best?.naming >= NAMES_ITS_TOPIC && best.topic.id !== 'bitcoin');
}

/** "It" often means just Bitcoin, so the thread's topic has to earn a question of any length. */
function changesTheSubject(question, matches, [inThread]) {
  if (isFragment(question)) return inThread.coverage === 0 && isATopicsOwn({ matches });
  const fitOf = (match) => (match ? match.coverage + match.focus + match.wording : 0);
  const isMostlyNew = subjectOf(question.terms).length > 2 && inThread.coverage < 0.5;
  return isMostlyNew || !inThread.isKin || fitOf(inThread) < fitOf(matches[0]) * NEARLY_AS_GOOD;
}

/** "How far did it fall?" or "What do they charge?" is still about the year or name before it. */
function carriedOver(question, earlier) {
  const wantsAYear = question.periods.length === 0;
  const wantsAName = leansBack(question) && !question.terms.some(isRareName);
  return earlier.terms.filter((term) =>
    isYear(term) ? wantsAYear : wantsAName && isRareName(term),
  );
}

/** The topics for a question, and as `referent` the thread's topic if the question leans on it. */
export function topicsFor(question, previous) {
  const moved = previous?.topicId && askedOfAnother(question, previous.question);
  if (moved) return moved;

  const alone = rankTopics(question);
  if (!previous?.topicId || isCompleteInItself(question, alone)) return { matches: alone };

  const pull = leansBack(question) ? PULL.strong : PULL.weak;
  const inThread = rankInThread(question, previous.topicId, pull);
  if (changesTheSubject(question, alone, inThread)) return { matches: alone };

  const carried = carriedOver(question, previous.question);
  const terms = [...new Set([...question.terms, ...carried])];
  return {
    terms,
    matches:
      carried.length > 0 ? rankInThread({ ...question, terms }, previous.topicId, pull) : inThread,
    referent: lineOf(wordsOf(findTopic(previous.topicId).title)),
  };
}
