import { signInAnonymously, signInWithCustomToken, signOut } from 'firebase/auth';

import { firebase } from './firebase';
import { RequestError, withTimeout } from './requestError';
import { callServer } from './server';

export const SESSION_ENDED = 'session_ended';

const ENDED_SESSION_CODES = [
  'auth/invalid-refresh-token',
  'auth/invalid-user-token',
  'auth/user-disabled',
  'auth/user-not-found',
  'auth/user-token-expired',
];

let signingIn;

const fromFirebase = (call) =>
  withTimeout(call).catch(({ code }) => {
    throw ENDED_SESSION_CODES.includes(code)
      ? new RequestError({ code: SESSION_ENDED, message: 'Your session has ended. Try again.' })
      : new RequestError();
  });

/** The account that this device has a session for, or null. */
export async function sessionUser() {
  const { auth } = firebase();
  // Until the saved session is read there seems to be no user, and a new one would replace it.
  await fromFirebase(Promise.allSettled([auth.authStateReady(), signingIn]));
  return auth.currentUser;
}

export async function startAnonymousSession() {
  signingIn ??= signInAnonymously(firebase().auth).finally(() => (signingIn = undefined));
  return (await fromFirebase(signingIn)).user;
}

export const startSession = (token) => fromFirebase(signInWithCustomToken(firebase().auth, token));

export const endSession = () => signOut(firebase().auth);

async function headersOf(user, renew) {
  try {
    return { Authorization: `Bearer ${await fromFirebase(user.getIdToken(renew))}` };
  } catch (error) {
    if (error.code === SESSION_ENDED && firebase().auth.currentUser === user) await endSession();
    throw error;
  }
}

/**
 * Calls `send(headers)` as this user. A 401 means that the server did nothing, so it is safe to go
 * once more with a renewed token.
 */
export async function asUser(user, send) {
  try {
    return await send(await headersOf(user, false));
  } catch (error) {
    if (error.status !== 401) throw error;
    return send(await headersOf(user, true));
  }
}

export const callAs = (user, path, options) =>
  asUser(user, (headers) => callServer(path, { ...options, headers }));
