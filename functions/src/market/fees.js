import { judgeFee } from '@satlight/core/fees';
import { median } from '@satlight/core/quote';
import { toDailySeries } from '@satlight/core/series';
import { DAY_MS, MINUTE_MS } from '@satlight/core/time';

import { defineFeed, required } from '../cache/defineFeed.js';
import { derive } from '../cache/derive.js';
import { now } from '../clock.js';
import { bitview } from '../feeds/sources/bitview.js';
import { esplora } from '../feeds/sources/esplora.js';
import { mempool, mempoolWhole } from '../feeds/sources/mempool.js';
import { recentDates } from './dailyHistory.js';

const MONTH_DAYS = 30;
const FEWEST_DAYS = 20;

const definePart = (method, sources, periodMs, accept) =>
  defineFeed({
    key: `fees-${method}`,
    periodMs,
    refresh: async (ask) => (await ask.first(sources, method, {}, accept)).value,
  });

/** The last month's rates, and each day's median of them. */
function lastMonthOf(rows) {
  const { from, to } = recentDates(MONTH_DAYS);
  const within = rows.filter(({ date }) => date >= from && date <= to);
  const dates = [...new Set(within.map(({ date }) => date))];
  if (dates.length < FEWEST_DAYS) throw new Error(`Fees for only ${dates.length} recent days`);
  const ratesOf = (some) => some.map(({ rate }) => rate);
  const medianOn = (day) => median(ratesOf(within.filter(({ date }) => date === day)));
  return {
    rates: ratesOf(within),
    daily: toDailySeries(dates.map((date) => ({ date, value: medianOn(date) }))),
  };
}

function upcoming(retarget) {
  const daysAhead = (Date.parse(retarget.estDate) - now()) / DAY_MS;
  if (daysAhead > -1 && daysAhead < MONTH_DAYS) return retarget;
  throw new Error(`The next retarget cannot be on ${retarget.estDate}`);
}

const readTiers = definePart('feeTiers', [mempool, mempoolWhole, bitview, esplora], MINUTE_MS);
const readBlocks = definePart('nextBlocks', [mempool, bitview], MINUTE_MS);
const readMonth = definePart(
  'feeHistory',
  [mempool, mempoolWhole, bitview],
  30 * MINUTE_MS,
  lastMonthOf,
);
const readDifficulty = definePart('difficulty', [mempool, bitview], 10 * MINUTE_MS, upcoming);

function stamped(part, describe) {
  if (!part) return null;
  const { value, ...stamp } = part;
  return { ...describe(value), ...stamp };
}

const toFees = derive((tierPart, blocks, month, difficulty) =>
  stamped(tierPart, (tiers) => ({
    goingRate: tiers.halfHour,
    tiers,
    blocks: stamped(blocks, (items) => ({ items })),
    month: stamped(month, ({ rates, daily }) => ({ ...judgeFee(tiers.halfHour, rates), daily })),
    difficulty: stamped(difficulty, (retarget) => retarget),
  })),
);

export async function getFees() {
  const parts = await Promise.all([readTiers(), readBlocks(), readMonth(), readDifficulty()]);
  return required(toFees(...parts), 'the fees');
}
