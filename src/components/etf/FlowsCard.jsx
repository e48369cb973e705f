import { sum } from 'd3-array';
import { scaleQuantize } from 'd3-scale';
import { useState } from 'react';
import { View } from 'react-native';

import { Scrubber } from '@/components/charts';
import { Segmented, Stat, StatRow, Text, TitledCard } from '@/components/ui';
import { countOf, format } from '@/utils/format';

import { FlowBars } from './FlowBars';
import { flowText, flowTone } from './flowText';

const SPANS = [10, 30, 90].map((days) => ({ value: days, title: `${days} days` }));
const FADED = 0.3;

function DayReading({ day: { netFlowBtc, netFlowUsd } }) {
  return (
    <View accessible className="flex-row flex-wrap items-baseline gap-x-2">
      <Text variant="heading" tone={flowTone(netFlowBtc)} figure>
        {flowText(netFlowBtc)}
      </Text>
      {netFlowUsd !== null && (
        <Text variant="detail" figure>
          {format.compact(netFlowUsd, { currency: 'USD', signed: true })}
        </Text>
      )}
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
          label={`Over ${countOf(shown.length, 'trading day')}`}
          value={flowText(net)}
          tone={flowTone(net)}
        />
        <Stat label="Days in" value={daysOf(1)} />
        <Stat label="Days out" value={daysOf(-1)} />
      </StatRow>
    </TitledCard>
  );
}
