import { memo } from 'react';

import { timeTicks } from '@/domain/chart/timeTicks';
import { format } from '@/utils/format';

import { X_AXIS_HEIGHT } from '../axes';
import { LabelMark } from '../marks';
import { MacdPanel, RsiPanel } from './IndicatorPanels';
import { EventMarks } from './Markers';
import { Layer } from './parts';
import { PricePanel } from './PricePanel';

function TimeAxis({ plot: { chart, time, width, plotWidth, bottom } }) {
  const y = bottom + X_AXIS_HEIGHT / 2 + 1;
  return (
    <>
      {timeTicks(chart.candles, chart.interval, time, plotWidth).map((tick, place) => (
        <LabelMark key={place} x={tick.x} y={y} anchor="middle">
          {format.date(tick.time, tick.style, { utc: true })}
        </LabelMark>
      ))}
      <LabelMark x={width} y={y} anchor="end">
        UTC
      </LabelMark>
    </>
  );
}

/** All that stands still while the crosshair moves. */
export const Drawing = memo(function Drawing({ plot }) {
  return (
    <Layer plot={plot} testID="candles">
      <PricePanel plot={plot} />
      <EventMarks plot={plot} />
      {plot.panels.rsi && <RsiPanel plot={plot} />}
      {plot.panels.macd && <MacdPanel plot={plot} />}
      <TimeAxis plot={plot} />
    </Layer>
  );
});
