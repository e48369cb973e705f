import { hash } from 'node:crypto';

import { db } from '../firebase.js';

export const entitlementRef = (uid) => db().collection('entitlements').doc(uid);

// These outlive an account for a while, so their ids are digests and name nobody.
const byDigest = (collection) => (key) => db().collection(collection).doc(hash('sha256', key));

export const receiptRef = byDigest('receipts');
export const codeRef = byDigest('signInCodes');
export const sendsRef = byDigest('signInSends');

/** Marks a uid as deleted. firestore.rules works out the same id. */
export const tombstoneRef = byDigest('deletedAccounts');
