import { ScrollView, useWindowDimensions } from 'react-native';

import { Header, MarketNotices, Screen } from '@/components/shell';
import { usePriceChart } from '@/hooks/markets/usePriceChart';
import { useQuote } from '@/hooks/useMarket';
import { useMoney } from '@/hooks/useMoney';
import { format } from '@/utils/format';

import { QuoteChange } from '../QuoteParts';
import {
  ChartRangePicker,
  FinerOffer,
  IntervalPicker,
  LogToggle,
  OverlayChips,
} from './ChartControls';
import { PriceChart } from './PriceChart';

// From this width the controls share two rows, which leaves a turned phone room for the chart.
const SIDE_BY_SIDE_FROM = 560;

function subtitleFor({ data, status, asOf }, wide) {
  if (status === 'saved') return `as of ${format.moment(asOf)}`;
  if (!data || wide) return undefined;
  return `${format.percent(data.change24hPct, { signed: true })} 24h`;
}

export function FullChartScreen() {
  const priceChart = usePriceChart();
  const { choices } = priceChart;
  const quote = useQuote();
  const money = useMoney();
  const wide = useWindowDimensions().width >= SIDE_BY_SIDE_FROM;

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
      <LogToggle choices={choices} />
    </Header>
  );

  const footer = wide ? (
    <ScrollView horizontal contentContainerClassName="grow items-center gap-2">
      <ChartRangePicker choices={choices} className="mr-auto w-72" />
      <FinerOffer choices={choices} />
      <OverlayChips priceChart={priceChart} />
    </ScrollView>
  ) : (
    <>
      <FinerOffer choices={choices} />
      <IntervalPicker choices={choices} />
      <ChartRangePicker choices={choices} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        className="-mx-4"
        contentContainerClassName="gap-2 px-4"
      >
        <OverlayChips priceChart={priceChart} />
      </ScrollView>
    </>
  );

  return (
    <Screen wide header={header} notices={<MarketNotices />} footer={footer}>
      <PriceChart priceChart={priceChart} />
    </Screen>
  );
}
