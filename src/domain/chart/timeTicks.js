import { DAY_MS } from '@satlight/core/time';
import { scaleUtc } from 'd3-scale';

import { candleIndexAt } from './markers.js';

const LABEL_ROOM = 56;

function styleOf(time, stepMs) {
  if (time % DAY_MS !== 0) return 'time';
  if (stepMs < 28 * DAY_MS) return 'day';
  return stepMs < 365 * DAY_MS ? 'shortMonth' : 'year';
}

/** Round UTC times whose labels fit under the candles of a time scale, as `{ time, x, style }`. */
export function timeTicks(candles, interval, { first, last, x, left, right }) {
  const [from, to] = [candles[first].t, candles[last].t];
  const round = scaleUtc([from, to], [0, 1])
    .ticks((right - left) / (LABEL_ROOM + 10))
    .map(Number);
  // With only a few candles, round times would fall inside them.
  const few = round.length >= last - first;
  const times = few ? candles.slice(first, last + 1).map(({ t }) => t) : round;
  const stepMs = times.length > 1 ? times[1] - times[0] : 0;

  const ticks = [];
  let freeFrom = left + LABEL_ROOM / 2 - 4;
  for (const time of times) {
    const at = x(candleIndexAt(candles, interval, time));
    if (at < freeFrom || at > right - LABEL_ROOM / 8) continue;
    ticks.push({ time, x: at, style: styleOf(time, stepMs) });
    freeFrom = at + LABEL_ROOM;
  }
  return ticks;
}
