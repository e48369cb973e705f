import { fromUsd } from '@satlight/core/money';
import { parseTyped, toTyped } from '@satlight/core/numbers';
import { lastDateOf } from '@satlight/core/series';
import { satsBought } from '@satlight/core/sums';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { closeOn } from '@/domain/ledger/rates';
import { amountText } from '@/domain/ledger/tradeForm';
import { useToday } from '@/hooks/useClock';
import { useAsset, useQuote } from '@/hooks/useMarket';
import { DECIMAL_MARK, format } from '@/utils/format';

import { useRateLookup } from './useLedger';

const toCents = (price) => Number(price.toFixed(2));

/** The live `price` for today or an earlier day's close. `source` says which, or why there is none. */
function useMarketPrice(date, currency) {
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

/**
 * Keeps a new transaction's price at the market's for the chosen day and, given a `plan`, its
 * amount at what that buys. A field stops following for good once it is `typedIn`. Entering an
 * empty one counts, or a late price would land in front of the first key.
 */
export function usePrefill({ control, setValue }, { isNew, plan }) {
  const [follows, setFollows] = useState({ price: isNew, amount: isNew && Boolean(plan) });
  const [date, currency, price, { unit }] = useWatch({
    control,
    name: ['date', 'currency', 'price', 'amount'],
  });
  const market = useMarketPrice(date, currency);
  const rate = useRateLookup(currency).rateOf(currency, date);
  const planRate = useRateLookup(plan?.currency ?? 'USD').rateOf(plan?.currency ?? 'USD', date);

  const marketText = market.price ? toTyped(market.price, DECIMAL_MARK) : '';
  useEffect(() => {
    if (follows.price) setValue('price', marketText, { shouldValidate: marketText !== '' });
  }, [follows.price, marketText, setValue]);

  const sats = satsBought(
    plan?.amount * (plan?.currency === currency ? 1 : rate / planRate),
    parseTyped(price, DECIMAL_MARK)?.toNumber(),
  );
  const plannedText = sats > 0 && Number.isFinite(sats) ? amountText(sats, unit, DECIMAL_MARK) : '';
  useEffect(() => {
    if (follows.amount)
      setValue('amount', { unit, text: plannedText }, { shouldValidate: plannedText !== '' });
  }, [follows.amount, plannedText, unit, setValue]);

  return {
    priceSource: follows.price ? market.source : undefined,
    typedIn: (field) => setFollows((current) => ({ ...current, [field]: false })),
  };
}
