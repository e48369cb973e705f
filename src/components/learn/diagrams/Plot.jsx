import { extent, max } from 'd3-array';
import { scaleLinear } from 'd3-scale';

import { ChartFrame, labelWidth, Legend, RuleMark } from '@/components/charts';
import { SpreadLabels, ValueAxis, X_AXIS_HEIGHT } from '@/components/charts/axes';
import { valueScale, valueTicks } from '@/components/charts/scales';
import { format } from '@/utils/format';

import { placeNotes, PlotNotes } from './PlotNotes';

const HEIGHT = 180;
const NOTES_HEIGHT = 28;
const INSET = 8;
const COMPACT_FROM = 100_000;
const GUIDE_TONES = ['rose', 'sky', 'soft'];

/** Writes a plot's values, with the sign ahead of a prefix: -$500. */
export const valueWriter =
  ({ prefix = '', suffix = '' }) =>
  (value) => {
    const size = Math.abs(value);
    const digits =
      size < COMPACT_FROM ? format.number(size, { maxDecimals: 2 }) : format.compact(size);
    return `${value < 0 ? '-' : ''}${prefix}${digits}${suffix}`;
  };

/**
 * The axes, guides and notes that line and candle diagrams share. `count` points are spread along
 * it, the scale holds all of `values`, and `children({ x, y, bottom })` draws them. Guides are
 * named in the legend, so that no label lies over the data.
 */
export function Plot({
  label,
  count,
  margin = 0,
  values,
  log,
  write,
  labels,
  guides = [],
  notes,
  legend = [],
  children,
}) {
  const tonedGuides = guides.map((guide, index) => ({ ...guide, tone: GUIDE_TONES[index] }));
  const keys = [
    ...legend,
    ...tonedGuides.map((guide) => ({
      ...guide,
      title: guide.value === 0 ? guide.label : `${guide.label}: ${write(guide.value)}`,
    })),
  ];

  function draw({ width, height }) {
    const y = valueScale(extent([...values, ...guides.map(({ value }) => value)]), { log });
    const ticks = valueTicks(y);
    const plotWidth = width - INSET - (max(ticks, (tick) => labelWidth(write(tick))) ?? 0);
    const x = scaleLinear([-margin, count - 1 + margin], [1, plotWidth - 4]);
    const placed = placeNotes(notes, x, width);
    const bottom = height - (labels ? X_AXIS_HEIGHT : 0);
    y.range([bottom - INSET, INSET + (max(placed, (note) => note.bottom + 4) ?? 0)]);

    return (
      <>
        <ValueAxis ticks={ticks} y={y} plotWidth={plotWidth} width={width} formatValue={write} />
        {labels && <SpreadLabels labels={labels} plotWidth={plotWidth} height={height} />}
        {tonedGuides.map(({ value, tone }) => (
          <RuleMark key={tone} from={[0, y(value)]} to={[plotWidth, y(value)]} tone={tone} dashed />
        ))}
        <PlotNotes notes={placed} x={x} y={y} />
        {children({ x, y, bottom })}
      </>
    );
  }

  return (
    <>
      <ChartFrame label={label} height={HEIGHT + (notes.length > 0 ? NOTES_HEIGHT : 0)}>
        {draw}
      </ChartFrame>
      {keys.length > 0 && <Legend items={keys} />}
    </>
  );
}
