import { says } from '../language/cues.js';
import { subjectOf } from '../language/words.js';

const OWN_WORDING = 0.75;
const OWN_TERMS = 0.75;
const MOSTLY_COVERED = 0.55;
const BARELY_COVERED = 0.4;
const CLEAR_LEAD = 0.8;
const FAINTLY_LIKELY = 0.05;
const SEEMS_ELSEWHERE_FROM = 0.3;

/** The certainty that a topic needs to be the answer, or to be offered with a hedge. */
const CERTAINTY = { sure: 0.66, sureIfNamed: 0.54, guess: 0.42, nearest: 0.3 };

/** Many topics hold any one or two words, so covering that few counts for less. */
function certaintyOf(question) {
  const { closeness, wording, focus, coverage, naming } = question.matches[0];
  const leavesSubjectUnsaid = question.referent || says(question, 'pointsBack');
  const weight = leavesSubjectUnsaid ? 1 : Math.min(1, (subjectOf(question.terms).length + 1) / 4);
  return (closeness + wording + (focus + coverage) * weight) / 4 + naming / 5;
}

/** Whether a question is, nearly word for word, one that a topic lists. */
export const isATopicsOwn = ({ matches: [best] }) => best?.wording >= OWN_WORDING;

/** Whether a question names its nearest topic, or is in much the same terms as one of its own. */
export const isClaimedByATopic = ({ matches: [best], named }) =>
  named.includes(best?.topic) || best?.closeness >= OWN_TERMS;

export const seemsElsewhere = ({ likely }) => likely.offTopic >= SEEMS_ELSEWHERE_FROM;

/** What speaks for the best topic. */
function evidenceIn(question) {
  const [best, next] = question.matches;
  return {
    certainty: certaintyOf(question),
    coverage: best.coverage,
    isCovered: best.coverage > MOSTLY_COVERED,
    isNamed: question.named.includes(best.topic),
    isAhead: !next || next.score <= best.score * CLEAR_LEAD,
  };
}

/** A topic's name alone does not show it: candles, forks and whales have other lives. */
function isAboutBitcoin(question) {
  const { isNamed, isCovered } = evidenceIn(question);
  const { referent, hasJargon } = question;
  if (referent || says(question, 'onlyOurs') || (isNamed && (isCovered || hasJargon))) return true;
  const soundsLikeOurs = hasJargon || says(question, 'moneyTalk');
  return soundsLikeOurs && (isNamed || isCovered) && !seemsElsewhere(question);
}

function doubtOnSubject(question) {
  const { certainty, isCovered, isNamed, isAhead } = evidenceIn(question);
  const needed = isNamed || question.referent ? CERTAINTY.sureIfNamed : CERTAINTY.sure;
  const standsOut = isNamed && isAhead;
  if (isCovered && (certainty >= needed || standsOut)) return undefined;
  const isNear = certainty >= CERTAINTY.nearest || isCovered || standsOut || question.referent;
  return isNear ? 'nearest' : 'unsure';
}

function doubtWithSubjectUnclear(question) {
  const { certainty, coverage, isNamed } = evidenceIn(question);
  if (seemsElsewhere(question)) return certainty >= CERTAINTY.guess ? 'guess' : 'offTopic';
  if (certainty >= CERTAINTY.sure) return undefined;
  if (certainty >= CERTAINTY.guess || coverage === 1 || isNamed) return 'guess';
  return coverage > BARELY_COVERED || says(question, 'moneyTalk') ? 'unsure' : 'offTopic';
}

/**
 * Why the best topic cannot simply be given as the answer, if it cannot: it is only the 'nearest',
 * it is a 'guess' that the question is about Bitcoin at all, the engine is 'unsure' of any topic,
 * or the question is 'offTopic'.
 */
export function doubtAbout(question) {
  if (question.matches.length === 0) return 'offTopic';
  const onlyPointsBack = question.referent && subjectOf(question.terms).length === 0;
  if (isATopicsOwn(question) || onlyPointsBack) return undefined;
  return isAboutBitcoin(question) ? doubtOnSubject(question) : doubtWithSubjectUnclear(question);
}

/** The kind or figure whose examples a question is most like, for when no topic fits it. */
export function likeliestBesideTopics({ likely: { topic, ...others } }) {
  const [[name, likelihood]] = Object.entries(others).sort((a, b) => b[1] - a[1]);
  return likelihood >= FAINTLY_LIKELY ? name : undefined;
}
