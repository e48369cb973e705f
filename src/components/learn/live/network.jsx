import { issuedAt } from '@satlight/core/halving';
import { MAX_SUPPLY_BTC } from '@satlight/core/money';
import { lastDateOf } from '@satlight/core/series';
import { shiftDate } from '@satlight/core/time';
import { range } from 'd3-array';

import { dateLabels } from '@/components/charts';
import { HalvingCountdown } from '@/components/markets/HalvingCountdown';
import { issuedByYear, scheduleYearAt } from '@/domain/learn/calculators';
import { useHalving, useOnChain } from '@/hooks/useMarket';
import { format } from '@/utils/format';

import { LineDiagram } from '../diagrams/LineDiagram';
import { LiveData, NOT_AVAILABLE, Reading } from './parts';

const HISTORY_DAYS = 90;

/** The on-chain figures come from several sources, so those that a block `needs` may be absent. */
export function ChainData({ needs, ...props }) {
  const lacking = (chain) => needs.some((field) => chain[field] === null) && NOT_AVAILABLE;
  return <LiveData of={useOnChain()} what="the network’s figures" empty={lacking} {...props} />;
}

function History({ series }) {
  const values = series.values.slice(-HISTORY_DAYS);
  const end = lastDateOf(series);
  return (
    <LineDiagram
      series={[{ name: 'Daily', values }]}
      labels={dateLabels(shiftDate(end, 1 - values.length), end)}
    />
  );
}

const chainFigure = (field, unit, historyField) =>
  function ChainFigure() {
    return (
      <ChainData needs={[field]}>
        {(chain) => (
          <>
            <Reading
              value={`${format.number(chain[field], { maxDecimals: chain[field] < 100 ? 2 : 0 })} ${unit}`.trim()}
              note={`As of ${format.moment(chain.times[field])}`}
            />
            {chain[historyField] && <History series={chain[historyField]} />}
          </>
        )}
      </ChainData>
    );
  };

export const MedianFee = chainFigure('medianFeeSatVb', 'sat/vB');
export const BlockHeight = chainFigure('blockHeight', '');
export const HashRate = chainFigure('hashRateEhs', 'EH/s', 'hashRateHistory');
export const ActiveAddresses = chainFigure('activeAddresses', '', 'activeAddressHistory');

export function Halving() {
  return (
    <LiveData of={useHalving()} what="the countdown">
      {(halving) => <HalvingCountdown detailed halving={halving} />}
    </LiveData>
  );
}

const YEARS = 40;
const CURVE = {
  labels: ['2009', '2029', '2049'],
  series: [{ name: 'BTC issued', values: range(YEARS + 1).map(issuedByYear) }],
  guides: [{ value: MAX_SUPPLY_BTC, label: 'Limit' }],
};

/** The schedule is fixed, so the curve is drawn even when today's place on it is not known. */
export function SupplyCurve() {
  const halving = useHalving();
  const year =
    halving.data && Math.min(Math.floor(scheduleYearAt(halving.data.blockHeight)), YEARS);

  return (
    <>
      <LiveData of={halving} what="today’s supply">
        {({ blockHeight }) => (
          <Reading
            value={`${format.number(issuedAt(blockHeight))} BTC`}
            note={`${format.percent((100 * issuedAt(blockHeight)) / MAX_SUPPLY_BTC)} of all there will ever be`}
          />
        )}
      </LiveData>
      <LineDiagram {...CURVE} notes={halving.data && [{ at: year, label: 'Now' }]} />
    </>
  );
}
