import * as logger from 'firebase-functions/logger';
import pTimeout from 'p-timeout';

import { adapters } from '../adapters.js';
import { ApiError } from '../http/errors.js';

// The app gives up after 10 seconds, and should hear the reason before then.
const DEADLINE_MS = 7000;

const WORDING = {
  mail: {
    absent: 'Sign-in by email is unavailable.',
    failed: 'The email couldn’t be sent. Try again shortly.',
  },
  sms: {
    absent: 'Sign-in by text message is unavailable.',
    failed: 'The text message couldn’t be sent. Check the number and try again.',
  },
  push: { absent: 'Notifications are unavailable.', failed: 'The notification wasn’t sent.' },
  receipts: {
    absent: 'Purchases are unavailable.',
    failed: 'The store couldn’t be reached. Try again shortly.',
  },
};

export function requireAdapter(role) {
  if (!adapters[role]) throw new ApiError(503, 'unavailable', WORDING[role].absent);
}

/** A vendor's message can quote a code, a recipient or a receipt, so only its kind and place are logged. */
function traceOf(error) {
  const { name, code, message, stack = '' } = error ?? {};
  const status = Number(error?.status ?? error?.response?.status) || undefined;
  const frames = String(stack)
    .replace(message, '')
    .match(/^ +at .*$/gm);
  return { name, code: /^[\w/-]{1,40}$/.test(code) ? code : undefined, status, frames };
}

/** Runs `call(adapter)`. An adapter that is absent, fails or hangs becomes a 503. */
export async function callAdapter(role, call) {
  requireAdapter(role);
  try {
    return await pTimeout(Promise.resolve(call(adapters[role])), { milliseconds: DEADLINE_MS });
  } catch (error) {
    logger.warn('Adapter failed', { role, ...traceOf(error) });
    throw Object.assign(new ApiError(503, 'adapter_failed', WORDING[role].failed), {
      cause: error,
    });
  }
}
