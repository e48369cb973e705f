import { DAY_MS, HOUR_MS } from '@satlight/core/time';
import { range } from 'd3-array';

import { floorTo } from '../time.js';
import { merge, mergeEvery } from './candles.js';

const flatAt = (price, candle) => ({ ...candle, o: price, h: price, l: price, c: price });

/**
 * A coin's history as an exchange shows it at the clock's time, with the newest candle still open.
 * While a price is held, the candles follow the history up to that moment and are flat after it.
 */
export function createCoinMarket(history, clock) {
  let held;

  const hoursOn = (time) => history.hoursOf(history.dayAt(floorTo(time, DAY_MS)));
  const hourAt = (time) => hoursOn(time).findLast(({ t }) => t <= time);
  const hourUpTo = (time) => merge(history.ticksOf(hourAt(time)).filter(({ t }) => t <= time));
  const lastTradeAt = (now) => Math.min(now, held?.since ?? now);

  function shownHour(hour, now) {
    const lastTrade = lastTradeAt(now);
    if (hour.t + HOUR_MS <= lastTrade) return hour;
    if (hour.t > lastTrade) return flatAt(held.price, hour);
    const open = hourUpTo(lastTrade);
    return held ? merge([open, flatAt(held.price, { v: 0 })]) : open;
  }

  function candlesOn(day, stepMs, now) {
    if (stepMs === DAY_MS && day + DAY_MS <= lastTradeAt(now)) return history.dayAt(day);
    const begun = hoursOn(day).filter(({ t }) => t <= now);
    return mergeEvery(
      stepMs,
      begun.map((hour) => shownHour(hour, now)),
    );
  }

  /** Up to `count` candles of an hour to a day each, the last being the one that holds `end`. */
  function candles({ stepMs, count, end = Infinity }) {
    const now = clock.now();
    const last = floorTo(Math.min(end, now), stepMs);
    const first = Math.max(history.firstDay, last - (count - 1) * stepMs);
    return range(floorTo(first, DAY_MS), last + 1, DAY_MS)
      .flatMap((day) => candlesOn(day, stepMs, now))
      .filter(({ t }) => t >= first && t <= last);
  }

  /** The last 24 hours as one candle, with the price at midnight beside it. */
  function ticker() {
    const now = clock.now();
    return {
      ...merge(candles({ stepMs: HOUR_MS, count: 24 }), now),
      o: held?.dayAgo ?? hourUpTo(lastTradeAt(now) - DAY_MS).c,
      midnight: candles({ stepMs: DAY_MS, count: 1 })[0].o,
      isHeld: held !== undefined,
    };
  }

  return {
    firstDay: history.firstDay,
    candles,
    ticker,
    closeOn: (day) => candles({ stepMs: DAY_MS, count: 1, end: day })[0].c,
    lastTradeAt: () => lastTradeAt(clock.now()),
    hold({ price = ticker().c, dayAgo = held?.dayAgo } = {}) {
      held = { price, dayAgo, since: lastTradeAt(clock.now()) };
    },
    release() {
      held = undefined;
    },
  };
}
