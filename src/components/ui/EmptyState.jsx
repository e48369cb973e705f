import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

/** An icon, a sentence and, as children, what to do next. */
export function EmptyState({ icon, title, message, children }) {
  return (
    <View className="w-full max-w-[328px] grow items-center justify-center gap-3 self-center px-2 py-8">
      <View className="h-[104px] w-[104px] items-center justify-center rounded-full bg-tint">
        <Icon name={icon} size={46} />
      </View>
      <Text variant="title" role="heading" aria-level={2} className="text-center">
        {title}
      </Text>
      <Text tone="soft" className="text-center">
        {message}
      </Text>
      <View className="mt-2 gap-3 self-stretch">{children}</View>
    </View>
  );
}
