import { rateOn } from '@satlight/core/money';
import { utcDate } from '@satlight/core/time';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { briefOf, endOf } from '@/domain/brief/changes';
import { candlesFor, startOf } from '@/domain/brief/span';
import { wordBrief } from '@/domain/brief/wording';
import { selectVisits } from '@/store/slices/visits';
import { format } from '@/utils/format';

import { useTopStories } from '../news/useNews';
import { useServerClock } from '../useClock';
import {
  useAsset,
  useCandles,
  useEtf,
  useFees,
  useQuote,
  useRateHistory,
  useSentiment,
} from '../useMarket';
import { useMoney } from '../useMoney';
import { useSettings } from '../useSettings';

/** Whether there is an earlier visit for the brief to start from. */
export function useHasVisited() {
  const visits = useSelector(selectVisits);
  return useServerClock((now) => startOf('visit', visits, now).period === 'visit');
}

/** The brief as a resource. The phone works it out from replies that are the same for everyone. */
export function useBrief(period = 'visit') {
  const visits = useSelector(selectVisits);
  const { level } = useSettings();
  const { currency, rate, fromUsd: money } = useMoney();
  const pastRates = useRateHistory(currency);
  const history = pastRates.data;
  const pair = useServerClock((now) => candlesFor(now - startOf(period, visits, now).at).join());

  const wanted = useCandles(...pair.split(','));
  // Offline, the clock moves on to a span whose candles were never saved.
  const hourly = useCandles(...candlesFor(0), { enabled: wanted.status === 'failed' });
  const reachesBack = ({ items, at }) => items[0].t <= startOf(period, visits, Date.parse(at)).at;
  const resource =
    wanted.status === 'failed' && hourly.data && reachesBack(hourly.data) ? hourly : wanted;
  const candles = resource.data;
  const quote = useQuote().data;
  const closes = useAsset('bitcoin').data;
  const sentiment = useSentiment().data;
  const etf = useEtf().data;
  const fees = useFees().data;
  const news = useTopStories().data;

  const data = useMemo(() => {
    if (!candles) return undefined;
    const end = endOf(candles, quote);
    const start = startOf(period, visits, end.at);
    // Rates are set once a day, so a day's brief has only one.
    const atOneRate = currency === 'USD' || start.period === 'day';
    if (!atOneRate && !history) return undefined;
    const rateAt = (time) =>
      atOneRate ? rate : (rateOn(history, currency, utcDate(time)) ?? history.values[0]);
    const feeds = { candles, closes, sentiment, etf, fees, news };
    const brief = briefOf(feeds, { start, end, rate, rateAt });
    return { ...brief, ...wordBrief(brief, level, { format, money }) };
  }, [
    candles,
    quote,
    closes,
    sentiment,
    etf,
    fees,
    news,
    period,
    visits,
    level,
    currency,
    history,
    rate,
    money,
  ]);

  return { ...(candles && !data ? pastRates : resource), data };
}
