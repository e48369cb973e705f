import { DAY_MS, HOUR_MS } from '@satlight/core/time';

import { changeDocument } from '../changeDocument.js';
import { now } from '../clock.js';
import { ApiError } from '../http/errors.js';
import { sendsRef } from './documents.js';

const PER_RECIPIENT = { hourly: 5, daily: 10 };
const PER_ADDRESS = { hourly: 20, daily: 60 };

const tooMany = (when) =>
  new ApiError(429, 'too_many_codes', `Too many codes have been asked for. Try again ${when}.`);

const countSend = (key, { hourly, daily }) =>
  changeDocument(sendsRef(key), ({ times = [] } = {}) => {
    const within = (span) => times.filter((time) => now() - time < span);
    if (within(DAY_MS).length >= daily) throw tooMany('tomorrow');
    if (within(HOUR_MS).length >= hourly) throw tooMany('in an hour');
    return { write: { times: [...within(DAY_MS), now()], expireAt: new Date(now() + DAY_MS) } };
  });

/** The network address goes first, so that one over its limit uses up nobody else's codes. */
export async function takeSend(to, address) {
  await countSend(`address ${address}`, PER_ADDRESS);
  await countSend(`recipient ${to}`, PER_RECIPIENT);
}
