import { toDailySeries } from '@satlight/core/series';
import { daysBetween } from '@satlight/core/time';
import { least, max } from 'd3-array';
import { useMemo, useState } from 'react';

import { dateLabels, DotMark, LineChart } from '@/components/charts';
import { Text, TitledCard } from '@/components/ui';
import { countOf, format } from '@/utils/format';

import { exactBtc } from './balanceText';

const MOST_DOTS = 20;

const balanceOn = ({ date, btc }) => `${exactBtc(btc)} on ${format.date(date)}`;

export function HistoryChart({ history }) {
  const [day, setDay] = useState(null);
  const chart = useMemo(() => {
    const { start, values } = toDailySeries(history.map(({ date, btc }) => ({ date, value: btc })));
    return {
      series: [{ values, area: true, step: true, endDot: true }],
      domain: [0, max(values)],
      xLabels: dateLabels(start, history.at(-1).date),
    };
  }, [history]);

  const dayOf = ({ date }) => daysBetween(history[0].date, date);
  // The crosshair rests on a known balance, never on a day between two.
  const touched = day !== null && least(history, (balance) => Math.abs(dayOf(balance) - day));

  return (
    <TitledCard
      order={1}
      title="History"
      note={touched ? balanceOn(touched) : countOf(history.length, 'known balance')}
    >
      <LineChart
        {...chart}
        label={`Holdings, from ${balanceOn(history[0])} to ${balanceOn(history.at(-1))}`}
        height={200}
        formatValue={format.compact}
        activeIndex={touched ? dayOf(touched) : null}
        onScrub={setDay}
      >
        {({ x, y }) =>
          history.length <= MOST_DOTS &&
          history
            .slice(1)
            .map((balance) => (
              <DotMark key={balance.date} x={x(dayOf(balance))} y={y(balance.btc)} />
            ))
        }
      </LineChart>
      <Text variant="caption">
        The line holds each balance until the next is known, so a change may have come sooner.
      </Text>
    </TitledCard>
  );
}
