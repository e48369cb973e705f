import { drawdowns } from '@satlight/core/comparison';
import { lastDateOf } from '@satlight/core/series';
import { shiftDate } from '@satlight/core/time';
import { maxIndex, min, range } from 'd3-array';

import { dateLabels } from '@/components/charts';
import { format } from '@/utils/format';

import { LineDiagram } from '../diagrams/LineDiagram';
import { PastPrices, Reading } from './parts';

const DAYS_PER_POINT = 45;

function Falls({ closes }) {
  const { start, values } = closes;
  const falls = drawdowns(values);
  const deepest = range(0, falls.length, DAYS_PER_POINT).map((day) =>
    min(falls.slice(day, day + DAYS_PER_POINT)),
  );
  const peak = maxIndex(values);

  return (
    <>
      <Reading
        value={format.percent(falls.at(-1))}
        note={`Highest close: ${format.money(values[peak], 'USD')} on ${format.date(shiftDate(start, peak))}`}
      />
      <LineDiagram
        suffix="%"
        guides={[{ value: 0, label: 'Highest close so far' }]}
        series={[
          { name: `Lowest in each ${DAYS_PER_POINT} days`, values: [...deepest, falls.at(-1)] },
        ]}
        labels={dateLabels(start, lastDateOf(closes))}
      />
    </>
  );
}

export const Drawdown = () => <PastPrices>{(closes) => <Falls closes={closes} />}</PastPrices>;
