// Alerts and a push token belong to a device, which passes from one account to the next as its user
// signs in and out. Its document names the account that it used last.
import { DEVICE_HEADER, DEVICE_KEPT_DAYS } from '@satlight/core/schemas/account';
import { DAY_MS } from '@satlight/core/time';
import { FieldValue } from 'firebase-admin/firestore';

import { changeDocument } from '../changeDocument.js';
import { now } from '../clock.js';
import { db } from '../firebase.js';
import { commitForAccount, deviceRef, keyedDigest, plainDigest, userRef } from './documents.js';
import { isAnonymous, requireClaims } from './identity.js';

const newKeyOf = (device) => `${device}.${keyedDigest('device', device)}`;

/** Whether a device's document was written by a holder of this key. */
export const knowsKey = (saved, deviceKey) => saved?.keyDigests?.includes(plainDigest(deviceKey));

/** A key that an earlier DIGEST_KEY signed is still known to its device's document. */
const isKeyOf = async (device, key) =>
  // Comparing digests takes a time that says nothing about the right key.
  plainDigest(key) === plainDigest(newKeyOf(device)) ||
  knowsKey((await deviceRef(device).get()).data(), key);

/**
 * The `device` that a request comes from: the one that its key names, or else its session's own. It
 * keeps the `deviceKey`, and sends it to show that it is the same one under another account.
 */
export async function deviceOf(req, claims) {
  const key = req.get(DEVICE_HEADER) ?? '';
  const named = key.slice(0, key.lastIndexOf('.'));
  if (named && (await isKeyOf(named, key))) return { device: named, deviceKey: key };
  const device =
    claims.device ?? (isAnonymous(claims) ? claims.uid : `${claims.uid}-${claims.auth_time}`);
  return { device, deviceKey: newKeyOf(device) };
}

/** The claims of a request's token, with the device that it comes from. */
export async function requireDevice(req) {
  const claims = await requireClaims(req);
  return { ...claims, ...(await deviceOf(req, claims)) };
}

/** The fields that say who last used a device. One that is never heard from again expires. */
export const usedBy = ({ uid, deviceKey }) => ({
  uid,
  keyDigests: FieldValue.arrayUnion(plainDigest(deviceKey)),
  expireAt: new Date(now() + DEVICE_KEPT_DAYS * DAY_MS),
});

/** Changes a field in each document of a collection that still has one of these values in it. */
async function replaceAll(collection, field, values, replacement) {
  if (values.length === 0) return;
  const { docs } = await db().collection(collection).where(field, 'in', values).select().get();
  const replace = (saved) =>
    values.includes(saved?.[field]) ? { write: { [field]: replacement } } : {};
  await Promise.all(docs.map(({ ref }) => changeDocument(ref, replace)));
}

const withdrawTokens = (...tokens) =>
  replaceAll('users', 'pushToken', tokens.filter(Boolean), FieldValue.delete());

export const leaveDevices = (uid, heir = null) => replaceAll('devices', 'uid', [uid], heir);

/**
 * Gives a device's push `token`, or null for none, to its present account. The token leaves every
 * other account, such as one that the device signed out of while it was offline.
 */
export async function setPushToken(owner, { token, previous }) {
  const { uid, device } = owner;
  const ref = deviceRef(device);
  await withdrawTokens(token, previous, (await ref.get()).get('pushToken'));
  const batch = db().batch();
  batch.set(ref, { ...usedBy(owner), pushToken: token }, { merge: true });
  if (token) batch.set(userRef(uid), { pushToken: token }, { merge: true });
  await commitForAccount(uid, batch);
}

export async function deleteDevice(device) {
  const ref = deviceRef(device);
  await withdrawTokens((await ref.get()).get('pushToken'));
  await ref.delete();
}
