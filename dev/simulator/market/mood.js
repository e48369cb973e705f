import { DAY_MS } from '@satlight/core/time';
import { SENTIMENT_DAYS, sentimentOf } from '@satlight/core/sentiment';

import { yesterday } from '../time.js';
import { round, toCents } from './candles.js';

const TREND_DAYS = 100;
const FADE_DAYS = 2 * SENTIMENT_DAYS;
const STEEPEST_DAILY_TREND = 0.03;

const rescale = ({ t, o, h, l, c, v }, atOpen, atClose, activity) => ({
  t,
  o: toCents(o * atOpen),
  h: toCents(h * Math.max(atOpen, atClose)),
  l: toCents(l * Math.min(atOpen, atClose)),
  c: toCents(c * atClose),
  v: round(v * activity, 8),
});

/**
 * Bends the days that lead to `lastDay`'s close: into a calm, busy climb at a heat of 1, and into a
 * rough, thin slide at -1. Further back the bend fades, so that older history stays as it was.
 */
function bend(history, lastDay, heat) {
  const days = [];
  let shift = 0;
  for (let age = 0; age < FADE_DAYS && lastDay - age * DAY_MS >= history.firstDay; age++) {
    const day = history.dayAt(lastDay - age * DAY_MS);
    const calm = 0.98 * Math.max(0, age < 30 ? heat : -heat);
    const step =
      age < TREND_DAYS
        ? heat * STEEPEST_DAILY_TREND - calm * Math.log(day.c / day.o)
        : shift / (FADE_DAYS - age);
    const activity = age < 7 ? Math.exp(2 * heat) : 1;
    days.push(rescale(day, Math.exp(shift - step), Math.exp(shift), activity));
    shift -= step;
  }
  return days.reverse();
}

function bendToScore(history, lastDay, score) {
  // The score levels off at both ends, where the mildest heat that rounds to it will do.
  const target = Math.min(99.7, Math.max(0.3, score));
  let [cold, hot] = [-1, 1];
  while (hot - cold > 1e-5) {
    const heat = (cold + hot) / 2;
    if (sentimentOf(bend(history, lastDay, heat)).score < target) cold = heat;
    else hot = heat;
  }
  return new Map(bend(history, lastDay, hot).map((day) => [day.t, day]));
}

/** A coin's history that can be bent to give a chosen sentiment score, on whatever day it is. */
export function withMood(history, clock) {
  let score;
  let bent;

  function bentDays() {
    const lastDay = yesterday(clock.now());
    if (bent?.lastDay !== lastDay) bent = { lastDay, days: bendToScore(history, lastDay, score) };
    return bent.days;
  }

  return {
    ...history,
    dayAt: (t) => (score !== undefined && bentDays().get(t)) || history.dayAt(t),
    setSentiment(wanted) {
      score = wanted;
      bent = undefined;
    },
  };
}
