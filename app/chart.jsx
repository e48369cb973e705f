import { Stack } from 'expo-router';

import { FullChartScreen } from '@/components/markets/chart/FullChartScreen';

// A swipe across the chart moves the crosshair, so it must not also go back.
const OPTIONS = { gestureEnabled: false };

export default function Chart() {
  return (
    <>
      <Stack.Screen options={OPTIONS} />
      <FullChartScreen />
    </>
  );
}
