import { INTERVAL_MS, rollUp } from '@satlight/core/candles';
import { isoTime } from '@satlight/core/time';
import { z } from 'zod';

import { candlesWithin, candleWindows, closesFromCandles } from '../candles.js';
import { ifReadable, nonNegative, positive, readJson, row, unixTime } from '../parse.js';

const PAGE_SIZE = 300;
// Coinbase allows bursts of 15 calls, which the three intervals and the quote may share.
const MAX_PAGES = 4;
const PRODUCTS = { bitcoin: 'BTC-USD', gold: 'PAXG-USD' };

const statsSchema = z
  .object({ last: positive, open: ifReadable(positive) })
  .transform(({ last, open }) => ({ last, dayAgo: open }));

const pageSchema = z.array(
  row(unixTime, positive, positive, positive, positive, nonNegative).transform(
    ([t, l, h, o, c, v]) => ({ t, o, h, l, c, v }),
  ),
);

async function candles(get, span) {
  if (span.interval === '4h') {
    return candlesWithin(span, rollUp(await candles(get, { ...span, interval: '1h' }), '4h'));
  }
  const granularity = INTERVAL_MS[span.interval] / 1000;
  const windows = candleWindows(span, PAGE_SIZE).slice(0, MAX_PAGES);
  const pages = windows.map(async ({ start, end }) => {
    // The extra second keeps a window of one candle from being refused as empty.
    const query = { granularity, start: isoTime(start), end: isoTime(end + 1000) };
    return readJson(await get(`/products/${PRODUCTS[span.asset]}/candles`, query), pageSchema);
  });
  return candlesWithin(span, (await Promise.all(pages)).flat());
}

export const coinbase = {
  id: 'coinbase',
  name: 'Coinbase',
  credit: 'Prices and candles from Coinbase Exchange',
  origin: 'https://api.exchange.coinbase.com',
  ticker: async (get) => readJson(await get('/products/BTC-USD/stats'), statsSchema),
  candles,
  closes: closesFromCandles(candles),
};
