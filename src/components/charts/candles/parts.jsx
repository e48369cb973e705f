import { View } from 'react-native';
import { Path, Rect, Svg } from 'react-native-svg';

import { barsPath } from '@/domain/chart/columns';
import { useTheme } from '@/theme/useTheme';

import { LabelMark } from '../marks';
import { AXIS_WIDTH } from './plot';

export const TAG_HEIGHT = 18;

/** A drawing of its own, which is repainted without those under it. */
export function Layer({ plot: { width, height }, children, ...props }) {
  return (
    <View aria-hidden className="pointer-events-none absolute web:will-change-transform" {...props}>
      <Svg width={width} height={height}>
        {children}
      </Svg>
    </View>
  );
}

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

/** A filled label centred on a point. */
export function TagMark({ x, y, width, tone, children }) {
  const { colors } = useTheme();
  return (
    <>
      <Rect
        x={x - width / 2}
        y={y - TAG_HEIGHT / 2}
        width={width}
        height={TAG_HEIGHT}
        rx={6}
        fill={colors[tone]}
      />
      <LabelMark x={x} y={y} anchor="middle" tone="card" weight="bold">
        {children}
      </LabelMark>
    </>
  );
}

export function AxisTag({ plot, ...tag }) {
  return <TagMark x={plot.width - AXIS_WIDTH / 2 + 1} width={AXIS_WIDTH - 2} {...tag} />;
}
