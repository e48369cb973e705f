import { Fragment } from 'react';
import { Text, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { barsPath } from '@/domain/chart/columns';
import { fonts, typeScale } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { RuleMark } from '../marks';
import { AXIS_WIDTH, TAG_HEIGHT } from './plot';

/** An upright bar for each column, all in one path. `from` and `to` give a column's two ends. */
export function BarsMark({ columns, from, to, width, tone, opacity }) {
  const { colors } = useTheme();
  return (
    <Path
      d={barsPath(columns, from, to)}
      fill="none"
      shapeRendering="crispEdges"
      stroke={colors[tone]}
      strokeWidth={width}
      strokeOpacity={opacity}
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

/** A word or figure on an axis, which has no room to grow with the text size. */
export function AxisText({ tone = 'soft', weight = 'medium', style, children }) {
  const { colors } = useTheme();
  const type = {
    fontFamily: fonts[weight],
    fontSize: typeScale.caption[0],
    lineHeight: TAG_HEIGHT,
  };
  return (
    <Text
      maxFontSizeMultiplier={1}
      style={{ position: 'absolute', color: colors[tone], ...type, ...style }}
    >
      {children}
    </Text>
  );
}

/** A filled label. */
export function Tag({ tone, style, children }) {
  const { colors } = useTheme();
  const fill = { backgroundColor: colors[tone], borderRadius: 6, textAlign: 'center' };
  return (
    <AxisText tone="card" weight="bold" style={{ ...fill, ...style }}>
      {children}
    </AxisText>
  );
}

export const AxisTag = (tag) => <Tag style={{ right: 0, width: AXIS_WIDTH - 2 }} {...tag} />;

/** A dashed line, across if it has a `width` and down if it has a `height`. */
export function Dashes({ width = 1, height = 1, top, tone }) {
  const [from, to] =
    width > 1
      ? [
          [0, 0.5],
          [width, 0.5],
        ]
      : [
          [0.5, 0],
          [0.5, height],
        ];
  return (
    <View style={{ position: 'absolute', top }}>
      <Svg width={width} height={height}>
        <RuleMark dashed from={from} to={to} tone={tone} />
      </Svg>
    </View>
  );
}
