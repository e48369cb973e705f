import { candleStart, INTERVAL_MS } from './candles.js';
import { isQuoteStale } from './quote.js';

/**
 * A candles reply whose last candle closes at the quote, or the same reply if the quote is older
 * or would leave a gap. The chart and the assistant both read indicators from this, so they agree.
 */
export function followQuote(reply, quote) {
  const { items, interval, at } = reply;
  const last = items.at(-1);
  if (!quote || !last || isQuoteStale(Date.parse(quote.at), Date.parse(at))) return reply;

  const t = candleStart(Date.parse(quote.at), interval);
  const c = quote.priceUsd;
  if (t === last.t) {
    const moved = { ...last, h: Math.max(last.h, c), l: Math.min(last.l, c), c };
    return { ...reply, items: [...items.slice(0, -1), moved] };
  }
  if (t !== last.t + INTERVAL_MS[interval]) return reply;
  return { ...reply, items: [...items, { t, o: c, h: c, l: c, c, v: 0 }] };
}
