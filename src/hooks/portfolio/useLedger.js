import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { custodyOf } from '@/domain/ledger/places';
import { needsOwnPrice, rateLookup, withMarketPrices } from '@/domain/ledger/rates';
import { useAsset, useRateHistories, useRates } from '@/hooks/useMarket';
import { useToast } from '@/hooks/useToast';
import { changeLedger, selectLedger } from '@/store/slices/ledger';
import { refusalText } from '@/utils/portfolioText';

/** The `transactions`, in ledger order, and the `places` that they name. */
export const useLedger = () => useSelector(selectLedger);

export function useCustody() {
  const ledger = useLedger();
  return useMemo(() => ({ ledger, ...custodyOf(ledger) }), [ledger]);
}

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

/**
 * The transactions with their missing prices filled in, and the rates to show them in a currency.
 * Those that stay `unpriced` are older than the market's `closes`, which are given if any is used.
 */
export function useValuedLedger(currency) {
  const { transactions: stored } = useLedger();
  const { rateOf, loading } = useRateLookup(currency, stored);
  const lacksPrices = useMemo(() => stored.some(({ price }) => price === null), [stored]);
  const closes = useAsset('bitcoin', { enabled: lacksPrices });
  const transactions = useMemo(
    () => withMarketPrices(stored, closes.data, rateOf),
    [stored, closes.data, rateOf],
  );
  const unpriced = useMemo(
    () => stored.filter((each) => needsOwnPrice(each, closes.data)),
    [stored, closes.data],
  );
  return {
    transactions,
    unpriced,
    rateOf,
    closes: lacksPrices ? closes : undefined,
    loading: loading || (lacksPrices && closes.status === 'loading'),
  };
}

/**
 * Returns `change({ put, remove, places }, { message, undoable })`, which resolves with the refusal
 * if there is one. The message shows once the change is on the device.
 */
export function useLedgerChange() {
  const dispatch = useDispatch();
  const showToast = useToast();

  async function takeBack(undo) {
    const { refusal } = await dispatch(changeLedger(undo));
    if (refusal) showToast({ message: `Couldn’t undo. ${refusalText(refusal)}` });
  }

  return async (change, { message, undoable }) => {
    const { refusal, saved, undo } = await dispatch(changeLedger(change));
    const action = undoable && { title: 'Undo', onPress: () => takeBack(undo) };
    // A repeat changes nothing, and its empty Undo must not replace the first one's.
    const isRepeat =
      undoable && saved && undo.put.length + undo.remove.length === 0 && change.remove;
    if (saved && !isRepeat) showToast({ message, action });
    return refusal;
  };
}
