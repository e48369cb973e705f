import { extent } from 'd3-array';
import { scaleBand } from 'd3-scale';
import { Rect } from 'react-native-svg';

import { useTheme } from '@/theme/useTheme';

import { SpreadLabels, X_AXIS_HEIGHT } from './axes';
import { ChartFrame } from './ChartFrame';
import { valueScale } from './scales';

const SHORTEST_BAR = 2;
const WIDEST_BAR = 64;

const toneOfSign = (value) => (value < 0 ? 'down' : 'up');

/** Bars that rise or hang from zero. By default gains are green and losses red. */
export function BarChart({ label, height, values, toneOf = toneOfSign, opacityOf, xLabels }) {
  const { colors } = useTheme();

  function draw(size) {
    const bottom = size.height - (xLabels ? X_AXIS_HEIGHT : 0);
    const x = scaleBand(values.keys(), [0, size.width]).paddingInner(0.28);
    const y = valueScale(extent([0, ...values])).range([bottom - SHORTEST_BAR, 0]);
    const barWidth = Math.min(x.bandwidth(), WIDEST_BAR);

    return (
      <>
        {values.map((value, index) => (
          <Rect
            key={index}
            x={x(index) + (x.bandwidth() - barWidth) / 2}
            y={Math.min(y(value), y(0))}
            width={barWidth}
            height={Math.max(SHORTEST_BAR, Math.abs(y(value) - y(0)))}
            rx={Math.min(5, barWidth / 4)}
            fill={colors[toneOf(value, index)]}
            opacity={opacityOf?.(value, index)}
          />
        ))}
        {xLabels && <SpreadLabels labels={xLabels} plotWidth={size.width} height={size.height} />}
      </>
    );
  }

  return (
    <ChartFrame label={label} height={height}>
      {draw}
    </ChartFrame>
  );
}
