import { View } from 'react-native';

import { Text } from '@/components/ui';

/** A label with its figure at the far end. Children come before the label. */
export function Measure({ label, text, children }) {
  return (
    <View accessible className="flex-row items-center gap-2">
      {children}
      <Text variant="detail" tone="ink" className="flex-1">
        {label}
      </Text>
      <Text variant="detail" weight="heavy" tone="ink" figure>
        {text}
      </Text>
    </View>
  );
}
