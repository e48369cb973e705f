import { toDailySeries, trailingMeans } from '@satlight/core/series';
import { HOUR_MS, MINUTE_MS } from '@satlight/core/time';

import { defineFeed, required } from '../cache/defineFeed.js';
import { derive } from '../cache/derive.js';
import { now } from '../clock.js';
import { couldBeHeight, couldFollow } from '../feeds/plausible.js';
import { blockchain } from '../feeds/sources/blockchain.js';
import { esplora } from '../feeds/sources/esplora.js';
import { mempool } from '../feeds/sources/mempool.js';
import { pointsWithin, recentDates } from './dailyHistory.js';

const WEEK_DAYS = 7;
// A week more than a year, so that the year's first day has a week's average too.
const HISTORY_DAYS = 365 + WEEK_DAYS;

const lastYearOf = (points) => pointsWithin(recentDates(HISTORY_DAYS), points);

export async function refreshHeight(ask, { saved, ageMs }) {
  function accept(height) {
    if (couldBeHeight(height, saved, ageMs, now())) return height;
    throw new Error(`Height ${height} cannot follow ${saved}`);
  }
  return (await ask.first([mempool, esplora], 'height', {}, accept)).value;
}

/** One day's hash rate is too noisy to quote, so a week's stands in for a missing estimate. */
export async function refreshHashRate(ask) {
  function accept({ current, points }) {
    const year = lastYearOf(points);
    const weekMean = trailingMeans(
      year.map(({ value }) => value),
      Math.min(WEEK_DAYS, year.length),
    ).at(-1);
    return {
      current: current && couldFollow(current, weekMean) ? current : weekMean,
      points: year,
    };
  }
  return (await ask.first([mempool, blockchain], 'hashRate', {}, accept)).value;
}

export const readHeight = defineFeed({
  key: 'onchain-height',
  periodMs: MINUTE_MS,
  refresh: refreshHeight,
});

const readFee = defineFeed({
  key: 'onchain-fee',
  periodMs: MINUTE_MS,
  refresh: async (ask) => (await ask.first([mempool, esplora], 'fee')).value,
});

const readHashRate = defineFeed({
  key: 'onchain-hashRate',
  periodMs: 30 * MINUTE_MS,
  refresh: refreshHashRate,
});

const readAddresses = defineFeed({
  key: 'onchain-addresses',
  periodMs: 6 * HOUR_MS,
  refresh: async (ask) => (await ask.first([blockchain], 'addresses', {}, lastYearOf)).value,
});

const toOnChain = derive((height, fee, hashRate, addresses) => {
  const parts = Object.entries({
    hashRateEhs: hashRate,
    activeAddresses: addresses,
    medianFeeSatVb: fee,
    blockHeight: height,
  });
  const fetched = parts.filter(([, part]) => part);
  if (fetched.length === 0) return null;

  const failedParts = fetched.filter(([, part]) => part.refreshFailed).map(([name]) => name);
  const activeAddressHistory = addresses && toDailySeries(addresses.value);
  return {
    hashRateEhs: hashRate?.value.current ?? null,
    activeAddresses: activeAddressHistory?.values.at(-1) ?? null,
    medianFeeSatVb: fee?.value ?? null,
    blockHeight: height?.value ?? null,
    hashRateHistory: hashRate && toDailySeries(hashRate.value.points),
    activeAddressHistory,
    times: Object.fromEntries(parts.map(([name, part]) => [name, part?.at ?? null])),
    failedParts,
    at: fetched
      .map(([, part]) => part.at)
      .sort()
      .at(-1),
    ...(failedParts.length === fetched.length && { refreshFailed: true }),
  };
});

export async function getOnChain() {
  const parts = await Promise.all([readHeight(), readFee(), readHashRate(), readAddresses()]);
  return required(toOnChain(...parts), 'on-chain figures');
}
