import { withReferent } from '../followUp.js';
import { says } from '../language/cues.js';
import { entryOf } from '../search/topicIndex.js';
import { kindContent } from './content.js';

export const content = kindContent('topic');

const wantsAnUntrackedFigure = (question) =>
  content.phrase('untracked').test(withReferent(question)) && content.says(question, 'liveReading');

/** Several amounts, not all of which the topic mentions, were most likely given for a sum. */
function wantsAnUnknownSum(question) {
  if (question.isYesOrNo || says(question, 'explanation')) return false;
  const { terms } = entryOf(question.matches[0].topic.id);
  const given = question.amounts.filter(({ isImplied }) => !isImplied);
  const hasNewAmount = given.some(({ value }) => !terms.has(String(value)));
  return given.length > 1 && hasNewAmount && content.says(question, 'sum');
}

/** The wording to open with, when a question wants something that its topic cannot give. */
export function caveatFor(question) {
  if (wantsAnUntrackedFigure(question)) return 'untracked';
  return wantsAnUnknownSum(question) ? 'unworked' : undefined;
}
