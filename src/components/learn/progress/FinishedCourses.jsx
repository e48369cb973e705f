import { descending } from 'd3-array';
import { router } from 'expo-router';
import { useState } from 'react';

import { Badge, Button, Row } from '@/components/ui';
import { format } from '@/utils/format';

import { finishedPath } from '../routes';
import { wholePercent } from '../wording';
import { RowsCard } from './RowsCard';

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
