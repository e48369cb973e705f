import { View } from 'react-native';

import { Text } from '@/components/ui';

/** Large figures side by side on a feature card. `stats` are `[value, label]`. */
export function FeatureStats({ stats }) {
  return (
    <View className="flex-row flex-wrap justify-around gap-2 self-stretch">
      {stats.map(([value, label]) => (
        <View key={label} accessible className="items-center">
          <Text variant="heading" tone="onFeature">
            {value}
          </Text>
          <Text variant="caption" tone="onFeatureSoft">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
