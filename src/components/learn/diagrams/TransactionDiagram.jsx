import { clsx } from 'clsx';
import { View } from 'react-native';

import { Icon, Text } from '@/components/ui';

function Side({ title, coins, tone, box }) {
  return (
    <View className="flex-1 gap-1.5">
      <Text variant="eyebrow" className="text-center">
        {title}
      </Text>
      {coins.map(({ label, text }, index) => (
        <View
          key={index}
          accessible
          className={clsx('grow justify-center rounded-control px-2 py-3', box)}
        >
          <Text variant="caption" className="text-center">
            {label}
          </Text>
          <Text variant="detail" weight="heavy" tone={tone} className="text-center">
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function TransactionDiagram({ inputs, outputs }) {
  return (
    <View className="flex-row gap-2">
      <Side title="In" coins={inputs} tone="gold" box="bg-goldTint" />
      <View className="justify-center pt-5">
        <Icon name="arrow-forward" size={18} tone="soft" />
      </View>
      <Side title="Out" coins={outputs} tone="brand" box="bg-card" />
    </View>
  );
}
