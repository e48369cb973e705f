import { tierOf, TIERS } from '@satlight/core/tiers';
import { DAY_MS } from '@satlight/core/time';

import { now } from '../clock.js';
import { entitlementRef } from './documents.js';
import { requireClaims } from './identity.js';
import { recheckReceipts } from './receipts.js';

const CONFIRMED_FOR_MS = DAY_MS;

const readEntitlement = async (uid) => (await entitlementRef(uid).get()).data();

function toStanding(uid, saved) {
  const expiresAt = saved?.expiresAt?.toDate().toISOString() ?? null;
  const tier = tierOf({ premium: saved?.premium === true, expiresAt }, now());
  return { uid, tier, limits: TIERS[tier], expiresAt, receiptId: saved?.receiptId ?? null };
}

/**
 * What an account may use. `receiptId` names the purchase behind a subscription: the accounts that
 * share one also share its daily messages.
 */
export const standingOf = async (uid) => toStanding(uid, await readEntitlement(uid));

/** The standing of the account that a request's token names. */
export async function requireCaller(req) {
  const { uid } = await requireClaims(req);
  const saved = await readEntitlement(uid);
  const standing = toStanding(uid, saved);
  // A client that never read its entitlement would otherwise keep premium after a refund.
  if (standing.tier === 'premium' && now() - saved.checkedAt?.toMillis() > CONFIRMED_FOR_MS) {
    await recheckReceipts(uid);
    return standingOf(uid);
  }
  return standing;
}

/** The limits for a read that anyone may make. A request with no token is a free user's. */
export async function limitsFor(req) {
  return req.get('Authorization') ? (await requireCaller(req)).limits : TIERS.free;
}
