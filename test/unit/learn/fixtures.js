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

export const on = (day) => ({ at: Date.parse(day), offset: 0 });

const questionsNamed = (ids) =>
  ids.map((id) => ({ id, topic: 'bg'.includes(id) ? 'fees' : 'keys' }));

/** A whole course whose lessons have ten questions each, from a to j. */
export function bankedCourse(...outline) {
  const course = courseOf(...outline);
  const bankIds = [...'fghij'];
  const banked = (lesson) => ({
    ...lesson,
    bankIds,
    quiz: questionsNamed(lesson.questionIds),
    bank: questionsNamed(bankIds),
  });
  return { ...course, lessons: course.lessons.map(banked) };
}
