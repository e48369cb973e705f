import { lessonsOf, lessonsTeaching } from '@satlight/core/lessons';
import { router } from 'expo-router';

import { SourceLink } from '@/components/reading/SourceLink';
import { useCourses } from '@/hooks/learn/useCourses';

import { lessonPath } from './routes';

/** A link to the lesson that teaches a topic, or nothing. A sheet closes itself in `onOpen`. */
export function LessonLink({ topicId, onOpen }) {
  const courses = useCourses().data?.items ?? [];
  const [lesson] = lessonsTeaching(lessonsOf(courses), topicId);
  if (!lesson) return null;

  const open = () => {
    onOpen?.();
    router.navigate(lessonPath(lesson));
  };
  return <SourceLink icon="book" title={`Lesson: ${lesson.title}`} onPress={open} />;
}
