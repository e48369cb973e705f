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

/**
 * An account's standing, after asking the store if its last word may have been overtaken. An app that
 * never read its entitlement would otherwise keep premium after a refund, or lose it at a renewal.
 */
export async function confirmedStanding(uid) {
  const saved = await readEntitlement(uid);
  const standing = toStanding(uid, saved);
  const checkedAt = saved?.checkedAt?.toMillis();
  const isInDoubt =
    standing.tier === 'premium'
      ? now() - checkedAt > CONFIRMED_FOR_MS
      : checkedAt < Date.parse(standing.expiresAt);
  if (!isInDoubt) return standing;
  await recheckReceipts(uid);
  return standingOf(uid);
}

/** The standing of the account that a request's token names. */
export const requireCaller = async (req) => confirmedStanding((await requireClaims(req)).uid);

/** The limits for a read that anyone may make. A request with no token is a free user's. */
export async function limitsFor(req) {
  return req.get('Authorization') ? (await requireCaller(req)).limits : TIERS.free;
}
