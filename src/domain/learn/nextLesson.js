import { max } from 'd3-array';

const isUnpassed = ({ status }) => status !== 'passed';

/** The items from `start` to the end, then those before it. */
const onwardFrom = (items, start) =>
  start > 0 ? [...items.slice(start), ...items.slice(0, start)] : items;

/**
 * The latest quiz with an answer, if it or its result still waits. A dropped retake leaves nothing
 * to finish.
 */
function waitingQuiz(lessons) {
  const touchedAt = ({ record }) => (record?.attempt?.answers.length ? record.attempt.at : null);
  const latest = max(lessons, touchedAt);
  return lessons.find(
    (lesson) =>
      (lesson.resultUnseen || (lesson.questionNumber && isUnpassed(lesson))) &&
      touchedAt(lesson) === latest,
  );
}

function onwardIn({ lessons }, lastLessonId) {
  const at = lessons.findIndex(({ id }) => id === lastLessonId);
  return onwardFrom(lessons, at).find(isUnpassed);
}

/** In a course: what was left part-way, or else the next lesson that is not passed. */
export const nextInCourse = (course, lastLessonId) =>
  waitingQuiz(course.lessons) ?? onwardIn(course, lastLessonId);

/**
 * Over all the open courses: a waiting quiz, the bookmarked lesson, then the `path` or the course
 * that the learner was following. With neither, they start at their own `level`.
 */
export function nextLesson({ courses, openLessons }, { lastLessonId, level, path }) {
  const open = courses.filter(({ locked }) => !locked);
  const isLast = ({ id }) => id === lastLessonId;
  const current = open.find(({ lessons }) => lessons.some(isLast));
  const start = open.indexOf(current ?? open.find((course) => course.level === level));
  const pathLessons = path?.steps.flatMap((step) => step.lesson ?? []) ?? [];
  const onPath = pathLessons.find(isUnpassed);

  const lesson =
    waitingQuiz(openLessons) ||
    current?.lessons.filter(isLast).find(isUnpassed) ||
    (pathLessons.some(isLast) && onPath) ||
    (current && onwardIn(current, lastLessonId)) ||
    onPath ||
    onwardFrom(open, start)
      .flatMap(({ lessons }) => lessons)
      .find(isUnpassed);
  const course = lesson && open.find(({ id }) => id === lesson.courseId);
  return lesson && { lesson, course, onPath: pathLessons.includes(lesson) };
}

/** The next lesson of a course that is not passed, other than this one. */
export const lessonAfter = ({ lessons }, { id, number }) =>
  onwardFrom(lessons, number).find((lesson) => lesson.id !== id && isUnpassed(lesson));
