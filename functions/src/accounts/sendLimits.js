import { DAY_MS, HOUR_MS, utcDate } from '@satlight/core/time';
import { FieldValue } from 'firebase-admin/firestore';
import { TimeoutError } from 'p-timeout';
import { z } from 'zod';

import { changeDocument, countUpTo } from '../changeDocument.js';
import { now } from '../clock.js';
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

// Each of these counts one message or throws, and resolves to a function that takes it back.

async function countFor(key, { hourly, daily }) {
  const [ref, sentAt] = [sendsRef(key), now()];
  await changeDocument(ref, ({ times = [] } = {}) => {
    const within = (span) => times.filter((time) => sentAt - time < span);
    if (within(DAY_MS).length >= daily) throw tooMany('tomorrow');
    if (within(HOUR_MS).length >= hourly) throw tooMany('in an hour');
    return { write: { times: [...within(DAY_MS), sentAt], expireAt: new Date(sentAt + DAY_MS) } };
  });
  return () =>
    changeDocument(ref, ({ times }) => ({
      write: { times: times.toSpliced(times.indexOf(sentAt), 1) },
    }));
}

// Each message costs the operator money, and addresses and numbers are easy to come by.
async function countInTotal(channel) {
  const ref = sendsRef(`total ${channel} ${utcDate(now())}`);
  const total = dailyTotals()[`${channel.toUpperCase()}_DAILY_TOTAL`];
  if (!(await countUpTo(ref, total))) throw tooMany('tomorrow');
  return () => ref.update({ calls: FieldValue.increment(-1) });
}

/** Calls `send()` if the limits allow a message. One that does not go out is not counted. */
export async function withinLimits({ channel, to }, address, send) {
  const refunds = {};
  try {
    // The network address goes first, so that one over its limit holds up nobody else's codes.
    refunds.address = await countFor(`address ${address}`, PER_ADDRESS);
    refunds.recipient = await countFor(`recipient ${to}`, PER_RECIPIENT);
    refunds.total = await countInTotal(channel);
    await send();
  } catch (error) {
    // A service that never answered may still deliver, and charge, so the limits on cost keep it.
    const due = error.cause instanceof TimeoutError ? [refunds.recipient] : Object.values(refunds);
    await Promise.all(due.map((refund) => refund()));
    throw error;
  }
}
