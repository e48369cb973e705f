import { drawdowns } from '@satlight/core/comparison';
import { HALVING_INTERVAL } from '@satlight/core/halving';
import { percentChange } from '@satlight/core/quote';
import { lastDateOf, trailingMeans, valueOn } from '@satlight/core/series';
import { shiftDate, utcDate } from '@satlight/core/time';
import { maxIndex, min, range } from 'd3-array';

import { dateLabels } from '@/components/charts';
import { deepFalls, feeSharePct, meansOfEach, peakAfter } from '@/domain/learn/history';
import { useHalving } from '@/hooks/useMarket';
import { format } from '@/utils/format';

import { BarsDiagram } from '../diagrams/BarsDiagram';
import { LineDiagram } from '../diagrams/LineDiagram';
import { TimelineDiagram } from '../diagrams/sequences';
import { ChainData } from './network';
import { LiveData, PastPrices, Reading } from './parts';

const [WEEK, FORTNIGHT, MONTH] = [7, 14, 30];
const HALVINGS_AHEAD = ['Now', 'After one more halving', 'After two', 'After three'];

const labelsOver = (series, days = series.values.length) =>
  dateLabels(shiftDate(lastDateOf(series), 1 - days), lastDateOf(series));

export const PriceHistory = () => (
  <PastPrices>
    {(closes) => (
      <LineDiagram
        log
        prefix="$"
        series={[
          { name: 'Monthly mean, on a log scale', values: meansOfEach(closes.values, MONTH) },
        ]}
        labels={labelsOver(closes)}
      />
    )}
  </PastPrices>
);

const fallBar = ({ from, to, fallPct, recovered }) => ({
  label: `${format.date(from, 'shortMonth')} to ${format.date(to, 'shortMonth')}${recovered ? '' : ', so far'}`,
  value: fallPct,
  text: format.percent(fallPct, { decimals: 0 }),
});

export const BearMarkets = () => (
  <PastPrices>
    {(closes) => <BarsDiagram track="bg-tint" bars={deepFalls(closes).map(fallBar)} />}
  </PastPrices>
);

const peakEvents = (closes, halvings) =>
  halvings.flatMap(({ at }) => {
    const date = utcDate(Date.parse(at));
    const peak = peakAfter(closes, date);
    if (!peak) return [];
    return {
      when: `Halving of ${format.date(date, 'month')}`,
      label: `${peak.days} days to the highest close of the next two years, ${format.money(peak.close, 'USD')}`,
    };
  });

export function CyclePeaks() {
  return (
    <LiveData ownAsOf of={useHalving()} what="the halvings">
      {({ past }) => (
        <PastPrices>{(closes) => <TimelineDiagram events={peakEvents(closes, past)} />}</PastPrices>
      )}
    </LiveData>
  );
}

export const HashRateNoise = () => (
  <ChainData needs={['hashRateHistory']}>
    {({ hashRateHistory: history }) => (
      <LineDiagram
        series={[
          { name: 'Daily', values: history.values.slice(-MONTH) },
          { name: '7-day mean', values: trailingMeans(history.values, WEEK).slice(-MONTH) },
        ]}
        labels={labelsOver(history, MONTH)}
      />
    )}
  </ChainData>
);

export const HashRateYear = () => (
  <ChainData needs={['hashRateHistory']}>
    {({ hashRateHistory: history }) => {
      const values = meansOfEach(history.values, FORTNIGHT);
      return (
        <>
          <Reading
            value={format.percent(percentChange(...values.slice(-2)), { signed: true })}
            note="in the last two weeks, against the two before"
          />
          <LineDiagram
            series={[{ name: 'Two-week mean, in EH/s', values }]}
            labels={labelsOver(history)}
          />
        </>
      );
    }}
  </ChainData>
);

function weeklyChange(name, daily) {
  const weeks = meansOfEach(daily, WEEK);
  return { name, values: weeks.map((week) => percentChange(weeks[0], week)) };
}

export const AddressesAndPrice = () => (
  <ChainData needs={['activeAddressHistory']}>
    {({ activeAddressHistory: history }) => (
      <PastPrices ownAsOf>
        {(closes) => (
          <LineDiagram
            suffix="%"
            series={[
              weeklyChange('Active addresses', history.values),
              weeklyChange(
                'Price',
                history.values.map((_, day) => valueOn(closes, shiftDate(history.start, day))),
              ),
            ]}
            labels={labelsOver(history)}
          />
        )}
      </PastPrices>
    )}
  </ChainData>
);

export const FeeShare = () => (
  <ChainData needs={['medianFeeSatVb', 'blockHeight']}>
    {({ medianFeeSatVb, blockHeight }) => {
      const bars = HALVINGS_AHEAD.map((label, ahead) => {
        const value = feeSharePct(medianFeeSatVb, blockHeight + ahead * HALVING_INTERVAL);
        return { label, value, text: format.percent(value) };
      });
      return (
        <>
          <Reading
            value={bars[0].text}
            note={`if a full block all paid today’s median of ${format.number(medianFeeSatVb, { maxDecimals: 2 })} sat/vB`}
          />
          <BarsDiagram track="bg-tint" bars={bars} />
        </>
      );
    }}
  </ChainData>
);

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
