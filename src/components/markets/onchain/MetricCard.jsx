import { View } from 'react-native';

import { AsOf, Text, TitledCard } from '@/components/ui';

/**
 * One on-chain figure and what it means. Each has its own source, so it may be missing (a null
 * `figure`) or delayed, as its `part` says.
 */
export function MetricCard({ figure, badge, meaning, part, children, ...card }) {
  return (
    <TitledCard {...card}>
      <AsOf part={part} />
      <View className="gap-1">
        {figure === null ? (
          <Text weight="bold">Its source isn’t answering. Satlight keeps trying.</Text>
        ) : (
          <View className="flex-row flex-wrap items-center gap-x-3">
            <Text variant="heading" figure>
              {figure}
            </Text>
            {badge}
          </View>
        )}
        <Text variant="detail">{meaning}</Text>
      </View>
      {figure !== null && children}
    </TitledCard>
  );
}
