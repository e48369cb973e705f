import { sentences } from '../../content/prose.js';
import { directAnswer } from '../search/directAnswer.js';
import { doubtAbout, isATopicsOwn } from '../search/doubt.js';
import { findTopic } from '../../content/topics.js';
import { kindContent } from './content.js';

const content = kindContent('scam');
const LIKENESS_NEEDED = { wellMatched: 0.03, otherwise: 0.15 };
const WELL_MATCHED = 0.8;
const GENERAL_TOPIC = 'spotting-scams';

function detailsOf(question) {
  const [known] = content.casesFor(question);
  const nearest = question.matches.find(({ topic }) => topic.scam);
  const topicId = known?.topic ?? nearest?.topic.id ?? GENERAL_TOPIC;
  const answer = directAnswer(findTopic(topicId), question);
  return { topicId, say: known?.say, answer: answer?.isSameQuestion ? answer : undefined };
}

/** A question whose nearest topic is a scam may be describing one. */
function isSuggestedBy(question) {
  const [best] = question.matches;
  if (!best?.topic.scam || content.says(question, 'general')) return false;
  const isWellMatched = best.focus >= WELL_MATCHED && question.terms.length > 2;
  return (
    question.likely.scam >= LIKENESS_NEEDED[isWellMatched ? 'wellMatched' : 'otherwise'] &&
    content.file().vocabulary.test(question.line) &&
    doubtAbout(question) !== 'offTopic'
  );
}

export const scam = {
  content,
  detailsOf,
  needsWholeMessage: true,
  isUrgent: true,
  isSuggestedBy,

  draft({ question, topicId, say, answer }, { level }) {
    const warning = say?.[level] ?? content.wording('warning', level);
    const detail = say ? undefined : content.wording('steps', level);
    return {
      lead: answer && isATopicsOwn(question) ? answer.say[level] : warning,
      body: findTopic(topicId).passages[level],
      detail,
      warning: sentences(warning, detail),
    };
  },
};
