import AsyncStorage from '@react-native-async-storage/async-storage';
import { DEVICE_HEADER } from '@satlight/core/schemas/account';
import { signInAnonymously, signInWithCustomToken, signOut } from 'firebase/auth';

import { backend } from './backend';
import { firebase } from './firebase';
import { request } from './http';
import { RequestError, withTimeout } from './requestError';
import { storageArea } from './storage';

export const SESSION_ENDED = 'session_ended';
export const NOT_PREMIUM = 'not_premium';

const ENDED_SESSION_CODES = [
  'auth/invalid-refresh-token',
  'auth/invalid-user-token',
  'auth/user-disabled',
  'auth/user-not-found',
  'auth/user-token-expired',
];

/** This row says what "Delete my data" has still to delete: 'device', then 'account'. */
export const DELETION_MARK = 'deletion';

// The server's key for this device, which finds its alerts under any account. Like Firebase's
// session it stands outside the app's rows, since deleting them on the server needs it.
const DEVICE_KEY_ROW = `satlight-device:${backend.dataSpace}`;

const rows = storageArea();
const deviceKey = () => AsyncStorage.getItem(DEVICE_KEY_ROW);

let signingIn;
let deleting;

const fromFirebase = (call) =>
  withTimeout(call).catch(({ code }) => {
    throw ENDED_SESSION_CODES.includes(code)
      ? new RequestError({ code: SESSION_ENDED, message: 'Your session has ended. Try again.' })
      : new RequestError();
  });

async function sessionUser() {
  const { auth } = firebase();
  // Until the saved session is read there seems to be no user, and a new one would replace it.
  await fromFirebase(Promise.allSettled([auth.authStateReady(), signingIn]));
  return auth.currentUser;
}

async function startAnonymousSession() {
  signingIn ??= signInAnonymously(firebase().auth).finally(() => (signingIn = undefined));
  return (await fromFirebase(signingIn)).user;
}

export const startSession = (token) => fromFirebase(signInWithCustomToken(firebase().auth, token));

export const endSession = () => signOut(firebase().auth);

async function headersOf(user, renew) {
  try {
    const [token, key] = await Promise.all([fromFirebase(user.getIdToken(renew)), deviceKey()]);
    return { Authorization: `Bearer ${token}`, ...(key && { [DEVICE_HEADER]: key }) };
  } catch (error) {
    if (error.code === SESSION_ENDED && firebase().auth.currentUser === user) await endSession();
    throw error;
  }
}

/** A 401 means that the server did nothing, so it is safe to go once more with a renewed token. */
async function asUser(user, send) {
  try {
    return await send(await headersOf(user, false));
  } catch (error) {
    if (error.status !== 401) throw error;
    return send(await headersOf(user, true));
  }
}

export const requestAs = (user, path, options) =>
  asUser(user, (headers) => request(path, { ...options, headers }));

async function deleteAccount() {
  const user = (await sessionUser()) ?? ((await deviceKey()) && (await startAnonymousSession()));
  try {
    if (user) await requestAs(user, 'account', { method: 'DELETE' });
  } catch (error) {
    // An earlier call got through, or another device has deleted it.
    if (error.code === SESSION_ENDED) return deleteAccount();
    throw error;
  }
  await AsyncStorage.removeItem(DEVICE_KEY_ROW);
  await endSession();
  await rows.remove(DELETION_MARK);
}

/** Resolves once no account is waiting to be deleted, and rejects if one still is. */
export function finishDeletion() {
  deleting ??= rows
    .read(DELETION_MARK)
    .then((stage) => stage && deleteAccount())
    .finally(() => (deleting = undefined));
  return deleting;
}

/** The current account, or null. One that is waiting to be deleted is never used again. */
export const currentUser = () =>
  finishDeletion()
    .then(sessionUser)
    .catch(() => Promise.reject(new RequestError()));

/** The first call that needs an account makes an anonymous one. */
export const requireUser = async () => (await currentUser()) ?? startAnonymousSession();

/** Calls `send(headers)` as the current account, or as a new one if that has gone. */
export async function withIdentity(send) {
  try {
    return await asUser(await requireUser(), send);
  } catch (error) {
    if (error.code !== SESSION_ENDED) throw error;
    return asUser(await requireUser(), send);
  }
}

export const signedRequest = (path, options) =>
  withIdentity((headers) => request(path, { ...options, headers }));

/** Whether the server could hold anything for this device. Asking makes no account. */
export const isKnownToServer = async () => Boolean((await currentUser()) ?? (await deviceKey()));

/** A signed request about this device, whose reply has the key to keep. */
export async function deviceRequest(path, options) {
  const { deviceKey: key, ...reply } = await signedRequest(path, options);
  // With no session left, the reply has come after a deletion.
  if (key !== (await deviceKey()) && (await sessionUser())) {
    await AsyncStorage.setItem(DEVICE_KEY_ROW, key);
  }
  return reply;
}

/** Reads what premium unlocks. A locked reply is a failure, so that it is never kept as the real one. */
export async function subscriberRequest(path, options) {
  const reply = await signedRequest(path, options);
  if (!reply.locked) return reply;
  const message = 'Your Premium couldn’t be confirmed just now. Try again shortly.';
  throw new RequestError({ code: NOT_PREMIUM, message });
}
