import { extent, max } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { Fragment, memo, useMemo, useState } from 'react';

import { SpreadLabels, ValueAxis, X_AXIS_HEIGHT } from './axes';
import { ChartFrame } from './ChartFrame';
import { AreaMark, DotMark, LabelMark, labelWidth, LineMark, RuleMark } from './marks';
import { valueScale, valueTicks } from './scales';
import { Scrubber } from './Scrubber';

// Room for a dot, or half a label, at the plot's edge.
const INSET = 6;
const NONE = [];

function plotOf({ width, height }, { series, guides, domain, log, formatValue, xLabels }) {
  const extremes = [
    ...series.flatMap(({ values }) => extent(values)),
    ...guides.map(({ value }) => value),
  ];
  const bottom = height - (xLabels ? X_AXIS_HEIGHT : 0);
  const y = valueScale(domain ?? extent(extremes), { log }).range([bottom - INSET, INSET]);
  const ticks = formatValue ? valueTicks(y) : NONE;
  const plotWidth = width - (max(ticks, (tick) => labelWidth(formatValue(tick)) + INSET) ?? 0);
  const last = series[0].values.length - 1;
  const x = scaleLinear([0, last], [1, plotWidth - INSET]).clamp(true);
  return { x, y, ticks, last, bottom, plotWidth, width, height };
}

const Series = memo(function Series({ series, plot: { x, y, bottom, last } }) {
  return series.map(({ area, endDot, ...line }, index) => (
    <Fragment key={index}>
      {area && <AreaMark {...line} x={x} y={y} bottom={bottom} />}
      <LineMark {...line} x={x} y={y} />
      {endDot && <DotMark x={x(last)} y={y(line.values[last])} tone={line.tone} />}
    </Fragment>
  ));
});

function Guide({ value, label, plot: { y, plotWidth } }) {
  const above = y(value) > 3 * INSET;
  return (
    <>
      <RuleMark from={[0, y(value)]} to={[plotWidth, y(value)]} tone="soft" dashed />
      {label && (
        <LabelMark x={2} y={y(value) + (above ? -9 : 9)}>
          {label}
        </LabelMark>
      )}
    </>
  );
}

function Crosshair({ index, series, plot: { x, y, bottom } }) {
  return (
    <>
      <RuleMark from={[x(index), 0]} to={[x(index), bottom]} tone="soft" dashed />
      {series.map(({ values, tone }, key) => (
        <DotMark key={key} x={x(index)} y={y(values[index])} tone={tone} />
      ))}
    </>
  );
}

/**
 * Evenly spaced series of equal length, each `{ values, tone, area, dashed, step, endDot }`.
 * `formatValue` turns on the value axis. For a crosshair, keep what `onScrub(index | null)`
 * reports and pass it back as `activeIndex`. `children(plot)` draws more marks on the same scales.
 */
export function LineChart({
  label,
  height,
  series,
  guides = NONE,
  domain,
  log,
  formatValue,
  xLabels,
  activeIndex = null,
  onScrub,
  children,
}) {
  const [size, setSize] = useState(null);
  const plot = useMemo(
    () => size && plotOf(size, { series, guides, domain, log, formatValue, xLabels }),
    [size, series, guides, domain, log, formatValue, xLabels],
  );

  const chart = (
    <ChartFrame label={label} height={height} onSize={setSize}>
      {() => (
        <>
          <ValueAxis {...plot} formatValue={formatValue} />
          {xLabels && <SpreadLabels {...plot} labels={xLabels} />}
          <Series series={series} plot={plot} />
          {guides.map((guide) => (
            <Guide key={guide.value} {...guide} plot={plot} />
          ))}
          {children?.(plot)}
          {activeIndex !== null && <Crosshair index={activeIndex} series={series} plot={plot} />}
        </>
      )}
    </ChartFrame>
  );
  if (!onScrub) return chart;

  const scrub = (x) => onScrub(x === null || !plot ? null : Math.round(plot.x.invert(x)));
  return (
    <Scrubber className={height ? undefined : 'flex-1'} onMove={scrub}>
      {chart}
    </Scrubber>
  );
}

export function Sparkline({ values, tone, ...chart }) {
  const series = useMemo(() => [{ values, tone, area: true, endDot: true }], [values, tone]);
  return <LineChart series={series} {...chart} />;
}
