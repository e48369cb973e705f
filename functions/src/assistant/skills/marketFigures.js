import { indicatorsFor } from '@satlight/core/candles';
import { ema } from '@satlight/core/indicators';
import { percentChange } from '@satlight/core/quote';
import { trailingMeans } from '@satlight/core/series';

import { listOf } from '../../content/prose.js';
import { extremeOf, MissingFigure, unlessMissing } from '../marketView.js';
import { aboveOrBelow, dayName, format, roughly, upOrDown } from '../wording.js';

/** Each interval's range has a few dozen candles. Readings are the same in every range. */
const CHARTS = {
  '1h': { range: '1D', name: 'hourly', candle: 'hour' },
  '4h': { range: '1W', name: '4-hour', candle: 'candle' },
  '1d': { range: '1M', name: 'daily', candle: 'day' },
  '1w': { range: '1Y', name: 'weekly', candle: 'week' },
};
const [OVERSOLD, OVERBOUGHT] = [30, 70];

const closesOf = ({ items }) => items.map(({ c }) => c);
const mean = (values) => values.reduce((sum, value) => sum + value, 0) / values.length;
const card = (label, value, series) => ({ label, value, series, screen: 'markets' });

/** A figure that is read from the chart at an interval. */
const onChart =
  (read) =>
  async (market, { interval = '1d', ...options }) => {
    const { range, name } = CHARTS[interval];
    const { card: shown, ...facts } = await read(
      await market.chart(interval, range),
      market,
      options,
    );
    return {
      ...CHARTS[interval],
      ...facts,
      card: { ...shown, label: `${shown.label} · ${name}`, chart: { interval, range } },
    };
  };

const movingAverages = (name, averageOf, usualLengths) =>
  onChart(async (candles, market, { length: asked }) => {
    const now = await market.price();
    const lines = (asked ? [Math.ceil(asked)] : usualLengths).map((length) => {
      const series = averageOf([...candles.warmUp, ...closesOf(candles)], length).slice(
        -candles.items.length,
      );
      return { length, series, amount: market.convert(series.at(-1)) };
    });
    if (!lines[0].amount) throw new MissingFigure('average of that length');
    const averages = lines
      .filter(({ amount }) => amount)
      .map(({ length, amount }) => ({
        length,
        value: market.money(amount),
        gap: aboveOrBelow(percentChange(amount, now)),
      }));
    return {
      now: market.money(now),
      averages,
      card: card(`${name} ${lines[0].length}`, averages[0].value, lines[0].series),
    };
  });

/** Each figure resolves to the facts that its wording prints, and its `card`. */
export const MARKET_FIGURES = {
  async price(market) {
    const [{ priceUsd, change24hPct, sources }, month] = await Promise.all([
      market.read('quote'),
      unlessMissing(market.read('candles', '1d', '1M')),
    ]);
    const closes = month ? closesOf(month) : [];
    const value = market.money(market.convert(priceUsd));
    return {
      value,
      exact: market.money(market.convert(priceUsd), { decimals: 2 }),
      ...(Number.isFinite(change24hPct) && {
        day: upOrDown(change24hPct),
        exactDay: upOrDown(change24hPct, { decimals: 2 }),
      }),
      week: closes.length > 7 && upOrDown(percentChange(closes.at(-8), priceUsd)),
      sources: listOf(sources),
      card: card('Bitcoin price', value, closes),
    };
  },

  async allTimeHigh(market) {
    const [all, now] = await Promise.all([market.read('candles', '1d', 'ALL'), market.price()]);
    const peak = extremeOf(await market.inCurrency(all.items), 'h');
    const value = market.money(peak.h);
    return {
      value,
      date: dayName(peak.t),
      now: market.money(now),
      gap: aboveOrBelow(percentChange(peak.h, now)),
      climb: now < peak.h && format.percent(percentChange(now, peak.h)),
      card: card('All-time high', value, closesOf(all).slice(-1461)),
    };
  },

  async range(market) {
    const [day, month] = await Promise.all([market.chart('1h', '1D'), market.chart('1d', '1M')]);
    const [low, high, monthLow, monthHigh] = [day, month].flatMap(({ items }) =>
      ['l', 'h'].map((side) => market.money(market.convert(extremeOf(items, side)[side]))),
    );
    return {
      low,
      high,
      monthLow,
      monthHigh,
      now: market.money(await market.price()),
      card: card('24-hour high', high, closesOf(day)),
    };
  },

  async volume(market) {
    const volumes = (await market.read('candles', '1d', '1M')).items.slice(0, -1).map(({ v }) => v);
    const value = `${roughly(volumes.at(-1))} BTC`;
    return {
      value,
      usual: `${roughly(mean(volumes))} BTC`,
      card: card('Volume · daily', value, volumes),
    };
  },

  async volatility(market) {
    const closes = closesOf(await market.read('candles', '1d', '1M'));
    const moves = closes.slice(1).map((close, day) => percentChange(closes[day], close));
    const typical = format.percent(mean(moves.map(Math.abs)));
    const yearly = format.percent(Math.sqrt(365 * mean(moves.map((move) => move ** 2))));
    return { typical, yearly, card: card('Average daily move', typical, moves) };
  },

  rsi: onChart((candles) => {
    const series = indicatorsFor(candles).rsi;
    const now = series.at(-1);
    const [value, earlier] = [now, series.at(-8)].map((one) => format.number(one, { decimals: 1 }));
    const [isHigh, isLow] = [now > OVERBOUGHT, now < OVERSOLD];
    return {
      value,
      earlier,
      isHigh,
      isLow,
      isBetween: !isHigh && !isLow,
      card: card('RSI 14', value, series),
    };
  }),

  macd: onChart((candles, market) => {
    const lines = indicatorsFor(candles);
    const bars = lines.histogram;
    const [value, signal, histogram] = [lines.macd, lines.signal, bars].map((series) =>
      format.number(market.convert(series.at(-1)), { signed: true }),
    );
    const isAbove = bars.at(-1) > 0;
    return {
      value,
      signal,
      histogram,
      isAbove,
      side: isAbove ? 'above' : 'below',
      trend: Math.abs(bars.at(-1)) > Math.abs(bars.at(-2)) ? 'widening' : 'narrowing',
      sinceCross: Math.max(
        0,
        bars.toReversed().findIndex((bar) => bar > 0 !== isAbove),
      ),
      card: card('MACD', value, lines.macd),
    };
  }),

  ema: movingAverages('EMA', ema, [20, 50]),
  sma: movingAverages('SMA', trailingMeans, [50, 200]),

  async sentiment(market) {
    const { score, band, date, components, history } = await market.read('sentiment');
    const part = (one) => `${one.label.toLowerCase()} ${format.number(one.score)}`;
    const ranked = components.toSorted((a, b) => b.score - a.score).map(part);
    return {
      score,
      band,
      date: dayName(date),
      weekAgo: history.at(-8)?.score,
      highest: ranked[0],
      lowest: ranked.at(-1),
      parts: listOf(
        components.map((one) => `${part(one)} (weight ${format.number(100 * one.weight)}%)`),
      ),
      card: {
        label: `Sentiment · ${band}`,
        value: String(score),
        series: history.map((day) => day.score),
        screen: 'sentiment',
      },
    };
  },
};
