import { router } from 'expo-router';
import { useWindowDimensions, View } from 'react-native';

import { Card, ChipRow, IconButton } from '@/components/ui';
import { clamp } from '@/domain/clamp';

import {
  ChartRangePicker,
  FinerOffer,
  IntervalPicker,
  LogToggle,
  OverlayChips,
} from './ChartControls';
import { PriceChart } from './PriceChart';

// From this width every control fits over the chart, where it shows without scrolling.
const ONE_TOOLBAR_FROM = 1100;

export function ChartCard({ priceChart }) {
  const { choices } = priceChart;
  const { width, height } = useWindowDimensions();
  const oneToolbar = width >= ONE_TOOLBAR_FROM;
  const overlayChips = (
    <ChipRow className="-my-1 shrink">
      <OverlayChips priceChart={priceChart} />
    </ChipRow>
  );

  return (
    <>
      <Card flush className="gap-2 p-3">
        <View className="flex-row items-center">
          <View className="flex-1 flex-row items-center gap-3 pr-1">
            <IntervalPicker choices={choices} className="w-[210px] shrink" />
            {oneToolbar && <ChartRangePicker choices={choices} className="w-72" />}
            {oneToolbar && overlayChips}
          </View>
          <LogToggle choices={choices} />
          <IconButton
            icon="expand"
            label="Full screen"
            variant="plain"
            className="-mr-2"
            onPress={() => router.navigate('/chart')}
          />
        </View>
        <PriceChart
          priceChart={priceChart}
          height={Math.round(clamp(Math.min(width, height) * 0.45, 250, 460))}
        />
        <FinerOffer choices={choices} />
        {!oneToolbar && <ChartRangePicker choices={choices} />}
      </Card>
      {!oneToolbar && overlayChips}
    </>
  );
}
