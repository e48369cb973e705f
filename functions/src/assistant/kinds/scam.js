import { sentences } from '../prose.js';
import { directAnswer } from '../search/directAnswer.js';
import { doubtAbout, isATopicsOwn } from '../search/doubt.js';
import { findTopic } from '../topics.js';
import { kindContent } from './content.js';

const content = kindContent('scam');
const CONCEIVABLE_FROM = 0.1;
const WELL_MATCHED = 0.8;
const GENERAL_TOPIC = 'spotting-scams';

function detailsOf(question) {
  const [known] = content.casesFor(question);
  const nearest = question.matches.find(({ topic }) => topic.scam);
  const topicId = known?.topic ?? nearest?.topic.id ?? GENERAL_TOPIC;
  const answer = directAnswer(findTopic(topicId), question);
  return { topicId, say: known?.say, answer: answer?.isSameQuestion ? answer : undefined };
}

export const scam = {
  content,
  detailsOf,
  needsWholeMessage: true,
  isUrgent: true,

  isSuggestedBy: (question) =>
    question.matches[0]?.topic.scam &&
    (question.likely.scam >= CONCEIVABLE_FROM ||
      (question.matches[0].focus >= WELL_MATCHED && question.terms.length > 2)) &&
    !content.says(question, 'general') &&
    content.file().vocabulary.test(question.line) &&
    doubtAbout(question) !== 'offTopic',

  draft({ question, topicId, say, answer }, { level }) {
    const warning = say?.[level] ?? content.wording('warning', level);
    const detail = say ? undefined : content.wording('steps', level);
    return {
      lead: answer && isATopicsOwn(question) ? answer.say : warning,
      body: findTopic(topicId).passages[level],
      detail,
      warning: sentences(warning, detail),
    };
  },
};
