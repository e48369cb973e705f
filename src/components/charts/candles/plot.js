import { bisectLeft, extent, max, min } from 'd3-array';
import { PixelRatio } from 'react-native';

import { barWidth, columnsOf, envelopeOf } from '@/domain/chart/columns';
import { groupMarkers } from '@/domain/chart/markers';
import { averageOf, overlayTitle, ownAverages } from '@/domain/chart/overlays';
import { stackPanels } from '@/domain/chart/panels';
import { timeScale } from '@/domain/chart/view';
import { clamp } from '@/domain/clamp';

import { X_AXIS_HEIGHT } from '../axes';
import { valueScale } from '../scales';

export const AXIS_WIDTH = 54;
export const MARKER_ROW = 20;
export const TAG_HEIGHT = 18;
export const RSI_BAND = [30, 70];

const TITLE_ROW = 22;
const VOLUME_SHARE = 0.13;

const CHIP_TONES = { ema20: 'goldFill', ema50: 'sky' };
const OWN_TONES = ['rose', 'ink', 'brand', 'soft'];

export const panelsIn = (overlays) => ['rsi', 'macd'].filter((name) => overlays[name]);

/** The averages that are on, each as `{ name, title, tone }`. */
export function averagesIn(overlays) {
  const names = Object.keys(overlays).filter(averageOf);
  const own = ownAverages(names);
  return [...Object.keys(CHIP_TONES), ...own]
    .filter((name) => overlays[name])
    .map((name) => ({
      name,
      title: overlayTitle(name),
      tone: CHIP_TONES[name] ?? OWN_TONES[own.indexOf(name) % OWN_TONES.length],
    }));
}

/**
 * A `panel` whose scale, `y`, fits what is on screen of some `series` between `floor` and `ceiling`.
 * Its `outline` is all that `fitTo` needs to fit it again for another view.
 */
function paneOf({ xs, onScreen }, panel, [floor, ceiling], series, log) {
  const { lows, highs } = envelopeOf(series);
  const y = valueScale([min(onScreen(lows)), max(onScreen(highs))], { log }).range([
    floor,
    ceiling,
  ]);
  const [tops, bottoms] = [highs.map(y), lows.map(y)];
  // What lies off screen may be far above or below, and a phone keeps each drawing as a bitmap.
  const spare = (panel.bottom - panel.top) / 2;
  const top = Math.floor(clamp(min(tops), panel.top - spare, panel.top));
  const bottom = Math.ceil(clamp(max(bottoms), panel.bottom, panel.bottom + spare));
  return { ...panel, y, outline: { xs, tops, bottoms, ceiling, floor, top, bottom } };
}

/** Where everything goes when a view of the chart is drawn at a size. */
export function plotOf(
  { chart, overlays, log, events, own },
  { view, margins },
  { width, height },
) {
  const plotWidth = Math.floor(width - AXIS_WIDTH);
  const bottom = Math.floor(height - X_AXIS_HEIGHT);
  const time = timeScale(view, chart.candles.length, plotWidth);
  // On a wide screen a margin may hold no candle, and the lines would stop short of the edge.
  const beyond = margins.map((margin) => Math.max(margin, Math.ceil(2 * time.pitch)));
  const stage = timeScale(view, chart.candles.length, plotWidth, beyond);
  const columns = columnsOf(chart.candles, stage);
  const { price, rsi, macd } = stackPanels(bottom, panelsIn(overlays));

  const field = (name) => columns.map((column) => column[name]);
  const valuesOf = (name) => columns.map(({ index }) => chart.indicators[name][index]);
  const level = (value) => columns.map(() => value);
  const xs = new Float64Array(field('x'));
  const onScreen = (values) => values.slice(bisectLeft(xs, 0), bisectLeft(xs, plotWidth));
  const pane = (...parts) => paneOf({ xs, onScreen }, ...parts);
  const lowerPane = (panel, series) =>
    pane(panel, [panel.bottom - 6, panel.top + TITLE_ROW], series);

  const averages = averagesIn(overlays).map((line) => ({ ...line, values: valuesOf(line.name) }));
  const candleEnds = [field('l'), field('h')];
  const [low, high] = [min(onScreen(candleEnds[0])), max(onScreen(candleEnds[1]))];
  // In a wild market the lower band falls below zero, where a log scale has no place for it.
  const bands =
    overlays.bands &&
    ['bandLow', 'bandMiddle', 'bandHigh'].map((name) =>
      valuesOf(name).map((value) => (value > 0 ? value : NaN)),
    );
  // A line that is far from the candles would flatten them, so it is left off the scale.
  const isNear = (value) => value > low - (high - low) && value < high + (high - low);
  const nearLines = [
    ...averages.map(({ values }) => values).filter((values) => onScreen(values).some(isNear)),
    ...(bands || []),
    ...extent([own.cost, ...own.levels.map((drawn) => drawn.price)].filter(isNear)).map(level),
  ];
  const volume = { top: Math.round(price.bottom * (1 - VOLUME_SHARE)), bottom: price.bottom };
  const panes = {
    price: pane(price, [volume.top - 4, MARKER_ROW + 10], [...candleEnds, ...nearLines], log),
    volume: pane(volume, [volume.bottom, volume.top], [level(0), level(1), field('v')]),
    ...(rsi && { rsi: lowerPane(rsi, [...RSI_BAND.map(level), valuesOf('rsi')]) }),
    ...(macd && {
      macd: lowerPane(macd, [level(0), ...['macd', 'signal', 'histogram'].map(valuesOf)]),
    }),
  };

  return {
    chart,
    own,
    width,
    height,
    plotWidth,
    bottom,
    time,
    stage,
    span: { drawn: view, width: plotWidth, left: stage.left, right: stage.right },
    columns,
    averages,
    bands,
    valuesOf,
    barWidth: barWidth(time.pitch),
    // Lines this dense blot when thick, and one device pixel is also three times cheaper to paint.
    lineWidth: time.pitch < 0.25 ? 1 / PixelRatio.get() : 1.5,
    markers: groupMarkers(events, time),
    xs,
    panes,
    outlines: Object.values(panes).map(({ outline }) => outline),
  };
}

/** The heights between which a pointer stands for a price. A linear scale may run below zero. */
const pricedHeights = ({ y, bottom }) => ({ top: TAG_HEIGHT / 2, bottom: min([bottom, y(0)]) });

/** All that `crossingAt` needs of a plot. */
export function sightOf({ chart, time: { layout, first, last }, panes: { price } }) {
  const closes = chart.candles.slice(first, last + 1).map(({ c }) => price.y(c));
  return { layout, closes: new Float64Array(closes), ...pricedHeights(price) };
}

/** The candle and price at a pointer: its own height if that is over the prices, or else the close. */
export function spotAt({ chart, time, panes: { price } }, { x, y }) {
  const index = time.indexAt(x);
  const { t, c } = chart.candles[index];
  const { top, bottom } = pricedHeights(price);
  // A pixel is worth no more digits than these.
  return { index, t, price: y > top && y < bottom ? Number(price.y.invert(y).toPrecision(4)) : c };
}
