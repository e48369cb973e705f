import { isAllowedPair } from '@satlight/core/candles';
import { useDispatch, useSelector } from 'react-redux';

import { toggled } from '@/domain/toggled';
import { chartChanged, selectChart } from '@/store/slices/chart';

/** How the user has set up the chart. It is remembered, and shared with the full-screen view. */
export function useChartChoices() {
  const dispatch = useDispatch();
  const saved = useSelector(selectChart);
  const change = (changes) => dispatch(chartChanged(changes));

  return {
    ...saved,
    // The saved interval comes back on leaving a range that is too long for it.
    interval: isAllowedPair(saved.interval, saved.range) ? saved.interval : '1d',
    change,
    toggleOverlay: (name) => change({ overlays: toggled(saved.overlays, name) }),
  };
}
