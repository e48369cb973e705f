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
import { MINUTE_MS } from '@satlight/core/time';

import { defineFeed } from '../cache/defineFeed.js';
import { derive, oncePerKey } from '../cache/derive.js';
import { now } from '../clock.js';
import { bitstamp } from '../feeds/sources/bitstamp.js';
import { coinbase } from '../feeds/sources/coinbase.js';
import { kraken } from '../feeds/sources/kraken.js';
import { required } from './required.js';

const PAGE_CANDLES = 1000;

/** The oldest candle worth keeping: the first of the warm-up for the interval's longest range. */
function oldestWanted(interval) {
  const longest = RANGES.findLast((range) => isAllowedPair(interval, range));
  const spanMs = (candleCount(interval, longest) + WARM_UP_CANDLES) * INTERVAL_MS[interval];
  return Math.max(Date.parse(HISTORY_START), candleStart(now(), interval) - spanMs);
}

/**
 * Fetches from the last of Bitstamp's unbroken run of candles, which may have been saved while it
 * was open. So Bitstamp fills the history once, and later replaces whatever a fall-back supplied.
 */
async function refreshCandles(interval, ask, saved = []) {
  const oldest = oldestWanted(interval);
  const kept = saved.filter(({ t }) => t >= oldest);
  const firstStandIn = kept.findIndex(({ source }) => source !== bitstamp.name);
  const settled = firstStandIn < 0 ? kept : kept.slice(0, firstStandIn);

  const stepMs = INTERVAL_MS[interval];
  const { source, value } = await ask.first([bitstamp, coinbase, kraken], 'candles', {
    asset: 'bitcoin',
    interval,
    // One candle further back, in case the source had not yet counted that one's last trades.
    from: settled.at(-2)?.t ?? oldest,
    to: now(),
    // The open candle may have no trade yet.
    reach: candleStart(now(), interval) - stepMs,
  });

  // A fall-back may not reach back to what is saved, and indicators must not run across a gap.
  const earlier = kept.filter(({ t }) => t < value[0].t);
  return [
    ...(kept.at(-1)?.t + stepMs >= value[0].t ? earlier : []),
    ...value.map((candle) => ({ ...candle, source: source.name })),
    ...kept.filter(({ t }) => t > value.at(-1).t),
  ];
}

const feedOf = oncePerKey((interval) =>
  defineFeed({
    key: `candles-${interval}`,
    periodMs: MINUTE_MS,
    pageOf: ({ t }) => Math.floor(t / (PAGE_CANDLES * INTERVAL_MS[interval])),
    refresh: (ask, saved) => refreshCandles(interval, ask, saved),
  }),
);

/** `{ value, at }` with every saved candle of 1h, 4h or 1d. */
export const readHistory = async (interval) => required(await feedOf(interval)(), 'price history');

const viewOf = oncePerKey((interval, range) =>
  derive(({ value, at }) => {
    const history = interval === '1w' ? rollUp(value, interval) : value;
    const { items, warmUp } = selectRange(history, interval, range);
    return {
      interval,
      range,
      items: items.map(({ t, o, h, l, c, v }) => ({ t, o, h, l, c, v })),
      warmUp,
      at,
    };
  }),
);

export async function getCandles(interval, range) {
  return viewOf(interval, range)(await readHistory(interval === '1w' ? '1d' : interval));
}
