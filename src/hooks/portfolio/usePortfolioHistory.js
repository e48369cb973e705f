import { RANGE_DAYS } from '@satlight/core/candles';
import { useMemo } from 'react';

import { pastPoints, pointNow } from '@/domain/ledger/history';
import { useToday } from '@/hooks/useClock';
import { useAsset } from '@/hooks/useMarket';

/** Daily `points` of value and cost over a range, up to now, and the `closes` resource behind them. */
export function usePortfolioHistory({ position, rateOf, price }, range) {
  const closes = useAsset('bitcoin');
  const today = useToday();

  const past = useMemo(
    () =>
      closes.data
        ? pastPoints(position, { closes: closes.data, rateOf, today, dayCount: RANGE_DAYS[range] })
        : [],
    [position, closes.data, rateOf, today, range],
  );
  const points = useMemo(
    () => (price === null ? past : [...past, pointNow(position, today, price)]),
    [past, position, today, price],
  );
  return { closes, points };
}
