import { Router } from 'express';

import { tickerAt } from './exchange.js';

const FIRST_TRADE_AT = Date.parse('2013-01-14T16:47:23Z');

export const bitfinex = ({ bitcoin }) =>
  Router().get('/v2/ticker/tBTCUSD', (_req, res) => {
    const { o, h, l, c, v } = tickerAt(bitcoin, 0.0004);
    res.json([c, 2.5, c, 3.1, c - o, c / o - 1, c, v, h, l, FIRST_TRADE_AT]);
  });
