import { memo, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';

import { Badge, Touchable } from '@/components/ui';
import { placeEvents } from '@/domain/chart/markers';
import { leastHeight } from '@/domain/chart/panels';
import { isZoomed } from '@/domain/chart/view';

import { X_AXIS_HEIGHT } from '../axes';
import { Crosshair } from './Crosshair';
import { Drawing } from './Drawing';
import { chartSummary } from './figures';
import { MarkerButtons } from './Markers';
import { Stage } from './moving';
import { AXIS_WIDTH, panelsIn, plotOf, spotAt } from './plot';
import { indexUnder, PointerScope } from './pointer';
import { CandleReadout, PanelReadout } from './Readouts';
import { PickSurface, TouchSurface } from './TouchSurface';
import { useChartControls } from './useChartControls';
import { useDesktopInput } from './useDesktopInput';

const NOTHING_OWN = { levels: [], trends: [], trades: [] };

const ResetZoom = memo(function ResetZoom({ above, onPress }) {
  return (
    <Touchable
      className="absolute h-11 justify-center"
      style={{ top: above - 44 }}
      onPress={() => onPress()}
    >
      <Badge title="Reset zoom" icon="contract" className="border border-brandLine" />
    </Touchable>
  );
});

/** The size of the view that takes `ref` and `onLayout`, known before its first frame is shown. */
function useSize() {
  const ref = useRef(null);
  const [size, setSize] = useState(null);
  function measured(width, height) {
    // A hidden screen measures as nothing.
    if (!(width > AXIS_WIDTH)) return;
    setSize((old) => (old?.width === width && old.height === height ? old : { width, height }));
  }
  useLayoutEffect(() => measured(ref.current.offsetWidth, ref.current.offsetHeight), []);
  const onLayout = ({ nativeEvent: { layout } }) =>
    measured(Math.round(layout.width), Math.round(layout.height));
  return { ref, size, onLayout };
}

function Chart({ chart, overlays, log, events, own = NOTHING_OWN, onOpenEvents, onPick }) {
  const { ref, size, onLayout } = useSize();
  const count = chart.candles.length;
  const { drawn, live, aim, pointer, controls } = useChartControls(count, size?.width - AXIS_WIDTH);
  const placed = useMemo(() => placeEvents(events, chart.candles, chart.interval), [events, chart]);
  const plot = useMemo(
    () => size && plotOf({ chart, overlays, log, events: placed, own }, drawn, size),
    [chart, overlays, log, placed, own, drawn, size],
  );

  function pick() {
    if (!pointer.get()) return;
    const { t, price } = spotAt(plot, pointer.get());
    onPick({ t, price });
    pointer.set(null);
  }
  const desktopInput = useDesktopInput(ref, {
    controls,
    plot,
    live,
    pointedIndex: () => indexUnder(pointer, plot.time, count),
    pick: onPick && pick,
  });
  const minHeight = leastHeight(panelsIn(overlays)) + X_AXIS_HEIGHT;

  return (
    <PointerScope pointer={pointer} time={plot?.time} count={count}>
      <CandleReadout chart={chart} overlays={overlays} cost={own.cost} />
      <View ref={ref} style={{ flex: 1, minHeight }} onLayout={onLayout} {...desktopInput}>
        {plot && (
          <>
            <View
              accessible
              role="img"
              tabIndex={0}
              aria-label={chartSummary(chart, plot.time)}
              className="absolute inset-0"
            >
              {onPick ? (
                <PickSurface controls={controls} onPick={pick} />
              ) : (
                <TouchSurface controls={controls} />
              )}
            </View>
            <Stage
              key={`${drawn.view.start} ${drawn.view.end} ${panelsIn(overlays)}`}
              plot={plot}
              live={live}
              redraw={controls.redraw}
            >
              <Drawing plot={plot} />
              {plot.markers.length > 0 && <MarkerButtons plot={plot} onOpen={onOpenEvents} />}
            </Stage>
            {panelsIn(overlays).map((name) => (
              <PanelReadout key={name} name={name} top={plot.panes[name].top} chart={chart} />
            ))}
            {isZoomed(drawn.view) && (
              <ResetZoom above={plot.panes.price.bottom} onPress={controls.reset} />
            )}
            <Crosshair plot={plot} aim={aim} />
          </>
        )}
      </View>
    </PointerScope>
  );
}

/**
 * Candles with volume, indicators and event markers on one time axis. It fills its parent.
 *
 * - `chart` comes from `prepareChart`, and `overlays` says by name which are on.
 * - `own` holds the user's `levels`, `trends`, `trades` and average `cost`, in the chart's currency.
 * - `onOpenEvents(events)` gets the events of a marker that was pressed.
 * - With `onPick({ t, price })`, a touch chooses a spot in place of reading or moving the chart.
 */
export function CandleChart({ minHeight, ...props }) {
  const { interval, range } = props.chart;
  return (
    <View className="grow gap-1" style={{ minHeight }}>
      {/* Another interval or range starts whole again. */}
      <Chart key={interval + range} {...props} />
    </View>
  );
}
