import { union } from 'd3-array';

import { useChartChoices } from '@/hooks/markets/useChartChoices';

const OVERLAYS = { rsi: ['rsi'], macd: ['macd'], ema: ['ema20', 'ema50'] };

/** Returns `showOnChart(figure)`, which sets the Markets chart up to show that indicator. */
export function useShowOnChart() {
  const { overlays, change } = useChartChoices();

  return ({ kind, chart }) => {
    if (OVERLAYS[kind]) change({ ...chart, overlays: [...union(overlays, OVERLAYS[kind])] });
  };
}
