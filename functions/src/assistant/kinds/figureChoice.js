import { figureContent } from '../figures/index.js';
import { figuresLikelyFrom, figuresMentionedIn, hasEverydayName } from '../figures/mentions.js';
import { says } from '../language/cues.js';
import { isAboutHistory, termsBeyond } from '../language/question.js';
import { doubtAbout, isATopicsOwn, likeliestBesideTopics } from '../search/doubt.js';
import { findTopic } from '../topics.js';
import { kindContent } from './content.js';

export const content = kindContent('figure');

const LIKELIHOOD = { certain: 0.65, fair: 0.45, slight: 0.1 };
const ANSWERED_BY_A_TOPIC = 0.6;
const MOST_OTHER_TERMS = 2;

const otherTermCount = (question, ...cueLists) =>
  termsBeyond(question, ...cueLists, content.phrase('reading')).length;

const pointsAtATopic = (question, previous) =>
  question.referent && says(question, 'pointsBack') && previous.topicId !== 'bitcoin';

function wantsItExplained(question, figureIds) {
  const has = (phrase) => content.says(question, phrase);
  const isBareName = question.matches[0]?.naming === 1 && !says(question, 'opensAQuestion');
  return (
    says(question, 'explanation') ||
    has('definition') ||
    (has('bareDefinition') && !has('particular') && !question.interval) ||
    (has('contrast') && figureIds.length > 1) ||
    (isATopicsOwn(question) && !isBareName)
  );
}

/** Tells "What is the RSI now?" from "How does RSI work?" and "What did the ban do to hash rate?". */
function wantsAReading(question, figureIds) {
  if (figureIds.some((id) => question.likely[id] >= LIKELIHOOD.fair)) return true;
  if (content.rulesOut(question)) return false;
  const all = [...Object.values(figureContent().figures), ...figureContent().groups];
  if (all.some(({ cues }) => cues.test(question.line))) return true;

  const others = otherTermCount(question, ...all.map(({ names }) => names));
  const isTimed = says(question, 'now') || question.periods.length > 0;
  if (isTimed && others <= MOST_OTHER_TERMS) return true;
  if (content.says(question, 'request') && !says(question, 'explanation')) return true;
  if (wantsItExplained(question, figureIds)) return false;
  if (others === 0) return true;

  // A figure's name in a question that no topic clearly answers most likely asks for its reading.
  const isAnswered = question.matches[0]?.focus >= ANSWERED_BY_A_TOPIC && !doubtAbout(question);
  return !isAnswered && !says(question, 'past') && (isTimed || !figureIds.every(hasEverydayName));
}

function figuresOfThread(question, previous) {
  const others = otherTermCount(question, content.phrase('itsReading'));
  const pointsBack = says(question, 'pointsBack');
  const asksAgain = previous?.figureIds && pointsBack && question.isYesOrNo && others === 0;
  const asksForIt = content.says(question, 'itsReading') && others <= (pointsBack ? 1 : 0);
  if (!asksAgain && !asksForIt) return undefined;

  const figure = findTopic(previous?.topicId)?.figure;
  return previous?.figureIds ?? (figure && [figure]);
}

function figuresByLikeness(question, previous) {
  const doubt = doubtAbout(question);
  const isATopic =
    isATopicsOwn(question) || (!doubt && question.named.some(({ figure }) => !figure));
  if (isATopic || pointsAtATopic(question, previous)) return [];

  const likely = figuresLikelyFrom(question, LIKELIHOOD.fair);
  if (likely.length > 0 || !doubt || question.named.length > 0) return likely;
  return figuresLikelyFrom(question, LIKELIHOOD.slight).filter(
    (id) => id === likeliestBesideTopics(question),
  );
}

/** The ids of the live figures that a question asks for. */
export function figuresAskedFor(question, previous) {
  if (isAboutHistory(question)) return [];
  // In "What is it at now?", "it" is the price only if the thread offers nothing else.
  const itIsTaken = pointsAtATopic(question, previous) && !content.says(question, 'thePrice');
  const mentioned = figuresMentionedIn(question).filter((id) => id !== 'price' || !itIsTaken);
  if (mentioned.length > 0 && wantsAReading(question, mentioned)) return mentioned;

  const certain = question.referent ? [] : figuresLikelyFrom(question, LIKELIHOOD.certain);
  if (certain.length > 0 || mentioned.length > 0) return certain;
  return figuresOfThread(question, previous) ?? figuresByLikeness(question, previous);
}
