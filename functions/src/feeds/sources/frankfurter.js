import { z } from 'zod';

import { isoDate, positive, readJson } from '../parse.js';

const METALS = { gold: 'XAU', silver: 'XAG' };

const host = {
  id: 'frankfurter',
  name: 'Frankfurter',
  credit: 'Currency rates and metal prices from central banks, through Frankfurter',
  origin: 'https://api.frankfurter.dev',
};

async function rows(get, query) {
  const rowSchema = z.object({
    date: isoDate,
    base: z.literal(query.base),
    quote: z.string(),
    rate: positive,
  });
  return readJson(await get('/v2/rates', query), z.array(rowSchema).min(1));
}

async function history(get, query) {
  // The base can have rows of its own, at a rate of 1.
  const quoted = (await rows(get, query)).filter(({ quote }) => quote === query.quotes);
  if (quoted.length === 0) throw new Error(`No rates for ${query.quotes}`);
  return quoted.map(({ date, rate }) => ({ date, value: rate }));
}

export const frankfurter = {
  ...host,

  async rates(get, { from }) {
    // Each row has its own date, and a currency that is no longer quoted keeps its last.
    const latest = (await rows(get, { base: 'USD' })).filter(({ date }) => date >= from);
    if (latest.length === 0) throw new Error('The rates are stale');
    return {
      date: latest
        .map(({ date }) => date)
        .sort()
        .at(-1),
      rates: Object.fromEntries(latest.map(({ quote, rate }) => [quote, rate])),
    };
  },

  rateHistory: (get, { currency, from }) => history(get, { base: 'USD', quotes: currency, from }),

  // The metal is the base, because a rate as small as ounces to the dollar is cut to two digits.
  closes: (get, { asset, from }) => history(get, { base: METALS[asset], quotes: 'USD', from }),
};

const v1Schema = (shape) => z.object({ base: z.literal('USD'), ...shape });
const filled = (record) => record.refine((entries) => Object.keys(entries).length > 0);

/** The frozen first version of the API, which has only the ECB's currencies. */
export const frankfurterV1 = {
  ...host,

  async rates(get) {
    const schema = v1Schema({ date: isoDate, rates: filled(z.record(z.string(), positive)) });
    const { date, rates } = readJson(await get('/v1/latest', { base: 'USD' }), schema);
    return { date, rates };
  },

  async rateHistory(get, { currency, from, to }) {
    const schema = v1Schema({
      rates: filled(z.record(isoDate, z.object({ [currency]: positive }))),
    });
    const text = await get(`/v1/${from}..${to}`, { base: 'USD', symbols: currency });
    return Object.entries(readJson(text, schema).rates).map(([date, day]) => ({
      date,
      value: day[currency],
    }));
  },
};
