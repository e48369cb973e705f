import { compareOver, inCurrency } from '@satlight/core/comparison';
import { MINUTE_MS } from '@satlight/core/time';
import { min } from 'd3-array';
import { useMemo } from 'react';

import { useAsset, useRateHistory } from '@/hooks/useMarket';
import { useMoney } from '@/hooks/useMoney';

// Bitcoin's last close is today's, which still moves.
const BITCOIN_PACE = { freshMs: MINUTE_MS, pollMs: 5 * MINUTE_MS };

function compareLoaded(assets, range, rates) {
  const loaded = assets.filter(Boolean);
  const priced = rates ? loaded.map((asset) => inCurrency(asset, rates)) : loaded;
  const { lines, ...span } = compareOver(priced, range) ?? compareOver([priced[0]], range);
  return {
    ...span,
    currency: rates?.currency ?? 'USD',
    refreshFailed: loaded.some((asset) => asset.refreshFailed),
    lines: lines.map((line, at) => ({
      ...line,
      asset: loaded[at],
      slot: assets.indexOf(loaded[at]),
    })),
  };
}

/**
 * Bitcoin against up to three assets, as one resource whose data is `{ start, end, lines }` and
 * the `currency` of the returns: the user's, or dollars if its past rates cannot be had.
 * Each line carries its `asset` and its `slot` in the choice, which fixes its colour. An asset
 * with no data is named in `loadingIds` or `failedIds`, and the others are still drawn.
 */
export function useComparison(assetIds, range) {
  const bitcoin = useAsset('bitcoin', BITCOIN_PACE);
  const first = useAsset(assetIds[0]);
  const second = useAsset(assetIds[1]);
  const third = useAsset(assetIds[2]);
  const { currency } = useMoney();
  const rates = useRateHistory(currency);
  const data = useMemo(
    () =>
      bitcoin.data &&
      compareLoaded([bitcoin.data, first.data, second.data, third.data], range, rates.data),
    [bitcoin.data, first.data, second.data, third.data, range, rates.data],
  );

  const slots = [bitcoin, first, second, third];
  const used = slots.slice(0, assetIds.length + 1);
  const saved = used.filter(({ status }) => status === 'saved');
  const idsThatAre = (status) => assetIds.filter((_, index) => slots[index + 1].status === status);
  return {
    ...bitcoin,
    ...(data && saved.length > 0 && { status: 'saved', asOf: min(saved, ({ asOf }) => asOf) }),
    ...(data && currency !== 'USD' && rates.status === 'loading' && { status: 'loading' }),
    data,
    loadingIds: idsThatAre('loading'),
    failedIds: idsThatAre('failed'),
    refresh: () => Promise.all(used.map(({ refresh }) => refresh())),
  };
}
