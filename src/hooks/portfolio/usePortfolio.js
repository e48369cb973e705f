import { RANGE_DAYS } from '@satlight/core/candles';
import { fromUsd } from '@satlight/core/money';
import { useMemo } from 'react';

import { fromFirstCoins, pastPoints, pointNow } from '@/domain/ledger/history';
import { positionIn } from '@/domain/ledger/rates';
import { figuresAt } from '@/domain/ledger/replay';
import { useToday } from '@/hooks/useClock';
import { useAsset, useQuote } from '@/hooks/useMarket';
import { useSettings } from '@/hooks/useSettings';

import { useAmounts } from './useAmounts';
import { useValuedLedger } from './useLedger';

/**
 * The portfolio at the live price: its `figures`, and as `text` the same in words that respect
 * hidden amounts. The ledger is replayed when it or a rate changes, never for a new price.
 */
export function usePortfolio() {
  const { currency: wanted } = useSettings();
  const { transactions, unpriced, rateOf, loading } = useValuedLedger(wanted);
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
    unpriced,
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
