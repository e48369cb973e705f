import { fromUsd } from '@satlight/core/money';
import { valueOn } from '@satlight/core/series';
import { daysBetween, shiftDate } from '@satlight/core/time';

import { toAmount, worthOf } from './exact.js';
import { NOTHING_HELD } from './replay.js';

/** A day's closing price in a currency, or null if the close or the rate is not known. */
export function closeOn(closes, date, currency, rateOf) {
  const usd = closes && valueOn(closes, date);
  return usd ? fromUsd(usd, rateOf(currency, date)) : null;
}

function pointAt(date, { sats, cost, realised, spent }, price) {
  const value = worthOf(sats, price);
  return {
    date,
    sats,
    value: toAmount(value),
    cost: toAmount(cost),
    spent: toAmount(spent),
    gained: toAmount(value - cost + realised),
  };
}

/**
 * A point for each of the `dayCount` days before today, from the eve of the first trade at the
 * earliest. A day on which BTC was held at an unknown price is left out.
 */
export function pastPoints({ days, currency }, { closes, rateOf, today, dayCount }) {
  if (days.length === 0) return [];
  const span = Math.min(dayCount, daysBetween(days[0].date, today) + 1);
  const points = [];
  let next = 0;

  for (let ago = Math.max(span, 1); ago > 0; ago--) {
    const date = shiftDate(today, -ago);
    while (next < days.length && days[next].date <= date) next += 1;
    const totals = days[next - 1] ?? NOTHING_HELD;
    const price = totals.sats === 0 ? 0 : closeOn(closes, date, currency, rateOf);
    if (price !== null) points.push(pointAt(date, totals, price));
  }
  return points;
}

export const pointNow = ({ days }, today, price) =>
  pointAt(today, days.at(-1) ?? NOTHING_HELD, price);

/**
 * What was gained between two points. Money put in is not gain, and money taken out is not loss.
 * The percentage is of the value at the start plus the money put in since.
 */
export function gainBetween(start, end) {
  const amount = end.gained - start.gained;
  const staked = start.value + (end.spent - start.spent);
  return { amount, pct: staked > 0 ? (100 * amount) / staked : null };
}
