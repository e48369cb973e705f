import { REPORT_SLOTS } from '@satlight/core/schemas/account';
import { HOUR_MS } from '@satlight/core/time';

import { now } from '../clock.js';
import { auth, db } from '../firebase.js';
import { deleteDevice, leaveDevices } from './devices.js';
import { codeRef, commitForAccount, tombstoneRef, usageRef, userRef } from './documents.js';
import { leaveReceipts } from './receipts.js';

// Firestore accepts a deleted user's ID token until it expires, which takes up to an hour.
const TOMBSTONE_MS = 2 * HOUR_MS;

const reportsOf = (uid) => userRef(uid).collection('reports');

/** The newest reports take the highest slots, since the app fills them from the lowest. */
async function passOnReports(uid, heir) {
  const [left, held] = await Promise.all([reportsOf(uid).get(), reportsOf(heir).get()]);
  if (left.empty) return;
  const reports = [...left.docs, ...held.docs];
  const batch = db().batch();
  for (const { ref } of reports) batch.delete(ref);
  reports
    .map((report) => report.data())
    .sort((a, b) => b.createdAt - a.createdAt)
    .slice(0, REPORT_SLOTS)
    .forEach((report, age) => batch.set(reportsOf(heir).doc(`${REPORT_SLOTS - 1 - age}`), report));
  await commitForAccount(heir, batch);
}

/**
 * Deletes the account that a token's claims name, and the `device` if they name one. With an `heir`,
 * its premium and reports go to that account. If it is cut off, it can be run again.
 */
export async function deleteAccount({ uid, email, phone_number: phoneNumber, device }, heir) {
  // First, so that no request in flight and no other device can write a document back.
  await tombstoneRef(uid).set({ expireAt: new Date(now() + TOMBSTONE_MS) });
  if (device) await deleteDevice(device);
  if (heir) await passOnReports(uid, heir);
  await Promise.all([
    leaveReceipts(uid, heir),
    leaveDevices(uid, heir),
    db().recursiveDelete(userRef(uid)),
    usageRef(uid).delete(),
    ...[email, phoneNumber].filter(Boolean).map((to) => codeRef(to).delete()),
  ]);
  try {
    await auth().deleteUser(uid);
  } catch (error) {
    if (error.code !== 'auth/user-not-found') throw error;
  }
}
