import { says } from '../language/cues.js';
import { doubtAbout } from '../search/doubt.js';
import { kindContent } from './content.js';

const content = kindContent('offTopic');
const NAMES_A_TOPIC = 0.6;

export const offTopic = {
  content,

  read(question) {
    const isOurs = says(question, 'onSubject') || question.matches[0]?.naming >= NAMES_A_TOPIC;
    const isElsewhere = doubtAbout(question) === 'offTopic' || (content.fits(question) && !isOurs);
    return isElsewhere && { doubt: 'offTopic' };
  },

  draft: (_reading, { level }) => ({ lead: content.wording('decline', level), isUnanswered: true }),
};
