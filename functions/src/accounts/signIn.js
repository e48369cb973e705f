import { CODE_MINUTES } from '@satlight/core/schemas/account';

import { adapters } from '../adapters.js';
import { auth } from '../firebase.js';
import { callAdapter, requireAdapter } from './callAdapter.js';
import { issueCode, redeemCode } from './codes.js';
import { deleteAccount } from './deleteAccount.js';
import { takeSend } from './sendLimits.js';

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

/** No account is looked up here, so neither the reply nor its timing can tell if one exists. */
export async function sendCode({ channel, to }, address) {
  requireAdapter(channel);
  await takeSend({ channel, to }, address);
  const text =
    `${await issueCode(to)} is your Satlight sign-in code. It works for ${CODE_MINUTES} minutes. ` +
    'Never share it. If you did not ask for it, ignore this message.';
  await callAdapter(channel, (adapter) => CHANNELS[channel].send(adapter, { to, text }));
}

async function accountWith(profile) {
  const [user] = (await auth().getUsers([profile])).users;
  if (user && (user.emailVerified || !profile.email)) return user;
  // Firebase can let an account claim an address without proof, and its owner must not share that.
  if (user) await deleteAccount({ uid: user.uid });
  return auth().createUser(profile);
}

/** Trades a right code for a custom token, making the account on its first sign-in. */
export async function signInToken({ channel, to }, code) {
  await redeemCode(to, code);
  const { uid } = await accountWith(CHANNELS[channel].profileOf(to));
  return auth().createCustomToken(uid);
}
