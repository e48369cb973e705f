import { Router } from 'express';

import { round } from '../market/candles.js';
import { toSeconds } from '../time.js';
import { asStrings } from './exchange.js';

const STEPS = ['3600', '14400', '86400'];
const MAX_ROWS = 1000;

export function bitstamp({ bitcoin, ether }) {
  const routes = Router();

  routes.get('/api/v2/ticker/btcusd', (_req, res) => {
    const { t, o, h, l, c, v, midnight } = bitcoin.ticker();
    const day = { open: midnight, high: h, low: l, last: c, volume: v, bid: c, ask: c };
    const change = { open_24: o, percent_change_24: round((c / o - 1) * 100, 2) };
    res.json(asStrings({ timestamp: toSeconds(t), ...day, ...change }));
  });

  for (const [symbol, coin] of Object.entries({ BTC: bitcoin, ETH: ether })) {
    routes.get(`/api/v2/ohlc/${symbol.toLowerCase()}usd`, ({ query }, res) => {
      const count = Number(query.limit);
      if (!STEPS.includes(query.step) || !(count >= 1 && count <= MAX_ROWS)) {
        return res.status(400).json({ status: 'error', reason: 'Invalid step or limit.' });
      }
      const ohlc = coin
        .candles({ stepMs: query.step * 1000, count, end: query.end && query.end * 1000 })
        .map(({ t, o, h, l, c, v }) =>
          asStrings({ timestamp: toSeconds(t), open: o, high: h, low: l, close: c, volume: v }),
        );
      // A full page covers one candle fewer than it has rows, as recorded ones do.
      if (ohlc.length === MAX_ROWS) ohlc[0] = ohlc[1];
      res.json({ data: { pair: `${symbol}/USD`, ohlc } });
    });
  }

  return routes;
}
