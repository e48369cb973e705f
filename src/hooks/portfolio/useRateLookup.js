import { useMemo } from 'react';

import { rateLookup } from '@/domain/ledger/rates';
import { useRateHistories, useRates } from '@/hooks/useMarket';

/**
 * `rateOf(currency, date)` for one currency and for those that the transactions use. Each history
 * is fetched whole, so that no request says when a trade was made.
 */
export function useRateLookup(currency, transactions) {
  const foreign = useMemo(() => {
    const used = transactions?.map((transaction) => transaction.currency) ?? [];
    return [...new Set([currency, ...used])].filter((code) => code !== 'USD');
  }, [currency, transactions]);

  const needed = foreign.length > 0;
  const latest = useRates({ enabled: needed });
  const { histories, loading } = useRateHistories(foreign);
  const rateOf = useMemo(() => rateLookup(latest.data, histories), [latest.data, histories]);
  return { rateOf, loading: loading || (needed && latest.status === 'loading') };
}
