import { z } from 'zod';

import { isoDate, numeric, positive, readCsv, row } from '../parse.js';

const SERIES = {
  sp500: { id: 'SP500', price: positive },
  nasdaq: { id: 'NASDAQCOM', price: positive },
  // Oil closed below zero in April 2020.
  oil: { id: 'DCOILWTICO', price: numeric },
};

const holiday = z.enum(['', '.']).transform(() => null);

export const fred = {
  id: 'fred',
  name: 'FRED',
  credit: 'Index and oil prices from FRED, Federal Reserve Bank of St. Louis',
  origin: 'https://fred.stlouisfed.org',
  // FRED is reported to hang on names that it does not know, so it gets the one that fetch sends.
  userAgent: 'node',
  gapMs: 0,

  async closes(get, { asset, from }) {
    const { id, price } = SERIES[asset];
    const header = row(z.enum(['observation_date', 'DATE']), z.literal(id));
    const schema = z.tuple([header], row(isoDate, holiday.or(price)));
    const [, ...days] = readCsv(await get('/graph/fredgraph.csv', { id, cosd: from }), schema);
    const traded = days.filter(([, value]) => value !== null);
    if (traded.length === 0) throw new Error(`No closes for ${id}`);
    return traded.map(([date, value]) => ({ date, value }));
  },
};
