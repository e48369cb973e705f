import { z } from 'zod';

import { ifReadable, numeric, positive, readJson } from '../parse.js';

const CHANGE = 4;
const LAST = 6;

// An error is an array too, but a short one.
const tickerSchema = z.array(z.unknown()).min(10);

export const bitfinex = {
  id: 'bitfinex',
  name: 'Bitfinex',
  credit: 'Prices from Bitfinex',
  origin: 'https://api-pub.bitfinex.com',

  async ticker(get) {
    const fields = readJson(await get('/v2/ticker/tBTCUSD'), tickerSchema);
    const last = positive.parse(fields[LAST]);
    const dayAgo = numeric.transform((change) => last - change).pipe(positive);
    return { last, dayAgo: ifReadable(dayAgo).parse(fields[CHANGE]) };
  },
};
