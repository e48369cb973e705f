import express from 'express';

import { loadAdapters } from './adapters.js';
import { allowWebOrigins } from './http/cors.js';
import { notFound, sendError } from './http/errors.js';
import { limitBodySize } from './http/input.js';
import { sendRecentReply } from './http/recentReplies.js';
import { accountRoutes } from './routes/account.js';
import { assistantRoutes } from './routes/assistant.js';
import { courseRoutes } from './routes/courses.js';
import { holderRoutes } from './routes/holders.js';
import { marketRoutes } from './routes/market.js';

const router = express
  .Router()
  .use(limitBodySize, (_req, _res, next) => loadAdapters().then(() => next()))
  .use(marketRoutes, assistantRoutes, accountRoutes, courseRoutes, holderRoutes);

/** Cloud Functions already wraps each request in Express, so a router is all that is needed. */
export const app = (req, res) =>
  allowWebOrigins(req, res, () => {
    if (sendRecentReply(req, res)) return;
    router(req, res, (error) => sendError(error ?? notFound('endpoint'), req, res));
  });
