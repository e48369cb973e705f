import { candleStart, INTERVAL_MS } from '@satlight/core/candles';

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

/**
 * The candles inside a span, once each and oldest first. Sources send others, and some twice. With
 * `reach`, a source whose candles stop before that time is turned down.
 */
export function candlesWithin({ from, to, reach }, candles) {
  const byTime = new Map(
    candles.filter(({ t }) => t >= from && t <= to).map((one) => [one.t, one]),
  );
  const within = [...byTime.values()].sort((a, b) => a.t - b.t);
  if (within.length === 0) throw new Error('No candles in the span');
  if (within.at(-1).t < reach) throw new Error('The candles are stale');
  return within;
}
