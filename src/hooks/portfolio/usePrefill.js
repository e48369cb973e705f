import { parseTyped, toTyped } from '@satlight/core/numbers';
import { satsBought } from '@satlight/core/sums';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { amountText } from '@/domain/ledger/tradeForm';
import { DECIMAL_MARK } from '@/utils/portfolioText';

import { useMarketPrice } from './useMarketPrice';
import { useRateLookup } from './useRateLookup';

/**
 * Keeps a new transaction's price at the market's for the chosen day and, given `dailyUsd`, its
 * amount at what that buys. A field stops following for good once it is `typedIn`. Entering an
 * empty one counts, or a late price would land in front of the first key.
 */
export function usePrefill({ control, setValue }, { isNew, dailyUsd }) {
  const [follows, setFollows] = useState({ price: isNew, amount: isNew && Boolean(dailyUsd) });
  const [date, currency, price, { unit }] = useWatch({
    control,
    name: ['date', 'currency', 'price', 'amount'],
  });
  const market = useMarketPrice(date, currency);
  const { rateOf } = useRateLookup(currency);

  const marketText = market.price ? toTyped(market.price, DECIMAL_MARK) : '';
  useEffect(() => {
    if (follows.price) setValue('price', marketText, { shouldValidate: marketText !== '' });
  }, [follows.price, marketText, setValue]);

  const sats = satsBought(
    dailyUsd * rateOf(currency, date),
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
