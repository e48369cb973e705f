import { lineOf } from '../language/cues.js';
import { mendSpelling } from '../language/spelling.js';
import { phrasingOf, wordsOf } from '../language/words.js';
import { bullets } from '../../content/prose.js';
import { rankTopics } from '../search/rankTopics.js';
import { findTopic } from '../../content/topics.js';
import { kindContent } from './content.js';

const content = kindContent('versus');
const DIVIDER = /\b(?:vs?|versus|and|or|from|than|as|with|to)\b/i;
const NAMES_ITS_TOPIC = 0.55;
const HAS_ITS_OWN_ANSWER = 0.8;

function topicNamedBy(side) {
  const words = wordsOf(side, mendSpelling).filter(
    (word) => !content.phrase('comparing').test(lineOf([word])),
  );
  return rankTopics(phrasingOf(words)).find(({ naming }) => naming >= NAMES_ITS_TOPIC)?.topic;
}

/** Sets two topics side by side, unless one topic already compares them. */
export const versus = {
  content,

  read(question, previous) {
    if (!content.fits(question) || question.matches[0]?.closeness >= HAS_ITS_OWN_ANSWER)
      return undefined;
    const named = question.text.split(DIVIDER, 4).map(topicNamedBy).filter(Boolean);
    const isWithThread =
      named.length === 1 && content.says(question, 'withIt') && previous?.topicId;
    const pair = [...new Set(isWithThread ? [findTopic(previous.topicId), ...named] : named)];
    if (pair.length !== 2 || pair.some(({ id }) => id === 'bitcoin')) return undefined;
    return { pair, topicId: pair[1].id };
  },

  draft: ({ pair }, { level }) => [
    {
      lead: bullets(
        pair.map(({ id, title, definition }) => `[${title}](topic:${id}): ${definition}`),
      ),
      followUps: pair.map(({ asks }) => asks[0]),
    },
    ...pair.map(({ passages }) => ({ body: passages[level] })),
  ],
};
