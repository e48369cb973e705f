import {
  accountOptionsSchema,
  deviceKeySchema,
  entitlementSchema,
  signInTokenSchema,
} from '@satlight/core/schemas/account';

import { request } from './http';
import { currentUser, deviceRequest, requestAs, startSession } from './identity';
import { RequestError } from './requestError';

export const fetchAccountOptions = () =>
  request('account/options', { schema: accountOptionsSchema });

export const fetchEntitlement = (user) =>
  requestAs(user, 'entitlement', { schema: entitlementSchema });

export const handInReceipt = (user, receipt) =>
  requestAs(user, 'entitlement', { method: 'POST', body: { receipt }, schema: entitlementSchema });

export const sendPushToken = (body) =>
  deviceRequest('push-token', { method: 'POST', body, schema: deviceKeySchema });

export const requestCode = (recipient) => request('auth/code', { method: 'POST', body: recipient });

export async function signInWithCode(recipient, code) {
  const call = { method: 'POST', body: { ...recipient, code }, schema: signInTokenSchema };
  // The server passes on what the anonymous account held, and deletes it.
  const user = await currentUser();
  const { token } = await (user
    ? requestAs(user, 'auth/verify', call)
    : request('auth/verify', call));
  try {
    await startSession(token);
  } catch {
    throw new RequestError({ message: 'Sign-in didn’t finish. Ask for a new code and try again.' });
  }
}
