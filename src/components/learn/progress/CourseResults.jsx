import { descending } from 'd3-array';
import { router } from 'expo-router';
import { useState } from 'react';

import { Badge, Button, Row } from '@/components/ui';
import { strongestAndWeakest } from '@/domain/learn/standing';
import { format } from '@/utils/format';

import { coursePath, finishedPath } from '../routes';
import { wholePercent } from '../wording';
import { RowsCard } from './RowsCard';

const SHOWN_AT_FIRST = 4;

function ScoredCourse({ course, tone, path = coursePath, ...row }) {
  return (
    <Row
      {...row}
      tone={tone}
      title={course.title}
      trailing={<Badge title={wholePercent(course.average)} tone={tone} />}
      onPress={() => router.navigate(path(course.id))}
    />
  );
}

export function StrongestAndWeakest({ standing }) {
  const ends = strongestAndWeakest(standing);
  if (!ends) return null;

  return (
    <RowsCard title="Your courses" note="Quiz average">
      <ScoredCourse course={ends.strongest} icon="trending-up" tone="up" detail="Strongest" />
      <ScoredCourse course={ends.weakest} icon="trending-down" tone="gold" detail="Weakest" />
    </RowsCard>
  );
}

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
        <ScoredCourse
          key={course.id}
          course={course}
          icon="ribbon"
          detail={format.date(course.lastPassedAt)}
          path={finishedPath}
        />
      ))}
    </RowsCard>
  );
}
