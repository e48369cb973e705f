import { HOUR_MS } from '@satlight/core/time';

import {
  useAsset,
  useCandles,
  useCycle,
  useEtf,
  useHalving,
  useOnChain,
  useQuote,
  useSentiment,
} from '@/hooks/useMarket';
import { useMoney } from '@/hooks/useMoney';

import { SANDBOXES } from '../sandboxes/kinds';
import { LIVE_KINDS } from './LiveBlock';

/** Fetches what a course's blocks read, and the exchange rate, so that they work offline unseen. It draws nothing. */
export function SaveLiveFigures({ course }) {
  const feeds = course.lessons
    .flatMap(({ figures = [] }) => figures)
    .flatMap(
      ({ live, sandbox }) => (LIVE_KINDS[live?.kind] ?? SANDBOXES[sandbox?.kind])?.feeds ?? [],
    );
  const once = (feed) => ({ enabled: feeds.includes(feed), pollMs: undefined, freshMs: HOUR_MS });

  useMoney();
  useQuote(once('quote'));
  useOnChain(once('chain'));
  useHalving(once('halving'));
  useSentiment(once('sentiment'));
  useCycle(once('cycle'));
  useEtf(once('etf'));
  useCandles('1d', '1Y', once('candles'));
  useAsset(feeds.includes('closes') ? 'bitcoin' : null);
  return null;
}
