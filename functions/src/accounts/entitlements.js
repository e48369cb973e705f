import { tierOf, TIERS } from '@satlight/core/tiers';

import { now } from '../clock.js';
import { db } from '../firebase.js';
import { requireClaims } from './identity.js';

export const entitlementRef = (uid) => db().collection('entitlements').doc(uid);

/**
 * What an account may use. `receiptId` names the purchase behind a subscription: the accounts that
 * share one also share its daily messages.
 */
export async function standingOf(uid) {
  const saved = (await entitlementRef(uid).get()).data();
  const expiresAt = saved?.expiresAt?.toDate().toISOString() ?? null;
  const tier = tierOf({ premium: saved?.premium === true, expiresAt }, now());
  return { uid, tier, limits: TIERS[tier], expiresAt, receiptId: saved?.receiptId ?? null };
}

export const requireCaller = async (req) => standingOf((await requireClaims(req)).uid);

/** The limits for a read that anyone may make. A request with no token is a free user's. */
export async function limitsFor(req) {
  return req.get('Authorization') ? (await requireCaller(req)).limits : TIERS.free;
}
