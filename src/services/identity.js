import { signInAnonymously, signOut } from 'firebase/auth';

import { firebase } from './firebase';
import { RequestError, withTimeout } from './requestError';

const ENDED_SESSION_CODES = [
  'auth/invalid-refresh-token',
  'auth/invalid-user-token',
  'auth/user-disabled',
  'auth/user-not-found',
  'auth/user-token-expired',
];

let signingIn;

/** The current account. The first call that needs one makes an anonymous account. */
export async function requireUser() {
  const { auth } = firebase();
  // Until the saved session is read there seems to be no user, and a new one would replace it.
  await auth.authStateReady();
  if (auth.currentUser) return auth.currentUser;
  signingIn ??= signInAnonymously(auth).finally(() => (signingIn = undefined));
  return (await signingIn).user;
}

async function idToken(renew) {
  try {
    return await (await requireUser()).getIdToken(renew);
  } catch (error) {
    if (!ENDED_SESSION_CODES.includes(error.code)) throw error;
    await signOut(firebase().auth);
    return (await requireUser()).getIdToken();
  }
}

async function identityHeaders(renew) {
  const token = await withTimeout(idToken(renew)).catch(() => Promise.reject(new RequestError()));
  return { Authorization: `Bearer ${token}` };
}

/**
 * Calls `send(headers)` as the current account. A 401 means that the server did nothing, so it
 * is safe to go once more with a renewed token.
 */
export async function withIdentity(send) {
  try {
    return await send(await identityHeaders(false));
  } catch (error) {
    if (error.status !== 401) throw error;
    return send(await identityHeaders(true));
  }
}
