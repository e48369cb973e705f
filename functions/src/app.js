import express from 'express';

import { loadAdapters } from './adapters.js';
import { allowWebOrigins } from './http/cors.js';
import { notFound, sendError } from './http/errors.js';
import { limitBodySize } from './http/input.js';
import { sendRecentReply } from './http/recentReplies.js';
import { ROUTERS } from './routes/index.js';

const router = express
  .Router()
  .use(limitBodySize, (_req, _res, next) => loadAdapters().then(() => next()))
  .use(ROUTERS);

/** Cloud Functions already wraps each request in Express, so a router is all that is needed. */
export const app = (req, res) =>
  allowWebOrigins(req, res, () => {
    if (sendRecentReply(req, res)) return;
    router(req, res, (error) => sendError(error ?? notFound('endpoint'), req, res));
  });
