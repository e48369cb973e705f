import { says } from '../language/cues.js';
import { doubtAbout } from '../search/doubt.js';
import { kindContent } from './content.js';
import { plainlyLike } from './figureChoice.js';

const content = kindContent('offTopic');
const BEYOND_DOUBT = 0.85;
const FAIRLY_SURE = 0.6;
const NAMES_A_TOPIC = 0.6;

const offTopicWhen = (wording, isOffTopic) => ({
  content,
  read: (question) => isOffTopic(question) && { doubt: 'offTopic' },
  draft: (_reading, { level }) => ({ lead: content.wording(wording, level), isUnanswered: true }),
});

const continuesTheThread = (question) =>
  question.referent && (!doubtAbout(question) || question.likely.offTopic < FAIRLY_SURE);

const isOurs = (question) =>
  says(question, 'onlyOurs') || plainlyLike(question).length > 0 || continuesTheThread(question);

/** A question that is plainly about something else. */
export const elsewhere = offTopicWhen('decline', (question) => {
  if (!content.fits(question) || isOurs(question)) return false;
  if (question.likely.offTopic >= BEYOND_DOUBT) return true;
  if (question.matches[0]?.naming >= NAMES_A_TOPIC || question.named.length > 1) return false;
  return (
    content.file().cues.test(question.line) ||
    (doubtAbout(question) && !says(question, 'moneyWords'))
  );
});

/** A question that has nothing in common with any topic. */
export const unrelated = offTopicWhen('unknown', (question) => doubtAbout(question) === 'offTopic');
