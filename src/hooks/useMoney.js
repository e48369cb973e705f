import { latestRate, latestRateDate } from '@satlight/core/money';
import { DAY_MS } from '@satlight/core/time';
import { useMemo } from 'react';

import { format } from '@/utils/format';

import { useServerClock } from './useClock';
import { useRates } from './useMarket';
import { useSettings } from './useSettings';

/**
 * Today's dollar figures in the display currency. With no rate for it they stay in dollars, and
 * once that is certain `missingRate` names the currency that was wanted.
 */
export function useMoney() {
  const wanted = useSettings().currency;
  const rates = useRates({ enabled: wanted !== 'USD' });
  const known = latestRate(rates.data, wanted);
  const missingRate = known === null && rates.status !== 'loading' ? wanted : null;

  return useMemo(() => {
    const [currency, rate] = known === null ? ['USD', 1] : [wanted, known];
    return {
      currency,
      rate,
      missingRate,
      fromUsd: (usd, options) => format.money(usd * rate, currency, options),
    };
  }, [wanted, known, missingRate]);
}

// Banks publish no rates over a long weekend.
const USUAL_RATE_AGE_MS = 6 * DAY_MS;

/** The date of the display currency's rate, if that is older than holidays explain. */
export function useOldRateDate() {
  const { currency } = useMoney();
  const { data } = useRates({ enabled: currency !== 'USD' });
  const date = currency === 'USD' ? null : latestRateDate(data, currency);
  return useServerClock((now) => (now - Date.parse(date) > USUAL_RATE_AGE_MS ? date : null));
}
