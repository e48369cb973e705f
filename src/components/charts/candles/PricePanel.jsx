import { Fragment } from 'react';

import { ValueAxis } from '../axes';
import { LabelMark, LineMark, RuleMark } from '../marks';
import { valueTicks } from '../scales';
import { priceText } from './figures';
import { AxisTag, BarsMark, TAG_HEIGHT } from './parts';
import { MARKER_ROW } from './plot';

const TICK_SPACING = 52;

function Candles({ plot: { columns, y, volumeY, barWidth } }) {
  const sides = {
    up: columns.filter(({ o, c }) => c >= o),
    down: columns.filter(({ o, c }) => c < o),
  };

  return Object.entries(sides).map(([tone, side]) => {
    const bars = { columns: side, tone, width: barWidth };
    return (
      <Fragment key={tone}>
        <BarsMark {...bars} from={() => volumeY(0)} to={({ v }) => volumeY(v)} opacity={0.28} />
        <BarsMark {...bars} from={({ l }) => y(l)} to={({ h }) => y(h)} width={1} />
        {barWidth > 1 && <BarsMark {...bars} from={({ o }) => y(o)} to={({ c }) => y(c)} />}
      </Fragment>
    );
  });
}

export function PricePanel({ plot }) {
  const { chart, x, y, panels, averages, plotWidth } = plot;
  const latest = chart.candles.at(-1).c;
  const latestY = Math.round(y(latest)) + 0.5;
  const latestShows = latestY > TAG_HEIGHT / 2 && latestY < panels.price.bottom;
  const tickText = (tick) =>
    latestShows && Math.abs(y(tick) - latestY) < TAG_HEIGHT ? '' : priceText(tick, { round: true });

  return (
    <>
      <LabelMark x={plot.width} y={MARKER_ROW / 2} anchor="end" weight="bold">
        {chart.currency}
      </LabelMark>
      <ValueAxis
        {...plot}
        ticks={valueTicks(y, Math.max(2, Math.floor(panels.price.bottom / TICK_SPACING)))}
        formatValue={tickText}
      />
      {averages.map((average) => (
        <LineMark key={average.tone} {...average} x={x} y={y} width={plot.lineWidth} />
      ))}
      <Candles plot={plot} />
      {latestShows && (
        <>
          <RuleMark from={[0, latestY]} to={[plotWidth, latestY]} tone="brand" dashed />
          <AxisTag plot={plot} y={latestY} tone="brand">
            {priceText(latest)}
          </AxisTag>
        </>
      )}
    </>
  );
}
