import { clsx } from 'clsx';
import { View } from 'react-native';

import { Text } from '@/components/ui';

import { RailStop } from './RailStop';

function Dot({ last }) {
  return (
    <View className="h-[18px] w-[18px] items-center justify-center rounded-full bg-card">
      <View className={clsx('h-2.5 w-2.5 rounded-full', last ? 'bg-goldFill' : 'bg-brand')} />
    </View>
  );
}

export function TimelineDiagram({ events }) {
  return (
    <View>
      {events.map(({ when, label }, index) => {
        const last = index === events.length - 1;
        return (
          <RailStop key={index} marker={<Dot last={last} />} last={last}>
            <Text variant="detail" weight="heavy" tone="brand">
              {when}
            </Text>
            <Text variant="detail" tone="ink">
              {label}
            </Text>
          </RailStop>
        );
      })}
    </View>
  );
}
