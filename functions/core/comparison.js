import { RANGE_DAYS } from './candles.js';
import { percentChange } from './quote.js';
import { lastDateOf, valueOn } from './series.js';
import { daysBetween, shiftDate } from './time.js';

/** An asset's name, with the token that stands in for its prices if one does. */
export const withStandIn = (name, { standIn } = {}) =>
  standIn ? `${name} (${standIn} token)` : name;

/** How far each close stands below the highest so far, in percent: 0 or below. */
export function drawdowns(closes) {
  let high = closes[0];
  return closes.map((close) => {
    high = Math.max(high, close);
    return percentChange(high, close);
  });
}

export const worstFall = (closes) => drawdowns(closes).reduce((a, b) => Math.min(a, b), 0);

function closesFrom({ start, values }, from, length) {
  const offset = daysBetween(start, from);
  return Array.from({ length }, (_, day) => values[Math.min(offset + day, values.length - 1)]);
}

/**
 * Each asset's daily % change from its last close on or before `from`, up to `to`. All lines start
 * on the first day when every asset has a price above zero (oil once closed below it). The result
 * is null if there is no such day.
 */
export function compareBetween(assets, from, to) {
  const firstShared = [from, ...assets.map(({ start }) => start)].sort().at(-1);
  const isPriced = (date) => assets.every((asset) => valueOn(asset, date) > 0);
  let start = firstShared;
  while (start <= to && !isPriced(start)) start = shiftDate(start, 1);
  if (start > to) return null;

  const lines = assets.map((asset) => {
    const closes = closesFrom(asset, start, daysBetween(start, to) + 1);
    const values = closes.map((close) => percentChange(closes[0], close));
    return {
      id: asset.id,
      name: withStandIn(asset.name, asset),
      values,
      returnPct: values.at(-1),
      worstFallPct: worstFall(closes),
    };
  });
  return { start, end: to, lines };
}

/** `compareBetween` for a chart range that ends on the newest close of any of the assets. */
export function compareOver(assets, range) {
  const end = assets.map(lastDateOf).sort().at(-1);
  const from = range === 'ALL' ? assets[0].start : shiftDate(end, -RANGE_DAYS[range]);
  return compareBetween(assets, from, end);
}

/** An asset's dollar closes in another currency, each at the rate of its own day. */
export function inCurrency(asset, rateHistory) {
  const start = [asset.start, rateHistory.start].sort().at(-1);
  const length = Math.max(1, daysBetween(start, lastDateOf(asset)) + 1);
  const rates = closesFrom(rateHistory, start, length);
  return {
    ...asset,
    start,
    values: closesFrom(asset, start, length).map((usd, day) => usd * rates[day]),
  };
}
