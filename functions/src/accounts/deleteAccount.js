import { HOUR_MS } from '@satlight/core/time';

import { deleteUsage } from '../assistant/quota.js';
import { now } from '../clock.js';
import { auth, db } from '../firebase.js';
import { codeRef, tombstoneRef } from './documents.js';
import { leaveReceipts } from './receipts.js';

// Firestore accepts a deleted user's ID token until it expires, which takes up to an hour.
const TOMBSTONE_MS = 2 * HOUR_MS;

/** Deletes the account that a token's claims name. If it is cut off, it can be run again. */
export async function deleteAccount({ uid, email, phone_number: phoneNumber }) {
  // First, so that no request in flight and no other device can write a document back.
  await tombstoneRef(uid).set({ expireAt: new Date(now() + TOMBSTONE_MS) });
  await Promise.all([
    leaveReceipts(uid),
    db().recursiveDelete(db().collection('users').doc(uid)),
    ...[email, phoneNumber].filter(Boolean).map((to) => codeRef(to).delete()),
  ]);
  try {
    await auth().deleteUser(uid);
  } catch (error) {
    if (error.code !== 'auth/user-not-found') throw error;
  }
  // Last, since until now a question could still be counted. Left behind, it expires by itself.
  await deleteUsage(uid);
}
