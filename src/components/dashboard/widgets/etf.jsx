import { router } from 'expo-router';
import { View } from 'react-native';

import { btcText } from '@/components/holders/wording';
import { FlowBars, flowText, flowTone } from '@/components/markets/etf/FlowBars';
import { FundRow } from '@/components/markets/etf/FundsCard';
import { RowGroup, SectionTitle, Text } from '@/components/ui';
import { useEtf } from '@/hooks/useMarket';
import { format } from '@/utils/format';

import { Figure, Panes, useCell, useTwoPanes } from '../frame/parts';
import { ResourceCard } from '../frame/WidgetCard';

// The room for one day's bar and the gap after it.
const BAR_STEP = 14;

function NetFlow({ etf: { netFlowBtc, estimated }, date, ...figure }) {
  const kind = estimated ? 'Estimate' : 'Net flow';
  const caption = date
    ? `${kind} · ${format.date(date, 'day')}`
    : estimated
      ? 'Estimated net flow'
      : kind;
  return (
    <View accessible>
      <Figure tone={flowTone(netFlowBtc)} {...figure}>
        {flowText(netFlowBtc)}
      </Figure>
      <Text variant="caption">{caption}</Text>
    </View>
  );
}

function Held({ etf: { totalBtc, estimated } }) {
  return (
    <Text variant="detail" figure>
      {estimated ? `About ${format.compact(totalBtc)} BTC` : btcText(totalBtc)} held
    </Text>
  );
}

/** As many days as suit the `share` of the card's width that the bars stand in. */
function Bars({ etf: { flows }, share = 1, dated, className }) {
  const days = Math.floor((useCell().innerWidth * share) / BAR_STEP);
  return (
    <View className={className}>
      <FlowBars flows={flows} days={days} dated={dated} />
    </View>
  );
}

function Small({ etf }) {
  return (
    <>
      <NetFlow etf={etf} upTo="title" date={etf.date} />
      <Bars etf={etf} className="min-h-10 grow" />
    </>
  );
}

function Medium({ etf }) {
  return (
    <View className="grow flex-row gap-3">
      <View className="flex-1 justify-center gap-1">
        <NetFlow etf={etf} upTo="title" share={0.55} />
        <Held etf={etf} />
      </View>
      <Bars etf={etf} share={0.4} className="min-h-14 w-2/5" />
    </View>
  );
}

function Full({ etf }) {
  const funds = etf.funds.slice(0, useTwoPanes() ? 7 : 3);
  return (
    <Panes
      details={
        <View>
          <SectionTitle title="Largest funds" note={`Held on ${format.date(etf.fundsDate)}`} />
          <RowGroup bare>
            {funds.map((fund) => (
              <FundRow key={fund.ticker} fund={fund} flowDate={etf.date} />
            ))}
          </RowGroup>
          <Text variant="caption">{etf.credit}</Text>
        </View>
      }
    >
      <View className="gap-1">
        <NetFlow etf={etf} upTo="display" />
        <Held etf={etf} />
      </View>
      <Bars dated etf={etf} className="min-h-32 grow" />
    </Panes>
  );
}

function EtfWidget({ size }) {
  const resource = useEtf();
  const Design = { S: Small, M: Medium, Full }[size];
  const date = resource.data && format.date(resource.data.date, 'weekdayAndDay');

  return (
    <ResourceCard
      of={resource}
      what="the ETF figures"
      title="US spot ETFs"
      note={<Text variant="caption">{date}</Text>}
    >
      {(data) => <Design etf={data} />}
    </ResourceCard>
  );
}

export const etf = {
  id: 'etf',
  title: 'ETF summary',
  detail: 'Daily flows and total held',
  icon: 'business',
  firstSize: 'M',
  open: () => router.navigate('/etf'),
  Content: EtfWidget,
};
