import { shiftDate } from '@satlight/core/time';
import { useMemo, useState } from 'react';

import { dateLabels, Legend, LineChart, RangePicker } from '@/components/charts';
import { shortNumber } from '@/components/charts/candles/figures';
import { ChangeBadge } from '@/components/ui';
import { weeklyTrend } from '@/domain/chart/weeklyTrend';
import { format } from '@/utils/format';

import { returnText } from '../returnText';
import { MetricCard } from './MetricCard';

const RANGES = ['1W', '1M', '1Y'];

const LEGEND = [
  { title: 'Daily', tone: 'brandLine' },
  { title: '7-day average', tone: 'brand' },
];

function chartOf(history, range) {
  const trend = weeklyTrend(history, range);
  if (!trend) return null;
  return {
    ...trend,
    series: [
      { values: trend.daily, tone: 'brandLine', width: 1 },
      { values: trend.averages, endDot: true },
    ],
    xLabels: dateLabels(trend.start, trend.end),
  };
}

/** A figure over its daily history. The crosshair puts an earlier day's figure in its place. */
export function HistoryCard({ latest, history, write, ...card }) {
  const [range, setRange] = useState('1Y');
  const [index, setIndex] = useState(null);
  const shown = useMemo(() => history && chartOf(history, range), [history, range]);
  if (!shown) return <MetricCard {...card} figure={latest && write(latest)} />;

  const { start, daily, series, xLabels, change } = shown;
  const reading =
    index === null
      ? {
          figure: write(latest),
          badge: <ChangeBadge change={change} title={`${returnText(change)} ${range}`} />,
        }
      : { figure: write(daily[index]), note: format.date(shiftDate(start, index)) };

  return (
    <MetricCard {...card} {...reading}>
      <LineChart
        label={`${card.title}, ${returnText(change)} since ${format.date(start)}`}
        height={140}
        series={series}
        xLabels={xLabels}
        formatValue={shortNumber}
        activeIndex={index}
        onScrub={setIndex}
      />
      <Legend items={LEGEND} />
      <RangePicker
        label={`${card.title} range`}
        ranges={RANGES}
        value={range}
        onChange={setRange}
      />
    </MetricCard>
  );
}
