import { isoTime } from '@satlight/core/time';

import { clamp } from '../clamp.js';
import { dayOf, NO_ACTIVITY, recordActivity, USUAL_GOAL } from './activity.js';
import { lessonMastery } from './mastery.js';
import { answerTo, askedIn, drawQuestions, PASS_MARK, percentRight, scoreOf } from './quiz.js';
import { reschedule } from './review.js';

// Each step takes the progress and an event, and returns the new progress. Records are kept by
// lesson id alone, so a lesson keeps its record wherever an editor moves it.

export const TEST_PASS_MARK = 80;

// Shares of a lesson's length.
const GLANCE = 0.1;
const THE_END = 0.95;

export const NO_PROGRESS = {
  lessons: {},
  lastLessonId: null,
  levelOffered: null,
  activity: NO_ACTIVITY,
  goal: USUAL_GOAL,
  reminderTime: null,
  pathId: null,
  tasksDone: [],
  testScores: {},
};

// A question in the chat makes a record too, for a lesson that was never `opened`.
const NEW_RECORD = {
  opened: false,
  position: 0,
  readOn: null,
  exercisesDone: [],
  attempt: null,
  attempts: 0,
  quizScore: null,
  completedAt: null,
  passedOnAttempt: null,
  testedOut: false,
  cards: {},
};

function changeRecord(progress, { id, courseId }, change) {
  const record = { ...NEW_RECORD, ...progress.lessons[id], courseId };
  return { ...progress, lessons: { ...progress.lessons, [id]: { ...record, ...change(record) } } };
}

const including = (ids, id) => [...new Set([...ids, id])];

const without = (records, ids) =>
  Object.fromEntries(Object.entries(records).filter(([id]) => !ids.includes(id)));

/** One step towards the day's goal, which also keeps the streak. */
export const study = (progress, { now }) => ({
  ...progress,
  activity: recordActivity(progress.activity, now),
});

/** Marks an attempt, once, when its last answer is in. The best score and the first pass stay. */
const markAttempt = (progress, { lesson, now }) =>
  changeRecord(progress, lesson, ({ attempt, attempts, quizScore, completedAt }) => {
    const score = attempt.score === null ? scoreOf(attempt, askedIn(attempt, lesson)) : null;
    if (score === null) return {};
    const firstPass = score >= PASS_MARK && completedAt === null;
    return {
      attempt: { ...attempt, score },
      attempts: attempts + 1,
      quizScore: Math.max(score, quizScore ?? 0),
      ...(firstPass && { completedAt: isoTime(now.at), passedOnAttempt: attempts + 1 }),
    };
  });

/** Neither a look back at a passed lesson nor a glance away from a half-read one moves it. */
function bookmarkAfter({ lessons, lastLessonId }, id) {
  const [read, marked] = [lessons[id], lessons[lastLessonId]];
  const isAside = read.position < GLANCE && marked?.position >= GLANCE && !marked.completedAt;
  return read.completedAt || isAside ? lastLessonId : id;
}

/** `position` is how far down the lesson the learner is, from 0 to 1. Its end counts once a day. */
export function readTo(progress, { lesson, position, now }) {
  const before = progress.lessons[lesson.id] ?? NEW_RECORD;
  const finished = position >= THE_END && before.position < THE_END && before.readOn !== dayOf(now);
  const read = changeRecord(finished ? study(progress, { now }) : progress, lesson, () => ({
    opened: true,
    position: clamp(position || 0, 0, 1),
    ...(finished && { readOn: dayOf(now) }),
  }));
  return { ...read, lastLessonId: bookmarkAfter(read, lesson.id) };
}

export const finishExercise = (progress, { lesson, exerciseId, now }) =>
  changeRecord(study(progress, { now }), lesson, ({ exercisesDone }) => ({
    exercisesDone: including(exercisesDone, exerciseId),
  }));

/** A task is a sandbox, or something else that a path asks for. */
export const finishTask = (progress, { taskId }) => ({
  ...progress,
  tasksDone: including(progress.tasksDone, taskId),
});

/** Starts an attempt, or keeps one that is under way. An edit may have left it fully answered. */
export function openQuiz(progress, { lesson, seed, now }) {
  const newAttempt = (record) => ({
    seed,
    drawn: drawQuestions(lesson, record, seed),
    answers: [],
    showing: null,
    score: null,
    before: { best: record.quizScore, mastery: lessonMastery({ ...lesson, record }, dayOf(now)) },
  });
  const opened = changeRecord(progress, lesson, (record) => ({
    opened: true,
    position: 0,
    attempt: {
      ...(record.attempt?.score === null ? record.attempt : newAttempt(record)),
      at: now.at,
    },
  }));
  const lastLessonId = opened.lessons[lesson.id].completedAt ? progress.lastLessonId : lesson.id;
  return markAttempt({ ...opened, lastLessonId }, { lesson, now });
}

/** A question that was asked `inPlaceOf` another takes over its card. */
export function answerReview(progress, event) {
  const { lesson, questionId, inPlaceOf = questionId, choice, right, now } = event;
  return changeRecord(study(progress, event), lesson, ({ cards }) => ({
    cards: {
      ...without(cards, [inPlaceOf]),
      [questionId]: {
        ...reschedule(cards[questionId] ?? cards[inPlaceOf], right, now),
        ...(!right && { choice }),
      },
    },
  }));
}

export function answerQuiz(progress, event) {
  const { lesson, questionId, choice, right, now } = event;
  const attempt = progress.lessons[lesson.id]?.attempt;
  if (attempt?.score !== null || answerTo(attempt, questionId)) return progress;

  const answers = [...attempt.answers, { questionId, choice, right }];
  const answered = changeRecord(answerReview(progress, event), lesson, () => ({
    attempt: { ...attempt, answers, showing: questionId, at: now.at },
  }));
  return markAttempt(answered, event);
}

export const leaveQuestion = (progress, { lesson }) =>
  changeRecord(progress, lesson, ({ attempt }) => ({
    attempt: attempt && { ...attempt, showing: null },
  }));

/**
 * Marks a course test. A pass passes all its `lessons`. The `answers` join the review only for
 * lessons that are begun or passed, so a failed try at an unread course leaves nothing behind.
 */
export function finishTest(progress, { courseId, lessons, answers, now }) {
  const score = percentRight(answers);
  const best = Math.max(score, progress.testScores[courseId] ?? 0);
  let marked = { ...progress, testScores: { ...progress.testScores, [courseId]: best } };

  for (const lesson of score >= TEST_PASS_MARK ? lessons : []) {
    marked = changeRecord(marked, lesson, ({ completedAt, testedOut, quizScore }) => {
      if (!completedAt) return { completedAt: isoTime(now.at), quizScore: score, testedOut: true };
      return testedOut ? { quizScore: Math.max(quizScore, score) } : {};
    });
  }
  for (const answer of answers.filter(({ lesson }) => marked.lessons[lesson.id])) {
    marked = answerReview(marked, { ...answer, now });
  }
  // Each answer counted as a step when it was given.
  return { ...marked, activity: progress.activity };
}

/** Forgets a course's lessons, review questions and test. The days spent on them still count. */
export const resetCourse = (progress, { courseId, lessonIds }) => ({
  ...progress,
  lessons: without(progress.lessons, lessonIds),
  testScores: without(progress.testScores, [courseId]),
});
