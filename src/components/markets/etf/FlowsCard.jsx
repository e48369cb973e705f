import { rateOn } from '@satlight/core/money';
import { sum } from 'd3-array';
import { scaleQuantize } from 'd3-scale';
import { useState } from 'react';
import { View } from 'react-native';

import { Scrubber } from '@/components/charts';
import { Segmented, Stat, StatRow, Text, TitledCard } from '@/components/ui';
import { useRateHistory } from '@/hooks/useMarket';
import { useMoney } from '@/hooks/useMoney';
import { countOf, format } from '@/utils/format';

import { FlowBars, flowText, flowTone } from './FlowBars';

const SPANS = [10, 30, 90].map((days) => ({ value: days, title: `${days} days` }));
const FADED = 0.3;

/** A day's dollars at that day's rate, or as they are when there is none. */
function Worth({ usd, date }) {
  const { currency } = useMoney();
  const rate = rateOn(useRateHistory(currency).data, currency, date);
  return (
    <Text variant="detail" figure>
      {format.compact(usd * (rate ?? 1), { currency: rate ? currency : 'USD', signed: true })}
    </Text>
  );
}

function DayReading({ day: { date, netFlowBtc, netFlowUsd } }) {
  return (
    <View accessible className="flex-row flex-wrap items-baseline gap-x-2">
      <Text variant="heading" tone={flowTone(netFlowBtc)} figure>
        {flowText(netFlowBtc)}
      </Text>
      {netFlowUsd !== null && <Worth usd={netFlowUsd} date={date} />}
    </View>
  );
}

export function FlowsCard({ etf: { flows, estimated } }) {
  const [days, setDays] = useState(30);
  const [touched, setTouched] = useState(null);
  const [width, setWidth] = useState(1);
  const shown = flows.slice(-days);
  const day = shown[touched] ?? shown.at(-1);
  const net = sum(shown, ({ netFlowBtc }) => netFlowBtc);
  const daysOf = (sign) => shown.filter(({ netFlowBtc }) => Math.sign(netFlowBtc) === sign).length;

  const touch = (x) => setTouched(x === null ? null : scaleQuantize([0, width], shown.keys())(x));

  return (
    <TitledCard title={estimated ? 'Estimated net flow' : 'Net flow'} note={format.date(day.date)}>
      <DayReading day={day} />
      <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <Scrubber onMove={touch}>
          <FlowBars
            dated
            flows={shown}
            height={190}
            opacityOf={(_, index) => (touched === null || index === touched ? 1 : FADED)}
          />
        </Scrubber>
      </View>
      {flows.length > SPANS[0].value && (
        <Segmented label="Trading days shown" options={SPANS} value={days} onChange={setDays} />
      )}
      <StatRow>
        <Stat
          label={countOf(shown.length, 'trading day')}
          value={flowText(net)}
          tone={flowTone(net)}
        />
        <Stat label="Inflow days" value={daysOf(1)} />
        <Stat label="Outflow days" value={daysOf(-1)} />
      </StatRow>
    </TitledCard>
  );
}
