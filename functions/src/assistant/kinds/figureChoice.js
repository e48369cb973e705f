import { figuresLikelyFrom, figuresMentionedIn } from '../figures/mentions.js';
import { isFragment } from '../followUp.js';
import { says } from '../language/cues.js';
import { isAboutHistory } from '../language/question.js';
import { doubtAbout, isATopicsOwn, likeliestBesideTopics } from '../search/doubt.js';
import { findTopic } from '../../content/topics.js';
import { content, LIKENESS, otherTermCount, wantsAReading } from './wantsAReading.js';

const pointsAtATopic = (question, previous) =>
  question.referent && says(question, 'pointsBack') && previous.topicId !== 'bitcoin';

/** After "How is MACD built?", "And the signal line?" still wants an explanation. */
const continuesAnExplanation = (question, previous) =>
  previous?.kind.content.name === 'topic' &&
  says(question, 'whatAbout') &&
  question.matches[0]?.topic.id === previous.topicId &&
  question.named.length > 0 &&
  !says(question, 'now');

/** In "What is it at now?", "it" is the price only if the thread offers nothing else. */
function mentionedIn(question, previous) {
  const itIsTaken = pointsAtATopic(question, previous) && !content.says(question, 'thePrice');
  return figuresMentionedIn(question).filter((id) => id !== 'price' || !itIsTaken);
}

/** "Is it rush hour on the network?" names no figure, but is much like one's examples. */
export const plainlyLike = (question) =>
  question.referent ? [] : figuresLikelyFrom(question, LIKENESS.certain);

/** "Is that high?" or "And today?" asks for the figure of whatever the thread was about. */
function ofTheThread(question, previous) {
  const others = otherTermCount(question, content.phrase('itsReading'));
  const pointsBack = says(question, 'pointsBack');
  const leansOnIt = pointsBack || (question.referent && isFragment(question));
  const asksAgain = previous?.figureIds && pointsBack && question.isYesOrNo && others === 0;
  const asksForIt = content.says(question, 'itsReading') && others <= (leansOnIt ? 1 : 0);
  if (!asksAgain && !asksForIt) return [];
  return previous?.figureIds ?? [findTopic(previous?.topicId)?.figure].filter(Boolean);
}

/** Less likeness will do when no topic has a claim, and the least when no topic even fits. */
function looselyLike(question, previous) {
  const { named } = question;
  const doubt = doubtAbout(question);
  const isATopic = isATopicsOwn(question) || (!doubt && named.some(({ figure }) => !figure));
  const couldBeOurs =
    isFragment(question) || ['now', 'moneyTalk'].some((name) => says(question, name));
  if (isATopic || !couldBeOurs || pointsAtATopic(question, previous)) return [];

  const isLastGuess = (id) => doubt && named.length === 0 && id === likeliestBesideTopics(question);
  return figuresLikelyFrom(question, LIKENESS.slight).filter(
    (id) => question.likely[id] >= LIKENESS.fair || isLastGuess(id),
  );
}

/** The ids of the live figures that a question asks for. */
export function figuresAskedFor(question, previous) {
  if (isAboutHistory(question) || continuesAnExplanation(question, previous)) return [];
  const mentioned = mentionedIn(question, previous);
  if (mentioned.length > 0)
    return wantsAReading(question, mentioned) ? mentioned : plainlyLike(question);

  const guesses = [plainlyLike, ofTheThread, looselyLike].map((guess) => guess(question, previous));
  return guesses.find((ids) => ids.length > 0) ?? [];
}
