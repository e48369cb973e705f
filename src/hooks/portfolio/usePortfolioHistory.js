import { RANGE_DAYS } from '@satlight/core/candles';
import { useMemo } from 'react';

import { fromFirstCoins, pastPoints, pointNow } from '@/domain/ledger/history';
import { useToday } from '@/hooks/useClock';
import { useAsset } from '@/hooks/useMarket';

/** A range's daily `points` of value and cost, its `gain` if known, and the `closes` behind them. */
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
  const history = useMemo(() => {
    const now = pointNow(position, today, price);
    return {
      points: fromFirstCoins(price === null ? past : [...past, now]),
      gain: past.length > 0 && now.profit !== null ? now.gain - past[0].gain : null,
    };
  }, [past, position, today, price]);
  return { closes, ...history };
}
