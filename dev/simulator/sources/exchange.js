import { toCents } from '../market/candles.js';

/** One exchange's view of the ticker: a little off the others, unless a control holds the price. */
export function tickerAt(coin, premium) {
  const ticker = coin.ticker();
  if (ticker.isHeld) return ticker;
  const quoted = (price) => toCents(price * (1 + premium));
  return {
    ...ticker,
    o: quoted(ticker.o),
    h: quoted(ticker.h),
    l: quoted(ticker.l),
    c: quoted(ticker.c),
  };
}

/** Most exchanges send their figures as strings. */
export const asStrings = (figures) =>
  Object.fromEntries(Object.entries(figures).map(([name, value]) => [name, String(value)]));
