import { INTERVAL_MS } from '@satlight/core/candles';
import { z } from 'zod';

import { candlesWithin, candleWindows } from '../candleWindows.js';
import { closesFromCandles } from '../closesFromCandles.js';
import { nonNegative, positive, readJson, unixTime } from '../parse.js';

const PAGE_SIZE = 1000;
const PAIRS = { bitcoin: 'btcusd', ether: 'ethusd' };

const tickerSchema = z
  .object({ last: positive, open_24: positive })
  .transform(({ last, open_24 }) => ({ last, dayAgo: open_24 }));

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

async function candles(get, span) {
  const step = INTERVAL_MS[span.interval] / 1000;
  const pages = candleWindows(span, PAGE_SIZE).map(async ({ end, count }) => {
    // Bitstamp ignores `start` when it is also given `end`.
    const query = { step, limit: count, end: end / 1000 };
    return readJson(await get(`/api/v2/ohlc/${PAIRS[span.asset]}/`, query), pageSchema).data.ohlc;
  });
  return candlesWithin(span, (await Promise.all(pages)).flat());
}

export const bitstamp = {
  id: 'bitstamp',
  name: 'Bitstamp',
  credit: 'Prices and candles from Bitstamp',
  origin: 'https://www.bitstamp.net',
  ticker: async (get) => readJson(await get('/api/v2/ticker/btcusd/'), tickerSchema),
  candles,
  closes: closesFromCandles(candles),
};
