import { shiftDate } from '@satlight/core/time';
import { z } from 'zod';

import { numeric, readJson } from '../parse.js';
import { mempoolWhole } from './mempool.js';

const DAY_ZERO = '2009-01-01';
// Bitview's licence leaves out the exchange prices from before block 340,000.
const LICENSED_FROM = '2015-02-01';

// The body has no dates: `start` is the number of its first day.
const seriesSchema = z.object({
  start: z.int().min(0).max(1e5),
  data: z.array(numeric.nullable()),
});

const { feeTiers, nextBlocks, feeHistory, difficulty } = mempoolWhole;

export const bitview = {
  id: 'bitview',
  name: 'Bitview',
  credit: 'Realised price from Bitview (bitview.space), under CC BY 4.0',
  origin: 'https://bitview.space',
  // It serves mempool.space's API too.
  feeTiers,
  nextBlocks,
  feeHistory,
  difficulty,

  async realisedPrices(get, { from, to }) {
    const first = from > LICENSED_FROM ? from : LICENSED_FROM;
    const text = await get('/api/series/realized_price/day1', { start: first });
    const { start, data } = readJson(text, seriesSchema);
    const points = data.map((value, day) => ({ date: shiftDate(DAY_ZERO, start + day), value }));
    // Today's value is unfinished.
    return points.filter(({ date, value }) => value > 0 && date >= first && date < to);
  },
};
