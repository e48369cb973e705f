import { z } from 'zod';

import { isoDate, positive, readCsv, row } from '../parse.js';

const usDate = z
  .string()
  .transform((text) => text.replace(/^(\d\d)\/(\d\d)\/(\d{4})$/, '$3-$1-$2'))
  .pipe(isoDate);

const fileSchema = z.tuple([row(z.literal('DATE'), z.literal('SPX'))], row(usDate, positive));

export const cboe = {
  id: 'cboe',
  name: 'Cboe',
  credit: 'S&P 500 closes from Cboe',
  origin: 'https://cdn.cboe.com',

  async closes(get, { from }) {
    const text = await get('/api/global/us_indices/daily_prices/SPX_History.csv');
    const [, ...days] = readCsv(text, fileSchema);
    const wanted = days.filter(([date]) => date >= from);
    if (wanted.length === 0) throw new Error('No closes for SPX');
    return wanted.map(([date, value]) => ({ date, value }));
  },
};
