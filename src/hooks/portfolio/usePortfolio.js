import { fromUsd } from '@satlight/core/money';
import { useMemo } from 'react';

import { positionIn } from '@/domain/ledger/rates';
import { figuresAt } from '@/domain/ledger/replay';
import { useQuote } from '@/hooks/useMarket';
import { useSettings } from '@/hooks/useSettings';

import { useAmounts } from './useAmounts';
import { useTransactions } from './useLedger';
import { useRateLookup } from './useRateLookup';

/**
 * The portfolio at the live price: its `figures`, and as `text` the same in words that respect
 * hidden amounts. The ledger is replayed when it or a rate changes, never for a new price.
 */
export function usePortfolio() {
  const transactions = useTransactions();
  const { currency: wanted } = useSettings();
  const { rateOf, loading: loadingRates } = useRateLookup(wanted, transactions);
  const quote = useQuote({ enabled: transactions.length > 0 });
  const amounts = useAmounts();

  const { position, waitingTrades } = useMemo(
    () => positionIn(wanted, transactions, rateOf),
    [wanted, transactions, rateOf],
  );
  const price = quote.data ? fromUsd(quote.data.priceUsd, rateOf(position.currency)) : null;
  const figures = figuresAt(position, price);
  const money = (amount, options) => amounts.money(amount, figures.currency, options);

  return {
    isEmpty: transactions.length === 0,
    hidden: amounts.hidden,
    quote,
    price,
    position,
    rateOf,
    figures,
    missingRate: !loadingRates && figures.currency !== wanted ? wanted : null,
    waitingTrades: loadingRates ? 0 : waitingTrades,
    text: {
      btc: amounts.btc(figures.sats),
      value: money(figures.value),
      cost: money(figures.cost),
      averageCost: money(figures.averageCost),
      profit: money(figures.profit, { signed: true }),
      realised: money(figures.realised, { signed: true }),
    },
  };
}
