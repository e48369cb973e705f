import { utcDate } from '@satlight/core/time';

import { says } from './language/cues.js';
import { MissingFigure } from './marketView.js';
import { capitalise } from '../content/prose.js';
import { bold, dayName, periodName } from './wording.js';

/** Whether a question asks for the high ('h') or the low ('l') of its period. */
export function extremeIn(question) {
  const latest = question.variation?.periods.length ? question.variation : question;
  const [high, low] = [says(latest, 'peak'), says(latest, 'trough')];
  return high === low ? undefined : (high && 'h') || 'l';
}

/** A period's daily candles. Empty if it ended before Satlight's history begins. */
export async function candlesIn(market, { from, to }) {
  const { items } = await market.read('candles', '1d', 'ALL');
  const [first, last] = [from, to].map(Date.parse);
  if (first > items.at(-1).t) throw new MissingFigure('price for that date');
  return items.filter(({ t }) => t >= first && t <= last);
}

export const extremeOf = (candles, side, price = side) =>
  candles.reduce((best, candle) =>
    candle[price] > best[price] === (side === 'h') ? candle : best,
  );

/** One of a candle's prices, at the exchange rate of its own day. */
export const priceOf = (market, candle, side = 'c') =>
  market.convertOn(utcDate(candle.t), candle[side]);

/** The one price that stands for a period, as `{ price, name }`, if there is any. */
export async function priceFor(market, period, extreme) {
  const asked =
    period.size === 'span' ? { size: 'day', from: period.from, to: period.from } : period;
  const candles = await candlesIn(market, asked);
  if (candles.length === 0) return undefined;

  if (extreme) {
    const candle = extremeOf(candles, extreme);
    const name = `the ${extreme === 'h' ? 'high' : 'low'} on ${dayName(candle.t)}`;
    return { price: await priceOf(market, candle, extreme), name };
  }
  const closes = await Promise.all(candles.map((candle) => priceOf(market, candle)));
  return {
    price: closes.reduce((sum, close) => sum + close) / closes.length,
    name: `the ${asked.size === 'day' ? 'close' : 'average close'} ${periodName(asked)}`,
  };
}

/** Where a period's candles opened and closed, with their low and high. */
export async function summaryOf(market, candles, period) {
  const [low, high] = [extremeOf(candles, 'l'), extremeOf(candles, 'h')];
  const prices = [
    [candles[0], 'o'],
    [candles.at(-1), 'c'],
    [low, 'l'],
    [high, 'h'],
  ];
  const [open, close, least, most] = await Promise.all(
    prices.map(async (which) => market.money(await priceOf(market, ...which))),
  );
  if (period.size === 'day') {
    return `Bitcoin closed at ${bold(close)} ${periodName(period)}. That day it traded between ${least} and ${most}.`;
  }
  return `${capitalise(periodName(period))} bitcoin went from ${bold(open)} to ${bold(close)}. Its low was ${least} on ${dayName(low.t)}, and its high ${most} on ${dayName(high.t)}.`;
}
