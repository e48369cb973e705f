import { utcDate } from '@satlight/core/time';
import { hash, randomInt } from 'node:crypto';

import { now } from '../../clock.js';
import { countUpTo } from '../../dailyCount.js';
import { db } from '../../firebase.js';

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
  const addressId = hash('sha256', `${day} ${address}`);
  return (
    (await takeOne('assistantAddresses', addressId, settings.ASSISTANT_DAILY_PER_ADDRESS)) &&
    takeFromTotal(day, settings.ASSISTANT_DAILY_TOTAL)
  );
}
