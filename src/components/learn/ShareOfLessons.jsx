import { View } from 'react-native';

import { ProgressBar, Text } from '@/components/ui';

/** How many of a course's or a level's lessons are passed, in figures and as a bar. */
export function ShareOfLessons({ title, of: { passed, lessons, percent } }) {
  return (
    <View className="gap-1.5">
      <View className="flex-row gap-3">
        <Text variant="detail" weight="bold" tone="ink" className="flex-1">
          {title}
        </Text>
        <Text variant="detail" figure>
          {passed} of {lessons.length}
        </Text>
      </View>
      <ProgressBar label={title} percent={percent} />
    </View>
  );
}
