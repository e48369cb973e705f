import { nextHalving } from '@satlight/core/halving';
import { toDailySeries } from '@satlight/core/series';
import { HOUR_MS, MINUTE_MS } from '@satlight/core/time';

import { defineFeed } from '../cache/defineFeed.js';
import { derive } from '../cache/derive.js';
import { blockchain } from '../feeds/sources/blockchain.js';
import { esplora } from '../feeds/sources/esplora.js';
import { mempool } from '../feeds/sources/mempool.js';
import { required } from './required.js';

const definePart = (method, sources, periodMs) =>
  defineFeed({
    key: `onchain-${method}`,
    periodMs,
    refresh: async (ask) => (await ask.first(sources, method)).value,
  });

const readHeight = definePart('height', [mempool, esplora], MINUTE_MS);
const readFee = definePart('fee', [mempool, esplora], MINUTE_MS);
const readHashRate = definePart('hashRate', [mempool, blockchain], 30 * MINUTE_MS);
const readAddresses = definePart('addresses', [blockchain], 6 * HOUR_MS);

const toOnChain = derive((height, fee, hashRate, addresses) => {
  const times = {
    hashRateEhs: hashRate?.at ?? null,
    activeAddresses: addresses?.at ?? null,
    medianFeeSatVb: fee?.at ?? null,
    blockHeight: height?.at ?? null,
  };
  const at = Object.values(times).filter(Boolean).sort().at(-1);
  if (!at) return null;

  const activeAddressHistory = addresses && toDailySeries(addresses.value);
  return {
    hashRateEhs: hashRate?.value.current ?? null,
    activeAddresses: activeAddressHistory?.values.at(-1) ?? null,
    medianFeeSatVb: fee?.value ?? null,
    blockHeight: height?.value ?? null,
    hashRateHistory: hashRate && toDailySeries(hashRate.value.points),
    activeAddressHistory,
    times,
    at,
  };
});

export async function getOnChain() {
  const parts = await Promise.all([readHeight(), readFee(), readHashRate(), readAddresses()]);
  return required(toOnChain(...parts), 'on-chain figures');
}

const toHalving = derive(({ value, at }) => ({ ...nextHalving(value, Date.parse(at)), at }));

export const getHalving = async () => toHalving(required(await readHeight(), 'the block height'));
