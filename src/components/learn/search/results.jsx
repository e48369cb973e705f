import { isLocked } from '@satlight/core/lessons';
import { router } from 'expo-router';

import { Badge, PremiumBadge, Row } from '@/components/ui';
import { passageKey } from '@/domain/learn/search';
import { useTier } from '@/hooks/useTier';

import { lessonPath } from '../routes';

export function LessonResult({ lesson, excerpt }) {
  const { limits } = useTier();
  return (
    <Row
      icon="school"
      title={lesson.title}
      detail={excerpt ?? lesson.summary}
      trailing={isLocked(lesson, limits) ? <PremiumBadge /> : <Badge title="Lesson" />}
      onPress={() =>
        router.navigate({
          pathname: lessonPath(lesson),
          params: excerpt && { find: passageKey(excerpt) },
        })
      }
    />
  );
}

export function TermResult({ term, onPress }) {
  return (
    <Row icon="text" tone="gold" title={term.title} detail={term.definition} onPress={onPress} />
  );
}
