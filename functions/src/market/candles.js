import {
  candleCount,
  candleStart,
  HISTORY_START,
  INTERVAL_MS,
  isAllowedPair,
  RANGES,
  rollUp,
  selectRange,
  WARM_UP_CANDLES,
} from '@satlight/core/candles';
import { median } from '@satlight/core/quote';
import { DAY_MS, MINUTE_MS } from '@satlight/core/time';

import { defineFeed, required } from '../cache/defineFeed.js';
import { derive, oncePerKey } from '../cache/derive.js';
import { now } from '../clock.js';
import { soundCandles } from '../feeds/candles.js';
import { couldFollow } from '../feeds/plausible.js';
import { bitstamp } from '../feeds/sources/bitstamp.js';
import { coinbase } from '../feeds/sources/coinbase.js';
import { kraken } from '../feeds/sources/kraken.js';

const PAGE_CANDLES = 1000;
// As many as one call brings.
const RECENT_CANDLES = 250;

/** The oldest candle worth keeping: the first of the warm-up for the interval's longest range. */
function oldestWanted(interval) {
  const longest = RANGES.findLast((range) => isAllowedPair(interval, range));
  const spanMs = (candleCount(interval, longest) + WARM_UP_CANDLES) * INTERVAL_MS[interval];
  return Math.max(Date.parse(HISTORY_START), candleStart(now(), interval) - spanMs);
}

/**
 * Fetches from the end of Bitstamp's run of candles, whose last may have been saved while it was
 * open, or from a recent hole in it. So Bitstamp replaces whatever a fall-back supplied. At a
 * `recheck` it is asked for the whole history again.
 */
export async function refreshCandles(interval, ask, { saved = [], ageMs, recheck }) {
  const stepMs = INTERVAL_MS[interval];
  const oldest = oldestWanted(interval);
  const kept = soundCandles(saved, interval).filter(({ t }) => t >= oldest);
  const unsettled = kept.findIndex(
    ({ t, source }, at) =>
      source !== bitstamp.name ||
      (at > kept.length - RECENT_CANDLES && t - kept[at - 1]?.t > stepMs),
  );
  // One candle further back, in case the source had not yet counted that one's last trades.
  const settledUpTo = (unsettled < 0 ? kept : kept.slice(0, unsettled)).at(-2)?.t ?? oldest;

  const span = {
    asset: 'bitcoin',
    interval,
    from: recheck ? oldest : settledUpTo,
    to: now(),
    // The open candle may have no trade yet.
    reach: candleStart(now(), interval) - stepMs,
  };
  const byTime = new Map(kept.map((candle) => [candle.t, candle]));
  function accept(candles) {
    const ratios = candles.flatMap(({ t, o }) => (byTime.has(t) ? o / byTime.get(t).o : []));
    const joins = couldFollow(candles[0].o, byTime.get(candles[0].t - stepMs)?.c, ageMs);
    if (joins && couldFollow(median(ratios), 1, ageMs)) return candles;
    throw new Error('The saved candles read otherwise');
  }
  const { source, value } = await ask.first([bitstamp, coinbase, kraken], 'candles', span, accept);

  // A fall-back may not reach back to what is saved, and indicators must not run across a gap.
  if (kept.at(-1)?.t + stepMs < value[0].t) byTime.clear();
  for (const candle of value.filter(({ t }) => source === bitstamp || t >= settledUpTo)) {
    byTime.set(candle.t, { ...candle, source: source.name });
  }
  return [...byTime.values()].sort((a, b) => a.t - b.t);
}

const feedOf = oncePerKey((interval) =>
  defineFeed({
    key: `candles-${interval}`,
    periodMs: MINUTE_MS,
    pageOf: ({ t }) => Math.floor(t / (PAGE_CANDLES * INTERVAL_MS[interval])),
    refresh: (ask, last) => refreshCandles(interval, ask, last),
  }),
);

/** `{ value, at }` with every saved candle of 1h, 4h or 1d. */
export const readHistory = async (interval) => required(await feedOf(interval)(), 'price history');

// A candle is complete only if its day had ended when it was fetched.
const closedOf = derive(({ value, ...stamp }) => ({
  value: value.filter(({ t }) => t + DAY_MS <= Date.parse(stamp.at)),
  ...stamp,
}));

export const readClosedDays = async () => closedOf(await readHistory('1d'));

const viewOf = oncePerKey((interval, range) =>
  derive(({ value, ...stamp }) => {
    const history = interval === '1w' ? rollUp(value, interval) : value;
    const { items, warmUp } = selectRange(history, interval, range);
    return {
      interval,
      range,
      items: items.map(({ t, o, h, l, c, v }) => ({ t, o, h, l, c, v })),
      warmUp,
      ...stamp,
    };
  }),
);

export async function getCandles(interval, range) {
  return viewOf(interval, range)(await readHistory(interval === '1w' ? '1d' : interval));
}
