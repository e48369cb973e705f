import { doubtAbout, isATopicsOwn, likeliestBesideTopics } from '../search/doubt.js';

const LIKELY_ENOUGH = 0.15;
const NAMES_A_TOPIC = 0.5;

function isSuspected(kind, question, previous) {
  const { name, file } = kind.content;
  const { hints, whenUnsure, vocabulary } = file();
  const { line, likely, matches, referent } = question;
  if (hints.test(line) || kind.isSuggestedBy?.(question)) return true;

  const isPlainlyATopic = isATopicsOwn(question) || matches[0]?.naming > NAMES_A_TOPIC;
  const doubt = doubtAbout(question);
  // "Come on, just tell me" presses the question before it.
  if (previous?.kind.content === kind.content && referent && (doubt || !isPlainlyATopic))
    return true;

  if (!doubt)
    return vocabulary.test(line) && likely[name] >= LIKELY_ENOUGH && !isPlainlyATopic && !referent;
  return (
    whenUnsure.test(line) || (vocabulary.test(line) && likeliestBesideTopics(question) === name)
  );
}

/**
 * A safety kind's second turn, once no sum or figure has taken the question. The less sure the
 * nearest topic is, the less it takes.
 */
export const suspected = (kind) => ({
  ...kind,
  read: (question, previous) =>
    !kind.content.rulesOut(question) &&
    isSuspected(kind, question, previous) &&
    kind.detailsOf(question),
});
