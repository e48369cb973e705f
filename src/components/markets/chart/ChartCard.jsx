import { router } from 'expo-router';
import { useWindowDimensions, View } from 'react-native';

import { panelsIn } from '@/components/charts/candles/plot';
import { Card, Divider, IconButton } from '@/components/ui';
import { useCramped } from '@/hooks/useCramped';

import { ChartRangePicker, IntervalPicker, LogToggle, OverlayChips } from './ChartControls';
import { ChartTools } from './ChartTools';
import { PriceChart } from './PriceChart';

// From this width every control fits over the chart.
const ONE_TOOLBAR_FROM = 1180;
const SHORTEST_CHART = 256;
// Each indicator panel lengthens the page, so that the candles keep their room.
const ROOM_FOR_PANEL = 64;

/** The chart with its controls. It grows to fill its parent. */
export function ChartCard({ priceChart }) {
  const { choices, overlays } = priceChart;
  const oneToolbar = useWindowDimensions().width >= ONE_TOOLBAR_FROM;
  const cramped = useCramped();
  const minHeight = SHORTEST_CHART + panelsIn(overlays).length * ROOM_FOR_PANEL;

  return (
    <>
      <Card flush className="grow">
        <View className="grow gap-1.5 p-2 pb-1">
          <View className="-mr-1 flex-row items-center">
            <View className="flex-1 flex-row items-center gap-3">
              <IntervalPicker choices={choices} className="w-[200px] shrink" />
              {oneToolbar && <ChartRangePicker choices={choices} />}
              {oneToolbar && <OverlayChips priceChart={priceChart} />}
            </View>
            {!cramped && <LogToggle choices={choices} />}
            <ChartTools priceChart={priceChart} />
            <IconButton
              icon="expand"
              label="Full screen"
              variant="plain"
              onPress={() => router.navigate('/chart')}
            />
          </View>
          <PriceChart priceChart={priceChart} minHeight={minHeight} />
        </View>
        {!oneToolbar && <Divider />}
        {!oneToolbar && <ChartRangePicker choices={choices} />}
      </Card>
      {!oneToolbar && <OverlayChips priceChart={priceChart} />}
    </>
  );
}
