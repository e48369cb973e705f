import { questionsOf } from '@satlight/core/lessons';
import { LEVELS } from '@satlight/core/levels';
import { sort } from 'd3-array';

import { percentRight, shuffleWith } from './quiz.js';

// The course test and the placement check. Both take whole courses, and each question that they
// give comes with its `lesson`.

const TEST_SIZE = 10;
export const PLACEMENT_SIZE = 10;
const COURSES_PER_LEVEL = 4;
const RIGHT_TO_RISE = 3;
const WRONG_TO_FALL = 2;
const WRONG_TO_STOP = 3;
const KNOWN_FROM_PERCENT = 75;

/** One item from each list, then a second from each, and so on. */
const dealtFrom = (lists) =>
  sort(
    lists.flatMap((list) => [...list.entries()]),
    ([round]) => round,
  ).map(([, item]) => item);

const mixedQuestions = ({ id: courseId, lessons }, shuffle) =>
  dealtFrom(
    shuffle(lessons).map((lesson) =>
      shuffle(questionsOf(lesson)).map((question) => ({
        ...question,
        lesson: { ...lesson, courseId },
      })),
    ),
  );

/** A test asks about every lesson of its course. */
export const testSize = ({ lessons }) =>
  Math.min(Math.max(TEST_SIZE, lessons.length), lessons.flatMap(questionsOf).length);

export const testQuestions = (course, seed) =>
  mixedQuestions(course, shuffleWith(seed)).slice(0, testSize(course));

/** The open courses that the placement check draws on. */
export const placementCourses = (courses) =>
  LEVELS.flatMap((level) =>
    courses
      .filter((course) => course.level === level && !course.locked)
      .slice(0, COURSES_PER_LEVEL),
  );

/**
 * The questions behind `answers`, and one more unless the check is over. It rises a level after
 * three right answers in a row, falls after two wrong ones, and stops early for a plain beginner.
 */
export function placementQuestions(courses, answers, seed) {
  const shuffle = shuffleWith(seed);
  const piles = LEVELS.map((level) =>
    dealtFrom(
      courses
        .filter((course) => course.level === level)
        .map((course) => mixedQuestions(course, shuffle)),
    ).map((question) => ({ ...question, level })),
  ).filter((pile) => pile.length > 0);

  const asked = [piles[0]?.shift()];
  let [rung, run, basicsMissed] = [0, 0, 0];
  for (const { right } of answers) {
    run = right ? Math.max(run, 0) + 1 : Math.min(run, 0) - 1;
    if (rung === 0 && !right) basicsMissed += 1;
    if (basicsMissed === WRONG_TO_STOP || asked.length === PLACEMENT_SIZE) break;

    const move = (run === RIGHT_TO_RISE) - (run === -WRONG_TO_FALL);
    if (move && piles[rung + move]) [rung, run] = [rung + move, 0];
    asked.push(piles[rung].shift());
  }
  return asked.filter(Boolean);
}

/** The first level that the answers do not show to be known, and the lesson to begin with. */
export function placementResult({ courses }, questions, answers) {
  const marked = questions.map((question, index) => ({ ...question, ...answers[index] }));
  const answersAt = (level) => marked.filter((answer) => answer.level === level);
  const isKnown = (level) =>
    answersAt(level).length >= RIGHT_TO_RISE &&
    percentRight(answersAt(level)) >= KNOWN_FROM_PERCENT;
  const level = LEVELS.find((each) => !isKnown(each)) ?? LEVELS.at(-1);

  const distance = (course) => Math.abs(LEVELS.indexOf(course.level) - LEVELS.indexOf(level));
  const wasMissed = ({ id }) => marked.some(({ lesson, right }) => lesson.id === id && !right);
  // A beginner starts at the beginning. Anyone else starts at the first gap that showed.
  const isGap = (lesson) => level !== LEVELS[0] && wasMissed(lesson);
  const unpassed = sort(
    courses.filter(({ locked }) => !locked),
    distance,
  ).flatMap(({ lessons }) => lessons.filter(({ status }) => status !== 'passed'));

  return {
    level,
    lesson: unpassed.find(isGap) ?? unpassed[0],
    levels: LEVELS.map((each) => ({ level: each, answers: answersAt(each) })).filter(
      (group) => group.answers.length > 0,
    ),
  };
}
