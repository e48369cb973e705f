import { fromUsd } from '@satlight/core/money';
import { lastDateOf } from '@satlight/core/series';

import { closeOn } from '@/domain/ledger/history';
import { useToday } from '@/hooks/useClock';
import { useAsset, useQuote } from '@/hooks/useMarket';
import { format } from '@/utils/format';

import { useRateLookup } from './useRateLookup';

/** The live price for today and the close for an earlier day, as `{ price, source }`, if known. */
export function useMarketPrice(date, currency) {
  const today = useToday();
  const quote = useQuote();
  const closes = useAsset('bitcoin').data;
  const { rateOf } = useRateLookup(currency);

  const toCents = (price) => Number(price.toFixed(2));
  if (date >= today) {
    const price = quote.data && fromUsd(quote.data.priceUsd, rateOf(currency));
    const source = quote.old ? `Price as of ${format.moment(quote.asOf)}` : 'Current price';
    return price ? { price: toCents(price), source } : null;
  }

  const price = closeOn(closes, date, currency, rateOf);
  if (!price) return null;
  const [closedOn] = [date, lastDateOf(closes)].sort();
  return { price: toCents(price), source: `Close on ${format.date(closedOn)}` };
}
