import { TYPICAL_PAYMENT_VBYTES, typicalFeeSats } from '@satlight/core/fees';
import { issuedAt } from '@satlight/core/halving';
import { MAX_SUPPLY_BTC, satsToBtc } from '@satlight/core/money';
import { router } from 'expo-router';

import { Button, Stat, StatRow } from '@/components/ui';
import { useQuote } from '@/hooks/useMarket';
import { useMoney } from '@/hooks/useMoney';
import { format } from '@/utils/format';

import { hashRateText } from '../returnText';
import { HistoryCard } from './HistoryCard';
import { MetricCard } from './MetricCard';

function FeeCard({ rate, ...card }) {
  const money = useMoney();
  const priceUsd = useQuote().data?.priceUsd;
  const sats = typicalFeeSats(rate);
  return (
    <MetricCard
      {...card}
      title="Median fee"
      figure={rate === null ? null : `${format.number(rate, { maxDecimals: 2 })} sat/vB`}
      meaning={`What room cost in the latest blocks. A usual payment takes ${TYPICAL_PAYMENT_VBYTES} vB, whatever amount it sends.`}
    >
      <StatRow>
        <Stat label="A usual payment cost" value={money.fromUsd(satsToBtc(sats) * priceUsd)} />
        <Stat label="In bitcoin" value={format.sats(sats)} />
      </StatRow>
      <Button
        title="Is now a cheap time?"
        variant="quiet"
        size="small"
        onPress={() => router.navigate('/fees')}
      />
    </MetricCard>
  );
}

function HeightCard({ height, ...card }) {
  const issued = issuedAt(height);
  return (
    <MetricCard
      {...card}
      title="Block height"
      figure={height && format.number(height)}
      meaning="The blocks mined since January 2009. A new one comes about every ten minutes."
    >
      <StatRow>
        <Stat label="Issued so far" value={`${format.number(issued)} BTC`} />
        <Stat label="Of the 21 million" value={format.percent((100 * issued) / MAX_SUPPLY_BTC)} />
      </StatRow>
    </MetricCard>
  );
}

export function NetworkFigures({ onChain }) {
  const partOf = (name) => ({
    at: onChain.times[name],
    refreshFailed: onChain.failedParts.includes(name),
  });

  return (
    <>
      <HistoryCard
        order={1}
        title="Hash rate"
        meaning="The computing power that secures the network. More makes it harder to attack."
        latest={onChain.hashRateEhs}
        history={onChain.hashRateHistory}
        write={hashRateText}
        part={partOf('hashRateEhs')}
      />
      <HistoryCard
        order={2}
        title="Active addresses"
        meaning="The addresses used in a day. It is a rough guide to use, since one person can have many."
        latest={onChain.activeAddresses}
        history={onChain.activeAddressHistory}
        write={format.number}
        part={partOf('activeAddresses')}
      />
      <FeeCard order={3} rate={onChain.medianFeeSatVb} part={partOf('medianFeeSatVb')} />
      <HeightCard order={4} height={onChain.blockHeight} part={partOf('blockHeight')} />
    </>
  );
}
