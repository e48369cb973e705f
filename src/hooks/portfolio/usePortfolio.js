import { fromUsd } from '@satlight/core/money';
import { useMemo } from 'react';

import { positionIn } from '@/domain/ledger/rates';
import { figuresAt } from '@/domain/ledger/replay';
import { useQuote } from '@/hooks/useMarket';
import { useSettings } from '@/hooks/useSettings';

import { useAmounts } from './useAmounts';
import { useValuedLedger } from './useLedger';

/**
 * The portfolio at the live price: its `figures`, and as `text` the same in words that respect
 * hidden amounts. The ledger is replayed when it or a rate changes, never for a new price.
 */
export function usePortfolio() {
  const { currency: wanted } = useSettings();
  const { transactions, rateOf, loading } = useValuedLedger(wanted);
  const quote = useQuote({ enabled: transactions.length > 0 });
  const amounts = useAmounts();

  const { position, waiting } = useMemo(
    () => positionIn(wanted, transactions, rateOf),
    [wanted, transactions, rateOf],
  );
  const price = quote.data ? fromUsd(quote.data.priceUsd, rateOf(position.currency)) : null;
  const figures = figuresAt(position, price);
  const money = (amount, options) => amounts.money(amount, figures.currency, options);

  return {
    isEmpty: transactions.length === 0,
    transactions,
    hidden: amounts.hidden,
    quote,
    price,
    position,
    rateOf,
    figures,
    missingRate: !loading && figures.currency !== wanted ? wanted : null,
    waiting: loading ? 0 : waiting,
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
