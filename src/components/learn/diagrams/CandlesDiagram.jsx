import { Fragment } from 'react';

import { countOf } from '@/utils/format';

import { Column } from './Column';
import { Plot, valueWriter } from './Plot';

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
