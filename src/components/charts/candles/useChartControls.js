import { useMemo, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { panned, WHOLE_VIEW, zoomed } from '@/domain/chart/view';

import { createPointer } from './pointer';

/**
 * What the user has done to a chart of `count` candles. The `controls` work in pixels. `pan` and
 * `zoom` change only the `live` view, on the UI thread, and `redraw` makes that the `drawn` one.
 */
export function useChartControls(count, plotWidth) {
  const [drawn, setDrawn] = useState(WHOLE_VIEW);
  const [pointer] = useState(createPointer);
  const live = useSharedValue(WHOLE_VIEW);

  const controls = useMemo(
    () => ({
      point: pointer.set,
      pan: (pixels) => {
        'worklet';
        live.set(panned(live.get(), pixels / plotWidth));
      },
      zoom: (factor, x) => {
        'worklet';
        live.set(zoomed(live.get(), factor, x / plotWidth, count));
      },
      redraw: () => {
        'worklet';
        scheduleOnRN(setDrawn, live.get());
      },
      reset: () => {
        'worklet';
        live.set(WHOLE_VIEW);
        scheduleOnRN(setDrawn, WHOLE_VIEW);
      },
    }),
    [pointer, live, plotWidth, count],
  );

  return { drawn, live, pointer, controls };
}
