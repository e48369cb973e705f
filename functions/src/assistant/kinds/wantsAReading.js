import { figureContent } from '../figures/index.js';
import { hasEverydayName } from '../figures/mentions.js';
import { says } from '../language/cues.js';
import { termsBeyond } from '../language/question.js';
import { doubtAbout, isATopicsOwn } from '../search/doubt.js';
import { kindContent } from './content.js';

export const content = kindContent('figure');

export const LIKENESS = { certain: 0.65, fair: 0.45, slight: 0.1 };
const ANSWERED_BY_A_TOPIC = 0.6;
const MOST_OTHER_TERMS = 2;

const figuresAndGroups = () => [
  ...Object.values(figureContent().figures),
  ...figureContent().groups,
];

const isTimed = (question) => says(question, 'now') || question.periods.length > 0;

/** How many terms are left without the given cues and the words that only ask for a reading. */
export const otherTermCount = (question, ...cueLists) =>
  termsBeyond(question, ...cueLists, content.phrase('reading')).length;

const countBeyondNames = (question) =>
  otherTermCount(question, ...figuresAndGroups().map(({ names }) => names));

/** The "flow" of "stock to flow" belongs to that topic's name, and not to the ETF flows. */
function isAboutAnotherTopic(question, figureIds) {
  const { matches, named, likely } = question;
  const best = matches[0]?.topic;
  if (!named.includes(best) || best.figure || says(question, 'today')) return false;
  const isTheirs = figureIds.some((id) => figureContent().figures[id].topic === best.id);
  return (
    !isTheirs && likely.topic >= LIKENESS.certain && named.length === 1 && !doubtAbout(question)
  );
}

/** "What is RSI?" shares most of its words with "What is RSI at?", and yet wants no reading. */
function isLikeItsExamples(question, figureIds) {
  const asksWhatItIs = content.says(question, 'bareDefinition') && isATopicsOwn(question);
  if ((asksWhatItIs || content.says(question, 'purpose')) && !isTimed(question)) return false;
  return figureIds.some((id) => question.likely[id] >= LIKENESS.fair);
}

const asksOutright = (question) =>
  (isTimed(question) && countBeyondNames(question) <= MOST_OTHER_TERMS) ||
  (content.says(question, 'request') && !says(question, 'explanation'));

function wantsItExplained(question, figureIds) {
  const has = (phrase) => content.says(question, phrase);
  const asksWhatItIs =
    has('definition') ||
    has('purpose') ||
    (has('bareDefinition') && !has('particular') && !question.interval);
  const asksHowTheyDiffer = has('contrast') && figureIds.length > 1;
  const isOnlyItsName = question.matches[0]?.naming === 1 && !says(question, 'opensAQuestion');
  const isListedInATopic = isATopicsOwn(question) && !isOnlyItsName;
  return says(question, 'explanation') || asksWhatItIs || asksHowTheyDiffer || isListedInATopic;
}

/** A figure's name in a question that no topic clearly answers most likely asks for its reading. */
function hasNoBetterAnswer(question, figureIds) {
  const isAnswered = question.matches[0]?.focus >= ANSWERED_BY_A_TOPIC && !doubtAbout(question);
  const isMeant = isTimed(question) || !figureIds.every(hasEverydayName);
  return isMeant && !isAnswered && !says(question, 'past');
}

/** Tells "What is the RSI now?" from "How does RSI work?" and "What did the ban do to hash rate?". */
export function wantsAReading(question, figureIds) {
  if (isLikeItsExamples(question, figureIds)) return true;
  if (content.rulesOut(question)) return false;
  if (figuresAndGroups().some(({ cues }) => cues.test(question.line))) return true;
  if (isAboutAnotherTopic(question, figureIds)) return false;
  if (asksOutright(question)) return true;
  if (wantsItExplained(question, figureIds)) return false;
  return countBeyondNames(question) === 0 || hasNoBetterAnswer(question, figureIds);
}
