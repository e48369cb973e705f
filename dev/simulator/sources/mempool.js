import { DAY_MS } from '@satlight/core/time';
import { mean, range } from 'd3-array';
import { Router } from 'express';

import { toSeconds } from '../time.js';
import { blockRoutes } from './esplora.js';

export function mempool({ chain, series, lastWholeDay }) {
  const hashRates = (days) =>
    series.hashRateEhs
      .rowsBetween(lastWholeDay() - (days - 1) * DAY_MS, lastWholeDay())
      .map(([day, ehs]) => ({ timestamp: toSeconds(day), avgHashrate: ehs * 1e18 }));

  return Router()
    .use(blockRoutes(chain))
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
