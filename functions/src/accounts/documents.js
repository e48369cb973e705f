import { createHmac, hash } from 'node:crypto';
import { z } from 'zod';

import { changeDocument, isLostRace } from '../changeDocument.js';
import { db } from '../firebase.js';
import { defineSettings } from '../settings.js';
import { sessionEnded } from './identity.js';

// A deployed server does not start without one.
const settings = defineSettings({ DIGEST_KEY: z.string().default('') });

/**
 * A digest for whatever could be guessed, such as a phone number, a network address or a question.
 * Without the server's key, someone who reads the database cannot confirm a guess.
 */
export const keyedDigest = (...parts) =>
  createHmac('sha256', settings().DIGEST_KEY).update(JSON.stringify(parts)).digest('hex');

// For random ids, which nobody can guess. It holds when the key changes.
export const plainDigest = (id) => hash('sha256', id);

const refsIn =
  (collection, toId = String) =>
  (key) =>
    db().collection(collection).doc(toId(key));

export const userRef = refsIn('users');
export const entitlementRef = refsIn('entitlements');
export const usageRef = refsIn('assistantUsage');

// These can outlive an account, so their ids name nobody.
export const codeRef = refsIn('signInCodes', keyedDigest);
export const sendsRef = refsIn('signInSends', keyedDigest);
export const receiptRef = refsIn('receipts', plainDigest);
export const deviceRef = refsIn('devices', plainDigest);

/** Marks a uid as deleted. firestore.rules works out the same id. */
export const tombstoneRef = refsIn('deletedAccounts', plainDigest);

/**
 * Every write made for an account goes through here, so that a request in flight writes nothing
 * back after a deletion. `write(guard)` passes its batch or transaction to `guard`, which makes the
 * whole commit depend on the account's living. For a deleted one this throws a 401.
 */
export async function writeForAccount(uid, write) {
  try {
    return await write((writer) => writer.delete(tombstoneRef(uid), { exists: false }));
  } catch (error) {
    if (isLostRace(error) && (await tombstoneRef(uid).get()).exists) throw sessionEnded();
    throw error;
  }
}

export const commitForAccount = (uid, batch) =>
  writeForAccount(uid, (guard) => guard(batch).commit());

/** `changeDocument`, for a document that is written on an account's behalf. */
export const changeForAccount = (uid, ref, decide) =>
  changeDocument(ref, decide, (batch) => commitForAccount(uid, batch));
