import { says } from '../language/cues.js';
import { subjectOf } from '../language/words.js';

const OWN_WORDING = 0.75;
const MOSTLY_COVERED = 0.55;
const BARELY_COVERED = 0.4;
const CLEAR_LEAD = 0.8;
const FAINTLY_LIKELY = 0.05;
const SEEMS_ELSEWHERE_FROM = 0.3;

/** The certainty that an answer needs, and a hedged one, by whether Bitcoin is clearly the subject. */
const ON_SUBJECT = { sure: 0.54, near: 0.3 };
const SUBJECT_UNCLEAR = { sure: 0.66, near: 0.42 };

const certaintyOf = ({ closeness, wording, focus, coverage, naming }) =>
  (closeness + wording + focus + coverage) / 4 + naming / 5;

/** Whether a question is, nearly word for word, one that a topic lists. */
export const isATopicsOwn = ({ matches: [best] }) => best?.wording >= OWN_WORDING;

function isAboutBitcoin(question) {
  const { matches, referent, likely, named, hasJargon } = question;
  const { topic, naming, coverage } = matches[0];
  const isCovered = coverage > MOSTLY_COVERED;
  if (referent || says(question, 'onlyOurs') || (named.includes(topic) && (isCovered || hasJargon)))
    return true;
  if (likely.offTopic >= SEEMS_ELSEWHERE_FROM) return false;
  if (named.includes(topic) || (isCovered && says(question, 'moneyTalk'))) return true;
  return isCovered
    ? says(question, 'onSubject') || hasJargon
    : naming > 0 && says(question, 'moneyTalk');
}

function doubtOnSubject({ matches: [best, next], named, referent }) {
  const { sure } = named.includes(best.topic) || referent ? ON_SUBJECT : SUBJECT_UNCLEAR;
  const isCovered = best.coverage > MOSTLY_COVERED;
  const isNamedAndAhead = named.includes(best.topic) && !(next?.score > best.score * CLEAR_LEAD);
  if (isCovered && (certaintyOf(best) >= sure || isNamedAndAhead)) return undefined;
  return certaintyOf(best) >= ON_SUBJECT.near || isCovered || referent || isNamedAndAhead
    ? 'nearest'
    : 'unsure';
}

function doubtOtherwise(question) {
  const [best] = question.matches;
  const seemsElsewhere = question.likely.offTopic >= SEEMS_ELSEWHERE_FROM;
  if (certaintyOf(best) >= SUBJECT_UNCLEAR.sure && !seemsElsewhere) return undefined;
  if (certaintyOf(best) >= SUBJECT_UNCLEAR.near || (best.coverage === 1 && !seemsElsewhere))
    return 'guess';
  return seemsElsewhere || (best.coverage <= BARELY_COVERED && !says(question, 'moneyTalk'))
    ? 'offTopic'
    : 'unsure';
}

/**
 * Why the best topic cannot simply be given as the answer, if it cannot: it is only the 'nearest',
 * it is a 'guess' that the question is about Bitcoin at all, the engine is 'unsure' of any topic,
 * or the question is 'offTopic'.
 */
export function doubtAbout(question) {
  if (question.matches.length === 0) return 'offTopic';
  if (isATopicsOwn(question) || (question.referent && subjectOf(question.terms).length === 0))
    return undefined;
  return isAboutBitcoin(question) ? doubtOnSubject(question) : doubtOtherwise(question);
}

/** The kind or figure whose examples a question is most like, for when no topic fits it. */
export function likeliestBesideTopics({ likely: { topic, ...others } }) {
  const [[name, likelihood]] = Object.entries(others).sort((a, b) => b[1] - a[1]);
  return likelihood >= FAINTLY_LIKELY ? name : undefined;
}
