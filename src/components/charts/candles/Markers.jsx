import { memo } from 'react';
import { Path } from 'react-native-svg';

import { Badge, Touchable } from '@/components/ui';
import { isHalving, MARKER_SIZE } from '@/domain/chart/markers';
import { useTheme } from '@/theme/useTheme';
import { countOf, format } from '@/utils/format';

import { RuleMark } from '../marks';
import { MARKER_ROW } from './plot';

const HALVING_WIDTH = 64;
const DOT_LIFT = 7;

/** A dot over each event's candle, a stem up to each marker, and a line through each halving. */
export function EventMarks({ plot: { markers, columns, time, y, panels } }) {
  const { colors } = useTheme();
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
          from={[x + 0.5, MARKER_ROW]}
          to={isHalving(lead) ? [x + 0.5, panels.price.bottom] : dotOf(lead)}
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

function badgeOf({ lead, events: { length } }) {
  if (!isHalving(lead)) return { icon: 'flag', title: format.number(length) };
  return { tone: 'gold', title: length > 1 ? `½ +${length - 1}` : 'Halving' };
}

function labelOf({ lead, events: { length } }) {
  const named = `${lead.label}, ${format.date(lead.date)}`;
  return length > 1 ? `${named}, and ${countOf(length - 1, 'more event')}` : named;
}

export const MarkerButtons = memo(function MarkerButtons({ markers, onOpen }) {
  return markers.map((marker, place) => {
    const badge = badgeOf(marker);
    const width = badge.title === 'Halving' ? HALVING_WIDTH : MARKER_SIZE;
    return (
      <Touchable
        key={place}
        label={labelOf(marker)}
        className="absolute h-11 items-center pt-0.5"
        style={{ width, left: Math.max(marker.x - width / 2, -12) }}
        onPress={() => onOpen(marker.events)}
      >
        <Badge {...badge} />
      </Touchable>
    );
  });
});
