import { subjectOf } from './rankTopics.js';

const SURE_FROM = 0.56;
const NEAR_FROM = 0.4;

const certaintyOf = ({ closeness, focus, coverage, naming }) =>
  (closeness + focus + coverage) / 3 + naming / 5;

/**
 * Why the best topic should not be given as the answer, if it should not: it is only the
 * 'nearest', the engine is 'unsure', or the question is 'offTopic'.
 */
export function doubtAbout({ matches: [best], terms, leansOnThread }, isOnSubject) {
  if (!best) return 'offTopic';
  if (leansOnThread && subjectOf(terms).length === 0) return undefined;

  const certainty = certaintyOf(best);
  if (certainty >= SURE_FROM) return undefined;
  const isAboutBitcoin = isOnSubject || leansOnThread || best.naming > 0;
  if (certainty >= NEAR_FROM) return isAboutBitcoin ? 'nearest' : 'unsure';
  return isAboutBitcoin ? 'unsure' : 'offTopic';
}
