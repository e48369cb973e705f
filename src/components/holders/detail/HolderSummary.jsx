import { View } from 'react-native';

import { Appear, Card, Divider, Icon, Stat, StatRow, Text } from '@/components/ui';
import { useWorth } from '@/hooks/holders/useHolders';
import { format } from '@/utils/format';

import { HolderLogo } from '../HolderLogo';
import { shareText } from '../wording';
import { exactBtc } from './balanceText';

export function HolderSummary({ holder, rank }) {
  const { kind, ticker, region, sector, btc, asOf, lastChangeDate, note } = holder;
  const worthOf = useWorth();

  return (
    <Appear>
      <Card className="gap-3">
        <View className="flex-row items-center gap-3">
          <HolderLogo holder={holder} size={52} />
          <View className="flex-1">
            <Text weight="bold">{sector}</Text>
            <Text variant="detail">{ticker ? `${ticker} · ${region}` : region}</Text>
          </View>
        </View>
        <View>
          <Text variant="display">{exactBtc(btc)}</Text>
          <Text variant="detail">
            {kind === 'country' ? 'Estimate as of' : 'As of'} {format.date(asOf)}
            {lastChangeDate && ` · Changed ${format.date(lastChangeDate)}`}
          </Text>
        </View>
        {note && (
          <View className="flex-row gap-2 rounded-control bg-tint p-3">
            <Icon name="information-circle" size={18} />
            <Text variant="detail" tone="ink" className="flex-1">
              {note}
            </Text>
          </View>
        )}
        <Divider />
        <StatRow>
          <Stat label="Value" value={worthOf(btc)} />
          <Stat label="Of the 21 million" value={shareText(btc)} />
          <Stat
            label={kind === 'country' ? 'Among countries' : 'Among companies'}
            value={`${rank.place} of ${rank.of}`}
          />
        </StatRow>
      </Card>
    </Appear>
  );
}
