import { FIGURE_IDS, figureContent, readFigure } from '../figures/index.js';
import { valuesOf } from '../language/amounts.js';
import { says } from '../language/cues.js';
import { isAboutHistory, termsBeyond } from '../language/question.js';
import { sayIfMissing } from '../marketView.js';
import { paragraphs, sentences } from '../prose.js';
import { isATopicsOwn } from '../search/doubt.js';
import { findTopic } from '../topics.js';
import { kindContent } from './content.js';

const content = kindContent('figure');
const MOST_FIGURES = { beginner: 3, intermediate: 4, advanced: 4 };
const AVERAGE_LENGTH = /(?<= (?:ema|sma)?)(?:[5-9]|[1-9]\d|[12]\d\d)(?= (?!h ))/g;

const STATE_THE_PRICE = ['ema', 'sma', 'allTimeHigh', 'marketCap', 'range'];
const LIKELY_FROM = 0.5;

const isLikely = (question) => (id) => question.likely[id] >= LIKELY_FROM;

const entries = () => Object.entries(figureContent().figures);

export const figuresNamedIn = ({ line }) =>
  entries().flatMap(([id, { names, cues }]) => (names.test(line) || cues.test(line) ? id : []));

/** Tells "What is the RSI now?" from "How does RSI work?" and "What did the ban do to hash rate?". */
function wantsAReading(question, figureIds) {
  const all = [...Object.values(figureContent().figures), ...figureContent().groups];
  if (figureIds.some(isLikely(question))) return true;
  if (content.rulesOut(question)) return false;
  if (all.some(({ cues }) => cues.test(question.line))) return true;

  const rest = termsBeyond(question, ...all.map(({ names }) => names), content.phrase('reading'));
  if (says(question, 'now') || question.periods.length > 0) return rest.length <= 2;
  const isBareName = question.matches[0]?.naming === 1 && !says(question, 'opensAQuestion');
  const wantsATopic =
    (figureIds.length > 1 && content.says(question, 'contrast')) ||
    says(question, 'explanation') ||
    asksForADefinition(question) ||
    (isATopicsOwn(question) && !isBareName);
  return rest.length === 0 && !wantsATopic;
}

const asksForADefinition = (question) =>
  content.says(question, 'definition') ||
  (content.says(question, 'bareDefinition') &&
    !content.says(question, 'particular') &&
    !question.interval);

function figuresAskedFor(question, previous) {
  if (isAboutHistory(question)) return [];
  const { line } = question;
  const named = figuresNamedIn(question);
  const group = figureContent().groups.find(
    ({ names, cues }) => names.test(line) || cues.test(line),
  );
  const particular = named.filter(
    (id) => id !== 'price' || !named.some((other) => STATE_THE_PRICE.includes(other)),
  );
  const asked = group && named.every((id) => id === 'price') ? group.figures : particular;
  if (asked.length > 0) return wantsAReading(question, asked) ? asked : [];

  const asksForItsReading =
    content.says(question, 'itsReading') &&
    termsBeyond(question, content.phrase('itsReading'), content.phrase('reading')).length <=
      Number(says(question, 'pointsBack'));
  const threadFigure = findTopic(previous?.topicId)?.figure;
  const ofThread = asksForItsReading && (previous?.figureIds ?? (threadFigure && [threadFigure]));
  return ofThread || (isATopicsOwn(question) ? [] : FIGURE_IDS.filter(isLikely(question)));
}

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
        .slice(-MOST_FIGURES[level])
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
