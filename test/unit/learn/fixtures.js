import { lessonsOf } from '@satlight/core/lessons';

import { NO_PROGRESS } from '../../../src/domain/learn/progress.js';
import { takeQuiz } from '../../support/learner.js';

export const lessonNamed = (id, changes) => ({
  id,
  courseId: 'course',
  title: id,
  minutes: 5,
  questionIds: ['a', 'b', 'c', 'd', 'e'],
  ...changes,
});

export const courseOf = (id, lessonIds, level = 'beginner') => ({
  id,
  level,
  premium: level === 'advanced',
  lessons: lessonIds.map((lessonId) => lessonNamed(lessonId, { courseId: id })),
});

export const passAll = (courses, progress = NO_PROGRESS) =>
  lessonsOf(courses).reduce((state, lesson) => takeQuiz(state, lesson), progress);
