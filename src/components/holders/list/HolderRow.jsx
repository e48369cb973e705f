import { clsx } from 'clsx';
import { router } from 'expo-router';
import { memo } from 'react';
import { View } from 'react-native';

import { Text, Touchable } from '@/components/ui';
import { useCramped } from '@/hooks/useCramped';
import { format } from '@/utils/format';

import { HolderLogo } from '../HolderLogo';
import { btcText } from '../wording';

export const HolderRow = memo(function HolderRow({ holder, worth }) {
  const { id, kind, name, region, sector, btc, asOf, lastChangeDate } = holder;
  const stacked = useCramped();
  const alignment = stacked ? 'text-left' : 'text-right';

  return (
    <Touchable
      role="link"
      className="flex-row items-center gap-3 py-3"
      onPress={() => router.navigate(`/holdings/${id}`)}
    >
      <HolderLogo holder={holder} />
      <View className={clsx('flex-1', stacked ? 'gap-1' : 'flex-row items-center gap-3')}>
        <View className={clsx(!stacked && 'flex-1')}>
          <Text weight="bold">{name}</Text>
          <Text variant="detail">{kind === 'country' ? region : sector}</Text>
        </View>
        <View className={stacked ? 'flex-row flex-wrap items-baseline gap-x-2' : 'max-w-[52%]'}>
          <Text weight="bold" figure className={alignment}>
            {btcText(btc)}
          </Text>
          <Text variant="detail" tone="ink" figure className={alignment}>
            {worth}
          </Text>
          <Text variant="caption" className={stacked ? 'w-full' : alignment}>
            {lastChangeDate
              ? `Changed ${format.date(lastChangeDate)}`
              : `As of ${format.date(asOf)}`}
          </Text>
        </View>
      </View>
    </Touchable>
  );
});
