import { Rect } from 'react-native-svg';

import { useTheme } from '@/theme/useTheme';

const WIDEST = 26;

/** An upright bar between two values: a candle's body or wick, or a step of a histogram. */
export function Column({
  x,
  y,
  at,
  from,
  to,
  tone,
  opacity,
  width = Math.min((x(1) - x(0)) * 0.64, WIDEST),
}) {
  const { colors } = useTheme();
  return (
    <Rect
      x={x(at) - width / 2}
      y={Math.min(y(from), y(to))}
      width={width}
      height={Math.max(Math.abs(y(from) - y(to)), 1.5)}
      rx={width / 8}
      fill={colors[tone]}
      opacity={opacity}
    />
  );
}
