import { Text } from '@/components/ui';

import { BlockCard } from '../BlockCard';
import {
  AddressesAndPrice,
  BearMarkets,
  CyclePeaks,
  Drawdown,
  FeeShare,
  HashRateNoise,
  HashRateYear,
  PriceHistory,
} from './histories';
import { Candles, Ema, Macd, Rsi } from './indicators';
import {
  DcaLookBack,
  FundFeeCalculator,
  GainCalculator,
  LossCalculator,
  Mvrv,
} from './investingCalculators';
import { EtfFlows, Price, Sentiment } from './market';
import { MiningCalculator } from './MiningCalculator';
import { ActiveAddresses, BlockHeight, Halving, HashRate, MedianFee, SupplyCurve } from './network';
import { FeeCalculator, SatsCalculator } from './paymentCalculators';
import { ChannelBalance, HashCalculator } from './protocolToys';

/** `feeds` names the market data that a block reads. A `handsOn` block takes input. */
export const LIVE_KINDS = {
  price: { title: 'Bitcoin price', Body: Price, feeds: ['quote'] },
  sentiment: { title: 'Sentiment', Body: Sentiment, feeds: ['sentiment'] },
  'etf-flows': { title: 'US ETF flows', Body: EtfFlows, feeds: ['etf'] },
  candles: { title: 'Daily candles', Body: Candles, feeds: ['candles'] },
  ema: { title: 'Price and EMA', Body: Ema, feeds: ['candles'] },
  rsi: { title: 'RSI 14', Body: Rsi, feeds: ['candles'] },
  macd: { title: 'MACD 12, 26, 9', Body: Macd, feeds: ['candles'] },
  drawdown: { title: 'Drawdown', Body: Drawdown, feeds: ['closes'] },
  'price-history': { title: 'The whole history', Body: PriceHistory, feeds: ['closes'] },
  'bear-markets': { title: 'Falls of over half', Body: BearMarkets, feeds: ['closes'] },
  'cycle-peaks': { title: 'Halvings and peaks', Body: CyclePeaks, feeds: ['closes', 'halving'] },
  'hash-rate-noise': { title: 'Hash rate in EH/s', Body: HashRateNoise, feeds: ['chain'] },
  'hash-rate-year': { title: 'A year of hash rate', Body: HashRateYear, feeds: ['chain'] },
  'addresses-and-price': {
    title: 'Addresses and price',
    Body: AddressesAndPrice,
    feeds: ['chain', 'closes'],
  },
  'fee-share': { title: 'Fees in a block’s reward', Body: FeeShare, feeds: ['chain'] },
  'median-fee': { title: 'Median fee', Body: MedianFee, feeds: ['chain'] },
  'block-height': { title: 'Block height', Body: BlockHeight, feeds: ['chain'] },
  'hash-rate': { title: 'Hash rate', Body: HashRate, feeds: ['chain'] },
  'active-addresses': { title: 'Active addresses', Body: ActiveAddresses, feeds: ['chain'] },
  'halving-countdown': { title: 'Next halving', Body: Halving, feeds: ['halving'] },
  'supply-curve': { title: 'Coins issued', Body: SupplyCurve, feeds: ['halving'] },
  'sats-calculator': {
    title: 'Money and sats',
    Body: SatsCalculator,
    feeds: ['quote'],
    handsOn: true,
  },
  'fee-calculator': {
    title: 'Network fee',
    Body: FeeCalculator,
    feeds: ['quote', 'chain'],
    handsOn: true,
  },
  'dca-look-back': { title: 'A daily amount', Body: DcaLookBack, feeds: ['closes'], handsOn: true },
  'mining-calculator': {
    title: 'A miner’s day',
    Body: MiningCalculator,
    feeds: ['quote', 'chain'],
    handsOn: true,
  },
  'fund-fee-calculator': {
    title: 'A fund’s fee',
    Body: FundFeeCalculator,
    feeds: [],
    handsOn: true,
  },
  mvrv: { title: 'MVRV', Body: Mvrv, feeds: ['cycle'] },
  'gain-calculator': { title: 'A sale’s gain', Body: GainCalculator, feeds: [], handsOn: true },
  'hash-calculator': { title: 'SHA-256', Body: HashCalculator, feeds: [], handsOn: true },
  'channel-balance': { title: 'A channel', Body: ChannelBalance, feeds: [], handsOn: true },
  'loss-calculator': { title: 'The way back', Body: LossCalculator, feeds: [], handsOn: true },
};

const TRY_IT = { title: 'Try it', icon: 'hand-left' };
const LATEST = { title: 'Latest', icon: 'pulse', tone: 'up' };

export function LiveBlock({ kind, caption }) {
  const { title, Body, feeds, handsOn } = LIVE_KINDS[kind];

  return (
    <BlockCard badge={handsOn ? TRY_IT : LATEST} title={title} market={feeds.length > 0}>
      <Body />
      <Text variant="detail">{caption}</Text>
    </BlockCard>
  );
}
