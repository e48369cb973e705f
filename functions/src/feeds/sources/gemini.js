import { z } from 'zod';

import { ifReadable, positive, readJson } from '../parse.js';

const tickerSchema = z
  .object({ close: positive, open: ifReadable(positive) })
  .transform(({ close, open }) => ({ last: close, dayAgo: open }));

export const gemini = {
  id: 'gemini',
  name: 'Gemini',
  credit: 'Prices from Gemini',
  origin: 'https://api.gemini.com',
  ticker: async (get) => readJson(await get('/v2/ticker/BTCUSD'), tickerSchema),
};
