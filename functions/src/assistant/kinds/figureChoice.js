import { FIGURE_IDS, figureContent } from '../figures/index.js';
import { says } from '../language/cues.js';
import { isAboutHistory, termsBeyond } from '../language/question.js';
import { doubtAbout, isATopicsOwn, likeliestBesideTopics } from '../search/doubt.js';
import { findTopic } from '../topics.js';
import { kindContent } from './content.js';

export const content = kindContent('figure');

const STATE_THE_PRICE = ['ema', 'sma', 'allTimeHigh', 'marketCap', 'range'];
const LIKELY_FROM = 0.5;
const MOST_OTHER_TERMS = 2;

const mentionedIn =
  (line) =>
  ({ names, cues }) =>
    names.test(line) || cues.test(line);

export const figuresNamedIn = ({ line }) =>
  FIGURE_IDS.filter((id) => mentionedIn(line)(figureContent().figures[id]));

function figuresMentioned(question) {
  const named = figuresNamedIn(question);
  const group = figureContent().groups.find(mentionedIn(question.line));
  if (group && named.every((id) => id === 'price')) return group.figures;
  return named.some((id) => STATE_THE_PRICE.includes(id))
    ? named.filter((id) => id !== 'price')
    : named;
}

function wantsItExplained(question, figureIds) {
  const isBareName = question.matches[0]?.naming === 1 && !says(question, 'opensAQuestion');
  const isWhatIs =
    content.says(question, 'bareDefinition') &&
    !content.says(question, 'particular') &&
    !question.interval;
  return (
    isWhatIs ||
    says(question, 'explanation') ||
    content.says(question, 'definition') ||
    (figureIds.length > 1 && content.says(question, 'contrast')) ||
    (isATopicsOwn(question) && !isBareName)
  );
}

/** Tells "What is the RSI now?" from "How does RSI work?" and "What did the ban do to hash rate?". */
function wantsAReading(question, figureIds) {
  if (figureIds.some((id) => question.likely[id] >= LIKELY_FROM)) return true;
  if (content.rulesOut(question)) return false;
  const all = [...Object.values(figureContent().figures), ...figureContent().groups];
  if (all.some(({ cues }) => cues.test(question.line))) return true;

  const others = termsBeyond(
    question,
    ...all.map(({ names }) => names),
    content.phrase('reading'),
  ).length;
  if (says(question, 'now') || question.periods.length > 0) return others <= MOST_OTHER_TERMS;
  return (
    others <= (figureIds.length > 1 || question.interval ? 1 : 0) &&
    !wantsItExplained(question, figureIds)
  );
}

function figuresOfThread(question, previous) {
  const others = termsBeyond(
    question,
    content.phrase('itsReading'),
    content.phrase('reading'),
  ).length;
  if (!content.says(question, 'itsReading') || others > Number(says(question, 'pointsBack')))
    return undefined;
  const figure = findTopic(previous?.topicId)?.figure;
  return previous?.figureIds ?? (figure && [figure]);
}

function figuresByLikeness(question) {
  if (isATopicsOwn(question)) return [];
  const guess =
    doubtAbout(question) && says(question, 'moneyTalk') && likeliestBesideTopics(question);
  return FIGURE_IDS.filter((id) => id === guess || question.likely[id] >= LIKELY_FROM);
}

/** The ids of the live figures that a question asks for. */
export function figuresAskedFor(question, previous) {
  if (isAboutHistory(question)) return [];
  const mentioned = figuresMentioned(question);
  if (mentioned.length > 0) return wantsAReading(question, mentioned) ? mentioned : [];
  return figuresOfThread(question, previous) ?? figuresByLikeness(question);
}
