import { descending } from 'd3-array';
import { router } from 'expo-router';
import { useState } from 'react';

import { Badge, Button, Card, Row, RowGroup, SectionTitle } from '@/components/ui';
import { lessonsToRevisit, SITTING_SIZE } from '@/domain/learn/review';
import { countOf, format } from '@/utils/format';

import { finishedPath, lessonPath } from '../routes';
import { wholePercent } from '../wording';

/** Rows under a title in one card, with an optional `action` beneath them. */
function RowsCard({ title, note, action, children }) {
  return (
    <Card flush className={action ? 'gap-1 p-4' : 'gap-1 px-4 pb-1 pt-4'}>
      <SectionTitle title={title} note={note} />
      <RowGroup bare>{children}</RowGroup>
      {action}
    </Card>
  );
}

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

const SHOWN_AT_FIRST = 4;

export function FinishedCourses({ standing: { courses } }) {
  const [limit, setLimit] = useState(SHOWN_AT_FIRST);
  const finished = courses
    .filter((course) => course.finished)
    .sort((a, b) => descending(a.lastPassedAt, b.lastPassedAt));
  if (finished.length === 0) return null;

  return (
    <RowsCard
      title="Finished courses"
      note={`${finished.length} of ${courses.length}`}
      action={
        finished.length > limit && (
          <Button
            title="Show all"
            variant="quiet"
            size="small"
            onPress={() => setLimit(Infinity)}
          />
        )
      }
    >
      {finished.slice(0, limit).map((course) => (
        <Row
          key={course.id}
          icon="ribbon"
          title={course.title}
          detail={`${format.date(course.lastPassedAt)} · quiz average ${wholePercent(course.average)}`}
          trailing={<Badge title={wholePercent(course.percent)} tone="up" />}
          onPress={() => router.navigate(finishedPath(course.id))}
        />
      ))}
    </RowsCard>
  );
}
