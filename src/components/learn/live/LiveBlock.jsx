import { View } from 'react-native';

import { DemoPill } from '@/components/shell';
import { Badge, Card, Text } from '@/components/ui';

import { Drawdown } from './Drawdown';
import { DcaLookBack, FundFeeCalculator, LossCalculator } from './investingCalculators';
import { Candles, Ema, Macd, Rsi } from './indicators';
import { EtfFlows, Price, Sentiment } from './market';
import { MiningCalculator } from './MiningCalculator';
import { ActiveAddresses, BlockHeight, Halving, HashRate, MedianFee } from './network';
import { FeeCalculator, SatsCalculator } from './paymentCalculators';
import { SupplyCurve } from './SupplyCurve';

// A `handsOn` block takes input, and a `timeless` one uses no market figure.
const KINDS = {
  price: { title: 'Bitcoin price', Body: Price },
  sentiment: { title: 'Sentiment', Body: Sentiment },
  'etf-flows': { title: 'US ETF flows', Body: EtfFlows },
  candles: { title: 'Daily candles', Body: Candles },
  ema: { title: 'Price and EMA', Body: Ema },
  rsi: { title: 'RSI 14', Body: Rsi },
  macd: { title: 'MACD 12, 26, 9', Body: Macd },
  drawdown: { title: 'Drawdown', Body: Drawdown },
  'median-fee': { title: 'Median fee', Body: MedianFee },
  'block-height': { title: 'Block height', Body: BlockHeight },
  'hash-rate': { title: 'Hash rate', Body: HashRate },
  'active-addresses': { title: 'Active addresses', Body: ActiveAddresses },
  'halving-countdown': { title: 'Next halving', Body: Halving },
  'supply-curve': { title: 'Coins issued', Body: SupplyCurve },
  'sats-calculator': { title: 'Money and sats', Body: SatsCalculator, handsOn: true },
  'fee-calculator': { title: 'Network fee', Body: FeeCalculator, handsOn: true },
  'dca-look-back': { title: 'A daily amount', Body: DcaLookBack, handsOn: true },
  'mining-calculator': { title: 'A miner’s day', Body: MiningCalculator, handsOn: true },
  'fund-fee-calculator': {
    title: 'A fund’s fee',
    Body: FundFeeCalculator,
    handsOn: true,
    timeless: true,
  },
  'loss-calculator': { title: 'The way back', Body: LossCalculator, handsOn: true, timeless: true },
};

export function LiveBlock({ kind, caption }) {
  const { title, Body, handsOn, timeless } = KINDS[kind];

  return (
    <Card role="figure" aria-label={title} className="gap-3">
      <View className="flex-row flex-wrap items-center gap-2">
        {handsOn ? (
          <Badge title="Try it" icon="hand-left" />
        ) : (
          <Badge title="Latest" icon="pulse" tone="up" />
        )}
        <Text variant="eyebrow" className="min-w-20 flex-1">
          {title}
        </Text>
        {!timeless && <DemoPill />}
      </View>
      <Body />
      <Text variant="detail">{caption}</Text>
    </Card>
  );
}
