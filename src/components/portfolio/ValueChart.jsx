import { extent } from 'd3-array';
import { useMemo } from 'react';

import { dateLabels, Legend, LineChart } from '@/components/charts';
import { useAmounts } from '@/hooks/portfolio/useAmounts';
import { format } from '@/utils/format';

/** A line chart's props for dates below it and, unless amounts are hidden, a scale of money. */
export function useMoneyAxes(from, to, currency) {
  const { hidden } = useAmounts();
  return useMemo(
    () =>
      from && {
        xLabels: dateLabels(from, to),
        formatValue: hidden ? undefined : (value) => format.compact(value, { currency }),
      },
    [from, to, currency, hidden],
  );
}

// A narrower scale would draw a few cents as a crash, and repeat its labels.
const LEAST_MARGIN = 0.04;

function domainOf(series) {
  const [low, high] = extent(series.flatMap(({ values }) => extent(values)));
  const middle = (low + high) / 2;
  return middle > 0
    ? extent([low, high, middle * (1 - LEAST_MARGIN), middle * (1 + LEAST_MARGIN)])
    : undefined;
}

/** Value against cost. `points` are a position's figures by date; other props go to the line chart. */
export function ValueChart({ points, withAxes, ...chart }) {
  const axes = useMoneyAxes(withAxes && points[0]?.date, points.at(-1)?.date, points[0]?.currency);
  const series = useMemo(
    () => [
      { values: points.map(({ value }) => value), area: true, endDot: true },
      { values: points.map(({ cost }) => cost), tone: 'goldFill', dashed: true, step: true },
    ],
    [points],
  );
  const domain = useMemo(() => domainOf(series), [series]);
  return <LineChart series={series} domain={domain} {...axes} {...chart} />;
}

export function ValueLegend() {
  return (
    <Legend
      items={[
        { title: 'Value', tone: 'brand' },
        { title: 'Cost', tone: 'goldFill' },
      ]}
    />
  );
}
