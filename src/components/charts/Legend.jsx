import { View } from 'react-native';

import { Text } from '@/components/ui';
import { useTheme } from '@/theme/useTheme';

/** The colours that series take, in order. */
export const SERIES_TONES = ['brand', 'goldFill', 'sky', 'rose'];

/** `items` are `{ title, tone }`. */
export function Legend({ items }) {
  const { colors } = useTheme();
  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-1">
      {items.map(({ title, tone }) => (
        <View key={title} className="max-w-full flex-row items-center gap-1.5">
          <View className="h-2 w-2 rounded-full" style={{ backgroundColor: colors[tone] }} />
          <Text variant="caption" className="shrink">
            {title}
          </Text>
        </View>
      ))}
    </View>
  );
}
