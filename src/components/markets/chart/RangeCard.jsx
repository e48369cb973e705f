import { candleTime } from '@/components/charts/candles/figures';
import { Stat, StatRow, TitledCard } from '@/components/ui';
import { rangeFigures } from '@/domain/chart/rangeFigures';
import { format } from '@/utils/format';

import { returnText, returnTone } from '../returnText';

/** The chart's whole range in three figures, whatever part of it is zoomed in on. */
export function RangeCard({ chart }) {
  if (!chart?.candles.length) return null;
  const { candles, interval, currency } = chart;
  const { change, high, low } = rangeFigures(candles);

  return (
    <TitledCard title="This range" note={`Since ${candleTime(candles[0].t, interval)}`}>
      <StatRow>
        <Stat label="Change" value={returnText(change)} tone={returnTone(change)} />
        <Stat label="High" value={format.money(high, currency)} />
        <Stat label="Low" value={format.money(low, currency)} />
      </StatRow>
    </TitledCard>
  );
}
