import { lineOf, says } from './language/cues.js';
import { subjectOf, wordsOf } from './language/words.js';
import { isATopicsOwn } from './search/doubt.js';
import { isWordForWord, rankInThread, rankTopics } from './search/rankTopics.js';
import { isRareName } from './search/topicIndex.js';
import { findTopic } from './topics.js';

const NAMES_ITS_TOPIC = 0.5;
/** In stems and pairs of stems: about six words. */
const LONGEST_FRAGMENT = 11;
const NEARLY_AS_GOOD = 0.8;
const PULL = { withAPronoun: 4.5, without: 2 };
const YEAR = /^20\d\d$/;

export const isFragment = ({ wording }) => wording.length <= LONGEST_FRAGMENT;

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
  const wantsAName = says(question, 'pointsBack') && !question.terms.some(isRareName);
  return earlier.terms.filter((term) =>
    YEAR.test(term) ? wantsAYear : wantsAName && isRareName(term),
  );
}

/** The topics for a question, and as `referent` the thread's topic if the question leans on it. */
export function topicsFor(question, previous) {
  const alone = rankTopics(question);
  if (!previous?.topicId || isCompleteInItself(question, alone)) return { matches: alone };

  const pull = says(question, 'pointsBack') ? PULL.withAPronoun : PULL.without;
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
