import { MINUTE_MS } from '@satlight/core/time';
import { Router } from 'express';

import { toCents } from '../market/candles.js';
import { toSeconds } from '../time.js';
import { tickerAt } from './exchange.js';

const INTERVALS = ['60', '240', '1440'];
const MAX_ROWS = 720;

function toRow({ t, o, h, l, c, v }) {
  const figures = [o, h, l, c, toCents((h + l + c) / 3), v];
  return [toSeconds(t), ...figures.map(String), Math.ceil(v * 12)];
}

export function kraken({ bitcoin, goldToken }) {
  const pairs = new Map([
    ['XBTUSD', { key: 'XXBTZUSD', coin: bitcoin }],
    ['PAXGUSD', { key: 'PAXGUSD', coin: goldToken }],
  ]);
  // Kraken's errors come with status 200.
  const unknownPair = { error: ['EQuery:Unknown asset pair'] };

  return Router()
    .get('/0/public/Ticker', ({ query }, res) => {
      if (query.pair !== 'XBTUSD') return res.json(unknownPair);
      const { h, l, c, v, midnight } = tickerAt(bitcoin, -0.0001);
      const order = [`${c}`, '1', '1.000'];
      const twice = (figure) => [`${figure}`, `${figure}`];
      const day = { v: twice(v), l: twice(l), h: twice(h), o: `${midnight}` };
      res.json({
        error: [],
        result: { XXBTZUSD: { a: order, b: order, c: [`${c}`, '0.01'], ...day } },
      });
    })
    .get('/0/public/OHLC', ({ query }, res) => {
      if (!pairs.has(query.pair)) return res.json(unknownPair);
      if (!INTERVALS.includes(query.interval))
        return res.json({ error: ['EGeneral:Invalid arguments'] });

      const { key, coin } = pairs.get(query.pair);
      const rows = coin.candles({ stepMs: query.interval * MINUTE_MS, count: MAX_ROWS }).map(toRow);
      res.json({ error: [], result: { [key]: rows, last: rows.at(-2)?.[0] } });
    });
}
