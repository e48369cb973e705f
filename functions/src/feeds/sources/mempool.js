import { median } from '@satlight/core/quote';
import { z } from 'zod';

import { ifReadable, nonNegative, positive, readJson, unixDate } from '../parse.js';
import { esplora } from './esplora.js';

const FEE_BLOCKS = 6;
const HASHES_PER_EXAHASH = 1e18;

const blocksSchema = z.array(
  z.object({ tx_count: positive, extras: z.object({ medianFee: nonNegative }).nullish() }),
);

const exahashes = nonNegative.transform((hashes) => hashes / HASHES_PER_EXAHASH);

const hashRateSchema = z.object({
  // This is 0 while the site's own node is down.
  currentHashrate: ifReadable(exahashes),
  hashrates: z.array(z.object({ timestamp: unixDate, avgHashrate: exahashes })).min(1),
});

export const mempool = {
  id: 'mempool',
  name: 'mempool.space',
  credit: 'Block height, fees and hash rate from mempool.space',
  origin: 'https://mempool.space',
  // This part of its API is Esplora's.
  height: esplora.height,
  blockTime: esplora.blockTime,

  async fee(get) {
    const blocks = readJson(await get('/api/v1/blocks'), blocksSchema);
    // An empty block holds only the miner's own transaction, and reports a fee of 0.
    const filled = blocks.filter(({ extras, tx_count }) => extras && tx_count > 1);
    return nonNegative.parse(
      median(filled.slice(0, FEE_BLOCKS).map(({ extras }) => extras.medianFee)),
    );
  },

  async hashRate(get) {
    const body = readJson(await get('/api/v1/mining/hashrate/2y'), hashRateSchema);
    const points = body.hashrates.map((day) => ({ date: day.timestamp, value: day.avgHashrate }));
    return { current: body.currentHashrate, points };
  },
};
