import { DAY_MS } from '@satlight/core/time';
import { mean, range } from 'd3-array';
import { Router } from 'express';

import { BLOCK_MS } from '../market/chain.js';
import { toSeconds } from '../time.js';

const PERIOD_DAYS = {
  '3d': 3,
  '1w': 7,
  '1m': 30,
  '3m': 90,
  '6m': 180,
  '1y': 365,
  '2y': 730,
  '3y': 1095,
};
const RETARGET_BLOCKS = 2016;

export function mempool({ chain, series, lastWholeDay }) {
  const hashRates = (days = Infinity) =>
    series.hashRateEhs
      .rowsBetween(lastWholeDay() - (days - 1) * DAY_MS, lastWholeDay())
      .map(([day, ehs]) => ({ timestamp: toSeconds(day), avgHashrate: ehs * 1e18 }));

  return Router()
    .get('/api/blocks/tip/height', (_req, res) => res.type('text').send(`${chain.height()}`))
    .get('/api/v1/blocks{/:height}', ({ params }, res) => {
      const newest = Math.min(chain.height(), params.height ?? Infinity);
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
    .get('/api/v1/fees/recommended', (_req, res) => {
      const fee = (factor) => Math.ceil(chain.block(chain.height()).medianFee * factor);
      res.json({
        fastestFee: fee(1.5),
        halfHourFee: fee(1),
        hourFee: fee(0.8),
        economyFee: fee(0.4),
        minimumFee: 1,
      });
    })
    .get('/api/v1/mining/hashrate/:period', ({ params }, res) => {
      const currentHashrate = mean(hashRates(7), (day) => day.avgHashrate);
      res.json({
        hashrates: hashRates(PERIOD_DAYS[params.period]),
        difficulty: [],
        currentHashrate,
        currentDifficulty: (currentHashrate * toSeconds(BLOCK_MS)) / 2 ** 32,
      });
    })
    .get('/api/v1/difficulty-adjustment', (_req, res) => {
      const mined = chain.height() % RETARGET_BLOCKS;
      const previous = chain.block(chain.height() - mined);
      res.json({
        progressPercent: (100 * mined) / RETARGET_BLOCKS,
        difficultyChange: 0,
        previousRetarget: 0,
        previousTime: toSeconds(previous.time),
        nextRetargetHeight: previous.height + RETARGET_BLOCKS,
        estimatedRetargetDate: previous.time + RETARGET_BLOCKS * BLOCK_MS,
        remainingBlocks: RETARGET_BLOCKS - mined,
        remainingTime: (RETARGET_BLOCKS - mined) * BLOCK_MS,
        timeAvg: BLOCK_MS,
      });
    });
}
