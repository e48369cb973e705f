import { readFigure } from '../figures/index.js';
import { says } from '../language/cues.js';
import { unlessMissing } from '../marketView.js';
import { bullets, paragraphs, sentences } from '../prose.js';
import { directAnswer, missingDetail, nearAnswer, withoutVerdict } from '../search/directAnswer.js';
import { doubtAbout, isATopicsOwn } from '../search/doubt.js';
import { findTopic } from '../topics.js';
import { kindContent } from './content.js';

const content = kindContent('topic');
const OFFERED_TOPICS = 3;
const CLOSE_SECOND = 0.88;

/** A bare Yes or No would mislead unless it answers the very question that was asked. */
const wordedFor = (question, { say, isSameQuestion }) =>
  question.isYesOrNo && isSameQuestion ? say : withoutVerdict(say);

/** When two topics fit almost equally, the other one gets a line too. */
function runnerUp(question) {
  const [best, next] = question.matches;
  if (!next || isATopicsOwn(question) || next.score < best.score * CLOSE_SECOND || next.topic.scam)
    return undefined;
  const { id, title, definition } = next.topic;
  const answer = directAnswer(next.topic, question);
  if (!answer && next.coverage < best.coverage) return undefined;
  return `See also [${title}](topic:${id}). ${answer ? withoutVerdict(answer.say) : definition}`;
}

function caveatFor(question) {
  if (content.says(question, 'untracked') && content.says(question, 'liveReading'))
    return 'untracked';
}

/** With no topic near enough to answer from, says so and offers what there is. */
function draftWithoutTopic({ question, doubt }, level) {
  const offered = question.matches.slice(0, OFFERED_TOPICS).map(({ topic }) => topic);
  const links = offered.map(
    ({ id, title, definition }) => `[${title}](topic:${id}): ${definition}`,
  );
  return {
    lead: paragraphs(content.wording(doubt, level), bullets(links)),
    followUps: offered.map(({ asks }) => asks[0]),
    isUnanswered: true,
  };
}

/** The last kind, which takes any question. */
export const topic = {
  content,
  takesListedQuestions: true,

  read(question) {
    if (content.says(question, 'otherCoins') && !says(question, 'eitherOr')) {
      return { topicId: 'altcoins', caveat: 'otherCoins' };
    }

    const doubt = doubtAbout(question);
    if (doubt === 'unsure') return { doubt };
    const best = question.matches[0].topic;
    const answer = directAnswer(best, question);
    return { topicId: best.id, answer, doubt, caveat: caveatFor(question) ?? doubt };
  },

  async draft(reading, desk) {
    const { question, topicId, answer, caveat } = reading;
    const { level } = desk;
    if (!topicId) return draftWithoutTopic(reading, level);

    const found = findTopic(topicId);
    const direct = answer && wordedFor(question, answer);
    const detail = missingDetail(found, question, sentences(direct, found.passages[level]));
    const near = nearAnswer(found, question, answer);
    const figure = found.figure && (await unlessMissing(readFigure(found.figure, desk, question)));
    return {
      lead: sentences(caveat && content.wording(caveat, level), direct),
      body: found.passages[level],
      detail,
      aside: runnerUp(question) ?? (near === detail ? undefined : near),
      closing: figure?.text,
      cards: [figure?.card],
    };
  },
};
