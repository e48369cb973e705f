import { clsx } from 'clsx';
import { memo } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import { Icon, Text, Touchable } from '@/components/ui';
import { TINTS } from '@/components/ui/tints';
import { HALVING_WIDTH, isHalving, MARKER_WIDTH } from '@/domain/chart/markers';
import { useTheme } from '@/theme/useTheme';
import { format } from '@/utils/format';

import { RuleMark } from '../marks';
import { TimeRow, useAtTime } from './moving';

const DOT_LIFT = 7;
// How far a marker may stand past the plot's left edge.
const OVERHANG = 8;

/** A dot over each event's candle, a stem up to each marker, and a line through each halving. */
export function EventMarks({ plot: { markers, columns, time, panes } }) {
  const { colors } = useTheme();
  const { y, outline } = panes.price;
  const events = markers.flatMap((marker) => marker.events);
  const dotOf = ({ index }) => [
    time.x(index) + 0.5,
    Math.round(y(columns.find((column) => column.index >= index).h)) - DOT_LIFT,
  ];

  return (
    <>
      {markers.map(({ x, lead }, place) => (
        <RuleMark
          key={place}
          dashed
          from={[x + 0.5, outline.top]}
          to={isHalving(lead) ? [x + 0.5, outline.bottom] : dotOf(lead)}
          tone={isHalving(lead) ? 'goldFill' : 'brandLine'}
        />
      ))}
      <Path
        d={events.map((event) => `M${dotOf(event)}h.1`).join('')}
        stroke={colors.brand}
        strokeWidth={4}
        strokeLinecap="round"
      />
    </>
  );
}

function lookOf(marker, markers) {
  const { length } = marker.events;
  const count = { width: MARKER_WIDTH, icon: 'flag', title: length > 1 ? String(length) : null };
  if (!isHalving(marker.lead)) return count;
  const crowded = markers.some(({ x }) => x !== marker.x && Math.abs(x - marker.x) < HALVING_WIDTH);
  return { ...(crowded ? count : { width: HALVING_WIDTH, title: 'Halving' }), tone: 'gold' };
}

function labelOf(lead, others) {
  const named = `${lead.label}, ${format.date(lead.date)}`;
  return others.length > 0 ? `${named}, one of ${others.length + 1} events` : named;
}

// Unlike a badge it never wraps or grows with the text size, as its neighbours leave no room.
const Pill = memo(function Pill({ icon, title, tone = 'brand' }) {
  return (
    <View className={clsx('h-5 flex-row items-center gap-0.5 rounded-full px-1.5', TINTS[tone])}>
      {icon && <Icon name={icon} size={10} tone={tone} filled />}
      {title && (
        <Text variant="caption" weight="bold" tone={tone} maxFontSizeMultiplier={1}>
          {title}
        </Text>
      )}
    </View>
  );
});

function AtTime({ x, style, children }) {
  const follow = useAtTime(x);
  return (
    <Animated.View style={[{ position: 'absolute', ...style }, follow]}>{children}</Animated.View>
  );
}

export const MarkerButtons = memo(function MarkerButtons({ plot: { markers, plotWidth }, onOpen }) {
  const buttons = markers.map((marker, place) => {
    const { x, lead, events } = marker;
    const others = events.filter((event) => event !== lead);
    const { width, ...pill } = lookOf(marker, markers);
    return (
      <AtTime key={place} x={x} style={{ width, left: Math.max(x - width / 2 + OVERHANG, 0) }}>
        <Touchable
          label={labelOf(lead, others)}
          className="h-11 items-center"
          onPress={() => onOpen([lead, ...others])}
        >
          <Pill {...pill} />
        </Touchable>
      </AtTime>
    );
  });

  return (
    <View
      pointerEvents="box-none"
      className="absolute h-11 overflow-hidden"
      style={{ left: -OVERHANG, width: OVERHANG + plotWidth + HALVING_WIDTH / 2 }}
    >
      <TimeRow>{buttons}</TimeRow>
    </View>
  );
});
