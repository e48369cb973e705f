import {
  accountOptionsSchema,
  entitlementSchema,
  signInTokenSchema,
} from '@satlight/core/schemas/account';

import { currentUser } from './identity';
import { RequestError } from './requestError';
import { callServer } from './server';
import { callAs, startSession } from './session';

export const fetchAccountOptions = () =>
  callServer('account/options', { schema: accountOptionsSchema });

export const fetchEntitlement = (user) =>
  callAs(user, 'entitlement', { schema: entitlementSchema });

export const handInReceipt = (user, receipt) =>
  callAs(user, 'entitlement', { method: 'POST', body: { receipt }, schema: entitlementSchema });

export const requestCode = (recipient) =>
  callServer('auth/code', { method: 'POST', body: recipient });

export async function signInWithCode(recipient, code) {
  const call = { method: 'POST', body: { ...recipient, code }, schema: signInTokenSchema };
  // The server deletes the anonymous account that this sign-in replaces.
  const user = await currentUser();
  const { token } = await (user
    ? callAs(user, 'auth/verify', call)
    : callServer('auth/verify', call));
  try {
    await startSession(token);
  } catch {
    throw new RequestError({ message: 'Sign-in didn’t finish. Ask for a new code and try again.' });
  }
}
