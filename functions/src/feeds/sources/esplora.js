import { z } from 'zod';

import { nonNegative, readJson, row, unixTime } from '../parse.js';

// Esplora has no median. Its estimate for three blocks is close to one.
const feeSchema = z.object({ 3: nonNegative }).transform((byTarget) => byTarget[3]);

export const esplora = {
  id: 'esplora',
  name: 'Blockstream',
  credit: 'Block height and fees from Blockstream Esplora',
  origin: 'https://blockstream.info',
  height: async (get) => readJson(await get('/api/blocks/tip/height'), z.int().positive()),
  fee: async (get) => readJson(await get('/api/fee-estimates'), feeSchema),

  async blockTime(get, { height }) {
    const schema = row(z.object({ height: z.literal(height), timestamp: unixTime }));
    return readJson(await get(`/api/blocks/${height}`), schema)[0].timestamp;
  },
};
