import { indicatorsFor } from '@satlight/core/candles';
import { ema } from '@satlight/core/indicators';
import { percentChange } from '@satlight/core/quote';
import { trailingMeans } from '@satlight/core/series';

import { listOf } from '../../content/prose.js';
import { extremeOf, MissingFigure, unlessMissing } from '../marketView.js';
import { format } from '../wording.js';

/** Each interval's range has a few dozen candles. Readings are the same in every range. */
const CHARTS = {
  '1h': { range: '1D', name: 'hourly', candle: 'hour' },
  '4h': { range: '1W', name: '4-hour', candle: 'candle' },
  '1d': { range: '1M', name: 'daily', candle: 'day' },
  '1w': { range: '1Y', name: 'weekly', candle: 'week' },
};
const [OVERSOLD, OVERBOUGHT] = [30, 70];
const FOUR_YEARS_DAYS = 1461;

const closesOf = ({ items }) => items.map(({ c }) => c);
const mean = (values) => values.reduce((sum, value) => sum + value, 0) / values.length;
const lastMonth = (market) => market.read('candles', '1d', '1M');

/** A figure that is read from the chart at an interval. */
const onChart =
  (read) =>
  async (market, { interval = '1d', length }) => {
    const { range, ...names } = CHARTS[interval];
    const facts = await read(await market.chart(interval, range), market, length);
    return { ...names, ...facts, chart: { interval, range } };
  };

const movingAverages = (averageOf, usualLengths) =>
  onChart(async (candles, market, asked) => {
    const now = await market.price();
    const closes = [...candles.warmUp, ...closesOf(candles)];
    const lines = (asked ? [Math.ceil(asked)] : usualLengths).map((length) => {
      const series = averageOf(closes, length).slice(-candles.items.length);
      const average = market.convert(series.at(-1));
      return { length, series, average, gap: percentChange(average, now) };
    });
    if (!lines[0].average) throw new MissingFigure('average of that length');
    const averages = lines.filter(({ average }) => average).map(({ series, ...line }) => line);
    return { ...lines[0], now, averages };
  });

/** Each figure resolves to the facts that its wording prints, and the `series` on its card. */
export const MARKET_FIGURES = {
  async price(market) {
    const [{ priceUsd, change24hPct, sources }, month] = await Promise.all([
      market.read('quote'),
      unlessMissing(lastMonth(market)),
    ]);
    const series = month ? closesOf(month) : [];
    const [now, week] = [market.convert(priceUsd), percentChange(series.at(-8), priceUsd)];
    return { now, day: change24hPct, week, sources: listOf(sources), series };
  },

  async allTimeHigh(market) {
    const [all, now] = await Promise.all([market.read('candles', '1d', 'ALL'), market.price()]);
    const { h: high, t: date } = extremeOf(await market.inCurrency(all.items), 'h');
    const [gap, climb] = [percentChange(high, now), now < high && percentChange(now, high)];
    return { high, date, now, gap, climb, series: closesOf(all).slice(-FOUR_YEARS_DAYS) };
  },

  async range(market) {
    const [day, month] = await Promise.all([market.chart('1h', '1D'), market.chart('1d', '1M')]);
    const periods = [day.items, month.items.slice(-7), month.items];
    const [low, high, weekLow, weekHigh, monthLow, monthHigh] = periods.flatMap((items) =>
      ['l', 'h'].map((side) => market.convert(extremeOf(items, side)[side])),
    );
    const longer = { weekLow, weekHigh, monthLow, monthHigh };
    return { low, high, ...longer, now: await market.price(), series: closesOf(day) };
  },

  async volume(market) {
    const series = (await lastMonth(market)).items.slice(0, -1).map(({ v }) => v);
    return { btc: series.at(-1), usual: mean(series), series };
  },

  async volatility(market) {
    const closes = closesOf(await lastMonth(market));
    const series = closes.slice(1).map((close, day) => percentChange(closes[day], close));
    const yearly = Math.sqrt(365 * mean(series.map((move) => move ** 2)));
    return { typical: mean(series.map(Math.abs)), yearly, series };
  },

  rsi: onChart((candles) => {
    const series = indicatorsFor(candles).rsi;
    const rsi = series.at(-1);
    const [isHigh, isLow] = [rsi > OVERBOUGHT, rsi < OVERSOLD];
    return { rsi, earlier: series.at(-8), isHigh, isLow, isBetween: !isHigh && !isLow, series };
  }),

  macd: onChart((candles, market) => {
    const { macd: series, signal: signals, histogram: bars } = indicatorsFor(candles);
    const [line, signal, histogram] = [series, signals, bars].map((values) =>
      market.convert(values.at(-1)),
    );
    const isAbove = histogram > 0;
    const side = isAbove ? 'above' : 'below';
    const trend = Math.abs(bars.at(-1)) > Math.abs(bars.at(-2)) ? 'widening' : 'narrowing';
    const age = bars.toReversed().findIndex((bar) => bar > 0 !== isAbove);
    return { line, signal, histogram, isAbove, side, trend, sinceCross: age > 0 && age, series };
  }),

  ema: movingAverages(ema, [20, 50]),
  sma: movingAverages(trailingMeans, [50, 200]),

  async sentiment(market) {
    const { score, band, date, components, history } = await market.read('sentiment');
    const part = (one) => `${one.label.toLowerCase()} ${format.number(one.score)}`;
    const ranked = components.toSorted((a, b) => b.score - a.score).map(part);
    const [highest, lowest] = [ranked[0], ranked.at(-1)];
    const parts = listOf(
      components.map((one) => `${part(one)} (weight ${format.number(100 * one.weight)}%)`),
    );
    const series = history.map((day) => day.score);
    return { score, band, date, weekAgo: series.at(-8), highest, lowest, parts, series };
  },
};
