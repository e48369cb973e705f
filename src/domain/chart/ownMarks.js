import { INTERVAL_MS } from '@satlight/core/candles';
import { fromUsd, toUsd } from '@satlight/core/money';
import { parseTyped } from '@satlight/core/numbers';
import { utcDate } from '@satlight/core/time';
import { bisector, flatGroup, greatest, sum } from 'd3-array';
import { z } from 'zod';

import { isTrade } from '../ledger/transaction.js';
import { candleIndexAt } from './markers.js';

export const MOST_DRAWINGS = 50;

const drawnPrice = z.number().positive().max(1e15);
const point = z.object({ t: z.int().min(0).max(Date.UTC(9999, 0)), price: drawnPrice });
const common = { id: z.string().min(1), currency: z.string().regex(/^[A-Z]{3}$/) };

/** A drawing keeps the currency that it was made in, so a level at €60,000 stays just there. */
export const drawingSchema = z.discriminatedUnion('kind', [
  z.object({ ...common, kind: z.literal('level'), price: drawnPrice }),
  z.object({
    ...common,
    kind: z.literal('trend'),
    points: z.tuple([point, point]).refine(([from, to]) => from.t < to.t),
  }),
]);

/** The price of a level that was typed, as `{ value }`, or else an `{ error }`. */
export function readLevel(text, decimalMark) {
  const { data: value } = drawnPrice.safeParse(parseTyped(text, decimalMark)?.toNumber());
  return value ? { value } : { error: 'Enter a price above zero, in digits.' };
}

/** A price in another currency at a date's rates, or the latest. With a rate missing it is falsy. */
const priceIn = (wanted, { price, currency, date }, rateOf) =>
  currency === wanted ? price : fromUsd(toUsd(price, rateOf(currency, date)), rateOf(wanted, date));

/**
 * A drawing in a currency, or null while a rate is missing. A level converts at the latest rate,
 * like the live price. Each end of a trend line converts at its own day's, like the candle under it.
 */
export function drawingIn(currency, drawing, rateOf) {
  if (drawing.kind === 'level') {
    const price = priceIn(currency, drawing, rateOf);
    return price ? { ...drawing, currency, price } : null;
  }
  const points = drawing.points.map(({ t, price }) => ({
    t,
    price: priceIn(currency, { price, currency: drawing.currency, date: utcDate(t) }, rateOf),
  }));
  return points.every(({ price }) => price) ? { ...drawing, currency, points } : null;
}

/** An unsaved drawing after a touch at `picked`. Once a line has two ends, the nearer one moves. */
export function withPoint(draft, picked) {
  if (draft.kind === 'level') return { ...draft, price: picked.price };
  const others = draft.points.filter(({ t }) => t !== picked.t);
  const kept = greatest(others, ({ t }) => Math.abs(t - picked.t));
  return { ...draft, points: kept ? [kept, picked].sort((a, b) => a.t - b.t) : [picked] };
}

const byTime = bisector(({ t }) => t);

/** Where a time falls, counted in candles from the first. It may lie between them or beyond them. */
export function placeOfTime({ candles, interval }, timeMs) {
  const index = Math.max(0, byTime.right(candles, timeMs) - 1);
  return index + (timeMs - candles[index].t) / INTERVAL_MS[interval];
}

/** The buys in each candle as one, and likewise the sells: `{ index, type, sats, price }`. */
export function placeTrades(transactions, { candles, interval, currency }, rateOf) {
  const placed = transactions.filter(isTrade).flatMap((trade) => {
    // A trade with no time stands at noon, which may not have come yet.
    const timeMs = Math.min(
      Date.parse(`${trade.date}T${trade.time ?? '12:00:00'}Z`),
      candles.at(-1).t,
    );
    const index = candleIndexAt(candles, interval, timeMs);
    const price = index >= 0 && priceIn(currency, trade, rateOf);
    return price ? { index, type: trade.type, sats: trade.sats, price } : [];
  });

  return flatGroup(
    placed,
    ({ index }) => index,
    ({ type }) => type,
  ).map(([index, type, trades]) => {
    const sats = sum(trades, (trade) => trade.sats);
    return { index, type, sats, price: sum(trades, (trade) => trade.price * trade.sats) / sats };
  });
}
