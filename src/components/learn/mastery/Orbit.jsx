import { arc } from 'd3-shape';
import { StyleSheet, View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';

import { Icon } from '@/components/ui';
import { useTheme } from '@/theme/useTheme';

/** `tone` colours words and icons, `fill` a stretch of an orbit, and `tint` its centre. */
export const MASTERY = {
  new: { title: 'New', tone: 'soft', fill: 'track', tint: 'card', rule: 'Nothing answered yet' },
  learning: {
    title: 'Learning',
    tone: 'brand',
    fill: 'brand',
    tint: 'tint',
    rule: 'Answered, and not yet proved over time',
  },
  solid: {
    title: 'Solid',
    tone: 'up',
    fill: 'up',
    tint: 'upTint',
    rule: 'Still right when asked days later',
  },
  fading: {
    title: 'Fading',
    tone: 'gold',
    fill: 'goldFill',
    tint: 'goldTint',
    rule: 'Known once, and long overdue for review',
  },
};

const stretch = arc().innerRadius(40).outerRadius(50).cornerRadius(5).padAngle(0.08).digits(1);

/** A subject's icon, in a ring that has a stretch for each of its lessons. */
export function Orbit({ subject: { icon, lessons, mastery, locked }, size }) {
  const { colors } = useTheme();
  const angleAt = (index) => (2 * Math.PI * index) / lessons.length;

  return (
    <View aria-hidden className="items-center justify-center" style={{ width: size, height: size }}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size} viewBox="-50 -50 100 100">
          <Circle r={34} fill={colors[MASTERY[mastery].tint]} />
          {lessons.map((lesson, index) => (
            <Path
              key={lesson.id}
              d={stretch({ startAngle: angleAt(index), endAngle: angleAt(index + 1) })}
              fill={colors[MASTERY[lesson.mastery].fill]}
            />
          ))}
        </Svg>
      </View>
      <Icon
        name={locked ? 'lock-closed' : icon}
        size={size * 0.34}
        tone={MASTERY[mastery].tone}
        filled={mastery === 'solid'}
      />
    </View>
  );
}
