import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Header, MarketNotices, Screen } from '@/components/shell';
import { AsOf } from '@/components/ui';
import { usePriceChart } from '@/hooks/markets/usePriceChart';
import { useCramped } from '@/hooks/useCramped';
import { useQuote } from '@/hooks/useMarket';
import { useMoney } from '@/hooks/useMoney';
import { format } from '@/utils/format';

import { QuoteChange } from '../QuoteParts';
import { ChartRangePicker, IntervalPicker, LogToggle, OverlayChips } from './ChartControls';
import { ChartTools } from './ChartTools';
import { PriceChart } from './PriceChart';

// From this width the controls share two rows, which leaves a turned phone room for the chart.
const SIDE_BY_SIDE_FROM = 560;

function subtitleFor(quote, wide) {
  const { data, status } = quote;
  if (status === 'saved') return <AsOf plain resource={quote} />;
  if (!data || wide) return undefined;
  return `${format.percent(data.change24hPct, { signed: true })} 24h`;
}

export function FullChartScreen() {
  const priceChart = usePriceChart();
  const { choices } = priceChart;
  const quote = useQuote();
  const money = useMoney();
  const wide = useWindowDimensions().width >= SIDE_BY_SIDE_FROM;
  const cramped = useCramped();

  const header = (
    <Header
      market
      leading="close"
      backTo="/markets"
      title={quote.data ? money.fromUsd(quote.data.priceUsd) : 'Bitcoin'}
      subtitle={subtitleFor(quote, wide)}
    >
      {wide && quote.data && <QuoteChange quote={quote.data} />}
      {wide && <IntervalPicker choices={choices} className="w-52" />}
      {!cramped && <LogToggle choices={choices} />}
      <ChartTools priceChart={priceChart} />
    </Header>
  );

  const footer = wide ? (
    <ScrollView horizontal contentContainerClassName="grow items-center gap-2">
      <ChartRangePicker choices={choices} />
      <View className="grow" />
      <OverlayChips priceChart={priceChart} />
    </ScrollView>
  ) : (
    <>
      <IntervalPicker choices={choices} />
      <ChartRangePicker choices={choices} />
      <OverlayChips priceChart={priceChart} />
    </>
  );

  return (
    <Screen wide header={header} notices={<MarketNotices />} footer={footer}>
      <PriceChart priceChart={priceChart} />
    </Screen>
  );
}
