import { range } from 'd3-array';
import { Router } from 'express';

import { round } from '../market/candles.js';

const TARGETS = [...range(1, 26), 144, 504, 1008];

export const esplora = ({ chain }) =>
  Router()
    .get('/api/blocks/tip/height', (_req, res) => res.type('text').send(`${chain.height()}`))
    .get('/api/fee-estimates', (_req, res) => {
      const { medianFee } = chain.block(chain.height());
      const feeWithin = (blocks) => round(medianFee * Math.cbrt(3 / blocks), 3);
      res.json(Object.fromEntries(TARGETS.map((blocks) => [blocks, feeWithin(blocks)])));
    });
