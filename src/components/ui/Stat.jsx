import { View } from 'react-native';

import { Text } from './Text';

export function Stat({ label, value, tone }) {
  return (
    <View accessible className="max-w-full grow">
      <Text variant="caption">{label}</Text>
      <Text weight="heavy" tone={tone} figure>
        {value}
      </Text>
    </View>
  );
}

/** Stats side by side. They wrap rather than clip a long figure. */
export function StatRow({ children }) {
  return <View className="flex-row flex-wrap gap-3">{children}</View>;
}
