import { percentChange } from '@satlight/core/quote';
import { max, min } from 'd3-array';

/** The change in percent from the first open to the last close. */
export const changeOver = (candles) => percentChange(candles[0].o, candles.at(-1).c);

export const rangeFigures = (candles) => ({
  change: changeOver(candles),
  high: max(candles, ({ h }) => h),
  low: min(candles, ({ l }) => l),
});
