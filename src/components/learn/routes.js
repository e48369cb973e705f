export const coursePath = (courseId) => `/courses/${courseId}`;
export const lessonPath = ({ courseId, id }) => `${coursePath(courseId)}/${id}`;
export const quizPath = (lesson) => `${lessonPath(lesson)}/quiz`;
export const finishedPath = (courseId) => `/finished/${courseId}`;

/** Where the learner left a lesson: in its text, or in its quiz. */
export const resumePath = (lesson) => (lesson.questionNumber ? quizPath : lessonPath)(lesson);
