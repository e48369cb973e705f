import { lineOf, says } from './language/cues.js';
import { wordsOf } from './language/words.js';
import { isATopicsOwn } from './search/doubt.js';
import { isWordForWord, rankInThread, rankTopics } from './search/rankTopics.js';
import { isRareName } from './search/topicIndex.js';
import { findTopic } from './topics.js';

const NAMES_ITS_TOPIC = 0.5;
/** In stems and pairs of stems: about six words. */
const LONGEST_FRAGMENT = 11;
const YEAR = /^20\d\d$/;
const PULL = { withAPronoun: 4.5, without: 2 };

/** "How far did it fall?" or "What do they charge?" is still about the year or name before it. */
function carriedOver(question, earlier) {
  const isStillMeant = (term) =>
    YEAR.test(term)
      ? question.periods.length === 0
      : says(question, 'pointsBack') && isRareName(term) && !question.terms.some(isRareName);
  return earlier.terms.filter(isStillMeant);
}

/** The topics for a question, and as `referent` the thread's topic if the question leans on it. */
export function topicsFor(question, previous) {
  const threadTopicId = previous?.topicId;
  const alone = rankTopics(question);
  if (!threadTopicId) return { matches: alone };

  const [best] = alone;
  const pointsBack = says(question, 'pointsBack');
  const namesATopic = best?.naming >= NAMES_ITS_TOPIC && best.topic.id !== 'bitcoin';
  const isComplete =
    isATopicsOwn({ matches: alone }) && (best.naming > 0 || says(question, 'onSubject'));
  const standsAlone =
    (isWordForWord(best) && (!pointsBack || question.wording.length > LONGEST_FRAGMENT)) ||
    isComplete ||
    (namesATopic && !pointsBack);
  if (standsAlone) return { matches: alone };
  const terms = [...new Set([...question.terms, ...carriedOver(question, previous.question)])];
  const pull = pointsBack ? PULL.withAPronoun : PULL.without;
  return {
    terms,
    matches: rankInThread({ ...question, terms }, threadTopicId, pull),
    referent: lineOf(wordsOf(findTopic(threadTopicId).title)),
  };
}
