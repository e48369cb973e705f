import { router } from 'expo-router';
import { memo } from 'react';
import { View } from 'react-native';

import { Row, Text } from '@/components/ui';
import { format } from '@/utils/format';

import { HolderLogo } from '../HolderLogo';
import { btcText } from '../wording';

export const HolderRow = memo(function HolderRow({ holder, worth }) {
  const { id, kind, name, region, sector, btc, asOf, lastChangeDate } = holder;

  return (
    <Row
      role="link"
      leading={<HolderLogo holder={holder} />}
      title={name}
      detail={kind === 'country' ? region : sector}
      trailing={
        <View className="max-w-[45%]">
          <Text weight="bold" figure className="text-right">
            {btcText(btc)}
          </Text>
          <Text variant="detail" tone="ink" figure className="text-right">
            {worth}
          </Text>
          <Text variant="caption" className="text-right">
            {lastChangeDate
              ? `Changed ${format.date(lastChangeDate)}`
              : `As of ${format.date(asOf)}`}
          </Text>
        </View>
      }
      onPress={() => router.push(`/holdings/${id}`)}
    />
  );
});
