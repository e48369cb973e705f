import { candleStart } from '@satlight/core/candles';
import { bisector, least } from 'd3-array';

/** Markers are controls, so they stand at least a thumb apart. A halving's holds a word. */
export const MARKER_WIDTH = 44;
export const HALVING_WIDTH = 60;

const byTime = bisector(({ t }) => t);

/** The index of the candle that contains a time, or -1. */
export function candleIndexAt(candles, interval, timeMs) {
  const start = candleStart(timeMs, interval);
  const index = byTime.left(candles, start);
  return candles[index]?.t === start ? index : -1;
}

export const isHalving = ({ kind }) => kind === 'halving';

/** The events that fall in a candle, each with that candle's `index`. */
export const placeEvents = (events, candles, interval) =>
  events
    .map((event) => ({
      ...event,
      index: candleIndexAt(candles, interval, Date.parse(event.time ?? event.date)),
    }))
    .filter(({ index }) => index >= 0);

/**
 * Gathers the placed events on screen into markers, `{ x, lead, events }`. Halvings take their
 * places first, so each stays on its own candle and its neighbours join it.
 */
export function groupMarkers(placed, { first, last, x }) {
  const shown = placed.filter(({ index }) => index >= first && index <= last);
  const distanceFrom = (event) => (marker) => Math.abs(marker.x - x(event.index));

  const markers = [];
  for (const event of [...shown.filter(isHalving), ...shown]) {
    const isClearOf = (marker) =>
      distanceFrom(event)(marker) >=
      (isHalving(marker.lead) && !isHalving(event) ? HALVING_WIDTH : MARKER_WIDTH);
    if (markers.every(isClearOf)) {
      markers.push({ x: x(event.index), lead: event, events: [] });
    }
  }
  for (const event of shown) least(markers, distanceFrom(event)).events.push(event);
  return markers.sort((a, b) => a.x - b.x);
}
