import { says } from '../language/cues.js';
import { subjectOf } from '../language/words.js';

const OWN_WORDING = 0.75;
const MOSTLY_COVERED = 0.55;
const FAINTLY_LIKELY = 0.04;
const SEEMS_ELSEWHERE_FROM = 0.3;

/** The certainty that an answer needs, and a hedged one, by whether Bitcoin is clearly the subject. */
const ON_SUBJECT = { sure: 0.54, near: 0.3 };
const SUBJECT_UNCLEAR = { sure: 0.66, near: 0.42 };

const certaintyOf = ({ closeness, wording, focus, coverage, naming }) =>
  (closeness + wording + focus + coverage) / 4 + naming / 5;

/** Whether a question is, nearly word for word, one that a topic lists. */
export const isATopicsOwn = ({ matches: [best] }) => best?.wording >= OWN_WORDING;

/**
 * Why the best topic cannot simply be given as the answer, if it cannot: it is only the 'nearest',
 * it is a 'guess' that the question is about Bitcoin at all, the engine is 'unsure' of any topic,
 * or the question is 'offTopic'.
 */
export function doubtAbout(question) {
  const { matches, terms, referent, likely, hasJargon } = question;
  const [best] = matches;
  if (!best) return 'offTopic';
  if (isATopicsOwn(question) || (referent && subjectOf(terms).length === 0)) return undefined;

  const certainty = certaintyOf(best);
  const seemsElsewhere = likely.offTopic >= SEEMS_ELSEWHERE_FROM;
  const isOurs = best.naming > 0 || (hasJargon && best.coverage > MOSTLY_COVERED);
  if (says(question, 'onSubject') || referent || best.naming === 1 || (isOurs && !seemsElsewhere)) {
    if (certainty >= ON_SUBJECT.sure && best.coverage > MOSTLY_COVERED) return undefined;
    return certainty >= ON_SUBJECT.near || best.coverage > MOSTLY_COVERED || referent
      ? 'nearest'
      : 'unsure';
  }
  if (certainty >= SUBJECT_UNCLEAR.sure && !seemsElsewhere) return undefined;
  return certainty >= SUBJECT_UNCLEAR.near || (best.coverage === 1 && !seemsElsewhere)
    ? 'guess'
    : 'offTopic';
}

/** The kind or figure whose examples a question is most like, for when no topic fits it. */
export function likeliestBesideTopics({ likely: { topic, ...others } }) {
  const [[name, likelihood]] = Object.entries(others).sort((a, b) => b[1] - a[1]);
  return likelihood >= FAINTLY_LIKELY ? name : undefined;
}
