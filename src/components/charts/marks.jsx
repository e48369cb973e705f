import { area, curveLinear, curveStepAfter, line } from 'd3-shape';
import { useId } from 'react';
import { Circle, Defs, LinearGradient, Path, Stop, Text } from 'react-native-svg';

import { fonts, typeScale } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

const [LABEL_SIZE] = typeScale.caption;

/** Roughly how wide a chart label is; SVG text cannot be measured before it is drawn. */
export const labelWidth = (text) => text.length * LABEL_SIZE * 0.6;

// Marks take `values` and two scales: `x` from index and `y` from value. NaN leaves a gap.
const along = (shape, x) =>
  shape
    .defined(Number.isFinite)
    .x((_, index) => x(index))
    .digits(1);

export function LineMark({ values, x, y, tone = 'brand', dashed, step, width = dashed ? 1.5 : 2 }) {
  const { colors } = useTheme();
  const path = along(line(), x)
    .y((value) => y(value))
    .curve(step ? curveStepAfter : curveLinear);

  return (
    <Path
      d={path(values) ?? ''}
      fill="none"
      stroke={colors[tone]}
      strokeWidth={width}
      strokeDasharray={dashed ? '4 4' : undefined}
      strokeLinejoin="bevel"
      strokeLinecap="round"
    />
  );
}

export function AreaMark({ values, x, y, bottom, tone = 'brand' }) {
  const { colors } = useTheme();
  const id = useId();
  const path = along(area(), x)
    .y0(bottom)
    .y1((value) => y(value));

  return (
    <>
      <Defs>
        <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors[tone]} stopOpacity="0.28" />
          <Stop offset="1" stopColor={colors[tone]} stopOpacity="0" />
        </LinearGradient>
      </Defs>
      <Path d={path(values) ?? ''} fill={`url(#${id})`} />
    </>
  );
}

/** A wash between two series. */
export function BandMark({ lows, highs, x, y, tone = 'brand' }) {
  const { colors } = useTheme();
  const path = along(area(), x)
    .y0((low) => y(low))
    .y1((_, index) => y(highs[index]));
  return <Path d={path(lows) ?? ''} fill={colors[tone]} fillOpacity={0.09} />;
}

export function DotMark({ x, y, tone = 'brand' }) {
  const { colors } = useTheme();
  return Number.isFinite(y) ? <Circle cx={x} cy={y} r={4} fill={colors[tone]} /> : null;
}

/** A straight line from one [x, y] to another: a grid line, a guide or a crosshair. */
export function RuleMark({ from, to, tone = 'line', dashed }) {
  const { colors } = useTheme();
  return (
    <Path
      d={`M${from}L${to}`}
      fill="none"
      shapeRendering="crispEdges"
      stroke={colors[tone]}
      strokeDasharray={dashed ? '3 3' : undefined}
    />
  );
}

/** Text centred vertically on `y`. */
export function LabelMark({ x, y, anchor = 'start', tone = 'soft', weight = 'medium', children }) {
  const { colors } = useTheme();
  return (
    <Text
      x={x}
      y={y + LABEL_SIZE * 0.36}
      textAnchor={anchor}
      fill={colors[tone]}
      fontFamily={fonts[weight]}
      fontSize={LABEL_SIZE}
    >
      {children}
    </Text>
  );
}
