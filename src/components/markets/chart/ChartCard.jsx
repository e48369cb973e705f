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

export function ChartCard({ priceChart }) {
  const { choices } = priceChart;
  const { width, height } = useWindowDimensions();

  return (
    <>
      <Card flush className="gap-2 p-3">
        <View className="flex-row items-center">
          <View className="flex-1 pr-1">
            <IntervalPicker choices={choices} className="max-w-[210px]" />
          </View>
          <LogToggle choices={choices} />
          <IconButton
            icon="expand"
            label="Full screen"
            variant="plain"
            className="-mr-2"
            onPress={() => router.push('/chart')}
          />
        </View>
        <PriceChart
          priceChart={priceChart}
          height={Math.round(clamp(Math.min(width, height) * 0.45, 250, 460))}
        />
        <FinerOffer choices={choices} />
        <ChartRangePicker choices={choices} />
      </Card>
      <ChipRow className="-my-1">
        <OverlayChips priceChart={priceChart} />
      </ChipRow>
    </>
  );
}
