import { readFigure } from '../figures/index.js';
import { figuresNamedIn } from '../figures/mentions.js';
import { unlessMissing } from '../marketView.js';
import { directAnswer, withoutVerdict } from '../search/directAnswer.js';
import { isATopicsOwn } from '../search/doubt.js';
import { kindContent } from './content.js';

/** A kind that is declined in a sentence, and then answered with what bears on the decision. */
function declinedKind(name) {
  const content = kindContent(name);

  function detailsOf(question) {
    const [{ topic, say, figure } = content.file().cases.at(-1), second] =
      content.casesFor(question);
    const answer = isATopicsOwn(question) && directAnswer(question.matches[0].topic, question);
    const figureId = figure && (figuresNamedIn(question).at(-1) ?? figure);
    return {
      topicId: topic,
      say,
      alsoSay: second?.say,
      figureId,
      answer: answer?.isSameQuestion ? answer : undefined,
    };
  }

  return {
    content,
    detailsOf,
    declines: true,

    async draft({ say, alsoSay, figureId, answer }, desk) {
      const figure = figureId && (await unlessMissing(readFigure(figureId, desk)));
      return {
        lead: content.wording('decline', desk.level),
        body: say[desk.level],
        detail: answer && withoutVerdict(answer.say[desk.level]),
        closing: figure?.text,
        aside: alsoSay?.[desk.level],
        cards: [figure?.card],
      };
    },
  };
}

export const order = declinedKind('order');
export const advice = declinedKind('advice');
export const forecast = declinedKind('forecast');
