import { followQuote } from '@satlight/core/liveCandles';

import { unlessMissing } from '../marketView.js';
import { INTERVAL_NAMES } from '../wording.js';

/** A range that gives each interval a few dozen candles. Readings are the same in every range. */
const RANGES = { '1h': '1D', '4h': '1W', '1d': '1M', '1w': '1Y' };
export const CANDLE_NAMES = { '1h': 'hour', '4h': 'candle', '1d': 'day', '1w': 'week' };

/** The candles as the chart draws them, with the open one closing at the live price. */
export async function candlesOf(market, interval, range = RANGES[interval]) {
  const reads = [market.read('candles', interval, range), unlessMissing(market.read('quote'))];
  return followQuote(...(await Promise.all(reads)));
}

export const chartCard = (name, interval, value, series) => ({
  label: `${name} · ${INTERVAL_NAMES[interval]}`,
  value,
  series: [...series],
  screen: 'markets',
  chart: { interval, range: RANGES[interval] },
});
