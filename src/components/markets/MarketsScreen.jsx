import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { Header, MarketNotices, Screen } from '@/components/shell';
import { useBottomClearance } from '@/components/shell/tabs';
import { Chip, IconButton } from '@/components/ui';
import { usePriceChart } from '@/hooks/markets/usePriceChart';
import { useCramped } from '@/hooks/useCramped';
import { useRefreshShown } from '@/hooks/useRefreshShown';

import { ChartCard } from './chart/ChartCard';
import { RangeCard } from './chart/RangeCard';
import { LearnMore } from './DetailScreen';
import { LivePrice } from './LivePrice';
import { HalvingLink, MarketTiles, MoreLinks } from './MarketLinks';

// Enough of the first tiles shows to say that the page goes on, unless a panel needs the room.
const TILES_PEEK = 64;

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
  const [pageHeight, setPageHeight] = useState(0);
  // The chart takes what the first screenful has left, so its controls stay above the tab bar.
  const { rsi, macd } = priceChart.overlays;
  const peek = rsi || macd ? 0 : TILES_PEEK;
  const minHeight = Math.max(0, pageHeight - useBottomClearance() - peek);
  // A hidden screen measures as nothing.
  const measure = ({ nativeEvent: { layout } }) =>
    layout.height > 0 && setPageHeight(layout.height);

  const header = (
    <Header market title="Markets">
      <CompareButton />
    </Header>
  );

  return (
    <Screen wide header={header} notices={<MarketNotices />} onRefresh={refresh} onLayout={measure}>
      <View className="gap-2" style={{ minHeight }}>
        <LivePrice />
        <ChartCard priceChart={priceChart} />
      </View>
      <MarketTiles />
      <RangeCard range={priceChart.choices.range} />
      <HalvingLink />
      <MoreLinks />
      <LearnMore asks={asksFor(priceChart)} topicId="candlesticks" />
    </Screen>
  );
}
