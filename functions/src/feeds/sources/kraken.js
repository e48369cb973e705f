import { INTERVAL_MS } from '@satlight/core/candles';
import { MINUTE_MS } from '@satlight/core/time';
import { z } from 'zod';

import { candlesWithin, closesFromCandles } from '../candles.js';
import { nonNegative, positive, RateLimitError, readJson, row, unixTime } from '../parse.js';

const PAIRS = { bitcoin: 'XBTUSD', gold: 'PAXGUSD' };

const envelopeSchema = z.object({
  error: z.array(z.string()),
  result: z.record(z.string(), z.unknown()).default({}),
});

// Kraken's `o` is today's open, not the price 24 hours ago, so its ticker has no `dayAgo`.
const tickerSchema = z.object({ c: row(positive) }).transform(({ c }) => ({ last: c[0] }));

const candlesSchema = z.array(
  row(unixTime, positive, positive, positive, positive, z.unknown(), nonNegative).transform(
    ([t, o, h, l, c, , v]) => ({ t, o, h, l, c, v }),
  ),
);

/** Errors come with status 200, and the result is keyed by Kraken's own name for the pair. */
function readResult(text, schema) {
  const { error, result } = readJson(text, envelopeSchema);
  if (error.includes('EGeneral:Too many requests')) throw new RateLimitError();
  if (error.length > 0) throw new Error(error.join('; '));
  return schema.parse(result[Object.keys(result).find((key) => key !== 'last')]);
}

/** Kraken has only its latest 720 candles. */
async function candles(get, span) {
  const query = { pair: PAIRS[span.asset], interval: INTERVAL_MS[span.interval] / MINUTE_MS };
  return candlesWithin(span, readResult(await get('/0/public/OHLC', query), candlesSchema));
}

export const kraken = {
  id: 'kraken',
  name: 'Kraken',
  credit: 'Prices and candles from Kraken',
  origin: 'https://api.kraken.com',
  ticker: async (get) =>
    readResult(await get('/0/public/Ticker', { pair: PAIRS.bitcoin }), tickerSchema),
  candles,
  closes: closesFromCandles(candles),
};
