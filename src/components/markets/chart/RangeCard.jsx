import { measuringInterval } from '@satlight/core/candles';

import { candleTime } from '@/components/charts/candles/figures';
import { AsOf, Stat, StatRow, TitledCard } from '@/components/ui';
import { rangeFigures } from '@/domain/chart/rangeFigures';
import { useLiveCandles } from '@/hooks/markets/usePriceChart';
import { format } from '@/utils/format';

import { returnText, returnTone } from '../returnText';

/** The chart's whole range in three figures, whatever its interval or zoom. */
export function RangeCard({ range }) {
  const resource = useLiveCandles(measuringInterval(range), range);
  const chart = resource.status === 'loading' ? undefined : resource.data;
  if (!chart?.candles.length) return null;
  const { candles, interval, currency } = chart;
  const { change, high, low } = rangeFigures(candles);

  return (
    <TitledCard title="This range" note={`Since ${candleTime(candles[0].t, interval)}`}>
      <AsOf resource={resource} />
      <StatRow>
        <Stat label="Change" value={returnText(change)} tone={returnTone(change)} />
        <Stat label="High" value={format.money(high, currency)} />
        <Stat label="Low" value={format.money(low, currency)} />
      </StatRow>
    </TitledCard>
  );
}
