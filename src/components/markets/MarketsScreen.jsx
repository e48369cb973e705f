import { router } from 'expo-router';

import { Header, MarketNotices, Screen } from '@/components/shell';
import { Chip, IconButton } from '@/components/ui';
import { usePriceChart } from '@/hooks/markets/usePriceChart';
import { useCramped } from '@/hooks/useCramped';
import { useRefreshShown } from '@/hooks/useRefreshShown';

import { ChartCard } from './chart/ChartCard';
import { RangeCard } from './chart/RangeCard';
import { LearnMore } from './LearnMore';
import { LivePrice } from './LivePrice';
import { HalvingLink, MarketTiles, MoreLinks } from './MarketLinks';

/** A question about the chart, and one for each indicator on it. */
function asksFor({ choices: { interval, range }, overlays: { ema20, ema50, rsi, macd } }) {
  return [
    { id: 'price', question: 'What does this chart show?' },
    (ema20 || ema50) && { id: 'ema', title: 'Explain EMA', question: 'What do the EMAs show?' },
    rsi && { id: 'rsi', title: 'Explain RSI', question: 'What does the RSI show?' },
    macd && { id: 'macd', title: 'Explain MACD', question: 'What does the MACD show?' },
  ]
    .filter(Boolean)
    .map(({ id, ...ask }) => ({ ...ask, about: { kind: 'chart', id, interval, range } }));
}

function CompareButton() {
  const control = { icon: 'git-compare', onPress: () => router.navigate('/compare') };
  return useCramped() ? (
    <IconButton label="Compare" {...control} />
  ) : (
    <Chip accent title="Compare" {...control} />
  );
}

export function MarketsScreen() {
  const priceChart = usePriceChart();
  const refresh = useRefreshShown();

  const header = (
    <Header market title="Markets">
      <CompareButton />
    </Header>
  );

  return (
    <Screen wide header={header} notices={<MarketNotices />} onRefresh={refresh}>
      <LivePrice />
      <ChartCard priceChart={priceChart} />
      <MarketTiles />
      <RangeCard range={priceChart.choices.range} />
      <HalvingLink />
      <MoreLinks />
      <LearnMore asks={asksFor(priceChart)} topicId="candlesticks" />
    </Screen>
  );
}
