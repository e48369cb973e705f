import { DAY_MS, HOUR_MS } from '@satlight/core/time';
import { group } from 'd3-array';

import { floorTo, isWeekday } from '../time.js';
import { round, split, toCents } from './candles.js';
import { seededNormal } from './random.js';
import { createWalk, datedPoints, lineThrough } from './walk.js';

const TICK_MS = 5000;

/**
 * A coin's whole candles on any day, past or future: recorded ones where there are any, a seeded
 * walk elsewhere. Hours are split from their day and ticks from their hour, so they always add up.
 */
export function createCoinHistory(name, coin, { days = [], hours = [] } = {}) {
  const last = days.at(-1);
  const landmarks = last ? [[last.t, last.c]] : datedPoints({ ...coin.turns, ...coin.landmarks });
  const turns = last ? [] : datedPoints(coin.turns);
  const volatilityOn = lineThrough(datedPoints(coin.volatility));
  const volumeOn = lineThrough(datedPoints(coin.volume));
  const walk = createWalk({ name, landmarks, turns, volatilityOn });
  const [[walkStart, firstClose]] = landmarks;
  const closeOn = (day) => (day <= walkStart ? firstClose : toCents(walk(day)));

  function inventDay(t) {
    const normal = seededNormal(name, 'day', t);
    const [o, c] = [closeOn(t - DAY_MS), closeOn(t)];
    const wick = () => 1 + volatilityOn(t) * (0.1 + 0.35 * Math.abs(normal()));
    const surprise = Math.min(6, Math.abs(Math.log(c / o)) / volatilityOn(t));
    const activity = (isWeekday(t) ? 1 : 0.55) * (0.7 + 0.4 * surprise) * Math.exp(normal() / 4);
    const [h, l] = [toCents(Math.max(o, c) * wick()), toCents(Math.min(o, c) / wick())];
    return { t, o, h, l, c, v: round(volumeOn(t) * activity, 8) };
  }

  const knownDays = new Map(days.map((day) => [day.t, day]));
  function dayAt(t) {
    if (!knownDays.has(t)) knownDays.set(t, inventDay(t));
    return knownDays.get(t);
  }

  const knownHours = new WeakMap();
  for (const [t, rows] of group(hours, (hour) => floorTo(hour.t, DAY_MS))) {
    if (rows.length === 24) knownHours.set(dayAt(t), rows);
  }

  const splitInto = (candle, spanMs, stepMs) =>
    split(candle, { count: spanMs / stepMs, stepMs, normal: seededNormal(name, stepMs, candle.t) });

  function hoursOf(day) {
    if (!knownHours.has(day)) knownHours.set(day, splitInto(day, DAY_MS, HOUR_MS));
    return knownHours.get(day);
  }

  const ticksOf = (hour) => splitInto(hour, HOUR_MS, TICK_MS);
  return { firstDay: days[0]?.t ?? walkStart, dayAt, hoursOf, ticksOf };
}
