import { candleStart, INTERVAL_MS } from '@satlight/core/candles';
import { utcDate } from '@satlight/core/time';

import { couldFollow, mostlySound, withoutSpikes } from './plausible.js';

// Exchanges round a candle's four prices apart, so its body may stand a hair outside its wicks.
const ROUNDING = 1.01;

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

export const isWellFormed = ({ t, o, h, l, c }, interval) =>
  t === candleStart(t, interval) &&
  l <= h &&
  l <= Math.min(o, c) * ROUNDING &&
  Math.max(o, c) <= h * ROUNDING;

/** A candle far from its neighbours is a true move only if it opens and closes where they meet it. */
function withoutStrays(candles) {
  const calm = new Set(withoutSpikes(candles, 'c'));
  const joinsAt = (at) => couldFollow(candles[at]?.o, candles[at - 1]?.c);
  return candles.filter((candle, at) => calm.has(candle) || (joinsAt(at) && joinsAt(at + 1)));
}

/**
 * The sound candles inside a span, once each and oldest first. Sources send others, and some twice.
 * With `reach`, a source whose candles stop before that time is turned down.
 */
export function candlesWithin({ interval, from, to, reach }, candles) {
  const byTime = new Map(
    candles.filter(({ t }) => t >= from && t <= to).map((one) => [one.t, one]),
  );
  const within = [...byTime.values()].sort((a, b) => a.t - b.t);
  const wellFormed = within.filter((candle) => isWellFormed(candle, interval));
  const sound = mostlySound(withoutStrays(wellFormed), within);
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
