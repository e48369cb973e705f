import { utcDate } from '@satlight/core/time';
import { randomInt } from 'node:crypto';
import RateLimiterMemory from 'rate-limiter-flexible/lib/RateLimiterMemory.js';

import { keyedDigest } from '../accounts/documents.js';
import { oncePerKey } from '../cache/derive.js';
import { countUpTo } from '../changeDocument.js';
import { now } from '../clock.js';
import { db } from '../firebase.js';
import { ApiError } from '../http/errors.js';
import { modelSettings } from './settings.js';

const limiter = oncePerKey(
  (setting) => new RateLimiterMemory({ points: modelSettings()[setting], duration: 60 }),
);

/** Counts every question, free and refused ones too. The count is in memory, so a flood costs no reads. */
export async function limitRate({ caller, address }) {
  try {
    await limiter('ASSISTANT_MINUTE_PER_ACCOUNT').consume(caller.uid);
    // Behind no proxy, all callers would share one unknown address.
    if (address !== 'unknown') await limiter('ASSISTANT_MINUTE_PER_ADDRESS').consume(address);
  } catch {
    throw new ApiError(
      429,
      'too_fast',
      'That is too many questions at once. Wait a minute and try again.',
    );
  }
}

/** One document takes about a write a second, so the day's total is split among several. */
const SHARDS = 10;

const takeOne = (collection, id, limit) => countUpTo(db().collection(collection).doc(id), limit);

/** Each shard has its own share of the limit, so the total is exact without reading them all. */
async function takeFromTotal(day, limit) {
  const first = randomInt(SHARDS);
  for (let step = 0; step < SHARDS; step++) {
    const shard = (first + step) % SHARDS;
    const share = Math.floor((limit + shard) / SHARDS);
    if (share > 0 && (await takeOne('assistantTotals', `${day}-${shard}`, share))) return true;
  }
  return false;
}

/** Counts a free user's model call against today's caps. False if one of them has been reached. */
export async function takeModelCall(settings, address) {
  const day = utcDate(now());
  const addressId = keyedDigest(day, address);
  return (
    (await takeOne('assistantAddresses', addressId, settings.ASSISTANT_DAILY_PER_ADDRESS)) &&
    takeFromTotal(day, settings.ASSISTANT_DAILY_TOTAL)
  );
}
