import { clsx } from 'clsx';
import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';

import { Icon, Text } from '@/components/ui';
import { useCramped } from '@/hooks/useCramped';
import { useTheme } from '@/theme/useTheme';
import { countOf, format } from '@/utils/format';

const RING = { cx: 16, cy: 16, r: 14.25, strokeWidth: 3.5, fill: 'none' };
const RING_LENGTH = 2 * Math.PI * RING.r;

export const goalLine = ({ steps, goal }) =>
  steps >= goal ? 'Today’s goal is met' : `${steps} of ${goal} steps today`;

export function streakLine({ streak, steps }) {
  if (streak === 0) return 'One step starts a streak';
  return steps > 0 ? `${streak}-day streak` : `One step keeps your ${streak}-day streak`;
}

/** A day's ring fills towards the goal, and its flame lights at the first step. */
export function DayRing({ count, goal, size = 32, showUnlit }) {
  const { colors } = useTheme();
  const met = count >= goal;

  return (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      <View style={[StyleSheet.absoluteFill, { transform: [{ rotate: '-90deg' }] }]}>
        <Svg width={size} height={size} viewBox="0 0 32 32">
          <Circle
            {...RING}
            stroke={met ? colors.goldFill : colors.track}
            fill={met ? colors.goldTint : 'none'}
          />
          {count > 0 && !met && (
            <Circle
              {...RING}
              stroke={colors.goldFill}
              strokeLinecap="round"
              strokeDasharray={[(RING_LENGTH * count) / goal, RING_LENGTH]}
            />
          )}
        </Svg>
      </View>
      {(count > 0 || showUnlit) && (
        <Icon name="flame" size={size / 2} tone="gold" filled={count > 0} />
      )}
    </View>
  );
}

export function WeekStrip({ activity: { week, goal, today } }) {
  const size = useCramped() ? 28 : 32;
  return (
    <View
      accessible
      role="img"
      aria-label={`This week: ${countOf(week.studied, 'day')} studied, with the goal met on ${week.goalsMet}`}
      className="flex-row justify-between"
    >
      {week.days.map(({ day, count }) => (
        <View key={day} className="items-center gap-1">
          <DayRing count={count} goal={goal} size={size} />
          <View className={clsx('min-w-5 items-center rounded-full', day === today && 'bg-brand')}>
            <Text variant="caption" weight="bold" tone={day === today ? 'onBrand' : 'soft'}>
              {format.date(day, 'weekdayInitial')}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}
