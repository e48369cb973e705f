import { sum } from 'd3-array';

import { BarChart } from '@/components/charts';
import { countOf, format } from '@/utils/format';
import { toneOf } from '@/utils/tone';

export const flowText = (btc) => `${format.number(btc, { signed: true })} BTC`;

export const flowTone = (btc) => toneOf(Math.round(btc));

/** The net flow of the last trading `days`. `dated` labels the ends. Other props go to the chart. */
export function FlowBars({ flows, days = flows.length, dated, ...chart }) {
  const shown = flows.slice(-days);
  const values = shown.map(({ netFlowBtc }) => netFlowBtc);
  const ends = [shown[0], shown.at(-1)].map(({ date }) => format.date(date, 'day'));

  return (
    <BarChart
      label={`Daily net flows over ${countOf(shown.length, 'trading day')}, ${flowText(sum(values))} in all`}
      values={values}
      xLabels={dated && ends}
      {...chart}
    />
  );
}
