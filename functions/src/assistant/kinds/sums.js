import { findTopic } from '../../content/topics.js';
import { kindContent } from './content.js';

/**
 * A kind made of small sums. The first that `fits` what the question gives is written, followed by
 * its `note` from the kind's wording, or else by its topic's passage.
 */
export function sumsKind(name, givenIn, sums) {
  const content = kindContent(name);
  return {
    content,
    hasVariations: true,
    isASum: true,

    read(question) {
      const says = (phrase) => content.says(question, phrase);
      const given = givenIn(question, says);
      const sum = !content.rulesOut(question) && sums.find(({ fits }) => fits(given, says));
      return sum && { given, sum, topicId: sum.topicId };
    },

    draft: async ({ given, sum }, { market, level }) => ({
      lead: await sum.write(given, market),
      body: sum.note ? content.wording(sum.note, level) : findTopic(sum.topicId).passages[level],
    }),
  };
}
