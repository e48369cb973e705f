import { View } from 'react-native';

import { ProgressRing, Text } from '@/components/ui';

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

/** A feature card's title and `detail`, beside a progress ring with the props in `ring`. */
export function FeatureProgress({ eyebrow, title, detail, ring }) {
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1 gap-1">
        <Text variant="eyebrow" tone="onFeatureSoft">
          {eyebrow}
        </Text>
        <Text variant="title" tone="onFeature" role="heading" aria-level={2}>
          {title}
        </Text>
        <Text variant="detail" tone="onFeatureSoft">
          {detail}
        </Text>
      </View>
      <ProgressRing onFeature size={72} {...ring} />
    </View>
  );
}
