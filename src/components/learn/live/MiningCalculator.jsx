import { Stat, StatRow } from '@/components/ui';
import { miningDay } from '@/domain/learn/calculators';
import { useQuote } from '@/hooks/useMarket';
import { format } from '@/utils/format';
import { toneOf } from '@/utils/tone';

import { Calculator } from './Calculator';
import { ChainData } from './network';
import { LiveData, Reading } from './parts';

const TERAHASHES = 200;
const FIELDS = [
  { label: 'Efficiency in J/TH', initial: 20, min: 5, max: 200, step: 5 },
  { label: 'Power in US cents a kWh', initial: 5, min: 0, max: 100, step: 1 },
];

const dollars = (usd, options) => format.money(usd, 'USD', options);

function Margin({ joulesPerTerahash, cents, network }) {
  const machine = { terahashes: TERAHASHES, joulesPerTerahash, usdPerKwh: cents / 100 };
  const { revenue, cost, margin, breakEvenUsdPerKwh } = miningDay(machine, network);

  return (
    <>
      <Reading
        value={dollars(margin, { signed: true })}
        tone={toneOf(margin)}
        note={`a day for a ${TERAHASHES} TH/s machine, from the subsidy alone`}
      />
      <StatRow>
        <Stat label="Earns" value={dollars(revenue)} />
        <Stat label="Power" value={dollars(cost)} />
        <Stat
          label="Break-even"
          value={`${format.number(100 * breakEvenUsdPerKwh, { decimals: 1 })} cents`}
        />
      </StatRow>
    </>
  );
}

export function MiningCalculator() {
  const quote = useQuote();

  return (
    <LiveData of={quote} what="the price">
      {({ priceUsd }) => (
        <ChainData needs={['hashRateEhs', 'blockHeight']} ownAsOf={quote.status === 'saved'}>
          {(chain) => (
            <Calculator fields={FIELDS}>
              {(joules, cents) => (
                <Margin joulesPerTerahash={joules} cents={cents} network={{ ...chain, priceUsd }} />
              )}
            </Calculator>
          )}
        </ChainData>
      )}
    </LiveData>
  );
}
