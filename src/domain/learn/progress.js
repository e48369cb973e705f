import { isoTime } from '@satlight/core/time';

import { clamp } from '../clamp.js';
import { NO_ACTIVITY, recordActivity } from './activity.js';
import { answerTo, newAttempt, PASS_MARK, scoreOf } from './quiz.js';
import { reschedule } from './review.js';

// Each step takes the progress and an event, and returns the new progress. Records are kept by
// lesson id alone, so a lesson keeps its record wherever an editor moves it.

export const NO_PROGRESS = {
  lessons: {},
  lastLessonId: null,
  levelOffered: null,
  activity: NO_ACTIVITY,
};

const NEW_RECORD = {
  position: 0,
  attempt: null,
  attempts: 0,
  quizScore: null,
  completedAt: null,
  passedOnAttempt: null,
  cards: {},
};

function changeRecord(progress, { id, courseId }, change) {
  const record = { ...NEW_RECORD, ...progress.lessons[id], courseId };
  return { ...progress, lessons: { ...progress.lessons, [id]: { ...record, ...change(record) } } };
}

const withActivity = (progress, now) => ({
  ...progress,
  activity: recordActivity(progress.activity, now),
});

/** Marks an attempt, once, when its last answer is in. The best score and the first pass stay. */
const markAttempt = (progress, { lesson, now }) =>
  changeRecord(progress, lesson, ({ attempt, attempts, quizScore, completedAt }) => {
    const score = attempt.score === null ? scoreOf(attempt, lesson.questionIds) : null;
    if (score === null) return {};
    const firstPass = score >= PASS_MARK && completedAt === null;
    return {
      attempt: { ...attempt, score },
      attempts: attempts + 1,
      quizScore: Math.max(score, quizScore ?? 0),
      ...(firstPass && { completedAt: isoTime(now.at), passedOnAttempt: attempts + 1 }),
    };
  });

/** `position` is how far down the lesson the learner is, from 0 to 1. */
export const readTo = (progress, { lesson, position }) => ({
  ...changeRecord(progress, lesson, () => ({ position: clamp(position || 0, 0, 1) })),
  // Looking something up in a passed lesson does not move the bookmark.
  lastLessonId: progress.lessons[lesson.id]?.completedAt ? progress.lastLessonId : lesson.id,
});

/** Starts an attempt, or keeps one that is under way. An edit may have left it fully answered. */
export function openQuiz(progress, { lesson, seed, now }) {
  const opened = changeRecord(progress, lesson, ({ attempt }) => ({
    position: 0,
    attempt: attempt?.score === null ? attempt : newAttempt(seed),
  }));
  return markAttempt({ ...withActivity(opened, now), lastLessonId: lesson.id }, { lesson, now });
}

export const answerReview = (progress, { lesson, questionId, right, now }) =>
  changeRecord(withActivity(progress, now), lesson, ({ cards }) => ({
    cards: { ...cards, [questionId]: reschedule(cards[questionId], right, now) },
  }));

export function answerQuiz(progress, event) {
  const { lesson, questionId, choice, right } = event;
  const attempt = progress.lessons[lesson.id]?.attempt;
  if (attempt?.score !== null || answerTo(attempt, questionId)) return progress;

  const answers = [...attempt.answers, { questionId, choice, right }];
  const answered = changeRecord(answerReview(progress, event), lesson, () => ({
    attempt: { ...attempt, answers, showing: questionId },
  }));
  return markAttempt(answered, event);
}

export const leaveQuestion = (progress, { lesson }) =>
  changeRecord(progress, lesson, ({ attempt }) => ({
    attempt: attempt && { ...attempt, showing: null },
  }));

/** Forgets some lessons and their review questions. The days spent on them still count. */
export const resetLessons = (progress, { lessonIds }) => ({
  ...progress,
  lessons: Object.fromEntries(
    Object.entries(progress.lessons).filter(([id]) => !lessonIds.includes(id)),
  ),
});
