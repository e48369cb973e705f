import { range } from 'd3-array';
import { Router } from 'express';

import { round } from '../market/candles.js';
import { toSeconds } from '../time.js';

const TARGETS = [...range(1, 26), 144, 504, 1008];

/** The part of Esplora's API that mempool.space has too. */
export const blockRoutes = (chain) =>
  Router()
    .get('/api/blocks/tip/height', (_req, res) => res.type('text').send(`${chain.height()}`))
    .get('/api/blocks/:newest', ({ params: { newest } }, res) => {
      const blocks = range(newest, newest - 10, -1).map(chain.block);
      res.json(blocks.map(({ height, time }) => ({ height, timestamp: toSeconds(time) })));
    });

export const esplora = ({ chain }) =>
  blockRoutes(chain).get('/api/fee-estimates', (_req, res) => {
    const feeWithin = (blocks) => round(chain.goingRate() * Math.cbrt(3 / blocks), 3);
    res.json(Object.fromEntries(TARGETS.map((blocks) => [blocks, feeWithin(blocks)])));
  });
