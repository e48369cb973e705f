import { router } from 'expo-router';
import { useWindowDimensions, View } from 'react-native';

import { Card, Divider, IconButton } from '@/components/ui';
import { useCramped } from '@/hooks/useCramped';

import { ChartRangePicker, IntervalPicker, LogToggle, OverlayChips } from './ChartControls';
import { ChartTools } from './ChartTools';
import { PriceChart } from './PriceChart';

// From this width every control fits over the chart.
const ONE_TOOLBAR_FROM = 1180;
const SHORTEST_CHART = 256;

/** The chart with its controls. It grows to fill its parent. */
export function ChartCard({ priceChart }) {
  const { choices } = priceChart;
  const oneToolbar = useWindowDimensions().width >= ONE_TOOLBAR_FROM;
  const cramped = useCramped();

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
          <PriceChart priceChart={priceChart} minHeight={SHORTEST_CHART} />
        </View>
        {!oneToolbar && <Divider />}
        {!oneToolbar && <ChartRangePicker choices={choices} />}
      </Card>
      {!oneToolbar && <OverlayChips priceChart={priceChart} />}
    </>
  );
}
