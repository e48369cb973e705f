import { median } from '@satlight/core/quote';
import { isoTime } from '@satlight/core/time';
import { z } from 'zod';

import { ifReadable, nonNegative, numeric, positive, readJson, unixDate } from '../parse.js';
import { mostlySound } from '../plausible.js';
import { esplora, feeRate, neverRising } from './esplora.js';

const FEE_BLOCKS = 6;
const HASHES_PER_EXAHASH = 1e18;
const BLOCK_VBYTES = 1e6;
const SMALLEST_PAYMENT_VBYTES = 60;
// The longest queues have been of a few hundred blocks.
const LONGEST_QUEUE_BLOCKS = 3000;

// A median is 0 for empty blocks, and where rates are rounded to whole numbers.
const medianRate = numeric.pipe(z.literal(0)).or(feeRate);

const blocksSchema = z.array(
  z.object({ tx_count: positive, extras: z.object({ medianFee: nonNegative }).nullish() }),
);

const exahashes = nonNegative.transform((hashes) => hashes / HASHES_PER_EXAHASH);

const hashRateSchema = z.object({
  // This is 0 while the site's own node is down.
  currentHashrate: ifReadable(exahashes),
  hashrates: z.array(z.object({ timestamp: unixDate, avgHashrate: exahashes })).min(1),
});

const tiersSchema = z
  .object({ fastestFee: feeRate, halfHourFee: feeRate, hourFee: feeRate, economyFee: feeRate })
  .transform((fees) => neverRising(({ id }) => fees[`${id}Fee`]));

// The last projected block holds the whole of the remaining queue.
const nextBlockSchema = z
  .object({ blockVSize: positive, nTx: z.int().min(0), medianFee: medianRate })
  .refine(({ blockVSize, nTx }) => nTx <= Math.ceil(blockVSize / SMALLEST_PAYMENT_VBYTES))
  .transform(({ blockVSize, nTx, medianFee }) => ({
    medianRate: medianFee,
    payments: nTx,
    fullPct: Math.min(100, (100 * blockVSize) / BLOCK_VBYTES),
    blocks: Math.ceil(blockVSize / BLOCK_VBYTES),
  }));

// A projected block can run a little over its size.
const queueSchema = z
  .array(nextBlockSchema)
  .min(1)
  .refine((queue) =>
    queue.every(({ blocks }, at) => blocks <= (queue[at + 1] ? 2 : LONGEST_QUEUE_BLOCKS)),
  );

const pastFeeSchema = z
  .object({ timestamp: unixDate, avgFee_50: medianRate })
  .transform(({ timestamp, avgFee_50 }) => ({ date: timestamp, rate: avgFee_50 }));

const pastFeesSchema = z
  .array(ifReadable(pastFeeSchema))
  .transform((rows) => mostlySound(rows.filter(Boolean), rows));

const difficultySchema = z
  .object({
    // One retarget can at most quarter or quadruple the difficulty.
    difficultyChange: numeric.pipe(z.number().min(-75).max(300)),
    progressPercent: nonNegative.pipe(z.number().max(100)),
    remainingBlocks: z.int().min(0).max(2016),
    estimatedRetargetDate: positive,
  })
  .transform((body) => ({
    changePct: body.difficultyChange,
    progressPct: body.progressPercent,
    blocksLeft: body.remainingBlocks,
    estDate: isoTime(body.estimatedRetargetDate),
  }));

const reading = (path, schema) => async (get) => readJson(await get(`/api/v1/${path}`), schema);

export const mempool = {
  id: 'mempool',
  name: 'mempool.space',
  credit: 'Block height, fees and hash rate from mempool.space',
  origin: 'https://mempool.space',
  // This part of its API is Esplora's.
  height: esplora.height,
  blockTime: esplora.blockTime,
  feeTiers: reading('fees/precise', tiersSchema),
  nextBlocks: reading('fees/mempool-blocks', queueSchema),
  feeHistory: reading('mining/blocks/fee-rates/1m/precise', pastFeesSchema),
  difficulty: reading('difficulty-adjustment', difficultySchema),

  async fee(get) {
    const blocks = readJson(await get('/api/v1/blocks'), blocksSchema);
    // An empty block holds only the miner's own transaction, and reports a fee of 0.
    const filled = blocks.filter(({ extras, tx_count }) => extras && tx_count > 1);
    return medianRate.parse(
      median(filled.slice(0, FEE_BLOCKS).map(({ extras }) => extras.medianFee)),
    );
  },

  async hashRate(get) {
    const body = readJson(await get('/api/v1/mining/hashrate/2y'), hashRateSchema);
    const points = body.hashrates.map((day) => ({ date: day.timestamp, value: day.avgHashrate }));
    return { current: body.currentHashrate, points };
  },
};

/** The older paths, which every installation has. They round rates to whole numbers. */
export const mempoolWhole = {
  ...mempool,
  feeTiers: reading('fees/recommended', tiersSchema),
  feeHistory: reading('mining/blocks/fee-rates/1m', pastFeesSchema),
};
