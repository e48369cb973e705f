import { ACCOUNTS_PER_RECEIPT } from '@satlight/core/tiers';
import { HOUR_MS } from '@satlight/core/time';
import { z } from 'zod';

import { now } from '../clock.js';
import { db } from '../firebase.js';
import { ApiError } from '../http/errors.js';
import { callAdapter } from './callAdapter.js';
import { entitlementRef, receiptRef, writeForAccount } from './documents.js';

const RECHECK_MS = HOUR_MS;

// An expiry that is left out must not pass for a purchase that never ends.
const verdictSchema = z
  .object({ purchaseId: z.string().min(1), expiresAt: z.date().nullable() })
  .nullable();

const verify = (receipt) =>
  callAdapter('receipts', async (store) => verdictSchema.parse(await store.verifyReceipt(receipt)));

const receiptsOf = (uid) => db().collection('receipts').where('uids', 'array-contains', uid);

const outlasts = (expiresAt, held) =>
  !held?.premium || (expiresAt ?? Infinity) > (held.expiresAt?.toDate() ?? Infinity);

/** A transaction. If it gives something to the account `gainer`, that account must still exist. */
function transact(gainer, change) {
  const run = (guard) =>
    db().runTransaction(async (transaction) => {
      await change(transaction);
      guard?.(transaction);
    });
  return gainer ? writeForAccount(gainer, run) : run();
}

/** Saves the store's word on a purchase and passes it on to its accounts, `newestUid` first. */
const record = (ref, { receipt, expiresAt }, newestUid) =>
  transact(newestUid, async (transaction) => {
    const earlierUids = (await transaction.get(ref)).get('uids') ?? [];
    const everyUid = [...new Set([newestUid, ...earlierUids])].filter(Boolean);
    if (everyUid.length === 0) return;

    const checkedAt = new Date(now());
    const uids = everyUid.slice(0, ACCOUNTS_PER_RECEIPT);
    for (const held of await transaction.getAll(...everyUid.map(entitlementRef))) {
      const restsOnThis = held.get('receiptId') === ref.id;
      if (!uids.includes(held.id)) {
        if (restsOnThis) transaction.delete(held.ref);
      } else if (restsOnThis || outlasts(expiresAt, held.data())) {
        transaction.set(held.ref, { premium: true, expiresAt, receiptId: ref.id, checkedAt });
      }
    }
    transaction.set(ref, { receipt, expiresAt, uids, checkedAt });
  });

export async function handInReceipt(uid, receipt) {
  const verdict = await verify(receipt);
  if (!verdict) throw new ApiError(403, 'bad_receipt', 'The store didn’t confirm this purchase.');
  await record(receiptRef(verdict.purchaseId), { ...verdict, receipt }, uid);
}

function isDue({ checkedAt, expiresAt }) {
  const [checked, expiry] = [checkedAt.toMillis(), expiresAt?.toMillis()];
  return now() - checked > RECHECK_MS || (checked < expiry && expiry <= now());
}

/** Asks the store again, so that a renewal or a refund reaches devices that hold no receipt. */
export async function recheckReceipts(uid) {
  const { docs } = await receiptsOf(uid).get();
  const due = docs.filter((saved) => isDue(saved.data()));
  // While the store cannot be reached, its last word stands.
  await Promise.allSettled(
    due.map(async (saved) => {
      const receipt = saved.get('receipt');
      const verdict = (await verify(receipt)) ?? { expiresAt: new Date(now()) };
      await record(saved.ref, { ...verdict, receipt });
    }),
  );
}

/**
 * Deletes an account's entitlement, and every receipt that served no other account. An `heir` takes
 * its place instead, which needs no word from the store.
 */
export const leaveReceipts = (uid, heir) =>
  transact(heir, async (transaction) => {
    const { docs } = await transaction.get(receiptsOf(uid));
    if (heir) {
      const [left, held] = await transaction.getAll(entitlementRef(uid), entitlementRef(heir));
      if (left.get('premium') && outlasts(left.get('expiresAt')?.toDate(), held.data())) {
        transaction.set(held.ref, left.data());
      }
    }
    for (const saved of docs) {
      const uids = [...new Set([heir, ...saved.get('uids')])].filter((id) => id && id !== uid);
      if (uids.length > 0) transaction.update(saved.ref, { uids });
      else transaction.delete(saved.ref);
    }
    transaction.delete(entitlementRef(uid));
  });
