import { INTERVAL_MS } from '@satlight/core/candles';

/** A wandering price, the same on every run. */
export function someCandles(count, interval = '1d', start = '2024-01-01') {
  const priceAt = (index) => 1000 + 300 * Math.sin(index / 40) + 25 * Math.sin(index * 1.7);
  return Array.from({ length: count }, (_, index) => {
    const [o, c] = [priceAt(index), priceAt(index + 1)];
    const t = Date.parse(start) + index * INTERVAL_MS[interval];
    return {
      t,
      o,
      h: Math.max(o, c) + (index % 7),
      l: Math.min(o, c) - (index % 5),
      c,
      v: index % 11,
    };
  });
}
