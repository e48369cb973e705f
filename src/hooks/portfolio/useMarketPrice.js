import { fromUsd } from '@satlight/core/money';
import { lastDateOf } from '@satlight/core/series';

import { closeOn } from '@/domain/ledger/history';
import { useToday } from '@/hooks/useClock';
import { useAsset, useQuote } from '@/hooks/useMarket';
import { format } from '@/utils/format';

import { useRateLookup } from './useRateLookup';

const toCents = (price) => Number(price.toFixed(2));

/** The live `price` for today or an earlier day's close. `source` says which, or why there is none. */
export function useMarketPrice(date, currency) {
  const today = useToday();
  const quote = useQuote();
  const closes = useAsset('bitcoin');
  const { rateOf, loading: loadingRates } = useRateLookup(currency);

  const missing = ({ status }) => ({
    source: status === 'loading' || loadingRates ? 'Getting the price…' : 'No market price',
  });

  if (date >= today) {
    const price = quote.data && fromUsd(quote.data.priceUsd, rateOf(currency));
    const source = quote.old ? `Price as of ${format.moment(quote.asOf)}` : 'Current price';
    return price ? { price: toCents(price), source } : missing(quote);
  }

  const price = closeOn(closes.data, date, currency, rateOf);
  if (!price) return missing(closes);
  const [closedOn] = [date, lastDateOf(closes.data)].sort();
  return { price: toCents(price), source: `Close on ${format.date(closedOn)}` };
}
