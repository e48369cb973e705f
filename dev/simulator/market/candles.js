import { cumsum, extent, groups, max, maxIndex, min, minIndex, range, sum } from 'd3-array';

import { floorTo } from '../time.js';

export const round = (value, decimals) => Number(value.toFixed(decimals));
export const toCents = (price) => round(price, 2);

export const candleOfClose = ([t, c]) => ({ t, o: c, h: c, l: c, c, v: 1 });

export const merge = (candles, t = candles[0].t) => ({
  t,
  o: candles[0].o,
  h: max(candles, ({ h }) => h),
  l: min(candles, ({ l }) => l),
  c: candles.at(-1).c,
  v: round(
    sum(candles, ({ v }) => v),
    8,
  ),
});

export const mergeEvery = (stepMs, candles) =>
  groups(candles, ({ t }) => floorTo(t, stepMs)).map(([t, group]) => merge(group, t));

/** `count + 1` prices from the candle's open to its close, swinging as far as its range allows. */
function pathThrough({ o, h, l, c }, count, normal) {
  const walk = [0, ...cumsum(range(count), () => normal())];
  const swings = walk.map((step, index) => step - (walk[count] * index) / count);
  const line = swings.map((_, index) => o + ((c - o) * index) / count);
  const room = (index) => ((swings[index] > 0 ? h : l) - line[index]) / swings[index];
  const reach = 0.92 * min(range(1, count), room);

  const inside = (price) => Math.min(h, Math.max(l, toCents(price)));
  return [o, ...range(1, count).map((index) => inside(line[index] + reach * swings[index])), c];
}

/** Invents `count` candles of `stepMs` each that merge back into exactly this one. */
export function split(candle, { count, stepMs, normal }) {
  const prices = pathThrough(candle, count, normal);
  const wick = () => (Math.abs(normal()) * (candle.h - candle.l)) / (3 * Math.sqrt(count));
  const traded = [0, ...cumsum(range(count), () => Math.exp(normal() / 2))];
  const volumeBy = (index) => round((candle.v * traded[index]) / traded[count], 8);

  const parts = range(count).map((index) => {
    const [o, c] = prices.slice(index, index + 2);
    const [low, high] = extent([o, c]);
    return {
      t: candle.t + index * stepMs,
      o,
      h: Math.min(candle.h, Math.max(high, toCents(high + wick()))),
      l: Math.max(candle.l, Math.min(low, toCents(low - wick()))),
      c,
      v: round(volumeBy(index + 1) - volumeBy(index), 8),
    };
  });
  parts[maxIndex(parts, ({ h }) => h)].h = candle.h;
  parts[minIndex(parts, ({ l }) => l)].l = candle.l;
  return parts;
}
