import { View } from 'react-native';

import { Text } from './Text';

/** The small capitals over a group or inside a card, with a `note` or children at the far end. */
export function SectionTitle({ title, note, tone, children }) {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3">
      <Text variant="eyebrow" tone={tone} role="heading" aria-level={2}>
        {title}
      </Text>
      {note ? (
        <Text variant="caption" tone={tone}>
          {note}
        </Text>
      ) : (
        children
      )}
    </View>
  );
}
