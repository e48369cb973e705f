import { shuffler } from 'd3-array';
import { randomLcg } from 'd3-random';

export const PASS_MARK = 60;

// An attempt is `{ seed, answers, showing, score }`. An answer is `{ questionId, choice, right }`,
// `showing` is the question whose feedback is open, and `score` is null until all are answered.
export const newAttempt = (seed) => ({ seed, answers: [], showing: null, score: null });

export const answerTo = (attempt, id) =>
  attempt.answers.find(({ questionId }) => questionId === id);

/** The index of the question on screen, or -1 when there is only the result left to see. */
export function currentQuestion(attempt, questionIds) {
  if (questionIds.includes(attempt.showing)) return questionIds.indexOf(attempt.showing);
  return attempt.score === null ? questionIds.findIndex((id) => !answerTo(attempt, id)) : -1;
}

/** The share of the lesson's questions that were right, or null while one is unanswered. */
export function scoreOf(attempt, questionIds) {
  const answers = questionIds.map((id) => answerTo(attempt, id));
  if (answers.includes(undefined)) return null;
  return Math.round((100 * answers.filter(({ right }) => right).length) / answers.length);
}

/** The order in which each question's options are shown. One seed always gives the same orders. */
export function optionOrders(questions, seed) {
  const shuffle = shuffler(randomLcg(seed));
  return questions.map(({ options }) => shuffle(options.map((_, index) => index)));
}
