import { DAY_MS, HOUR_MS, MINUTE_MS } from '@satlight/core/time';

const AWAY_MS = HOUR_MS;
const LONGEST_MS = 360 * DAY_MS;
const PERIOD_MS = { day: DAY_MS, week: 7 * DAY_MS };

export const lookAt = ({ at, priceUsd }) => ({ at: Date.parse(at), priceUsd });

/** The last look before the user was away. It holds for a whole visit, so the brief does too. */
const lastLook = ({ latest, previous }, nowMs) =>
  nowMs - latest?.at >= AWAY_MS ? latest : previous;

export function afterLook(visits, look) {
  if (Math.abs(look.at - visits.latest?.at) < MINUTE_MS) return visits;
  return { latest: look, previous: lastLook(visits, look.at) };
}

/**
 * Where the brief starts for a `period` of 'visit', 'day' or 'week'. With no earlier visit to
 * measure from, it covers a day.
 */
export function startOf(period, visits, nowMs) {
  if (period !== 'visit') return { period, at: nowMs - PERIOD_MS[period] };
  const look = lastLook(visits, nowMs);
  const awayMs = nowMs - look?.at;
  const isUsable = awayMs >= AWAY_MS && awayMs <= LONGEST_MS;
  return isUsable ? { period, ...look } : startOf('day', visits, nowMs);
}

/** The interval and range whose candles draw a span and hold many earlier ones of its length. */
export function candlesFor(spanMs) {
  if (spanMs <= 3 * DAY_MS) return ['1h', '1W'];
  return spanMs <= 14 * DAY_MS ? ['4h', '1M'] : ['1d', '1Y'];
}
