import { lightFormat } from 'date-fns/lightFormat';
import { parse } from 'date-fns/parse';
import { z } from 'zod';

import { positive, readCsv, row } from '../parse.js';

const usDate = z
  .string()
  .transform((text) => parse(text, 'MM/dd/yyyy', 0))
  .pipe(z.date())
  .transform((day) => lightFormat(day, 'yyyy-MM-dd'));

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
