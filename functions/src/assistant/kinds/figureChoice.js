import { FIGURE_IDS, figureContent } from '../figures/index.js';
import { says } from '../language/cues.js';
import { isAboutHistory, termsBeyond } from '../language/question.js';
import { doubtAbout, isATopicsOwn, likeliestBesideTopics } from '../search/doubt.js';
import { findTopic } from '../topics.js';
import { kindContent } from './content.js';

export const content = kindContent('figure');

const STATE_THE_PRICE = ['ema', 'sma', 'allTimeHigh', 'marketCap', 'range'];
const INDICATORS = ['rsi', 'macd', 'ema', 'sma', 'hashRate'];
const EVERYDAY_NAMES = ['price', 'medianFee', 'volume', 'allTimeHigh', 'marketCap', 'hashRate'];
const ANSWERED_BY_A_TOPIC = 0.6;
const LIKELY_FROM = 0.45;
const BEYOND_DOUBT = 0.65;
const HINTED_FROM = 0.1;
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
  if (group && (group.cues.test(question.line) || !named.some((id) => INDICATORS.includes(id)))) {
    return [...new Set([...named.filter((id) => id !== 'price'), ...group.figures])];
  }
  return named.length === 2 &&
    named.some((id) => STATE_THE_PRICE.includes(id)) &&
    !content.says(question, 'change')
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
  const isTimed = says(question, 'now') || question.periods.length > 0;
  if (isTimed && others <= MOST_OTHER_TERMS) return true;
  if (content.says(question, 'request') && !says(question, 'explanation')) return true;
  if (wantsItExplained(question, figureIds)) return false;
  // A figure's name in a question that no topic clearly answers most likely asks for its reading.
  const isParticular = figureIds.some((id) => !EVERYDAY_NAMES.includes(id));
  const isLoose =
    (question.matches[0]?.focus < ANSWERED_BY_A_TOPIC || doubtAbout(question)) &&
    !says(question, 'past');
  return others === 0 || (isLoose && (isParticular || isTimed));
}

function figuresOfThread(question, previous) {
  const others = termsBeyond(
    question,
    content.phrase('itsReading'),
    content.phrase('reading'),
  ).length;
  const pointsBack = says(question, 'pointsBack');
  const isAsked =
    content.says(question, 'itsReading') ||
    (previous?.figureIds && pointsBack && others === 0 && question.isYesOrNo);
  if (!isAsked || others > Number(pointsBack)) return undefined;
  const figure = findTopic(previous?.topicId)?.figure;
  return previous?.figureIds ?? (figure && [figure]);
}

const pointsAtATopic = (question, previous) =>
  question.referent && says(question, 'pointsBack') && previous.topicId !== 'bitcoin';

function figuresByLikeness(question, previous) {
  const namesSomethingElse = question.named.some(
    ({ figure, category }) => !figure && category !== 'wallets' && category !== 'etfs',
  );
  if (
    isATopicsOwn(question) ||
    pointsAtATopic(question, previous) ||
    (namesSomethingElse && !doubtAbout(question))
  )
    return [];
  const guess =
    doubtAbout(question) && question.named.length === 0 && likeliestBesideTopics(question);
  return FIGURE_IDS.filter(
    (id) => question.likely[id] >= (id === guess ? HINTED_FROM : LIKELY_FROM),
  );
}

/** The ids of the live figures that a question asks for. */
export function figuresAskedFor(question, previous) {
  if (isAboutHistory(question)) return [];
  // In "What is it at now?", "it" is the price only if the thread offers nothing else.
  const itIsTaken = pointsAtATopic(question, previous) && !content.says(question, 'thePrice');
  const mentioned = figuresMentioned(question).filter((id) => id !== 'price' || !itIsTaken);
  if (mentioned.length > 0 && wantsAReading(question, mentioned)) return mentioned;
  const certain = FIGURE_IDS.filter(
    (id) => question.likely[id] >= BEYOND_DOUBT && !question.referent,
  );
  if (certain.length > 0 || mentioned.length > 0) return certain;
  return figuresOfThread(question, previous) ?? figuresByLikeness(question, previous);
}

/** The figures that a question may be after, to be given with a topic's answer. */
export function figuresHintedBy(question, isInDoubt) {
  if (isAboutHistory(question)) return [];
  const isWorthAdding = (id) => !EVERYDAY_NAMES.includes(id) || isInDoubt || says(question, 'now');
  const hinted = [
    ...figuresNamedIn(question).filter(isWorthAdding),
    ...FIGURE_IDS.filter((id) => question.likely[id] >= HINTED_FROM),
  ];
  // Of all that an unclear question about today may be after, the price is the likeliest.
  return hinted.length === 0 && isInDoubt && content.says(question, 'today') ? ['price'] : hinted;
}
