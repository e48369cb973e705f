import { readFigure } from '../figures/index.js';
import { unlessMissing } from '../marketView.js';
import { kindContent } from './content.js';
import { figuresNamedIn } from './figure.js';

/** A kind that is declined in a sentence, and then answered with what bears on the decision. */
function declinedKind(name, alsoFits = () => false) {
  const content = kindContent(name);
  return {
    content,
    declines: true,

    read(question) {
      if (!content.fits(question) && !alsoFits(question, content)) return undefined;
      const { topic, say, figure } = content.caseFor(question) ?? content.file().cases.at(-1);
      return {
        topicId: topic,
        say,
        figureId: figure && (figuresNamedIn(question).at(-1) ?? figure),
      };
    },

    async draft({ say, figureId }, desk) {
      const figure = figureId && (await unlessMissing(readFigure(figureId, desk)));
      return {
        lead: content.wording('decline', desk.level),
        body: say[desk.level],
        closing: figure?.text,
        cards: [figure?.card],
      };
    },
  };
}

export const advice = declinedKind('advice');

export const forecast = declinedKind(
  'forecast',
  (question, content) =>
    question.periods[0]?.from > question.today &&
    content.says(question, 'price') &&
    !content.rulesOut(question),
);

export const order = declinedKind('order');
