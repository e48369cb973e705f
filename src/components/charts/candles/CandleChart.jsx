import { memo, useMemo, useState } from 'react';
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
import { PointerContext } from './pointer';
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

function Chart({
  chart,
  overlays,
  log,
  events,
  own = NOTHING_OWN,
  size,
  onSize,
  onOpenEvents,
  onPick,
}) {
  const count = chart.candles.length;
  const { drawn, live, pointer, controls } = useChartControls(count, size?.width - AXIS_WIDTH);
  const placed = useMemo(() => placeEvents(events, chart.candles, chart.interval), [events, chart]);
  const plot = useMemo(
    () => size && plotOf({ chart, overlays, log, events: placed, own }, drawn, size),
    [chart, overlays, log, placed, own, drawn, size],
  );
  const pointing = useMemo(
    () => ({
      pointer,
      pointedIndex: () => (plot && pointer.get() ? plot.time.indexAt(pointer.get().x) : count - 1),
    }),
    [pointer, plot, count],
  );

  function pick() {
    if (!pointer.get()) return;
    const { t, price } = spotAt(plot, pointer.get());
    onPick({ t, price });
    pointer.set(null);
  }
  const desktopInput = useDesktopInput({ ...pointing, controls, plot, live, pick: onPick && pick });
  // A hidden screen measures as nothing.
  const measure = ({ nativeEvent: { layout } }) => layout.width > AXIS_WIDTH && onSize(layout);
  const minHeight = leastHeight(panelsIn(overlays)) + X_AXIS_HEIGHT;

  return (
    <PointerContext value={pointing}>
      <CandleReadout chart={chart} overlays={overlays} cost={own.cost} />
      <View style={{ flex: 1, minHeight }} onLayout={measure} {...desktopInput}>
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
              key={`${drawn.start} ${drawn.end}`}
              span={plot.span}
              live={live}
              redraw={controls.redraw}
            >
              <Drawing plot={plot} />
              <MarkerButtons plot={plot} onOpen={onOpenEvents} />
            </Stage>
            {panelsIn(overlays).map((name) => (
              <PanelReadout key={name} name={name} top={plot.panes[name].top} chart={chart} />
            ))}
            {isZoomed(drawn) && (
              <ResetZoom above={plot.panes.price.bottom} onPress={controls.reset} />
            )}
            <Crosshair plot={plot} />
          </>
        )}
      </View>
    </PointerContext>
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
  const [size, setSize] = useState(null);
  const { interval, range } = props.chart;
  return (
    <View className="grow gap-1" style={{ minHeight }}>
      {/* Another interval or range starts whole again. */}
      <Chart key={interval + range} {...props} size={size} onSize={setSize} />
    </View>
  );
}
