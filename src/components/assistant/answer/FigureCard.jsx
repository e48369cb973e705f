import { union } from 'd3-array';
import { View } from 'react-native';

import { Sparkline } from '@/components/charts';
import { openRoute } from '@/utils/navigation';
import { Card, Icon, Text } from '@/components/ui';
import { screenRoute } from '@/domain/reading/links';
import { useChartChoices } from '@/hooks/markets/useChartChoices';

const OVERLAYS = { rsi: ['rsi'], macd: ['macd'], ema: ['ema20', 'ema50'] };

/** Returns `showOnChart(figure)`, which sets the Markets chart up to show that indicator. */
function useShowOnChart() {
  const { overlays, change } = useChartChoices();

  return ({ kind, chart }) => {
    if (OVERLAYS[kind]) change({ ...chart, overlays: [...union(overlays, OVERLAYS[kind])] });
  };
}

// The server names only screens that every release of the app has.
const CLOSER_SCREENS = { medianFee: 'fees' };

const TRENDS = { 1: 'Up', 0: 'Flat', '-1': 'Down' };

export function FigureCard({ kind, label, value, series, screen, chart }) {
  const showOnChart = useShowOnChart();
  const trend = TRENDS[Math.sign(series.at(-1) - series[0])];

  function open() {
    showOnChart({ kind, chart });
    openRoute(screenRoute(CLOSER_SCREENS[kind] ?? screen));
  }

  return (
    <Card
      flush
      variant="tint"
      role="link"
      className="min-h-[68px] flex-row items-center gap-3 py-2.5 pl-3.5 pr-2.5"
      onPress={open}
    >
      <View className="min-w-[84px] shrink">
        <Text variant="caption">{label}</Text>
        <Text variant="title" figure>
          {value}
        </Text>
      </View>
      <View className="ml-auto min-w-10 max-w-72 flex-1">
        {series.length > 1 && (
          <Sparkline values={series} height={46} label={`${trend} over the period shown`} />
        )}
      </View>
      <Icon name="chevron-forward" size={18} tone="soft" />
    </Card>
  );
}
