import { ema, macd, rsi } from './indicators.js';
import { DAY_MS, HOUR_MS } from './time.js';

export const INTERVAL_MS = { '1h': HOUR_MS, '4h': 4 * HOUR_MS, '1d': DAY_MS, '1w': 7 * DAY_MS };
export const RANGE_DAYS = {
  '1D': 1,
  '1W': 7,
  '1M': 30,
  '3M': 90,
  '6M': 180,
  '1Y': 365,
  '5Y': 1826,
  ALL: Infinity,
};
export const INTERVALS = Object.keys(INTERVAL_MS);
export const RANGES = Object.keys(RANGE_DAYS);

/** The day of the first candle. */
export const HISTORY_START = '2011-08-18';

/** Indicators start this many closes before a range, so a candle reads the same in every range. */
export const WARM_UP_CANDLES = 1000;

/** The fewest candles that a range must hold for each overlay to be offered. */
export const OVERLAY_MIN_CANDLES = { ema20: 20, ema50: 50, rsi: 15, macd: 34, bands: 20 };

const FEW_CANDLES = 10;
const MOST_CANDLES = 9000;
const A_MONDAY_MS = Date.parse('1970-01-05');

/** How many of the newest candles a range holds: Infinity for ALL. */
export const candleCount = (interval, range) =>
  Math.ceil((RANGE_DAYS[range] * DAY_MS) / INTERVAL_MS[interval]);

/** A chart holds up to 9,000 candles, which only several years in hours would pass. */
export const isAllowedPair = (interval, range) =>
  INTERVAL_MS[interval] >= DAY_MS || candleCount(interval, range) <= MOST_CANDLES;

/**
 * The interval to offer when a pair gives under `fewest` candles: the longest that gives enough, or
 * else the shortest. It is undefined if the pair has enough, or if there is none shorter.
 */
export function finerInterval(interval, range, fewest = FEW_CANDLES) {
  const fills = (candidate) => candleCount(candidate, range) >= fewest;
  const finer = INTERVALS.slice(0, INTERVALS.indexOf(interval)).filter((candidate) =>
    isAllowedPair(candidate, range),
  );
  return fills(interval) ? undefined : (finer.filter(fills).at(-1) ?? finer[0]);
}

/** The candles that a range's change, high and low are read from, whichever the chart shows. */
export const measuringInterval = (range) => finerInterval('1d', range) ?? '1d';

/** The start of the candle that contains a time. Candles are UTC, and weeks start on Monday. */
export const candleStart = (timeMs, interval) =>
  timeMs - ((timeMs - A_MONDAY_MS) % INTERVAL_MS[interval]);

/** Merges candles, oldest first, into longer ones. An incomplete first one is dropped. */
export function rollUp(candles, interval) {
  const merged = [];
  for (const { t, o, h, l, c, v } of candles) {
    const start = candleStart(t, interval);
    const open = merged.at(-1);
    if (open?.t === start) {
      Object.assign(open, { h: Math.max(open.h, h), l: Math.min(open.l, l), c, v: open.v + v });
    } else {
      merged.push({ t: start, o, h, l, c, v });
    }
  }
  return merged.filter(({ t }) => t >= candles[0].t);
}

/** A range's candles out of a whole history, with the closes that come before them. */
export function selectRange(candles, interval, range) {
  const first = Math.max(0, candles.length - candleCount(interval, range));
  return {
    items: candles.slice(first),
    warmUp: candles.slice(Math.max(0, first - WARM_UP_CANDLES), first).map(({ c }) => c),
  };
}

/**
 * Every indicator for a range, each with one value for each of its `items`. With the `states` that
 * an earlier call filled, they carry on from that call's last candle.
 */
export function indicatorsFor({ items, warmUp }, states = {}) {
  const closes = warmUp.concat(items.map(({ c }) => c));
  const inRange = (series) => series.slice(warmUp.length);
  const { macd: line, signal, histogram } = macd(closes, (states.macd ??= {}));
  return {
    ema20: inRange(ema(closes, 20, (states.ema20 ??= {}))),
    ema50: inRange(ema(closes, 50, (states.ema50 ??= {}))),
    rsi: inRange(rsi(closes, 14, (states.rsi ??= {}))),
    macd: inRange(line),
    signal: inRange(signal),
    histogram: inRange(histogram),
  };
}
