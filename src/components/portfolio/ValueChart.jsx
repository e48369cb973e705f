import { useMemo } from 'react';

import { Legend, LineChart } from '@/components/charts';

/** Value against cost. `points` are `{ value, cost }`; other props go to the line chart. */
export function ValueChart({ points, ...chart }) {
  const series = useMemo(
    () => [
      { values: points.map(({ value }) => value), area: true, endDot: true },
      { values: points.map(({ cost }) => cost), tone: 'goldFill', dashed: true, step: true },
    ],
    [points],
  );
  return <LineChart series={series} {...chart} />;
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
