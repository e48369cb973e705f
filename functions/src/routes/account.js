import {
  codeSchema,
  handInSchema,
  pushTokenSchema,
  recipientSchema,
} from '@satlight/core/schemas/account';
import { Router } from 'express';

import { deleteAccount } from '../accounts/deleteAccount.js';
import { deviceOf, requireDevice, setPushToken } from '../accounts/devices.js';
import { standingOf } from '../accounts/entitlements.js';
import { claimsOf, requireClaims } from '../accounts/identity.js';
import { handInReceipt, recheckReceipts } from '../accounts/receipts.js';
import { sendCode, signInChannels, signInToken } from '../accounts/signIn.js';
import { adapters } from '../adapters.js';
import { callerAddress, checked } from '../http/request.js';

export const accountRoutes = Router();

const reply = (res, body) => res.set('Cache-Control', 'no-store').json(body);

async function entitlementOf(uid) {
  const { tier, expiresAt } = await standingOf(uid);
  return { premium: tier === 'premium', expiresAt };
}

accountRoutes.get('/account/options', (_req, res) => {
  reply(res, { signInChannels: signInChannels(), verifiesReceipts: Boolean(adapters.receipts) });
});

accountRoutes.get('/entitlement', async (req, res) => {
  const { uid } = await requireClaims(req);
  await recheckReceipts(uid);
  reply(res, await entitlementOf(uid));
});

accountRoutes.post('/entitlement', async (req, res) => {
  const { uid } = await requireClaims(req);
  await handInReceipt(uid, checked(handInSchema, req.body).receipt);
  reply(res, await entitlementOf(uid));
});

accountRoutes.post('/auth/code', async (req, res) => {
  await sendCode(checked(recipientSchema, req.body), callerAddress(req), res.locals.deadline);
  reply(res, { sent: true });
});

accountRoutes.post('/auth/verify', async (req, res) => {
  const recipient = checked(recipientSchema, req.body);
  const { code } = checked(codeSchema, req.body);
  const claims = await claimsOf(req);
  const previous = claims ? { claims, ...(await deviceOf(req, claims)) } : {};
  reply(res, { token: await signInToken(recipient, code, previous, res.locals.deadline) });
});

accountRoutes.post('/push-token', async (req, res) => {
  const owner = await requireDevice(req);
  await setPushToken(owner, checked(pushTokenSchema, req.body));
  reply(res, { deviceKey: owner.deviceKey });
});

accountRoutes.delete('/account', async (req, res) => {
  await deleteAccount(await requireDevice(req));
  reply(res, { deleted: true });
});
