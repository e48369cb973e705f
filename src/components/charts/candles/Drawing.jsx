import { memo } from 'react';
import { View } from 'react-native';
import { Rect } from 'react-native-svg';

import { LABEL_WIDTH, timeTicks } from '@/domain/chart/timeTicks';
import { useTheme } from '@/theme/useTheme';
import { format } from '@/utils/format';

import { BandMark, LineMark, RuleMark } from '../marks';
import { valueTicks } from '../scales';
import { priceText } from './figures';
import { EventMarks } from './Markers';
import { AtTime, Pane, PaneRow, TimeRow } from './moving';
import { TradeMarks, TrendMark } from './OwnMarks';
import { AxisTag, AxisText, BarsMark, CandleMarks, Dashes, VolumeMarks } from './parts';
import { AXIS_WIDTH, RSI_BAND, TAG_HEIGHT } from './plot';

const TICK_SPACING = 56;
// About half a date, which may stand under the price axis.
const TIME_OVERHANG = 24;

/** A pane with a grid line at each of its `ticks`, and their values on the axis. */
function GridPane({ plot, pane, ticks, tickText = format.number, rows, children }) {
  const { left, right } = plot.span;
  const heightOf = (tick) => Math.round(pane.y(tick)) + 0.5;
  const labels = ticks.map((tick) => (
    <PaneRow key={tick} y={pane.y(tick)} width={AXIS_WIDTH}>
      <AxisText style={{ right: 0 }}>{tickText(tick)}</AxisText>
    </PaneRow>
  ));

  return (
    <Pane plot={plot} pane={pane} rows={[labels, rows]}>
      {ticks.map((tick) => (
        <RuleMark key={tick} from={[left, heightOf(tick)]} to={[right, heightOf(tick)]} />
      ))}
      {children}
    </Pane>
  );
}

function PricePane({ plot }) {
  const { x, columns, averages, bands, own, barWidth, lineWidth } = plot;
  const { y, top, bottom, outline } = plot.panes.price;
  const tagged = [
    ...own.levels.map(({ price }) => ({ price, tone: 'soft' })),
    { price: own.cost, tone: 'gold' },
    { price: plot.chart.candles.at(-1).c, tone: 'brand' },
  ].filter(({ price }) => price && y(price) > outline.top && y(price) < outline.bottom);
  const isClear = (tick) => tagged.every(({ price }) => Math.abs(y(tick) - y(price)) >= TAG_HEIGHT);

  return (
    <GridPane
      plot={plot}
      pane={plot.panes.price}
      ticks={valueTicks(y, Math.max(2, Math.floor((bottom - top) / TICK_SPACING)))}
      tickText={(tick) => isClear(tick) && priceText(tick, { round: true })}
      rows={tagged.map(({ price, tone }, place) => (
        <PaneRow key={place} y={y(price)}>
          <Dashes top={TAG_HEIGHT / 2} width={plot.plotWidth} tone={tone} />
          <AxisTag tone={tone}>{priceText(price)}</AxisTag>
        </PaneRow>
      ))}
    >
      {bands && <BandMark lows={bands[0]} highs={bands[2]} x={x} y={y} />}
      {(bands || []).map((values, place) => (
        <LineMark
          key={place}
          values={values}
          x={x}
          y={y}
          tone="brandLine"
          width={Math.min(1, lineWidth)}
        />
      ))}
      {averages.map(({ name, values, tone }) => (
        <LineMark key={name} values={values} tone={tone} x={x} y={y} width={lineWidth} />
      ))}
      <CandleMarks columns={columns} y={y} width={barWidth} />
      {plot.markers.length > 0 && <EventMarks plot={plot} />}
      {own.trends.map(({ id, points }) => (
        <TrendMark key={id} plot={plot} points={points} />
      ))}
      {own.trades.length > 0 && <TradeMarks plot={plot} />}
    </GridPane>
  );
}

function RsiPane({ plot }) {
  const { colors } = useTheme();
  const { left, right } = plot.span;
  const { y } = plot.panes.rsi;
  const [low, high] = RSI_BAND.map(y);
  return (
    <GridPane plot={plot} pane={plot.panes.rsi} ticks={RSI_BAND}>
      <Rect x={left} y={high} width={right - left} height={low - high} fill={colors.tint} />
      <LineMark values={plot.valuesOf('rsi')} x={plot.x} y={y} width={plot.lineWidth} />
    </GridPane>
  );
}

function MacdPane({ plot }) {
  const { chart, columns, x, barWidth, lineWidth } = plot;
  const [line, signal, histogram] = ['macd', 'signal', 'histogram'].map(plot.valuesOf);
  const { y } = plot.panes.macd;
  const bars = {
    from: () => y(0),
    to: ({ index }) => y(chart.indicators.histogram[index]),
    width: barWidth,
    opacity: 0.5,
  };

  return (
    <GridPane plot={plot} pane={plot.panes.macd} ticks={[0]}>
      <BarsMark {...bars} tone="up" columns={columns.filter((_, at) => histogram[at] >= 0)} />
      <BarsMark {...bars} tone="down" columns={columns.filter((_, at) => histogram[at] < 0)} />
      <LineMark values={signal} x={x} y={y} tone="rose" width={lineWidth} />
      <LineMark values={line} x={x} y={y} tone="sky" width={lineWidth} />
    </GridPane>
  );
}

function TimeAxis({ plot: { chart, stage, plotWidth, bottom } }) {
  const size = { width: LABEL_WIDTH, height: TAG_HEIGHT };
  const width = plotWidth + TIME_OVERHANG;
  const ticks = timeTicks(chart.candles, chart.interval, stage, width);

  return (
    <View
      className="absolute overflow-hidden"
      style={{ top: bottom + 2, width, height: TAG_HEIGHT }}
    >
      <TimeRow>
        {ticks.map(({ time, x, style }) => (
          <AtTime key={time} x={x} style={{ ...size, left: x - LABEL_WIDTH / 2 }}>
            <AxisText style={{ ...size, textAlign: 'center' }}>
              {format.date(time, style, { utc: true })}
            </AxisText>
          </AtTime>
        ))}
      </TimeRow>
    </View>
  );
}

/** All that stands still while the crosshair moves. */
export const Drawing = memo(function Drawing({ plot }) {
  const { chart, panes, columns, barWidth, bottom } = plot;
  return (
    <View aria-hidden testID="candles" className="pointer-events-none absolute inset-0">
      <AxisText weight="bold" style={{ right: 0 }}>
        {chart.currency}
      </AxisText>
      <Pane plot={plot} pane={panes.volume}>
        <VolumeMarks columns={columns} y={panes.volume.y} width={barWidth} />
      </Pane>
      <PricePane plot={plot} />
      {panes.rsi && <RsiPane plot={plot} />}
      {panes.macd && <MacdPane plot={plot} />}
      <TimeAxis plot={plot} />
      <AxisText style={{ right: 0, top: bottom + 2 }}>UTC</AxisText>
    </View>
  );
});
