export const coursePath = (courseId) => `/courses/${courseId}`;
export const lessonPath = ({ courseId, id }) => `${coursePath(courseId)}/${id}`;
export const quizPath = (lesson) => `${lessonPath(lesson)}/quiz`;
export const testPath = (courseId) => `/course-test/${courseId}`;
export const finishedPath = (courseId) => `/finished/${courseId}`;
export const subjectReviewPath = (courseId) => `/review?courseId=${courseId}`;
export const sandboxPath = (kind) => `/practice/${kind}`;

/** Where the learner left a lesson: in its text, or in its quiz. */
export const resumePath = (lesson) =>
  (lesson.questionNumber || lesson.resultUnseen ? quizPath : lessonPath)(lesson);
