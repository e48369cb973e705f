import { Fragment } from 'react';
import { StyleSheet, Text } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { barsPath, linePath } from '@/domain/chart/columns';
import { fonts, typeScale } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { RuleMark } from '../marks';
import { AXIS_WIDTH, TAG_HEIGHT } from './plot';

/**
 * An upright bar for each column, all in one path, which is quicker to fill than to stroke.
 * `from` and `to` give a column's two ends.
 */
export function BarsMark({ columns, from, to, width, tone, opacity }) {
  const { colors } = useTheme();
  return (
    <Path
      d={barsPath(columns, from, to, width)}
      fill={colors[tone]}
      fillOpacity={opacity}
      shapeRendering="crispEdges"
    />
  );
}

/** A line with one of its `values` at each of a plot's columns. */
export function CurveMark({
  plot: { xs, lineWidth },
  values,
  y,
  tone = 'brand',
  width = lineWidth,
}) {
  const { colors } = useTheme();
  return (
    <Path
      d={linePath(xs, values.map(y))}
      fill="none"
      stroke={colors[tone]}
      strokeWidth={width}
      strokeLinejoin="bevel"
    />
  );
}

const sidesOf = (columns) => [
  { tone: 'up', columns: columns.filter(({ o, c }) => c >= o) },
  { tone: 'down', columns: columns.filter(({ o, c }) => c < o) },
];

export function CandleMarks({ columns, y, width }) {
  return sidesOf(columns).map((side) => (
    <Fragment key={side.tone}>
      <BarsMark {...side} from={({ l }) => y(l)} to={({ h }) => y(h)} width={1} />
      {width > 1 && (
        <BarsMark {...side} from={({ o }) => y(o)} to={({ c }) => y(c)} width={width} />
      )}
    </Fragment>
  ));
}

export function VolumeMarks({ columns, y, width }) {
  const bars = { from: () => y(0), to: ({ v }) => y(v), width, opacity: 0.28 };
  return sidesOf(columns).map((side) => <BarsMark key={side.tone} {...side} {...bars} />);
}

const styles = StyleSheet.create({
  text: {
    position: 'absolute',
    fontFamily: fonts.medium,
    fontSize: typeScale.caption[0],
    lineHeight: TAG_HEIGHT,
  },
  bold: { fontFamily: fonts.bold },
  tag: { borderRadius: 6, textAlign: 'center' },
  onAxis: { right: 0, width: AXIS_WIDTH - 2 },
});

/** A word or figure on an axis, which has no room to grow with the text size. */
export function AxisText({ as: Type = Text, tone = 'soft', bold, style, children }) {
  const { colors } = useTheme();
  return (
    <Type
      maxFontSizeMultiplier={1}
      style={[styles.text, bold && styles.bold, { color: colors[tone] }, style]}
    >
      {children}
    </Type>
  );
}

/** A filled label. */
export function Tag({ tone, style, children }) {
  const { colors } = useTheme();
  return (
    <AxisText tone="card" bold style={[styles.tag, { backgroundColor: colors[tone] }, style]}>
      {children}
    </AxisText>
  );
}

/** A tag on the price axis, level with the top of its parent or `drop` pixels lower. */
export function AxisTag({ drop = 0, ...tag }) {
  return <Tag style={[styles.onAxis, { top: drop - TAG_HEIGHT / 2 }]} {...tag} />;
}

/** A dashed line, across if it has a `width` and down if it has a `height`. */
export function Dashes({ width = 1, height = 1, tone }) {
  const isAcross = width > 1;
  return (
    <Svg width={width} height={height}>
      <RuleMark
        dashed
        from={isAcross ? [0, 0.5] : [0.5, 0]}
        to={isAcross ? [width, 0.5] : [0.5, height]}
        tone={tone}
      />
    </Svg>
  );
}
