import { issuedAt } from '@satlight/core/halving';
import { MAX_SUPPLY_BTC } from '@satlight/core/money';
import { range } from 'd3-array';

import { issuedByYear, scheduleYearAt } from '@/domain/learn/calculators';
import { useHalving } from '@/hooks/useMarket';
import { format } from '@/utils/format';

import { LineDiagram } from '../diagrams/LineDiagram';
import { LiveData, Reading } from './parts';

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
