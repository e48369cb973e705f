import { auth } from '../firebase.js';
import { ApiError } from '../http/errors.js';

const REFUSED_TOKEN_CODES = [
  'auth/argument-error',
  'auth/id-token-expired',
  'auth/id-token-revoked',
  'auth/invalid-id-token',
  'auth/user-disabled',
  'auth/user-not-found',
];

const unauthenticated = () =>
  new ApiError(401, 'unauthenticated', 'Your session has ended. Try again.');

/** The uid behind the request's ID token. */
export async function requireUid(req) {
  const token = req.get('Authorization')?.match(/^Bearer (\S+)$/)?.[1];
  if (!token) throw unauthenticated();
  try {
    // Without the revocation check, a deleted user's token would work for another hour.
    return (await auth().verifyIdToken(token, true)).uid;
  } catch (error) {
    throw REFUSED_TOKEN_CODES.includes(error.code) ? unauthenticated() : error;
  }
}
