import { router } from 'expo-router';
import { View } from 'react-native';

import { AsOf, Card, Icon, IconBox, Row, RowGroup, Text } from '@/components/ui';
import { useHalving, useOnChain, useQuote, useSentiment } from '@/hooks/useMarket';
import { format } from '@/utils/format';

import { HalvingCountdown } from './HalvingCountdown';
import { hashRateText } from './onchain/hashRateText';

function Tile({ href, icon, tone, title, resource, value }) {
  return (
    <Card
      flush
      className="grow basis-36 flex-row items-center gap-3 p-3"
      onPress={() => router.push(href)}
    >
      <IconBox icon={icon} tone={tone} />
      <View className="flex-1">
        <Text weight="bold" figure>
          {value ?? '–'}
        </Text>
        <Text variant="detail">{title}</Text>
        {resource.status === 'saved' && (
          <Text variant="caption" tone="gold">
            as of {format.moment(resource.asOf)}
          </Text>
        )}
      </View>
    </Card>
  );
}

/** The way to the sentiment and on-chain screens, each with its leading figure. */
export function MarketTiles() {
  const sentiment = useSentiment();
  const onChain = useOnChain();
  const hashRate = onChain.data?.hashRateEhs;

  return (
    <View className="flex-row flex-wrap gap-3">
      <Tile
        href="/sentiment"
        icon="speedometer"
        tone="gold"
        title="Sentiment"
        resource={sentiment}
        value={sentiment.data && `${sentiment.data.score} · ${sentiment.data.band}`}
      />
      <Tile
        href="/on-chain"
        icon="cube"
        title="On-chain"
        resource={onChain}
        value={hashRate && hashRateText(hashRate)}
      />
    </View>
  );
}

export function HalvingLink() {
  const halving = useHalving();
  if (!halving.data) return null;
  return (
    <Card className="gap-3" onPress={() => router.push('/on-chain')}>
      <View className="flex-row items-center justify-between">
        <Text variant="eyebrow">Next halving</Text>
        <Icon name="chevron-forward" size={16} tone="soft" />
      </View>
      <AsOf resource={halving} />
      <HalvingCountdown detailed halving={halving.data} />
    </Card>
  );
}

export function SourcesLink() {
  const quote = useQuote().data;
  if (!quote) return null;
  return (
    <RowGroup>
      <Row
        icon="git-network"
        title="Price sources"
        detail={quote.sources.join(', ')}
        onPress={() => router.push('/sources')}
      />
    </RowGroup>
  );
}
