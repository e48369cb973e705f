import { INTERVAL_MS } from '@satlight/core/candles';
import { randomLcg, randomNormal } from 'd3-random';

/** A random walk about as rough as Bitcoin's daily price, the same on every run. */
export function someCandles(count, interval = '1d', start = '2024-01-01') {
  const random = randomLcg(0.21);
  const move = randomNormal.source(random)(0.001, 0.03);
  let c = 1000;

  return Array.from({ length: count }, (_, index) => {
    const o = c;
    c *= Math.exp(move());
    const [h, l] = [Math.max(o, c) * (1 + random() / 50), Math.min(o, c) * (1 - random() / 50)];
    return { t: Date.parse(start) + index * INTERVAL_MS[interval], o, h, l, c, v: 5000 * random() };
  });
}
