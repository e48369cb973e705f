import { INTERVAL_MS } from '@satlight/core/candles';
import { DAY_MS } from '@satlight/core/time';

import { changeOver } from '@/domain/chart/rangeFigures';
import { clamp } from '@/domain/clamp';
import { countOf, format } from '@/utils/format';

const MILLION = 1e6;

export const INTERVAL_NAMES = { '1h': 'hourly', '4h': 'four-hour', '1d': 'daily', '1w': 'weekly' };

/** A price that fits the axis in any currency: "4.25", "71,119", "1,151.2M". `round` drops zeros. */
export function priceText(value, { round, signed } = {}) {
  const size = Math.abs(value);
  const places = (count) => ({ [round ? 'maxDecimals' : 'decimals']: count, signed });
  if (!(size >= MILLION)) return format.number(value, places(size < 1000 ? 2 : 0));
  const wholeDigits = String(Math.floor(size / MILLION)).length;
  return `${format.number(value / MILLION, places(clamp(5 - wholeDigits, 0, 3)))}M`;
}

export const shortNumber = (value) =>
  value < 10_000 ? format.number(value) : format.compact(value);

export const volumeText = (btc) =>
  `${btc < 100 ? format.number(btc, { maxDecimals: 2 }) : shortNumber(btc)} BTC`;

export const tradeText = ({ type, sats, price }) =>
  `${type === 'buy' ? 'Bought' : 'Sold'} ${format.btc(sats)} at ${priceText(price)}`;

export const candleTime = (time, interval) =>
  INTERVAL_MS[interval] < DAY_MS
    ? `${format.date(time, 'fullAndTime', { utc: true })} UTC`
    : format.date(time, 'full', { utc: true });

/** The candles on screen in one sentence, for screen readers. */
export function chartSummary({ candles, interval, currency }, { first, last }) {
  const [from, to] = [candles[first], candles[last]];
  const change = changeOver([from, to]);
  return [
    `Bitcoin, ${countOf(last - first + 1, `${INTERVAL_NAMES[interval]} candle`)}`,
    `from ${candleTime(from.t, interval)} to ${candleTime(to.t, interval)},`,
    `${change < 0 ? 'down' : 'up'} ${format.percent(Math.abs(change))}`,
    `to ${format.money(to.c, currency)}`,
  ].join(' ');
}
