import { useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { drawingIn, MOST_DRAWINGS, placeTrades, withPoint } from '@/domain/chart/ownMarks';
import { figuresAt, replay } from '@/domain/ledger/replay';
import { useAmounts } from '@/hooks/portfolio/useAmounts';
import { useRateLookup, useValuedLedger } from '@/hooks/portfolio/useLedger';
import { useToast } from '@/hooks/useToast';
import { drawingDeleted, drawingSaved, selectDrawings } from '@/store/slices/drawings';
import { newId } from '@/utils/newId';

const NO_TRADES = { trades: [] };

/** The `saved` levels and trend lines, and the `draft` of one that is being drawn in a currency. */
export function useDrawings(currency) {
  const dispatch = useDispatch();
  const showToast = useToast();
  const saved = useSelector(selectDrawings);
  const [draft, setDraft] = useState(null);

  return {
    currency,
    saved,
    draft,
    isFull: saved.length >= MOST_DRAWINGS,
    start: (kind) =>
      setDraft({ id: newId(), kind, currency, ...(kind === 'trend' && { points: [] }) }),
    pick: (point) => setDraft((current) => current && withPoint(current, point)),
    cancel: () => setDraft(null),
    saveDraft() {
      dispatch(drawingSaved(draft));
      setDraft(null);
    },
    addLevel: (price) => dispatch(drawingSaved({ id: newId(), kind: 'level', currency, price })),
    remove(drawing) {
      dispatch(drawingDeleted(drawing.id));
      showToast({
        message: drawing.kind === 'level' ? 'Level deleted' : 'Trend line deleted',
        action: { title: 'Undo', onPress: () => dispatch(drawingSaved(drawing)) },
      });
    },
  };
}

/**
 * What is the user's own on the chart of a candles reply: `levels` and `trends`, and with
 * `withTrades` the `trades` and average `cost`, unless amounts are hidden.
 */
export function useOwnMarks(reply, { currency, saved, draft }, withTrades) {
  const { rateOf } = useRateLookup(currency, saved);
  const { transactions, rateOf: tradeRateOf } = useValuedLedger(currency);
  const showsTrades = !useAmounts().hidden && withTrades && reply?.items.length > 0;

  const held = useMemo(() => {
    if (!showsTrades) return NO_TRADES;
    const chart = { candles: reply.items, interval: reply.interval, currency };
    return {
      trades: placeTrades(transactions, chart, tradeRateOf),
      cost: figuresAt(replay(transactions, currency, tradeRateOf), null).averageCost,
    };
  }, [showsTrades, reply, currency, transactions, tradeRateOf]);

  return useMemo(() => {
    const shown = saved
      .concat(draft ?? [])
      .flatMap((one) => drawingIn(currency, one, rateOf) ?? []);
    const ofKind = (wanted) => shown.filter(({ kind }) => kind === wanted);
    return { ...held, levels: ofKind('level'), trends: ofKind('trend') };
  }, [held, saved, draft, currency, rateOf]);
}
