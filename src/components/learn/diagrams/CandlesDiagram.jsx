import { Fragment } from 'react';
import { Rect } from 'react-native-svg';

import { useTheme } from '@/theme/useTheme';
import { countOf } from '@/utils/format';

import { Plot, valueWriter } from './Plot';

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

const WICK_WIDTH = 1.5;

/** Each candle is `[open, high, low, close]`. */
export function CandlesDiagram({ candles, notes = [], ...plot }) {
  const write = plot.write ?? valueWriter(plot);
  const [opening, closing] = [candles[0][0], candles.at(-1)[3]].map((price) => write(price));

  return (
    <Plot
      {...plot}
      label={`${countOf(candles.length, 'candle')}, opening at ${opening} and closing at ${closing}`}
      count={candles.length}
      margin={0.5}
      values={candles.flat()}
      write={write}
      notes={notes.map((note) => ({ ...note, value: candles[note.at][1] }))}
    >
      {(scales) =>
        candles.map(([open, high, low, close], at) => {
          const shared = { ...scales, at, tone: close < open ? 'down' : 'up' };
          return (
            <Fragment key={at}>
              <Column {...shared} from={low} to={high} width={WICK_WIDTH} />
              <Column {...shared} from={open} to={close} />
            </Fragment>
          );
        })
      }
    </Plot>
  );
}
