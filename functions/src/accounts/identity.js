import { auth } from '../firebase.js';
import { ApiError, outage } from '../http/errors.js';

const REFUSED_TOKEN_CODES = [
  'auth/argument-error',
  'auth/id-token-expired',
  'auth/id-token-revoked',
  'auth/invalid-id-token',
  'auth/user-disabled',
  'auth/user-not-found',
];

// The SDK gives a failure to fetch Google's signing keys the same code as a forged token.
const KEYS_UNREACHABLE = /^Error (fetching public keys|while making request)/;

/** The claims of the request's ID token, or null if it has none that holds. */
export async function claimsOf(req) {
  const token = req.get('Authorization')?.match(/^Bearer (\S+)$/)?.[1];
  if (!token) return null;
  try {
    // Without the revocation check, a deleted user's token would work for another hour.
    return await auth().verifyIdToken(token, true);
  } catch (error) {
    if (KEYS_UNREACHABLE.test(error.message)) throw outage();
    if (REFUSED_TOKEN_CODES.includes(error.code)) return null;
    throw error;
  }
}

export const isAnonymous = (claims) => claims.firebase.sign_in_provider === 'anonymous';

export const sessionEnded = () =>
  new ApiError(401, 'unauthenticated', 'Your session has ended. Try again.');

export async function requireClaims(req) {
  const claims = await claimsOf(req);
  if (!claims) throw sessionEnded();
  return claims;
}
