import { CODE_MINUTES } from '@satlight/core/schemas/account';
import { randomUUID } from 'node:crypto';

import { adapters } from '../adapters.js';
import { auth } from '../firebase.js';
import { callAdapter, requireAdapter } from './callAdapter.js';
import { issueCode, redeemCode } from './codes.js';
import { deleteAccount } from './deleteAccount.js';
import { isAnonymous } from './identity.js';
import { withinLimits } from './sendLimits.js';

const CHANNELS = {
  mail: {
    send: (mail, message) => mail.sendMail({ ...message, subject: 'Your Satlight sign-in code' }),
    profileOf: (email) => ({ email, emailVerified: true }),
  },
  sms: {
    send: (sms, message) => sms.sendSms(message),
    profileOf: (phoneNumber) => ({ phoneNumber }),
  },
};

export const signInChannels = () => Object.keys(CHANNELS).filter((channel) => adapters[channel]);

/** People leave in the 0 that they dial at home, which in some countries is part of the number. */
async function standardForm({ channel, to }) {
  if (channel !== 'sms') return to;
  const { parsePhoneNumberFromString } = await import('libphonenumber-js');
  return parsePhoneNumberFromString(to)?.number ?? to;
}

/** No account is looked up here, so neither the reply nor its timing can tell if one exists. */
export async function sendCode(recipient, address, deadline) {
  const { channel } = recipient;
  requireAdapter(channel);
  const to = await standardForm(recipient);

  function send(code) {
    const text =
      `${code} is your Satlight sign-in code. It works for ${CODE_MINUTES} minutes. ` +
      'Never share it. If you did not ask for it, ignore this message.';
    return callAdapter(channel, (adapter) => CHANNELS[channel].send(adapter, { to, text }));
  }
  await withinLimits({ channel, to }, address, () => issueCode(to, send, deadline));
}

/** The account with this profile. One from release 1.0 may hold its number as it was typed. */
async function accountWith(profile, asTyped) {
  const find = async (identifier) => (await auth().getUsers([identifier])).users[0];
  const user = (await find(profile)) ?? (await find(asTyped));
  if (user && (user.emailVerified || !profile.email)) return user;
  // Firebase can let an account claim an address without proof, and its owner must not share that.
  if (user) await deleteAccount({ uid: user.uid });
  return auth().createUser(profile);
}

/**
 * Trades a right code for a custom token, making the account on its first sign-in. `claims` and
 * `device` are those of the session that this one replaces, if there is one.
 */
export async function signInToken(recipient, code, { claims, device = randomUUID() }, deadline) {
  const { profileOf } = CHANNELS[recipient.channel];
  const to = await standardForm(recipient);

  return redeemCode(to, code, async () => {
    const { uid } = await accountWith(profileOf(to), profileOf(recipient.to));
    const token = await auth().createCustomToken(uid, { device });
    deadline.throwIfAborted();
    // Nobody could reach the anonymous account again, not even to delete it.
    if (claims && isAnonymous(claims)) await deleteAccount({ uid: claims.uid }, uid);
    // A token that comes after the 503 reaches nobody, so the code must not be spent on it.
    deadline.throwIfAborted();
    return token;
  });
}
