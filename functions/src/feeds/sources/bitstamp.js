import { INTERVAL_MS } from '@satlight/core/candles';
import { isQuoteStale } from '@satlight/core/quote';
import { z } from 'zod';

import { candlesWithin, candleWindows, closesFromCandles } from '../candles.js';
import { ifReadable, nonNegative, positive, readJson, unixTime } from '../parse.js';

const PAGE_ROWS = 1000;
// A page of 1,000 rows can cover only 999 candles, so each reaches into the one before.
const OVERLAP_ROWS = 10;
const PAIRS = { bitcoin: 'btcusd', ether: 'ethusd' };

const tickerSchema = z.object({
  last: positive,
  open_24: ifReadable(positive),
  timestamp: unixTime.optional(),
});

const candleSchema = z
  .object({
    timestamp: unixTime,
    open: positive,
    high: positive,
    low: positive,
    close: positive,
    volume: nonNegative,
  })
  .transform(({ timestamp: t, open: o, high: h, low: l, close: c, volume: v }) => ({
    t,
    o,
    h,
    l,
    c,
    v,
  }));

const pageSchema = z.object({ data: z.object({ ohlc: z.array(candleSchema) }) });

/** Bitstamp is the one exchange that says how old its price is. */
async function ticker(get, nowMs) {
  const { last, open_24, timestamp } = readJson(await get('/api/v2/ticker/btcusd/'), tickerSchema);
  if (isQuoteStale(timestamp, nowMs)) throw new Error('The price is stale');
  return { last, dayAgo: open_24 };
}

async function candles(get, span) {
  const step = INTERVAL_MS[span.interval] / 1000;
  const asked = candleWindows(span, PAGE_ROWS - OVERLAP_ROWS).map(async ({ end, count }) => {
    // Bitstamp ignores `start` when it is also given `end`.
    const query = { step, limit: count + OVERLAP_ROWS, end: end / 1000 };
    return readJson(await get(`/api/v2/ohlc/${PAIRS[span.asset]}/`, query), pageSchema).data.ohlc;
  });
  const pages = await Promise.all(asked);
  // Only a page from before the pair was listed can be empty. A hole would never be fetched again.
  if (pages.some((page, index) => page.length === 0 && pages[index + 1]?.length > 0)) {
    throw new Error('A page of candles is missing');
  }
  return candlesWithin(span, pages.flat());
}

export const bitstamp = {
  id: 'bitstamp',
  name: 'Bitstamp',
  credit: 'Prices and candles from Bitstamp',
  origin: 'https://www.bitstamp.net',
  ticker,
  candles,
  closes: closesFromCandles(candles),
};
