import { lessonsOf, lessonsTeaching } from '@satlight/core/lessons';
import { router } from 'expo-router';

import { SourceLink } from '@/components/reading/SourceLink';
import { useCourses } from '@/hooks/learn/useCourses';

import { lessonPath } from './routes';

/** A link to a lesson, or to the one that teaches a topic, if any. A sheet closes itself in `onOpen`. */
export function LessonLink({ lesson: given, topicId, onOpen }) {
  const courses = useCourses().data?.items ?? [];
  const lesson = given ?? lessonsTeaching(lessonsOf(courses), topicId)[0];
  if (!lesson) return null;

  const open = () => {
    onOpen?.();
    router.navigate(lessonPath(lesson));
  };
  return <SourceLink icon="book" title={`Lesson: ${lesson.title}`} onPress={open} />;
}
