import { DAY_MS } from '@satlight/core/time';
import { scaleUtc } from 'd3-scale';

import { candleIndexAt } from './markers.js';

/** The box in which a label is centred. Its text is narrower, so neighbours' boxes may overlap. */
export const LABEL_WIDTH = 64;
const LABEL_ROOM = 56;

function styleOf(time, stepMs) {
  if (time % DAY_MS !== 0) return 'time';
  if (stepMs < 28 * DAY_MS) return 'day';
  return stepMs < 365 * DAY_MS ? 'shortMonth' : 'year';
}

/**
 * Round UTC times whose labels fit under the candles of a time scale, as `{ time, x, style }`. Each
 * label's box lies wholly in a row from 0 to `rowWidth`, or wholly beyond it, ready for a pan.
 */
export function timeTicks(candles, interval, { first, last, x, left, right }, rowWidth) {
  const [from, to] = [candles[first].t, candles[last].t];
  const round = scaleUtc([from, to], [0, 1])
    .ticks((right - left) / (LABEL_ROOM + 10))
    .map(Number);
  // With only a few candles, round times would fall inside them.
  const few = round.length >= last - first;
  const times = few ? candles.slice(first, last + 1).map(({ t }) => t) : round;
  const stepMs = times.length > 1 ? times[1] - times[0] : 0;

  const isCutOff = (at) => [0, rowWidth].some((edge) => Math.abs(at - edge) < LABEL_WIDTH / 2);
  const ticks = [];
  let freeFrom = -Infinity;
  for (const time of times) {
    const at = x(candleIndexAt(candles, interval, time));
    if (at < freeFrom || isCutOff(at)) continue;
    ticks.push({ time, x: at, style: styleOf(time, stepMs) });
    freeFrom = at + LABEL_ROOM;
  }
  return ticks;
}
