import { isLocked } from '@satlight/core/lessons';
import { LEVELS, stepLevel } from '@satlight/core/levels';
import { greatest, least, max, mean, sum } from 'd3-array';

import { currentQuestion } from './quiz.js';

// Every figure is worked out from today's courses and the saved records, and none is stored.

function statusOf(record) {
  if (!record) return 'new';
  if (record.completedAt) return 'passed';
  return record.attempts > 0 ? 'retry' : 'started';
}

function lessonStanding(lesson, record) {
  const { minutes, questionIds } = lesson;
  const inQuiz = record?.attempt?.score === null;
  return {
    ...lesson,
    record,
    status: statusOf(record),
    minutesLeft: Math.max(1, Math.round(minutes * (1 - (record?.position ?? 0)))),
    questionNumber: inQuiz ? currentQuestion(record.attempt, questionIds) + 1 : 0,
  };
}

function totalsOf(lessons) {
  const passed = lessons.filter(({ status }) => status === 'passed').length;
  return {
    lessons,
    passed,
    finished: passed > 0 && passed === lessons.length,
    // Rounding must not show 100% with a lesson still to go.
    percent:
      passed === lessons.length ? 100 : Math.min(Math.round((100 * passed) / lessons.length), 99),
    average: mean(lessons, ({ record }) => record?.quizScore),
  };
}

export function courseStanding(course, progress, limits) {
  const lessons = course.lessons.map((lesson, index) =>
    lessonStanding(
      { ...lesson, courseId: course.id, number: index + 1 },
      progress.lessons[lesson.id],
    ),
  );
  return {
    ...course,
    ...totalsOf(lessons),
    locked: course.locked ?? isLocked(course, limits),
    minutes: sum(lessons, ({ minutes }) => minutes),
    lastPassedAt: max(lessons, ({ record }) => record?.completedAt),
  };
}

const groupOf = (courses) => ({ courses, ...totalsOf(courses.flatMap(({ lessons }) => lessons)) });

/** Where the learner stands in each lesson, course and level, and overall. */
export function standingOf(outlines, progress, limits) {
  const courses = outlines.map((course) => courseStanding(course, progress, limits));
  const levels = LEVELS.map((level) => ({
    level,
    ...groupOf(courses.filter((course) => course.level === level)),
  }));
  return {
    ...groupOf(courses),
    levels: levels.filter(({ lessons }) => lessons.length > 0),
    openLessons: courses.flatMap(({ locked, lessons }) => (locked ? [] : lessons)),
  };
}

/** The courses with the best and the worst quiz average, once they differ. */
export function strongestAndWeakest({ courses }) {
  const [strongest, weakest] = [greatest, least].map((pick) =>
    pick(courses, ({ average }) => average),
  );
  return Math.round(strongest?.average) > Math.round(weakest?.average)
    ? { strongest, weakest }
    : undefined;
}

/** The level above the highest finished one, if the assistant is set lower than that. */
export function levelEarned({ levels }, assistantLevel) {
  const top = levels.filter(({ finished }) => finished).at(-1)?.level;
  const earned = top && (stepLevel(top, 1) ?? top);
  return LEVELS.indexOf(earned) > LEVELS.indexOf(assistantLevel) ? earned : undefined;
}
