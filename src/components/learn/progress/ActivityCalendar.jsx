import { scaleThreshold } from 'd3-scale';
import { useWindowDimensions, View } from 'react-native';
import { Rect, Svg } from 'react-native-svg';

import { LabelMark } from '@/components/charts';
import { Card, SectionTitle, Text } from '@/components/ui';
import { activityWeeks } from '@/domain/learn/activity';
import { useTheme } from '@/theme/useTheme';
import { countOf, format } from '@/utils/format';

const CELL = 20;
const GAP = 4;
const WIDE_FROM = 600;

// A lesson with its quiz is six steps, so the shades are part of a lesson, one, and more.
const shadeOf = scaleThreshold([6, 12], [0.45, 0.72, 1]);

export function ActivityCalendar({ activity }) {
  const { colors } = useTheme();
  const weekCount = useWindowDimensions().width < WIDE_FROM ? 14 : 30;
  const weeks = activityWeeks(activity, activity.today, weekCount);
  const activeDays = countOf(weeks.flat().filter(({ count }) => count > 0).length, 'active day');
  const [width, height] = [(weekCount + 1) * CELL, 7 * CELL];

  return (
    <Card className="gap-2">
      <SectionTitle title="Activity" note={`Last ${weekCount} weeks`} />
      <View
        accessible
        role="img"
        aria-label={`${activeDays} in the last ${weekCount} weeks`}
        style={{ aspectRatio: width / height }}
      >
        <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
          {weeks[0].map(({ day }, row) => (
            <LabelMark key={day} x={CELL / 2 - GAP} y={(row + 0.5) * CELL} anchor="middle">
              {format.date(day, 'weekdayInitial')}
            </LabelMark>
          ))}
          {weeks.flatMap((week, column) =>
            week.map(({ day, count }, row) => (
              <Rect
                key={day}
                x={(column + 1) * CELL + GAP / 2}
                y={row * CELL + GAP / 2}
                width={CELL - GAP}
                height={CELL - GAP}
                rx={5}
                fill={count > 0 ? colors.brand : colors.tint}
                fillOpacity={count > 0 ? shadeOf(count) : 1}
                stroke={day === activity.today ? colors.goldFill : undefined}
                strokeWidth={2}
              />
            )),
          )}
        </Svg>
      </View>
      <View className="flex-row justify-between gap-2">
        <Text variant="caption">{format.date(weeks[0][0].day, 'day')}</Text>
        <Text variant="caption">{activeDays}</Text>
        <Text variant="caption">Today</Text>
      </View>
    </Card>
  );
}
