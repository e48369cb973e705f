import { DEVICE_HEADER } from '@satlight/core/schemas/account';
import { SERVER_TIME_HEADER } from '@satlight/core/time';
import cors from 'cors';
import express from 'express';

import { loadAdapters } from './adapters.js';
import { sendRecentReply } from './cache/recentReplies.js';
import { notFound, outage, sendError } from './http/errors.js';
import { limitBodySize } from './http/request.js';
import { ROUTERS } from './routes/index.js';
import { commaList, defineSettings } from './settings.js';

const settings = defineSettings({ WEB_ORIGINS: commaList.default([]) });

const allowWebOrigins = cors((_req, reply) =>
  reply(null, {
    origin: settings().WEB_ORIGINS,
    allowedHeaders: ['Authorization', 'Content-Type', DEVICE_HEADER],
    exposedHeaders: SERVER_TIME_HEADER,
    maxAge: 7200,
  }),
);

const REPLY_WITHIN_MS = 9000;

/**
 * Firebase's clients wait minutes for an answer, and the app gives up after 10 seconds, so it hears
 * the reason before then. A public read is left to its feed, which has a saved value to fall back on.
 * The handler runs on, so one with a step that must not follow a 503 checks `res.locals.deadline`.
 */
function limitWait(req, res, next) {
  if (req.method !== 'GET' || req.get('Authorization')) {
    const deadline = new AbortController();
    res.locals.deadline = deadline.signal;
    const timer = setTimeout(() => {
      if (res.headersSent) return;
      deadline.abort(outage());
      sendError(deadline.signal.reason, req, res);
    }, REPLY_WITHIN_MS);
    res.once('close', () => clearTimeout(timer));
  }
  next();
}

const router = express
  .Router()
  .use(limitBodySize, limitWait, (_req, _res, next) => loadAdapters().then(() => next()))
  .use(ROUTERS);

/** Cloud Functions already wraps each request in Express, so a router is all that is needed. */
export const app = (req, res) =>
  allowWebOrigins(req, res, () => {
    if (sendRecentReply(req, res)) return;
    router(req, res, (error) => sendError(error ?? notFound('endpoint'), req, res));
  });
