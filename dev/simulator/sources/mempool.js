import { BLOCK_MS } from '@satlight/core/halving';
import { DAY_MS } from '@satlight/core/time';
import { mean, range } from 'd3-array';
import { Router } from 'express';

import { round } from '../market/candles.js';
import { seededNormal } from '../market/random.js';
import { toSeconds } from '../time.js';
import { blockRoutes } from './esplora.js';

const RETARGET_BLOCKS = 2016;
const MONTH_BLOCKS = 30 * 144;
const FULL_VBYTES = 997_900;
const PROJECTED_BLOCKS = 8;
const LONGEST_QUEUE_BLOCKS = 500;

function tiersAt(rate, write) {
  const shares = {
    fastestFee: 1.35,
    halfHourFee: 1,
    hourFee: 0.75,
    economyFee: 0.35,
    minimumFee: 0.2,
  };
  return Object.fromEntries(
    Object.entries(shares).map(([name, share]) => [name, write(rate * share)]),
  );
}

/** The dearer the fees, the longer the queue. The eighth block holds all the rest of it. */
function queueAt(rate) {
  const depth = Math.min(LONGEST_QUEUE_BLOCKS, 2.6 * rate);
  return range(Math.min(PROJECTED_BLOCKS, Math.ceil(depth))).map((place) => {
    const blocks = place < PROJECTED_BLOCKS - 1 ? Math.min(1, depth - place) : depth - place;
    return {
      blockVSize: FULL_VBYTES * blocks,
      nTx: Math.ceil(blocks * (3400 + 600 * Math.sin(place + rate))),
      medianFee: 1.3 * rate * 0.82 ** place,
    };
  });
}

function retargetOf(chain) {
  const height = chain.height();
  const remainingBlocks = RETARGET_BLOCKS - (height % RETARGET_BLOCKS);
  return {
    progressPercent: 100 * (1 - remainingBlocks / RETARGET_BLOCKS),
    difficultyChange: 0.5 + 3 * seededNormal('retarget', height + remainingBlocks)(),
    estimatedRetargetDate: chain.block(height).time + remainingBlocks * BLOCK_MS,
    remainingBlocks,
    nextRetargetHeight: height + remainingBlocks,
  };
}

/** The fee paths, which Bitview serves too. Rates are whole numbers unless asked for `precise`. */
export function feeRoutes(chain) {
  const precisely = (rate) => round(rate, 3);
  const month = (write) =>
    range(chain.height() - MONTH_BLOCKS, chain.height() + 1, 3)
      .map(chain.block)
      .map(({ height, time, medianFee }) => ({
        avgHeight: height,
        timestamp: toSeconds(time),
        avgFee_50: write(medianFee),
      }));
  const bodies = {
    'fees/precise': () => tiersAt(chain.goingRate(), precisely),
    'fees/recommended': () => tiersAt(chain.goingRate(), Math.ceil),
    'fees/mempool-blocks': () => queueAt(chain.goingRate()),
    'mining/blocks/fee-rates/1m/precise': () => month(precisely),
    'mining/blocks/fee-rates/1m': () => month(Math.round),
    'difficulty-adjustment': () => retargetOf(chain),
  };

  const routes = Router();
  for (const [path, body] of Object.entries(bodies)) {
    routes.get(`/api/v1/${path}`, (_req, res) => res.json(body()));
  }
  return routes;
}

export function mempool({ chain, series, lastWholeDay }) {
  const hashRates = (days) =>
    series.hashRateEhs
      .rowsBetween(lastWholeDay() - (days - 1) * DAY_MS, lastWholeDay())
      .map(([day, ehs]) => ({ timestamp: toSeconds(day), avgHashrate: ehs * 1e18 }));

  return Router()
    .use(blockRoutes(chain), feeRoutes(chain))
    .get('/api/v1/blocks', (_req, res) => {
      const newest = chain.height();
      const blocks = range(newest, newest - 15, -1).map(chain.block);
      res.json(
        blocks.map(({ height, time, transactions, medianFee }) => ({
          height,
          timestamp: toSeconds(time),
          tx_count: transactions,
          extras: { medianFee },
        })),
      );
    })
    .get('/api/v1/mining/hashrate/2y', (_req, res) => {
      const currentHashrate = mean(hashRates(7), (day) => day.avgHashrate);
      res.json({ hashrates: hashRates(730), currentHashrate });
    });
}
