import { isLocked } from '@satlight/core/lessons';
import { LEVELS, stepLevel } from '@satlight/core/levels';
import { max, mean, sum } from 'd3-array';

import { askedIn, currentQuestion } from './quiz.js';

// Every figure is worked out from today's courses and the saved records, and none is stored.

function statusOf(record) {
  if (record?.completedAt) return 'passed';
  if (!record?.opened) return 'new';
  return record.attempts > 0 ? 'retry' : 'started';
}

/** Where an attempt that is under way stands. A retake is not under way until its first answer. */
function quizPlace(lesson, { attempt, completedAt } = {}) {
  if (attempt?.score !== null || (completedAt && attempt.answers.length === 0)) return undefined;
  const asked = askedIn(attempt, lesson);
  return { questionNumber: currentQuestion(attempt, asked) + 1, questionCount: asked.length };
}

const lessonStanding = (lesson, record) => ({
  ...lesson,
  ...quizPlace(lesson, record),
  record,
  status: statusOf(record),
  minutesLeft: Math.max(1, Math.round(lesson.minutes * (1 - (record?.position ?? 0)))),
  resultUnseen: Boolean(record?.attempt?.showing) && record.attempt.score !== null,
});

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
    testScore: progress.testScores[course.id],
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

/** The level above the highest finished one, if the assistant is set lower than that. */
export function levelEarned({ levels }, assistantLevel) {
  const top = levels.filter(({ finished }) => finished).at(-1)?.level;
  const earned = top && (stepLevel(top, 1) ?? top);
  return LEVELS.indexOf(earned) > LEVELS.indexOf(assistantLevel) ? earned : undefined;
}
