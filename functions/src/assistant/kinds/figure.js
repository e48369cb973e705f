import { figureContent, readFigure } from '../figures/index.js';
import { valuesOf } from '../language/amounts.js';
import { says } from '../language/cues.js';
import { sayIfMissing } from '../marketView.js';
import { paragraphs, sentences } from '../../content/prose.js';
import { findTopic } from '../../content/topics.js';
import { figuresAskedFor } from './figureChoice.js';
import { content } from './wantsAReading.js';

const MOST_FIGURES = 4;
/** A moving average's length, from 5 to 299, as in "the 200-day" or "EMA 50". */
const AVERAGE_LENGTH = /(?<= )(?:[5-9]|[1-9]\d|[12]\d\d)(?= (?!h ))/g;

function verdictOn(question, { claims: ownClaims, measure }) {
  const [mark] = valuesOf(question, 'bare', 'money', 'price');
  const claims = {
    ...ownClaims,
    ...(measure && mark && { above: measure > mark, below: measure < mark }),
  };
  const made = Object.keys(claims).filter((name) =>
    figureContent().claims[name].test(question.line),
  );
  if (!question.isYesOrNo || says(question, 'negation') || made.length !== 1) return undefined;
  return claims[made[0]] ? 'Yes.' : 'No.';
}

export const figure = {
  content,
  takesListedQuestions: true,
  hasVariations: true,

  read(question, previous) {
    const figureIds = figuresAskedFor(question, previous);
    if (figureIds.length === 0) return undefined;
    const lengths =
      (question.variation ?? question).line.match(AVERAGE_LENGTH) ??
      question.line.match(AVERAGE_LENGTH);
    return {
      figureIds,
      topicId: figureContent().figures[figureIds.at(-1)].topic,
      interval: question.interval ?? previous?.interval,
      lengths: lengths?.slice(0, 2).map(Number),
    };
  },

  async draft({ question, figureIds, topicId, interval, lengths }, desk) {
    const { level } = desk;
    const figures = await Promise.all(
      figureIds
        .slice(-MOST_FIGURES)
        .map((id) => readFigure(id, desk, { interval, lengths }).catch(sayIfMissing)),
    );
    const { meaning = findTopic(topicId).passages, followUps } =
      figureContent().figures[figureIds.at(-1)];
    const [only] = figures.length === 1 ? figures : [];

    return {
      lead: sentences(
        only && verdictOn(question, only),
        paragraphs(...figures.map(({ text }) => text)),
      ),
      body: only ? meaning[level] : content.wording('together', level),
      cards: figures.map(({ card }) => card),
      followUps,
    };
  },
};
