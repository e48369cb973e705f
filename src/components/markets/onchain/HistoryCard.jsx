import { RANGE_DAYS } from '@satlight/core/candles';
import { percentChange } from '@satlight/core/quote';
import { lastDateOf, trailingMeans } from '@satlight/core/series';
import { shiftDate } from '@satlight/core/time';
import { useMemo, useState } from 'react';

import { dateLabels, Legend, LineChart, RangePicker } from '@/components/charts';
import { shortNumber } from '@/components/charts/candles/figures';
import { ChangeBadge } from '@/components/ui';
import { format } from '@/utils/format';

import { returnText } from '../returnText';
import { MetricCard } from './MetricCard';

const RANGES = ['1W', '1M', '1Y'];

const LEGEND = [
  { title: 'Daily', tone: 'brandLine' },
  { title: '7-day average', tone: 'brand' },
];

// Daily figures swing by a tenth on chance alone, so the trend and the change use a week's average.
const WEEK_DAYS = 7;

function recentPart(history, range) {
  const days = Math.min(RANGE_DAYS[range], history.values.length - WEEK_DAYS);
  const [daily, averages] = [history.values, trailingMeans(history.values, WEEK_DAYS)].map(
    (values) => values.slice(-days - 1),
  );
  const end = lastDateOf(history);
  const start = shiftDate(end, 1 - daily.length);
  return {
    start,
    daily,
    series: [
      { values: daily, tone: 'brandLine', width: 1 },
      { values: averages, endDot: true },
    ],
    xLabels: dateLabels(start, end),
    change: percentChange(averages[0], averages.at(-1)),
  };
}

/** A figure over its daily history. The crosshair puts an earlier day's figure in its place. */
export function HistoryCard({ latest, history, write, ...card }) {
  const [range, setRange] = useState('1Y');
  const [index, setIndex] = useState(null);
  const shown = useMemo(
    () => history?.values.length > WEEK_DAYS && recentPart(history, range),
    [history, range],
  );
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
