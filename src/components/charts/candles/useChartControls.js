import { useMemo, useState } from 'react';

import { panned, WHOLE_VIEW, zoomed } from '@/domain/chart/view';

/**
 * What the user has done to a chart: its `view`, and the crosshair's `pointer`, `{ x, y? }` or
 * null. `controls` change them, in pixels. Another interval or range starts whole again.
 */
export function useChartControls({ interval, range, candles: { length } }, plotWidth) {
  const [view, setView] = useState(WHOLE_VIEW);
  const [pointer, point] = useState(null);

  const [shown, setShown] = useState(interval + range);
  if (shown !== interval + range) {
    setShown(interval + range);
    setView(WHOLE_VIEW);
  }

  const controls = useMemo(
    () => ({
      point,
      pan: (pixels) => setView((current) => panned(current, pixels / plotWidth)),
      zoom: (factor, x) => setView((current) => zoomed(current, factor, x / plotWidth, length)),
      reset: () => setView(WHOLE_VIEW),
    }),
    [plotWidth, length],
  );

  return { view, pointer, controls, isZoomed: view !== WHOLE_VIEW };
}
