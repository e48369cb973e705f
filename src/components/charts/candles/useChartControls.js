import { useMemo, useReducer, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { marginsFor } from '@/domain/chart/motion';
import { panned, WHOLE_VIEW, zoomed } from '@/domain/chart/view';

import { createPointer } from './pointer';

const AT_FIRST = { view: WHOLE_VIEW, margins: [0, 0] };

const drawnNext = (drawn, view) =>
  view.start === drawn.view.start && view.end === drawn.view.end
    ? drawn
    : { view, margins: marginsFor(view, drawn.view) };

/**
 * What the user has done to a chart of `count` candles. The `controls` work in pixels. `pan` and
 * `zoom` change only the `live` view, on the UI thread, and `redraw` makes that the `drawn` one.
 * `point` moves the crosshair's `aim` there too, and the `pointer` that its figures follow.
 */
export function useChartControls(count, plotWidth) {
  const [drawn, setDrawn] = useReducer(drawnNext, AT_FIRST);
  const [pointer] = useState(createPointer);
  const { set: setPointer } = pointer;
  const live = useSharedValue(WHOLE_VIEW);
  const aim = useSharedValue({ x: 0 });

  const controls = useMemo(
    () => ({
      point: (place) => {
        'worklet';
        if (place) aim.set(place);
        scheduleOnRN(setPointer, place);
      },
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
    [setPointer, live, aim, plotWidth, count],
  );

  return { drawn, live, aim, pointer, controls };
}
