import { View } from 'react-native';

import { DemoPill } from '@/components/shell';
import { AsOf, Card, Icon, Row, Stat, StatRow, Text } from '@/components/ui';
import { usePortfolio } from '@/hooks/portfolio/usePortfolio';
import { openTab } from '@/utils/navigation';
import { toneOf } from '@/utils/tone';

import { ProfitBadge } from './ProfitBadge';
import { RateNotice } from './RateNotice';

const openPortfolio = () => openTab('/portfolio');

/** The portfolio in brief, for an answer. The phone works it out; the server never sees it. */
export function PortfolioCard() {
  const portfolio = usePortfolio();
  const { figures, text } = portfolio;

  if (portfolio.isEmpty) {
    return (
      <Card flush variant="tint" className="px-3">
        <Row
          title="Add your first buy"
          detail="Your portfolio is empty so far"
          onPress={openPortfolio}
        />
      </Card>
    );
  }
  return (
    <Card flush variant="tint" className="gap-2 p-3" onPress={openPortfolio}>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text variant="caption" figure>
            Your portfolio · {text.btc}
          </Text>
          <Text variant="title" figure>
            {text.value}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} tone="soft" />
      </View>
      <ProfitBadge figures={figures} />
      <StatRow>
        <Stat label="Cost basis" value={text.cost} />
        <Stat label="Average cost" value={text.averageCost} />
        <Stat label="Realised" value={text.realised} tone={toneOf(figures.realised)} />
      </StatRow>
      <RateNotice portfolio={portfolio} />
      <View className="flex-row flex-wrap items-center gap-2">
        <Text variant="caption">Worked out on this device</Text>
        <AsOf resource={portfolio.quote} />
        <DemoPill />
      </View>
    </Card>
  );
}
