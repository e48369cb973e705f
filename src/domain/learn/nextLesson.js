const isUnpassed = ({ status }) => status !== 'passed';

/** The items from `start` to the end, then those before it. */
const onwardFrom = (items, start) =>
  start > 0 ? [...items.slice(start), ...items.slice(0, start)] : items;

/** In a course: the lesson that was left part-way, or else the next one that is not passed. */
export function nextInCourse({ lessons }, lastLessonId) {
  const at = lessons.findIndex(({ id, record }) => record && id === lastLessonId);
  return lessons[at]?.questionNumber ? lessons[at] : onwardFrom(lessons, at).find(isUnpassed);
}

/** Over all the open courses. A learner who has read nothing starts at their own level. */
export function nextLesson({ courses }, lastLessonId, level) {
  const open = courses.filter(({ locked }) => !locked);
  const current = open.findIndex(({ lessons }) => lessons.some(({ id }) => id === lastLessonId));
  const start = current >= 0 ? current : open.findIndex((course) => course.level === level);
  const course = onwardFrom(open, start).find((each) => nextInCourse(each, lastLessonId));
  return course && { course, lesson: nextInCourse(course, lastLessonId) };
}

/** The next lesson of a course that is not passed, other than this one. */
export const lessonAfter = ({ lessons }, { id, number }) =>
  onwardFrom(lessons, number).find((lesson) => lesson.id !== id && isUnpassed(lesson));
