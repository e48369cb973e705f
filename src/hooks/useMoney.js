import { latestRate } from '@satlight/core/money';
import { useMemo } from 'react';

import { format } from '@/utils/format';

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
