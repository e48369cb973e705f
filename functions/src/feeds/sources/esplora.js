import { FEE_TIERS } from '@satlight/core/fees';
import { z } from 'zod';

import { numeric, readJson, row, unixTime } from '../parse.js';

// Nodes relay down to 0.1 sat/vB. The worst hours on record, at the 2024 halving, cost under 3,000.
export const feeRate = numeric.pipe(z.number().min(0.01).max(10_000));

// Esplora has no median. Its estimate for three blocks is close to one.
const feeSchema = z.object({ 3: feeRate }).transform((byTarget) => byTarget[3]);

/** The rate of each tier by id. No tier costs more than a faster one. */
export function neverRising(rateOf) {
  let least = Infinity;
  return Object.fromEntries(
    FEE_TIERS.map((tier) => [tier.id, (least = Math.min(least, rateOf(tier)))]),
  );
}

const tiersSchema = z
  .object(Object.fromEntries(FEE_TIERS.map(({ blocks }) => [blocks, feeRate])))
  .transform((byTarget) => neverRising(({ blocks }) => byTarget[blocks]));

export const esplora = {
  id: 'esplora',
  name: 'Blockstream',
  credit: 'Block height and fees from Blockstream Esplora',
  origin: 'https://blockstream.info',
  height: async (get) => readJson(await get('/api/blocks/tip/height'), z.int().positive()),
  fee: async (get) => readJson(await get('/api/fee-estimates'), feeSchema),
  feeTiers: async (get) => readJson(await get('/api/fee-estimates'), tiersSchema),

  async blockTime(get, { height }) {
    const schema = row(z.object({ height: z.literal(height), timestamp: unixTime }));
    return readJson(await get(`/api/blocks/${height}`), schema)[0].timestamp;
  },
};
