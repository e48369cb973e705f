import { isLocked, lessonsOf, lessonsTeaching } from '@satlight/core/lessons';
import { router } from 'expo-router';

import { Icon, PremiumBadge, Text, Touchable } from '@/components/ui';
import { useCourses } from '@/hooks/learn/useCourses';
import { useTier } from '@/hooks/useTier';

import { lessonPath } from './paths';

/** A link to the lesson that teaches a topic, or nothing. A sheet closes itself in `onOpen`. */
export function LessonLink({ topicId, onOpen }) {
  const { limits } = useTier();
  const courses = useCourses().data?.items ?? [];
  const [lesson] = lessonsTeaching(lessonsOf(courses), topicId);
  if (!lesson) return null;

  const open = () => {
    onOpen?.();
    router.push(lessonPath(lesson));
  };

  return (
    <Touchable role="link" className="min-h-11 flex-row items-center gap-2" onPress={open}>
      <Icon name="book" size={16} />
      <Text variant="detail" weight="bold" tone="brand" className="shrink">
        Lesson: {lesson.title}
      </Text>
      {isLocked(lesson, limits) && <PremiumBadge />}
    </Touchable>
  );
}
