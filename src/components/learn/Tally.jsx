import { View } from 'react-native';

import { ProgressBar, Text } from '@/components/ui';

/** A `count` out `of` a total, in figures and as a bar. */
export function Tally({ title, count, of: total }) {
  return (
    <View className="gap-1.5">
      <View className="flex-row gap-3">
        <Text variant="detail" weight="bold" tone="ink" className="flex-1">
          {title}
        </Text>
        <Text variant="detail" figure>
          {count} of {total}
        </Text>
      </View>
      <ProgressBar label={title} percent={(100 * count) / total} />
    </View>
  );
}
