import { keptAfterFees, riseToRecover } from '@satlight/core/sums';

import { RealisedPriceCredit } from '@/components/markets/cycles/parts';
import { LookBack } from '@/components/portfolio/plan/PlanOutlook';
import { AsOf } from '@/components/ui';
import { MAX_DAILY_USD, MIN_DAILY_USD } from '@/domain/plan/plan';
import { useCycle } from '@/hooks/useMarket';
import { format } from '@/utils/format';
import { wholeDollars } from '@/utils/portfolioText';

import { BarsDiagram } from '../diagrams/BarsDiagram';
import { Calculator } from './Calculator';
import { LiveData, NOT_AVAILABLE, Reading } from './parts';

const STAKE_USD = 10_000;
const DAILY = {
  label: 'Dollars a day',
  initial: 10,
  min: MIN_DAILY_USD,
  max: MAX_DAILY_USD,
  step: 5,
};
const FEE = { label: 'Yearly fee in %', initial: 0.25, min: 0, max: 10, step: 0.25 };
const YEARS = { label: 'Years held', initial: 10, min: 0, max: 60, step: 5 };
const FALL = { label: 'Fall in %', initial: 50, min: 0, max: 99, step: 10 };
const SALE = [
  { label: 'Dollars paid', initial: 1000, step: 100 },
  { label: 'Dollars sold for', initial: 1500, step: 100 },
  { label: 'Fees on both trades', initial: 20, step: 5 },
].map((field) => ({ ...field, min: 0, max: 1e8 }));

function DollarBars({ amounts }) {
  const bars = Object.entries(amounts).map(([label, value]) => ({
    label,
    value,
    text: wholeDollars(value),
  }));
  return <BarsDiagram track="bg-tint" bars={bars} />;
}

export const DcaLookBack = () => (
  <Calculator fields={[DAILY]}>{(dailyUsd) => <LookBack bare amount={dailyUsd} />}</Calculator>
);

export const FundFeeCalculator = () => (
  <Calculator fields={[FEE, YEARS]}>
    {(feePct, years) => {
      const kept = keptAfterFees(STAKE_USD, feePct, years);
      return (
        <>
          <Reading
            value={format.percent(100 * (1 - kept / STAKE_USD))}
            note={`of ${wholeDollars(STAKE_USD)} goes in fees, with the price held still`}
          />
          <DollarBars amounts={{ 'You keep': kept, 'The fund takes': STAKE_USD - kept }} />
        </>
      );
    }}
  </Calculator>
);

export const LossCalculator = () => (
  <Calculator fields={[FALL]}>
    {(fallPct) => (
      <>
        <Reading
          value={format.percent(riseToRecover(fallPct), { decimals: 0, signed: true })}
          note="is the rise needed to get back to the start"
        />
        <DollarBars
          amounts={{ 'Before the fall': STAKE_USD, 'After it': STAKE_USD * (1 - fallPct / 100) }}
        />
      </>
    )}
  </Calculator>
);

export const GainCalculator = () => (
  <Calculator fields={SALE}>
    {(paid, soldFor, fees) => {
      const gain = soldFor - paid - fees;
      return (
        <>
          <Reading
            value={format.money(gain, 'USD', { signed: true })}
            tone={gain < 0 ? 'down' : 'up'}
            note={`is the ${gain < 0 ? 'loss' : 'gain'}, after fees`}
          />
          <DollarBars amounts={{ 'Sold for': soldFor, 'Paid, with fees': paid + fees }} />
        </>
      );
    }}
  </Calculator>
);

export function Mvrv() {
  return (
    <LiveData
      of={useCycle()}
      what="the realised price"
      empty={({ mvrv }) => mvrv === null && NOT_AVAILABLE}
    >
      {({ mvrv, closeUsd, realisedPrice, realisedFeed, refreshFailed }) => (
        <>
          {!refreshFailed && <AsOf part={realisedFeed} />}
          <Reading
            value={format.number(mvrv, { decimals: 2 })}
            note={`Holders as a whole stand at ${format.percent(100 * (mvrv - 1), { decimals: 0, signed: true })}.`}
          />
          <DollarBars amounts={{ 'Last daily close': closeUsd, 'Realised price': realisedPrice }} />
          <RealisedPriceCredit />
        </>
      )}
    </LiveData>
  );
}
