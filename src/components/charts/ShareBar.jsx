import { sum } from 'd3-array';
import { View } from 'react-native';

import { useTheme } from '@/theme/useTheme';

/** One bar cut into the shares of a whole. `parts` are `{ value, tone }`. */
export function ShareBar({ label, parts }) {
  const { colors } = useTheme();
  const total = sum(parts, ({ value }) => value) || 1;

  return (
    <View accessible role="img" aria-label={label} className="h-3 flex-row gap-[3px]">
      {parts.map(({ value, tone }, index) => (
        <View
          key={index}
          className="min-w-1 rounded"
          style={{ flexGrow: value / total, backgroundColor: colors[tone] }}
        />
      ))}
    </View>
  );
}
