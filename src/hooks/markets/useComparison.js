import { compareOver } from '@satlight/core/comparison';
import { min } from 'd3-array';
import { useMemo } from 'react';

import { useAsset } from '@/hooks/useMarket';

/**
 * Bitcoin against up to three assets, as one resource whose data is `{ start, end, lines }`.
 * Each line carries its `asset` and its `slot` in the choice, which fixes its colour. An asset
 * that cannot be loaded is named in `failedIds`, and the others are still drawn.
 */
export function useComparison(assetIds, range) {
  const slots = [
    useAsset('bitcoin'),
    useAsset(assetIds[0]),
    useAsset(assetIds[1]),
    useAsset(assetIds[2]),
  ];
  const [bitcoin, first, second, third] = slots.map(({ data }) => data);

  const data = useMemo(() => {
    if (!bitcoin) return undefined;
    const assets = [bitcoin, first, second, third];
    const loaded = assets.filter(Boolean);
    const { lines, ...span } = compareOver(loaded, range) ?? { lines: [] };
    return {
      ...span,
      lines: lines.map((line, at) => ({
        ...line,
        asset: loaded[at],
        slot: assets.indexOf(loaded[at]),
      })),
    };
  }, [bitcoin, first, second, third, range]);

  const used = slots.slice(0, assetIds.length + 1);
  const saved = used.filter(({ status }) => status === 'saved');
  return {
    ...slots[0],
    ...(data && saved.length > 0 && { status: 'saved', asOf: min(saved, ({ asOf }) => asOf) }),
    data,
    failedIds: assetIds.filter((_, index) => slots[index + 1].status === 'failed'),
    refresh: () => Promise.all(used.map(({ refresh }) => refresh())),
  };
}
