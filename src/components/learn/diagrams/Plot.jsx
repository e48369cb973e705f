import { extent, max } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Rect } from 'react-native-svg';

import { ChartFrame, labelWidth, Legend, RuleMark } from '@/components/charts';
import { SpreadLabels, ValueAxis, X_AXIS_HEIGHT } from '@/components/charts/axes';
import { valueScale, valueTicks } from '@/components/charts/scales';
import { clamp } from '@/domain/clamp';
import { useTheme } from '@/theme/useTheme';
import { format } from '@/utils/format';

import { placeNotes, PlotNotes } from './PlotNotes';

const HEIGHT = 180;
const NOTES_HEIGHT = 28;
const INSET = 8;
const TAP_SLACK = 12;
const COMPACT_FROM = 100_000;
const GUIDE_TONES = ['rose', 'sky', 'soft'];

function shortDigits(size, isMoney) {
  if (size >= COMPACT_FROM) return format.compact(size);
  return format.number(size, { decimals: isMoney && size % 1 ? 2 : 0, maxDecimals: 2 });
}

const singular = (unit) => unit.replace(/(sh)es$|([a-z]{3})s$/, '$1$2');

/** Writes a plot's values, with the sign ahead of a prefix: -$500. */
export const valueWriter =
  ({ prefix = '', suffix = '' }, digitsOf = shortDigits) =>
  (value) =>
    `${value < 0 ? '-' : ''}${prefix}${digitsOf(Math.abs(value), prefix !== '')}${value === 1 ? singular(suffix) : suffix}`;

function Band({ from, to, tone, x, bottom, plotWidth }) {
  const { colors } = useTheme();
  const [left, right] = [from - 0.5, to + 0.5].map((at) => clamp(x(at), 1, plotWidth));
  return (
    <Rect
      x={left}
      y={1}
      width={right - left}
      height={bottom - 2}
      rx={6}
      fill={colors[tone]}
      fillOpacity={0.14}
      stroke={colors[tone]}
    />
  );
}

/**
 * The axes, guides and notes that line and candle diagrams share. `count` points are spread along
 * it, the scale holds all of `values`, and `children({ x, y, bottom })` draws them. Guides are
 * named in the legend, so that no label lies over the data. `bands` of `{ from, to, tone }` shade
 * some points, and `onPick` gets the point nearest to a tap.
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
  bands = [],
  onPick,
  children,
}) {
  const [frameWidth, setFrameWidth] = useState(0);
  const tonedGuides = guides.map((guide, index) => ({ ...guide, tone: GUIDE_TONES[index] }));
  const keys = [
    ...legend,
    ...tonedGuides.map((guide) => ({
      ...guide,
      title: guide.value === 0 ? guide.label : `${guide.label}: ${write(guide.value)}`,
    })),
  ];

  const y = valueScale(extent([...values, ...guides.map(({ value }) => value)]), { log });
  const ticks = valueTicks(y);
  const axisWidth = INSET + (max(ticks, (tick) => labelWidth(write(tick))) ?? 0);
  const scaleAcross = (width) =>
    scaleLinear([-margin, count - 1 + margin], [1, width - axisWidth - 4]);

  function draw({ width, height }) {
    const [x, plotWidth] = [scaleAcross(width), width - axisWidth];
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
        {bands.map((band) => (
          <Band key={band.tone} {...band} x={x} bottom={bottom} plotWidth={plotWidth} />
        ))}
        <PlotNotes notes={placed} x={x} y={y} />
        {children({ x, y, bottom })}
      </>
    );
  }

  const frame = (
    <ChartFrame
      label={label}
      height={HEIGHT + (notes.length > 0 ? NOTES_HEIGHT : 0)}
      onSize={onPick && (({ width }) => setFrameWidth(width))}
    >
      {draw}
    </ChartFrame>
  );
  const pick = ({ x }) =>
    onPick(clamp(Math.round(scaleAcross(frameWidth).invert(x)), 0, count - 1));

  return (
    <>
      {onPick ? (
        <GestureDetector
          gesture={Gesture.Tap().maxDistance(TAP_SLACK).runOnJS(true).onEnd(pick)}
          touchAction="pan-y"
        >
          <View collapsable={false}>{frame}</View>
        </GestureDetector>
      ) : (
        frame
      )}
      {keys.length > 0 && <Legend items={keys} />}
    </>
  );
}
