import { router } from 'expo-router';
import { View } from 'react-native';

import { AsOf, Card, Icon, Row, RowGroup, Text } from '@/components/ui';
import { Tile } from '@/components/ui/Tile';
import {
  useCycle,
  useFees,
  useHalving,
  useOnChain,
  useQuote,
  useSentiment,
} from '@/hooks/useMarket';
import { format } from '@/utils/format';

import { rateText } from './fees/pictures';
import { HalvingCountdown } from './HalvingCountdown';
import { hashRateText } from './returnText';

function FigureTile({ href, title, resource, value, ...icon }) {
  return (
    <Tile {...icon} title={value ?? '–'} detail={title} onPress={() => router.navigate(href)}>
      <AsOf plain resource={resource} />
    </Tile>
  );
}

/** The way to the screens under Markets, each with its leading figure. */
export function MarketTiles() {
  const sentiment = useSentiment();
  const onChain = useOnChain();
  const cycle = useCycle();
  const fees = useFees();
  const sinceHalving = cycle.data?.sinceHalving;
  const hashRate = onChain.data?.hashRateEhs;

  return (
    <View className="flex-row flex-wrap gap-3">
      <FigureTile
        href="/sentiment"
        icon="speedometer"
        tone="gold"
        title="Sentiment"
        resource={sentiment}
        value={sentiment.data && `${sentiment.data.score} · ${sentiment.data.band}`}
      />
      <FigureTile
        href="/on-chain"
        icon="cube"
        title="On-chain"
        resource={onChain}
        value={hashRate && hashRateText(hashRate)}
      />
      <FigureTile
        href="/cycles"
        icon="sync"
        title="Cycles"
        resource={cycle}
        value={sinceHalving && `Day ${format.number(sinceHalving.days)}`}
      />
      <FigureTile
        href="/fees"
        icon="flash"
        tone="gold"
        title="Fees"
        resource={fees}
        value={fees.data && rateText(fees.data.goingRate)}
      />
    </View>
  );
}

export function HalvingLink() {
  const halving = useHalving();
  if (!halving.data) return null;
  return (
    <Card className="gap-3" onPress={() => router.navigate('/on-chain')}>
      <View className="flex-row items-center justify-between">
        <Text variant="eyebrow">Next halving</Text>
        <Icon name="chevron-forward" size={16} tone="soft" />
      </View>
      <AsOf resource={halving} />
      <HalvingCountdown detailed halving={halving.data} />
    </Card>
  );
}

export function MoreLinks() {
  const sources = useQuote().data?.sources.join(', ');
  const links = [
    {
      href: '/etf',
      icon: 'bar-chart',
      title: 'ETF flows',
      detail: 'Into and out of US spot funds',
    },
    {
      href: '/holdings',
      icon: 'business',
      title: 'Who holds Bitcoin',
      detail: 'Countries and companies',
    },
    { href: '/sources', icon: 'git-network', title: 'Price sources', detail: sources },
  ];

  return (
    <RowGroup>
      {links.map(({ href, ...row }) => (
        <Row key={href} {...row} onPress={() => router.navigate(href)} />
      ))}
    </RowGroup>
  );
}
