import { INTERVALS, isAllowedPair, RANGES } from '@satlight/core/candles';
import { MAX_SEARCH_LENGTH } from '@satlight/core/news';
import { NEWS_TAGS } from '@satlight/core/schemas/market';
import { Router } from 'express';
import { z } from 'zod';

import { limitsFor } from '../accounts/entitlements.js';
import { engineName } from '../assistant/settings.js';
import { sendPublicReply } from '../cache/recentReplies.js';
import { checked } from '../http/request.js';
import { sendJson } from '../http/reply.js';
import * as market from '../market/index.js';
import { commaList } from '../settings.js';

const candlesQuery = z
  .object({ interval: z.enum(INTERVALS).default('1d'), range: z.enum(RANGES).default('1Y') })
  .refine(
    ({ interval, range }) => isAllowedPair(interval, range),
    'That is over 9,000 candles. Choose a longer interval or a shorter range.',
  );

const newsQuery = z.object({
  view: z.enum(['stories', 'cards', 'top']).optional(),
  q: z.string().max(MAX_SEARCH_LENGTH).optional(),
  tags: commaList.pipe(z.array(z.enum(NEWS_TAGS))).optional(),
  cursor: z
    .string()
    .regex(/^([01]_[\w:.-]{1,60})?$/, 'Use the nextCursor of an earlier page')
    .optional(),
  limit: z.string().transform(Number).pipe(z.int().min(1).max(100)).optional(),
});

const READS = {
  '/quote': () => market.getQuote(),
  '/candles': ({ query }) => {
    const { interval, range } = checked(candlesQuery, query);
    return market.getCandles(interval, range);
  },
  '/sentiment': () => market.getSentiment(),
  '/onchain': () => market.getOnChain(),
  '/halving': () => market.getHalving(),
  '/cycle': () => market.getCycle(),
  '/fees': () => market.getFees(),
  '/news': ({ query }) => market.getNews(checked(newsQuery, query)),
  '/news/:id': ({ params }) => market.getStory(params.id),
  '/rates': () => market.getRates(),
  '/rates/:currency': ({ params }) => market.getRateHistory(params.currency.toUpperCase()),
  '/assets': () => market.getAssets(),
  '/assets/:id': ({ params }) => market.getAsset(params.id),
  '/etf': () => market.getEtf(),
  '/events': () => market.getEvents(),
  '/status': () => market.getStatus(engineName()),
};

export const marketRoutes = Router();

for (const [path, read] of Object.entries(READS)) {
  marketRoutes.get(path, async (req, res) => sendPublicReply(req, res, await read(req)));
}

marketRoutes.get('/cycle/:id', async (req, res) => {
  const history = await market.getCycleHistory(req.params.id, await limitsFor(req));
  sendJson(req, res, history, { personal: true });
});
