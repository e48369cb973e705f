import { View } from 'react-native';

import { GradientFill, Text } from '@/components/ui';

export function Question({ text }) {
  return (
    <View className="overflow-hidden rounded-[21px] rounded-br-md bg-brand px-4 py-2.5">
      <GradientFill />
      <Text selectable tone="onBrand">
        {text}
      </Text>
    </View>
  );
}
