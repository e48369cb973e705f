import { extent, max, min } from 'd3-array';
import { PixelRatio } from 'react-native';

import { barWidth, columnsOf } from '@/domain/chart/columns';
import { groupMarkers } from '@/domain/chart/markers';
import { stackPanels } from '@/domain/chart/panels';
import { timeScale } from '@/domain/chart/view';

import { X_AXIS_HEIGHT } from '../axes';
import { valueScale } from '../scales';

export const AVERAGES = [
  { name: 'ema20', title: 'EMA 20', tone: 'goldFill', textTone: 'gold' },
  { name: 'ema50', title: 'EMA 50', tone: 'sky', textTone: 'sky' },
];
export const AXIS_WIDTH = 54;
export const MARKER_ROW = 24;
export const TITLE_ROW = 22;

const VOLUME_SHARE = 0.14;

export const panelsIn = (overlays) => ['rsi', 'macd'].filter((name) => overlays[name]);

/** Where everything goes when a view of the chart is drawn at a size. */
export function plotOf({ chart, overlays, log, events }, view, { width, height }) {
  const plotWidth = Math.floor(width - AXIS_WIDTH);
  const bottom = Math.floor(height - X_AXIS_HEIGHT);
  const time = timeScale(view, chart.candles.length, plotWidth);
  const columns = columnsOf(chart.candles, time);
  const panels = stackPanels(bottom, panelsIn(overlays));

  const valuesOf = (name) => columns.map(({ index }) => chart.indicators[name][index]);
  const averages = AVERAGES.filter(({ name }) => overlays[name]).map(({ name, tone }) => ({
    tone,
    values: valuesOf(name),
  }));
  const prices = [
    min(columns, ({ l }) => l),
    max(columns, ({ h }) => h),
    ...averages.flatMap(({ values }) => extent(values)),
  ];
  const volumeTop = panels.price.bottom * (1 - VOLUME_SHARE);

  return {
    chart,
    width,
    height,
    plotWidth,
    bottom,
    time,
    columns,
    panels,
    averages,
    valuesOf,
    barWidth: barWidth(time.pitch),
    // Lines this dense blot when thick, and one device pixel is also three times cheaper to paint.
    lineWidth: time.pitch < 0.25 ? 1 / PixelRatio.get() : 1.5,
    markers: groupMarkers(events, time),
    x: (place) => columns[place].x + 0.5,
    y: valueScale(extent(prices), { log }).range([volumeTop - 4, MARKER_ROW + 10]),
    volumeY: valueScale([0, max(columns, ({ v }) => v) || 1]).range([
      panels.price.bottom,
      volumeTop,
    ]),
  };
}
