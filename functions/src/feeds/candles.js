import { candleStart, INTERVAL_MS } from '@satlight/core/candles';
import { factorBetween } from '@satlight/core/quote';
import { utcDate } from '@satlight/core/time';

import { couldFollow, mostlySound, withoutSpikes } from './plausible.js';

// Exchanges round a candle's four prices apart, so its body may stand a hair outside its wicks.
const ROUNDING = 1.01;
// Bitstamp's longest wick, in 2011, reached 5.5 times its body, and its busiest day saw 137,000 BTC.
const WILDEST_SWING = 8;
const MOST_VOLUME = 1e6;

const couldSwing = (from, to) => factorBetween(from, to) <= WILDEST_SWING;

/** Cuts a span into `{ start, end, count }` windows of at most `size` candles, newest first. */
export function candleWindows({ interval, from, to }, size) {
  const stepMs = INTERVAL_MS[interval];
  const windows = [];
  for (let end = candleStart(to, interval); end >= from; end -= size * stepMs) {
    const start = Math.max(from, end - (size - 1) * stepMs);
    windows.push({ start, end, count: (end - start) / stepMs + 1 });
  }
  return windows;
}

const isWellFormed = ({ t, o, h, l, c, v }, interval) =>
  t === candleStart(t, interval) &&
  l <= h &&
  l <= Math.min(o, c) * ROUNDING &&
  Math.max(o, c) <= h * ROUNDING &&
  couldSwing(Math.min(o, c), l) &&
  couldSwing(Math.max(o, c), h) &&
  v <= MOST_VOLUME;

/**
 * A sudden move is true only if its candle opens and closes where its neighbours meet it. Until the
 * next one opens, a close can go as far as a wick.
 */
function withoutStrays(candles) {
  const calm = new Set(withoutSpikes(candles, 'c'));
  const joinsAt = (at) => couldFollow(candles[at]?.o, candles[at - 1]?.c);
  return candles.filter((candle, at) => {
    if (calm.has(candle) && couldFollow(candle.c, candle.o)) return true;
    return joinsAt(at) && (candles[at + 1] ? joinsAt(at + 1) : couldSwing(candle.o, candle.c));
  });
}

export const soundCandles = (candles, interval) =>
  withoutStrays(candles.filter((candle) => isWellFormed(candle, interval)));

/**
 * The sound candles inside a span, once each and oldest first. Sources send others, and some twice.
 * With `reach`, a source whose candles stop before that time is turned down.
 */
export function candlesWithin({ interval, from, to, reach }, candles) {
  const byTime = new Map(
    candles.filter(({ t }) => t >= from && t <= to).map((one) => [one.t, one]),
  );
  const within = [...byTime.values()].sort((a, b) => a.t - b.t);
  const sound = mostlySound(soundCandles(within, interval), within);
  if (sound.at(-1).t < reach) throw new Error('The candles are stale');
  return sound;
}

export const toClose = ({ t, c }) => ({ date: utcDate(t), value: c });

/** Gives an exchange the `closes` method that the other sources of comparison assets have. */
export const closesFromCandles =
  (candles) =>
  async (get, { asset, from, to }) => {
    const span = { asset, interval: '1d', from: Date.parse(from), to: Date.parse(to) };
    return (await candles(get, span)).map(toClose);
  };
