import { codeSchema, handInSchema, recipientSchema } from '@satlight/core/schemas/account';
import { Router } from 'express';

import { deleteAccount } from '../accounts/deleteAccount.js';
import { standingOf } from '../accounts/entitlements.js';
import { claimsOf, requireClaims } from '../accounts/identity.js';
import { handInReceipt, recheckReceipts } from '../accounts/receipts.js';
import { sendCode, signInChannels, signInToken } from '../accounts/signIn.js';
import { adapters } from '../adapters.js';
import { callerAddress } from '../http/callerAddress.js';
import { checked } from '../http/input.js';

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
  await sendCode(checked(recipientSchema, req.body), callerAddress(req));
  reply(res, { sent: true });
});

accountRoutes.post('/auth/verify', async (req, res) => {
  const recipient = checked(recipientSchema, req.body);
  const { code } = checked(codeSchema, req.body);
  const previous = await claimsOf(req);
  const token = await signInToken(recipient, code);
  // Nobody could reach the anonymous account again, not even to delete it.
  if (previous?.firebase.sign_in_provider === 'anonymous') {
    await deleteAccount({ uid: previous.uid });
  }
  reply(res, { token });
});

accountRoutes.delete('/account', async (req, res) => {
  await deleteAccount(await requireClaims(req));
  reply(res, { deleted: true });
});
