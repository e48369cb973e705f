import { candleCount } from '@satlight/core/candles';
import { followQuote } from '@satlight/core/liveCandles';
import { union } from 'd3-array';
import { useMemo, useState } from 'react';

import { candleRates, prepareChart } from '@/domain/chart/chartData';
import { averageOf, candlesNeeded, CHIP_OVERLAYS } from '@/domain/chart/overlays';
import { useAsset, useCandles, useEvents, useQuote, useRateHistory } from '@/hooks/useMarket';
import { useMoney } from '@/hooks/useMoney';

import { useChartChoices } from './useChartChoices';
import { useDrawings, useOwnMarks } from './useOwnMarks';

const NO_EVENTS = [];

/** A reply with every quote since worked in, so that the open candle keeps its high and low. */
function useFollowedReply(reply, quote) {
  const [last, setLast] = useState({});
  if (last.reply === reply && last.quote === quote) return last.followed;
  const followed = reply && followQuote(last.reply === reply ? last.followed : reply, quote);
  setLast({ reply, quote, followed });
  return followed;
}

/**
 * A resource of candles and indicators in the display currency, following the quote. Its `reply` is
 * the server's own, which a new quote leaves as it is.
 */
export function useLiveCandles(interval, range, { overlays, dailyCloses } = {}) {
  const candles = useCandles(interval, range, { keepPrevious: true });
  const reply = candles.data;
  const followed = useFollowedReply(reply, useQuote().data);
  const { currency, rate } = useMoney();
  const { data: history, status: historyStatus } = useRateHistory(currency);

  const chartAt = useMemo(() => {
    const pastRates = reply && candleRates(reply.items, history, currency);
    return reply && prepareChart(reply, { currency, pastRates, overlays, dailyCloses });
  }, [reply, history, currency, overlays, dailyCloses]);
  const data = useMemo(() => chartAt?.(followed, rate), [chartAt, followed, rate]);

  const awaitsRates = reply && currency !== 'USD' && historyStatus === 'loading';
  return {
    ...candles,
    reply,
    data,
    status: awaitsRates ? 'loading' : candles.status,
    missingRates: data && data.currency !== currency ? currency : null,
  };
}

/**
 * The chosen chart. `resource` holds its live candles in the display currency, and `overlays`,
 * `events` and `own` are what to draw over them. `hidden` names the overlays that need more candles
 * than its `count`, and `days` holds the daily closes of any average in days or weeks.
 */
export function usePriceChart() {
  const choices = useChartChoices();
  const { interval, range, overlays: chosen } = choices;
  const needsDays = chosen.some((name) => averageOf(name)?.days);
  const days = useAsset('bitcoin', { enabled: needsDays });
  const resource = useLiveCandles(interval, range, { overlays: chosen, dailyCloses: days.data });
  const events = useEvents().data?.items;

  const count = resource.data?.candles.length ?? candleCount(interval, range);
  const overlays = useMemo(
    () => Object.fromEntries(chosen.map((name) => [name, count >= candlesNeeded(name)])),
    [chosen, count],
  );
  const { currency } = useMoney();
  const drawings = useDrawings(resource.data?.currency ?? currency);

  return {
    choices,
    resource,
    count,
    overlays,
    hidden: [...union(CHIP_OVERLAYS, chosen)].filter((name) => count < candlesNeeded(name)),
    days: needsDays && days,
    events: (overlays.events && events) || NO_EVENTS,
    drawings,
    own: useOwnMarks(resource.reply, drawings, overlays.trades),
  };
}
