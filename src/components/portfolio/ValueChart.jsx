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
  return <LineChart series={series} {...axes} {...chart} />;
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
