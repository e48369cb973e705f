import { says } from '../language/cues.js';
import { isCertain, isLikely, isPlain, isPossible, isProbable } from './suspicion.js';

const takingOnly = (isCase) => (kind) => ({
  ...kind,
  read: (question, previous) => isCase(kind, question, previous) && kind.detailsOf(question),
});

/** A safety kind's first turn, on its cues. */
export const plainly = takingOnly(isPlain);

/** Its second, on likeness to its examples, once the other safety kinds' cues have been tried. */
export const certainly = takingOnly(isCertain);

/** Its last, once no sum or figure has taken the question. */
export const suspected = takingOnly(isProbable);

function needsCaution(kind, question, took) {
  const isNeedless = took.isUrgent || (kind.declines && took.declines);
  if (isNeedless || !isPossible(kind, question)) return false;
  // Sums are full of words such as "bought" and "profit", which hint at nothing there.
  return !took.isASum || isLikely(kind, question) || says(question, 'whatToDo');
}

/** A merely possible case keeps the answer of the kind that `took` it, and gains a line of caution. */
export const cautionFor = (question, took, safetyKinds) =>
  safetyKinds.find((kind) => needsCaution(kind, question, took))?.content;
