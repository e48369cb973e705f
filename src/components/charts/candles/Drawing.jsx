import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { Rect } from 'react-native-svg';

import { spreadOut } from '@/domain/chart/panels';
import { LABEL_WIDTH, timeTicks } from '@/domain/chart/timeTicks';
import { useTheme } from '@/theme/useTheme';
import { format } from '@/utils/format';

import { BandMark } from '../marks';
import { valueTicks } from '../scales';
import { priceText } from './figures';
import { EventMarks } from './Markers';
import { AtValue, clip, Sheet, TimeRow, useAtTime } from './moving';
import { TradeMarks, TrendMark } from './OwnMarks';
import { AxisTag, AxisText, BarsMark, CandleMarks, CurveMark, Dashes, VolumeMarks } from './parts';
import { AXIS_WIDTH, RSI_BAND, TAG_HEIGHT } from './plot';

const TICK_SPACING = 56;
// About half a date, which may stand under the price axis.
const TIME_OVERHANG = 24;

const styles = StyleSheet.create({
  gridLine: { left: 0, right: AXIS_WIDTH, borderTopWidth: 1 },
  tick: { right: -AXIS_WIDTH, top: -1 - TAG_HEIGHT / 2, width: AXIS_WIDTH, textAlign: 'right' },
  tagged: { width: '100%' },
  date: { width: LABEL_WIDTH, height: TAG_HEIGHT, textAlign: 'center' },
});

/** A pane with a grid line at each of its `ticks`, their values on the axis, and more such `rows`. */
function GridPane({ plot, pane, ticks, tickText = format.number, rows, children }) {
  const { colors } = useTheme();
  const gridLine = [styles.gridLine, { borderTopColor: colors.line }];
  return (
    <>
      <View style={[clip, { top: pane.top, width: plot.width, height: pane.bottom - pane.top }]}>
        {ticks.map((tick) => (
          <AtValue key={tick} pane={pane} value={tick} style={gridLine}>
            <AxisText style={styles.tick}>{tickText(tick)}</AxisText>
          </AtValue>
        ))}
        {rows}
      </View>
      <Sheet plot={plot} pane={pane}>
        {children}
      </Sheet>
    </>
  );
}

function PricePane({ plot }) {
  const { xs, columns, averages, bands, own, barWidth, lineWidth } = plot;
  const { y, top, bottom, outline } = plot.panes.price;
  const tagged = [
    { price: plot.chart.candles.at(-1).c, tone: 'brand' },
    { price: own.cost, tone: 'gold' },
    ...own.levels.map(({ price }) => ({ price, tone: 'soft' })),
  ].filter(({ price }) => price && y(price) > outline.top && y(price) < outline.bottom);
  const tagHeights = spreadOut(
    tagged.map(({ price }) => y(price)),
    TAG_HEIGHT,
  );
  const isClear = (tick) => tagHeights.every((height) => Math.abs(y(tick) - height) >= TAG_HEIGHT);

  return (
    <GridPane
      plot={plot}
      pane={plot.panes.price}
      ticks={valueTicks(y, Math.max(2, Math.floor((bottom - top) / TICK_SPACING)))}
      tickText={(tick) => isClear(tick) && priceText(tick, { round: true })}
      rows={tagged.map(({ price, tone }, place) => (
        <AtValue key={place} pane={plot.panes.price} value={price} style={styles.tagged}>
          <Dashes width={plot.plotWidth} tone={tone} />
          <AxisTag tone={tone} drop={tagHeights[place] - Math.round(y(price))}>
            {priceText(price)}
          </AxisTag>
        </AtValue>
      ))}
    >
      {bands && <BandMark lows={bands[0]} highs={bands[2]} x={(at) => xs[at] + 0.5} y={y} />}
      {(bands || []).map((values, place) => (
        <CurveMark
          plot={plot}
          key={place}
          values={values}
          y={y}
          tone="brandLine"
          width={Math.min(1, lineWidth)}
        />
      ))}
      {averages.map(({ name, values, tone }) => (
        <CurveMark plot={plot} key={name} values={values} tone={tone} y={y} />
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
      <CurveMark plot={plot} values={plot.valuesOf('rsi')} y={y} />
    </GridPane>
  );
}

function MacdPane({ plot }) {
  const { chart, columns, barWidth } = plot;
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
      <CurveMark plot={plot} values={signal} y={y} tone="rose" />
      <CurveMark plot={plot} values={line} y={y} tone="sky" />
    </GridPane>
  );
}

function DateLabel({ time, x, style }) {
  return (
    <AxisText as={Animated.Text} style={[styles.date, { left: x - LABEL_WIDTH / 2 }, useAtTime(x)]}>
      {format.date(time, style, { utc: true })}
    </AxisText>
  );
}

function TimeAxis({ plot: { chart, stage, plotWidth, bottom } }) {
  const width = plotWidth + TIME_OVERHANG;
  return (
    <View style={[clip, { top: bottom + 2, width, height: TAG_HEIGHT }]}>
      <TimeRow>
        {timeTicks(chart.candles, chart.interval, stage, width).map((tick) => (
          <DateLabel key={tick.time} {...tick} />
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
      <AxisText bold style={{ right: 0 }}>
        {chart.currency}
      </AxisText>
      <Sheet plot={plot} pane={panes.volume}>
        <VolumeMarks columns={columns} y={panes.volume.y} width={barWidth} />
      </Sheet>
      <PricePane plot={plot} />
      {panes.rsi && <RsiPane plot={plot} />}
      {panes.macd && <MacdPane plot={plot} />}
      <TimeAxis plot={plot} />
      <AxisText style={{ right: 0, top: bottom + 2 }}>UTC</AxisText>
    </View>
  );
});
