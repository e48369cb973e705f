import { QUIZ_SIZE } from '@satlight/core/lessons';
import { shuffler, sort } from 'd3-array';
import { randomLcg } from 'd3-random';

export const PASS_MARK = 60;

/** Returns `shuffle(items)`, which makes a mixed copy. One seed always gives the same orders. */
export function shuffleWith(seed) {
  const shuffle = shuffler(randomLcg(seed));
  return (items) => shuffle([...items]);
}

export const idsInBank = ({ questionIds, bankIds = [] }) => [...questionIds, ...bankIds];

/**
 * The questions of a new attempt. A first one has the five that the editor put first. A later one
 * avoids the last attempt's, and then those that are already in the review.
 */
export function drawQuestions(lesson, { attempt, cards }, seed) {
  const lastAsked = attempt?.answers.map(({ questionId }) => questionId) ?? [];
  const ids = attempt ? shuffleWith(seed)(idsInBank(lesson)) : idsInBank(lesson);
  const staleness = (id) => 2 * lastAsked.includes(id) + Object.hasOwn(cards, id);
  return sort(ids, staleness).slice(0, QUIZ_SIZE);
}

// An attempt is `{ seed, drawn, answers, showing, score }`. An answer is `{ questionId, choice, right }`,
// `showing` is the question whose feedback is open, and `score` is null until all are answered.

/** An attempt's questions, less any that an editor has removed. One begun without a draw has the first five. */
export function askedIn({ drawn = [] }, lesson) {
  const remaining = drawn.filter((id) => idsInBank(lesson).includes(id));
  return remaining.length > 0 ? remaining : lesson.questionIds;
}

export const answerTo = (attempt, id) =>
  attempt.answers.find(({ questionId }) => questionId === id);

/** The index of the question on screen, or -1 when there is only the result left to see. */
export function currentQuestion(attempt, questionIds) {
  if (questionIds.includes(attempt.showing)) return questionIds.indexOf(attempt.showing);
  return attempt.score === null ? questionIds.findIndex((id) => !answerTo(attempt, id)) : -1;
}

export const percentRight = (answers) =>
  Math.round((100 * answers.filter(({ right }) => right).length) / answers.length);

/** The share of the attempt's questions that were right, or null while one is unanswered. */
export function scoreOf(attempt, questionIds) {
  const answers = questionIds.map((id) => answerTo(attempt, id));
  return answers.includes(undefined) ? null : percentRight(answers);
}

/** The order in which each question's options are shown. */
export function optionOrders(questions, seed) {
  const shuffle = shuffleWith(seed);
  return questions.map(({ options }) => shuffle(options.keys()));
}
