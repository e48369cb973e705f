import { Router } from 'express';

import { requireCaller } from '../accounts/entitlements.js';

export const accountRoutes = Router();

accountRoutes.get('/entitlement', async (req, res) => {
  const { tier, expiresAt } = await requireCaller(req);
  res.set('Cache-Control', 'no-store').json({ premium: tier === 'premium', expiresAt });
});
