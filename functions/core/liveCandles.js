import { candleStart, INTERVAL_MS } from './candles.js';
import { isQuoteStale } from './quote.js';
import { MINUTE_MS } from './time.js';

// Candles fetched longer before the quote have missed trades that one price cannot stand for.
const LONGEST_LAG_MS = 10 * MINUTE_MS;

/**
 * A candles reply whose last candle closes at the quote, or the same reply if either is
 * stale. The chart and the assistant both read indicators from this, so they agree.
 */
export function followQuote(reply, quote) {
  const { items, interval, at } = reply;
  const last = items.at(-1);
  if (!quote || !last) return reply;
  const [quotedAt, fetchedAt] = [quote.at, at].map(Date.parse);
  if (isQuoteStale(quotedAt, fetchedAt) || quotedAt - fetchedAt > LONGEST_LAG_MS) return reply;

  const t = candleStart(quotedAt, interval);
  const c = quote.priceUsd;
  if (t === last.t) {
    const moved = { ...last, h: Math.max(last.h, c), l: Math.min(last.l, c), c };
    return { ...reply, items: [...items.slice(0, -1), moved] };
  }
  if (reply.refreshFailed || t !== last.t + INTERVAL_MS[interval]) return reply;
  return { ...reply, items: [...items, { t, o: c, h: c, l: c, c, v: 0 }] };
}
