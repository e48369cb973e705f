import { indicatorsFor, INTERVAL_MS } from '@satlight/core/candles';
import { bollinger, ema, sma } from '@satlight/core/indicators';
import { rateOn } from '@satlight/core/money';
import { DAY_MS, utcDate } from '@satlight/core/time';

import { averageOf, ownAverages } from './overlays.js';

const AVERAGES = { ema, sma };

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([name, value]) => [name, change(value, name)]));

/** The rate of each candle's own date, or null if any of them is unknown. */
export function candleRates(candles, history, currency) {
  if (!history) return null;
  const rates = candles.map(({ t }) => rateOn(history, currency, utcDate(t)));
  return rates.includes(null) ? null : rates;
}

/** Gives a candle the average of the days that had closed by its end, as the Cycles screen counts. */
function dailyAverage({ kind, days }, dailyCloses, interval) {
  if (!dailyCloses) return () => NaN;
  const series = AVERAGES[kind](dailyCloses.values, days);
  const [start, fetchedAt] = [dailyCloses.start, dailyCloses.at].map(Date.parse);
  return ({ t }) => {
    const end = Math.min(t + INTERVAL_MS[interval], fetchedAt);
    const closedDays = Math.floor((end - start) / DAY_MS);
    return series[Math.min(closedDays, series.length) - 1] ?? NaN;
  };
}

/** Returns `indicatorsFor` with the series added that the named overlays need. */
function indicatorsWith(overlays, dailyCloses, interval) {
  const averages = ownAverages(overlays).map((name) => {
    const average = averageOf(name);
    return {
      name,
      ...average,
      ofDay: average.days && dailyAverage(average, dailyCloses, interval),
    };
  });

  return ({ items, warmUp }, states) => {
    const closes = warmUp.concat(items.map(({ c }) => c));
    const inRange = (series) => series.slice(warmUp.length);
    const all = indicatorsFor({ items, warmUp }, states);
    for (const { name, kind, length, ofDay } of averages) {
      all[name] = ofDay
        ? items.map(ofDay)
        : inRange(AVERAGES[kind](closes, length, (states[name] ??= {})));
    }
    if (!overlays.includes('bands')) return all;
    return { ...all, ...mapValues(bollinger(closes, (states.bands ??= {})), inRange) };
  };
}

/**
 * Indicators are computed in dollars and then converted like the candle that they belong to. So RSI
 * is the same in every currency, and the newest values are those that the assistant quotes.
 */
function converted(candles, indicators, rates) {
  if (!rates) return { candles, indicators };
  return {
    candles: candles.map(({ t, o, h, l, c, v }, at) => {
      const rate = rates[at];
      return { t, o: o * rate, h: h * rate, l: l * rate, c: c * rate, v };
    }),
    indicators: mapValues(indicators, (series, name) =>
      name === 'rsi' ? series : series.map((usd, at) => usd * rates[at]),
    ),
  };
}

/**
 * Works out a reply's closed candles once, and returns `chartAt(live, rate)`. That gives what the
 * chart draws for the reply as it follows the quote, and works out only the open candle. With no
 * `pastRates` the chart stays in dollars.
 */
export function prepareChart(reply, { currency, pastRates, overlays = [], dailyCloses } = {}) {
  const { interval, range, warmUp } = reply;
  const compute = indicatorsWith(overlays, dailyCloses, interval);
  const states = {};
  const items = reply.items.slice(0, -1);
  const closed = converted(items, compute({ items, warmUp }, states), pastRates);

  return (live = reply, rate) => {
    const newest = live.items.slice(items.length);
    const rateOf = (candle) =>
      live !== reply && candle === newest.at(-1) ? rate : pastRates.at(-1);
    const carried = mapValues(states, (state) => ({ ...state }));
    const indicators = compute({ items: newest, warmUp: [] }, carried);
    const open = converted(newest, indicators, pastRates && newest.map(rateOf));

    return {
      interval,
      range,
      currency: pastRates ? currency : 'USD',
      candles: closed.candles.concat(open.candles),
      indicators: mapValues(closed.indicators, (past, name) => past.concat(open.indicators[name])),
    };
  };
}
