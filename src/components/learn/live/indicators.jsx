import { indicatorsFor } from '@satlight/core/candles';
import { utcDate } from '@satlight/core/time';

import { dateLabels } from '@/components/charts';
import { Stat, StatRow } from '@/components/ui';
import { useCandles } from '@/hooks/useMarket';
import { useMoney } from '@/hooks/useMoney';
import { format } from '@/utils/format';

import { CandlesDiagram, Column } from '../diagrams/CandlesDiagram';
import { LineDiagram } from '../diagrams/LineDiagram';
import { LiveData, Reading } from './parts';

const RSI_GUIDES = [
  { value: 70, label: 'Overbought' },
  { value: 30, label: 'Oversold' },
];

/** Hands its children the latest daily candles and their indicators, in the display currency. */
function Daily({ days = 90, children }) {
  const { rate, currency } = useMoney();

  function draw(year) {
    const { rsi, ...priced } = indicatorsFor(year);
    const recent = year.items.slice(-days);
    const convert = (prices) => Array.from(prices, (price) => price * rate);
    return children({
      ...Object.fromEntries(
        Object.entries(priced).map(([name, series]) => [name, convert(series.slice(-days))]),
      ),
      rsi: Array.from(rsi.slice(-days)),
      closes: convert(recent.map(({ c }) => c)),
      candles: recent.map(({ o, h, l, c }) => convert([o, h, l, c])),
      labels: dateLabels(utcDate(recent[0].t), utcDate(recent.at(-1).t)),
      latest: (series) => format.money(series.at(-1), currency, { decimals: 0 }),
    });
  }

  return (
    <LiveData of={useCandles('1d', '1Y')} what="the chart">
      {draw}
    </LiveData>
  );
}

export const Candles = () => (
  <Daily days={30}>
    {({ candles, closes, labels, latest }) => (
      <>
        <Reading value={latest(closes)} note="The last candle is still open." />
        <CandlesDiagram candles={candles} labels={labels} />
      </>
    )}
  </Daily>
);

export const Rsi = () => (
  <Daily>
    {({ rsi, labels }) => (
      <>
        <Reading value={format.number(rsi.at(-1), { decimals: 1 })} note="On daily candles" />
        <LineDiagram series={[{ name: 'RSI', values: rsi }]} guides={RSI_GUIDES} labels={labels} />
      </>
    )}
  </Daily>
);

function Lines({ lines, latest, ...diagram }) {
  const series = Object.entries(lines).map(([name, values]) => ({ name, values }));
  return (
    <>
      <StatRow>
        {series.map(({ name, values }) => (
          <Stat key={name} label={name} value={latest(values)} />
        ))}
      </StatRow>
      <LineDiagram series={series} {...diagram} />
    </>
  );
}

export const Ema = () => (
  <Daily>
    {({ closes, ema20, ema50, labels, latest }) => (
      <Lines
        lines={{ Price: closes, 'EMA 20': ema20, 'EMA 50': ema50 }}
        labels={labels}
        latest={latest}
      />
    )}
  </Daily>
);

const barsOf = (values) => ({
  values,
  draw: (scales) =>
    values.map((value, at) => (
      <Column
        key={at}
        {...scales}
        at={at}
        from={0}
        to={value}
        tone={value < 0 ? 'down' : 'up'}
        opacity={0.5}
      />
    )),
});

export const Macd = () => (
  <Daily days={60}>
    {({ macd, signal, histogram, labels, latest }) => (
      <Lines
        lines={{ MACD: macd, Signal: signal }}
        behind={barsOf(histogram)}
        labels={labels}
        latest={latest}
      />
    )}
  </Daily>
);
