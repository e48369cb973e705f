import { RANGE_DAYS } from '@satlight/core/candles';
import { percentChange } from '@satlight/core/quote';
import { lastDateOf } from '@satlight/core/series';
import { shiftDate } from '@satlight/core/time';
import { useMemo, useState } from 'react';

import { Sparkline } from '@/components/charts';
import { ChangeBadge } from '@/components/ui';
import { format } from '@/utils/format';

import { dateLabels } from '../dateLabels';
import { RangePicker } from '../RangePicker';
import { returnText } from '../returnText';
import { MetricCard } from './MetricCard';

const RANGES = ['1W', '1M', '1Y'];

function recentPart(history, range) {
  const values = history.values.slice(-RANGE_DAYS[range] - 1);
  const end = lastDateOf(history);
  const start = shiftDate(end, 1 - values.length);
  return {
    start,
    values,
    xLabels: dateLabels(start, end),
    change: percentChange(values[0], values.at(-1)),
  };
}

/** A figure over its daily history. The crosshair puts an earlier day's figure in its place. */
export function HistoryCard({ latest, history, write, ...card }) {
  const [range, setRange] = useState('1Y');
  const [index, setIndex] = useState(null);
  const shown = useMemo(() => history && recentPart(history, range), [history, range]);
  if (!shown) return <MetricCard {...card} figure={latest && write(latest)} />;

  const { start, values, xLabels, change } = shown;
  const reading =
    index === null
      ? {
          figure: write(latest),
          badge: <ChangeBadge change={change} title={`${returnText(change)} ${range}`} />,
        }
      : { figure: write(values[index]), note: format.date(shiftDate(start, index)) };

  return (
    <MetricCard {...card} {...reading}>
      <Sparkline
        label={`${card.title}, ${returnText(change)} since ${format.date(start)}`}
        height={140}
        values={values}
        xLabels={xLabels}
        formatValue={format.compact}
        activeIndex={index}
        onScrub={setIndex}
      />
      <RangePicker
        label={`${card.title} range`}
        ranges={RANGES}
        value={range}
        onChange={setRange}
      />
    </MetricCard>
  );
}
