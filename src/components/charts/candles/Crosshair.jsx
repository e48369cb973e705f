import { least } from 'd3-array';
import { use, useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { clamp } from '@/domain/clamp';

import { labelWidth } from '../marks';
import { candleTime, priceText, tradeText } from './figures';
import { LAYER } from './moving';
import { AxisTag, Dashes, Tag } from './parts';
import { MARKER_ROW, spotAt, TAG_HEIGHT } from './plot';
import { Pointed, PointerContext, usePointed } from './pointer';

const TRADE_REACH = 6;

function crossingAt(plot, place) {
  const { index, price } = spotAt(plot, place);
  return { x: plot.time.x(index), y: Math.round(plot.panes.price.y(price)) };
}

/** What the user bought or sold at the crosshair. A finger cannot land on one candle of hundreds. */
function TradeNote({ plot: { own, time } }) {
  const note = usePointed((index) => {
    const distanceOf = (trade) => Math.abs(trade.index - index) * time.pitch;
    const nearest = least(own.trades, distanceOf);
    const trades = own.trades.filter((trade) => trade.index === nearest.index);
    return distanceOf(nearest) <= TRADE_REACH && trades.map(tradeText).join('\n');
  });
  return (
    note && (
      <Tag tone="ink" style={{ top: MARKER_ROW + 4, paddingHorizontal: 6 }}>
        {note}
      </Tag>
    )
  );
}

function Cross({ plot }) {
  const { chart, width, plotWidth, bottom } = plot;
  const { pointer } = use(PointerContext);
  const crossing = useSharedValue(crossingAt(plot, pointer.get()));
  useEffect(() => {
    const moveTo = (place) => crossing.set(crossingAt(plot, place));
    if (pointer.get()) moveTo(pointer.get());
    return pointer.follow(moveTo);
  }, [pointer, crossing, plot]);

  const timeOf = (index) => candleTime(chart.candles[index].t, chart.interval);
  const timeWidth = Math.round(labelWidth(timeOf(0))) + 16;
  const lastLeft = plotWidth + 20 - timeWidth;
  const down = useAnimatedStyle(
    () => ({ transform: [{ translateX: crossing.get().x }] }),
    [crossing],
  );
  const across = useAnimatedStyle(
    () => ({ transform: [{ translateY: crossing.get().y }] }),
    [crossing],
  );
  const under = useAnimatedStyle(
    () => ({
      transform: [{ translateX: clamp(Math.round(crossing.get().x - timeWidth / 2), 0, lastLeft) }],
    }),
    [crossing, timeWidth, lastLeft],
  );
  const strip = { ...LAYER, height: TAG_HEIGHT };

  return (
    <View aria-hidden testID="crosshair" className="pointer-events-none absolute inset-0">
      <Animated.View style={[{ ...LAYER, width: 1, height: bottom }, down]}>
        <Dashes height={bottom} tone="soft" />
      </Animated.View>
      <Animated.View style={[{ ...strip, width, top: -TAG_HEIGHT / 2 }, across]}>
        <Dashes top={TAG_HEIGHT / 2} width={plotWidth} tone="soft" />
        <AxisTag tone="ink">
          <Pointed text={(_, place) => place && priceText(spotAt(plot, place).price)} />
        </AxisTag>
      </Animated.View>
      <Animated.View style={[{ ...strip, width: timeWidth, bottom: 0 }, under]}>
        <Tag tone="ink" style={{ width: timeWidth }}>
          <Pointed text={timeOf} />
        </Tag>
      </Animated.View>
      {plot.own.trades.length > 0 && <TradeNote plot={plot} />}
    </View>
  );
}

/** Crosses a candle at its close, or at the pointer's own height where it has one. */
export function Crosshair({ plot }) {
  return usePointed((_, place) => place !== null) && <Cross plot={plot} />;
}
