import { candleCount, OVERLAY_MIN_CANDLES } from '@satlight/core/candles';
import { followQuote } from '@satlight/core/liveCandles';
import { useMemo, useState } from 'react';

import { candleRates, chartData } from '@/domain/chart/chartData';
import { useCandles, useEvents, useQuote, useRateHistory } from '@/hooks/useMarket';
import { useMoney } from '@/hooks/useMoney';

import { useChartChoices } from './useChartChoices';

const NO_EVENTS = [];

const isEnough = (count, overlay) => count >= (OVERLAY_MIN_CANDLES[overlay] ?? 0);

/** A reply with every quote since worked in, so that the open candle keeps its high and low. */
function useFollowedReply(reply, quote) {
  const [last, setLast] = useState({});
  if (last.reply === reply && last.quote === quote) return last.followed;
  const followed = reply && followQuote(last.reply === reply ? last.followed : reply, quote);
  setLast({ reply, quote, followed });
  return followed;
}

/** A resource of candles and indicators in the display currency, following the quote. */
export function useLiveCandles(interval, range) {
  const candles = useCandles(interval, range, { keepPrevious: true });
  const reply = candles.data;
  const quote = useQuote().data;
  const followed = useFollowedReply(reply, quote);
  const { currency, rate } = useMoney();
  const { data: history, status: historyStatus } = useRateHistory(currency);

  const pastRates = useMemo(
    () => reply && candleRates(reply.items, history, currency),
    [reply, history, currency],
  );
  const data = useMemo(
    () => followed && chartData(followed, quote, { currency, rate, pastRates }),
    [followed, quote, currency, rate, pastRates],
  );

  const awaitsRates = reply && currency !== 'USD' && historyStatus === 'loading';
  return {
    ...candles,
    data,
    status: awaitsRates ? 'loading' : candles.status,
    missingRates: data && data.currency !== currency ? currency : null,
  };
}

/**
 * The chosen chart. `resource` holds its live candles in the display currency, `offers(name)` says
 * whether they are enough for an overlay, and `overlays` and `events` are what to draw over them.
 */
export function usePriceChart() {
  const choices = useChartChoices();
  const { interval, range, overlays: chosen } = choices;
  const resource = useLiveCandles(interval, range);
  const events = useEvents().data?.items;

  const count = resource.data?.candles.length ?? candleCount(interval, range);
  const overlays = useMemo(
    () => Object.fromEntries(chosen.map((name) => [name, isEnough(count, name)])),
    [chosen, count],
  );

  return {
    choices,
    resource,
    overlays,
    events: (overlays.events && events) || NO_EVENTS,
    offers: (name) => isEnough(count, name),
  };
}
