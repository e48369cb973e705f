import { Router } from 'express';

import { limitsFor } from '../accounts/entitlements.js';
import { findHolder, findLogo, getHolders, withHistory } from '../holders/catalog.js';
import { notFound } from '../http/errors.js';
import { sendJson } from '../http/reply.js';

const LOGO_CACHE_SECONDS = 7 * 24 * 60 * 60;

export const holderRoutes = Router();

holderRoutes.get('/holders', (req, res) => sendJson(req, res, getHolders()));

holderRoutes.get('/holders/:id', async (req, res) => {
  const holder = findHolder(req.params.id);
  if (!holder) throw notFound('holder');
  sendJson(req, res, withHistory(holder, await limitsFor(req)), { personal: true });
});

holderRoutes.get('/holders/:id/logo', (req, res) => {
  const logo = findLogo(req.params.id);
  if (!logo) throw notFound('logo');
  res.type('svg').set('Cache-Control', `public, max-age=${LOGO_CACHE_SECONDS}`).send(logo);
});
