import { compareOver } from '@satlight/core/comparison';
import { MINUTE_MS } from '@satlight/core/time';
import { min } from 'd3-array';
import { useMemo } from 'react';

import { useAsset } from '@/hooks/useMarket';

// Bitcoin's last close is today's, which still moves.
const BITCOIN_PACE = { freshMs: MINUTE_MS, pollMs: 5 * MINUTE_MS };

function compareLoaded(assets, range) {
  const loaded = assets.filter(Boolean);
  const { lines, ...span } = compareOver(loaded, range) ?? compareOver([assets[0]], range);
  return {
    ...span,
    lines: lines.map((line, at) => ({
      ...line,
      asset: loaded[at],
      slot: assets.indexOf(loaded[at]),
    })),
  };
}

/**
 * Bitcoin against up to three assets, as one resource whose data is `{ start, end, lines }`.
 * Each line carries its `asset` and its `slot` in the choice, which fixes its colour. An asset
 * with no data is named in `loadingIds` or `failedIds`, and the others are still drawn.
 */
export function useComparison(assetIds, range) {
  const bitcoin = useAsset('bitcoin', BITCOIN_PACE);
  const first = useAsset(assetIds[0]);
  const second = useAsset(assetIds[1]);
  const third = useAsset(assetIds[2]);
  const data = useMemo(
    () => bitcoin.data && compareLoaded([bitcoin.data, first.data, second.data, third.data], range),
    [bitcoin.data, first.data, second.data, third.data, range],
  );

  const slots = [bitcoin, first, second, third];
  const used = slots.slice(0, assetIds.length + 1);
  const saved = used.filter(({ status }) => status === 'saved');
  const idsThatAre = (status) => assetIds.filter((_, index) => slots[index + 1].status === status);
  return {
    ...bitcoin,
    ...(data && saved.length > 0 && { status: 'saved', asOf: min(saved, ({ asOf }) => asOf) }),
    data,
    loadingIds: idsThatAre('loading'),
    failedIds: idsThatAre('failed'),
    refresh: () => Promise.all(used.map(({ refresh }) => refresh())),
  };
}
