import { bandOf } from '@satlight/core/sentiment';
import { extent } from 'd3-array';
import { useMemo, useState } from 'react';

import { dateLabels, Sparkline } from '@/components/charts';
import { TitledCard } from '@/components/ui';
import { format } from '@/utils/format';

export function ScoreHistory({ history }) {
  const [index, setIndex] = useState(null);
  const line = useMemo(
    () => ({
      values: history.map(({ score }) => score),
      xLabels: dateLabels(history[0].date, history.at(-1).date),
    }),
    [history],
  );
  const [low, high] = extent(line.values);
  const day = history[index];

  return (
    <TitledCard
      order={2}
      title={`Last ${history.length} days`}
      note={
        day
          ? `${format.date(day.date, 'day')} · ${day.score} · ${bandOf(day.score)}`
          : `Low ${low} · High ${high}`
      }
    >
      <Sparkline
        {...line}
        label={`Sentiment over ${history.length} days, between ${low} and ${high}`}
        height={120}
        activeIndex={index}
        onScrub={setIndex}
      />
    </TitledCard>
  );
}
