import { View } from 'react-native';

import { btcText } from '@/components/holders/wording';
import { Row, RowGroup, Text, TitledCard } from '@/components/ui';
import { format } from '@/utils/format';

import { flowText, flowTone } from './FlowBars';

export function FundRow({ fund: { ticker, issuer, feePct, btc, netFlowBtc }, flowDate }) {
  return (
    <Row
      accessible
      title={issuer}
      detail={`${ticker} · ${format.percent(feePct, { decimals: 2 })} yearly fee`}
      trailing={
        <View className="max-w-[50%]">
          <Text weight="bold" figure className="text-right">
            {btcText(btc)}
          </Text>
          {netFlowBtc !== null && (
            <Text variant="caption" tone={flowTone(netFlowBtc)} figure className="text-right">
              {flowText(netFlowBtc)} on {format.date(flowDate, 'day')}
            </Text>
          )}
        </View>
      }
    />
  );
}

export function FundsCard({ etf: { funds, fundsDate, date } }) {
  return (
    <TitledCard order={2} title="The funds" note={`Held on ${format.date(fundsDate)}`}>
      <RowGroup bare className="-my-3">
        {funds.map((fund) => (
          <FundRow key={fund.ticker} fund={fund} flowDate={date} />
        ))}
      </RowGroup>
    </TitledCard>
  );
}
