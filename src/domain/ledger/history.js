import { daysBetween, shiftDate } from '@satlight/core/time';

import { closeOn } from './rates.js';
import { figuresAt } from './replay.js';

/**
 * A point for each of the `dayCount` days before today, from the eve of the first trade at the
 * earliest. A day on which BTC was held at an unknown price is left out.
 */
export function pastPoints(position, { closes, rateOf, today, dayCount }) {
  const { days, currency } = position;
  if (days.length === 0) return [];
  const span = Math.min(dayCount, daysBetween(days[0].date, today) + 1);
  const points = [];
  let next = 0;

  for (let ago = Math.max(span, 1); ago > 0; ago--) {
    const date = shiftDate(today, -ago);
    while (next < days.length && days[next].date <= date) next += 1;
    const price = days[next - 1]?.sats > 0 ? closeOn(closes, date, currency, rateOf) : 0;
    if (price !== null) points.push({ date, ...figuresAt(position, price, next - 1) });
  }
  return points;
}

/**
 * Drops an empty first day, such as the eve of the first trade, whose zero would look like a great
 * gain. A chart of one day starts from what its coins cost instead.
 */
export function fromFirstCoins(points) {
  if (points.length < 2 || points[0].sats > 0) return points;
  const [, first, second] = points;
  if (second) return points.slice(1);
  return [
    first.cost === null ? first : { ...first, value: first.cost, profit: 0, profitPct: 0 },
    first,
  ];
}

export const pointNow = (position, today, price) => ({
  date: today,
  ...figuresAt(position, price),
});
