import { least } from 'd3-array';
import { useMemo } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { crossingAt } from '@/domain/chart/motion';
import { clamp } from '@/domain/clamp';

import { labelWidth } from '../marks';
import { candleTime, priceText, tradeText } from './figures';
import { layer } from './moving';
import { AxisTag, Dashes, Tag } from './parts';
import { MARKER_ROW, sightOf, spotAt, TAG_HEIGHT } from './plot';
import { Pointed, usePointed } from './pointer';

const TRADE_REACH = 6;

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

function Cross({ plot, aim }) {
  const { chart, width, plotWidth, bottom } = plot;
  const sight = useMemo(() => sightOf(plot), [plot]);

  const timeOf = (index) => candleTime(chart.candles[index].t, chart.interval);
  const timeWidth = Math.round(labelWidth(timeOf(0))) + 16;
  const lastLeft = plotWidth + 20 - timeWidth;
  const down = useAnimatedStyle(
    () => ({ transform: [{ translateX: crossingAt(aim.get(), sight).x }] }),
    [aim, sight],
  );
  const across = useAnimatedStyle(
    () => ({ transform: [{ translateY: crossingAt(aim.get(), sight).y }] }),
    [aim, sight],
  );
  const under = useAnimatedStyle(() => {
    const left = Math.round(crossingAt(aim.get(), sight).x - timeWidth / 2);
    return { transform: [{ translateX: clamp(left, 0, lastLeft) }] };
  }, [aim, sight, timeWidth, lastLeft]);

  return (
    <View aria-hidden testID="crosshair" className="pointer-events-none absolute inset-0">
      <Animated.View style={[layer, down]}>
        <Dashes height={bottom} tone="soft" />
      </Animated.View>
      <Animated.View style={[layer, { width }, across]}>
        <Dashes width={plotWidth} tone="soft" />
        <AxisTag tone="ink">
          <Pointed text={(_, place) => place && priceText(spotAt(plot, place).price)} />
        </AxisTag>
      </Animated.View>
      <Animated.View style={[layer, { width: timeWidth, height: TAG_HEIGHT, bottom: 0 }, under]}>
        <Tag tone="ink" style={{ width: timeWidth }}>
          <Pointed text={timeOf} />
        </Tag>
      </Animated.View>
      {plot.own.trades.length > 0 && <TradeNote plot={plot} />}
    </View>
  );
}

/** Crosses a candle at its close, or at the pointer's own height where it has one. */
export function Crosshair(props) {
  return usePointed((_, place) => place !== null) && <Cross {...props} />;
}
