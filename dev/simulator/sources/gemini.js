import { Router } from 'express';

import { asStrings, tickerAt } from './exchange.js';

export const gemini = ({ bitcoin }) =>
  Router().get('/v2/ticker/BTCUSD', (_req, res) => {
    const { o, h, l, c } = tickerAt(bitcoin, -0.0002);
    res.json(asStrings({ symbol: 'BTCUSD', open: o, high: h, low: l, close: c, bid: c, ask: c }));
  });
