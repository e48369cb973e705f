import { DAY_MS } from '@satlight/core/time';

import { toCents } from '../market/candles.js';
import { feeRoutes } from './mempool.js';

const DAY_ZERO = Date.parse('2009-01-01');
// Lost coins never move. Of the rest, a small share does each day.
const LIVE_SHARE = 0.72;
const DAILY_TURNOVER = 0.004;

/** Each day's realised price by the day's number. Days before the first trade have none. */
function realisedPrices(bitcoin) {
  const prices = [];
  let price;
  for (const { t, c } of bitcoin.candles({ stepMs: DAY_MS, count: Infinity })) {
    price ??= c;
    price += (LIVE_SHARE * c - price) * DAILY_TURNOVER;
    prices[(t - DAY_ZERO) / DAY_MS] = toCents(price);
  }
  return prices;
}

export const bitview = ({ bitcoin, chain }) =>
  feeRoutes(chain).get('/api/series/realized_price/day1', ({ query }, res) => {
    const prices = realisedPrices(bitcoin);
    const start = (Date.parse(query.start) - DAY_ZERO) / DAY_MS;
    res.json({
      version: 1,
      index: 'day1',
      type: 'Dollars',
      start,
      end: prices.length,
      data: prices.slice(start),
    });
  });
