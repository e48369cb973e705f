import { sentences } from '../prose.js';
import { findTopic } from '../topics.js';
import { kindContent } from './content.js';

const content = kindContent('scam');
const GENERAL_TOPIC = 'spotting-scams';

export const scam = {
  content,
  needsWholeMessage: true,

  read(question) {
    const tellsOfOne =
      question.matches[0]?.topic.scam &&
      content.says(question, 'story') &&
      !content.says(question, 'general');
    if (!content.fits(question) && !tellsOfOne) return undefined;

    const known = content.caseFor(question);
    const nearest = question.matches.find(({ topic }) => topic.scam);
    return { topicId: known?.topic ?? nearest?.topic.id ?? GENERAL_TOPIC, say: known?.say };
  },

  draft({ topicId, say }, { level }) {
    const lead = say?.[level] ?? content.wording('warning', level);
    const detail = say ? undefined : content.wording('steps', level);
    const body = findTopic(topicId).passages[level];
    return { lead, body, detail, warning: sentences(lead, detail) };
  },
};
