import { router } from 'expo-router';

import { Button, Row } from '@/components/ui';
import { lessonsToRevisit, SITTING_SIZE } from '@/domain/learn/review';
import { countOf } from '@/utils/format';

import { lessonPath } from '../routes';
import { RowsCard } from './RowsCard';

const MOST_LESSONS = 3;

export function AnotherLook({ standing: { due } }) {
  if (due.length === 0) return null;
  const sitting = countOf(Math.min(due.length, SITTING_SIZE), 'question');

  return (
    <RowsCard
      title="Worth another look"
      action={<Button title={`Review ${sitting}`} onPress={() => router.navigate('/review')} />}
    >
      {lessonsToRevisit(due)
        .slice(0, MOST_LESSONS)
        .map(({ lesson, missed }) => (
          <Row
            key={lesson.id}
            icon="flash"
            tone="gold"
            title={lesson.title}
            detail={`${countOf(missed, 'question')} missed`}
            onPress={() => router.navigate(lessonPath(lesson))}
          />
        ))}
    </RowsCard>
  );
}
