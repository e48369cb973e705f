import { clamp } from '@/domain/clamp';

import { labelWidth, RuleMark } from '../marks';
import { candleTime, priceText } from './figures';
import { AxisTag, Layer, TAG_HEIGHT, TagMark } from './parts';

/** Crosses a candle at its close, or at `pointerY` while a mouse is over the prices. */
export function Crosshair({ plot, index, pointerY }) {
  const { chart, time, y, plotWidth, bottom, height } = plot;
  const { t, c } = chart.candles[index];
  const x = time.x(index) + 0.5;
  const price = pointerY > TAG_HEIGHT / 2 && pointerY <= y.range()[0] ? y.invert(pointerY) : c;
  const when = candleTime(t, chart.interval);
  const tagWidth = labelWidth(when) + 8;

  return (
    <Layer plot={plot} testID="crosshair">
      <RuleMark from={[x, 0]} to={[x, bottom]} tone="soft" dashed />
      <RuleMark from={[0, y(price)]} to={[plotWidth, y(price)]} tone="soft" dashed />
      <AxisTag plot={plot} y={y(price)} tone="ink">
        {priceText(price)}
      </AxisTag>
      <TagMark
        x={clamp(x, tagWidth / 2, plotWidth + 20 - tagWidth / 2)}
        y={height - TAG_HEIGHT / 2}
        width={tagWidth}
        tone="ink"
      >
        {when}
      </TagMark>
    </Layer>
  );
}
