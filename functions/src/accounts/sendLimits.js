import { DAY_MS, HOUR_MS, utcDate } from '@satlight/core/time';
import { z } from 'zod';

import { changeDocument } from '../changeDocument.js';
import { now } from '../clock.js';
import { countUpTo } from '../dailyCount.js';
import { ApiError } from '../http/errors.js';
import { defineSettings } from '../settings.js';
import { sendsRef } from './documents.js';

const PER_RECIPIENT = { hourly: 5, daily: 10 };
const PER_ADDRESS = { hourly: 20, daily: 60 };

const count = z.coerce.number().int().nonnegative();
const dailyTotals = defineSettings({
  MAIL_DAILY_TOTAL: count.default(10_000),
  SMS_DAILY_TOTAL: count.default(500),
});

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
export async function takeSend({ channel, to }, address) {
  await countSend(`address ${address}`, PER_ADDRESS);
  await countSend(`recipient ${to}`, PER_RECIPIENT);
  // Each message costs the operator money, and addresses and numbers are easy to come by.
  const total = dailyTotals()[`${channel.toUpperCase()}_DAILY_TOTAL`];
  const totalRef = sendsRef(`total ${channel} ${utcDate(now())}`);
  if (!(await countUpTo(totalRef, total))) throw tooMany('tomorrow');
}
