import { useCourseStanding } from '@/hooks/learn/useStanding';

import { Unavailable } from '../course/Unavailable';
import { coursePath } from '../routes';

/** Shows `screen` once the server has given out the lesson's text and quiz, now or earlier. */
export function LessonGate({ courseId, lessonId, screen: LessonPage, shape, ...props }) {
  const resource = useCourseStanding(courseId);
  const course = resource.standing;
  const lesson = course?.lessons.find(({ id }) => id === lessonId);

  return lesson?.quiz ? (
    <LessonPage key={lessonId} course={course} lesson={lesson} {...props} />
  ) : (
    <Unavailable resource={resource} what="lesson" shape={shape} backTo={coursePath(courseId)} />
  );
}
