import { memo, useMemo, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { Badge, Touchable } from '@/components/ui';
import { placeEvents } from '@/domain/chart/markers';
import { leastHeight } from '@/domain/chart/panels';

import { X_AXIS_HEIGHT } from '../axes';
import { chartGestures } from './chartGestures';
import { Crosshair } from './Crosshair';
import { Drawing } from './Drawing';
import { chartSummary } from './figures';
import { MarkerButtons } from './Markers';
import { AXIS_WIDTH, panelsIn, plotOf } from './plot';
import { CandleReadout, PanelReadout } from './Readouts';
import { useChartControls } from './useChartControls';
import { useDesktopInput } from './useDesktopInput';

const PANEL_HEIGHT = 76;

/** The height of the plot once each indicator panel that is on has added its own. */
export const heightWithPanels = (height, overlays) =>
  height + panelsIn(overlays).length * PANEL_HEIGHT;

const plotStyle = (height, overlays) =>
  height
    ? { height: heightWithPanels(height, overlays) }
    : { flex: 1, minHeight: leastHeight(panelsIn(overlays)) + X_AXIS_HEIGHT };

// It holds nothing that changes, so the gestures are not set up again on every frame.
const TouchSurface = memo(function TouchSurface({ controls }) {
  return (
    <GestureDetector gesture={chartGestures(controls)} touchAction="pan-y">
      <View collapsable={false} className="absolute inset-0 web:cursor-crosshair" />
    </GestureDetector>
  );
});

const ResetZoom = memo(function ResetZoom({ above, onPress }) {
  return (
    <Touchable
      className="absolute h-11 justify-center"
      style={{ top: above - 44 }}
      onPress={onPress}
    >
      <Badge title="Reset zoom" icon="contract" className="border border-brandLine" />
    </Touchable>
  );
});

/**
 * Candles with volume, indicators and event markers on one time axis.
 *
 * - `chart` comes from `chartData`, and `overlays` switches ema20, ema50, rsi and macd on.
 * - `height` is the height without panels, each of which adds its own. With none it fills its parent.
 * - `onOpenEvents(events)` gets the events of a marker that was pressed.
 */
export function CandleChart({ chart, overlays, log, events, height, onOpenEvents }) {
  const [size, setSize] = useState(null);
  const { view, pointer, controls, isZoomed } = useChartControls(chart, size?.width - AXIS_WIDTH);
  const placed = useMemo(() => placeEvents(events, chart.candles, chart.interval), [events, chart]);
  const plot = useMemo(
    () => size && plotOf({ chart, overlays, log, events: placed }, view, size),
    [chart, overlays, log, placed, view, size],
  );

  const index = pointer && plot ? plot.time.indexAt(pointer.x) : chart.candles.length - 1;
  const desktopInput = useDesktopInput({ controls, plot, index, isZoomed });
  // A hidden screen measures as nothing.
  const measure = ({ nativeEvent: { layout } }) => layout.width > AXIS_WIDTH && setSize(layout);

  return (
    <View className={height ? 'gap-1' : 'grow gap-1'}>
      <CandleReadout chart={chart} overlays={overlays} index={index} />
      <View style={plotStyle(height, overlays)} onLayout={measure} {...desktopInput}>
        {plot && (
          <>
            <View
              accessible
              role="img"
              tabIndex={0}
              aria-label={chartSummary(chart, plot.time)}
              className="absolute inset-0"
            >
              <Drawing plot={plot} />
              <TouchSurface controls={controls} />
            </View>
            {panelsIn(overlays).map((name) => (
              <PanelReadout
                key={name}
                name={name}
                top={plot.panels[name].top}
                chart={chart}
                index={index}
              />
            ))}
            <MarkerButtons markers={plot.markers} onOpen={onOpenEvents} />
            {isZoomed && <ResetZoom above={plot.panels.price.bottom} onPress={controls.reset} />}
            {pointer && <Crosshair plot={plot} index={index} pointerY={pointer.y} />}
          </>
        )}
      </View>
    </View>
  );
}
