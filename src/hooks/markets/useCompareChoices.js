import { useState } from 'react';

import { toggled } from '@/domain/toggled';
import { useAssets } from '@/hooks/useMarket';
import { useTier } from '@/hooks/useTier';
import { useToast } from '@/hooks/useToast';
import { openPaywall } from '@/utils/navigation';

import { useChartChoices } from './useChartChoices';

/** Other markets give one close a day, so a single day would be no line. */
export const COMPARE_RANGES = ['1W', '1M', '1Y', 'ALL'];

const choicesIn = ({ assets, range }) => ({
  ...(assets && { assets: [...new Set(String(assets).split(','))] }),
  ...(COMPARE_RANGES.includes(range) && { range }),
});

/** The assets and range to compare: those in the `link` until the user changes them, else saved. */
export function useCompareChoices(link) {
  const { comparison, change } = useChartChoices();
  const [linked, setLinked] = useState(() => choicesIn(link));
  const { tier, limits } = useTier();
  const catalog = useAssets();
  const showToast = useToast();

  const wanted = { ...comparison, ...linked };
  const exists = (id) => catalog.data?.items.some((asset) => asset.id === id);
  const assets = wanted.assets.filter(exists).slice(0, limits.comparisonAssets);

  function save(changes) {
    setLinked({});
    change({ comparison: { ...wanted, ...changes } });
  }

  function toggleAsset(id) {
    const next = toggled(assets, id);
    if (next.length <= limits.comparisonAssets) save({ assets: next });
    else if (tier === 'free') openPaywall('comparisonAssets', () => save({ assets: next }));
    else
      showToast({ message: `You can compare ${assets.length} assets at once. Remove one first.` });
  }

  return {
    catalog,
    assets,
    range: wanted.range,
    toggleAsset,
    setRange: (range) => save({ range }),
  };
}
