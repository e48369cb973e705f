import { Router } from 'express';

import { toSeconds } from '../time.js';
import { asStrings, tickerAt } from './exchange.js';

const STEPS = ['3600', '86400'];
const MAX_ROWS = 300;

function faultIn({ granularity }, spanMs) {
  if (!STEPS.includes(granularity)) return 'Unsupported granularity';
  if (spanMs < 0) return 'start must be before end';
  if (spanMs > MAX_ROWS * granularity * 1000) {
    return `Count of aggregations requested exceeds ${MAX_ROWS}`;
  }
}

export function coinbase({ bitcoin, goldToken }) {
  const routes = Router();

  routes.get('/products/BTC-USD/stats', (_req, res) => {
    const { o, h, l, c, v } = tickerAt(bitcoin, 0.0001);
    res.json(asStrings({ open: o, high: h, low: l, last: c, volume: v }));
  });

  for (const [symbol, coin] of Object.entries({ BTC: bitcoin, PAXG: goldToken })) {
    routes.get(`/products/${symbol}-USD/candles`, ({ query }, res) => {
      const [start, end] = query.start && query.end ? [query.start, query.end].map(Date.parse) : [];
      const message = faultIn(query, end - start);
      if (message) return res.status(400).json({ message });

      const rows = coin
        .candles({ stepMs: query.granularity * 1000, count: MAX_ROWS, end })
        .filter(({ t }) => t >= (start ?? 0))
        .map(({ t, o, h, l, c, v }) => [toSeconds(t), l, h, o, c, v]);
      res.json(rows.reverse());
    });
  }

  return routes.use((_req, res) => res.status(404).json({ message: 'NotFound' }));
}
