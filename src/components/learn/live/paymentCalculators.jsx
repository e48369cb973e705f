import { networkFeeSats, TYPICAL_PAYMENT_VBYTES } from '@satlight/core/fees';
import { satsBought } from '@satlight/core/sums';
import { satsToBtc } from '@satlight/core/money';
import { useState } from 'react';

import { AsOf, Segmented } from '@/components/ui';
import { everydayAmount } from '@/domain/learn/calculators';
import { useOnChain, useQuote } from '@/hooks/useMarket';
import { useMoney } from '@/hooks/useMoney';
import { format } from '@/utils/format';

import { Calculator } from './Calculator';
import { LiveData, Reading } from './parts';

const SATS = { label: 'Amount in sats', initial: 10_000, min: 0, max: 1e10, step: 1000 };
const SIZE = {
  label: 'Size in vB',
  initial: TYPICAL_PAYMENT_VBYTES,
  min: 60,
  max: 100_000,
  step: 20,
};
const RATE = { label: 'Fee rate in sat/vB', min: 0, max: 5000, step: 1 };
const EXAMPLE_RATE = 5;

export function SatsCalculator() {
  const { currency, rate } = useMoney();
  const [fromSats, setFromSats] = useState(false);
  const initial = everydayAmount(rate);
  const money = { label: `Amount in ${currency}`, initial, min: 0, max: 1e8, step: initial / 2 };
  const directions = [
    { value: false, title: `${currency} to sats` },
    { value: true, title: `Sats to ${currency}` },
  ];

  function convert(amount, price) {
    const sats = fromSats ? Math.round(amount) : satsBought(amount, price);
    return (
      <Reading
        value={fromSats ? format.price(satsToBtc(sats) * price, currency) : format.sats(sats)}
        note={`${format.btc(sats)} at ${format.money(price, currency)}`}
      />
    );
  }

  return (
    <LiveData of={useQuote()} what="the price">
      {({ priceUsd }) => (
        <>
          <Segmented
            label="Direction"
            options={directions}
            value={fromSats}
            onChange={setFromSats}
          />
          <Calculator fields={[fromSats ? SATS : money]}>
            {(amount) => convert(amount, priceUsd * rate)}
          </Calculator>
        </>
      )}
    </LiveData>
  );
}

/** The sum needs no feed, so it works without today's rate or price and only says less. */
export function FeeCalculator() {
  const chain = useOnChain();
  const quote = useQuote();
  const { fromUsd } = useMoney();
  const median = chain.data?.medianFeeSatVb ?? null;
  const initial = Number((median ?? EXAMPLE_RATE).toFixed(2));

  const noteFor = (sats) =>
    [
      quote.data && `About ${fromUsd(satsToBtc(sats) * quote.data.priceUsd)}.`,
      median === null
        ? 'Today’s rate isn’t available.'
        : `The median rate is ${format.number(initial, { maxDecimals: 2 })} sat/vB.`,
    ]
      .join(' ')
      .trim();

  return (
    <>
      <AsOf resource={chain.status === 'saved' ? chain : quote} />
      <Calculator fields={[SIZE, { ...RATE, initial }]}>
        {(size, rate) => {
          const sats = networkFeeSats(size, rate);
          return <Reading value={format.sats(sats)} note={noteFor(sats)} />;
        }}
      </Calculator>
    </>
  );
}
