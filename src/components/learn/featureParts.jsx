import { View } from 'react-native';

import { ProgressRing, Text } from '@/components/ui';
import { useCramped } from '@/hooks/useCramped';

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

/**
 * A feature card's title and `detail`, beside a progress ring with the props in `ring`. On a small
 * phone only the title stands beside the ring, and the other two lines take the whole width.
 */
export function FeatureProgress({ eyebrow, title, detail, ring }) {
  const cramped = useCramped();
  const above = (
    <Text variant="eyebrow" tone="onFeatureSoft">
      {eyebrow}
    </Text>
  );
  const below = (
    <Text variant="detail" tone="onFeatureSoft">
      {detail}
    </Text>
  );

  return (
    <View className="gap-1">
      {cramped && above}
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-1">
          {!cramped && above}
          <Text variant="title" tone="onFeature" role="heading" aria-level={2}>
            {title}
          </Text>
          {!cramped && below}
        </View>
        <ProgressRing onFeature size={cramped ? 64 : 72} {...ring} />
      </View>
      {cramped && below}
    </View>
  );
}
